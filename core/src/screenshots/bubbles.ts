import { type Box, boxAround, middleOf, runsOf } from './page.ts';
import { phraseOf } from './rows.ts';
import { isTime, type TextLine } from './textLines.ts';
import { isQuotedSelf, isQuoteLabel, readsLikeSmallPrint } from './wording.ts';

export interface Bubble extends Box {
  lines: TextLine[];
}

/** Lines of one message are about 1.3 ems apart; the padding of two bubbles adds most of another. */
const WIDEST_PITCH_EMS = 1.78;
/** A line that starts with an emoji seems indented. */
const WIDEST_INDENT_EMS = 2;
const WIDEST_QUOTE_INDENT_EMS = 1.3;
const LONGEST_QUOTE_LINES = 4;

/** Dates, receipts and notices. The shorter a text, the less sure its measured size. */
function isSmallPrint({ text, size }: TextLine, bodySize: number): boolean {
  const share = size / bodySize;
  if (share < 0.7) return true;
  if (share < 0.9 && readsLikeSmallPrint(text)) return true;
  return share < (text.length >= 8 ? 0.87 : 0.8) && text.length >= 4;
}

function wraps(line: TextLine, above: TextLine, bodySize: number): boolean {
  return (
    !above.hasTime &&
    middleOf(line) - middleOf(above) < bodySize * WIDEST_PITCH_EMS &&
    Math.abs(line.left - above.left) < bodySize * WIDEST_INDENT_EMS
  );
}

/** A quote inside a bubble is indented over the reply, and is in smaller type or under its author's name. */
function quoteAbove(reply: TextLine, above: TextLine[], bodySize: number, name?: string): TextLine[] {
  const isAligned = (line: TextLine, upper: TextLine): boolean =>
    wraps(line, upper, bodySize) && Math.abs(line.left - upper.left) < bodySize * 0.2;
  const quote = runsOf(above, isAligned).at(-1);
  const last = quote?.at(-1);
  if (!quote || !last || last.hasTime) return [];

  const indent = (last.left - reply.left) / bodySize;
  if (indent < 0.2 || indent > WIDEST_QUOTE_INDENT_EMS || reply.top - last.bottom > bodySize * 1.6) return [];
  const hasAuthor = quote.length > 1 && (quote[0].text === name || isQuotedSelf(quote[0].text));
  const { text, size } = phraseOf(quote.flatMap((line) => line.words));
  return hasAuthor || (text.length > 10 && size < bodySize * 0.95) ? quote : [];
}

/** Joins wrapped lines, leaving out small print and quoted messages. */
export function bubblesOf(lines: TextLine[], bodySize: number, name?: string): Bubble[] {
  const quoted = new Set(
    lines.flatMap((line, index) =>
      quoteAbove(line, lines.slice(Math.max(0, index - LONGEST_QUOTE_LINES), index), bodySize, name),
    ),
  );
  const blocks = runsOf(
    lines.filter((line) => !quoted.has(line)),
    (line, above) =>
      wraps(line, above, bodySize) &&
      // The last word of a message is too short to be judged by its own size.
      (isSmallPrint(line, bodySize) === isSmallPrint(above, bodySize) ||
        (Math.abs(line.left - above.left) < bodySize * 0.15 &&
          !isTime(line) &&
          line.text.length < 8 &&
          !isSmallPrint(above, bodySize))),
  );
  const followsQuoteLabel = (line: TextLine): boolean => {
    const above = lines[lines.indexOf(line) - 1];
    return above !== undefined && isQuoteLabel(above.text) && above.size < bodySize * 0.93;
  };

  return blocks
    .filter(([first]) => !isSmallPrint(first, bodySize) && !followsQuoteLabel(first))
    .map((block) => ({
      ...boxAround(block),
      right: Math.max(...block.map((line) => line.reach)),
      lines: block,
    }));
}
