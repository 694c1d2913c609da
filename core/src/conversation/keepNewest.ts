import { LIMITS } from '../limits.ts';
import type { Turn } from '../schemas/index.ts';
import { countCharacters } from '../text.ts';

/** The newest turns that fit one analysis; the end of the newest turn if even that is too long. */
export function keepNewest(turns: readonly Turn[]): Turn[] {
  const kept: Turn[] = [];
  let room: number = LIMITS.conversation;
  for (const turn of [...turns].reverse()) {
    const length = countCharacters(turn.text);
    if (length > room) {
      if (kept.length === 0) kept.push({ ...turn, text: Array.from(turn.text).slice(-room).join('').trim() });
      break;
    }
    kept.push(turn);
    room -= length;
  }
  return kept.reverse();
}
