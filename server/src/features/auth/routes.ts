import {
  appleProofSchema,
  appleStartedSchema,
  emailProofSchema,
  emailStartedSchema,
  emailStartSchema,
  sessionSchema,
} from '@reply-coach/core/schemas';
import { type FeatureRoutes, NO_CONTENT, PUBLIC } from '../../http/feature.ts';
import { finishAppleSignIn, startAppleSignIn } from './apple.ts';
import { identityVerifier } from './appleClient.ts';
import { finishEmailSignIn, startEmailSignIn } from './email.ts';
import { HOUR_SECONDS, rateLimit } from './rateLimits.ts';
import { endSession } from './sessions.ts';
import { SIGN_IN_PAGE, SIGN_IN_PAGE_POLICY } from './signInPage.ts';

export const authRoutes: FeatureRoutes = (api, dependencies) => {
  const { db, settings } = dependencies;
  const startsPerIp = rateLimit(db, 'ip-hour', settings.SIGN_INS_PER_IP_PER_HOUR, HOUR_SECONDS);

  api.post(
    '/auth/email/start',
    {
      schema: {
        ...PUBLIC,
        summary: 'Mail a sign-in link and code',
        body: emailStartSchema,
        response: { 202: emailStartedSchema },
      },
    },
    async ({ ip, body }, reply) => {
      await startsPerIp.take(ip);
      return reply.code(202).send(await startEmailSignIn(dependencies, body.email));
    },
  );

  api.post(
    '/auth/email',
    {
      schema: {
        ...PUBLIC,
        summary: "Sign in with the mailed code or the link's token",
        body: emailProofSchema,
        response: { 200: sessionSchema },
      },
    },
    ({ body }) => finishEmailSignIn(dependencies, body),
  );

  api.get('/signin', { schema: { ...PUBLIC, hide: true } }, (_request, reply) =>
    reply
      .header('content-security-policy', SIGN_IN_PAGE_POLICY)
      .type('text/html; charset=utf-8')
      .send(SIGN_IN_PAGE),
  );

  api.delete(
    '/auth/session',
    { schema: { summary: 'Sign out', response: NO_CONTENT } },
    async (request, reply) => {
      await endSession(dependencies, request.headers.authorization);
      return reply.code(204).send();
    },
  );

  if (!settings.APPLE_CLIENT_ID) return;
  const verify = identityVerifier(settings);

  api.post(
    '/auth/apple/start',
    { schema: { ...PUBLIC, summary: 'Get a nonce for Apple', response: { 200: appleStartedSchema } } },
    async ({ ip }) => {
      await startsPerIp.take(ip);
      return startAppleSignIn(dependencies);
    },
  );

  api.post(
    '/auth/apple',
    {
      schema: {
        ...PUBLIC,
        summary: "Sign in with Apple's identity token",
        body: appleProofSchema,
        response: { 200: sessionSchema },
      },
    },
    ({ body, log }) => finishAppleSignIn(dependencies, verify, body, log),
  );
};
