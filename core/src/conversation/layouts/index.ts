import { pronounOf } from '../labels.ts';
import type { Line } from '../lines.ts';
import type { KnownNames } from '../types.ts';
import type { Message } from './gather.ts';
import { readBracketHeaded, readDateHeaded, readTimeHeaded } from './headed.ts';
import { readLabelled } from './labelled.ts';
import { readNameLines } from './nameLines.ts';
import { readStamped } from './stamped.ts';

/** The messages of the layout that fits the paste, or null if nothing in it names a speaker. */
export function findLabelledMessages(lines: readonly Line[], names: KnownNames): Message[] | null {
  const timed = earliest(
    [readStamped, readBracketHeaded, readDateHeaded, readTimeHeaded].map((read) => read(lines)),
    lines,
  );
  // No one types a date on the first line, so there is no need to weigh other readings.
  if (timed[0]?.source === lines[0] && timed[0]?.stamp?.hasDate && timed.length > 1) return timed;

  const labelled = readLabelled(lines, names);
  const named = readNameLines(lines, names);
  const typed = named.length > labelled.length ? named : labelled;
  if (timed.length > 0 && !isQuotedIn(typed, timed, lines)) return timed;
  return typed.length > 0 && !hidesTheMatch(typed) ? typed : null;
}

/** A chat may hold a copy of another, so the reading that starts first is the outer one. */
function earliest(readings: Message[][], lines: readonly Line[]): Message[] {
  const found = readings.filter((messages) => messages.length > 0);
  return found.sort((a, b) => startOf(a, lines) - startOf(b, lines))[0] ?? [];
}

function isQuotedIn(typed: Message[], timed: Message[], lines: readonly Line[]): boolean {
  const timedLines = new Set(timed.map(({ source }) => source));
  const stamped = timed.filter(({ stamp }) => stamp).length;
  const ownMessages = typed.filter(({ source }) => !timedLines.has(source)).length;
  return (
    typed.length > 0 &&
    startOf(typed, lines) <= startOf(timed, lines) &&
    Math.max(ownMessages, typed.length - stamped) > stamped
  );
}

function startOf([first]: Message[], lines: readonly Line[]): number {
  return lines.findIndex(
    (line) => line.margin === first?.source.margin && first.source.text.startsWith(line.text),
  );
}

/** Some apps write "You" above the user's messages and nothing above the match's. */
function hidesTheMatch(messages: Message[]): boolean {
  const isOnlyYou = messages.every(({ label }) => pronounOf(label) === 'you');
  return isOnlyYou && messages.some(({ lines, source }) => lines.length > 1 || lines[0] === source.text);
}
