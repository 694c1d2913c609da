import { eq, type SQL, sql } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import { notFound } from '../apiError.ts';
import type { Database } from './database.ts';
import { users } from './schema/users.ts';

type OwnedTable = PgTable & { id: PgColumn; userId: PgColumn };

const uuid = z.guid();

/** The condition for one of the user's own rows. A malformed id is a 404 like any unknown one. */
export function isOwned(table: OwnedTable, userId: string, id: string): SQL {
  if (!uuid.safeParse(id).success) throw notFound();
  return sql`(${table.id} = ${id} and ${table.userId} = ${userId})`;
}

export function firstOrNotFound<Row>([row]: Row[]): Row {
  if (row === undefined) throw notFound();
  return row;
}

export async function findOwned<Table extends OwnedTable>(
  db: Database,
  table: Table,
  userId: string,
  id: string,
): Promise<Table['$inferSelect']> {
  const rows = await db
    .select()
    .from(table as PgTable)
    .where(isOwned(table, userId, id));
  return firstOrNotFound(rows);
}

export async function deleteOwned(
  db: Database,
  table: OwnedTable,
  userId: string,
  id: string,
): Promise<void> {
  const rows = await db
    .delete(table)
    .where(isOwned(table, userId, id))
    .returning({ id: table.id });
  firstOrNotFound(rows);
}

/** Makes this user's transactions take turns from here on, so that a count still holds at the insert. */
export async function lockUser(tx: Database, userId: string): Promise<void> {
  firstOrNotFound(
    await tx.select({ id: users.id }).from(users).where(eq(users.id, userId)).for('no key update'),
  );
}
