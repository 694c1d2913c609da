import type { Account, Goal, InterestedIn, Plan } from '@reply-coach/core';
import { boolean, integer, pgTable, primaryKey, text, unique, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns.ts';

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    provider: text().$type<Account['provider']>().notNull(),
    /** The e-mail address, or Apple's id for the user. */
    subject: text().notNull(),
    /** Encrypted, and kept only to be revoked when the account is deleted. */
    appleRefreshToken: text(),
    /** Rises when a fact is deleted or edited. Coach messages of earlier epochs stay out of prompts. */
    memoryEpoch: integer().notNull().default(0),
    /** When it last rose. Earlier suggestions stay out of prompts too. */
    lastForgottenAt: instant(),
    createdAt: instant().notNull().defaultNow(),
  },
  (table) => [unique().on(table.provider, table.subject)],
);

/** Ties a row to its user, so that deleting the account deletes the row. */
export const ownedByUser = {
  userId: uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' }),
};

export const profiles = pgTable(
  'profiles',
  {
    ...ownedByUser,
    displayName: text().notNull(),
    gender: text().notNull(),
    interestedIn: text().$type<InterestedIn>().notNull(),
    age: integer().notNull(),
    goal: text().$type<Goal>().notNull(),
    voiceSamples: text().array().notNull(),
    coachName: text().notNull(),
    timeZone: text().notNull(),
    aiConsentAt: instant().notNull().defaultNow(),
    createdAt: instant().notNull().defaultNow(),
  },
  (table) => [primaryKey({ columns: [table.userId] })],
);

export const entitlements = pgTable(
  'entitlements',
  {
    ...ownedByUser,
    /** Null when an operator granted it. */
    plan: text().$type<Plan>(),
    inTrial: boolean().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId] })],
);
