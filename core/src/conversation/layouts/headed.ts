import { MEDIA_TURN } from '../../vocabulary.ts';
import { cleanLabel } from '../labels.ts';
import type { Line } from '../lines.ts';
import { isScreenText } from '../screenText.ts';
import { hasClock, hasSeconds, hasYear, readStamp, type Stamp } from '../stamps.ts';
import { MEDIA_KIND, NOTICE } from '../wording/notices.ts';
import { gather, type Header, type Message, NOBODY } from './gather.ts';
import { readLinePrefix } from './stamped.ts';

const NAME_THEN_BRACKETS = /^(.{1,60}?),\s{0,3}\[([^\]]{4,60})\]:?$/;
const NAME_THEN_TIME = [
  /^(.{1,60}?)\s+—\s+(.{4,60})$/,
  /^(.{1,60}?)\s+[–•·-]\s+(.{4,60})$/,
  /^([^:]{1,60}?)\s?[[(]([^\])]{4,60})[\])]$/,
  /^([^:]{1,60}?)\s*((?:Today|Yesterday)\s+at\s.{4,10})$/,
];
const HEADING_READERS = [
  ...NAME_THEN_TIME.map((pattern) => (line: Line) => readHeading(pattern, line)),
  readTimeThenName,
];
const LONGEST_HEADING = 130;
const LONGEST_SENDER = 60;
const READ_AFTER = /\s\([^()]{1,100}\)$/;
const EMOJI = /^\p{Extended_Pictographic}\S{0,10}$/u;

/** Reads Telegram Desktop: `Name, [date time]`, then the message, blank lines and all. */
export function readBracketHeaded(lines: readonly Line[]): Message[] {
  const headers = lines.map((line) =>
    line.text.includes('[') ? readHeading(NAME_THEN_BRACKETS, line) : null,
  );
  return gather(lines, headers);
}

/** Reads an iMessage export: a date to the second, the sender and the message, each on its own line. */
export function readDateHeaded(lines: readonly Line[]): Message[] {
  const stamps = lines.map(({ plain }) => {
    const stamp = /:\d\d:/.test(plain) ? readStamp(plain.replace(READ_AFTER, '')) : null;
    return stamp?.hasDate && hasSeconds(stamp) ? stamp : null;
  });
  if (!stamps.some(Boolean)) return [];
  const margin = lines[stamps.findIndex(Boolean)]?.margin.length ?? 0;
  const headers = lines.map((line, index): Header | null => {
    const { text, margin: indent } = line;
    if (stamps[index] || hasSeconds(readLinePrefix(line)?.stamp)) return NOBODY;
    const stamp = stamps[index - 1];
    // A reply is printed twice: indented under the message that it answers, and again in its place.
    if (!stamp || indent.length > margin + 1) return null;
    return text.length > LONGEST_SENDER || text.endsWith(':') ? NOBODY : { label: cleanLabel(text), stamp };
  });
  const messages = gather(lines, headers).filter(({ label }) => label);
  if (messages.some((message) => message.lines.length === 0)) return [];
  // Each begins at the date above its sender.
  return messages.map((message) => ({
    ...message,
    source: lines[message.source.number - 1] ?? message.source,
  }));
}

/** Reads Discord and its like: `name — Yesterday at 3:32 PM`, then a message on each line. */
export function readTimeHeaded(lines: readonly Line[]): Message[] {
  if (!lines.some(({ plain }) => hasClock(plain))) return [];
  const joined = withoutReactions(joinBrokenHeadings(lines));
  const isTimed = joined.map((line) => hasClock(line.plain) && !isScreenText(line));
  // One app writes all its headings one way, so "dinner - 7:30" among them is a message.
  for (const read of HEADING_READERS) {
    const headers = joined.map((line, index) => (isTimed[index] ? read(line) : null));
    if (headers[0] || headers.filter(Boolean).length > 1)
      return gather(joined, headers, { isNoise: isScreenText, startsBubble: () => true }).map(withMediaNamed);
  }
  return [];
}

function withMediaNamed(message: Message): Message {
  return MEDIA_KIND.test(message.lines[0]?.toLowerCase() ?? '')
    ? { ...message, lines: [MEDIA_TURN] }
    : message;
}

function readHeading(pattern: RegExp, { text }: Line): Header | null {
  const [, name, written] = (text.length < LONGEST_HEADING && pattern.exec(text)) || [];
  if (!name || !written) return null;
  const stamp = readStamp(written);
  const isTime = stamp?.clock && (!stamp.hasOtherWords || hasYear(stamp));
  return isTime && !readStamp(name) ? named(name, stamp) : null;
}

function readTimeThenName(line: Line): Header | null {
  const prefix = line.text.startsWith('[') ? readLinePrefix(line) : null;
  return prefix && /^[^:]{1,40}$/.test(prefix.rest) ? named(prefix.rest, prefix.stamp) : null;
}

function named(name: string, stamp: Stamp): Header | null {
  if (NOTICE.test(name.toLowerCase())) return NOBODY;
  return /[:：]\s/.test(name) ? null : { label: cleanLabel(name), stamp };
}

/** A copy from the browser may put the name, the dash and the time on lines of their own. */
function joinBrokenHeadings(lines: readonly Line[]): Line[] {
  const joined: Line[] = [];
  for (const line of lines) {
    const above = joined.at(-1);
    const continues = /^—(?:\s|$)/.test(line.text) ? !above?.text.includes('—') : above?.text.endsWith(' —');
    if (above && continues && (line.plain === '—' || readStamp(line.plain.replace(/^— /, '')))) {
      joined[joined.length - 1] = {
        ...above,
        text: `${above.text} ${line.text}`,
        plain: `${above.plain} ${line.plain}`,
        answers: [],
      };
    } else {
      joined.push(line);
    }
  }
  return joined;
}

/** A reaction is copied as its emoji and, under that, its count. */
function withoutReactions(lines: readonly Line[]): Line[] {
  const starts = lines.map(
    ({ plain }, index) => EMOJI.test(plain) && /^\d\d?$/.test(lines[index + 1]?.plain ?? ''),
  );
  return lines.filter((_, index) => !starts[index] && !starts[index - 1]);
}
