import { coachAnswerSchema, coachMessageSchema, coachRequestSchema } from '@reply-coach/core/schemas';
import { type FeatureRoutes, listSchema } from '../../http/feature.ts';
import { actionRunner, actionSchema } from '../pipeline/index.ts';
import { coachAction } from './action.ts';
import { listMessages } from './queries.ts';

export const coachRoutes: FeatureRoutes = (api, dependencies) => {
  const run = actionRunner(api, dependencies);

  api.post(
    '/coach/message',
    { schema: { summary: 'Ask the coach', body: coachRequestSchema, ...actionSchema(coachAnswerSchema) } },
    (request, reply) => run(request, reply, coachAction(request.userId, request.body.text)),
  );

  api.get(
    '/coach/messages',
    { schema: { summary: 'List the chat with the coach', ...listSchema(coachMessageSchema) } },
    ({ userId, query }) => listMessages(dependencies.db, userId, query.cursor),
  );
};
