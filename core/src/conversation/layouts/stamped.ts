import { MEDIA_TURN } from '../../vocabulary.ts';
import { commonest } from '../groups.ts';
import { cleanLabel } from '../labels.ts';
import { fold, type Line, oncePerLine, trimVisible } from '../lines.ts';
import { DIGIT, hasSeconds, readStamp, type Stamp } from '../stamps.ts';
import { resolveTimes } from '../times.ts';
import { GROUP_EVENT, MEDIA, NOTICE } from '../wording/notices.ts';
import { gather, type Header, type Message, NOBODY } from './gather.ts';
import { isTitle } from './notes.ts';

interface Prefix {
  stamp: Stamp;
  /** All the headers of one export have the same shape. */
  shape: string;
  rest: string;
}

const PREFIXES = [
  /^[[(]([^\])]{4,60})[\])](?:\s{0,3}[-–:](?=\s))?/,
  /^(.{4,60}?)\s[-–—|](?:\s|$)/,
  /^(.{0,40}?\d:\d\d(?::\d\d)?(?:\s?[ap]\.?\s?m\.?)?)[:,]?\s/i,
];
const NAME = /^(.{1,80}?)(?::(?:\s|$|(?=[\u200E\u200F]))|：)/;
const DOCUMENT = /\.(?:pdf|docx?|xlsx?|pptx?|zip) /;
const MOST_NAME_WORDS = 6;
const DIRECTION_MARK = /[\u200E\u200F]/;

/** Reads exports and copies that put a date before each name: `[9/20/26, 8:31 PM] Name: text`. */
export function readStamped(lines: readonly Line[]): Message[] {
  const prefixes = lines.map(readLinePrefix);
  const dated = prefixes.filter((prefix): prefix is Prefix => prefix?.stamp.hasDate === true);
  if (dated.length === 0) return [];
  const shape = commonest(dated, (prefix) => prefix.shape);

  const headers = lines.map((line, index) => {
    const prefix = prefixes[index];
    return prefix && prefix.shape === shape ? readHeader(prefix, line) : null;
  });
  const speakers = new Set(headers.map((header) => header?.stamp?.hasDate && header.label));
  // A time alone opens a message only before a speaker's name: otherwise it is an itinerary.
  const opening = headers.map((header) =>
    header?.stamp?.hasDate || (header?.label && speakers.has(header.label)) ? header : null,
  );

  const messages = gather(lines, withoutQuotedHeaders(opening, lines));
  if (messages.some(({ label }) => label)) return messages;

  // System lines alone are an export only if they open the paste.
  const first = messages[0]?.source;
  const opens = first && lines.slice(0, first.number).every(isTitle);
  return opens && (messages.length === lines.length || /\s[-–]\s/.test(first.text)) ? messages : [];
}

export const readLinePrefix = oncePerLine(({ text }) => readStampPrefix(text));

/** Splits a leading date or time from the rest of a line. */
export function readStampPrefix(text: string): Prefix | null {
  if (!DIGIT.test(text.slice(0, 30))) return null;
  for (const [form, pattern] of PREFIXES.entries()) {
    const [prefix, written] = pattern.exec(text) ?? [];
    if (!prefix || !written) continue;
    const stamp = readStamp(written);
    // With nothing to mark its end, a stamp in unknown words could be the start of any sentence.
    if (!stamp?.clock || (stamp.hasOtherWords && (form === PREFIXES.length - 1 || /: /.test(written))))
      continue;
    const rest = text.slice(prefix.length).trimStart();
    return /^[ap]m$/i.test(rest) ? null : { stamp, shape: `${form} ${hasSeconds(stamp)}`, rest };
  }
  return null;
}

function readHeader({ stamp, rest }: Prefix, line: Line): Header {
  const [head = '', name = ''] = NAME.exec(rest) ?? [];
  const label = cleanLabel(name);
  const hasOpenQuote = label.split(/["“”„«»]/).length % 2 === 0;
  if (label.split(' ').length > MOST_NAME_WORDS || hasOpenQuote || GROUP_EVENT.test(label))
    return { ...NOBODY, stamp };

  const body = rest.slice(head.length).trimStart();
  const text = trimVisible(body);
  if (!hasSeconds(stamp)) return { label, stamp, text };

  // An iPhone export marks what the app wrote, in any language, and marks the line too if it was media.
  const marksLine = DIRECTION_MARK.test(line.margin);
  if (marksLine && DOCUMENT.test(fold(text))) return { label, stamp, text: MEDIA_TURN };
  if (!DIRECTION_MARK.test(body.charAt(0))) return { label, stamp, text };
  const isMedia = MEDIA.test(fold(text)) || (marksLine && !NOTICE.test(fold(text)));
  return isMedia ? { label, stamp, text: MEDIA_TURN } : { ...NOBODY, stamp };
}

/**
 * An iPhone export ends each message with CRLF. A header after a bare LF was pasted into a message
 * if it goes back in time or brings in a third person.
 */
function withoutQuotedHeaders(headers: (Header | null)[], lines: readonly Line[]): (Header | null)[] {
  const first = headers.findIndex(Boolean);
  const isSure = lines.map(({ number, afterCrlf }) => afterCrlf || number === first);
  const isDoubtful = headers.some((header, index) => header && !isSure[index]);
  if (!isDoubtful || !hasSeconds(headers[first]?.stamp) || !lines.some((line) => line.afterCrlf))
    return headers;

  const speakers = new Set(headers.flatMap((header, index) => (isSure[index] && header?.label) || []));
  const times = resolveTimes(headers.map((header) => header?.stamp));
  let latest = '';
  return headers.map((header, index) => {
    const at = times[index] ?? latest;
    if (isSure[index]) latest = at;
    const isStranger = speakers.size > 1 && header?.label && !speakers.has(header.label);
    return at < latest || isStranger ? null : header;
  });
}
