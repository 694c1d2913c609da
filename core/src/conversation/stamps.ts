import { fold } from './lines.ts';
import { AFTER_NOON, BEFORE_NOON, CONNECTOR, DAY, DAY_OR_NAME, MONTHS } from './wording/calendar.ts';

/** A date, a time or both, as written. The order of `numbers` is settled later, for the whole paste. */
export interface Stamp {
  numbers: number[];
  /** Set where the month was a word. */
  month?: number;
  /** What stood between the numbers. */
  separator?: string;
  clock?: { hour: number; minute: number; second?: number };
  hasDate: boolean;
  /** It names a weekday, today or yesterday. */
  hasDay: boolean;
  /** It holds words of a language that we lack, which might mean "afternoon". */
  hasOtherWords: boolean;
}

const LONGEST_STAMP = 60;
const MOST_OTHER_WORDS = 3;

/** Latin, Greek and Cyrillic dates have no digits or date marks of their own. */
const OTHER_SCRIPT = /[\u0660-\uFFFF]/;
/** Arabic, Persian, Devanagari, Bengali, Thai and full-width digits. */
const OTHER_DIGIT = /[٠-٩۰-۹०-९০-৯๐-๙０-９]/g;
export const DIGIT = new RegExp(`\\d|${OTHER_DIGIT.source}`);
const DIGIT_ZEROS = [0xff10, 0xe50, 0x9e6, 0x966, 0x6f0, 0x660];

const STAMP_CHARACTERS = /^[\p{L}\p{M}\d ,.،/:'·•()–-]+$/u;
const CLOCK = /(?<!\d)([01]?\d|2[0-4])(?::| ?h ?)([0-5]\d)(?::([0-5]\d))?(?!\d)/;
/** The last one wins, since a dotted date may stand before it. */
const DOTTED_CLOCK =
  /(?<![\d./-])([01]?\d|2[0-4])\.([0-5]\d)(?:\.([0-5]\d))?(?![\d./-])(?!.* \d\d?\.\d\d(?:\.\d\d)?(?![\d.]))/;
const WORD = /\p{L}[\p{L}\p{M}']*/gu;

/** Reads text that is a date or a time and nothing else. */
export function readStamp(text: string): Stamp | null {
  if (text.length > LONGEST_STAMP) return null;
  if (!DIGIT.test(text) && !DAY.test(text.toLowerCase().replace(/:$/, ''))) return null;
  const plain = standardise(text);
  if (!STAMP_CHARACTERS.test(plain)) return null;

  const time = CLOCK.exec(plain) ?? (plain.includes(' ') ? DOTTED_CLOCK.exec(plain) : null);
  const rest = time ? `${plain.slice(0, time.index)} ${plain.slice(time.index + time[0].length)}` : plain;
  const words = rest.match(WORD) ?? [];
  const notTimeWords = words.filter((word) => !isTimeWord(word));
  const notDayWords = notTimeWords.filter((word) => !DAY.test(word));
  const otherWords = notDayWords.filter((word) => !MONTHS.has(word)).length;
  if (otherWords > (time ? MOST_OTHER_WORDS : 0)) return null;

  const numbers = (rest.match(/\d+/g) ?? []).map(Number);
  // The last, because "mar" before a date is a Tuesday in three languages.
  const month = MONTHS.get(words.filter((word) => MONTHS.has(word)).pop() ?? '');
  const separator = /\d ?([./-]) ?\d/.exec(rest)?.[1];
  const hasDate = numbers.length <= 3 && Boolean(month ? numbers.length : separator);
  const hasDay = notDayWords.length < notTimeWords.length;
  // Without a date, "May 7:30" is a person and a time.
  const hasStrayParts = numbers.length > 0 || notDayWords.length > 0;
  if (!hasDate && (hasStrayParts || !(time || hasDay))) return null;

  const clock = time ? readClock(time, words) : undefined;
  return { numbers, month, separator, clock, hasDate, hasDay, hasOtherWords: otherWords > 0 };
}

/** Whether a time might stand anywhere in the text. */
export function hasClock(text: string): boolean {
  return /\d[:.]\d\d/.test(text);
}

export function hasSeconds(stamp: Stamp | null | undefined): boolean {
  return stamp?.clock?.second !== undefined;
}

export function hasYear({ numbers, month }: Stamp): boolean {
  return numbers.length >= (month ? 2 : 3);
}

function standardise(text: string): string {
  const plain = fold(text)
    .replace(DAY_OR_NAME, '')
    .replace(/([apπμ])\. ?([mμ])\.?/, '$1$2');
  if (!OTHER_SCRIPT.test(plain)) return plain;
  return plain
    .replace(OTHER_DIGIT, (digit) => {
      const code = digit.charCodeAt(0);
      return String(code - (DIGIT_ZEROS.find((zero) => zero <= code) ?? code));
    })
    .replace(/(\d)[年月년월] ?/g, '$1-')
    .replace(/(\d)[日일]/, '$1 ')
    .replace(/[上下]午|晚上|午[前後]/, ' $&');
}

function isTimeWord(word: string): boolean {
  return AFTER_NOON.has(word) || BEFORE_NOON.has(word) || CONNECTOR.has(word);
}

function readClock([, hours, minutes, seconds]: RegExpExecArray, words: string[]): Stamp['clock'] {
  let hour = Number(hours);
  if (hour < 12 && words.some((word) => AFTER_NOON.has(word))) hour += 12;
  else if (hour === 12 && words.some((word) => BEFORE_NOON.has(word))) hour = 0;
  return { hour, minute: Number(minutes), second: seconds === undefined ? undefined : Number(seconds) };
}
