import type { Profile, ProfileInput } from '@reply-coach/core';
import { eq } from 'drizzle-orm';
import { ApiError } from '../../apiError.ts';
import type { Database } from '../../db/database.ts';
import { firstOrNotFound } from '../../db/owned.ts';
import { profiles } from '../../db/schema/users.ts';

function toProfile({ userId, aiConsentAt, createdAt, ...answers }: typeof profiles.$inferSelect): Profile {
  return { ...answers, id: userId, aiConsent: true, createdAt: createdAt.toISOString() };
}

/** A profile exists only with consent to AI processing, so this is also the check for consent. */
export async function requireProfile(db: Database, userId: string, status?: number): Promise<Profile> {
  const [row] = await db.select().from(profiles).where(eq(profiles.userId, userId));
  if (!row) throw new ApiError('profile_required', 'Finish setting up your profile first.', status);
  return toProfile(row);
}

export async function saveProfile(db: Database, userId: string, input: ProfileInput): Promise<Profile> {
  const { aiConsent, ...answers } = input;
  const rows = await db
    .insert(profiles)
    .values({ ...answers, userId })
    .onConflictDoUpdate({ target: profiles.userId, set: answers })
    .returning();
  return toProfile(firstOrNotFound(rows));
}
