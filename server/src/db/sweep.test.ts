import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer, type TestServer } from '../../test/harness.ts';
import { rateCounters, sessions } from './schema/auth.ts';
import { history } from './schema/matches.ts';
import { holds } from './schema/usage.ts';
import { deleteExpiredRows } from './sweep.ts';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

test('counters and idempotency keys last a day, idle sessions 60, and history stays', async () => {
  const user = await server.newUser();
  await server.anonymous.post('/auth/email/start', { email: user.email, isAdult: true });
  await user.post('/generate', { input: 'hey you' }, { 'idempotency-key': 'one' });
  async function countsAt(time: Date) {
    await deleteExpiredRows(server.db, time);
    return Promise.all([rateCounters, holds, sessions, history].map((table) => server.db.$count(table)));
  }

  expect(await countsAt(addHours(new Date(), 23))).toEqual([1, 1, 1, 1]);
  expect(await countsAt(addHours(new Date(), 25))).toEqual([0, 0, 1, 1]);
  expect(await countsAt(addDays(new Date(), 61))).toEqual([0, 0, 0, 1]);
});
