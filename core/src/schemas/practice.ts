import { z } from 'zod';
import { LIMITS } from '../limits.ts';
import { idSchema, requiredText, timestampSchema } from './common.ts';

export const personaSchema = z.object({
  id: idSchema,
  name: z.string(),
  age: z.int(),
  gender: z.string(),
  bio: z.string(),
  temperament: z.string(),
  /** For this user: the free one fits whom they are interested in. */
  unlockTier: z.enum(['free', 'premium']),
});
export type Persona = z.infer<typeof personaSchema>;

export const startPracticeSchema = z.object({ personaId: idSchema });
export const endPracticeSchema = z.object({ status: z.literal('ended') });
export const practiceRequestSchema = z.object({ text: requiredText(LIMITS.practiceMessage) });

export const practiceChatSchema = z.object({
  id: idSchema,
  personaId: idSchema,
  persona: personaSchema.omit({ unlockTier: true }),
  score: z.int().min(0).max(100),
  /** The last change to the score, as applied. Null until a message has been scored. */
  lastDelta: z.int().nullable(),
  status: z.enum(['active', 'ended', 'ghosted']),
  summary: z.string().nullable(),
  /** The summary was written by the stand-in, not by a model. */
  sample: z.boolean(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type PracticeChat = z.infer<typeof practiceChatSchema>;

export const practiceMessageSchema = z.object({
  id: idSchema,
  /** A `tip` is the coach stepping in. The match never sees it. */
  role: z.enum(['user', 'match', 'photo', 'tip']),
  text: z.string().nullable(),
  imagePath: z.string().nullable(),
  /** On the user's messages, unless the message was refused. */
  scoreDelta: z.int().nullable(),
  sample: z.boolean(),
  createdAt: timestampSchema,
});
export type PracticeMessage = z.infer<typeof practiceMessageSchema>;

/** What a message, tip or photo added, newest first, and the chat as it now stands. */
export const practiceUpdateSchema = z.object({
  id: idSchema,
  chat: practiceChatSchema,
  messages: z.array(practiceMessageSchema),
});
export type PracticeUpdate = z.infer<typeof practiceUpdateSchema>;
