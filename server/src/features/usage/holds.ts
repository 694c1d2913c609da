import { randomUUID } from 'node:crypto';
import type { Entitlement } from '@reply-coach/core';
import { and, eq, gt, isNull, or, type SQL } from 'drizzle-orm';
import { ApiError } from '../../apiError.ts';
import type { Database } from '../../db/database.ts';
import { type Cost, holds } from '../../db/schema/usage.ts';
import type { Counts } from './periods.ts';
import { countOneMore, lockCounts } from './queries.ts';
import { requireAllowance } from './rules.ts';

export type Hold = typeof holds.$inferInsert;

export interface HoldRequest {
  userId: string;
  timeZone: string;
  tier: Entitlement['tier'];
  cost: Cost;
  lapsesAt: Date;
  idempotency: { keyHash: string; requestHash: string } | undefined;
}

/** `running` and `done` are about an earlier request with the same idempotency key. */
export type Claim =
  { state: 'held'; hold: Hold } | { state: 'running' } | { state: 'done'; resultId: string; counts: Counts };

const isLive = (now: Date): SQL | undefined => and(isNull(holds.resultId), gt(holds.lapsesAt, now));

/** Sets one credit aside, or throws the limit that forbids it. */
export function claimHold(db: Database, request: HoldRequest, now: Date): Promise<Claim> {
  const { userId, timeZone, tier, cost, lapsesAt, idempotency } = request;
  return db.transaction(async (tx) => {
    const counts = await lockCounts(tx, userId, timeZone, now);
    const hasSameKey = idempotency && eq(holds.keyHash, idempotency.keyHash);
    const rows = await tx
      .select()
      .from(holds)
      .where(and(eq(holds.userId, userId), or(isLive(now), hasSameKey)));

    const twin = rows.find(({ keyHash }) => keyHash === idempotency?.keyHash);
    if (twin && (twin.resultId || twin.lapsesAt > now)) {
      if (twin.requestHash !== idempotency?.requestHash) {
        throw new ApiError('conflict', 'This Idempotency-Key was already used for a different request.');
      }
      return twin.resultId ? { state: 'done', resultId: twin.resultId, counts } : { state: 'running' };
    }
    if (twin) await tx.delete(holds).where(eq(holds.id, twin.id));

    const held = rows.filter((row) => row !== twin).map((row) => row.cost);
    requireAllowance(cost, tier, counts, held);
    const hold = { id: randomUUID(), userId, cost, lapsesAt, ...idempotency };
    await tx.insert(holds).values(hold);
    return { state: 'held', hold };
  });
}

/** Saves the result and charges `cost` for it: both or neither. */
export function settleHold<Result extends { id: string }>(
  db: Database,
  hold: Hold,
  { cost, now, save }: { cost: Cost; now(): Date; save(tx: Database): Promise<Result> },
): Promise<{ result: Result; counts: Counts }> {
  return db.transaction(async (tx) => {
    const counts = await countOneMore(tx, hold.userId, cost);
    const result = await save(tx);
    const isStillHeld = and(eq(holds.id, hold.id), isLive(now()));
    const ending = hold.keyHash ? tx.update(holds).set({ resultId: result.id }) : tx.delete(holds);
    const settled = await ending.where(isStillHeld).returning();
    // The credit may have gone to another request by now.
    if (settled.length === 0) throw new ApiError('ai_timeout', 'That took too long. Try again.');
    return { result, counts };
  });
}

/** Gives the credit back and frees the idempotency key. */
export function releaseHold(
  db: Database,
  hold: Hold,
  { countsAsAttempt }: { countsAsAttempt: boolean },
): Promise<void> {
  return db.transaction(async (tx) => {
    if (countsAsAttempt) await countOneMore(tx, hold.userId, 'nothing');
    await tx.delete(holds).where(and(eq(holds.id, hold.id), isNull(holds.resultId)));
  });
}
