import { LIMITS } from '@reply-coach/core';
import { MAX_ENCODED_PHOTO_LENGTH, reviewRequestSchema, reviewSchema } from '@reply-coach/core/schemas';
import { ApiError } from '../../apiError.ts';
import { deleteOwned } from '../../db/owned.ts';
import { profileReviews } from '../../db/schema/reviews.ts';
import { type FeatureRoutes, idParams, listSchema, NO_CONTENT } from '../../http/feature.ts';
import { findEntitlement } from '../billing/queries.ts';
import { actionRunner, actionSchema } from '../pipeline/index.ts';
import { reviewAction } from './action.ts';
import { findReview, listReviews } from './queries.ts';

const TEXT_BYTES = 64 * 1024;

export const reviewRoutes: FeatureRoutes = (api, dependencies) => {
  const { db, now } = dependencies;
  const run = actionRunner(api, dependencies);

  api.post(
    '/profile/review',
    {
      bodyLimit: LIMITS.reviewPhotos * MAX_ENCODED_PHOTO_LENGTH + TEXT_BYTES,
      // The pipeline would refuse too, but only after the photos had been read.
      async onRequest({ userId }) {
        const { tier } = await findEntitlement(db, userId, now());
        if (tier === 'free') throw new ApiError('premium_required', 'Profile reviews are part of Premium.');
      },
      schema: {
        summary: 'Rate a dating profile and rewrite its weak parts',
        description: 'Needs Premium, and can take 2 minutes.',
        body: reviewRequestSchema,
        ...actionSchema(reviewSchema),
      },
    },
    (request, reply) => run(request, reply, reviewAction(request.userId, request.body)),
  );

  api.get(
    '/reviews',
    { schema: { summary: 'List profile reviews', ...listSchema(reviewSchema) } },
    ({ userId, query }) => listReviews(db, userId, query.cursor),
  );

  api.get(
    '/reviews/:id',
    { schema: { summary: 'Read a review', params: idParams, response: { 200: reviewSchema } } },
    ({ userId, params }) => findReview(db, userId, params.id),
  );

  api.delete(
    '/reviews/:id',
    { schema: { summary: 'Delete a review and its photos', params: idParams, response: NO_CONTENT } },
    async ({ userId, params }, reply) => {
      await deleteOwned(db, profileReviews, userId, params.id);
      return reply.code(204).send();
    },
  );
};
