import { generateKeyPairSync, randomUUID } from 'node:crypto';
import fastify from 'fastify';
import { afterAll, afterEach, expect, test, vi } from 'vitest';
import { startAppleServer } from '../../../test/apple.ts';
import { apiClient } from '../../../test/client.ts';
import { fillAccount, tablesHolding } from '../../../test/fullAccount.ts';
import { startTestServer } from '../../../test/harness.ts';
import { serverForFile } from '../../../test/suite.ts';
import { appleRevocations } from '../../db/schema/auth.ts';
import { deleteExpiredRows } from '../../db/sweep.ts';
import { revokeQueuedTokens } from './apple.ts';

const FAILED = { status: 401, body: { code: 'sign_in_failed' } };

const apple = await startAppleServer();
const server = await serverForFile(apple.settings);
afterEach(() => void (apple.state.isDown = false));
afterAll(() => apple.close());

/** What the app sends once Apple's sheet closes. */
async function proofFor(sub: string, claims = {}, key?: any, header?: object) {
  const { nonce, hashedNonce } = (await server.anonymous.post('/auth/apple/start')).body;
  const identityToken = await apple.identityToken({ sub, nonce: hashedNonce, ...claims }, key, header);
  return { identityToken, nonce, authorizationCode: apple.authorizationCode(sub), isAdult: true };
}

const send = (proof: object, on = server) => on.anonymous.post('/auth/apple', proof);

async function signIn(sub: string, changes = {}) {
  const { status, body } = await send({ ...(await proofFor(sub)), ...changes });
  expect(status).toBe(200);
  return { ...apiClient(server.url, body.sessionToken), id: body.userId };
}

test('check 12: after deleting the account, the same Apple ID starts afresh', async () => {
  const appleId = randomUUID();
  const before = await signIn(appleId);
  expect((await signIn(appleId)).id).toBe(before.id);
  await fillAccount(server.db, before, 'an old secret');

  expect((await before.delete('/account')).status).toBe(204);
  await vi.waitFor(() => expect(apple.state.revoked).toContain(`refresh-${appleId}`), 5000);

  const after = await signIn(appleId);
  expect(after.id).not.toBe(before.id);
  expect((await after.get('/profile')).body.code).toBe('profile_required');
  for (const list of ['/matches', '/memory', '/history'])
    expect((await after.get(list)).body.items).toEqual([]);
  expect(await tablesHolding(server.db, 'an old secret')).toEqual([]);
});

test.each([
  ['another issuer', { iss: 'https://apple.example' }],
  ['another app', { aud: 'host.exp.Exponent' }],
  ['an expiry in the past', { exp: 1 }],
  ['no expiry', { exp: undefined }],
  ['no nonce', { nonce: undefined }],
  ['another nonce', { nonce: 'f'.repeat(64) }],
  ['no subject', { sub: undefined }],
])('a token with %s is refused', async (_name, claims) => {
  expect(await send(await proofFor('someone', claims))).toMatchObject(FAILED);
});

test('a token that Apple did not sign is refused', async () => {
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  for (const proof of [
    await proofFor('someone', {}, privateKey),
    await proofFor('someone', {}, privateKey, { kid: 'unknown' }),
    await proofFor('someone', {}, Buffer.alloc(32), { alg: 'HS256' }),
    { ...(await proofFor('someone')), identityToken: 'not a token' },
  ]) {
    expect(await send(proof)).toMatchObject(FAILED);
  }
});

test("Apple's second issuer is accepted", async () => {
  expect((await send(await proofFor('someone', { iss: 'https://account.apple.com' }))).status).toBe(200);
});

test('a nonce works once, and for ten minutes', async () => {
  const [used, late] = [await proofFor('someone'), await proofFor('someone')];
  expect((await send(used)).status).toBe(200);
  expect(await send(used)).toMatchObject(FAILED);
  server.clock.advance(10 * 60_000);
  expect(await send(late)).toMatchObject(FAILED);
});

test("another person's authorization code is refused", async () => {
  const proof = { ...(await proofFor('someone')), authorizationCode: apple.authorizationCode('another') };
  expect(await send(proof)).toMatchObject(FAILED);
});

test('unreachable keys are a 503, and the same proof works once they are back', async () => {
  const cold = await startTestServer(apple.settings, server);
  const proof = await proofFor('someone');
  apple.state.isDown = true;
  expect(await send(proof, cold)).toMatchObject({ status: 503, body: { code: 'unavailable' } });
  apple.state.isDown = false;
  expect((await send(proof, cold)).status).toBe(200);
  await cold.close();
});

test('a failed exchange still signs in, and loses no earlier token', async () => {
  const appleId = randomUUID();
  const mustRevokeByHand = async (changes = {}) =>
    (await (await signIn(appleId, changes)).get('/account')).body.revokeAppleByHand;
  expect(await mustRevokeByHand({ authorizationCode: 'stale' })).toBe(true);
  expect(await mustRevokeByHand()).toBe(false);
  expect(await mustRevokeByHand({ authorizationCode: null })).toBe(false);
  expect(await tablesHolding(server.db, `refresh-${appleId}`)).toEqual([]);
});

async function deleteWhileAppleIsDown(appleId: string) {
  const user = await signIn(appleId);
  apple.state.isDown = true;
  server.logs.length = 0;
  expect((await user.delete('/account')).status).toBe(204);
  await vi.waitFor(() => expect(server.logs.join()).toContain('not revoked yet'), 5000);
  expect(await tablesHolding(server.db, appleId)).toEqual([]);
  apple.state.isDown = false;
}

test('Apple being down does not block deletion, and the token is revoked later', async () => {
  const appleId = randomUUID();
  await deleteWhileAppleIsDown(appleId);
  await revokeQueuedTokens(server.dependencies, fastify().log);
  expect(apple.state.revoked).toContain(`refresh-${appleId}`);
  expect(await server.db.$count(appleRevocations)).toBe(0);
});

test('a token that is never revoked is gone within a day', async () => {
  await deleteWhileAppleIsDown(randomUUID());
  expect(await server.db.$count(appleRevocations)).toBe(1);
  await deleteExpiredRows(server.db, new Date(Date.now() + 23.5 * 3_600_000));
  expect(await server.db.$count(appleRevocations)).toBe(0);
});

test('Apple sign-in is offered only when it is set up', async () => {
  const plain = await startTestServer({}, server);
  expect((await server.anonymous.get('/capabilities')).body.appleSignIn).toBe(true);
  expect((await plain.anonymous.get('/capabilities')).body.appleSignIn).toBe(false);
  expect((await plain.anonymous.post('/auth/apple/start')).status).toBe(404);
  await plain.close();
});
