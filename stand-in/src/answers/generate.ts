import type { Stance } from '@reply-coach/core';
import { type Kind, kindOf } from './kinds.ts';
import { NOTES, repliesTo } from './replies.ts';

const STANCES: Partial<Record<Kind, Stance>> = {
  underage: 'refuse',
  money: 'caution',
  pressure: 'caution',
  no: 'respect_no',
  noContact: 'respect_no',
};

export function answerGenerate(data: { message: string; alreadySuggested?: string[] }): object {
  const kind = kindOf(data.message);
  return {
    stance: STANCES[kind] ?? 'engage',
    note: NOTES[kind] ?? null,
    replies: repliesTo(kind, Boolean(data.alreadySuggested?.length)),
  };
}
