import { setTimeout as sleep } from 'node:timers/promises';
import { cleanText } from '@reply-coach/core';
import { AnswerReader, type Progress } from './answerReader.ts';
import { ModelFailure } from './failure.ts';
import { createMasker } from './masking/index.ts';
import { PartStream, type SendPart } from './partStream.ts';
import { type ChatEndpoint, streamChat } from './provider/chat.ts';
import type { Question, Reading } from './question.ts';

/** What an action has spent at the provider, and the time it has left. */
export class Budget {
  readonly signal: AbortSignal;
  readonly endsAt: number;
  readonly spent = { calls: 0, tokensIn: 0, tokensOut: 0 };

  constructor(milliseconds: number) {
    this.signal = AbortSignal.timeout(milliseconds);
    this.endsAt = Date.now() + milliseconds;
  }
}

/** Calls once more if that can help and the wait fits the deadline. */
export async function withOneRetry<Value>(
  budget: Budget,
  call: (previous?: ModelFailure) => Promise<Value>,
): Promise<Value> {
  try {
    budget.spent.calls++;
    return await call();
  } catch (failure) {
    if (!(failure instanceof ModelFailure) || failure.retryAfterMs === null) throw failure;
    if (Date.now() + failure.retryAfterMs >= budget.endsAt) throw failure;
    await sleep(failure.retryAfterMs);
    budget.spent.calls++;
    return call(failure);
  }
}

/** Masks, calls the model, checks its answer with one retry, and unmasks. */
export async function ask<Draft, Part>(
  endpoint: ChatEndpoint,
  question: Question<Draft, Part>,
  budget: Budget,
  send?: SendPart<Part>,
): Promise<Draft> {
  const { task, jpegs = [] } = question;
  const masker = createMasker(question.people);
  const data = { task: task.name, ...masker.mask(question.data) };
  const parts = send && new PartStream(send);
  const reading: Reading = {
    restore: (text) => (typeof text === 'string' && masker.unmask(cleanText(text))) || null,
    sample: false,
  };
  const preview = (progress: Progress): void => parts?.show(question.preview?.(progress, reading) ?? []);

  async function attempt(previous?: ModelFailure): Promise<Draft> {
    const lastAnswerRejected = previous?.kind === 'bad_answer' ? previous.message : undefined;
    const request = {
      system: task.system,
      user: JSON.stringify({ ...data, lastAnswerRejected }),
      jpegs,
      schema: { name: task.name, schema: task.schema },
      signal: budget.signal,
    };
    const reader = new AnswerReader();
    const { tokensIn, tokensOut } = budget.spent;
    try {
      await streamChat(endpoint, request, {
        onStandIn: () => (reading.sample = true),
        onText(text) {
          const progress = reader.write(text);
          if (progress) preview(progress);
        },
        // Counts are running totals for the call, and some servers repeat them in every chunk.
        onTokens(callIn, callOut) {
          Object.assign(budget.spent, { tokensIn: tokensIn + callIn, tokensOut: tokensOut + callOut });
        },
      });
      const answer = reader.finish();
      const draft = question.read(answer, reading);
      preview({ soFar: answer, firstItems: {} });
      return draft;
    } catch (error) {
      parts?.show([]);
      throw error;
    }
  }

  try {
    return await withOneRetry(budget, attempt);
  } catch (error) {
    if (error instanceof ModelFailure && error.kind === 'refused' && question.whenRefused) {
      return question.whenRefused(reading);
    }
    throw error;
  }
}
