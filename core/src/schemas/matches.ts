import { z } from 'zod';
import { LIMITS } from '../limits.ts';
import { idSchema, optionalText, requiredText, timestampSchema } from './common.ts';

export const matchInputSchema = z.object({
  alias: requiredText(LIMITS.alias),
  notes: optionalText(LIMITS.notes).optional(),
  platform: optionalText(LIMITS.platform).nullish(),
});
export type MatchInput = z.infer<typeof matchInputSchema>;

export const matchSchema = z.object({
  id: idSchema,
  alias: z.string(),
  notes: z.string(),
  platform: z.string().nullable(),
  latestReply: z.string().nullable(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type Match = z.infer<typeof matchSchema>;
