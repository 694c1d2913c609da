import { expect, test } from 'vitest';
import { dumpTables, fillAccount, rowsOf, tablesHolding } from '../../../test/fullAccount.ts';
import { serverForFile } from '../../../test/suite.ts';

const server = await serverForFile();

test('every table cascades from users, bar the short-lived ones that know no user', async () => {
  const loose = await rowsOf(
    server.db,
    `select tablename from pg_tables where schemaname = 'public' and not exists (
       select from pg_constraint
       where conrelid = tablename::text::regclass and confrelid = 'users'::regclass and confdeltype = 'c'
     ) order by 1`,
  );
  expect(loose.map(({ tablename }) => tablename)).toEqual([
    'apple_nonces',
    'apple_revocations',
    'rate_counters',
    'sign_in_requests',
    'users',
  ]);
});

test("deleting an account leaves nothing of that user, and all of everyone else's", async () => {
  await fillAccount(server.db, await server.signIn(), 'staying');
  const before = await dumpTables(server.db);

  const user = await server.signIn();
  await fillAccount(server.db, user, 'leaving');
  await server.anonymous.post('/auth/email/start', { email: user.email, isAdult: true });
  expect(await tablesHolding(server.db, user.id)).toEqual(
    expect.arrayContaining(['photos', 'history', 'facts']),
  );

  expect((await user.delete('/account')).status).toBe(204);
  expect(await dumpTables(server.db)).toEqual({ ...before, rate_counters: expect.any(String) });
  expect(await tablesHolding(server.db, user.email)).toEqual([]);
  expect((await user.get('/account')).status).toBe(401);
});

test('deleting chats removes every copy of them, but no usage and nothing else', async () => {
  const [user, other] = [await server.signIn(), await server.signIn()];
  await fillAccount(server.db, user, 'my words');
  await fillAccount(server.db, other, 'their words');
  const theirs = await tablesHolding(server.db, 'their words');
  const { body: usage } = await user.get('/usage');

  expect((await user.delete('/chats')).status).toBe(204);
  expect(await tablesHolding(server.db, 'my words')).toEqual([
    'facts',
    'matches',
    'profile_reviews',
    'profiles',
  ]);
  expect(await rowsOf(server.db, `select chat_id from photos where user_id = '${user.id}'`)).toEqual([
    { chat_id: null },
  ]);
  expect((await user.get('/usage')).body).toEqual(usage);
  expect(await tablesHolding(server.db, 'their words')).toEqual(theirs);
});
