import { historyEntrySchema, replyChoiceSchema } from '@reply-coach/core/schemas';
import { deleteOwned } from '../../db/owned.ts';
import { history } from '../../db/schema/matches.ts';
import { type FeatureRoutes, idParams, listSchema, NO_CONTENT } from '../../http/feature.ts';
import { chooseReply, findEntry, listHistory } from './queries.ts';

export const historyRoutes: FeatureRoutes = (api, { db }) => {
  const response = { 200: historyEntrySchema };

  api.get(
    '/history',
    { schema: { summary: 'List generations and analyses', ...listSchema(historyEntrySchema) } },
    ({ userId, query }) => listHistory(db, userId, query.cursor),
  );

  api.get(
    '/history/:id',
    { schema: { summary: 'Read an entry', params: idParams, response } },
    ({ userId, params }) => findEntry(db, userId, params.id),
  );

  api.patch(
    '/history/:id',
    {
      schema: {
        summary: 'Use a reply and save it on the match',
        params: idParams,
        body: replyChoiceSchema,
        response,
      },
    },
    ({ userId, params, body }) => chooseReply(db, userId, params.id, body),
  );

  api.delete(
    '/history/:id',
    { schema: { summary: 'Delete an entry', params: idParams, response: NO_CONTENT } },
    async ({ userId, params }, reply) => {
      await deleteOwned(db, history, userId, params.id);
      return reply.code(204).send();
    },
  );
};
