import { type Box, boxAround, middleOf, runsOf } from './page.ts';
import { isTime, type TextLine } from './textLines.ts';
import { QUOTE_LABEL, QUOTED_SELF } from './wording.ts';

export interface Bubble extends Box {
  lines: TextLine[];
}

/** Lines of one message are about 1.3 ems apart; the padding of two bubbles adds most of another. */
const WIDEST_PITCH_EMS = 1.78;
/** A line that starts with an emoji seems indented. */
const WIDEST_INDENT_EMS = 2;

/** Dates, receipts and notices. The shorter a text, the less sure its measured size. */
export function isSmallPrint(line: TextLine, bodySize: number): boolean {
  const limit = isTime(line) || line.text.length >= 8 ? 0.87 : line.text.length >= 4 ? 0.83 : 0.7;
  return line.size < bodySize * limit;
}

function wraps(line: TextLine, above: TextLine, bodySize: number): boolean {
  return (
    !above.hasTime &&
    middleOf(line) - middleOf(above) < bodySize * WIDEST_PITCH_EMS &&
    Math.abs(line.left - above.left) < bodySize * WIDEST_INDENT_EMS
  );
}

/** A quote inside a bubble is its author's name and some lines, indented over the reply. */
function quoteAt(lines: TextLine[], index: number, bodySize: number, name?: string): TextLine[] {
  const [author, ...below] = lines.slice(index, index + 5);
  if (!author || author.words.length > 4 || author.hasTime) return [];
  const replyAt = below.findIndex((line) => Math.abs(line.left - author.left) > bodySize * 0.2);
  const reply = below[replyAt];
  const quoted = below.slice(0, replyAt);
  const last = quoted.at(-1);
  if (!reply || !last || !quoted.every((line, at) => wraps(line, quoted[at - 1] ?? author, bodySize)))
    return [];

  const indent = (author.left - reply.left) / bodySize;
  const isAbove = indent > 0 && indent < WIDEST_INDENT_EMS && reply.top - last.bottom < bodySize * 1.6;
  const isAuthor = author.text === name || QUOTED_SELF.test(author.text) || last.size < bodySize * 0.95;
  return isAbove && isAuthor ? [author, ...quoted] : [];
}

/** Joins wrapped lines, leaving out small print and quoted messages. */
export function bubblesOf(lines: TextLine[], bodySize: number, name?: string): Bubble[] {
  const quoted = new Set(lines.flatMap((_, index) => quoteAt(lines, index, bodySize, name)));
  const blocks = runsOf(
    lines.filter((line) => !quoted.has(line)),
    (line, above) =>
      wraps(line, above, bodySize) &&
      // The last word of a message is too short to be judged by its own size.
      (isSmallPrint(line, bodySize) === isSmallPrint(above, bodySize) ||
        (Math.abs(line.left - above.left) < bodySize * 0.15 &&
          !isTime(line) &&
          !isSmallPrint(above, bodySize))),
  );
  const isQuoteLabel = (block?: TextLine[]): boolean =>
    block?.some((line) => QUOTE_LABEL.test(line.text) && line.size < bodySize * 0.93) ?? false;

  return blocks
    .filter((block, index) => !isSmallPrint(block[0], bodySize) && !isQuoteLabel(blocks[index - 1]))
    .map((block) => ({
      ...boxAround(block),
      right: Math.max(...block.map((line) => line.reach)),
      lines: block,
    }));
}
