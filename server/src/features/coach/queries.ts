import { type CoachAnswer, type CoachMessage, keepNewest, type Page, type Turn } from '@reply-coach/core';
import { and, desc, eq, lt } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { findOwned, firstOrNotFound } from '../../db/owned.ts';
import { readPage } from '../../db/paging.ts';
import { coachMessages } from '../../db/schema/coach.ts';
import { matches } from '../../db/schema/matches.ts';
import type { CoachContext } from './question.ts';

const MESSAGES_IN_A_PROMPT = 20;
const MATCHES_IN_A_PROMPT = 8;

type Row = typeof coachMessages.$inferSelect;

function toMessage({ id, role, text, sample, createdAt }: Row): CoachMessage {
  return { id, role, text, sample, createdAt: createdAt.toISOString() };
}

export function listMessages(db: Database, userId: string, cursor?: string): Promise<Page<CoachMessage>> {
  return readPage(db.select().from(coachMessages), {
    table: coachMessages,
    where: eq(coachMessages.userId, userId),
    cursor,
    toItem: toMessage,
  });
}

/** The end of the chat since a fact was last forgotten, oldest first. */
export async function recentTurns(db: Database, userId: string, memoryEpoch: number): Promise<Turn[]> {
  const rows = await db
    .select()
    .from(coachMessages)
    .where(and(eq(coachMessages.userId, userId), eq(coachMessages.memoryEpoch, memoryEpoch)))
    .orderBy(desc(coachMessages.sequence))
    .limit(MESSAGES_IN_A_PROMPT);
  return keepNewest(
    rows.reverse().map(({ role, text }) => ({ speaker: role === 'user' ? 'me' : 'them', text })),
  );
}

/** The matches that `talk` names, then the most recently edited. */
export async function relevantMatches(
  db: Database,
  userId: string,
  talk: string,
): Promise<CoachContext['matches']> {
  const rows = await db
    .select({ alias: matches.alias, platform: matches.platform, notes: matches.notes })
    .from(matches)
    .where(eq(matches.userId, userId))
    .orderBy(desc(matches.updatedAt));
  const said = new Set(wordsIn(talk));
  const isNamed = ({ alias }: { alias: string }): boolean => said.has(wordsIn(alias)[0] ?? '');
  return [...rows.filter(isNamed), ...rows.filter((row) => !isNamed(row))].slice(0, MATCHES_IN_A_PROMPT);
}

const wordsIn = (text: string): string[] => text.toLowerCase().match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];

export async function addExchange(
  tx: Database,
  { userId, memoryEpoch }: Pick<Row, 'userId' | 'memoryEpoch'>,
  asked: string,
  { text, sample }: Pick<Row, 'text' | 'sample'>,
): Promise<CoachAnswer> {
  const rows = await tx
    .insert(coachMessages)
    .values([
      { userId, memoryEpoch, role: 'user', text: asked },
      { userId, memoryEpoch, role: 'coach', text, sample },
    ])
    .returning();
  return { ...toMessage(firstOrNotFound(rows.slice(1))), asked: toMessage(firstOrNotFound(rows)) };
}

/** A user's exchanges are saved one at a time, so an answer comes straight after its question. */
export async function findAnswer(db: Database, userId: string, id: string): Promise<CoachAnswer> {
  const answer = await findOwned(db, coachMessages, userId, id);
  const before = await db
    .select()
    .from(coachMessages)
    .where(and(eq(coachMessages.userId, userId), lt(coachMessages.sequence, answer.sequence)))
    .orderBy(desc(coachMessages.sequence))
    .limit(1);
  return { ...toMessage(answer), asked: toMessage(firstOrNotFound(before)) };
}
