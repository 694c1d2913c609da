import { customType, index, pgTable, uuid } from 'drizzle-orm/pg-core';
import { practiceChats } from './practice.ts';
import { profileReviews } from './reviews.ts';
import { ownedByUser } from './users.ts';

const bytea = customType<{ data: Buffer; driverData: Uint8Array }>({
  dataType: () => 'bytea',
  fromDriver: (bytes) => Buffer.from(bytes),
});

/** A photo belongs to a practice chat or to a profile review, and is deleted with it. */
export const photos = pgTable(
  'photos',
  {
    id: uuid().primaryKey().defaultRandom(),
    ...ownedByUser,
    chatId: uuid().references(() => practiceChats.id, { onDelete: 'cascade' }),
    reviewId: uuid().references(() => profileReviews.id, { onDelete: 'cascade' }),
    jpeg: bytea().notNull(),
  },
  (table) => [index().on(table.userId), index().on(table.chatId), index().on(table.reviewId)],
);
