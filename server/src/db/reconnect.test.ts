import { sql } from 'drizzle-orm';
import { expect, onTestFinished, test } from 'vitest';
import { POSTGRES_URL } from '../../test/database.ts';
import { startPostgres } from '../../test/postgres.ts';
import { openPostgres } from './database.ts';

// Known fault: drizzle keeps a connection whose `begin` failed.
test.runIf(POSTGRES_URL).fails('connections that died unnoticed do not use up the pool', async () => {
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
