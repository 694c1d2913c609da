import { bigint, type PgTimestampBuilderInitial, timestamp, uuid } from 'drizzle-orm/pg-core';

/** Millisecond precision, so that a value survives the trip through a JavaScript date. */
export function instant(): PgTimestampBuilderInitial<''> {
  return timestamp({ withTimezone: true, precision: 3, mode: 'date' });
}

/** The columns of every row that appears in a list. */
export const listed = {
  id: uuid().primaryKey().defaultRandom(),
  /** The order of insertion. Unlike a time it never ties, so lists sort and page by it. */
  sequence: bigint({ mode: 'number' }).notNull().generatedAlwaysAsIdentity(),
  createdAt: instant().notNull().defaultNow(),
};

export const edited = {
  updatedAt: instant()
    .notNull()
    .defaultNow()
    .$onUpdate(() => new Date()),
};
