import { z } from 'zod';

/** How the stand-in treats a call. */
export const behaviourSchema = z.strictObject({
  mode: z
    .enum(['answer', 'timeout', 'refuse', 'garbage', 'http_error', 'error_in_200', 'drop'])
    .default('answer'),
  /** Said in place of the stand-in's own answer; with `http_error`, the response body. */
  content: z.string().optional(),
  finishReason: z.string().default('stop'),
  /** For `http_error`. */
  status: z.int().min(300).max(599).default(500),
  headers: z.record(z.string(), z.string()).default({}),
  /** False answers in one piece even when asked to stream, as some servers do. */
  streams: z.boolean().default(true),
  firstTokenMs: z.number().min(0).default(0),
  /** Unset, every token comes at once. */
  tokensPerSecond: z.number().positive().optional(),
});

export type Behaviour = z.output<typeof behaviourSchema>;
export type BehaviourInput = z.input<typeof behaviourSchema>;
