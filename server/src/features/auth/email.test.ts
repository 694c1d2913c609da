import { randomUUID } from 'node:crypto';
import { like } from 'drizzle-orm';
import { expect, test, vi } from 'vitest';
import { apiClient } from '../../../test/client.ts';
import { dumpTables, tablesHolding } from '../../../test/fullAccount.ts';
import { startTestServer } from '../../../test/harness.ts';
import { serverForFile } from '../../../test/suite.ts';
import { rateCounters } from '../../db/schema/auth.ts';
import { deleteExpiredRows } from '../../db/sweep.ts';

const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;
const FAILED = { status: 401, body: { code: 'sign_in_failed' } };

const server = await serverForFile({ SIGN_INS_PER_IP_PER_HOUR: '1000' });

const newAddress = () => `${randomUUID()}@example.com`;
const start = (email: string, on = server, headers = {}) =>
  on.anonymous.post('/auth/email/start', { email, isAdult: true }, headers);
const redeem = (proof: object, on = server) => on.anonymous.post('/auth/email', proof);

async function requestMail(email = newAddress()) {
  const { status, body } = await start(email);
  expect({ status, fields: Object.keys(body) }).toEqual({ status: 202, fields: ['requestSecret'] });
  const { code, link } = server.mails.at(-1)!;
  return { requestSecret: body.requestSecret, code, link, token: link.split('#')[1]! };
}

test('the code and the link reach one account, however the address is written', async () => {
  const first = await requestMail(' Ana@Example.com ');
  const second = await requestMail('ana@example.com');
  expect(first.link).toBe(`https://coach.example/signin#${first.token}`);

  const byCode = await redeem({ requestSecret: first.requestSecret, code: first.code });
  const byLink = await redeem({ requestSecret: second.requestSecret, token: second.token });
  expect(byLink.body.userId).toBe(byCode.body.userId);
  expect((await apiClient(server.url, byCode.body.sessionToken).get('/account')).body).toEqual({
    id: byCode.body.userId,
    provider: 'email',
    email: 'ana@example.com',
    revokeAppleByHand: false,
  });
});

test.each([' ', '-'])('a code typed with "%s" in it works', async (gap) => {
  const { requestSecret, code } = await requestMail();
  expect((await redeem({ requestSecret, code: ` ${code.slice(0, 4)}${gap}${code.slice(4)}\n` })).status).toBe(
    200,
  );
});

test('of simultaneous uses of the link and the code, one succeeds', async () => {
  const { requestSecret, code, token } = await requestMail();
  const answers = await Promise.all(
    [{ code }, { token }, { code }, { token }].map((proof) => redeem({ requestSecret, ...proof })),
  );
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 401, 401, 401]);
});

test("someone else's link or code is useless, and does not spoil your own", async () => {
  const [mine, theirs] = [await requestMail(), await requestMail()];
  expect(await redeem({ requestSecret: mine.requestSecret, token: theirs.token })).toMatchObject(FAILED);
  expect(await redeem({ requestSecret: mine.requestSecret, code: theirs.code })).toMatchObject(FAILED);
  expect((await redeem({ requestSecret: mine.requestSecret, code: mine.code })).status).toBe(200);
});

test('a code expires after ten minutes, and the sweep then removes the address', async () => {
  const email = newAddress();
  const { requestSecret, code } = await requestMail(email);
  await deleteExpiredRows(server.db, server.clock.now());
  expect(await tablesHolding(server.db, email)).toEqual(['sign_in_requests']);

  server.clock.advance(10 * MINUTE);
  expect(await redeem({ requestSecret, code })).toMatchObject(FAILED);
  await deleteExpiredRows(server.db, server.clock.now());
  expect(await tablesHolding(server.db, email)).toEqual([]);
});

test.each([
  [4, 200],
  [5, 401],
])('after %i wrong codes the right one gives %i', async (guesses, status) => {
  const { requestSecret, code } = await requestMail();
  await Promise.all(
    Array.from({ length: guesses }, (_, guess) => redeem({ requestSecret, code: `${guess}` })),
  );
  expect((await redeem({ requestSecret, code })).status).toBe(status);
});

