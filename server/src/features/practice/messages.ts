import {
  MEDIA_TURN,
  type Page,
  type PracticeChat,
  type PracticeMessage,
  type PracticeUpdate,
} from '@reply-coach/core';
import { and, desc, eq, gt, inArray, isNotNull, or } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { findOwned, firstOrNotFound } from '../../db/owned.ts';
import { readPage } from '../../db/paging.ts';
import { practiceMessages as messages } from '../../db/schema/practice.ts';
import { photoPath } from '../photos/queries.ts';
import { findChat } from './chats.ts';
import type { ScoredTurn } from './questions.ts';

const TURNS_IN_A_PROMPT = 60;

type Row = typeof messages.$inferSelect;
type NewMessage = Omit<typeof messages.$inferInsert, 'userId' | 'chatId'>;

const isScored = isNotNull(messages.scoreDelta);

function toMessage({ id, role, text, photoId, scoreDelta, sample, createdAt }: Row): PracticeMessage {
  const imagePath = photoId && photoPath(photoId);
  return { id, role, text, imagePath, scoreDelta, sample, createdAt: createdAt.toISOString() };
}

/** `rows` are oldest first, and the first gives the update its id. */
function toUpdate(chat: PracticeChat, rows: Row[]): PracticeUpdate {
  return { id: firstOrNotFound(rows).id, chat, messages: rows.map(toMessage).reverse() };
}

export async function listMessages(
  db: Database,
  userId: string,
  chatId: string,
  cursor?: string,
): Promise<Page<PracticeMessage>> {
  const { id } = await findChat(db, userId, chatId);
  return readPage(db.select().from(messages), {
    table: messages,
    where: eq(messages.chatId, id),
    cursor,
    toItem: toMessage,
  });
}

/** The end of the chat as the match saw it, without tips or refused messages. Oldest first. */
export async function recentTurns(db: Database, chatId: string): Promise<ScoredTurn[]> {
  const rows = await db
    .select()
    .from(messages)
    .where(and(eq(messages.chatId, chatId), or(isScored, inArray(messages.role, ['match', 'photo']))))
    .orderBy(desc(messages.sequence))
    .limit(TURNS_IN_A_PROMPT);
  return rows.reverse().map(({ role, text, scoreDelta }) => ({
    speaker: role === 'user' ? 'me' : 'them',
    text: text ?? MEDIA_TURN,
    delta: scoreDelta ?? undefined,
  }));
}

export async function countScored(db: Database, chatId: string): Promise<number> {
  return db.$count(messages, and(eq(messages.chatId, chatId), isScored));
}

export async function countPhotos(db: Database, chatId: string): Promise<number> {
  return db.$count(messages, and(eq(messages.chatId, chatId), eq(messages.role, 'photo')));
}

export async function addMessages(
  tx: Database,
  userId: string,
  chat: PracticeChat,
  added: NewMessage[],
): Promise<PracticeUpdate> {
  const values = added.map((message) => ({ ...message, userId, chatId: chat.id }));
  return toUpdate(chat, await tx.insert(messages).values(values).returning());
}

/** An earlier update: a tip, a photo, or a user's message and whatever answered it. */
export async function findUpdate(db: Database, userId: string, id: string): Promise<PracticeUpdate> {
  const first = await findOwned(db, messages, userId, id);
  const chat = await findChat(db, userId, first.chatId);
  if (first.role !== 'user') return toUpdate(chat, [first]);
  const answer = await db
    .select()
    .from(messages)
    .where(and(eq(messages.chatId, chat.id), gt(messages.sequence, first.sequence)))
    .orderBy(messages.sequence)
    .limit(1);
  return toUpdate(chat, [first, ...answer]);
}
