import { keepNewest, type Turn } from '@reply-coach/core';
import { useMemo } from 'react';
import { useConversationDraft } from '../../../hooks/useConversationDraft';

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
    const change = (edit: (turns: Turn[]) => Turn[]): void =>
      setDraft((draft) => {
        const turns = edit(draft.turns);
        return { ...draft, turns, stage: turns.length > 0 ? 'preview' : 'paste' };
      });
    function changeOne(index: number, edit: (turn: Turn) => Turn | []): void {
      change((turns) => turns.flatMap((turn, at) => (at === index ? edit(turn) : turn)));
      setDraft((draft) => ({ ...draft, isCorrected: true }));
    }
    const swapAll = (): void => change((turns) => turns.map(flipped));

    return {
      flip: (index) => changeOne(index, flipped),
      reword: (index, text) => changeOne(index, (turn) => ({ ...turn, text })),
      remove: (index) => changeOne(index, () => []),
      swapAll,
      answer(shouldSwap) {
        if (shouldSwap) swapAll();
        setDraft((draft) => ({ ...draft, question: null }));
      },
      trimToNewest: () => change(keepNewest),
    };
  }, [setDraft]);
}