test('the database holds no secret, token or code in the clear', async () => {
  const waiting = await requestMail();
  const { token: sessionToken } = await server.signIn();
  const stored = Object.values(await dumpTables(server.db)).join();
  for (const secret of [waiting.requestSecret, waiting.token, waiting.code, sessionToken, '127.0.0.1']) {
    expect(stored).not.toContain(secret);
  }
});

test.each([
  { email: 'a@example.com' },
  { email: 'a@example.com, b@example.com', isAdult: true },
  { email: 'a@example.com\r\nBcc: b@example.com', isAdult: true },
])('no mail goes out for %j', async (body) => {
  const sent = server.mails.length;
  expect((await server.anonymous.post('/auth/email/start', body)).status).toBe(400);
  expect(server.mails).toHaveLength(sent);
});

test('an address gets 5 mails an hour and 10 a day, across servers', async () => {
  const other = await startTestServer({ SIGN_INS_PER_IP_PER_HOUR: '1000' }, server);
  const email = newAddress();
  const sentInAnHour = async () => {
    await server.db.delete(rateCounters).where(like(rateCounters.key, 'mail-hour%'));
    const answers = await Promise.all(
      Array.from({ length: 8 }, (_, turn) => start(email, turn % 2 ? server : other)),
    );
    return answers.filter(({ status }) => status === 202).length;
  };
  expect([await sentInAnHour(), await sentInAnHour(), await sentInAnHour()]).toEqual([5, 5, 0]);
  expect(await start(email)).toMatchObject({ status: 429, body: { code: 'rate_limited' } });
  await other.close();
});

test.each([
  ['ignored by default', {}, 429],
  ['believed from a configured proxy', { TRUST_PROXY: 'loopback' }, 202],
])('a forwarded address is %s', async (_name, settings, status) => {
  await server.db.delete(rateCounters);
  const limited = await startTestServer({ SIGN_INS_PER_IP_PER_HOUR: '1', ...settings }, server);
  const from = async (ip: string) => (await start(newAddress(), limited, { 'x-forwarded-for': ip })).status;
  expect([await from('192.0.2.1'), await from('192.0.2.1'), await from('192.0.2.2')]).toEqual([
    202,
    429,
    status,
  ]);
  await limited.close();
});

test('a mail outage is a 503 that uses up nothing and logs no address', async () => {
  const email = newAddress();
  const send = vi.spyOn(server.dependencies.mailer, 'send').mockRejectedValue(new Error(`550 ${email}`));
  for (let attempt = 0; attempt < 6; attempt++) {
    expect(await start(email)).toMatchObject({ status: 503, body: { code: 'unavailable' } });
  }
  send.mockRestore();
  expect((await start(email)).status).toBe(202);
  expect(server.logs.join()).not.toContain(email);
});

test('signing out ends that session only', async () => {
  const phone = await server.signIn();
  const laptop = await server.signIn(phone.email);
  expect((await phone.delete('/auth/session')).status).toBe(204);
  expect([(await phone.get('/account')).status, (await laptop.get('/account')).status]).toEqual([401, 200]);
});

test('a session lasts while it is used, and ends after 60 idle days', async () => {
  const user = await server.signIn();
  const statusAfter = async (days: number) => {
    server.clock.advance(days * DAY);
    return (await user.get('/account')).status;
  };
  expect([await statusAfter(59), await statusAfter(59), await statusAfter(61)]).toEqual([200, 200, 401]);
});

test('the linked page is public, never cached, and sends no referrer', async () => {
  const { status, headers, body } = await server.anonymous.get('/signin');
  expect([status, headers.get('cache-control'), headers.get('referrer-policy')]).toEqual([
    200,
    'no-store',
    'no-referrer',
  ]);
  expect(headers.get('content-security-policy')).toContain("default-src 'none'");
  expect(body).toContain('Open the app');
});
