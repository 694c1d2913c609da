import { detect, type Detector } from './detector.ts';
import { isGivenName, looksEveryday } from './lexicon.ts';
import type { Span } from './tokens.ts';
import { AT, DOMAIN_ENDINGS, DOT, IS, MAIL_HOSTS, PLATFORMS } from './wording/contacts.ts';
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

/** E-mail addresses, links and handles. */
export function findContacts(text: string): Span[] {
  return detect(text, DETECTORS);
}
