import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { apiClient } from '../../test/client.ts';
import { commandsForFile, localMode } from '../../test/commands.ts';
import { freePort } from '../../test/postgres.ts';

const commands = commandsForFile();

async function expectOneLine(program: ReturnType<typeof commands.run>, words: string) {
  expect(await program.exitCode).toBe(1);
  expect(program.output().trim().split('\n')).toEqual([expect.stringContaining(words)]);
}

test('with no settings it does the core job, and keeps its data and port to itself', async () => {
  const server = await localMode(commands.run('start'));
  const user = apiClient(server.url, await server.enrol('ana@example.com'));
  expect(server.output()).toContain(`${server.url}/signin#`);
  expect((await user.get('/capabilities')).body).toMatchObject({ mailInTerminal: true, testPurchases: true });

  const { result, usage } = (await user.post('/generate', { input: "haha you're trouble" })).body;
  expect([result.options.length, result.sample, usage.messagesLeft]).toEqual([4, true, 14]);

  const samePort = { PORT: new URL(server.url).port, DATA_DIR: 'other', WEB_DIR: '.' };
  await Promise.all([
    expectOneLine(commands.run('start'), 'Another process is using .data'),
    expectOneLine(commands.run('start', samePort), 'Set another PORT'),
  ]);
  expect(await server.stop('SIGINT')).toBe(0);
});

test('a mistake in the set-up stops it with one line that names the cause', async () => {
  writeFileSync(join(commands.folder, 'a-file'), '');
  const DATABASE_URL = `postgres://coach@127.0.0.1:${await freePort()}/coach`;
  await Promise.all([
    expectOneLine(commands.run('start', { DATABASE_URL }), 'Cannot connect to DATABASE_URL'),
    expectOneLine(commands.run('start', { DATA_DIR: 'a-file' }), 'DATA_DIR (a-file)'),
    expectOneLine(commands.run('start', {}, '--port', '4000'), 'PORT=4000'),
    expectOneLine(commands.run('grant', {}, 'ana@example.com'), 'Usage'),
    expectOneLine(commands.run('grant', { DATA_DIR: 'none' }, 'ana@example.com', '30'), 'Set DATABASE_URL'),
  ]);
});

test('it reads .env, and the environment wins', async () => {
  const file = 'AI_BASE_URL=http://127.0.0.1/v1\nAI_MODEL=from-file\nDATA_DIR=unused\n';
  writeFileSync(join(commands.folder, '.env'), file);
  const server = commands.run('start', { DATA_DIR: 'chosen' });
  expect([await server.printed(/Model +(.+)/), await server.printed(/Data +in (.+)/)]).toEqual([
    'from-file',
    'chosen',
  ]);
});
