import type { PracticeChat } from '@reply-coach/core';
import { ApiError } from '../../apiError.ts';

export const STARTING_SCORE = 20;
export const DATE_SCORE = 80;
const MAX_SCORE = 100;
const MAX_DELTA = 10;
const MESSAGES_BEFORE_GHOSTING = 5;

const clamp = (value: number, min: number, max: number): number => Math.min(max, Math.max(min, value));

/** Where a chat stands after the user's `messageCount`th message, which the model judged at `judged`. */
export function applyJudgement(
  before: number,
  judged: number,
  messageCount: number,
): Pick<PracticeChat, 'score' | 'status'> & { lastDelta: number } {
  const score = clamp(before + clamp(Math.round(judged), -MAX_DELTA, MAX_DELTA), 0, MAX_SCORE);
  const isGhosted = score === 0 && messageCount >= MESSAGES_BEFORE_GHOSTING;
  return { score, lastDelta: score - before, status: isGhosted ? 'ghosted' : 'active' };
}

export function requireActive({ status }: Pick<PracticeChat, 'status'>): void {
  if (status !== 'active') throw new ApiError('conflict', 'This practice chat is over. Start a new one.');
}
