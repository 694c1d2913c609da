import { sql } from 'drizzle-orm';
import { expect, onTestFinished, test } from 'vitest';
import { POSTGRES_URL } from '../../test/database.ts';
import { rowsOf } from '../../test/fullAccount.ts';
import { startPostgres } from '../../test/postgres.ts';
import { toApiError } from '../http/errors.ts';
import { openPostgres } from './database.ts';

test.runIf(POSTGRES_URL)('connections that died unnoticed do not use up the pool', async () => {
  const postgres = await startPostgres();
  onTestFinished(postgres.remove);
  const { db, close } = await openPostgres(postgres.url);
  async function rush() {
    const work = () => db.transaction((tx) => tx.execute(sql`select pg_sleep(0.05)`));
    const outcomes = await Promise.allSettled(Array.from({ length: 30 }, work));
    return outcomes.filter(({ status }) => status === 'fulfilled').length;
  }

  await rush();
  // Both block this process, so the pool hands out its dead connections, as it does after a failover.
  postgres.stop('immediate');
  postgres.start();
  await rush();

  expect(await rush()).toBe(30);
  await close();
});

test.runIf(POSTGRES_URL)('a query that hangs is a 503, and its transaction saves nothing', async () => {
  const postgres = await startPostgres();
  onTestFinished(postgres.remove);
  const { db, close } = await openPostgres(postgres.url, 500);
  await db.execute(sql`create table marks (mark int)`);

  const failure = await db
    .transaction(async (tx) => {
      await tx.execute(sql`insert into marks values (1)`);
      await tx.execute(sql`select pg_sleep(30)`);
    })
    .catch((error: unknown) => error);

  expect(toApiError(failure, { error() {} } as any).status).toBe(503);
  expect(await db.transaction((tx) => rowsOf(tx, 'select * from marks'))).toEqual([]);
  await close();
});
