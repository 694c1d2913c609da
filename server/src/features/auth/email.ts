import { createHmac, randomInt } from 'node:crypto';
import { type EmailProof, type EmailStarted, LIMITS, type Session } from '@reply-coach/core';
import { addMinutes } from 'date-fns/addMinutes';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import { ApiError, unavailable } from '../../apiError.ts';
import { signInRequests } from '../../db/schema/auth.ts';
import type { Dependencies } from '../../dependencies.ts';
import { newSecret, sha256 } from '../../secrets.ts';
import { HOUR_SECONDS, rateLimit } from './rateLimits.ts';
import { SIGN_IN_MINUTES, startSession } from './sessions.ts';

const CODE_ATTEMPTS = 5;
const MAILS_PER_HOUR = 5;
const MAILS_PER_DAY = 10;

function newCode(): string {
  return String(randomInt(10 ** LIMITS.signInCodeDigits)).padStart(LIMITS.signInCodeDigits, '0');
}

/** Keyed, because a plain hash of eight digits is easily reversed. People type codes with gaps and dashes. */
function hashCode(requestSecret: string, code: string): string {
  return createHmac('sha256', requestSecret).update(code.normalize('NFKC').replace(/\D/g, '')).digest('hex');
}

/** Never looks the account up, so that known and unknown addresses cannot be told apart. */
export async function startEmailSignIn(dependencies: Dependencies, email: string): Promise<EmailStarted> {
  const { db, mailer, settings, now } = dependencies;
  const limits = [
    rateLimit(db, 'mail-hour', MAILS_PER_HOUR, HOUR_SECONDS),
    rateLimit(db, 'mail-day', MAILS_PER_DAY, 24 * HOUR_SECONDS),
  ];
  for (const limit of limits) await limit.take(email);

  const [requestSecret, token, code] = [newSecret(), newSecret(), newCode()];
  await db.insert(signInRequests).values({
    email,
    secretHash: sha256(requestSecret),
    tokenHash: sha256(token),
    codeHash: hashCode(requestSecret, code),
    expiresAt: addMinutes(now(), SIGN_IN_MINUTES),
  });

  try {
    await mailer.send({ to: email, code, link: `${settings.PUBLIC_URL}/signin#${token}` });
  } catch (error) {
    // A mail outage must not lock the user out once it is over.
    for (const limit of limits) await limit.giveBack(email);
    throw unavailable('The e-mail could not be sent. Check the address and try again.', error);
  }
  return { requestSecret };
}

export async function finishEmailSignIn(dependencies: Dependencies, proof: EmailProof): Promise<Session> {
  const { db, now } = dependencies;
  const failure = new ApiError('sign_in_failed', 'That code or link is wrong or has expired.');
  const isThisRequest = eq(signInRequests.secretHash, sha256(proof.requestSecret));
  const isCode = 'code' in proof;

  // A guess is counted before it is compared, so simultaneous guesses get no extra tries.
  const [open] = await db
    .update(signInRequests)
    .set({ attempts: sql`${signInRequests.attempts} + ${isCode ? 1 : 0}` })
    .where(
      and(isThisRequest, gt(signInRequests.expiresAt, now()), lt(signInRequests.attempts, CODE_ATTEMPTS)),
    )
    .returning({ email: signInRequests.email });
  if (!open) throw failure;

  const isProven = isCode
    ? eq(signInRequests.codeHash, hashCode(proof.requestSecret, proof.code))
    : eq(signInRequests.tokenHash, sha256(proof.token));
  const [used] = await db.delete(signInRequests).where(and(isThisRequest, isProven)).returning();
  if (!used) throw failure;

  return startSession(dependencies, { provider: 'email', subject: used.email });
}
