import { addDays } from 'date-fns/addDays';
import { and, eq, or, sql } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { users } from '../../db/schema/users.ts';
import { SetupError } from '../../settings.ts';
import { saveEntitlement } from './queries.ts';

/** Makes an account, given by e-mail address or id, premium for `days` from now. Returns when that ends. */
export async function grantPremium(db: Database, account: string, days: number, now: Date): Promise<Date> {
  const name = account.trim().toLowerCase();
  const [user] = await db
    .select({ id: users.id })
    .from(users)
    .where(or(and(eq(users.provider, 'email'), eq(users.subject, name)), eq(sql`${users.id}::text`, name)));
  if (!user) throw new SetupError(`There is no account for ${account}. They must sign in once first.`);

  const expiresAt = addDays(now, days);
  await saveEntitlement(db, { userId: user.id, plan: null, inTrial: false, expiresAt });
  return expiresAt;
}
