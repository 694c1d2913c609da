import { eq } from 'drizzle-orm';
import { beforeEach, expect, test, vi } from 'vitest';
import { apiClient } from '../../../test/client.ts';
import { startTestServer, type TestServer, type TestUser } from '../../../test/harness.ts';
import { serverForFile } from '../../../test/suite.ts';
import { holds } from '../../db/schema/usage.ts';

const BODY = { input: 'haha you are trouble' };
const KEY = { 'idempotency-key': 'first tap' };

const server = await serverForFile();
let user: TestUser;
beforeEach(async () => void (user = await server.newUser()));

async function postAndLeave(to: TestServer) {
  const leaving = new AbortController();
  server.standIn.behave({ tokensPerSecond: 300 });
  await fetch(`${to.url}/generate`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${user.token}`,
      'content-type': 'application/json',
      accept: 'application/x-ndjson',
    },
    body: JSON.stringify(BODY),
    signal: leaving.signal,
  });
  leaving.abort();
}

test('the same key gives the same result for nothing, even once the last credit is gone', async () => {
  await server.setUsage(user, { messagesUsed: 14 });
  const first = await user.post('/generate', BODY, KEY);
  expect((await user.post('/generate', BODY, KEY)).body).toEqual(first.body);
  expect(first.body.usage.messagesLeft).toBe(0);
  expect(server.standIn.prompts).toHaveLength(1);
});

test('taps that overlap, on two servers, share one call and one credit', async () => {
  const other = await startTestServer({}, server);
  for (const { standIn } of [server, other]) standIn.behave({ firstTokenMs: 300 });
  const clients = [user, apiClient(other.url, user.token)];
  const answers = await Promise.all(
    [...clients, ...clients].map((client) => client.post('/generate', BODY, KEY)),
  );

  expect(new Set(answers.map(({ body }) => body.result.id)).size).toBe(1);
  expect(server.standIn.prompts.length + other.standIn.prompts.length).toBe(1);
  expect((await user.get('/usage')).body.messagesUsed).toBe(1);
  await other.close();
});

test("a failed attempt's key can be used again", async () => {
  server.standIn.queue({ mode: 'http_error', status: 401 });
  expect((await user.post('/generate', BODY, KEY)).status).toBe(503);
  expect((await user.post('/generate', BODY, KEY)).body.usage.messagesUsed).toBe(1);
});

test('a key belongs to one user and one request', async () => {
  const { body } = await user.post('/generate', BODY, KEY);
  expect(await user.post('/generate', { input: 'other' }, KEY)).toMatchObject({ status: 409 });
  const stranger = await server.newUser();
  expect((await stranger.post('/generate', BODY, KEY)).body.result.id).not.toBe(body.result.id);
});

test('a key keeps no text, and does not bring a deleted result back', async () => {
  const { body } = await user.post('/generate', BODY, KEY);
  await user.delete(`/history/${body.result.id}`);
  expect((await user.post('/generate', BODY, KEY)).status).toBe(404);
  const rows = await server.db.select().from(holds).where(eq(holds.userId, user.id));
  expect(rows).toHaveLength(1);
  expect(JSON.stringify(rows)).not.toMatch(/trouble|first tap/);
});

test('a client that leaves mid-stream finds its result in History', async () => {
  await postAndLeave(server);
  await vi.waitFor(async () => expect((await user.get('/history')).body.items).toHaveLength(1), 5000);
  expect((await user.get('/usage')).body.messagesUsed).toBe(1);
});

test('a closing server finishes an action whose client has left', async () => {
  const closing = await startTestServer({ AI_BASE_URL: server.standIn.url }, server);
  await postAndLeave(closing);
  await closing.close();
  expect((await user.get('/history')).body.items).toHaveLength(1);
});
