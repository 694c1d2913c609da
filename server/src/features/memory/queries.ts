import { type CoachMemory, LIMITS, type Page } from '@reply-coach/core';
import { and, desc, eq, sql } from 'drizzle-orm';
import { ApiError } from '../../apiError.ts';
import type { Database } from '../../db/database.ts';
import { findOwned, firstOrNotFound, isOwned, lockUser } from '../../db/owned.ts';
import { readPage } from '../../db/paging.ts';
import { deletedFacts, facts } from '../../db/schema/coach.ts';
import { users } from '../../db/schema/users.ts';
import { hashFact } from './rules.ts';

const FACTS_IN_A_PROMPT = 30;

type Row = typeof facts.$inferSelect;

function toMemory({ id, fact, source, createdAt }: Row): CoachMemory {
  return { id, fact, source, createdAt: createdAt.toISOString() };
}

export function listFacts(db: Database, userId: string, cursor?: string): Promise<Page<CoachMemory>> {
  return readPage(db.select().from(facts), {
    table: facts,
    where: eq(facts.userId, userId),
    cursor,
    toItem: toMemory,
  });
}

/** The facts that go into a prompt, newest first. */
export async function newestFacts(db: Database, userId: string): Promise<string[]> {
  const rows = await db
    .select({ fact: facts.fact })
    .from(facts)
    .where(eq(facts.userId, userId))
    .orderBy(desc(facts.sequence))
    .limit(FACTS_IN_A_PROMPT);
  return rows.map(({ fact }) => fact);
}

/**
 * Only coach messages of this epoch may go into a prompt. Read it before the facts and store it on the new
 * messages: an answer that was being written while a fact was deleted then stays out of prompts too.
 */
export async function currentMemoryEpoch(db: Database, userId: string): Promise<number> {
  const rows = await db.select({ epoch: users.memoryEpoch }).from(users).where(eq(users.id, userId));
  return firstOrNotFound(rows).epoch;
}

export async function lastForgottenAt(db: Database, userId: string): Promise<Date | null> {
  const rows = await db.select({ at: users.lastForgottenAt }).from(users).where(eq(users.id, userId));
  return firstOrNotFound(rows).at;
}

/** Stores what the coach picked up, bar duplicates, deleted facts and what does not fit. */
export async function learnFacts(tx: Database, userId: string, learned: string[]): Promise<CoachMemory[]> {
  if (learned.length === 0) return [];
  await lockUser(tx, userId);
  const stored: Row[] = [];
  for (const fact of learned) {
    const hash = hashFact(userId, fact);
    const wasDeleted = await tx.$count(
      deletedFacts,
      and(eq(deletedFacts.userId, userId), eq(deletedFacts.hash, hash)),
    );
    if (wasDeleted || (await isFull(tx, userId))) continue;
    const row = { userId, fact, hash, source: 'chat' } as const;
    stored.push(...(await tx.insert(facts).values(row).onConflictDoNothing().returning()));
  }
  return stored.map(toMemory);
}

/** The user may add anything, even a fact that they once deleted. A duplicate answers the existing fact. */
export function addFact(db: Database, userId: string, fact: string): Promise<CoachMemory> {
  return db.transaction(async (tx) => {
    await lockUser(tx, userId);
    const hash = hashFact(userId, fact);
    const existing = await findByHash(tx, userId, hash);
    if (existing) return toMemory(existing);
    if (await isFull(tx, userId)) {
      throw new ApiError('list_full', `The coach can keep up to ${LIMITS.facts} facts. Delete one first.`);
    }
    const rows = await tx.insert(facts).values({ userId, fact, hash, source: 'user' }).returning();
    return toMemory(firstOrNotFound(rows));
  });
}

/** An edit that makes two facts the same leaves the edited one. */
export function editFact(db: Database, userId: string, id: string, fact: string): Promise<CoachMemory> {
  return db.transaction(async (tx) => {
    await lockUser(tx, userId);
    const before = await findOwned(tx, facts, userId, id);
    const hash = hashFact(userId, fact);
    if (hash !== before.hash) {
      await forget(tx, userId, [before]);
      await tx.delete(facts).where(and(eq(facts.userId, userId), eq(facts.hash, hash)));
    }
    const rows = await tx
      .update(facts)
      .set({ fact, hash, source: 'user' })
      .where(eq(facts.id, id))
      .returning();
    return toMemory(firstOrNotFound(rows));
  });
}

export function deleteFact(db: Database, userId: string, id: string): Promise<void> {
  return db.transaction(async (tx) => {
    await lockUser(tx, userId);
    const rows = await tx
      .delete(facts)
      .where(isOwned(facts, userId, id))
      .returning();
    await forget(tx, userId, [firstOrNotFound(rows)]);
  });
}

export function clearFacts(db: Database, userId: string): Promise<void> {
  return db.transaction(async (tx) => {
    await lockUser(tx, userId);
    await forget(tx, userId, await tx.delete(facts).where(eq(facts.userId, userId)).returning());
  });
}

/** Keeps facts from returning, whether by being learned again or through the coach's chat history. */
async function forget(tx: Database, userId: string, rows: Row[]): Promise<void> {
  if (rows.length > 0) {
    await tx
      .insert(deletedFacts)
      .values(rows.map(({ hash }) => ({ userId, hash })))
      .onConflictDoNothing();
  }
  await tx
    .update(users)
    .set({ memoryEpoch: sql`${users.memoryEpoch} + 1`, lastForgottenAt: sql`now()` })
    .where(eq(users.id, userId));
}

async function findByHash(db: Database, userId: string, hash: string): Promise<Row | undefined> {
  const [row] = await db
    .select()
    .from(facts)
    .where(and(eq(facts.userId, userId), eq(facts.hash, hash)));
  return row;
}

async function isFull(db: Database, userId: string): Promise<boolean> {
  return (await db.$count(facts, eq(facts.userId, userId))) >= LIMITS.facts;
}
