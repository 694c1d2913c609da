import { MEDIA_TURN } from '../../vocabulary.ts';
import { cleanLabel, couldBeName, isCapitalised, knownSpeakers, pronounOf, speakerKey } from '../labels.ts';
import type { Line } from '../lines.ts';
import { isScreenText, readDateLine } from '../screenText.ts';
import type { KnownNames } from '../types.ts';
import { QUOTE_HEAD, REPLIED, YOU_SENT } from '../wording/labels.ts';
import { PROFILE_CARD, SENT_MEDIA } from '../wording/notices.ts';
import { gather, type Header, type Message } from './gather.ts';
import { isTitle } from './notes.ts';
import { choosePeople, type Row } from './people.ts';

const LONGEST_NAME_LINE = 90;
const LONGEST_USUAL_RUN = 6;
const MOST_LINES_ABOVE = 3;
const MOST_PROFILE_LINES = 8;
const ENGLISH_PRONOUN = /^(?:me|you|her|him|them)$/i;
const EMOJI_OR_COUNT = /^(?:\p{Extended_Pictographic}[^\p{L}\p{N}]{0,8})?\d?$/u;

/** Reads Messenger, Instagram and Snapchat: a bare name on one line, then what that person wrote. */
export function readNameLines(pasted: readonly Line[], names: KnownNames): Message[] {
  const lines = withoutQuotes(withoutProfile(pasted));
  const isKnown = knownSpeakers(names);
  const hasCapitals = lines.some(({ text }) => /^(?:M[Ee]|You sent)$/.test(text));
  const rows = lines.map((line) => readRow(line, isKnown, hasCapitals));
  const headers = placeHeaders(rows, choosePeople(rows));
  if (!shapePaste(headers, lines)) return [];

  // Snapchat names a run of messages once. The others name each, and copy a reaction as a line below it.
  const namesEveryBubble = lines.some(({ plain }) => YOU_SENT.test(plain) || plain === 'enter');
  const messages = gather(lines, headers, {
    isNoise: (line) => isScreenText(line) || (namesEveryBubble && EMOJI_OR_COUNT.test(line.plain)),
    startsBubble: () => !namesEveryBubble,
  }).filter((message) => message.lines.length > 0);

  const isTwoSided = messages.some(({ label }) => label !== messages[0]?.label);
  return isTwoSided || isOneSided(messages, headers, rows) ? messages : [];
}

/** Among many bare lines, "me" or "love it" is bound to stand alone now and then. Names start early and recur. */
function shapePaste(headers: readonly (Header | null)[], lines: readonly Line[]): boolean {
  const start = headers.findIndex(Boolean);
  const written = lines.filter((line) => !isScreenText(line)).length;
  if (start < 0 || headers.filter(Boolean).length * LONGEST_USUAL_RUN < written) return false;
  const above = lines.slice(0, start).filter((line) => !isScreenText(line) && !isTitle(line)).length;
  return (
    above === 0 ||
    (above <= MOST_LINES_ABOVE && headers.some((header) => header && /^\p{Lu}/u.test(header.label)))
  );
}

function readRow(line: Line, isKnown: (label: string) => boolean, hasCapitals: boolean): Row {
  const row = { isScreen: isScreenText(line), endsBubble: line.plain === 'enter', isSure: false };
  if (row.isScreen || line.text.length > LONGEST_NAME_LINE) return row;

  const sender = SENT_MEDIA.exec(line.tidied)?.[1];
  const actor = sender ?? REPLIED.exec(line.tidied)?.[1];
  const label = cleanLabel(actor ?? line.tidied);
  if (!couldBeName(label) || !/[\p{L}\d]/u.test(label) || /^i\b/i.test(label)) return row;

  // "yo" is a greeting, and so is "you" in a chat whose labels have capitals.
  const isLabelSpelling =
    label === label.toUpperCase() || (ENGLISH_PRONOUN.test(label) && (isCapitalised(label) || !hasCapitals));
  if (pronounOf(label) && !isLabelSpelling && !actor) return row;

  const isSure = isKnown(label) || (actor !== undefined && isCapitalised(label));
  return {
    isScreen: false,
    endsBubble: false,
    isSure,
    header: sender ? { label, text: MEDIA_TURN } : { label },
  };
}

function placeHeaders(rows: readonly Row[], people: Map<string, string>): (Header | null)[] {
  const headers: (Header | null)[] = [];
  for (const [index, { header }] of rows.entries()) {
    const label = header && people.get(speakerKey(header.label));
    const above = headers[index - 1];
    // Under a name comes its message, even if that is a name too; but apps repeat a name, and put one on top.
    const isRepeat = above?.label === label && !pronounOf(label ?? '');
    const isMessage = above && !above.text && !isRepeat && index > 1;
    headers.push(label && !isMessage ? { ...header, label } : null);
  }
  return headers;
}

/** One name above many lines may be the title of a chat between two, and a lone "me" may be an answer. */
function isOneSided(messages: Message[], headers: readonly (Header | null)[], rows: readonly Row[]): boolean {
  const label = messages[0]?.label ?? '';
  const start = headers.findIndex(Boolean);
  const count = headers.filter(Boolean).length;
  if (!rows.slice(0, start).every(({ isScreen }) => isScreen)) return false;
  if (pronounOf(label)) return count > 1 || (/^(?:me|you)$/i.test(label) && isCapitalised(label));
  return count > 1 && count >= messages.length && (Boolean(rows[start]?.isSure) || /^\p{Lu}/u.test(label));
}

/** Takes out the match's home town and job, which stand above the chat's first date. */
function withoutProfile(lines: readonly Line[]): readonly Line[] {
  const top = lines.slice(0, MOST_PROFILE_LINES);
  const card = top.findIndex(({ plain }) => PROFILE_CARD.test(plain));
  if (card < 0) return lines;
  const start = top.findIndex(
    (line, index) => index > card && (readDateLine(line) ?? YOU_SENT.test(line.plain)),
  );
  return lines.slice(Math.max(start, card + 1));
}

/** Takes out the earlier message that is shown above a reply to it. */
function withoutQuotes(lines: readonly Line[]): Line[] {
  const seen = new Set<string>();
  return lines.filter(({ plain }, index) => {
    const above = lines[index - 1]?.plain ?? '';
    const followsHead = QUOTE_HEAD.test(above) && above.endsWith(':');
    const isQuote = QUOTE_HEAD.test(plain) || followsHead || (seen.has(plain) && REPLIED.test(above));
    seen.add(plain);
    return !isQuote;
  });
}
