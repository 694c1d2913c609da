import { MEDIA_TURN } from '../../vocabulary.ts';
import {
  cleanLabel,
  isCapitalised,
  isKnownSpeaker,
  isSameName,
  looksLikeName,
  pronounOf,
  speakerKey,
} from '../labels.ts';
import type { Line } from '../lines.ts';
import { isScreenText } from '../screenText.ts';
import type { KnownNames } from '../types.ts';
import { QUOTE_HEAD, REPLIED, YOU_SENT } from '../wording/labels.ts';
import { SENT_MEDIA } from '../wording/notices.ts';
import { countBy, gather, type Header, type Message } from './gather.ts';

const HANDLE = /^[a-z\d]+[._\d][\w.]*$/;
const REACTION = /^(?:\p{Extended_Pictographic}[^\p{L}\p{N}]{0,8})?\d?$/u;

/** Reads Messenger, Instagram and Snapchat: a bare name on one line, then what that person wrote. */
export function readNameLines(pasted: readonly Line[], names: KnownNames): Message[] {
  const lines = withoutQuotes(pasted);
  const shaped = lines.map(readNameLine);
  const speakers = chooseSpeakers(shaped, lines, names);

  const headers: (Header | null)[] = [];
  shaped.forEach((header, index) => {
    const label = header && speakers.get(speakerKey(header.label));
    const above = headers[index - 1];
    // Under a name comes its message, even if that is a name too. Only the same name again is not.
    const isMessage =
      above && !above.text && above.label !== label && !YOU_SENT.test(lines[index]?.plain ?? '') && index > 1;
    headers.push(label && !isMessage ? { ...header, label } : null);
  });

  const namesEveryBubble = lines.some(({ plain }) => YOU_SENT.test(plain) || plain === 'enter');
  const messages = gather(lines, headers, {
    isNoise: (line) => isScreenText(line) || (namesEveryBubble && REACTION.test(line.plain)),
    startsBubble: () => !namesEveryBubble,
  }).filter((message) => message.lines.length > 0);

  const labels = new Set(messages.map(({ label }) => label));
  const [only = ''] = labels;
  const named = headers.filter(Boolean).length;
  // One name above many lines may be the title of a chat between two.
  const isOneSided =
    named > 1
      ? named >= messages.length || pronounOf(only)
      : pronounOf(only) && headers.findIndex(Boolean) < 2;
  return labels.size > 1 || isOneSided ? messages : [];
}

function readNameLine(line: Line): Header | null {
  if (line.text.length > 90) return null;
  const sender = SENT_MEDIA.exec(line.text)?.[1];
  const label = cleanLabel(sender ?? REPLIED.exec(line.text)?.[1] ?? line.text);
  if (!looksLikeName(label) || !/[\p{L}\d]/u.test(label) || /^i$/i.test(label) || isScreenText(line))
    return null;
  return sender ? { label, text: MEDIA_TURN } : { label };
}

/** Maps the key of each line that is a speaker to the one label that stands for them. */
function chooseSpeakers(
  shaped: (Header | null)[],
  lines: readonly Line[],
  names: KnownNames,
): Map<string, string> {
  const isSure = shaped.map((header, index) => {
    if (!header) return false;
    if (pronounOf(header.label))
      return /^(?:me|you|her|him|them)$/i.test(header.label) || isCapitalised(header.label);
    return isKnownSpeaker(header.label, names) || header.label !== cleanLabel(lines[index]?.text ?? '');
  });

  // A name has a message under it, and is not itself the message under another name.
  const placed: { label: string; sure: boolean }[] = [];
  let expectsMessage = false;
  shaped.forEach((header, index) => {
    const sure = isSure[index] ?? false;
    const above = shaped[index - 1];
    const repeats = Boolean(header && above && isSameName(header.label, above.label));
    const hasMessage =
      header?.text !== undefined ||
      (index + 1 < lines.length &&
        (sure || !isSure[index + 1] || isSameName(header?.label ?? '', shaped[index + 1]?.label)));
    const isName = header !== null && hasMessage && (!expectsMessage || repeats || (sure && index < 2));
    if (isName) placed.push({ label: header.label, sure });
    expectsMessage =
      isName && !header.text && (sure || isCapitalised(header.label) || HANDLE.test(header.label));
  });

  const counts = countBy(placed, ({ label }) => speakerKey(label));
  const uses = (label: string): number => counts.get(speakerKey(label)) ?? 0;
  const distinct = [...new Map(placed.map((entry) => [speakerKey(entry.label), entry])).values()];
  const sureKeys = new Set(placed.filter(({ sure }) => sure).map(({ label }) => speakerKey(label)));
  const rank = (label: string): number => (sureKeys.has(speakerKey(label)) ? lines.length : 0) + uses(label);
  const alternates = placed.length * 2 >= lines.filter((line) => !isScreenText(line)).length;
  const isShouted = distinct.some(({ label }) => label === 'ME');

  const people: string[] = [];
  const speakers = new Map<string, string>();
  for (const { label } of distinct.sort((a, b) => rank(b.label) - rank(a.label))) {
    if (people.length > 2) break;
    const same = people.find(
      (person) => isSameName(label, person) && !(label.includes(' ') && person.includes(' ')),
    );
    const isNameLike = isShouted ? label === label.toUpperCase() : isCapitalised(label) || HANDLE.test(label);
    const isPerson =
      sureKeys.has(speakerKey(label)) ||
      (people.length === 0 && uses(label) > 1 && (isNameLike || alternates)) ||
      (people.length === 1 &&
        (uses(label) > 1 || alternates || (isNameLike && pronounOf(people[0] ?? '')))) ||
      (people.length === 2 && isNameLike && (uses(label) > 1 || alternates));
    if (!same && isPerson) people.push(label);
    if (same || isPerson) speakers.set(speakerKey(label), same ?? label);
  }
  return speakers;
}

/** Takes out the earlier message that is shown above a reply to it. */
function withoutQuotes(lines: readonly Line[]): Line[] {
  const seen = new Set<string>();
  return lines.filter(({ plain }, index) => {
    const above = lines[index - 1];
    const followsHead = above && QUOTE_HEAD.test(above.plain) && above.plain.endsWith(':');
    const isQuote =
      QUOTE_HEAD.test(plain) || followsHead || (above && seen.has(plain) && REPLIED.test(above.plain));
    seen.add(plain);
    return !isQuote;
  });
}
