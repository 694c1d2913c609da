import type { Page } from '@reply-coach/core';
import { and, desc, lt, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { ApiError } from '../apiError.ts';

export const PAGE_SIZE = 30;

const CURSOR = /^before:(\d{1,15})$/;

function writeCursor(sequence: number): string {
  return Buffer.from(`before:${sequence}`).toString('base64url');
}

function readCursor(cursor: string): number {
  const sequence = CURSOR.exec(Buffer.from(cursor, 'base64url').toString())?.[1];
  if (!sequence) throw new ApiError('invalid_request', 'cursor must be the nextCursor of an earlier page');
  return Number(sequence);
}

interface Selection<Row> {
  where(condition: SQL | undefined): { orderBy(order: SQL): { limit(count: number): PromiseLike<Row[]> } };
}

interface PageRequest<Row, Item> {
  table: { sequence: PgColumn };
  where: SQL | undefined;
  cursor: string | undefined;
  toItem(row: Row): Item;
}

/** One page of `query`, newest first. The query must select `sequence`. */
export async function readPage<Row extends { sequence: number }, Item>(
  query: Selection<Row>,
  { table, where, cursor, toItem }: PageRequest<Row, Item>,
): Promise<Page<Item>> {
  const rows = await query
    .where(and(where, cursor ? lt(table.sequence, readCursor(cursor)) : undefined))
    .orderBy(desc(table.sequence))
    .limit(PAGE_SIZE + 1);

  const last = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : undefined;
  return {
    items: rows.slice(0, PAGE_SIZE).map((row) => toItem(row)),
    nextCursor: last ? writeCursor(last.sequence) : null,
  };
}
