import { detect, type Detector } from './detector.ts';
import { isGivenName, looksEveryday } from './lexicon.ts';
import type { Span } from './tokens.ts';
import {
  AT,
  CURRENCIES,
  DIGIT_WORDS,
  DOMAIN_ENDINGS,
  DOT,
  IS,
  MAIL_HOSTS,
  PLATFORMS,
} from './wording/contacts.ts';
import { anyOf, fold, UNSPACED } from './words.ts';

const { raw } = String;
const ALNUM = raw`[[\p{L}\p{M}\p{N}]--[${UNSPACED}]]`;
const HANDLE = raw`[${ALNUM}_](?:[${ALNUM}_.\-]{0,38}[${ALNUM}_])?(?:#\d{4})?`;

const EMAIL = raw`(?<!${ALNUM})[${ALNUM}_][${ALNUM}_.%+'\-]{0,63}[@＠]${ALNUM}[${ALNUM}\-]{0,62}(?:\.[${ALNUM}\-]{1,63}){1,5}`;

const SAID_AT = raw`(?: ?[(\[]${anyOf(AT)}[)\]] ?| ${anyOf(AT)} | ?@ ?)`;
const SAID_DOT = raw`(?: ?[(\[]${anyOf(DOT)}[)\]] ?| ${anyOf(DOT)} | underscore | \. |\.)`;
const SPELT_EMAIL =
  raw`(?<![\w.+-])[\w+-]{1,40}(?:${SAID_DOT}[\w+-]{1,40}){0,3}${SAID_AT}` +
  raw`(?:[\w-]{2,40}(?:${SAID_DOT}(?:${anyOf(DOMAIN_ENDINGS)}|es|it)\b){1,2}|${anyOf(MAIL_HOSTS)}\b)`;

const MAIL_HOST = new RegExp(`^${anyOf(MAIL_HOSTS)}`, 'i');

const PATH = raw`[^\s<>"“”${UNSPACED}]*[^\s<>"“”'’.,;:!?)\]\p{Extended_Pictographic}${UNSPACED}]`;
const HOST = raw`(?<![\w.@-])(?:[a-z\d][\w-]{0,62}\.){1,4}`;
const LINK = raw`\b(?:https?://|www\.)${PATH}|${HOST}(?:[a-z]{2,10}/${PATH}|${anyOf(DOMAIN_ENDINGS)}(?![\p{L}\d'’]))`;

const DIGIT_GROUP = raw`(?:\(\+?\p{Nd}{1,5}\)|\p{Nd}{1,15})`;
const PHONE_GAP = raw`(?:\p{Zs}?[\p{Pd}/]\p{Zs}?|\.|\p{Zs}{1,2}|(?<=\))|(?=\())`;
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

const PLATFORM = anyOf(PLATFORMS);
const HANDLE_AFTER_PLATFORM = raw`\b(?:${PLATFORM}|my @)(?: (?:name|id|tag|handle|username))?(?<link> ?[:=→] ?|['’]?s | ${anyOf(IS)}:? |(?:[?,]| -)? (?:(?:it['’]?s|i['’]?m|at|as|@) )?)(?!${PLATFORM}\b)(?<secret>\$?${HANDLE})`;
const HANDLE_BEFORE_PLATFORM = raw`(?<![\w.\-])(?<claim>(?:it['’]?s|i['’]?m) )?(?<secret>\w[\w.\-]{2,38}) (?:on|en|no|sur|auf|su|op) ${PLATFORM}\b`;
/** "find me on facebook, Kit Marlowe" */
const PROFILE_NAME = raw`\b(?:me(?: up)?|i['’]?m) on ${PLATFORM}(?:[,:]| -| as| under) (?<secret>\p{L}{2,20} \p{L}{2,30})`;

/** Letters joined by digits, dots or underscores, as no word or time is. */
function isHandleShaped(found: string): boolean {
  return (
    /\p{L}.*[_\d]|_\p{L}|\p{L}{2}\.\p{L}|\p{L}\.\p{L}{2}|^\$\p{L}/u.test(found) && !/^\d+h\d/.test(found)
  );
}

/** A plain "at" is not enough: "look at booking.com", "i work at outlook". */
function isSpeltEmail(found: string): boolean {
  const [, mailbox, host = ''] = /^(\S+) at (\S+)$/i.exec(found) ?? [];
  if (mailbox === undefined || isHandleShaped(mailbox) || isGivenName(fold(mailbox))) return true;
  return MAIL_HOST.test(host) && !looksEveryday(fold(mailbox));
}

