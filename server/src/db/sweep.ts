import { subHours } from 'date-fns/subHours';
import { lte } from 'drizzle-orm';
import type { Database } from './database.ts';
import { appleNonces, appleRevocations, rateCounters, sessions, signInRequests } from './schema/auth.ts';
import { holds } from './schema/usage.ts';

/** How long an idempotency key still leads to its result. */
const HOLD_HOURS = 24;

const EXPIRY_COLUMNS = [
  sessions.expiresAt,
  signInRequests.expiresAt,
  appleNonces.expiresAt,
  appleRevocations.expiresAt,
  rateCounters.expire,
];

export async function deleteExpiredRows(db: Database, now: Date): Promise<void> {
  for (const column of EXPIRY_COLUMNS) await db.delete(column.table).where(lte(column, now));
  await db.delete(holds).where(lte(holds.lapsesAt, subHours(now, HOLD_HOURS)));
}
