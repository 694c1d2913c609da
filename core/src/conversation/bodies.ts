import { isVisible } from '../text.ts';
import { MEDIA_TURN } from '../vocabulary.ts';
import type { Message } from './layouts/gather.ts';
import { fold, trimVisible } from './lines.ts';
import type { Stamp } from './stamps.ts';
import { EDITED, FOOTER, MEDIA, MEDIA_TAPBACK, NOTICE, TAPBACK } from './wording/notices.ts';

/** Something that a person really sent. */
export interface Bubble {
  label: string;
  text: string;
  stamp?: Stamp;
}

const TRAILING_TAG = /([\u200E\u200F]?)(?:<([^<>]{4,60})>|\((\p{L}{6,12})\))$/u;
/** `[In reply to Jo]` in any language, or a line of the message that is replied to. */
const QUOTE_LINE = /^\[.*\]$|^>(?: |$)/;
const QUOTATION = /^([^“„«"「]{0,40})[“„«"「](.+)[”“»"」]([^”“»"」]{0,40})$/s;
/** A tapback shortens a long message, so only this much of it is compared. */
const QUOTED_LENGTH = 16;
/** This near the top, a tapback may quote a message from before the paste. Phones print curly quotes. */
const OPENING_BUBBLES = 2;

/** Keeps what people wrote, without notices, reactions, quoted replies and markers. */
export function readBubbles(messages: readonly Message[]): Bubble[] {
  const bubbles: Bubble[] = [];
  for (const { label, lines, stamp } of messages)
    for (const text of readTexts(lines)) bubbles.push({ label, text, stamp });
  const quotations = bubbles.map(({ text }) => readTapback(text));
  if (!quotations.some(Boolean)) return bubbles;

  // `Loved “Past Lives”` is a message, unless someone wrote "Past Lives" before it.
  const openings = new Set<string>();
  return bubbles.filter(({ text }, index) => {
    const quoted = quotations[index];
    const mayQuoteEarlier = index < OPENING_BUBBLES && !text.includes('"');
    const isTapback = quoted && (mayQuoteEarlier || openings.has(openingOf(quoted)));
    openings.add(openingOf(text));
    return !isTapback;
  });
}

/** Nothing for a notice, and two texts for media with a caption. */
function readTexts(lines: readonly string[]): string[] {
  const own = ownLines(lines);
  const [first = ''] = own;
  const plain = fold(first);
  if (own.length === 1 && (NOTICE.test(plain) || MEDIA_TAPBACK.test(plain))) return [];

  const isMedia = MEDIA.test(plain);
  const text = withoutEditedTag(trimVisible(own.slice(isMedia ? 1 : 0).join('\n')));
  const texts = isVisible(text) ? [text] : [];
  return isMedia ? [MEDIA_TURN, ...texts] : texts;
}

/** The lines between a quoted reply above and the reactions below. */
function ownLines(lines: readonly string[]): readonly string[] {
  if (lines.length < 2) return lines;
  const plain = lines.map(fold);
  const start = plain.findIndex((line) => !QUOTE_LINE.test(line) || MEDIA.test(line));
  const end = plain.findIndex((line, index) => index > 0 && FOOTER.test(line));
  return lines
    .slice(Math.max(start, 0), end < 0 ? undefined : end)
    .filter((line, index) => index === 0 || readTapback(line) === null);
}

function withoutEditedTag(text: string): string {
  const found = TRAILING_TAG.exec(text);
  if (!found) return text;
  const [, mark, angled, bracketed] = found;
  return mark || EDITED.test(fold(angled ?? bracketed ?? ''))
    ? trimVisible(text.slice(0, found.index))
    : text;
}

/** The quotation in text such as `Loved “see you at 8”`. */
function readTapback(text: string): string | null {
  const [, before = '', quoted, after = ''] = QUOTATION.exec(text) ?? [];
  return quoted && TAPBACK.test(fold(`${before} ${after}`)) ? quoted : null;
}

function openingOf(text: string): string {
  return fold(text.slice(0, QUOTED_LENGTH * 2)).slice(0, QUOTED_LENGTH);
}
