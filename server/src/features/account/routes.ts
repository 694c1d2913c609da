import { accountSchema } from '@reply-coach/core/schemas';
import { type FeatureRoutes, NO_CONTENT } from '../../http/feature.ts';
import { revokeQueuedTokens } from '../auth/apple.ts';
import { deleteAccount, deleteChats, findAccount } from './queries.ts';

export const accountRoutes: FeatureRoutes = (api, dependencies) => {
  const { db, now } = dependencies;

  api.get(
    '/account',
    { schema: { summary: 'Read how the user signs in', response: { 200: accountSchema } } },
    ({ userId }) => findAccount(db, userId),
  );

  api.delete(
    '/account',
    { schema: { summary: 'Delete the account and all its data', response: NO_CONTENT } },
    async ({ userId, log }, reply) => {
      await deleteAccount(db, userId, now());
      // Not awaited: Apple must never hold up a deletion.
      void revokeQueuedTokens(dependencies, log);
      return reply.code(204).send();
    },
  );

  api.delete(
    '/chats',
    {
      schema: { summary: 'Delete coach and practice chats, history and saved replies', response: NO_CONTENT },
    },
    async ({ userId }, reply) => {
      await deleteChats(db, userId);
      return reply.code(204).send();
    },
  );
};
