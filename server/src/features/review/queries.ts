import { randomUUID } from 'node:crypto';
import type { Page, Review } from '@reply-coach/core';
import { eq } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { findOwned, firstOrNotFound } from '../../db/owned.ts';
import { readPage } from '../../db/paging.ts';
import { profileReviews } from '../../db/schema/reviews.ts';
import { photoPath, storePhoto } from '../photos/queries.ts';
import type { ReviewDraft } from './question.ts';

type Row = typeof profileReviews.$inferSelect;

function toReview({ userId, sequence, photoIds, createdAt, ...content }: Row): Review {
  return { ...content, photoPaths: photoIds.map(photoPath), createdAt: createdAt.toISOString() };
}

export function listReviews(db: Database, userId: string, cursor?: string): Promise<Page<Review>> {
  return readPage(db.select().from(profileReviews), {
    table: profileReviews,
    where: eq(profileReviews.userId, userId),
    cursor,
    toItem: toReview,
  });
}

export async function findReview(db: Database, userId: string, id: string): Promise<Review> {
  return toReview(await findOwned(db, profileReviews, userId, id));
}

export async function addReview(tx: Database, userId: string, draft: ReviewDraft): Promise<Review> {
  const { jpegs, ...content } = draft;
  // The review and its photos point at each other, so their ids come first.
  const photos = jpegs.map((jpeg) => ({ id: randomUUID(), jpeg }));
  const values = { ...content, userId, photoIds: photos.map(({ id }) => id) };
  const row = firstOrNotFound(await tx.insert(profileReviews).values(values).returning());
  for (const photo of photos) await storePhoto(tx, { ...photo, userId, reviewId: row.id });
  return toReview(row);
}
