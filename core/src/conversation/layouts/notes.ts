import type { Line } from '../lines.ts';
import { ASIDE, COACH_NOTE } from '../wording/labels.ts';
import { TITLE, TO_THE_COACH } from '../wording/notices.ts';

/** A heading or an introduction that the user put above the chat. */
export function isTitle(line: Line): boolean {
  return TITLE.test(line.plain) || COACH_NOTE.test(headOf(line));
}

/** A remark among or below the messages that is meant for the coach. */
export function isNoteToCoach(line: Line, isLast: boolean): boolean {
  const head = headOf(line);
  if (COACH_NOTE.test(head)) return true;
  if (!ASIDE.test(head)) return line.gap > 0 && TO_THE_COACH.test(line.plain);
  return line.gap > 0 || (isLast && (head === 'note' || TO_THE_COACH.test(line.plain)));
}

function headOf({ plain }: Line): string {
  return /^[*([]{0,2}([^:*]{1,40})\*{0,2}:/.exec(plain)?.[1]?.trim() ?? '';
}
