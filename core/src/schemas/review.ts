import { z } from 'zod';
import { LIMITS } from '../limits.ts';
import { idSchema, optionalText, requiredText, timestampSchema } from './common.ts';

/** Twice what the busiest 1,024 px JPEG takes as base64. */
export const MAX_ENCODED_PHOTO_LENGTH = 2 * 1024 * 1024;

const promptSchema = z.object({ prompt: requiredText(LIMITS.prompt), answer: requiredText(LIMITS.answer) });
export type ProfilePrompt = z.infer<typeof promptSchema>;

const photoSchema = z
  .string()
  .max(MAX_ENCODED_PHOTO_LENGTH, `is too large: resize it to ${LIMITS.photoEdgePixels} px`)
  .describe('A picture, as base64 or a data URI');

export const reviewRequestSchema = z
  .object({
    bio: optionalText(LIMITS.bio).default(''),
    prompts: z.array(promptSchema).max(LIMITS.prompts).default([]),
    photos: z.array(photoSchema).max(LIMITS.reviewPhotos).default([]),
  })
  .refine(
    ({ bio, prompts, photos }) => bio !== '' || prompts.length + photos.length > 0,
    'needs a bio, a prompt or a photo',
  );
export type ReviewRequest = z.infer<typeof reviewRequestSchema>;

const scoreSchema = z.int().min(0).max(100);

const itemScoreSchema = z.object({
  item: z.string().describe('`bio`, or `prompt` or `photo` and its number from 1, such as `photo2`'),
  score: scoreSchema,
  reason: z.string(),
});
export type ItemScore = z.infer<typeof itemScoreSchema>;

export const reviewSchema = z.object({
  id: idSchema,
  bio: z.string(),
  prompts: z.array(z.object({ prompt: z.string(), answer: z.string() })),
  photoPaths: z.array(z.string()),
  overall: scoreSchema,
  /** One for each item that was sent. */
  itemScores: z.array(itemScoreSchema),
  /** A text that needs no change is its own rewrite. */
  rewrittenBio: z.string(),
  rewrittenAnswers: z.array(z.string()),
  /** Empty without photos. */
  photoAdvice: z.string(),
  /** Written by the stand-in, not by a model. */
  sample: z.boolean(),
  createdAt: timestampSchema,
});
export type Review = z.infer<typeof reviewSchema>;
