import { isKnownSpeaker, speakerKey } from '../labels.ts';
import type { Line } from '../lines.ts';
import { isScreenText } from '../screenText.ts';
import type { KnownNames } from '../types.ts';
import { NOTE_HEAD } from '../wording/labels.ts';
import { ASKS_THE_COACH, MEDIA, TITLE } from '../wording/notices.ts';
import { gather, type Message, NOBODY } from './gather.ts';
import { type LabelLine, readLabelLine } from './labelLine.ts';
import { chooseSpeakers } from './speakers.ts';

const STAGE_DIRECTION = /^(?:\([^()]*\)|\[[^[\]]*\])$/;
const QUOTED = /^(?:"([^"]+)"|[“„]([^“”]+)[”“]|«([^«»]+)»|「([^「」]+)」|['‘]((?:[^'‘’]|\b['’]\b)+)['’])$/;

/** Reads `Me: text` in its many spellings, with the text beside the label or under it. */
export function readLabelled(lines: readonly Line[], names: KnownNames): Message[] {
  const labelLines = lines.map(({ text }) => readLabelLine(text));
  const speakers = chooseSpeakers(labelLines, lines, names);
  const spoken = labelLines.map((found) => (found && speakers.has(speakerKey(found.label)) ? found : null));

  const labels = spoken.flatMap((found) => found ?? []);
  const standAlone = labels.filter(({ form }) => form === 'alone').length * 2 > labels.length;
  // Under a label that stands alone comes its message, even one that starts "me: ".
  const headers = spoken.map((found, index) =>
    standAlone && found?.text && spoken[index - 1]?.form === 'alone' ? null : found,
  );
  if (!isLabelledChat(headers, lines, names)) return [];

  // Telegram on Android names only the first message of a run, and leaves a blank line before the next.
  const namesRuns =
    standAlone && !lines[headers.findIndex(Boolean)]?.text.startsWith('>') && !namesEveryBubble(labels);
  const isAside = (line: Line, index: number): boolean =>
    !standAlone && isNoteToCoach(line, labelLines[index]);
  const messages = gather(
    lines,
    lines.map((line, index) => headers[index] ?? (isAside(line, index) ? NOBODY : null)),
    {
      isNoise: (line) => isScreenText(line) || (!standAlone && isStageDirection(line)),
      startsBubble: (line) => namesRuns && line.gap > 0,
    },
  );
  return messages.filter(({ label }) => label).map(withoutQuotationMarks);
}

/** Whether the labels shape the paste, or are just a line or two of it that hold a colon. */
function isLabelledChat(
  headers: readonly (LabelLine | null)[],
  lines: readonly Line[],
  names: KnownNames,
): boolean {
  const labels = headers.flatMap((header) => header ?? []);
  const [first] = labels;
  if (!first) return false;

  const start = headers.indexOf(first);
  const isLoose = lines.map(
    (line, index) => !headers[index] && headers[index - 1]?.form !== 'alone' && !isScreenText(line),
  );
  const above = lines.filter((line, index) => index < start && isLoose[index] && !isTitle(line)).length;
  const below = isLoose.slice(start).filter(Boolean).length;
  const isKnown = labels.some(({ label }) => isKnownSpeaker(label, names));

  if (labels.length === 1) return isKnown && above === 0 && (below === 0 || first.form === 'alone');
  if (above > labels.length + 1) return false;
  if (isKnown) return true;
  const repeats = new Set(labels.map(({ label }) => speakerKey(label))).size < labels.length;
  return above + below <= (repeats || first.form === 'alone' ? labels.length * 2 : 1);
}

export function isTitle(line: Line): boolean {
  const head = /^([^:]{1,40}):/.exec(line.plain)?.[1];
  return (
    TITLE.test(line.plain) || (head !== undefined && NOTE_HEAD.test(head) && !/question|update/.test(head))
  );
}

function namesEveryBubble(labels: readonly LabelLine[]): boolean {
  return labels.some(({ label }, index) => label === labels[index - 1]?.label);
}

function isNoteToCoach(line: Line, found: LabelLine | null | undefined): boolean {
  const head = found?.form === 'colon' ? found.label.toLowerCase() : '';
  const asks = ASKS_THE_COACH.test(line.plain);
  return NOTE_HEAD.test(head) ? line.gap > 0 || asks || /context|coach/.test(head) : line.gap > 0 && asks;
}

function isStageDirection({ plain }: Line): boolean {
  return STAGE_DIRECTION.test(plain) && !MEDIA.test(plain);
}

function withoutQuotationMarks(message: Message): Message {
  const inner = QUOTED.exec(message.lines.join('\n'))?.slice(1).find(Boolean);
  return inner ? { ...message, lines: inner.split('\n') } : message;
}
