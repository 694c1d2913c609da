import { isSameName, looksLikeName } from '../labels.ts';
import type { Line } from '../lines.ts';
import { asksSomething } from '../questions.ts';
import { isAppWording, readDateLine } from '../screenText.ts';
import { hasYear, type Stamp } from '../stamps.ts';
import type { KnownNames } from '../types.ts';
import { YOU_SENT } from '../wording/labels.ts';
import { MATCH_BANNER } from '../wording/notices.ts';
import type { Message } from './gather.ts';
import { isTitle } from './notes.ts';

/** Plans are made for the quarter hour. */
const PLAN_MINUTES = 15;
const BULLET = /^[-–—•*>]\s/;
const APP_SPELLING = /^(?:T(?:oday|ODAY)|Y(?:esterday|ESTERDAY))|\s[AP]M$/;

/** Reads a paste that names nobody: each line is a message. */
export function readBare(lines: readonly Line[], { matchAlias }: KnownNames): Message[] {
  const dividers = findDividers(lines);
  const banner = lines.slice(0, -1).findIndex(({ plain }) => MATCH_BANNER.test(plain));
  const written = lines.filter(
    (line) =>
      line.number > banner &&
      !dividers.has(line) &&
      !isAppWording(line) &&
      !YOU_SENT.test(line.plain) &&
      line.plain !== 'you:',
  );

  const isHeading = (line: Line): boolean =>
    isTitle(line) || (looksLikeName(line.text) && isSameName(line.text, matchAlias));
  const start = written.findIndex((line) => !isHeading(line));
  const said = written.slice(Math.max(start, 0));
  const isBulleted = said.length > 1 && said.every(({ text }) => BULLET.test(text));
  return said.map((line) => ({
    label: '',
    lines: [isBulleted ? line.text.replace(BULLET, '') : line.text],
    source: line,
  }));
}

/** "Saturday" or "7:30" may divide the chat, or may be someone's answer. */
function findDividers(lines: readonly Line[]): Set<Line> {
  const dated = lines.flatMap((line) => {
    const stamp = readDateLine(line);
    return stamp ? { line, stamp, isTime: !stamp.hasDate && !stamp.hasDay } : [];
  });
  const showsTimes = dated.some(({ line, stamp, isTime }) => isTime && isPrinted(line, stamp));

  const isAnswer = ({ number, text }: Line): boolean =>
    number === lines.length - 1 ||
    asksSomething(lines[number - 1]?.text ?? '') ||
    /^[a-z\d][^A-Z]*$/.test(text);
  const dividers = dated.filter(
    ({ line, stamp, isTime }) => isPrinted(line, stamp) || (isTime && showsTimes) || !isAnswer(line),
  );
  return new Set(dividers.map(({ line }) => line));
}

/** Whether only an app would write this. */
function isPrinted({ number, text }: Line, stamp: Stamp): boolean {
  const isExact = stamp.clock && (stamp.hasDate || stamp.clock.minute % PLAN_MINUTES !== 0);
  return number === 0 || isExact || hasYear(stamp) || APP_SPELLING.test(text);
}
