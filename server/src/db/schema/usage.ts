import { index, integer, pgTable, primaryKey, text, unique, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns.ts';
import { ownedByUser } from './users.ts';

export type Cost = 'message' | 'review' | 'photo' | 'nothing';

/** The current day's and month's counts. Locking this row makes a user's holds take turns. */
export const usage = pgTable(
  'usage',
  {
    ...ownedByUser,
    /** The zone in which `resetsAt` is a midnight. */
    timeZone: text().notNull(),
    resetsAt: instant().notNull(),
    messagesUsed: integer().notNull(),
    reviewsUsed: integer().notNull(),
    unchargedUsed: integer().notNull(),
    photosResetAt: instant().notNull(),
    photosUsed: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId] })],
);

/** A credit set aside for a running action and, once settled, the way back to its result. Holds no one's text. */
export const holds = pgTable(
  'holds',
  {
    id: uuid().primaryKey(),
    ...ownedByUser,
    cost: text().$type<Cost>().notNull(),
    lapsesAt: instant().notNull(),
    keyHash: text(),
    /** Salted with the idempotency key, which is not stored. */
    requestHash: text(),
    resultId: text(),
  },
  (table) => [unique().on(table.userId, table.keyHash), index().on(table.userId, table.lapsesAt)],
);
