import type { Session } from '@reply-coach/core';
import { addDays } from 'date-fns/addDays';
import { and, eq, gt } from 'drizzle-orm';
import { ApiError } from '../../apiError.ts';
import { firstOrNotFound } from '../../db/owned.ts';
import { sessions } from '../../db/schema/auth.ts';
import { users } from '../../db/schema/users.ts';
import type { Dependencies } from '../../dependencies.ts';
import { newSecret, sha256 } from '../../secrets.ts';

/** How long a mailed code, a mailed link or an Apple nonce can be used. */
export const SIGN_IN_MINUTES = 10;
const IDLE_DAYS = 60;

type Identity = Pick<typeof users.$inferInsert, 'provider' | 'subject' | 'appleRefreshToken'>;

const hashOfBearer = (authorization = ''): string =>
  sha256(/^Bearer +(\S+)$/i.exec(authorization)?.[1] ?? '');

/** Signs in someone whose identity is proven, creating the account on first sight. */
export async function startSession({ db, now }: Dependencies, identity: Identity): Promise<Session> {
  const { userId } = firstOrNotFound(
    await db
      .insert(users)
      .values(identity)
      .onConflictDoUpdate({ target: [users.provider, users.subject], set: identity })
      .returning({ userId: users.id }),
  );
  const sessionToken = newSecret();
  await db
    .insert(sessions)
    .values({ tokenHash: sha256(sessionToken), userId, expiresAt: addDays(now(), IDLE_DAYS) });
  return { sessionToken, userId };
}

/** The id of the user whom an Authorization header stands for. */
export async function authenticate({ db, now }: Dependencies, authorization?: string): Promise<string> {
  const isThisSession = eq(sessions.tokenHash, hashOfBearer(authorization));
  const [session] = await db
    .select()
    .from(sessions)
    .where(and(isThisSession, gt(sessions.expiresAt, now())));
  if (!session) throw new ApiError('unauthorized', 'Sign in to continue.');

  // Renewed at most once a day, which spares most requests a write.
  if (session.expiresAt < addDays(now(), IDLE_DAYS - 1)) {
    await db
      .update(sessions)
      .set({ expiresAt: addDays(now(), IDLE_DAYS) })
      .where(isThisSession);
  }
  return session.userId;
}

export async function endSession({ db }: Dependencies, authorization?: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.tokenHash, hashOfBearer(authorization)));
}
