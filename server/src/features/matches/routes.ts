import { matchInputSchema, matchSchema } from '@reply-coach/core/schemas';
import { type FeatureRoutes, idParams, listSchema, NO_CONTENT } from '../../http/feature.ts';
import { addMatch, deleteMatch, editMatch, findMatch, listMatches } from './queries.ts';

export const matchRoutes: FeatureRoutes = (api, { db }) => {
  const response = { 200: matchSchema };

  api.get(
    '/matches',
    { schema: { summary: 'List matches', ...listSchema(matchSchema) } },
    ({ userId, query }) => listMatches(db, userId, query.cursor),
  );

  api.post(
    '/matches',
    { schema: { summary: 'Add a match', body: matchInputSchema, response } },
    ({ userId, body }) => addMatch(db, userId, body),
  );

  api.get(
    '/matches/:id',
    { schema: { summary: 'Read a match', params: idParams, response } },
    ({ userId, params }) => findMatch(db, userId, params.id),
  );

  api.patch(
    '/matches/:id',
    { schema: { summary: 'Edit a match', params: idParams, body: matchInputSchema.partial(), response } },
    ({ userId, params, body }) => editMatch(db, userId, params.id, body),
  );

  api.delete(
    '/matches/:id',
    { schema: { summary: 'Delete a match and its saved replies', params: idParams, response: NO_CONTENT } },
    async ({ userId, params }, reply) => {
      await deleteMatch(db, userId, params.id);
      return reply.code(204).send();
    },
  );
};
