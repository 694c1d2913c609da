import { keepNewest, type Turn } from '@reply-coach/core';
import { useMemo } from 'react';
import { type ConversationDraft, useConversationDraft } from '../../../hooks/useConversationDraft';

export interface Corrections {
  flip: (index: number) => void;
  reword: (index: number, text: string) => void;
  remove: (index: number) => void;
  swapAll: () => void;
  /** Settles "Which one is you?". */
  answer: (shouldSwap: boolean) => void;
  trimToNewest: () => void;
}

const flipped = (turn: Turn): Turn => ({ ...turn, speaker: turn.speaker === 'me' ? 'them' : 'me' });

/** The user's fixes to how the chat was read. They keep their identity, so that rows can be memoised. */
export function useCorrections(): Corrections {
  const { setDraft } = useConversationDraft();
  return useMemo(() => {
    const change = (edit: (turns: Turn[]) => Turn[], also?: Partial<ConversationDraft>): void =>
      setDraft((draft) => {
        const turns = edit(draft.turns);
        return { ...draft, ...also, turns, stage: turns.length > 0 ? 'preview' : 'paste' };
      });
    const correct = (edit: (turn: Turn, index: number) => Turn | []): void =>
      change((turns) => turns.flatMap(edit), { isCorrected: true });

    return {
      flip: (index) => correct((turn, at) => (at === index ? flipped(turn) : turn)),
      reword: (index, text) => correct((turn, at) => (at === index ? { ...turn, text } : turn)),
      remove: (index) => correct((turn, at) => (at === index ? [] : turn)),
      swapAll: () => correct(flipped),
      // A new reading offers these two again, so they are not lost with it.
      answer: (shouldSwap) =>
        change((turns) => (shouldSwap ? turns.map(flipped) : turns), { question: null }),
      trimToNewest: () => change(keepNewest),
    };
  }, [setDraft]);
}
