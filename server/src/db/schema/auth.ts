import { index, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from './columns.ts';
import { ownedByUser } from './users.ts';

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    ...ownedByUser,
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.userId)],
);

export const signInRequests = pgTable('sign_in_requests', {
  secretHash: text().primaryKey(),
  email: text().notNull(),
  tokenHash: text().notNull(),
  codeHash: text().notNull(),
  attempts: integer().notNull().default(0),
  expiresAt: instant().notNull(),
});

export const appleNonces = pgTable('apple_nonces', {
  nonceHash: text().primaryKey(),
  expiresAt: instant().notNull(),
});

/** Encrypted tokens of deleted accounts that Apple has not revoked yet. */
export const appleRevocations = pgTable('apple_revocations', {
  refreshToken: text().primaryKey(),
  expiresAt: instant().notNull(),
});

/** In the shape that rate-limiter-flexible expects. */
export const rateCounters = pgTable('rate_counters', {
  key: text().primaryKey(),
  points: integer().notNull(),
  expire: instant(),
});
