import { profileInputSchema, profileSchema } from '@reply-coach/core/schemas';
import type { FeatureRoutes } from '../../http/feature.ts';
import { requireProfile, saveProfile } from './queries.ts';

export const profileRoutes: FeatureRoutes = (api, { db }) => {
  const response = { 200: profileSchema };

  api.get('/profile', { schema: { summary: 'Read the onboarding answers', response } }, ({ userId }) =>
    requireProfile(db, userId, 404),
  );

  api.put(
    '/profile',
    { schema: { summary: 'Save the onboarding answers', body: profileInputSchema, response } },
    ({ userId, body }) => saveProfile(db, userId, body),
  );
};
