import { z } from 'zod';
import { LIMITS } from '../limits.ts';
import { transcriptLength } from '../text.ts';
import { FLAGS, INTERESTS, NEXT_MOVES, SPEAKERS, TIMINGS, TRENDS } from '../vocabulary.ts';
import { idSchema, requiredText, timestampSchema } from './common.ts';
import { type OptionPart, replySetSchema } from './replies.ts';

export const turnSchema = z.object({
  speaker: z.enum(SPEAKERS),
  text: requiredText(LIMITS.conversation),
  /** Without an offset it is the wall-clock time that the paste showed. */
  at: z.iso.datetime({ offset: true, local: true }).optional(),
});
export type Turn = z.infer<typeof turnSchema>;

export const analyseRequestSchema = z.object({
  transcript: z
    .array(turnSchema)
    .min(1)
    .refine(
      (turns) => transcriptLength(turns) <= LIMITS.conversation,
      `must be at most ${LIMITS.conversation} characters`,
    ),
  /** Speaker labels found in the paste: masked for the model, never stored. */
  names: z.array(requiredText(200)).max(LIMITS.speakerNames).optional(),
  matchId: idSchema.nullish(),
});
export type AnalyseRequest = z.infer<typeof analyseRequestSchema>;

/** An index into the transcript, from zero. */
const turnNumber = z.int().min(0);

const sideSignalsSchema = z.object({
  messages: z.int(),
  words: z.int(),
  questions: z.int(),
  /** Words per message in the earlier and the later half of this side's messages; null with too few. */
  effort: z.object({ early: z.number(), recent: z.number() }).nullable(),
  /** Null unless the paste had times. */
  medianReplyMinutes: z.number().nullable(),
});
export type SideSignals = z.infer<typeof sideSignalsSchema>;

export const signalsSchema = z.object({
  me: sideSignalsSchema,
  them: sideSignalsSchema,
  /** The user's messages since the match last wrote. */
  unanswered: z.int(),
  /** Words from each side in consecutive stretches of the chat. */
  timeline: z.array(z.object({ firstTurn: turnNumber, lastTurn: turnNumber, me: z.int(), them: z.int() })),
});
export type Signals = z.infer<typeof signalsSchema>;

const pointSchema = z.object({ text: z.string(), turn: turnNumber });
export type Point = z.infer<typeof pointSchema>;

/** `rewrite` is the cited message of the user's as it could have been written. */
const fixSchema = pointSchema.extend({ rewrite: z.string().nullable() });
export type Fix = z.infer<typeof fixSchema>;

const flagEvidenceSchema = z.object({ flag: z.enum(FLAGS), by: z.enum(SPEAKERS), turn: turnNumber });

const readingSchema = z.object({
  interest: z.enum(INTERESTS),
  trend: z.enum(TRENDS),
  nextMove: z.enum(NEXT_MOVES),
});

export const analysisSchema = replySetSchema.extend({
  kind: z.literal('analysis'),
  transcript: z.array(turnSchema),
  signals: signalsSchema,

  ...readingSchema.shape,
  timing: z.enum(TIMINGS),
  flags: z.array(z.enum(FLAGS)),
  flagEvidence: z.array(flagEvidenceSchema),
  /** The next move in plain words, for this chat. */
  advice: z.string(),

  theirThoughts: z.string(),
  /** The match's messages that `theirThoughts` rests on. */
  thoughtTurns: z.array(turnNumber),
  /** An innocent explanation of the same messages. */
  otherReading: z.string().nullable(),
  turningPoint: pointSchema.nullable(),
  didWell: z.array(pointSchema),
  toFix: z.array(fixSchema),

  /** This match's previous reading and what has changed since. */
  sinceLast: readingSchema.extend({ analysedAt: timestampSchema, change: z.string() }).nullable(),
});
export type Analysis = z.infer<typeof analysisSchema>;

export type Verdict = Pick<
  Analysis,
  'stance' | 'interest' | 'trend' | 'nextMove' | 'timing' | 'flags' | 'flagEvidence' | 'sample'
>;
export type Thoughts = Pick<Analysis, 'theirThoughts' | 'thoughtTurns' | 'otherReading' | 'turningPoint'>;

export type AnalysisPart =
  | ({ type: 'verdict' } & Verdict)
  | ({ type: 'advice' } & Pick<Analysis, 'advice' | 'note'>)
  | ({ type: 'thoughts' } & Thoughts)
  | { type: 'didWell'; point: Point }
  | { type: 'toFix'; point: Fix }
  | OptionPart;
