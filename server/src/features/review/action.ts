import type { Review, ReviewRequest } from '@reply-coach/core';
import { reencodePhoto } from '../photos/reencode.ts';
import type { Action } from '../pipeline/index.ts';
import { gatherReplyContext } from '../replies/context.ts';
import { addReview, findReview } from './queries.ts';
import { type ReviewDraft, reviewQuestion } from './question.ts';

const DATA_URI_HEAD = /^data:[^,]*,/;

const toJpeg = (photo: string): Promise<Buffer> =>
  reencodePhoto(Buffer.from(photo.replace(DATA_URI_HEAD, ''), 'base64'));

export function reviewAction(
  userId: string,
  { bio, prompts, photos }: ReviewRequest,
): Action<ReviewDraft, Review> {
  return {
    cost: 'review',
    async prepare({ db, profile, ask }) {
      const jpegs = await Promise.all(photos.map(toJpeg));
      return ask(reviewQuestion({ bio, prompts, jpegs }, await gatherReplyContext(db, profile, null)));
    },
    save: (tx, draft) => addReview(tx, userId, draft),
    find: (db, id) => findReview(db, userId, id),
  };
}
