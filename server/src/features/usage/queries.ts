import type { Usage } from '@reply-coach/core';
import { eq, sql } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { firstOrNotFound } from '../../db/owned.ts';
import { type Cost, usage } from '../../db/schema/usage.ts';
import { profiles } from '../../db/schema/users.ts';
import { findEntitlement } from '../billing/queries.ts';
import { type Counts, currentCounts } from './periods.ts';
import { COUNTERS, toUsage } from './rules.ts';

/** Locks the user's counts for the transaction, first starting a new day or month if one is due. */
export async function lockCounts(tx: Database, userId: string, timeZone: string, now: Date): Promise<Counts> {
  const isUsers = eq(usage.userId, userId);
  const [stored] = await tx.select().from(usage).where(isUsers).for('update');
  const counts = currentCounts(stored, now, timeZone);
  if (!stored) {
    await tx
      .insert(usage)
      .values({ ...counts, userId })
      .onConflictDoNothing();
    return lockCounts(tx, userId, timeZone, now);
  }
  if (counts !== stored) await tx.update(usage).set(counts).where(isUsers);
  return counts;
}

export async function countOneMore(tx: Database, userId: string, cost: Cost): Promise<Counts> {
  const counter = COUNTERS[cost];
  const rows = await tx
    .update(usage)
    .set({ [counter]: sql`${usage[counter]} + 1` })
    .where(eq(usage.userId, userId))
    .returning();
  return firstOrNotFound(rows);
}

async function readCounts(db: Database, userId: string, now: Date): Promise<Counts> {
  const [row] = await db
    .select({ timeZone: profiles.timeZone, stored: usage })
    .from(profiles)
    .leftJoin(usage, eq(usage.userId, profiles.userId))
    .where(eq(profiles.userId, userId));
  if (!row) return currentCounts(undefined, now, 'UTC');
  const counts = currentCounts(row.stored ?? undefined, now, row.timeZone);
  // A reset time that has been shown is stored, so that a change of zone cannot move it.
  return counts === row.stored ? counts : db.transaction((tx) => lockCounts(tx, userId, row.timeZone, now));
}

export async function readUsage(db: Database, userId: string, now: Date): Promise<Usage> {
  const [entitlement, counts] = await Promise.all([
    findEntitlement(db, userId, now),
    readCounts(db, userId, now),
  ]);
  return toUsage(entitlement, counts);
}
