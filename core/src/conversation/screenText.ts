import { looksLikeName } from './labels.ts';
import { type Line, oncePerLine } from './lines.ts';
import { hasYear, readStamp, type Stamp } from './stamps.ts';
import { A_WHILE_AGO, EVENT, MATCH_BANNER, NOTICE, RECEIPT, SCREEN_WORDING } from './wording/notices.ts';

const APP_WORDINGS = [NOTICE, SCREEN_WORDING, MATCH_BANNER, A_WHILE_AGO];

/** Messenger's name for its input field. Only the capitals tell it from "write to me". */
const WRITE_TO = /^Write to \p{Lu}\S*(?: \p{Lu}\S*){0,3}$/u;

/** Whether a line is the app's own: a date, a receipt, a banner or a hint. */
export function isScreenText(line: Line): boolean {
  return readDateLine(line) !== null || isAppWording(line);
}

export const isAppWording = oncePerLine(
  (line) =>
    APP_WORDINGS.some((wording) => wording.test(line.plain)) ||
    WRITE_TO.test(line.tidied) ||
    isReceipt(line) ||
    isEvent(line),
);

/** The stamp of a line that divides a chat by day or time. "10/10" is a compliment, so it does not count. */
export const readDateLine = oncePerLine(({ plain }): Stamp | null => {
  const stamp = readStamp(plain.replace(/^(?:imessage|text message) |^\[|\]$/g, ''));
  if (!stamp || stamp.hasOtherWords) return null;
  return stamp.clock || stamp.hasDay || stamp.month || hasYear(stamp) ? stamp : null;
});

function isReceipt({ plain, tidied }: Line): boolean {
  const receipt = RECEIPT.exec(plain);
  if (!receipt) return false;
  const [, detail] = receipt;
  if (detail === undefined || A_WHILE_AGO.test(detail)) return true;
  return /^\S+ by \p{Lu}/u.test(tidied) || readStamp(detail)?.hasOtherWords === false;
}

/** "Ansel liked your photo" is an event; "I liked your photo" is a message. */
function isEvent({ plain, tidied }: Line): boolean {
  const subject = tidied.slice(0, EVENT.exec(plain)?.[1]?.length ?? 0);
  return subject !== '' && looksLikeName(subject) && !/^(?:[Ii]|[Ww]e)\b/.test(subject);
}
