import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { startStandIn } from '../../../stand-in/src/index.ts';
import { apiClient } from '../../test/client.ts';
import { buildCommands, eventually, signUp } from '../../test/commands.ts';

vi.setConfig({ testTimeout: 120_000 });

let commands: ReturnType<typeof buildCommands>;
beforeAll(() => void (commands = buildCommands()));
afterAll(() => commands.remove());

async function start(settings = {}) {
  const server = commands.run('start', settings);
  const url = await server.printed(/running in local mode at (\S+)/);
  const enrol = (email: string) =>
    signUp(url, email, () => server.printed(new RegExp(`Sign-in code for ${email}: (\\d+)`)));
  return { ...server, url, enrol };
}

test('with no settings it does the core job, and keeps its data to itself', async () => {
  const server = await start();
  const user = apiClient(server.url, await server.enrol('ana@example.com'));
  expect(server.output()).toContain(`${server.url}/signin#`);
  expect((await user.get('/capabilities')).body).toMatchObject({ mailInTerminal: true, testPurchases: true });

  const { result, usage } = (await user.post('/generate', { input: "haha you're trouble" })).body;
  expect([result.options.length, result.sample, usage.messagesLeft]).toEqual([4, true, 14]);

  const second = commands.run('start');
  expect(await second.exitCode).toBe(1);
  expect(second.output()).toContain('Another process is using .data');
  expect(await server.stop('SIGINT')).toBe(0);
});

test('SIGTERM finishes a call in flight, and SIGKILL loses no acknowledged write', async () => {
  const model = await startStandIn();
  writeFileSync(join(commands.folder, '.env'), `AI_BASE_URL=${model.url}\nAI_MODEL=from-file\n`);
  const first = await start();
  const token = await first.enrol('ben@example.com');

  model.behave({ firstTokenMs: 1000 });
  const call = apiClient(first.url, token).post('/generate', { input: 'hey you' });
  await eventually(() => expect(model.prompts).toMatchObject([{ model: 'from-file' }]));
  const exitCode = first.stop('SIGTERM');
  expect([(await call).status, await exitCode]).toEqual([200, 0]);

  const second = await start();
  const writer = apiClient(second.url, token);
  model.behave({ mode: 'timeout' });
  const doomed = writer.post('/generate', { input: 'still there?' }).catch(() => 'cut off');
  await eventually(() => expect(model.prompts).toHaveLength(2));
  const acknowledged: string[] = [];
  const writes = Array.from({ length: 20 }, async (_, index) => {
    acknowledged.push((await writer.post('/matches', { alias: `${index}` })).body.id);
  });
  await Promise.any(writes);
  await second.stop('SIGKILL');
  await Promise.allSettled(writes);
  expect(await doomed).toBe('cut off');

  const reader = apiClient((await start()).url, token);
  const kept = (await reader.get('/matches')).body.items.map(({ id }: any) => id);
  expect(kept).toEqual(expect.arrayContaining(acknowledged));
  expect((await reader.get('/history')).body.items).toMatchObject([{ input: 'hey you' }]);
  expect((await reader.get('/usage')).body.messagesUsed).toBe(1);
  await model.close();
});
