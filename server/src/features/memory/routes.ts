import { coachMemorySchema, factInputSchema } from '@reply-coach/core/schemas';
import { type FeatureRoutes, idParams, listSchema, NO_CONTENT } from '../../http/feature.ts';
import { addFact, clearFacts, deleteFact, editFact, listFacts } from './queries.ts';

export const memoryRoutes: FeatureRoutes = (api, { db }) => {
  const response = { 200: coachMemorySchema };

  api.get(
    '/memory',
    { schema: { summary: 'List what the coach knows', ...listSchema(coachMemorySchema) } },
    ({ userId, query }) => listFacts(db, userId, query.cursor),
  );

  api.post(
    '/memory',
    { schema: { summary: 'Add a fact', body: factInputSchema, response } },
    ({ userId, body }) => addFact(db, userId, body.fact),
  );

  api.patch(
    '/memory/:id',
    { schema: { summary: 'Edit a fact', params: idParams, body: factInputSchema, response } },
    ({ userId, params, body }) => editFact(db, userId, params.id, body.fact),
  );

  api.delete(
    '/memory/:id',
    { schema: { summary: 'Forget a fact', params: idParams, response: NO_CONTENT } },
    async ({ userId, params }, reply) => {
      await deleteFact(db, userId, params.id);
      return reply.code(204).send();
    },
  );

  api.delete(
    '/memory',
    { schema: { summary: 'Forget all facts', response: NO_CONTENT } },
    async ({ userId }, reply) => {
      await clearFacts(db, userId);
      return reply.code(204).send();
    },
  );
};
