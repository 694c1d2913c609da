import { z } from 'zod';
import { LIMITS } from '../limits.ts';
import { STANCES, STYLES } from '../vocabulary.ts';
import { idSchema, requiredText, timestampSchema } from './common.ts';

export const replyOptionSchema = z.object({
  /** An analysis's replies have no style of their own, only `ranked`. */
  style: z.enum([...STYLES, 'ranked']),
  text: z.string(),
  likelihood: z.int().min(0).max(100),
  why: z.string(),
  rank: z.int(),
});
export type ReplyOption = z.infer<typeof replyOptionSchema>;

/** A checked reply whose rank is not known yet. */
export type ReplyDraft = Omit<ReplyOption, 'rank'>;

/** What a generation and an analysis have in common. */
export const replySetSchema = z.object({
  id: idSchema,
  matchId: idSchema.nullable(),
  stance: z.enum(STANCES),
  /** The warning or kind word that goes with any stance but `engage`. */
  note: z.string().nullable(),
  options: z.array(replyOptionSchema),
  chosenIndex: z.int().nullable(),
  /** Written by the stand-in, not by a model. */
  sample: z.boolean(),
  createdAt: timestampSchema,
});
export type ReplySet = z.infer<typeof replySetSchema>;

export const generateRequestSchema = z.object({
  input: requiredText(LIMITS.matchMessage),
  matchId: idSchema.nullish(),
});
export type GenerateRequest = z.infer<typeof generateRequestSchema>;

export const generationSchema = replySetSchema.extend({ kind: z.literal('generation'), input: z.string() });
export type Generation = z.infer<typeof generationSchema>;

export type OptionPart = { type: 'option'; option: ReplyDraft };

/** The first reply, ready to copy while the model still explains and rates it. Its `option` follows. */
export type ReplyWording = Pick<ReplyOption, 'style' | 'text'>;

export type GenerationPart =
  | ({ type: 'stance' } & Pick<Generation, 'stance' | 'note' | 'sample'>)
  | ({ type: 'wording' } & ReplyWording)
  | OptionPart;
