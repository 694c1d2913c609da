import type { Account } from '@reply-coach/core';
import { eq } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { firstOrNotFound, lockUser } from '../../db/owned.ts';
import { signInRequests } from '../../db/schema/auth.ts';
import { coachMessages } from '../../db/schema/coach.ts';
import { history, savedReplies } from '../../db/schema/matches.ts';
import { practiceChats } from '../../db/schema/practice.ts';
import { usage } from '../../db/schema/usage.ts';
import { users } from '../../db/schema/users.ts';
import { queueRevocation } from '../auth/apple.ts';

/** A practice chat takes its messages and photos with it. */
const CHAT_TABLES = [coachMessages, practiceChats, history, savedReplies];

export async function findAccount(db: Database, id: string): Promise<Account> {
  const user = firstOrNotFound(await db.select().from(users).where(eq(users.id, id)));
  return {
    id,
    provider: user.provider,
    email: user.provider === 'email' ? user.subject : null,
    revokeAppleByHand: user.provider === 'apple' && !user.appleRefreshToken,
  };
}

export function deleteChats(db: Database, userId: string): Promise<void> {
  return db.transaction(async (tx) => {
    await lockUser(tx, userId);
    for (const table of CHAT_TABLES) await tx.delete(table).where(eq(table.userId, userId));
  });
}

/** Every table that has a user id cascades from this one row. */
export function deleteAccount(db: Database, userId: string, now: Date): Promise<void> {
  return db.transaction(async (tx) => {
    // An AI call that is saving locks usage, then the user. The same order here avoids a deadlock.
    await tx.delete(usage).where(eq(usage.userId, userId));
    const user = firstOrNotFound(await tx.delete(users).where(eq(users.id, userId)).returning());
    await tx.delete(signInRequests).where(eq(signInRequests.email, user.subject));
    if (user.appleRefreshToken) await queueRevocation(tx, user.appleRefreshToken, now);
  });
}
