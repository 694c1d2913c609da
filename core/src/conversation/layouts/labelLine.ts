import { cleanLabel } from '../labels.ts';
import { type Line, tidy, trimVisible } from '../lines.ts';
import { readStamp } from '../stamps.ts';
import { SAYS } from '../wording/labels.ts';
import type { Header } from './gather.ts';
import { readLinePrefix } from './stamped.ts';

/** A line that has the shape of a label and its text, whether or not the label is a speaker. */
export interface LabelLine extends Header {
  text: string;
  form: keyof typeof FORMS | 'alone';
}

const BULLET = /^(?:[-•>#]{1,3}\s{0,3}|\*\s|\d{1,3}[.)]\s)?(?:\*{1,2}|__|_(?=\w+:_))?/;
const ASIDE = String.raw`(?:\s?[([]([^)\]]{1,40})[)\]]|,?\s(?:at\s)?\d\d?(?::\d\d(?:\s?[ap]m)?|\s?[ap]m))?`;
const BOLD_END = String.raw`(?:\*{1,2}|__)?`;

const TOLD = /^(\S{1,20}\s+\w{4,9}),?\s+(["“].+["”])$/;

/** Every form has one of these, and most messages have none. */
const SEPARATOR = /[:：–—→>=;)\]】\t-]/;

const FORMS = {
  // Not the colon of a time, a link or a smiley.
  colon: new RegExp(
    String.raw`^([^:：]{1,40}?)${ASIDE}${BOLD_END}\s{0,3}(?!(?<=\d):\d)[:：](?!//|\)|\($)(?:\*\*|__|[*_](?=\s|$))?`,
    'i',
  ),
  dash: new RegExp(
    String.raw`^([^:：]{1,40}?)${ASIDE}${BOLD_END}(?:\s{0,3}(?:[–—→]|[-=]?>|(?:--?|[=;]|(?<=^\w+)\))(?=\s|$))|\s-|\t)`,
    'i',
  ),
  brackets: /^[[<(【]([^\]>)】]{1,40})[\]>)】]:?/,
};

/** A line of a chat that is told as a story: `He said "maybe"`. */
export function readToldLine(line: Line): LabelLine | null {
  const [, telling = '', text = ''] = TOLD.exec(line.text) ?? [];
  return SAYS.test(tidy(telling)) ? { label: cleanLabel(telling), text, form: 'colon' } : null;
}

export function readLabelLine(line: Line): LabelLine | null {
  if (!SEPARATOR.test(line.text)) return null;
  const prefix = readLinePrefix(line);
  const rest = (prefix?.rest ?? line.text).replace(BULLET, '');

  let found: LabelLine | null = null;
  for (const form of ['brackets', 'colon', 'dash'] as const) {
    const [head, name, aside] = FORMS[form].exec(rest) ?? [];
    if (!head || !name) continue;
    const text = trimVisible(rest.slice(head.length));
    // The earliest separator ends the label: "him - ps: hi" and "Me: a - b".
    if (found && (found.form === 'brackets' || found.text.length >= text.length)) continue;
    if (!text && form === 'brackets') continue;
    const stamp = prefix?.stamp ?? (aside ? readStamp(aside) : null) ?? undefined;
    found = { label: cleanLabel(name), text, stamp, form: text ? form : 'alone' };
  }
  return found;
}
