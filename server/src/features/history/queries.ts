import type { HistoryEntry, Page, ReplyChoice } from '@reply-coach/core';
import { and, desc, eq, isNull, sql } from 'drizzle-orm';
import { ApiError } from '../../apiError.ts';
import type { Database } from '../../db/database.ts';
import { findOwned, firstOrNotFound, isOwned, lockUser } from '../../db/owned.ts';
import { readPage } from '../../db/paging.ts';
import { history, type HistoryBody, matches, savedReplies } from '../../db/schema/matches.ts';

type Kind = HistoryEntry['kind'];
type EntryOf<K extends Kind> = Extract<HistoryEntry, { kind: K }>;
export type NewEntry<K extends Kind> = { kind: K } & Omit<EntryOf<K>, 'id' | 'createdAt' | 'chosenIndex'>;

function toEntry({ id, kind, matchId, createdAt, body }: typeof history.$inferSelect): HistoryEntry {
  return { ...body, id, kind, matchId, createdAt: createdAt.toISOString() } as HistoryEntry;
}

export function listHistory(db: Database, userId: string, cursor?: string): Promise<Page<HistoryEntry>> {
  return readPage(db.select().from(history), {
    table: history,
    where: eq(history.userId, userId),
    cursor,
    toItem: toEntry,
  });
}

export async function findEntry(db: Database, userId: string, id: string): Promise<HistoryEntry> {
  return toEntry(await findOwned(db, history, userId, id));
}

/** The newest entries of one kind for a match, or among those that have no match. */
export async function newestEntries<K extends Kind>(
  db: Database,
  userId: string,
  { kind, matchId, limit }: { kind: K; matchId: string | null; limit: number },
): Promise<EntryOf<K>[]> {
  const isForMatch = matchId ? eq(history.matchId, matchId) : isNull(history.matchId);
  const rows = await db
    .select()
    .from(history)
    .where(and(eq(history.userId, userId), eq(history.kind, kind), isForMatch))
    .orderBy(desc(history.sequence))
    .limit(limit);
  return rows.map(toEntry) as EntryOf<K>[];
}

/** If the match was deleted while the model wrote, the entry is saved without it. */
export async function addEntry<K extends Kind>(
  tx: Database,
  userId: string,
  { kind, matchId, ...content }: NewEntry<K>,
): Promise<EntryOf<K>> {
  const liveMatch =
    matchId &&
    sql`${tx
      .select({ id: matches.id })
      .from(matches)
      .where(isOwned(matches, userId, matchId))
      .for('key share')}`;
  const body = { ...content, chosenIndex: null } as unknown as HistoryBody;
  const rows = await tx.insert(history).values({ userId, kind, matchId: liveMatch, body }).returning();
  return toEntry(firstOrNotFound(rows)) as EntryOf<K>;
}

/** Marks the reply as used and stores it on the match, in place of any earlier choice from this entry. */
export function chooseReply(
  db: Database,
  userId: string,
  id: string,
  { chosenIndex, text: edited, matchId: picked }: ReplyChoice,
): Promise<HistoryEntry> {
  return db.transaction(async (tx) => {
    // Deleting the match or the account takes this lock first too. Otherwise the two can deadlock.
    await lockUser(tx, userId);
    const isThisEntry = isOwned(history, userId, id);
    const row = firstOrNotFound(await tx.select().from(history).where(isThisEntry).for('no key update'));
    const chosen = row.body.options[chosenIndex];
    if (!chosen) throw new ApiError('invalid_request', 'chosenIndex: there is no such reply');

    const text = edited ?? chosen.text;
    const body = {
      ...row.body,
      chosenIndex,
      options: row.body.options.with(chosenIndex, { ...chosen, text }),
    };
    const matchId = row.matchId ?? (picked ? (await findOwned(tx, matches, userId, picked)).id : null);
    await tx.update(history).set({ body, matchId }).where(isThisEntry);
    if (matchId) {
      await tx.delete(savedReplies).where(eq(savedReplies.entryId, id));
      await tx.insert(savedReplies).values({ userId, matchId, entryId: id, text });
    }
    return toEntry({ ...row, body, matchId });
  });
}
