import { z } from 'zod';
import { LIMITS } from '../limits.ts';
import { analysisSchema } from './analysis.ts';
import { idSchema, requiredText } from './common.ts';
import { generationSchema } from './replies.ts';

export const historyEntrySchema = z.discriminatedUnion('kind', [generationSchema, analysisSchema]);
export type HistoryEntry = z.infer<typeof historyEntrySchema>;

/** "Use & save". `text` is the reply as the user edited it, and replaces that option's text. */
export const replyChoiceSchema = z.object({
  chosenIndex: z.int().min(0),
  text: requiredText(LIMITS.reply).optional(),
  matchId: idSchema.nullish().describe('The match to save it on, if the entry has none'),
});
export type ReplyChoice = z.infer<typeof replyChoiceSchema>;
