import type { GenerateRequest } from '@reply-coach/core';
import type { Database } from '../../db/database.ts';
import { newestEntries } from '../history/queries.ts';
import { lastForgottenAt } from '../memory/queries.ts';

const GENERATIONS_RECALLED = 4;

/** What the user was just offered for this same message, so that asking again brings new ideas. */
export async function recentSuggestions(
  db: Database,
  userId: string,
  { input, matchId = null }: GenerateRequest,
): Promise<string[]> {
  const newest = await newestEntries(db, userId, {
    kind: 'generation',
    matchId,
    limit: GENERATIONS_RECALLED,
  });
  const repeats = newest.filter((generation) => generation.input === input);
  if (repeats.length === 0) return [];
  // Older replies may quote a fact that has since been deleted.
  const forgottenAt = (await lastForgottenAt(db, userId))?.toISOString() ?? '';
  return repeats
    .filter(({ createdAt }) => createdAt > forgottenAt)
    .flatMap(({ options }) => options.map(({ text }) => text));
}
