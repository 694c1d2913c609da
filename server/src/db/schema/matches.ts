import type { Analysis, Generation, HistoryEntry } from '@reply-coach/core';
import { index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { edited, listed } from './columns.ts';
import { ownedByUser } from './users.ts';

export const matches = pgTable(
  'matches',
  {
    ...listed,
    ...ownedByUser,
    alias: text().notNull(),
    platform: text(),
    notes: text().notNull().default(''),
    ...edited,
  },
  (table) => [index().on(table.userId, table.sequence)],
);

type Columns = 'id' | 'kind' | 'matchId' | 'createdAt';
export type HistoryBody = Omit<Generation, Columns> | Omit<Analysis, Columns>;

export const history = pgTable(
  'history',
  {
    ...listed,
    ...ownedByUser,
    kind: text().$type<HistoryEntry['kind']>().notNull(),
    matchId: uuid().references(() => matches.id, { onDelete: 'set null' }),
    body: jsonb().$type<HistoryBody>().notNull(),
  },
  (table) => [
    index().on(table.userId, table.sequence),
    index().on(table.matchId, table.kind, table.sequence),
  ],
);

/** Replies that the user chose for a match. They outlive the history entry that they came from. */
export const savedReplies = pgTable(
  'saved_replies',
  {
    ...listed,
    ...ownedByUser,
    matchId: uuid()
      .notNull()
      .references(() => matches.id, { onDelete: 'cascade' }),
    entryId: uuid()
      .unique()
      .references(() => history.id, { onDelete: 'set null' }),
    text: text().notNull(),
  },
  (table) => [index().on(table.matchId, table.sequence), index().on(table.userId)],
);
