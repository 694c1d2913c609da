import type { Entitlement, Profile } from '@reply-coach/core';
import type { Drawing } from '../../ai/provider/images.ts';
import type { Question } from '../../ai/question.ts';
import type { Database } from '../../db/database.ts';
import type { Cost } from '../../db/schema/usage.ts';

/** What an action has to work with while its credit is held. Call `ask` or `draw` at most once. */
export interface Workbench<Part = never> {
  db: Database;
  profile: Profile;
  tier: Entitlement['tier'];
  now: Date;
  ask<Draft>(question: Question<Draft, Part>): Promise<Draft>;
  /** The prompt is not masked, so it must hold no user's text. `read` may throw `badAnswer`. */
  draw<Draft>(prompt: string, read: (drawing: Drawing) => Promise<Draft>): Promise<Draft>;
}

/** All that an AI feature supplies. Limits, idempotency, deadline, retry and streaming are the pipeline's. */
export interface Action<Draft, Result extends { id: string }, Part = never> {
  /** Reviews and photos need premium and get the long deadline. */
  cost: Cost;
  /** Gathers context and asks the model. Whatever it throws releases the credit. */
  prepare(workbench: Workbench<Part>): Promise<Draft>;
  /** True for a result that costs nothing after all, such as a refusal. */
  isFree?(draft: Draft): boolean;
  /** Runs in the transaction that charges the credit. */
  save(tx: Database, draft: Draft): Promise<Result>;
  /** Loads a saved result by its id, for a repeated Idempotency-Key. Throws a 404 once it is deleted. */
  find(db: Database, id: string): Promise<Result>;
}
