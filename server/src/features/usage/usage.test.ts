import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { PROFILE, startTestServer, type TestServer } from '../../../test/harness.ts';

const BODY = { input: 'hey' };

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
beforeEach(() => {
  server.standIn.reset();
  server.clock.set('2030-03-31T12:00:00Z');
});
afterAll(() => server.close());

test('a new user has 15 messages until their own midnight', async () => {
  const user = await server.newUser({ timeZone: 'Asia/Kolkata' });
  expect((await user.get('/usage')).body).toMatchObject({
    tier: 'free',
    messagesUsed: 0,
    messagesLeft: 15,
    resetsAt: '2030-03-31T18:30:00.000Z',
    photosLeft: 0,
    photosResetAt: '2030-04-01T00:00:00.000Z',
  });
});

test('without a profile, and so without consent, usage can be read but nothing goes to the model', async () => {
  const user = await server.signIn();
  expect((await user.get('/usage')).body.messagesLeft).toBe(15);
  expect(await user.post('/generate', BODY)).toMatchObject({
    status: 403,
    body: { code: 'profile_required' },
  });
  expect(server.standIn.prompts).toEqual([]);
});

test('of 40 simultaneous requests at 14 used, exactly one succeeds', async () => {
  const user = await server.newUser();
  await server.setUsage(user, { messagesUsed: 14 });
  const answers = await Promise.all(Array.from({ length: 40 }, () => user.post('/generate', BODY)));

  expect(answers.filter(({ status }) => status === 200)).toHaveLength(1);
  expect(answers.filter(({ status, body }) => status === 429 && body.code === 'free_limit')).toHaveLength(39);
  expect(server.standIn.prompts).toHaveLength(1);
  expect((await user.get('/usage')).body).toMatchObject({ messagesUsed: 15, messagesLeft: 0 });
});

test("a user's very first requests, all at once, also stop at 15", async () => {
  const user = await server.newUser();
  const answers = await Promise.all(Array.from({ length: 20 }, () => user.post('/generate', BODY)));
  expect(answers.filter(({ status }) => status === 200)).toHaveLength(15);
});

test('a limit keeps its status when a stream was asked for', async () => {
  const user = await server.newUser();
  await server.setUsage(user, { messagesUsed: 15 });
  expect((await user.post('/generate', BODY, { accept: 'application/x-ndjson' })).status).toBe(429);
});

test('messages return at local midnight, and photos with the UTC month', async () => {
  const user = await server.newUser({ timeZone: 'America/New_York' });
  await server.setUsage(user, { messagesUsed: 15, photosUsed: 30 });
  server.clock.set('2030-04-01T03:59:00Z');
  expect((await user.get('/usage')).body).toMatchObject({ messagesLeft: 0, photosUsed: 0 });
  server.clock.set('2030-04-01T04:00:00Z');
  expect((await user.post('/generate', BODY)).body.usage).toMatchObject({
    messagesLeft: 14,
    resetsAt: '2030-04-02T04:00:00.000Z',
  });
});

test('changing zone brings neither this reset nor the next one sooner', async () => {
  const user = await server.newUser();
  await server.setUsage(user, { messagesUsed: 15 });
  await user.put('/profile', { ...PROFILE, timeZone: 'Asia/Tokyo' });
  server.clock.set('2030-03-31T16:00:00Z');
  expect((await user.post('/generate', BODY)).status).toBe(429);

  server.clock.set('2030-04-01T00:30:00Z');
  expect((await user.get('/usage')).body).toMatchObject({
    messagesLeft: 15,
    resetsAt: '2030-04-02T15:00:00.000Z',
  });
});

test('premium has no visible limit, only fair use', async () => {
  const user = await server.newUser({ premium: true });
  await server.setUsage(user, { messagesUsed: 499 });
  expect((await user.post('/generate', BODY)).body.usage).toMatchObject({
    messagesUsed: 500,
    messagesLeft: null,
  });
  expect(await user.post('/generate', BODY)).toMatchObject({ status: 429, body: { code: 'fair_use' } });
});

test('refusals and bad answers count toward the cap on uncharged attempts, and outages do not', async () => {
  const user = await server.newUser();
  await server.setUsage(user, { unchargedUsed: 48 });
  for (const [mode, status] of [
    ['http_error', 503],
    ['garbage', 502],
    ['drop', 503],
    ['refuse', 200],
  ] as const) {
    server.standIn.behave({ mode });
    expect((await user.post('/generate', BODY)).status).toBe(status);
  }
  expect(await user.post('/generate', BODY)).toMatchObject({ status: 429, body: { code: 'rate_limited' } });
});
