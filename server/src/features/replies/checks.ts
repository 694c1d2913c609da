import { countCharacters, LIMITS, type ReplyDraft, type Stance } from '@reply-coach/core';
import { badAnswer } from '../../ai/failure.ts';
import { fieldsOf, itemsOf, numberOf } from '../../ai/fields.ts';
import type { Reading } from '../../ai/question.ts';
import { tidyReply, withoutDashes } from './tidy.ts';

// No data supports more confidence than this.
const MAX_LIKELIHOOD = 90;
const SAME_WORDS_SHARE = 0.8;

export interface ReplyReading extends Reading {
  allowedEmoji: number;
}

export interface CheckedReplies {
  drafts: ReplyDraft[];
  /** Why the others were left out. */
  faults: string[];
}

/** Something that the coach says to the user. */
export function readProse(value: unknown, { restore }: Reading): string | null {
  return withoutDashes(restore(value) ?? '') || null;
}

/** A text for the user to send; null unless it is fit for that. */
export function readReplyText(value: unknown, { restore, allowedEmoji }: ReplyReading): string | null {
  const text = tidyReply(restore(value) ?? '', allowedEmoji);
  return text && countCharacters(text) <= LIMITS.reply ? text : null;
}

function wordsOf(text: string): Set<string> {
  return new Set(
    text
      .toLowerCase()
      .replace(/['’]/g, '')
      .match(/[\p{L}\p{M}\p{N}]+/gu) ?? [text],
  );
}

function isNearDuplicate(one: string, other: string): boolean {
  const [these, those] = [wordsOf(one), wordsOf(other)];
  const shared = [...these].filter((word) => those.has(word)).length;
  return shared / (these.size + those.size - shared) > SAME_WORDS_SHARE;
}

function readLikelihood(value: unknown): number | undefined {
  const odds = numberOf(value);
  if (odds === undefined) return undefined;
  return Math.min(MAX_LIKELIHOOD, Math.max(0, Math.round(odds < 1 ? odds * 100 : odds)));
}

/** Keeps the first `count` sound replies. `styleOf` gives no style to one that must be left out. */
export function checkReplies(
  replies: unknown,
  reading: ReplyReading,
  count: number,
  styleOf: (said: unknown, taken: readonly ReplyDraft[]) => ReplyDraft['style'] | undefined,
): CheckedReplies {
  const drafts: ReplyDraft[] = [];
  const faults: string[] = [];
  for (const reply of itemsOf(replies).map(fieldsOf)) {
    if (drafts.length === count) break;
    const text = readReplyText(reply.text, reading);
    const style = styleOf(reply.style, drafts);
    const likelihood = readLikelihood(reply.odds);
    if (!text) faults.push('A reply was empty, too long, or held a token that is not in the data.');
    else if (drafts.some((draft) => isNearDuplicate(draft.text, text)))
      faults.push('Two replies were alike.');
    else if (!style) faults.push('Each style must be used once.');
    else if (likelihood === undefined) faults.push('A reply had no odds.');
    else drafts.push({ style, text, likelihood, why: readProse(reply.why, reading) ?? '' });
  }
  return { drafts, faults };
}

export function requireAll({ drafts, faults }: CheckedReplies, count: number): ReplyDraft[] {
  if (drafts.length === count) return drafts;
  throw badAnswer([`It needs ${count} sound replies.`, ...new Set(faults)].join(' '));
}

const FALLBACK_NOTES: Record<Exclude<Stance, 'engage'>, string> = {
  caution:
    'Take care. Never send money to a match, and you never have to explain a no. You can unmatch and report them.',
  respect_no: 'This reads as a no. That stings, and the kindest thing for you both is to accept it.',
  refuse:
    "I can't write replies for this one. If someone may be under 18, end contact and report the profile. If anyone may be in danger, call your local emergency number or a crisis line. Otherwise, being honest and respecting their choice is the way forward.",
};

/** Every stance but `engage` has a note, even when the model left it out. */
export function noteFor(stance: Stance, said: string | null = null): string | null {
  return stance === 'engage' ? null : (said ?? FALLBACK_NOTES[stance]);
}

/** A refusal, or a match who asked for no contact, costs no credit. */
export function hasNoReplies({ options }: { options: readonly unknown[] }): boolean {
  return options.length === 0;
}
