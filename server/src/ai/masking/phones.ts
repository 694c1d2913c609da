import { detect, type Detector } from './detector.ts';
import type { Span } from './tokens.ts';
import { CURRENCIES, DIGIT_WORDS } from './wording/contacts.ts';
import { anyOf } from './words.ts';

const { raw } = String;
const DIGIT_GROUP = raw`(?:\(\+?\p{Nd}{1,5}\)|\p{Nd}{1,15})`;
const PHONE_GAP = raw`(?: ?[\p{Pd}/] ?|[. ]|(?<=\))|(?=\())`;
const PHONE = raw`(?<![\p{Nd}$£€¥₹])(?<![$£€¥₹] |\d:(?=\d\d\b))(?:[+＋] ?)?${DIGIT_GROUP}(?:${PHONE_GAP}${DIGIT_GROUP}){0,14}(?!\p{Nd}|(?<!\d{3})(?::\d\d|[ap]m\b))`;

const DATE =
  /(?<![\d./-])(?:[0-3]?\d([./-]) ?[0-3]?\d\1 ?(?:19|20)?\d\d|(?:19|20)\d\d([./-])[01]?\d\2[0-3]?\d)(?![\d]|[./-]\d)/g;
const NOT_A_PHONE = new RegExp(
  `^(?:${[
    raw`(?:(?:19|20)\d\d\D{1,3})+(?:19|20)\d\d`, // years
    raw`[0-2]?\d[.]?[0-5][05] ?\p{Pd} ?[0-2]?\d[.]?[0-5][05]`, // 19.30-21.00
    raw`[1-9]\d?[. ]?\d{3}[. ]?000|[1-9]\d{0,2}(?:[. ]?000){2,3}`, // round amounts
    raw`\d(?:\.\d{3}){2}`, // 1.234.567
    raw`\d{1,6}\.\d\d(?:\D{1,3}\d{1,6}\.\d\d)*`, // decimals
    raw`[1-9]\d?[05]0 ?[\p{Pd}/] ?\d\d00`, // 800-1200
    raw`(?:\d\d?\p{Pd}\d\d? )+\d\d?\p{Pd}\d\d?`, // scores
  ].join('|')})$`,
  'u',
);
const UNIT_AFTER = new RegExp(raw`^ ?(?:[$£€]|${anyOf(CURRENCIES)}\b)(?!\d)`, 'i');

function isPhone(found: string, { index, input }: RegExpExecArray): boolean {
  if (found.length < 7) return false;
  if (found.replace(DATE, '').replace(/\P{Nd}/gu, '').length < 7) return false;
  if (/^[+＋(]/.test(found)) return true;
  const end = index + found.length;
  return !NOT_A_PHONE.test(found) && !UNIT_AFTER.test(input.slice(end, end + 10));
}

const DIGIT_WORD = anyOf(DIGIT_WORDS);
const SPELT_PHONE = raw`\b(?:${DIGIT_WORD}|\d{1,5})(?:[ ,-]{1,2}(?:${DIGIT_WORD}|\d{1,5})){2,14}(?![\p{L}\d]|:\d)`;

function isSpeltPhone(found: string): boolean {
  const spelt = found.match(/\p{L}+/gu) ?? [];
  const digits = found.replace(/\D/g, '').length;
  return new Set(spelt).size >= 2 && spelt.length + digits >= 7;
}

const SPELT_HINT = new RegExp(raw`\b${DIGIT_WORD}[ ,-]{1,2}${DIGIT_WORD}\b`, 'i');

const DETECTORS: Detector[] = [
  {
    kind: 'PHONE',
    hint: /\p{Nd}(?:\P{Nd}{0,3}\p{Nd}){6}/u,
    pattern: new RegExp(PHONE, 'gu'),
    accept: isPhone,
  },
  { kind: 'PHONE', hint: SPELT_HINT, pattern: new RegExp(SPELT_PHONE, 'giu'), accept: isSpeltPhone },
];

/** Numbers in digits or spelt out, but not dates, years, amounts or scores. */
export function findPhones(text: string): Span[] {
  return detect(text, DETECTORS);
}
