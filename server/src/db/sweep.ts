import { lte } from 'drizzle-orm';
import type { Database } from './database.ts';
import { appleNonces, appleRevocations, rateCounters, sessions, signInRequests } from './schema/auth.ts';

const EXPIRY_COLUMNS = [
  sessions.expiresAt,
  signInRequests.expiresAt,
  appleNonces.expiresAt,
  appleRevocations.expiresAt,
  rateCounters.expire,
];

export async function deleteExpiredRows(db: Database, now: Date): Promise<void> {
  for (const column of EXPIRY_COLUMNS) await db.delete(column.table).where(lte(column, now));
}
