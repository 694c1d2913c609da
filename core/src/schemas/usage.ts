import { z } from 'zod';
import { PLANS } from '../vocabulary.ts';
import { type ErrorBody, timestampSchema } from './common.ts';

export const entitlementSchema = z.object({
  tier: z.enum(['free', 'premium']),
  plan: z.enum(PLANS).nullable(),
  inTrial: z.boolean(),
  expiresAt: timestampSchema.nullable(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

export const usageSchema = entitlementSchema.extend({
  messagesUsed: z.int(),
  /** Null for premium, whose fair-use cap is silent. */
  messagesLeft: z.int().nullable(),
  resetsAt: timestampSchema,
  photosUsed: z.int(),
  photosLeft: z.int(),
  photosResetAt: timestampSchema,
});
export type Usage = z.infer<typeof usageSchema>;

export const testPurchaseSchema = z.object({ plan: z.enum(PLANS) });

/** What every AI call answers. */
export interface Outcome<Result> {
  result: Result;
  usage: Usage;
}

export function outcomeOf<Result>(result: z.ZodType<Result>): z.ZodType<Outcome<Result>> {
  return z.object({ result, usage: usageSchema });
}

/** One line of an `application/x-ndjson` answer. `reset` withdraws every part sent before it. */
export type StreamLine<Part, Result> =
  Part | { type: 'reset' } | ({ type: 'result' } & Outcome<Result>) | ({ type: 'error' } & ErrorBody);
