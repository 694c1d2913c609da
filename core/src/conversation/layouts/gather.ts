import type { Line } from '../lines.ts';
import { isScreenText, readDateLine } from '../screenText.ts';
import type { Stamp } from '../stamps.ts';

/** What opens a message. */
export interface Header {
  /** Empty for something that nobody said, such as a system line. */
  label: string;
  /** The start of the message, where it shares the header's line. */
  text?: string;
  stamp?: Stamp;
}

export interface Message {
  label: string;
  lines: string[];
  stamp?: Stamp;
  /** The line that opened it. */
  source: Line;
}

interface Rules {
  /** Lines to leave out. Each also ends the message above it. */
  isNoise?: (line: Line) => boolean;
  /** Lines that begin another message from the same speaker. */
  startsBubble?: (line: Line) => boolean;
}

export const NOBODY: Header = { label: '' };

/** Puts each line under the nearest header above it. Whatever stands above the first header is a title. */
export function gather(
  lines: readonly Line[],
  headers: readonly (Header | null)[],
  { isNoise = () => false, startsBubble = () => false }: Rules = {},
): Message[] {
  const messages: Message[] = [];
  let ended = false;

  /** "Saturday" or "Sent" straight under a name is the message, unless it is the time of the text below. */
  const answersHeader = (line: Line, index: number): boolean => {
    const next = lines[index + 1];
    const isTimeOfNext = readDateLine(line)?.clock && next && !headers[index + 1] && !isNoise(next);
    const isUnderTitle = messages.length === 1 && isScreenText(line);
    return Boolean(headers[index - 1]) && !isTimeOfNext && !isUnderTitle;
  };

  lines.forEach((line, index) => {
    const header = headers[index];
    const open = messages.at(-1);
    if (header) {
      messages.push({
        label: header.label,
        stamp: header.stamp,
        lines: header.text ? [header.text] : [],
        source: line,
      });
    } else if (!open) {
      return;
    } else if (isNoise(line) && (open.lines.length > 0 || !answersHeader(line, index))) {
      ended = true;
      return;
    } else if (open.lines.length === 0) {
      open.lines.push(line.text);
    } else if (ended || startsBubble(line)) {
      messages.push({ label: open.label, lines: [line.text], source: line });
    } else {
      open.lines.push('\n'.repeat(line.gap) + line.text);
    }
    ended = false;
  });
  return messages;
}
