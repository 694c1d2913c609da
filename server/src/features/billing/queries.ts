import type { Entitlement } from '@reply-coach/core';
import { and, eq, gt } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { entitlements } from '../../db/schema/users.ts';

const FREE: Entitlement = { tier: 'free', plan: null, inTrial: false, expiresAt: null };

export async function findEntitlement(db: Database, userId: string, now: Date): Promise<Entitlement> {
  const [row] = await db
    .select()
    .from(entitlements)
    .where(and(eq(entitlements.userId, userId), gt(entitlements.expiresAt, now)));
  if (!row) return FREE;
  return { tier: 'premium', plan: row.plan, inTrial: row.inTrial, expiresAt: row.expiresAt.toISOString() };
}

export async function saveEntitlement(db: Database, row: typeof entitlements.$inferSelect): Promise<void> {
  await db.insert(entitlements).values(row).onConflictDoUpdate({ target: entitlements.userId, set: row });
}

export async function endEntitlement(db: Database, userId: string): Promise<void> {
  await db.delete(entitlements).where(eq(entitlements.userId, userId));
}
