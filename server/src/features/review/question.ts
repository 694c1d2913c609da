import { countCharacters, type ItemScore, LIMITS, type Review } from '@reply-coach/core';
import { badAnswer, ModelFailure } from '../../ai/failure.ts';
import { fieldsOf, itemsOf, numberOf } from '../../ai/fields.ts';
import type { Question, Reading } from '../../ai/question.ts';
import { readProse } from '../replies/checks.ts';
import { contextData, peopleIn, type ReplyContext } from '../replies/context.ts';
import { emojiHabit, tidyReply } from '../replies/tidy.ts';
import { REVIEW_TASK } from './prompt.ts';

export type Submission = Pick<Review, 'bio' | 'prompts'> & { jpegs: Buffer[] };
export type ReviewDraft = Submission & Omit<Review, 'id' | 'photoPaths' | 'createdAt'>;

function readScore(item: string, value: unknown): number {
  const score = numberOf(value);
  if (score === undefined || score < 0 || score > 100) throw badAnswer(`${item} needs a score of 0 to 100.`);
  return Math.round(score);
}

function readRating(item: string, rating: unknown, reading: Reading): ItemScore {
  const { score, reason } = fieldsOf(rating);
  const prose = readProse(reason, reading);
  if (!prose) throw badAnswer(`${item} had no reason.`);
  return { item, score: readScore(item, score), reason: prose };
}

/** With one too many or too few, there is no telling which rating is about which item. */
function oneForEach(name: string, ratings: unknown, { length }: readonly unknown[]): unknown[] {
  const items = length > 0 ? itemsOf(ratings) : [];
  if (items.length !== length) throw badAnswer(`"${name}" needs exactly ${length} entries.`);
  return items;
}

export function reviewQuestion(submission: Submission, context: ReplyContext): Question<ReviewDraft> {
  const { bio, prompts, jpegs } = submission;

  function readRewrite(rating: unknown, original: string, limit: number, { restore }: Reading): string {
    const said = restore(fieldsOf(rating).rewrite) ?? '';
    if (said === original) return original;
    const rewrite = tidyReply(said, emojiHabit([...context.profile.voiceSamples, original]));
    if (rewrite && countCharacters(rewrite) <= limit) return rewrite;
    throw badAnswer(
      `A rewrite was empty, over ${limit} characters, or held a token that is not in the data.`,
    );
  }

  return {
    task: REVIEW_TASK,
    people: peopleIn(context),
    data: { ...contextData(context), bio: bio || null, prompts, photoCount: jpegs.length },
    jpegs,

    read(answer, reading) {
      if (answer.declined === true) throw new ModelFailure('refused', 'the model declined the profile');
      const answers = oneForEach('prompts', answer.prompts, prompts);
      const photos = oneForEach('photos', answer.photos, jpegs);
      const photoAdvice = jpegs.length > 0 ? readProse(answer.photoAdvice, reading) : '';
      if (photoAdvice === null) throw badAnswer('It had no photoAdvice.');

      return {
        ...submission,
        overall: readScore('overall', answer.overall),
        itemScores: [
          ...(bio ? [readRating('bio', answer.bio, reading)] : []),
          ...answers.map((rating, index) => readRating(`prompt${index + 1}`, rating, reading)),
          ...photos.map((rating, index) => readRating(`photo${index + 1}`, rating, reading)),
        ],
        rewrittenBio: bio && readRewrite(answer.bio, bio, LIMITS.bio, reading),
        rewrittenAnswers: prompts.map(({ answer: original }, index) =>
          readRewrite(answers[index], original, LIMITS.answer, reading),
        ),
        photoAdvice,
        sample: reading.sample,
      };
    },
  };
}
