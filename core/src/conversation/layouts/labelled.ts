import { knownSpeakers, pronounOf, speakerKey } from '../labels.ts';
import type { Line } from '../lines.ts';
import { isAppWording, isScreenText, readDateLine } from '../screenText.ts';
import { hasYear } from '../stamps.ts';
import type { KnownNames } from '../types.ts';
import { MEDIA } from '../wording/notices.ts';
import { gather, type Message, NOBODY } from './gather.ts';
import { type LabelLine, readLabelLine, readToldLine } from './labelLine.ts';
import { isNoteToCoach, isTitle } from './notes.ts';
import { chooseSpeakers } from './speakers.ts';

type Headers = readonly (LabelLine | null)[];

const STAGE_DIRECTION = /^(?:\([^()]*\)|\[[^[\]]*\])$/;
const QUOTED = /^(?:"([^"]+)"|[“„]([^“”]+)[”“]|«([^«»]+)»|「([^「」]+)」|['‘]((?:[^'‘’]|\b['’]\b)+)['’])$/;

/** Reads `Me: text` in its many spellings, with the text beside the label or under it. */
export function readLabelled(lines: readonly Line[], names: KnownNames): Message[] {
  const headers = findHeaders(lines, names);
  if (!isLabelledChat(headers, lines, names)) return [];

  const labels = headers.filter((header) => header !== null);
  const isAlone = standAlone(labels);
  const isFromApp = isAlone && !labels.some(({ label }) => pronounOf(label));
  // Telegram on Android names only the first message of a run, and leaves a blank line before the next.
  const namesRuns = isAlone && !namesEveryBubble(labels, lines);
  const startsBubble = (line: Line): boolean => namesRuns && line.gap > 0;

  const isNoise = (line: Line): boolean => {
    const stamp = readDateLine(line);
    if (!stamp) return isAppWording(line) || (!isAlone && isStageDirection(line));
    if (hasYear(stamp) || (stamp.clock && isAlone)) return true;
    // Another date divides the chat only between messages; inside one it is part of a plan.
    const next = lines[line.number + 1];
    const endsMessage = next ? Boolean(headers[next.number]) || isAppWording(next) : Boolean(stamp.clock);
    return endsMessage && !(isFromApp && startsBubble(line));
  };
  const isNote = (line: Line): boolean =>
    !isFromApp && headers[line.number - 1]?.form !== 'alone' && isNoteToCoach(line, line === lines.at(-1));

  const withNotes = lines.map((line) => headers[line.number] ?? (isNote(line) ? NOBODY : null));
  const messages = gather(lines, withNotes, { isNoise, startsBubble }).filter(({ label }) => label);
  return isFromApp ? messages : messages.map(withoutQuotationMarks);
}

function findHeaders(lines: readonly Line[], names: KnownNames): Headers {
  // Anyone may write `he said "no"` in a message, so that is a label only where every line is told so.
  const isTold = lines.length > 1 && lines.every(readToldLine);
  const labelLines = lines.map(isTold ? readToldLine : readLabelLine);
  const speakers = chooseSpeakers(labelLines, lines, names);
  const spoken = labelLines.map((found) => {
    const label = found && speakers.get(found.label);
    return label ? { label, text: found.text, stamp: found.stamp, form: found.form } : null;
  });
  if (!standAlone(spoken.filter((found) => found !== null))) return spoken;
  // Under a label that stands alone comes its message, even one that starts "me: ".
  return spoken.map((found, index) => (found?.text && spoken[index - 1]?.form === 'alone' ? null : found));
}

/** Whether the labels shape the paste, or are just a line or two of it that hold a colon. */
function isLabelledChat(headers: Headers, lines: readonly Line[], names: KnownNames): boolean {
  const labels = headers.filter((header) => header !== null);
  const [first] = labels;
  if (!first) return false;

  const start = headers.indexOf(first);
  const loose = lines.filter(
    (line) =>
      !headers[line.number] &&
      headers[line.number - 1]?.form !== 'alone' &&
      !isScreenText(line) &&
      !isTitle(line),
  );
  const above = loose.filter(({ number }) => number < start).length;
  const below = loose.length - above;
  const speakers = [...new Map(labels.map(({ label }) => [speakerKey(label), label])).values()];
  const isKnown = speakers.some(knownSpeakers(names));

  if (labels.length === 1) return above === 0 && (first.form === 'alone' || (isKnown && below === 0));
  if (isKnown) return above <= labels.length + 1 || (speakers.length > 1 && below <= 1);
  const repeats = speakers.length < labels.length;
  return loose.length <= (repeats || first.form === 'alone' ? labels.length * 2 : 1);
}

function standAlone(labels: readonly LabelLine[]): boolean {
  return labels.filter(({ form }) => form === 'alone').length * 2 > labels.length;
}

/** Telegram on a Mac writes `> Name:` above every message. */
function namesEveryBubble(labels: readonly LabelLine[], lines: readonly Line[]): boolean {
  const repeats = labels.some(({ label }, index) => label === labels[index - 1]?.label);
  return repeats || lines.some(({ plain }) => /^> .*:$/.test(plain));
}

function isStageDirection({ plain }: Line): boolean {
  return STAGE_DIRECTION.test(plain) && !MEDIA.test(plain);
}

function withoutQuotationMarks(message: Message): Message {
  const inner = QUOTED.exec(message.lines.join('\n'))?.slice(1).find(Boolean);
  return inner ? { ...message, lines: inner.split('\n') } : message;
}
