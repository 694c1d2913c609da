import { z } from 'zod';
import { LIMITS } from '../limits.ts';
import { idSchema, requiredText, timestampSchema } from './common.ts';

export const factInputSchema = z.object({ fact: requiredText(LIMITS.fact) });

export const coachMemorySchema = z.object({
  id: idSchema,
  fact: z.string(),
  source: z.enum(['chat', 'onboarding', 'user']),
  createdAt: timestampSchema,
});
export type CoachMemory = z.infer<typeof coachMemorySchema>;
