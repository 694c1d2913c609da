import type { Turn } from '../schemas/index.ts';
import { type Bubble, bubblesOf } from './bubbles.ts';
import { frameOf } from './frame.ts';
import { looksLikeChat } from './looksLikeChat.ts';
import { leanOf, middleOf, type RecognisedPage, widthOf } from './page.ts';
import { isLegible, rowsOf, SURE } from './rows.ts';
import { type TextLine, textLinesOf } from './textLines.ts';
import { bodySizeOf } from './typeSize.ts';
import { isNotice } from './wording.ts';

export interface PageReading {
  turns: Turn[];
  name?: string;
}

// In page widths. The match's text starts near the left edge, or after an avatar.
const FURTHEST_LEFT_COLUMN = 0.22;
const RIGHT_COLUMN = 0.86;
const CENTRED = 0.025;
const NARROWEST_WRAPPED_TEXT = 0.4;

/** Where the match's messages start. A wide bubble may lean either way, but its left edge tells. */
function leftColumnOf(bubbles: Bubble[], page: RecognisedPage): number | undefined {
  const starts = bubbles
    .filter((bubble) => bubble.left < page.width * FURTHEST_LEFT_COLUMN)
    .filter(
      (bubble) =>
        leanOf(bubble, page) < 0 || (bubble.lines.length === 1 && bubble.right < page.width * RIGHT_COLUMN),
    )
    .map((bubble) => bubble.left);
  const company = (start: number): number =>
    starts.filter((other) => Math.abs(other - start) < page.width / 100).length;
  return starts.sort((a, b) => company(b) - company(a) || a - b)[0];
}

/** What a photo or a sticker is read as, and also "ok": only its place can tell them apart. */
function isScrap({ text, confidence }: TextLine): boolean {
  return !/[\p{L}\p{N}]{4}/u.test(text) && (confidence < SURE || text.length < 2);
}

/** Undefined for centred text, which is the app speaking, and for scraps on neither side. */
function speakerOf(bubble: Bubble, column: number, page: RecognisedPage): Turn['speaker'] | undefined {
  if (Math.abs(bubble.left - column) < page.width * 0.015) return 'them';
  if (bubble.right < page.width * RIGHT_COLUMN && bubble.lines.every(isScrap)) return undefined;
  const isCentred = bubble.lines.every(
    (line) => Math.abs(leanOf({ ...line, right: line.reach }, page)) < CENTRED,
  );
  if (isCentred && widthOf(bubble) < page.width * NARROWEST_WRAPPED_TEXT) return undefined;
  const startsLeft = bubble.left < Math.max(page.width * FURTHEST_LEFT_COLUMN, column + page.width * 0.07);
  const lean = leanOf(bubble, page);
  return lean < -0.1 || (startsLeft && lean < -CENTRED * 2) ? 'them' : 'me';
}

function isDraft(lowest: Bubble, draftBelow: number, column: number, page: RecognisedPage): boolean {
  // A picture cropped just under the match's last message has no room for an input field.
  const endsCrop =
    Math.abs(lowest.left - column) < page.width * 0.005 && page.height - lowest.bottom < page.width * 0.08;
  return (
    !endsCrop && lowest.left < page.width * 0.3 && lowest.lines.some((line) => middleOf(line) > draftBelow)
  );
}

/** The turns in one picture; none when it shows no chat. */
export function readPage(page: RecognisedPage): PageReading {
  const { rows, name, draftBelow, hasInput } = frameOf(rowsOf(page), page);
  const phrases = rows.flatMap((row) => row.phrases).filter(isLegible);
  // Notices are centred and times start with a digit; neither says how large the messages are.
  const likelyMessages = phrases.filter(
    (phrase) => Math.abs(leanOf(phrase, page)) > CENTRED && !/^\d/.test(phrase.text),
  );
  const bodySize = bodySizeOf(likelyMessages.length > 0 ? likelyMessages : phrases);
  const lines = textLinesOf(rows, bodySize);

  const bubbles = bubblesOf(lines, bodySize, name);
  const column = leftColumnOf(bubbles.slice(0, -1), page) ?? leftColumnOf(bubbles, page) ?? -Infinity;
  const lowest = bubbles.at(-1);
  if (lowest && isDraft(lowest, draftBelow, column, page)) bubbles.pop();
  if (!looksLikeChat({ page, lines, bubbles, hasInput })) return { turns: [] };

  const turns = bubbles.flatMap((bubble) => {
    const speaker = speakerOf(bubble, column, page);
    const text = bubble.lines.map((line) => line.text).join(' ');
    return speaker && !isNotice(text) ? { speaker, text } : [];
  });
  return turns.some(({ text }) => /\p{L}{2}/u.test(text)) ? { turns, name } : { turns: [] };
}
