import { z } from 'zod';
import { LIMITS } from '../limits.ts';
import { idSchema, requiredText, timestampSchema } from './common.ts';

export const coachRequestSchema = z.object({ text: requiredText(LIMITS.coachMessage) });

export const coachMessageSchema = z.object({
  id: idSchema,
  role: z.enum(['user', 'coach']),
  text: z.string(),
  /** Written by the stand-in, not by a model. */
  sample: z.boolean(),
  createdAt: timestampSchema,
});
export type CoachMessage = z.infer<typeof coachMessageSchema>;

/** The coach's message, with the user's message that it answers. */
export const coachAnswerSchema = coachMessageSchema.extend({ asked: coachMessageSchema });
export type CoachAnswer = z.infer<typeof coachAnswerSchema>;
