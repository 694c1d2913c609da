/** A line with something visible on it. */
export interface Line {
  /** Its place in the paste. */
  number: number;
  text: string;
  /** The text as `fold` leaves it, for comparing with known wording. */
  plain: string;
  /** How many blank lines stand above it. */
  gap: number;
  /** What was trimmed from its start: indentation and direction marks carry meaning in exports. */
  margin: string;
  afterCrlf: boolean;
}

const MARKS = '\\u061C\\u200B\\u200E\\u200F\\u202A-\\u202E\\u2060-\\u2069\\uFEFF';
const MARK = new RegExp(`[${MARKS}]`, 'g');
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
      lines.push({
        number: lines.length,
        text,
        plain: fold(text),
        gap,
        margin,
        afterCrlf: pieces[index - 1] === '\r\n',
      });
    }
    gap = span ? 0 : gap + 1;
  }
  return lines;
}

export function isVisible(text: string): boolean {
  return /[^\s\p{Cf}\p{Cc}\p{Cs}]/u.test(text);
}

/** Like `trim`, but also takes off invisible marks. */
export function trimVisible(text: string): string {
  return VISIBLE_SPAN.exec(text)?.[0] ?? '';
}

/** Evens out spacing and removes invisible marks. */
export function tidy(text: string): string {
  return text
    .slice(0, LONGEST_WORDING)
    .replace(MARK, '')
    .replace(/\s{2,}|[^\S ]/g, ' ')
    .trim();
}

export function fold(text: string): string {
  return tidy(text).toLowerCase().replace(/’/g, "'");
}

/** Several layouts ask the same thing of a line, so the answer is kept for as long as the line is. */
export function oncePerLine<Answer>(ask: (line: Line) => Answer): (line: Line) => Answer {
  const answers = new WeakMap<Line, Answer>();
  return (line) => {
    if (!answers.has(line)) answers.set(line, ask(line));
    return answers.get(line) as Answer;
  };
}
