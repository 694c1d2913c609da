import { z } from 'zod';
import { cleanText, countCharacters } from '../text.ts';

/** Cleaned text of at most `max` characters, which may be empty. */
export function optionalText(max: number): z.ZodString {
  return z
    .string()
    .overwrite(cleanText)
    .refine((text) => countCharacters(text) <= max, `must be at most ${max} characters`)
    .meta({ maxLength: max });
}

export function requiredText(max: number): z.ZodString {
  return optionalText(max).min(1, 'must not be empty');
}

/** Any string passes, so that a malformed id is a 404 like any other unknown one. */
export const idSchema = z.string();
export const timestampSchema = z.iso.datetime();

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function pageOf<Item>(item: z.ZodType<Item>): z.ZodType<Page<Item>> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

export const errorCodeSchema = z.enum([
  'invalid_request',
  'too_large',
  'unauthorized',
  'sign_in_failed',
  'not_found',
  'profile_required',
  'premium_required',
  'list_full',
  'conflict',
  'free_limit',
  'fair_use',
  'photo_limit',
  'rate_limited',
  'ai_timeout',
  'ai_unavailable',
  'ai_bad_answer',
  'unavailable',
  'internal',
]);
export type ErrorCode = z.infer<typeof errorCodeSchema>;

export const errorSchema = z.object({ code: errorCodeSchema, message: z.string() });
export type ErrorBody = z.infer<typeof errorSchema>;
