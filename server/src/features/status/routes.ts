import { capabilitiesSchema } from '@reply-coach/core/schemas';
import { sql } from 'drizzle-orm';
import { z } from 'zod';
import { unavailable } from '../../apiError.ts';
import { type FeatureRoutes, PUBLIC } from '../../http/feature.ts';

const healthSchema = z.object({ status: z.literal('ok') });

export const statusRoutes: FeatureRoutes = (api, { db, settings, mailer }) => {
  api.get(
    '/health',
    {
      logLevel: 'warn',
      schema: { ...PUBLIC, summary: 'Check that the database answers', response: { 200: healthSchema } },
    },
    async () => {
      await db.execute(sql`select 1`).catch((error: unknown) => {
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
