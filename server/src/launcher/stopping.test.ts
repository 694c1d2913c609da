import pg from 'pg';
import { afterAll, afterEach, expect, test } from 'vitest';
import { startStandIn } from '../../../stand-in/src/index.ts';
import { postStreamed } from '../../test/ai.ts';
import { type ApiClient, apiClient } from '../../test/client.ts';
import { commandsForFile, eventually, localMode } from '../../test/commands.ts';
import { createPostgresDatabase, POSTGRES_URL } from '../../test/database.ts';

const commands = commandsForFile();
const model = await startStandIn();
const DATABASE_URL = POSTGRES_URL ? await createPostgresDatabase() : '';
afterEach(() => model.reset());
afterAll(() => model.close());

const start = () =>
  localMode(commands.run('start', { DATABASE_URL, AI_BASE_URL: model.url, AI_MODEL: 'any' }));
const cutOff = () => undefined;

async function startWithUser(email: string) {
  const server = await start();
  const token = await server.enrol(email);
  return { server, token, user: apiClient(server.url, token) };
}

async function idsIn(user: ApiClient, path: string, cursor = ''): Promise<string[]> {
  const { items, nextCursor } = (await user.get(`${path}?cursor=${cursor}`)).body;
  return [...items.map(({ id }: any) => id), ...(nextCursor ? await idsIn(user, path, nextCursor) : [])];
}

/** What a new server finds of the user's. */
async function afterRestart(token: string) {
  const server = await start();
  const user = apiClient(server.url, token);
  const kept = {
    history: await idsIn(user, '/history'),
    matches: await idsIn(user, '/matches'),
    charged: (await user.get('/usage')).body.messagesUsed,
  };
  await server.stop('SIGTERM');
  return kept;
}

test('SIGTERM finishes the calls in flight, plain and streamed', async () => {
  const { server, token, user } = await startWithUser('ana@example.com');
  model.behave({ firstTokenMs: 1000 });
  const plain = user.post('/generate', { input: 'hey you' });
  const streamed = postStreamed(user, '/generate', { input: 'hey you' });
  await eventually(() => expect(model.prompts).toHaveLength(2));

  expect(await server.stop('SIGTERM')).toBe(0);
  const answered = [(await plain).body.result.id, (await streamed).last.result.id];
  expect(await afterRestart(token)).toMatchObject({ history: expect.arrayContaining(answered), charged: 2 });
});

test('SIGKILL amid calls and writes loses nothing acknowledged, and charges only what was saved', async () => {
  const { server, token, user } = await startWithUser('ben@example.com');
  await user.post('/billing/test-purchase', { plan: 'monthly' });
  model.queue({ mode: 'timeout' });
  const waiting = user.post('/generate', { input: 'still there?' }).catch(cutOff);
  await eventually(() => expect(model.prompts).toHaveLength(1));

  const acknowledged = { history: [] as string[], matches: [] as string[] };
  async function writeUntilKilled() {
    while (acknowledged.history.length < 20) {
      acknowledged.matches.push((await user.post('/matches', { alias: 'Sam' })).body.id);
      acknowledged.history.push((await user.post('/generate', { input: 'hey you' })).body.result.id);
    }
    await server.stop('SIGKILL');
  }
  await Promise.allSettled(Array.from({ length: 8 }, writeUntilKilled));
  expect([await waiting, acknowledged.history.length >= 20]).toEqual([undefined, true]);

  const kept = await afterRestart(token);
  expect(kept.history).toEqual(expect.arrayContaining(acknowledged.history));
  expect(kept.matches).toEqual(expect.arrayContaining(acknowledged.matches));
  expect(kept.charged).toBe(kept.history.length);
});

// Only PostgreSQL lets a second connection hold the save at a chosen write.
test.runIf(POSTGRES_URL).each(['history', 'usage', 'holds'])(
  'SIGKILL while the save waits to write %s leaves no charge without its result',
  async (table) => {
    const { server, token, user } = await startWithUser(`${table}@example.com`);
    const blocker = new pg.Client(DATABASE_URL);
    await blocker.connect();
    model.behave({ firstTokenMs: 1000 });
    const call = user.post('/generate', { input: 'hey you' }).catch(cutOff);
    await eventually(() => expect(model.prompts).toHaveLength(1));

    await blocker.query(`begin; lock table ${table} in share mode`);
    const waiters = `select from pg_locks where relation = '${table}'::regclass and not granted`;
    await eventually(async () => expect((await blocker.query(waiters)).rowCount).toBeGreaterThan(0));
    await server.stop('SIGKILL');
    await blocker.end();

    expect(await call).toBeUndefined();
    const { history, charged } = await afterRestart(token);
    expect(charged).toBe(history.length);
  },
);
