import { expect, test } from 'vitest';
import { serverForFile } from '../../../test/suite.ts';
import { grantPremium } from './grant.ts';
import { findEntitlement } from './queries.ts';

const server = await serverForFile();

const tierAt = async (userId: string, time: string) =>
  (await findEntitlement(server.db, userId, new Date(time))).tier;

test.each([
  ['weekly', true, '2030-06-13T12'],
  ['monthly', false, '2030-07-10T12'],
  ['yearly', false, '2031-06-10T12'],
])('a %s test purchase is premium until it expires', async (plan, inTrial, hour) => {
  server.clock.set('2030-06-10T12:30:00Z');
  const user = await server.newUser();
  const { body } = await user.post('/billing/test-purchase', { plan });
  expect(body).toEqual({ tier: 'premium', plan, inTrial, expiresAt: expect.stringContaining(hour) });
  expect([await tierAt(user.id, `${hour}:00:00Z`), await tierAt(user.id, body.expiresAt)]).toEqual([
    'premium',
    'free',
  ]);
});

test('cancelling ends premium', async () => {
  const user = await server.newUser({ premium: true });
  const { body } = await user.delete('/billing/test-purchase');
  expect(body).toEqual({ tier: 'free', plan: null, inTrial: false, expiresAt: null });
});

test('an operator grants premium by address or id, and ends it with 0 days', async () => {
  const user = await server.newUser();
  const now = new Date('2030-06-10');
  await grantPremium(server.db, user.email.toUpperCase(), 7, now);
  expect([await tierAt(user.id, '2030-06-16'), await tierAt(user.id, '2030-06-18')]).toEqual([
    'premium',
    'free',
  ]);
  await grantPremium(server.db, user.id, 0, now);
  expect(await tierAt(user.id, '2030-06-10')).toBe('free');
  await expect(grantPremium(server.db, 'nobody@example.com', 7, now)).rejects.toThrow('no account');
});
