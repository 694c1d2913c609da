import { z } from 'zod';
import { findOwned } from '../../db/owned.ts';
import { photos } from '../../db/schema/photos.ts';
import { type FeatureRoutes, idParams } from '../../http/feature.ts';

const JPEG = 'image/jpeg';
const response = { 200: { description: 'The photo', content: { [JPEG]: { schema: z.unknown() } } } };

export const photoRoutes: FeatureRoutes = (api, { db }) => {
  api.get(
    '/photos/:id',
    { schema: { summary: 'Fetch one of your photos, as a JPEG', params: idParams, response } },
    async ({ userId, params }, reply) => {
      const { jpeg } = await findOwned(db, photos, userId, params.id);
      return reply.type(JPEG).send(jpeg);
    },
  );
};
