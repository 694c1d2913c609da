import { isVisible } from '../text.ts';

/** A line with something visible on it. */
export interface Line {
  /** Its place in the paste. */
  number: number;
  text: string;
  /** The text as `tidy` leaves it, for wording in which capitals matter. */
  tidied: string;
  /** The text as `fold` leaves it, for comparing with known wording. */
  plain: string;
  /** How many blank lines stand above it. */
  gap: number;
  /** What was trimmed from its start: indentation and direction marks carry meaning in exports. */
  margin: string;
  afterCrlf: boolean;
  /** Kept by `oncePerLine`. */
  answers: unknown[];
}

const MARKS = '\\u061C\\u200B\\u200E\\u200F\\u202A-\\u202E\\u2060-\\u2069\\uFEFF';
const MARK = new RegExp(`[${MARKS}]`, 'g');
const UNEVEN = new RegExp(`[${MARKS}]|[^\\S ]| {2}`);
const VISIBLE_SPAN = new RegExp(`[^\\s\\0${MARKS}](?:.*[^\\s\\0${MARKS}])?`, 's');
const LINE_BREAK = /(\r\n|[\n\r\v\f\u0085\u2028\u2029])/;
const CODE_FENCE = /^```\w*\s*$/;
/** No known wording is longer, so no pattern ever runs over more. */
const LONGEST_WORDING = 300;

export function splitLines(paste: string): Line[] {
  const pieces = paste.split(LINE_BREAK);
  const lines: Line[] = [];
  let gap = 0;
  for (let index = 0; index < pieces.length; index += 2) {
    const piece = pieces[index] ?? '';
    const span = isVisible(piece) && !CODE_FENCE.test(piece) ? VISIBLE_SPAN.exec(piece) : null;
    if (span) {
      const [text] = span;
      const margin = piece.slice(0, span.index);
      const tidied = tidy(text);
      lines.push({
        number: lines.length,
        text,
        tidied,
        plain: foldLetters(tidied),
        gap,
        margin,
        afterCrlf: pieces[index - 1] === '\r\n',
        answers: [],
      });
    }
    gap = span ? 0 : gap + 1;
  }
  return lines;
}

/** Like `trim`, but also takes off invisible marks. */
export function trimVisible(text: string): string {
  return VISIBLE_SPAN.exec(text)?.[0] ?? '';
}

/** Evens out spacing and removes invisible marks. */
export function evenSpacing(text: string): string {
  return (UNEVEN.test(text) ? text.replace(MARK, '').replace(/\s+/g, ' ') : text).trim();
}

/** As much of a text as known wording could match, evenly spaced. */
export function tidy(text: string): string {
  return evenSpacing(text.slice(0, LONGEST_WORDING));
}

export function fold(text: string): string {
  return foldLetters(tidy(text));
}

function foldLetters(text: string): string {
  return text.toLowerCase().replace(/’/g, "'");
}

let slots = 0;

/** Several layouts ask the same thing of a line, so the answer is kept for as long as the line is. */
export function oncePerLine<Answer>(ask: (line: Line) => Answer): (line: Line) => Answer {
  const slot = slots++;
  return (line) => {
    if (line.answers[slot] === undefined) line.answers[slot] = ask(line);
    return line.answers[slot] as Answer;
  };
}
