import { LIMITS, type Match, type MatchInput, type Page } from '@reply-coach/core';
import { desc, eq, getTableColumns, sql } from 'drizzle-orm';
import { QueryBuilder } from 'drizzle-orm/pg-core';
import { ApiError } from '../../apiError.ts';
import type { Database } from '../../db/database.ts';
import { deleteOwned, findOwned, firstOrNotFound, isOwned, lockUser } from '../../db/owned.ts';
import { readPage } from '../../db/paging.ts';
import { matches, savedReplies } from '../../db/schema/matches.ts';

const RECENT_REPLIES = 5;

const latestReply = new QueryBuilder({ casing: 'snake_case' })
  .select({ text: savedReplies.text })
  .from(savedReplies)
  .where(eq(savedReplies.matchId, matches.id))
  .orderBy(desc(savedReplies.sequence))
  .limit(1);

const columns = { ...getTableColumns(matches), latestReply: sql<string | null>`${latestReply}` };
type Row = typeof matches.$inferSelect & Pick<Match, 'latestReply'>;

function toMatch({ userId, sequence, createdAt, updatedAt, ...fields }: Row): Match {
  return { ...fields, createdAt: createdAt.toISOString(), updatedAt: updatedAt.toISOString() };
}

/** A platform that was left blank is no platform. */
function toColumns<Input extends Partial<MatchInput>>(input: Input): Input {
  return input.platform === '' ? { ...input, platform: null } : input;
}

export function listMatches(db: Database, userId: string, cursor?: string): Promise<Page<Match>> {
  return readPage(db.select(columns).from(matches), {
    table: matches,
    where: eq(matches.userId, userId),
    cursor,
    toItem: toMatch,
  });
}

export async function findMatch(db: Database, userId: string, id: string): Promise<Match> {
  const rows = await db
    .select(columns)
    .from(matches)
    .where(isOwned(matches, userId, id));
  return toMatch(firstOrNotFound(rows));
}

export interface MatchContext extends Pick<Match, 'id' | 'alias' | 'notes' | 'platform'> {
  /** The last few replies that the user saved for this match, oldest first. */
  savedReplies: string[];
}

/** What a prompt may know about a match. */
export async function findMatchContext(db: Database, userId: string, matchId: string): Promise<MatchContext> {
  const { id, alias, notes, platform } = await findOwned(db, matches, userId, matchId);
  const replies = await db
    .select({ text: savedReplies.text })
    .from(savedReplies)
    .where(eq(savedReplies.matchId, id))
    .orderBy(desc(savedReplies.sequence))
    .limit(RECENT_REPLIES);
  return { id, alias, notes, platform, savedReplies: replies.map(({ text }) => text).reverse() };
}

export function addMatch(db: Database, userId: string, input: MatchInput): Promise<Match> {
  return db.transaction(async (tx) => {
    await lockUser(tx, userId);
    if ((await tx.$count(matches, eq(matches.userId, userId))) >= LIMITS.matches) {
      throw new ApiError('list_full', `You can keep up to ${LIMITS.matches} matches. Delete one first.`);
    }
    const rows = await tx
      .insert(matches)
      .values({ ...toColumns(input), userId })
      .returning();
    return toMatch({ ...firstOrNotFound(rows), latestReply: null });
  });
}

export async function editMatch(
  db: Database,
  userId: string,
  id: string,
  changes: Partial<MatchInput>,
): Promise<Match> {
  const rows = await db
    .update(matches)
    .set({ ...toColumns(changes), updatedAt: sql`now()` })
    .where(isOwned(matches, userId, id))
    .returning(columns);
  return toMatch(firstOrNotFound(rows));
}

export function deleteMatch(db: Database, userId: string, id: string): Promise<void> {
  return db.transaction(async (tx) => {
    await lockUser(tx, userId);
    await deleteOwned(tx, matches, userId, id);
  });
}
