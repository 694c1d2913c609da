import type { AppleProof, AppleStarted, Session } from '@reply-coach/core';
import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';
import { and, eq, gt } from 'drizzle-orm';
import type { FastifyBaseLogger } from 'fastify';
import type { Database } from '../../db/database.ts';
import { appleNonces, appleRevocations } from '../../db/schema/auth.ts';
import type { Dependencies } from '../../dependencies.ts';
import { newSecret, sha256 } from '../../secrets.ts';
import { appleRefusal, appleTokens, type IdentityVerifier } from './appleClient.ts';
import { SIGN_IN_MINUTES, startSession } from './sessions.ts';

/** With the sweep's delay, this keeps the promise that nothing outlives an account by more than a day. */
const REVOCATION_HOURS = 23;

export async function startAppleSignIn({ db, now }: Dependencies): Promise<AppleStarted> {
  const nonce = newSecret();
  const hashedNonce = sha256(nonce);
  await db
    .insert(appleNonces)
    .values({ nonceHash: hashedNonce, expiresAt: addMinutes(now(), SIGN_IN_MINUTES) });
  return { nonce, hashedNonce };
}

export async function finishAppleSignIn(
  dependencies: Dependencies,
  verify: IdentityVerifier,
  { identityToken, nonce, authorizationCode }: AppleProof,
  log: FastifyBaseLogger,
): Promise<Session> {
  const { db, settings, now } = dependencies;
  const claims = await verify(identityToken);
  if (claims.nonce !== sha256(nonce)) throw appleRefusal();

  const [fresh] = await db
    .delete(appleNonces)
    .where(and(eq(appleNonces.nonceHash, claims.nonce), gt(appleNonces.expiresAt, now())))
    .returning();
  if (!fresh) throw appleRefusal();

  // The identity is proven by now. The exchange only serves a later revocation, so it may fail.
  const grant = authorizationCode
    ? await appleTokens(settings)
        ?.exchange(authorizationCode)
        .catch((err: unknown) => void log.warn({ err }, 'Apple did not exchange a code'))
    : undefined;
  if (grant && grant.subject !== claims.sub) throw appleRefusal();

  return startSession(dependencies, {
    provider: 'apple',
    subject: claims.sub,
    appleRefreshToken: grant?.encryptedToken,
  });
}

export async function queueRevocation(tx: Database, refreshToken: string, now: Date): Promise<void> {
  await tx.insert(appleRevocations).values({ refreshToken, expiresAt: addHours(now, REVOCATION_HOURS) });
}

/** Never throws: a token that Apple does not take stays queued for the next sweep. */
export async function revokeQueuedTokens(
  { db, settings }: Dependencies,
  log: FastifyBaseLogger,
): Promise<void> {
  const tokens = appleTokens(settings);
  if (!tokens) return;
  const warn = (err: unknown): void => log.warn({ err }, 'An Apple token is not revoked yet');

  const queued = await db.select().from(appleRevocations).catch(warn);
  for (const { refreshToken } of queued ?? []) {
    await tokens
      .revoke(refreshToken)
      .then(() => db.delete(appleRevocations).where(eq(appleRevocations.refreshToken, refreshToken)))
      .catch(warn);
  }
}
