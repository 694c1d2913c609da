import type { ReplyOption } from '@reply-coach/core';
import { sql } from 'drizzle-orm';
import type { Database } from '../src/db/database.ts';
import { coachMessages } from '../src/db/schema/coach.ts';
import { photos } from '../src/db/schema/photos.ts';
import { practiceChats, practiceMessages } from '../src/db/schema/practice.ts';
import { profileReviews } from '../src/db/schema/reviews.ts';
import { addEntry } from '../src/features/history/queries.ts';
import type { ApiClient } from './client.ts';
import { PROFILE } from './harness.ts';

export const OPTIONS: ReplyOption[] = [
  { style: 'playful', text: 'only on weekdays', likelihood: 80, why: 'Plays along', rank: 1 },
  { style: 'bold', text: 'drinks on friday?', likelihood: 60, why: 'Makes a plan', rank: 2 },
];

export function addGeneration(db: Database, userId: string, input: string, matchId: string | null = null) {
  const reading = { stance: 'engage', note: null, sample: false } as const;
  return addEntry(db, userId, { kind: 'generation', input, matchId, options: OPTIONS, ...reading });
}

/** Gives a user one of everything, with `text` in it. Returns the ids of what they now own. */
export async function fillAccount(db: Database, user: ApiClient & { id: string }, text: string) {
  const userId = user.id;
  await user.put('/profile', { ...PROFILE, voiceSamples: [text] });
  await user.post('/billing/test-purchase', { plan: 'monthly' });
  const { body: match } = await user.post('/matches', { alias: 'Sam', notes: text });
  const { body: fact } = await user.post('/memory', { fact: text });
  const { body: regret } = await user.post('/memory', { fact: `not ${text}` });
  await user.delete(`/memory/${regret.id}`);
  await user.post('/generate', { input: text, matchId: match.id }, { 'idempotency-key': 'first' });
  const entry = await addGeneration(db, userId, text, match.id);
  await user.patch(`/history/${entry.id}`, { chosenIndex: 0, text });

  await db.insert(coachMessages).values({ userId, role: 'user', text, memoryEpoch: 0 });
  const [chat] = await db.insert(practiceChats).values({ userId, personaId: 'maya', score: 20 }).returning();
  await db.insert(practiceMessages).values({ userId, chatId: chat!.id, role: 'user', text });
  const rewrites = { rewrittenBio: '', rewrittenAnswers: [], photoAdvice: '' };
  const [review] = await db
    .insert(profileReviews)
    .values({ userId, bio: text, prompts: [], photoIds: [], overall: 50, itemScores: [], ...rewrites })
    .returning();
  const jpeg = Buffer.from('picture');
  const pictures = await db
    .insert(photos)
    .values([
      { userId, chatId: chat!.id, jpeg },
      { userId, reviewId: review!.id, jpeg },
    ])
    .returning();

  return [match, fact, entry, chat, review, ...pictures].map(({ id }) => id as string);
}

export async function rowsOf(db: Database, query: string): Promise<any[]> {
  return ((await db.execute(sql.raw(query))) as any).rows;
}

/** Every row of every table, as JSON text by table name. */
export async function dumpTables(db: Database) {
  const dump: Record<string, string> = {};
  for (const { tablename } of await rowsOf(
    db,
    `select tablename from pg_tables where schemaname = 'public'`,
  )) {
    dump[tablename] = JSON.stringify(await rowsOf(db, `select * from "${tablename}"`));
  }
  return dump;
}

export async function tablesHolding(db: Database, text: string) {
  const dump = await dumpTables(db);
  return Object.keys(dump)
    .filter((name) => dump[name]!.includes(text))
    .sort();
}
