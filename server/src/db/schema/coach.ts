import type { CoachMemory } from '@reply-coach/core';
import { boolean, index, integer, pgTable, primaryKey, text, unique } from 'drizzle-orm/pg-core';
import { listed } from './columns.ts';
import { ownedByUser } from './users.ts';

export const facts = pgTable(
  'facts',
  {
    ...listed,
    ...ownedByUser,
    fact: text().notNull(),
    /** The same for facts that differ only in case, spacing or punctuation. */
    hash: text().notNull(),
    source: text().$type<CoachMemory['source']>().notNull(),
  },
  (table) => [index().on(table.userId, table.sequence), unique().on(table.userId, table.hash)],
);

/** What the coach must not learn again. */
export const deletedFacts = pgTable('deleted_facts', { ...ownedByUser, hash: text().notNull() }, (table) => [
  primaryKey({ columns: [table.userId, table.hash] }),
]);

export const coachMessages = pgTable(
  'coach_messages',
  {
    ...listed,
    ...ownedByUser,
    role: text().$type<'user' | 'coach'>().notNull(),
    text: text().notNull(),
    sample: boolean().notNull().default(false),
    /** The user's epoch when the prompt for this exchange was built. */
    memoryEpoch: integer().notNull(),
  },
  (table) => [index().on(table.userId, table.sequence)],
);
