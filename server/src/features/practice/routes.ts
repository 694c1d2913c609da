import { lacksSummary } from '@reply-coach/core';
import {
  endPracticeSchema,
  pageOf,
  personaSchema,
  practiceChatSchema,
  practiceMessageSchema,
  practiceRequestSchema,
  practiceUpdateSchema,
  startPracticeSchema,
} from '@reply-coach/core/schemas';
import { ApiError } from '../../apiError.ts';
import { deleteOwned } from '../../db/owned.ts';
import { practiceChats } from '../../db/schema/practice.ts';
import { type FeatureRoutes, idParams, listSchema, NO_CONTENT } from '../../http/feature.ts';
import { actionRunner, actionSchema } from '../pipeline/index.ts';
import { requireProfile } from '../profile/queries.ts';
import { readUsage } from '../usage/queries.ts';
import { messageAction, photoAction, summaryAction, tipAction } from './actions.ts';
import { endChat, findChat, listChats, startChat } from './chats.ts';
import { listMessages } from './messages.ts';
import { personasFor } from './personas.ts';

export const practiceRoutes: FeatureRoutes = (api, dependencies) => {
  const { db, now } = dependencies;
  const run = actionRunner(api, dependencies);
  const response = { 200: practiceChatSchema };
  const addsToChat = { params: idParams, ...actionSchema(practiceUpdateSchema) };

  api.get(
    '/practice/personas',
    { schema: { summary: 'List the practice matches', response: { 200: pageOf(personaSchema) } } },
    async ({ userId }) => ({
      items: personasFor((await requireProfile(db, userId)).interestedIn),
      nextCursor: null,
    }),
  );

  api.get(
    '/practice/chats',
    { schema: { summary: 'List practice chats', ...listSchema(practiceChatSchema) } },
    ({ userId, query }) => listChats(db, userId, query.cursor),
  );

  api.post(
    '/practice/chats',
    { schema: { summary: 'Start a practice chat', body: startPracticeSchema, response } },
    async ({ userId, body }) => startChat(db, await requireProfile(db, userId), body.personaId, now()),
  );

  api.get(
    '/practice/chats/:id',
    { schema: { summary: 'Read a practice chat', params: idParams, response } },
    ({ userId, params }) => findChat(db, userId, params.id),
  );

  api.patch(
    '/practice/chats/:id',
    {
      schema: {
        summary: 'End a practice chat and sum it up, for no credit',
        description: 'The chat ends even if no summary can be written. Call again to ask for one.',
        params: idParams,
        body: endPracticeSchema,
        ...actionSchema(practiceChatSchema),
      },
    },
    async (request, reply) => {
      const { userId, params } = request;
      const { chat, wasActive } = await endChat(db, userId, params.id);
      if (lacksSummary(chat)) {
        try {
          return await run(request, reply, summaryAction(userId, chat.id));
        } catch (error) {
          // Only a caller who came for the summary alone is told that it failed.
          if (!wasActive || !(error instanceof ApiError)) throw error;
        }
      }
      return reply.send({ result: chat, usage: await readUsage(db, userId, now()) });
    },
  );

  api.delete(
    '/practice/chats/:id',
    { schema: { summary: 'Delete a practice chat and its photos', params: idParams, response: NO_CONTENT } },
    async ({ userId, params }, reply) => {
      await deleteOwned(db, practiceChats, userId, params.id);
      return reply.code(204).send();
    },
  );

  api.get(
    '/practice/chats/:id/messages',
    {
      schema: {
        summary: "List a practice chat's messages",
        params: idParams,
        ...listSchema(practiceMessageSchema),
      },
    },
    ({ userId, params, query }) => listMessages(db, userId, params.id, query.cursor),
  );

  api.post(
    '/practice/:id/message',
    { schema: { summary: 'Text a practice match', body: practiceRequestSchema, ...addsToChat } },
    (request, reply) =>
      run(request, reply, messageAction(request.userId, request.params.id, request.body.text)),
  );

  api.post(
    '/practice/:id/tip',
    { schema: { summary: "Get the coach's tip on your last message", ...addsToChat } },
    (request, reply) => run(request, reply, tipAction(request.userId, request.params.id)),
  );

  api.post(
    '/practice/:id/photo',
    { schema: { summary: 'Ask a practice match for an AI-generated photo', ...addsToChat } },
    (request, reply) => run(request, reply, photoAction(request.userId, request.params.id)),
  );
};
