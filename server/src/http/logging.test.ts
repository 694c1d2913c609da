import { afterAll, beforeEach, expect, test } from 'vitest';
import type { BehaviourInput } from '../../../stand-in/src/index.ts';
import { startAppleServer } from '../../test/apple.ts';
import { callsWith } from '../../test/everyFeature.ts';
import { dumpTables, rowsOf } from '../../test/fullAccount.ts';
import { listOperations } from '../../test/openApi.ts';
import { serverForFile } from '../../test/suite.ts';

/** Its second line looks like a frame of a stack trace. */
const MARKED = 'zebra\n    at quartz';
const EMAIL = 'zebra@quartz.example';

const apple = await startAppleServer();
const server = await serverForFile(apple.settings);
beforeEach(() => void (server.logs.length = 0));
afterAll(() => apple.close());

function expectCleanLogs(...secrets: string[]) {
  const logs = server.logs.join();
  expect(logs).toContain('request completed');
  for (const secret of ['zebra', 'quartz', '127.0.0.1', ...secrets]) expect(logs).not.toContain(secret);
}

const startByMail = () => server.anonymous.post('/auth/email/start', { email: EMAIL, isAdult: true });

async function signInWithApple(changes = {}) {
  const { nonce, hashedNonce } = (await server.anonymous.post('/auth/apple/start')).body;
  const identityToken = await apple.identityToken({ sub: MARKED, nonce: hashedNonce });
  return server.anonymous.post('/auth/apple', { identityToken, nonce, isAdult: true, ...changes });
}

test('a run of every route logs no text, address or token, in a body, header or URL', async () => {
  const { user, sendAll } = await callsWith(server, MARKED);
  await sendAll({ 'user-agent': 'zebra', referer: 'https://quartz.example' });
  await user.post('/generate', { input: MARKED }, { 'idempotency-key': 'zebra' });
  await user.post('/generate', `{"input":${MARKED}`);
  await user.get('/zebra/%quartz');
  await user.get('/zebra');
  for (const { method, pathTo } of await listOperations(user)) {
    const visitor = await server.newUser({ premium: true });
    const body = method === 'GET' ? undefined : { [MARKED]: MARKED };
    await visitor.request(method, `${pathTo('zebra')}?cursor=quartz`, body);
  }
  expect(server.logs.join()).toContain('AI action done');
  expectCleanLogs(user.token, user.email);
});

test('signing in logs no address, code, link or token, whether it works or fails', async () => {
  const { requestSecret } = (await startByMail()).body;
  const { code, link } = server.mails.at(-1)!;
  await server.anonymous.post('/auth/email', { requestSecret, token: MARKED });
  const { sessionToken } = (await server.anonymous.post('/auth/email', { requestSecret, code })).body;
  expect((await signInWithApple({ authorizationCode: MARKED })).status).toBe(200);
  expect((await signInWithApple({ identityToken: MARKED })).status).toBe(401);

  expect(server.logs.join()).toContain('Apple did not exchange a code');
  expectCleanLogs(requestSecret, `"${code}"`, link.split('#')[1]!, sessionToken);
});

test.each<[string, BehaviourInput]>([
  ['an error that echoes the prompt', { mode: 'http_error', status: 400, content: MARKED }],
  ['half a stream', { mode: 'drop', content: `{"text":${JSON.stringify(MARKED.repeat(9))}}` }],
  ['text that is not JSON', { content: `{${MARKED}` }],
  [
    'a marked text in every field',
    { content: JSON.stringify({ stance: MARKED, replies: [MARKED], bio: MARKED }) },
  ],
  ['a refusal', { mode: 'refuse' }],
])('no feature logs a text when the model answers %s', async (_, behaviour) => {
  for (const accept of ['application/json', 'application/x-ndjson']) {
    server.standIn.reset();
    const { sendAll } = await callsWith(server, MARKED);
    server.standIn.behave(behaviour);
    await sendAll({ accept });
  }
  expect(server.logs.join()).toContain('AI action failed');
  expectCleanLogs();
});

// The database's errors quote the query's parameters and the failing row.
test('no feature logs a text when the database refuses its write', async () => {
  const { sendAll } = await callsWith(server, MARKED);
  const plumbing = ['usage', 'holds', 'rate_counters', 'apple_nonces'];
  const tables = Object.keys(await dumpTables(server.db)).filter((table) => !plumbing.includes(table));
  const alterAll = async (change: string) => {
    for (const table of tables) await rowsOf(server.db, `alter table ${table} ${change}`);
  };

  await alterAll('add constraint broken check (false) not valid');
  const answers = { ...(await sendAll()), mail: await startByMail(), apple: await signInWithApple() };
  await alterAll('drop constraint broken');

  for (const [name, { status, body }] of Object.entries(answers)) {
    expect([status, body.code], name).toEqual([500, 'internal']);
  }
  expect(server.logs.join()).toContain('DrizzleQueryError');
  expectCleanLogs();
});
