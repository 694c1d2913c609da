import { MEDIA_TURN } from '../../vocabulary.ts';
import { cleanLabel } from '../labels.ts';
import { fold, type Line, trimVisible } from '../lines.ts';
import { hasSeconds, readStamp, type Stamp } from '../stamps.ts';
import { GROUP_EVENT, MEDIA, NOTICE } from '../wording/notices.ts';
import { commonest, gather, type Header, type Message } from './gather.ts';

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
const MOST_NAME_WORDS = 6;
const DIRECTION_MARK = /[\u200E\u200F]/;
/** The share of headers after a CRLF that shows a paste has kept an export's own line endings. */
const MOSTLY = 2 / 3;

/** Reads exports and copies that put a date before each name: `[9/20/26, 8:31 PM] Name: text`. */
export function readStamped(lines: readonly Line[]): Message[] {
  const prefixes = lines.map(({ text }) => readStampPrefix(text));
  const dated = prefixes.flatMap((prefix) => (prefix?.stamp.hasDate ? prefix : []));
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
  const isExport = messages.some(({ label }) => label) || messages.length === lines.length;
  return isExport ? messages : [];
}

/** Splits a leading date or time from the rest of a line. */
export function readStampPrefix(text: string): Prefix | null {
  if (!/\p{Nd}/u.test(text.slice(0, 30))) return null;
  for (const [form, pattern] of PREFIXES.entries()) {
    const [prefix = '', written = ''] = pattern.exec(text) ?? [];
    const stamp = readStamp(written);
    // With nothing to mark its end, a stamp in unknown words could be the start of any sentence.
    if (!stamp?.clock || (stamp.hasOtherWords && (form === PREFIXES.length - 1 || /: /.test(written))))
      continue;
    return { stamp, shape: `${form} ${hasSeconds(stamp)}`, rest: text.slice(prefix.length).trimStart() };
  }
  return null;
}

function readHeader({ stamp, rest }: Prefix, line: Line): Header {
  const [head = '', name = ''] = NAME.exec(rest) ?? [];
  const label = cleanLabel(name);
  const hasOpenQuote = label.split(/["“”„«»]/).length % 2 === 0;
  if (label.split(' ').length > MOST_NAME_WORDS || hasOpenQuote || GROUP_EVENT.test(label))
    return { label: '', stamp };

  const body = rest.slice(head.length).trimStart();
  const text = trimVisible(body);
  // An iPhone export marks what the app wrote, in any language, and marks the line too if it was media.
  if (!hasSeconds(stamp) || !DIRECTION_MARK.test(body.charAt(0))) return { label, stamp, text };
  const isMedia = MEDIA.test(fold(text)) || (DIRECTION_MARK.test(line.margin) && !NOTICE.test(fold(text)));
  return isMedia ? { label, stamp, text: MEDIA_TURN } : { label: '', stamp };
}

/** An iPhone export ends each message with CRLF, so a header after a bare LF was pasted into a message. */
function withoutQuotedHeaders(headers: (Header | null)[], lines: readonly Line[]): (Header | null)[] {
  const first = headers.findIndex(Boolean);
  const later = lines.filter((_, index) => index > first && headers[index]);
  const keptEndings = later.filter((line) => line.afterCrlf).length >= later.length * MOSTLY;
  if (!keptEndings || !hasSeconds(headers[first]?.stamp)) return headers;
  return headers.map((header, index) => (index === first || lines[index]?.afterCrlf ? header : null));
}