function isHandleAfterPlatform(found: string, { groups, index, input, 0: whole }: RegExpExecArray): boolean {
  if (isHandleShaped(found)) return true;
  if (/^[$\d]/.test(found) || found.length < 4 || groups?.link?.trim() === '') return false;
  const end = index + whole.length;
  const endsClause = !/^ (?!if\b|btw\b|lol\b|add\b|and\b|but\b)\p{L}/u.test(input.slice(end, end + 6));
  return endsClause && !looksEveryday(fold(found));
}

const SPELT_HINT = new RegExp(raw`\b${DIGIT_WORD}[ ,-]{1,2}${DIGIT_WORD}\b`, 'i');
const PLATFORM_HINT = new RegExp(raw`\b${PLATFORM}s?\b|my @`, 'i');

const DETECTORS: Detector[] = [
  {
    kind: 'EMAIL',
    hint: /[@＠]/,
    pattern: new RegExp(EMAIL, 'gv'),
    accept: (found) => /\.\p{L}{2}/u.test(found),
  },
  {
    kind: 'EMAIL',
    hint: new RegExp(raw`\b${anyOf(DOT)}\b|[(\[]at[)\]]| @ |${anyOf(MAIL_HOSTS)}| at \w+\.\w`, 'i'),
    pattern: new RegExp(SPELT_EMAIL, 'gi'),
    accept: isSpeltEmail,
  },
  { kind: 'LINK', hint: /\.[a-z]{2}|:\/\//i, pattern: new RegExp(LINK, 'giu') },
  {
    kind: 'PHONE',
    hint: /\p{Nd}(?:\P{Nd}{0,3}\p{Nd}){6}/u,
    pattern: new RegExp(PHONE, 'gu'),
    accept: isPhone,
  },
  { kind: 'PHONE', hint: SPELT_HINT, pattern: new RegExp(SPELT_PHONE, 'giu'), accept: isSpeltPhone },
  {
    kind: 'HANDLE',
    hint: /[@＠]|u\//,
    pattern: new RegExp(raw`(?:[@＠]|\bu/(?=\w{4}))${HANDLE}`, 'gv'),
    accept: (found) => !/^.(?:\d{1,4}(?:[.h-]\d\d?)?(?:[ap]m|h|ish)?|home|work)$/i.test(found),
  },
  {
    kind: 'HANDLE',
    hint: /_|#\d{4}/,
    pattern: /(?<![\w.])(?:[a-z\d][a-z\d.]{0,30}_[\w.]{0,30}\w|[a-z][\w.]{1,30}#\d{4})/gi,
    accept: (found) => /[a-z]{2}/i.test(found),
  },
  // "kaylee22" needs no platform beside it: the question may be in another message.
  {
    kind: 'HANDLE',
    hint: /[a-z]{4}\d\d/i,
    pattern: /(?<![\w.])[a-z][a-z.]{2,28}[a-z]\d{2,4}\b(?![:.]\d)/gi,
    accept: (found) => {
      const letters = fold(found.replace(/\d+$/, ''));
      return !/.[A-Z]/.test(found) && (isGivenName(letters) || !looksEveryday(letters));
    },
  },
  {
    kind: 'HANDLE',
    hint: PLATFORM_HINT,
    pattern: new RegExp(HANDLE_AFTER_PLATFORM, 'giv'),
    accept: isHandleAfterPlatform,
  },
  {
    kind: 'HANDLE',
    hint: PLATFORM_HINT,
    pattern: new RegExp(PROFILE_NAME, 'giu'),
    accept: (found) => /^\p{Lu}\p{Ll}+ \p{Lu}\p{Ll}/u.test(found),
  },
  {
    kind: 'HANDLE',
    hint: PLATFORM_HINT,
    pattern: new RegExp(HANDLE_BEFORE_PLATFORM, 'gi'),
    accept: (found, { groups }) =>
      isHandleShaped(found) || (groups?.claim !== undefined && !looksEveryday(fold(found))),
  },
];

/** Phones, e-mail addresses, links and handles. */
export function findContacts(text: string): Span[] {
  return detect(text, DETECTORS);
}
