import type { PracticeChat, PracticeMessage } from '@reply-coach/core';
import { boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { edited, listed } from './columns.ts';
import { ownedByUser } from './users.ts';

export const practiceChats = pgTable(
  'practice_chats',
  {
    ...listed,
    ...ownedByUser,
    personaId: text().notNull(),
    score: integer().notNull(),
    lastDelta: integer(),
    status: text().$type<PracticeChat['status']>().notNull().default('active'),
    summary: text(),
    sample: boolean().notNull().default(false),
    ...edited,
  },
  (table) => [index().on(table.userId, table.sequence)],
);

export const practiceMessages = pgTable(
  'practice_messages',
  {
    ...listed,
    ...ownedByUser,
    chatId: uuid()
      .notNull()
      .references(() => practiceChats.id, { onDelete: 'cascade' }),
    role: text().$type<PracticeMessage['role']>().notNull(),
    text: text(),
    photoId: uuid(),
    scoreDelta: integer(),
    sample: boolean().notNull().default(false),
  },
  (table) => [index().on(table.chatId, table.sequence), index().on(table.userId)],
);
