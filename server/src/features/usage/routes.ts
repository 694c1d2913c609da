import { usageSchema } from '@reply-coach/core/schemas';
import type { FeatureRoutes } from '../../http/feature.ts';
import { readUsage } from './queries.ts';

export const usageRoutes: FeatureRoutes = (api, { db, now }) => {
  api.get(
    '/usage',
    {
      schema: {
        summary: "Read the plan and what is left of today's messages",
        response: { 200: usageSchema },
      },
    },
    ({ userId }) => readUsage(db, userId, now()),
  );
};
