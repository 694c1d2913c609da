import { isSameName, looksLikeName } from '../labels.ts';
import type { Line } from '../lines.ts';
import { asksSomething } from '../questions.ts';
import { isAppWording, readDateLine } from '../screenText.ts';
import { hasYear, type Stamp } from '../stamps.ts';
import type { KnownNames } from '../types.ts';
import { YOU_SENT } from '../wording/labels.ts';
import type { Message } from './gather.ts';
import { isTitle } from './labelled.ts';

/** Reads a paste that names nobody: each line is a message. */
export function readBare(lines: readonly Line[], { matchAlias }: KnownNames): Message[] {
  const stamps = lines.map(readDateLine);
  const showsTimes = stamps.filter((stamp) => stamp?.clock).length > 1;

  /** "Saturday" or "7:30" can be the answer to a question as well as a divider. */
  const isAnswer = (stamp: Stamp, index: number): boolean => {
    const above = lines[index - 1];
    if (!above || hasYear(stamp) || (stamp.clock && (showsTimes || stamp.clock.minute % 15 !== 0)))
      return false;
    if (/^(?:today|yesterday)/i.test(lines[index]?.text ?? '') && /^[TY]/.test(lines[index]?.text ?? ''))
      return false;
    return (
      index === lines.length - 1 ||
      asksSomething(above.text) ||
      /^[a-z\d][^A-Z]*$/.test(lines[index]?.text ?? '')
    );
  };

  const written = lines.filter((line, index) => {
    const stamp = stamps[index];
    return stamp
      ? isAnswer(stamp, index)
      : !isAppWording(line) && !YOU_SENT.test(line.plain) && line.plain !== 'you:';
  });
  const isHeading = (line: Line): boolean =>
    isTitle(line) || (isSameName(line.text, matchAlias) && looksLikeName(line.text));
  const start = written.findIndex((line) => !isHeading(line));
  return written.slice(Math.max(start, 0)).map((line) => ({ label: '', lines: [line.text], source: line }));
}
