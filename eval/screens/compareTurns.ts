import type { Turn } from '@reply-coach/core';
import { distance } from 'fastest-levenshtein';

const MISREAD_SHARE = 0.1;

const collapse = (text: string): string => text.replace(/\s+/g, ' ').trim();

function isRight(expected: Turn, produced: Turn): boolean {
  const text = collapse(expected.text);
  return (
    expected.speaker === produced.speaker &&
    distance(text, collapse(produced.text)) <= text.length * MISREAD_SHARE
  );
}

/** The longest run of right turns, in order, as pairs of an expected turn and the one produced for it. */
export function rightTurns(expected: Turn[], produced: Turn[]): [Turn, Turn][] {
  let above: [Turn, Turn][][] = [];
  for (const wanted of expected) {
    const row: typeof above = [];
    for (const [index, got] of produced.entries()) {
      const [up, left] = [above[index] ?? [], row[index - 1] ?? []];
      if (isRight(wanted, got)) row.push([...(above[index - 1] ?? []), [wanted, got]]);
      else row.push(up.length > left.length ? up : left);
    }
    above = row;
  }
  return above.at(-1) ?? [];
}
