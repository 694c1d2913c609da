import type { Turn } from '../schemas/index.ts';
import { type Bubble, readBubbles } from './bodies.ts';
import { pronounOf, speakerKey } from './labels.ts';
import { readBare } from './layouts/bare.ts';
import { findLabelledMessages } from './layouts/index.ts';
import { restoreLineBreaks } from './layouts/runOn.ts';
import { type Line, splitLines } from './lines.ts';
import { chooseSides } from './sides.ts';
import { resolveTimes } from './times.ts';
import type { ConversationReading, KnownNames, RejectReason } from './types.ts';
import { PRONOUN_OR_NAME } from './wording/labels.ts';

/** Turns a pasted chat into turns. It asks rather than guess who is who. */
export function readConversation(text: string, known: KnownNames = {}): ConversationReading {
  const lines = restoreLineBreaks(splitLines(text), known);
  if (lines.length === 0) return reject('empty');

  const bubbles = findLabelledBubbles(lines, known);
  return bubbles ? readSides(bubbles, known) : askWithoutLabels(readBubbles(readBare(lines, known)));
}

/** Whether text is an exchange between people, and not one person's message of several lines. */
export function looksLikeConversation(text: string): boolean {
  return namesInConversation(text) !== null;
}

/** The speakers' names, or null for text that does not look like a conversation. */
export function namesInConversation(text: string): string[] | null {
  const bubbles = findLabelledBubbles(restoreLineBreaks(splitLines(text), {}), {}) ?? [];
  const labels = labelsOf(bubbles);
  const speakers = new Set(labels.map(speakerKey)).size;
  const isExchange =
    speakers > 1 &&
    (bubbles.length > speakers || bubbles.some(({ label, stamp }) => stamp ?? pronounOf(label)));
  return isExchange ? findNames(labels) : null;
}

const labelsOf = (bubbles: Bubble[]): string[] => [...new Set(bubbles.map(({ label }) => label))];

function findLabelledBubbles(lines: readonly Line[], known: KnownNames): Bubble[] | null {
  const messages = findLabelledMessages(lines, known);
  return messages && readBubbles(messages.filter(({ label }) => label));
}

function readSides(bubbles: Bubble[], known: KnownNames): ConversationReading {
  if (bubbles.length === 0) return reject('only_notices');
  const labels = labelsOf(bubbles);
  const sides = chooseSides(labels, known);
  if (!sides) return reject('group_chat');

  const mine = new Set(sides.me);
  const times = resolveTimes(bubbles.map(({ stamp }) => stamp));
  const turns = bubbles.map(({ label, text }, index): Turn => {
    const at = times[index];
    return { speaker: mine.has(label) ? 'me' : 'them', text, ...(at && { at }) };
  });
  const names = findNames(labels);
  if (sides.isCertain) return { outcome: 'turns', turns, names };
  return {
    outcome: 'ask',
    reason: 'unknown_names',
    turns,
    names,
    sides: { me: sides.me[0] ?? '', them: sides.them[0] ?? '' },
  };
}

/** An initial is left out too: masking "I" or "A" would hide ordinary words. */
function findNames(labels: string[]): string[] {
  const hasMe = labels.some((label) => pronounOf(label) === 'me' && label.toLowerCase() !== 'me');
  const names = labels.filter(
    (label) =>
      !pronounOf(label) &&
      !/^[a-z]\.?$/i.test(label) &&
      !(hasMe && PRONOUN_OR_NAME.test(label.toLowerCase())),
  );
  return [...new Map(names.map((name) => [speakerKey(name), name])).values()];
}

/** Sides alternate back from the end, since people ask for help when the match wrote last. */
function askWithoutLabels(bubbles: Bubble[]): ConversationReading {
  if (bubbles.length === 0) return reject('only_notices');
  const turns = bubbles.map(({ text }, index): Turn => ({
    speaker: (bubbles.length - index) % 2 ? 'them' : 'me',
    text,
  }));
  return { outcome: 'ask', reason: 'unlabelled', turns, names: [] };
}

function reject(reason: RejectReason): ConversationReading {
  return { outcome: 'reject', reason, turns: [], names: [] };
}
