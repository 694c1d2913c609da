import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { apiClient } from '../../test/client.ts';
import { AI_CALLS, callsWith } from '../../test/everyFeature.ts';
import { dumpTables, fillAccount } from '../../test/fullAccount.ts';
import { listOperations } from '../../test/openApi.ts';
import { serverForFile } from '../../test/suite.ts';

const server = await serverForFile({ APPLE_CLIENT_ID: 'com.example.replycoach' });
const operations = await listOperations(server.anonymous);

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

test('deep JSON in a field is refused, and in an unknown one is ignored', async () => {
  const { calls, send } = await callsWith(server, 'hello');
  const deep = '{"a":'.repeat(40_000) + '1' + '}'.repeat(40_000);
  for (const [name, { body }] of Object.entries(calls)) {
    const withDeep = (field: string): any => JSON.stringify({ ...body, [field]: '@' }).replace('"@"', deep);
    const headers = { 'idempotency-key': name };
    for (const field of Object.keys(body ?? {})) {
      expect((await send(name, withDeep(field), headers)).status, `${name} ${field}`).toBe(400);
    }
    expect((await send(name, withDeep('unknown'), headers)).status, name).toBe(200);
  }
});

test.each(['text/plain', 'application/x-www-form-urlencoded'])(
  'a body sent as %s is told to be JSON, unless it is empty',
  async (type) => {
    const user = await server.newUser();
    const headers = { 'content-type': type };
    expect(await user.post('/generate', { input: 'hey' }, headers)).toMatchObject({
      status: 415,
      body: { code: 'invalid_request', message: expect.stringContaining('application/json') },
    });
    expect((await user.request('DELETE', '/memory', '', headers)).status).toBe(204);
  },
);

test('a wrong method or path points to the list of routes', async () => {
  for (const answer of [
    await server.anonymous.get('/generate'),
    await server.anonymous.post('/replies', {}),
  ]) {
    expect(answer).toMatchObject({
      status: 404,
      body: { message: expect.stringContaining('/openapi.json') },
    });
  }
});

test('the tests of texts, logs and outages know every route that they should call', async () => {
  const namesOf = (chosen: typeof operations) => chosen.map(({ name }) => name).sort();
  const writes = operations.filter(
    ({ isPublic, method }) => !isPublic && !['GET', 'DELETE'].includes(method),
  );
  expect(Object.keys((await callsWith(server, 'hello')).calls).sort()).toEqual(namesOf(writes));
  expect(AI_CALLS.toSorted()).toEqual(namesOf(operations.filter(({ callsModel }) => callsModel)));
});
