import { LIMITS, type Page, type PracticeChat, type Profile } from '@reply-coach/core';
import { eq } from 'drizzle-orm';
import { ApiError } from '../../apiError.ts';
import type { Database } from '../../db/database.ts';
import { findOwned, firstOrNotFound, isOwned, lockUser } from '../../db/owned.ts';
import { readPage } from '../../db/paging.ts';
import { practiceChats } from '../../db/schema/practice.ts';
import { findEntitlement } from '../billing/queries.ts';
import { findCharacter, publicSide, requireUnlocked } from './personas.ts';
import { STARTING_SCORE } from './rules.ts';

type Row = typeof practiceChats.$inferSelect;

function toChat({ userId, sequence, createdAt, updatedAt, ...fields }: Row): PracticeChat {
  return {
    ...fields,
    persona: publicSide(findCharacter(fields.personaId)),
    createdAt: createdAt.toISOString(),
    updatedAt: updatedAt.toISOString(),
  };
}

export function listChats(db: Database, userId: string, cursor?: string): Promise<Page<PracticeChat>> {
  return readPage(db.select().from(practiceChats), {
    table: practiceChats,
    where: eq(practiceChats.userId, userId),
    cursor,
    toItem: toChat,
  });
}

export async function findChat(db: Database, userId: string, id: string): Promise<PracticeChat> {
  return toChat(await findOwned(db, practiceChats, userId, id));
}

/** The chat as it stands now, which nothing else can change until the transaction ends. */
export async function lockChat(tx: Database, userId: string, id: string): Promise<PracticeChat> {
  const rows = await tx
    .select()
    .from(practiceChats)
    .where(isOwned(practiceChats, userId, id))
    .for('update');
  return toChat(firstOrNotFound(rows));
}

export async function changeChat(tx: Database, id: string, changes: Partial<Row>): Promise<PracticeChat> {
  const rows = await tx.update(practiceChats).set(changes).where(eq(practiceChats.id, id)).returning();
  return toChat(firstOrNotFound(rows));
}

/** A chat that is over already, ghosted or ended, stays as it is. */
export function endChat(
  db: Database,
  userId: string,
  id: string,
): Promise<{ chat: PracticeChat; wasActive: boolean }> {
  return db.transaction(async (tx) => {
    const chat = await lockChat(tx, userId, id);
    const wasActive = chat.status === 'active';
    return { chat: wasActive ? await changeChat(tx, id, { status: 'ended' }) : chat, wasActive };
  });
}

export async function startChat(
  db: Database,
  profile: Profile,
  personaId: string,
  now: Date,
): Promise<PracticeChat> {
  const userId = profile.id;
  const { tier } = await findEntitlement(db, userId, now);
  requireUnlocked(profile, tier, findCharacter(personaId).id);
  return db.transaction(async (tx) => {
    await lockUser(tx, userId);
    if ((await tx.$count(practiceChats, eq(practiceChats.userId, userId))) >= LIMITS.practiceChats) {
      throw new ApiError('list_full', `You can keep up to ${LIMITS.practiceChats} chats. Delete one first.`);
    }
    const rows = await tx
      .insert(practiceChats)
      .values({ userId, personaId, score: STARTING_SCORE })
      .returning();
    return toChat(firstOrNotFound(rows));
  });
}
