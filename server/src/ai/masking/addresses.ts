import { detect, type Detector } from './detector.ts';
import type { Span } from './tokens.ts';
import {
  LEADING_STREET_TYPES,
  LOOSE_STREET_TYPES,
  NOT_STREET_NAMES,
  RESIDENCE,
  STREET_ENDINGS,
  STREET_TYPES,
  UNITS,
} from './wording/contacts.ts';
import { anyOf } from './words.ts';

// A street without a house number is a place to meet, and stays.

const { raw } = String;
const START = raw`(?<![\p{L}\d])`;
const END = raw`(?![\p{L}\d])`;
const NUMBER = raw`(?<![\p{L}\d$£€]|\d[:.,])\d{1,5}(?:[/-]\d{1,4})?[a-z]?`;
const NOT_A_TIME = raw`(?![:.,h]\d| ?(?:[ap]m|h|uhr|uur|horas?|min\p{L}*|euros?|€)${END})`;
const NUMBER_AFTER = raw`,? (?:n[º°or]?\.?:? ?|número |#)?\d{1,4}(?!h)[a-z]?(?:[/-]\d{1,4})?${END}${NOT_A_TIME}`;
const NAME_WORD = raw`[\p{L}][\p{L}'’.-]{0,24}`;

const ENGLISH_NAME = raw`(?: (?!${anyOf(NOT_STREET_NAMES)} )(?:${NAME_WORD}|\d{1,3}(?:st|nd|rd|th))){1,3}`;
const ANY_TYPE = anyOf(STREET_TYPES + LOOSE_STREET_TYPES);
const LEADING_TYPE = anyOf(LEADING_STREET_TYPES);
const LINKING_WORDS = raw`(?: (?:de|du|des|del|la|le|les|los|las)(?= )){0,2}`;

/** Says that the number after it is a time or a date: "a las 8", "um 8". */
const TIME_WORD = / (?:à|às|as|a|a las|alle|um|om|o|at|vers|sobre las|el|dia|le),? \d+$/i;

const FRENCH_TYPE = raw`(?:[Rr]ue|[Aa]venue|av\.|[Bb]oulevard|bd|[Ii]mpasse|[Aa]llée|[Cc]hemin|[Qq]uai|[Pp]lace(?= d[eu]| \p{Lu}))`;
const ENDING_HINT = raw`${anyOf(STREET_ENDINGS)},? [n#\d]`;

const address = (hint: string, source: string, accept?: Detector['accept']): Detector => ({
  kind: 'ADDRESS',
  hint: new RegExp(hint, 'i'),
  pattern: new RegExp(source, 'giu'),
  accept,
});

const DETECTORS: Detector[] = [
  address(
    raw` ${anyOf(STREET_TYPES)}\b`,
    raw`${NUMBER},?${ENGLISH_NAME} ${anyOf(STREET_TYPES)}${END}(?! (?:trip|food|art)\b)`,
  ),
  address(
    raw` ${ANY_TYPE}\b`,
    raw`${NUMBER}${ENGLISH_NAME} ${ANY_TYPE}${END}`,
    (found) => !/ \p{Ll}/u.test(found),
  ),
  address(
    raw`${anyOf(RESIDENCE)} \d`,
    raw`\b${anyOf(RESIDENCE)} (?<secret>${NUMBER}${ENGLISH_NAME} ${ANY_TYPE})${END}`,
  ),
  // "12 rue des Trois Frères": past its first word, only capitals show where the name ends.
  {
    kind: 'ADDRESS',
    hint: new RegExp(` ${FRENCH_TYPE} `, 'u'),
    pattern: new RegExp(
      raw`${NUMBER}(?: bis| ter)?,? ${FRENCH_TYPE}` +
        raw`${LINKING_WORDS} \p{L}[\p{L}'’-]{0,30}(?:${LINKING_WORDS} \p{Lu}[\p{L}'’-]{0,24}){0,3}`,
      'gu',
    ),
  },
  address(
    raw`(?<![a-z])(?:${LEADING_TYPE}|via) `,
    raw`${START}(?:${LEADING_TYPE}|via)(?: ${NAME_WORD}){1,5}${NUMBER_AFTER}(?:, ?\d{1,2}[º°ª] ?[a-z]?${END})?`,
    (found) =>
      !TIME_WORD.test(found) &&
      !/^(?:via|avenue|boulevard|plaza) (?:\p{Ll}+ (?:in|on|for|by|the) |the )/u.test(found),
  ),
  address(ENDING_HINT, raw`${START}[\p{L}-]{3,30}${anyOf(STREET_ENDINGS)}${NUMBER_AFTER}`),
  address(ENDING_HINT, raw`${START}[\p{L}-]{3,30} ${anyOf(STREET_ENDINGS)}${NUMBER_AFTER}`, (found) =>
    /^\p{Lu}\S+ \p{Lu}| stra?/u.test(found),
  ),
  address(
    raw`${anyOf(UNITS)} ?#?\d`,
    raw`${START}${anyOf(UNITS)} ?#?\d{1,4}[a-z]?${END}${NOT_A_TIME}(?! (?:years?|months?|days?)\b)`,
  ),
  address(
    raw`box \d|broadway`,
    raw`\b(?:p\.? ?o\.? box \d{1,6}|${NUMBER} broadway(?! (?:shows?|tickets?)))\b`,
  ),
  // "Am Alten Hafen 3, 28195 Bremen": the postcode gives it away.
  address(raw`, \d{5} `, raw`${START}(?:${NAME_WORD} ){1,3}\d{1,3}[a-z]?, \d{5}(?= \p{L})`),
  // British and Canadian postcodes come down to a few doors.
  address(
    raw`\d[a-z]? \d[a-z]`,
    raw`\b(?:[a-z]{1,2}\d[a-z\d]? \d(?![ap]m|st|nd|rd|th)[a-z]{2}|[a-z]\d[a-z] \d[a-z]\d)\b`,
  ),
];

export function findAddresses(text: string): Span[] {
  return /\d/.test(text) ? detect(text, DETECTORS) : [];
}
