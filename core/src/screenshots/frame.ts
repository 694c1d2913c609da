import { hasClock } from '../conversation/stamps.ts';
import { leanOf, middleOf, type RecognisedPage, widthOf } from './page.ts';
import { isLegible, type Phrase, type Row } from './rows.ts';
import { isBottomKey, isHeaderLabel, isInputHint, isSendButton, readsLikeSmallPrint } from './wording.ts';

/** The part of a screenshot between the app's header and its input field. */
export interface Frame {
  rows: Row[];
  name?: string;
  /** The lowest text is the user's draft if it reaches below this height. */
  draftBelow: number;
  hasInput: boolean;
}

// Distances are in page widths, which hold across phones and crops as heights do not.
const STATUS_BAR_DEPTH = 0.12;
const NAME_DEPTH = 0.33;
const HEADER_DEPTH = 0.42;
const CROPPED_HEADER_DEPTH = 0.2;
const INPUT_DEPTH = 0.21;
const KEY_ROW_PITCH = 0.14;
const SUGGESTIONS_ABOVE_KEYS = 0.18;
const INPUT_ABOVE_KEYS = 0.33;

const NAME = /\p{L}(?:.*[\p{L}\p{N}])?/u;

const SMALL_LIKE_ITS_CAPITAL = /^[cosuvwxz](?=\p{L}*(?: |$))/u;

/** Tall phones are over twice as high as wide; older ones are 16 to 9. */
export function isWholeScreen({ width, height }: RecognisedPage): boolean {
  return height / width > 1.98 || Math.abs(height / width - 16 / 9) < 0.01;
}

function isStatusBar(row: Row, page: RecognisedPage): boolean {
  if (middleOf(row) > page.width * STATUS_BAR_DEPTH) return false;
  const hasReading = hasClock(row.text) || /\d ?%|\b(?:[45]G|LTE)\b/.test(row.text);
  const hasSentence = row.phrases.some(({ text }) => /\p{L}{2} \p{L}{3}/u.test(text));
  return hasReading && !hasSentence && (isWholeScreen(page) || widthOf(row) > page.width * 0.7);
}

/** The contact's name stands clear of both edges, beside the back button and the avatar or centred. */
function nameIn(row: Row, page: RecognisedPage): Phrase | undefined {
  return row.phrases.find(
    (phrase) =>
      isLegible(phrase) &&
      /\p{L}{2}/u.test(phrase.text) &&
      phrase.words.length <= 4 &&
      phrase.left > page.width * 0.08 &&
      leanOf(phrase, page) < 0.1 &&
      !hasClock(phrase.text) &&
      !isHeaderLabel(phrase.text),
  );
}

/** Without a status bar, a name must not be where a message or a date could be. */
function headsCroppedPicture(name: Phrase, below: Row[], page: RecognisedPage): boolean {
  const isLabelled = below[0]?.phrases.some(({ text }) => isHeaderLabel(text));
  const isInColumn = below.some((row) =>
    row.phrases.some(({ left }) => Math.abs(left - name.left) < 0.2 * name.size),
  );
  const isIndented = name.left > page.width * 0.19 && middleOf(name) < page.width * CROPPED_HEADER_DEPTH;
  return (
    isLabelled ||
    (isIndented && !isInColumn && !readsLikeSmallPrint(name.text) && /^(?:\p{Lu}\S* ?)+\W*$/u.test(name.text))
  );
}

function withoutHeader(all: Row[], page: RecognisedPage): Pick<Frame, 'rows' | 'name'> {
  const rows = all.filter((row) => !isStatusBar(row, page));
  const isInHeader = (row: Row): boolean => middleOf(row) < page.width * HEADER_DEPTH;
  const nameRow = rows.find((row) => middleOf(row) < page.width * NAME_DEPTH && nameIn(row, page));
  const name = nameRow && nameIn(nameRow, page);
  if (!name) return { rows };

  const below = rows.filter((row) => row !== nameRow && middleOf(row) > name.bottom);
  if (rows.length === all.length && !headsCroppedPicture(name, below, page)) return { rows };
  const isLabel = (row: Row): boolean =>
    row.phrases.some(
      (phrase) =>
        isHeaderLabel(phrase.text) ||
        (Math.abs(phrase.left - name.left) < name.size / 2 && phrase.top - name.bottom < name.size * 0.8),
    );
  const header = below.filter((row) => isInHeader(row) && isLabel(row)).at(-1) ?? name;
  return {
    rows: below.filter((row) => middleOf(row) > header.bottom),
    name: NAME.exec(name.text)?.[0].replace(SMALL_LIKE_ITS_CAPITAL, (letter) => letter.toUpperCase()),
  };
}

/** A few characters spread thinly over the whole width, in any alphabet. */
function isKeyRow(row: Row, page: RecognisedPage): boolean {
  const keys = row.text.replace(/\s/g, '').length;
  const gaps = row.phrases.slice(1).map((phrase, index) => phrase.left - (row.phrases[index]?.right ?? 0));
  return (
    keys >= 6 && keys <= 14 && widthOf(row) > page.width * 0.7 && gaps.every((gap) => gap < page.width * 0.25)
  );
}

/** The height of the top row of keys. Recognisers skip lone letters at will, so the space bar also tells. */
function topKeysOf(rows: Row[], page: RecognisedPage): number | undefined {
  const low = rows.filter((row) => middleOf(row) > page.height - page.width * 0.9);
  const bottomKeys = low.filter(({ phrases }) => phrases.filter(({ text }) => isBottomKey(text)).length > 1);
  const heights = [
    ...low.filter((row) => isKeyRow(row, page) && !hasClock(row.text)).map(middleOf),
    ...bottomKeys.map((row) => middleOf(row) - page.width * KEY_ROW_PITCH * 3),
  ];
  return heights.length > 0 ? Math.min(...heights) : undefined;
}

function withoutInput(all: Row[], page: RecognisedPage): Omit<Frame, 'name'> {
  const keys = topKeysOf(all, page);
  const isKeyboard = (row: Row): boolean => {
    const above = ((keys ?? Infinity) - middleOf(row)) / page.width;
    const hasMiddleWord = row.phrases.some((phrase) => Math.abs(leanOf(phrase, page)) < 0.06);
    return above < KEY_ROW_PITCH / 2 || (above < SUGGESTIONS_ABOVE_KEYS && hasMiddleWord);
  };
  const rows = all.filter((row) => !isKeyboard(row));
  const inputTop = keys ? keys - page.width * INPUT_ABOVE_KEYS : page.height - page.width * INPUT_DEPTH;
  const low = rows.filter((row) => middleOf(row) > inputTop);

  const hint = low.find(({ phrases }) =>
    phrases.some(({ text }) => isInputHint(text) && !isSendButton(text)),
  );
  if (hint) return { rows: rows.slice(0, rows.indexOf(hint)), draftBelow: Infinity, hasInput: true };
  const canSend = low.some((row) => row.phrases.slice(1).some(({ text }) => isSendButton(text)));
  const hasInput = keys !== undefined || canSend;
  return { rows, draftBelow: hasInput || isWholeScreen(page) ? inputTop : Infinity, hasInput };
}

export function frameOf(rows: Row[], page: RecognisedPage): Frame {
  const { rows: belowHeader, name } = withoutHeader(rows, page);
  return { ...withoutInput(belowHeader, page), name };
}
