import { setTimeout as sleep } from 'node:timers/promises';
import { capabilitiesSchema } from '@reply-coach/core/schemas';
import { sql } from 'drizzle-orm';
import { z } from 'zod';
import { unavailable } from '../../apiError.ts';
import type { Database } from '../../db/database.ts';
import { type FeatureRoutes, PUBLIC } from '../../http/feature.ts';

const healthSchema = z.object({ status: z.literal('ok') });

const PING_TIMEOUT_MS = 3000;

/** Gives up sooner than other queries, as a health probe does not wait long. */
async function ping(db: Database): Promise<void> {
  const timeout = sleep(PING_TIMEOUT_MS, undefined, { ref: false }).then(() => {
    throw Object.assign(new Error('No answer'), { code: 'ETIMEDOUT' });
  });
  await Promise.race([db.execute(sql`select 1`), timeout]);
}

export const statusRoutes: FeatureRoutes = (api, { db, settings, mailer }) => {
  api.get(
    '/health',
    {
      logLevel: 'warn',
      schema: { ...PUBLIC, summary: 'Check that the database answers', response: { 200: healthSchema } },
    },
    async () => {
      await ping(db).catch((error: unknown) => {
        throw unavailable('The database does not answer.', error);
      });
      return { status: 'ok' } as const;
    },
  );

  api.get(
    '/capabilities',
    { schema: { ...PUBLIC, summary: 'List what this server offers', response: { 200: capabilitiesSchema } } },
    () => ({
      mailInTerminal: mailer.printsInTerminal,
      appleSignIn: api.hasRoute({ method: 'POST', url: '/auth/apple' }),
      testPurchases: api.hasRoute({ method: 'POST', url: '/billing/test-purchase' }),
      practicePhotos: settings.IMAGE_MODEL !== undefined,
    }),
  );
};
