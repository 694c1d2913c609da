import { hasClock } from '../conversation/stamps.ts';
import type { Bubble } from './bubbles.ts';
import { isWholeScreen } from './frame.ts';
import { leanOf, type RecognisedPage, widthOf } from './page.ts';
import type { TextLine } from './textLines.ts';
import { readsLikeSmallPrint } from './wording.ts';

interface Layout {
  page: RecognisedPage;
  lines: TextLine[];
  bubbles: Bubble[];
  hasInput: boolean;
}

// In page widths.
const WIDEST_BUBBLE_TEXT = 0.84;
const WIDEST_GAP_BEFORE_TIME = 0.45;
const CLEARLY_RIGHT = 0.05;

/** Articles fill the width, and settings pair labels with values. */
function isDocument({ page, lines }: Layout): boolean {
  const odd = lines.filter((line) => line.hasNeighbour || widthOf(line) > page.width * WIDEST_BUBBLE_TEXT);
  return odd.length > 1 && odd.length > lines.length / 4;
}

/** A list of chats has each name at the left and its time at the far right. */
function isInbox({ page, bubbles }: Layout): boolean {
  const entries = bubbles.filter(
    ({ lines: [first] }) => first && first.reach - first.right > page.width * WIDEST_GAP_BEFORE_TIME,
  );
  return entries.length > 2 && entries.length > bubbles.length / 2;
}

/** Text down the left alone could be any list, unless the user cropped to it or something else says chat. */
export function looksLikeChat(layout: Layout): boolean {
  const { page, lines, bubbles, hasInput } = layout;
  if (isDocument(layout) || isInbox(layout)) return false;
  return (
    hasInput ||
    !isWholeScreen(page) ||
    bubbles.some((bubble) => leanOf(bubble, page) > CLEARLY_RIGHT) ||
    lines.some(({ hasTime, text }) => hasTime || (hasClock(text) && readsLikeSmallPrint(text)))
  );
}
