import { setTimeout as sleep } from 'node:timers/promises';
import type { Outcome } from '@reply-coach/core';
import type { FastifyBaseLogger } from 'fastify';
import { ask, Budget, withOneRetry } from '../../ai/ask.ts';
import { chatEndpoint, imageEndpoint } from '../../ai/endpoints.ts';
import { type FailureKind, ModelFailure } from '../../ai/failure.ts';
import type { SendPart } from '../../ai/partStream.ts';
import { drawImage } from '../../ai/provider/images.ts';
import { ApiError } from '../../apiError.ts';
import type { Dependencies } from '../../dependencies.ts';
import { findEntitlement } from '../billing/queries.ts';
import { requireProfile } from '../profile/queries.ts';
import { type Claim, claimHold, type HoldRequest, releaseHold, settleHold } from '../usage/holds.ts';
import { currentCounts } from '../usage/periods.ts';
import { toUsage } from '../usage/rules.ts';
import type { Action, Workbench } from './action.ts';

export interface Caller<Part> {
  userId: string;
  idempotency: HoldRequest['idempotency'];
  log: FastifyBaseLogger;
  send: SendPart<Part> | undefined;
}

/** Time to save an answer that arrived just before the deadline. */
const HOLD_GRACE_MS = 5000;
const TWIN_POLL_MS = 150;

// The provider's status never reaches the app, where a 401 signs out and a 429 opens the paywall.
const FAILURES: Record<FailureKind, ConstructorParameters<typeof ApiError>> = {
  timeout: ['ai_timeout', 'The AI took too long. Nothing was charged, so try again.'],
  unavailable: ['ai_unavailable', 'The AI is not available right now. Nothing was charged.'],
  bad_answer: ['ai_bad_answer', 'The AI gave an answer we could not use. Nothing was charged, so try again.'],
  refused: ['ai_bad_answer', 'The AI declined to help with this. Nothing was charged.', 422],
};

/** Waits out an earlier request with the same key, which may be running on another server. */
async function claimInTurn(
  { db, now }: Dependencies,
  request: HoldRequest,
  budget: Budget,
): Promise<Exclude<Claim, { state: 'running' }>> {
  while (!budget.signal.aborted) {
    const claim = await claimHold(db, request, now());
    if (claim.state !== 'running') return claim;
    await sleep(TWIN_POLL_MS);
  }
  throw new ApiError(...FAILURES.timeout);
}

function workbenchFor<Part>(
  { db, settings, now }: Dependencies,
  user: Pick<Workbench, 'profile' | 'tier'>,
  budget: Budget,
  send: SendPart<Part> | undefined,
): Workbench<Part> {
  return {
    db,
    ...user,
    now: now(),
    ask: (question) => ask(chatEndpoint(settings), question, budget, send),
    async draw(prompt, read) {
      const endpoint = imageEndpoint(settings);
      if (!endpoint) throw new ApiError('unavailable', 'Photos are not set up on this server.');
      return withOneRetry(budget, async () => read(await drawImage(endpoint, prompt, budget.signal)));
    },
  };
}

/** The one way to an AI: hold a credit, prepare the draft, then save and settle, or release. */
export async function perform<Draft, Result extends { id: string }, Part>(
  dependencies: Dependencies,
  action: Action<Draft, Result, Part>,
  { userId, idempotency, log, send }: Caller<Part>,
): Promise<Outcome<Result>> {
  const { db, settings, now } = dependencies;
  const { cost } = action;
  const deadlineMs =
    cost === 'review' || cost === 'photo' ? settings.AI_LONG_DEADLINE_MS : settings.AI_DEADLINE_MS;
  const budget = new Budget(deadlineMs);
  const lapsesAt = new Date(+now() + deadlineMs + HOLD_GRACE_MS);

  const [profile, entitlement] = await Promise.all([
    requireProfile(db, userId),
    findEntitlement(db, userId, now()),
  ]);
  const { timeZone } = profile;
  const { tier } = entitlement;
  const request = { userId, timeZone, tier, cost, lapsesAt, idempotency };
  const claim = await claimInTurn(dependencies, request, budget);
  if (claim.state === 'done') {
    return { result: await action.find(db, claim.resultId), usage: toUsage(entitlement, claim.counts) };
  }

  try {
    const draft = await action.prepare(workbenchFor(dependencies, { profile, tier }, budget, send));
    const charged = action.isFree?.(draft) ? 'nothing' : cost;
    const save = (tx: typeof db): Promise<Result> => action.save(tx, draft);
    const { result, counts } = await settleHold(db, claim.hold, { cost: charged, now, save });
    log.info({ ...budget.spent, charged }, 'AI action done');
    return { result, usage: toUsage(entitlement, currentCounts(counts, now(), timeZone)) };
  } catch (error) {
    const failure = error instanceof ModelFailure ? error : undefined;
    const isOutage = failure?.kind === 'timeout' || failure?.kind === 'unavailable';
    const wasAsked = budget.spent.calls > 0;
    if (wasAsked)
      log.warn({ ...budget.spent, failure: failure?.kind, reason: failure?.message }, 'AI action failed');
    await releaseHold(db, claim.hold, { countsAsAttempt: wasAsked && !isOutage }).catch((err: unknown) =>
      log.warn({ err }, 'A hold could not be released, and will lapse'),
    );
    throw failure ? new ApiError(...FAILURES[failure.kind]) : error;
  }
}
