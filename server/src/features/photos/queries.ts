import type { Database } from '../../db/database.ts';
import { firstOrNotFound } from '../../db/owned.ts';
import { photos } from '../../db/schema/photos.ts';

/** Where its owner fetches a photo. */
export const photoPath = (id: string): string => `/photos/${id}`;

/** Keeps a picture from `reencodePhoto`, with the chat or review that it belongs to. Answers its id. */
export async function storePhoto(db: Database, photo: typeof photos.$inferInsert): Promise<string> {
  return firstOrNotFound(await db.insert(photos).values(photo).returning({ id: photos.id })).id;
}
