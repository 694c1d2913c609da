import { boolean, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { listed } from './columns.ts';
import { ownedByUser } from './users.ts';

export const profileReviews = pgTable(
  'profile_reviews',
  {
    ...listed,
    ...ownedByUser,
    bio: text().notNull(),
    prompts: jsonb().$type<{ prompt: string; answer: string }[]>().notNull(),
    /** In the order that the user gave them. */
    photoIds: uuid().array().notNull(),
    overall: integer().notNull(),
    itemScores: jsonb().$type<{ item: string; score: number; reason: string }[]>().notNull(),
    rewrittenBio: text().notNull(),
    rewrittenAnswers: text().array().notNull(),
    photoAdvice: text().notNull(),
    sample: boolean().notNull().default(false),
  },
  (table) => [index().on(table.userId, table.sequence)],
);
