import { pronounOf } from '../labels.ts';
import type { Line } from '../lines.ts';
import { isScreenText } from '../screenText.ts';
import type { KnownNames } from '../types.ts';
import type { Message } from './gather.ts';
import { readBracketHeaded, readDateHeaded, readTimeHeaded } from './headed.ts';
import { readLabelled } from './labelled.ts';
import { readNameLines } from './nameLines.ts';
import { readStamped } from './stamped.ts';

const TIMED_LAYOUTS = [readStamped, readBracketHeaded, readDateHeaded, readTimeHeaded];

/** The messages of the layout that fits the paste, or null if nothing in it names a speaker. */
export function findLabelledMessages(lines: readonly Line[], names: KnownNames): Message[] | null {
  // A chat may hold a copy of another, so the reading that starts first is the outer one.
  let timed: Message[] = [];
  for (const read of TIMED_LAYOUTS) {
    const messages = read(lines);
    if (startOf(messages) < startOf(timed)) timed = messages;
    if (startOf(timed) === 0 && timed[0]?.stamp?.hasDate) return timed;
  }

  const labelled = readLabelled(lines, names);
  const named = fillsPaste(labelled, lines) ? [] : readNameLines(lines, names);
  const typed = named.length > labelled.length ? named : labelled;
  if (timed.length > 0 && !encloses(typed, timed)) return timed;
  return typed.length > 0 && !hidesTheMatch(typed) ? typed : null;
}

/** A label and its text take at most two lines, so such a reading leaves none for another to explain. */
function fillsPaste(messages: Message[], lines: readonly Line[]): boolean {
  const most = messages.length * 2;
  return most >= lines.length || (most > 0 && most >= lines.filter((line) => !isScreenText(line)).length);
}

/** Whether the lines with times are only a small part of a typed chat. */
function encloses(typed: Message[], timed: Message[]): boolean {
  const timedLines = new Set(timed.map(({ source }) => source.number));
  const typedOnly = typed.filter(({ source }) => !timedLines.has(source.number)).length;
  const stamped = timed.filter(({ stamp }) => stamp).length;
  const startsFirst = timed[0]?.stamp?.hasDate
    ? startOf(typed) < startOf(timed)
    : startOf(typed) <= startOf(timed);
  return startsFirst && Math.max(typedOnly, typed.length - stamped) >= stamped;
}

function startOf([first]: Message[]): number {
  return first?.source.number ?? Number.MAX_SAFE_INTEGER;
}

/** Some apps write "You" above the user's messages and nothing above the match's. */
function hidesTheMatch(messages: Message[]): boolean {
  const isOnlyYou = messages.every(({ label }) => pronounOf(label) === 'you');
  return isOnlyYou && messages.some(({ lines, source }) => lines.length > 1 || lines[0] === source.text);
}
