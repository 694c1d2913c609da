import { isCapitalised, knownSpeakers, looksLikeName, speakerKey } from '../labels.ts';
import { type Line, splitLines } from '../lines.ts';
import type { KnownNames } from '../types.ts';
import { countBy } from './gather.ts';
import { readStampPrefix } from './stamped.ts';

/** A capital or a Chinese pronoun starts a label even where the space before it was lost. */
const LABEL =
  /\*{0,2}(\p{Lu}\p{Ll}{1,19}|[我她他]|(?<!\p{L})(?:\p{Lu}{1,20}|\p{Ll}{1,20}|\p{Lo}{1,8}(?<![我她他])))\*{0,2}(?: ?[:：](?!\/\/|[()])|(?<=Me|Her|Him|Them) - )/gu;
const BRACKETED_DATE = /\[[^[\]]{8,40}\] [^:[\]]{1,40}: /g;
/** Beyond this many lines a paste has plainly kept its line breaks. */
const MOST_LINES = 4;

/** Puts back the line breaks of a chat that was pasted as one paragraph. */
export function restoreLineBreaks(lines: Line[], names: KnownNames): Line[] {
  if (lines.length > MOST_LINES) return lines;
  const starts = lines.map(({ text }) => (text.startsWith('[') ? findDates(text) : findLabels(text, names)));
  // Where other lines hold one message each, a single label inside a line is a story being retold.
  const fewest = starts.some((places) => places.length === 1) ? 3 : 2;
  if (starts.every((places) => places.length < fewest)) return lines;

  const pieces = lines.flatMap(({ text }, index) => {
    const places = starts[index] ?? [];
    if (places.length < fewest) return text;
    return [0, ...places].map((start, piece) =>
      text
        .slice(start, places[piece])
        .trimEnd()
        .replace(/ [/|]$/, ''),
    );
  });
  return splitLines(pieces.join('\n'));
}

function findDates(text: string): number[] {
  return [...text.matchAll(BRACKETED_DATE)]
    .filter(([head]) => readStampPrefix(head))
    .map(({ index }) => index);
}

function findLabels(text: string, names: KnownNames): number[] {
  const found = [...text.matchAll(LABEL)].map(({ 0: head, 1: label = '', index }) => ({
    label,
    key: speakerKey(label),
    index,
    end: index + head.length,
  }));
  const isKnown = knownSpeakers(names);
  const counts = countBy(found, ({ key }) => key);
  const isSure = ({ label, key }: (typeof found)[number]): boolean =>
    isKnown(label) || ((counts.get(key) ?? 0) > 1 && looksLikeName(label));

  const sure = found.filter(isSure);
  const [first] = sure;
  if (!first) return [];
  const speakers = new Set(sure.map(({ key }) => key));
  const other =
    speakers.size === 1 &&
    found.find(({ label, key }) => !speakers.has(key) && /^\p{Lu}/u.test(label) && looksLikeName(label));
  if (other) speakers.add(other.key);

  // "she told me: no" holds no label where the labels have capitals, and a label needs text before the next.
  const labels = found
    .filter(({ label, key }) => speakers.has(key) && (isCapitalised(label) || !isCapitalised(first.label)))
    .filter(({ index }, place, all) => place === 0 || /[^\s*]/.test(text.slice(all[place - 1]?.end, index)));
  const opensLine = labels[0]?.index === 0;
  return opensLine || labels.length > 2 ? labels.map(({ index }) => index) : [];
}
