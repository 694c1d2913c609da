import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { apiClient } from '../../test/client.ts';
import { dumpTables, fillAccount, rowsOf } from '../../test/fullAccount.ts';
import { startTestServer, type TestServer } from '../../test/harness.ts';
import { listOperations, type Operation } from '../../test/openApi.ts';

let server: TestServer;
let operations: Operation[];
beforeAll(async () => {
  server = await startTestServer({ APPLE_CLIENT_ID: 'com.example.replycoach' });
  operations = await listOperations(server.anonymous);
});
afterAll(() => server.close());

const refusal = (status: number, code: string) => ({ status, body: { code, message: expect.any(String) } });

test('only status and sign-in are public', () => {
  const names = operations.filter(({ isPublic }) => isPublic).map(({ name }) => name);
  expect(names.sort()).toEqual([
    'GET /capabilities',
    'GET /health',
    'POST /auth/apple',
    'POST /auth/apple/start',
    'POST /auth/email',
    'POST /auth/email/start',
  ]);
});

test('every other route answers 401 to no token and to a made-up one', async () => {
  for (const { name, method, pathTo } of operations.filter(({ isPublic }) => !isPublic)) {
    for (const client of [server.anonymous, apiClient(server.url, 'made-up')]) {
      expect(await client.request(method, pathTo(randomUUID())), name).toMatchObject(
        refusal(401, 'unauthorized'),
      );
    }
  }
});

test("another user's id, an unknown one and a malformed one are all 404, and change nothing", async () => {
  const owner = await server.signIn();
  const ids = await fillAccount(server.db, owner, 'private');
  const stranger = await server.newUser({ premium: true });
  const { history, matches, facts, photos, practice_chats, profile_reviews } = await dumpTables(server.db);

  for (const { name, method, pathTo, bodyWith } of operations.filter(({ takesId }) => takesId)) {
    for (const id of [...ids, randomUUID(), 'not-an-id', '%00', 'x'.repeat(500)]) {
      const answer = await stranger.request(method, pathTo(id), bodyWith('hello'));
      expect(answer, `${name} ${id}`).toMatchObject(refusal(404, 'not_found'));
    }
  }
  expect(await dumpTables(server.db)).toMatchObject({
    history,
    matches,
    facts,
    photos,
    practice_chats,
    profile_reviews,
  });
});

test("no list shows another user's rows", async () => {
  await fillAccount(server.db, await server.signIn(), 'private');
  const stranger = await server.newUser();
  for (const { name, pathTo } of operations.filter(({ method }) => method === 'GET')) {
    expect(JSON.stringify((await stranger.get(pathTo('none'))).body), name).not.toContain('private');
  }
});

test.each([
  ['broken JSON', '{"a":', 400, 'invalid_request'],
  ['no body', '', 400, 'invalid_request'],
  ['null', 'null', 400, 'invalid_request'],
  ['deep JSON', '['.repeat(100_000) + ']'.repeat(100_000), 400, 'invalid_request'],
  ['a prototype key', '{"__proto__":{"a":1}}', 400, 'invalid_request'],
])('%s is refused by every route that takes JSON', async (_name, body, status, code) => {
  const user = await server.newUser({ premium: true });
  for (const { name, method, pathTo } of operations.filter(({ takesJson }) => takesJson)) {
    expect(await user.request(method, pathTo(randomUUID()), body), name).toMatchObject(refusal(status, code));
  }
});

test('an oversized body is refused by every route that takes no photos', async () => {
  const user = await server.newUser({ premium: true });
  const body = { text: 'x'.repeat(300_000) };
  for (const { name, method, pathTo } of operations.filter(({ takesJson }) => takesJson)) {
    if (name === 'POST /profile/review') continue;
    expect(await user.request(method, pathTo(randomUUID()), body), name).toMatchObject(
      refusal(413, 'too_large'),
    );
  }
});

test('a very long list of wrong items is refused', async () => {
  const user = await server.newUser();
  for (const { name, method, pathTo, bodyWith } of operations.filter(({ takesJson }) => takesJson)) {
    const body = bodyWith('hello');
    for (const field of Object.keys(body).filter((key) => Array.isArray(body[key]))) {
      const answer = await user.request(method, pathTo('none'), { ...body, [field]: Array(80_000).fill({}) });
      expect(answer, `${name} ${field}`).toMatchObject(refusal(400, 'invalid_request'));
    }
  }
});

/** Calls each route that takes text, with each of the user's ids, and returns the statuses. */
async function sendEverywhere(user: Awaited<ReturnType<TestServer['signIn']>>, ids: string[], text: string) {
  const statuses: Record<string, number> = {};
  const withText = operations.filter(({ takesJson, isPublic }) => takesJson && !isPublic);
  for (const { name, method, takesId, pathTo, bodyWith } of withText) {
    for (const id of takesId ? ids : ['']) {
      const path = `${pathTo(id)}?q=${encodeURIComponent(text.toWellFormed())}`;
      statuses[`${name} ${id}`.trim()] = (await user.request(method, path, bodyWith(text))).status;
    }
  }
  return statuses;
}

test('NUL and lone surrogates break no route', async () => {
  const user = await server.signIn();
  const statuses = await sendEverywhere(
    user,
    await fillAccount(server.db, user, 'hello'),
    'hi\0 \ud83d there',
  );
  expect(statuses['POST /matches']).toBe(200);
  expect(Object.entries(statuses).filter(([, status]) => status >= 500)).toEqual([]);
});

test('logs hold no text, token or address, even when the model and the database fail', async () => {
  const marked = 'zebra\n    at quartz';
  const user = await server.signIn();
  const ids = await fillAccount(server.db, user, marked);
  await server.anonymous.post('/auth/email/start', { email: user.email, isAdult: true });
  await user.get('/zebra');
  await sendEverywhere(user, ids, marked);

  server.standIn.behave({ mode: 'http_error', status: 400, content: marked });
  await sendEverywhere(user, ids, marked);
  server.standIn.reset();

  const tables = ['matches', 'history'];
  for (const table of tables)
    await rowsOf(server.db, `alter table ${table} add constraint broken check (false) not valid`);
  expect(await sendEverywhere(user, ids, marked)).toMatchObject({ 'POST /matches': 500 });
  for (const table of tables) await rowsOf(server.db, `alter table ${table} drop constraint broken`);

  const logs = server.logs.join();
  expect(logs).toContain('DrizzleQueryError');
  const { code } = server.mails.at(-1)!;
  for (const secret of ['zebra', 'quartz', user.token, user.email, `"${code}"`])
    expect(logs).not.toContain(secret);
  expect(server.logs.filter((line) => line.includes('reqId')).join()).not.toContain('127.0.0.1');
});
