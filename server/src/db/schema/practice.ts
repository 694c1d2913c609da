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
    status: text().$type<'active' | 'ended' | 'ghosted'>().notNull().default('active'),
    summary: text(),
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
    role: text().$type<'user' | 'match' | 'photo'>().notNull(),
    text: text(),
    photoId: uuid(),
    scoreDelta: integer(),
    sample: boolean().notNull().default(false),
  },
  (table) => [index().on(table.chatId, table.sequence), index().on(table.userId)],
);
