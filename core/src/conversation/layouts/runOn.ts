import { groupBy } from '../groups.ts';
import { couldBeName, isCapitalised, knownSpeakers, looksLikeName, speakerKey } from '../labels.ts';
import { type Line, splitLines } from '../lines.ts';
import type { KnownNames } from '../types.ts';
import { readStampPrefix } from './stamped.ts';

/** Where a label stands in its line. */
interface Place {
  label: string;
  start: number;
  end: number;
}
/** Every place of one label. */
type Places = [Place, ...Place[]];

/** A capital or a Chinese pronoun starts a label even where the space before it was lost. */
const LABEL =
  /\*{0,2}(\p{Lu}\p{Ll}{1,19}|[我她他]|(?<!\p{L})(?:\p{Lu}{1,20}|\p{Ll}{1,20}|\p{Lo}{1,8}(?<![我她他])))\*{0,2}(?:\s?[:：](?!\/\/|[()])|(?<=Me|Her|Him|Them)\s+-\s)/gu;
const NAME_WORD = /\p{Lu}\p{Ll}{1,19}\s+$/u;
const OPENING_WHOLE_NAME = /^(?:\p{Lu}\p{Ll}+\s+){1,2}\p{Lu}\p{Ll}*:/u;
const DATE = /\[[^[\]]{8,40}\]\s[^:[\]]{1,40}:\s|(?<!\d)\d{1,4}([./-])\d\d?\1\d{1,4},?\s[^-]{4,16}\s-\s/g;
const OPENS_WITH_DATE = /^\[|^\d{1,4}[./-]\d/;
/** Beyond this many lines a paste has plainly kept its line breaks. */
const MOST_LINES = 4;

/** Puts back the line breaks of a chat that was pasted as one paragraph. */
export function restoreLineBreaks(lines: Line[], names: KnownNames): Line[] {
  if (lines.length > MOST_LINES) return lines;
  const starts = lines.map(({ text }) =>
    OPENS_WITH_DATE.test(text) ? findDates(text) : findLabels(text, names),
  );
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
        .replace(/\s[/|]$/, ''),
    );
  });
  return splitLines(pieces.join('\n'));
}

function findDates(text: string): number[] {
  return [...text.matchAll(DATE)].filter(([head]) => readStampPrefix(head)).map(({ index }) => index);
}

function findLabels(text: string, names: KnownNames): number[] {
  const isKnown = knownSpeakers(names);
  const found = [...text.matchAll(LABEL)].map(({ 0: head, 1: label = '', index }) => ({
    label,
    start: index,
    end: index + head.length,
  }));
  const candidates = withWholeNames(
    [...groupBy(found, ({ label }) => speakerKey(label)).values()],
    text,
    isKnown,
  );

  const isSure = (places: Places): boolean =>
    places.some(({ label }) => isKnown(label) || (places.length > 1 && looksLikeName(label)));
  const speakers = candidates.filter(isSure);
  const first = speakers[0]?.[0];
  if (!first) return [];
  const other = candidates.find(
    ([place]) => place !== first && /^\p{Lu}/u.test(place.label) && looksLikeName(place.label),
  );
  if (other && speakers.length === 1) speakers.push(other);

  // "she told me: no" holds no label where the labels have capitals, and a label needs text before the next.
  const haveCapitals = isCapitalised(first.label);
  const starts = speakers
    .flat()
    .filter(({ label }) => !haveCapitals || isCapitalised(label))
    .sort((a, b) => a.start - b.start)
    .filter(({ start }, index, all) => index === 0 || /[^\s*]/.test(text.slice(all[index - 1]?.end, start)))
    .map(({ start }) => start);
  return starts[0] === 0 || starts.length > 2 ? starts : [];
}

/**
 * Nothing marks where "Mary Jane:" begins. The word before a label is part of it if it stands there every
 * time, or, for a label used once, if it is a name we were given or the line opens with such a label.
 */
function withWholeNames(candidates: Places[], text: string, isKnown: (label: string) => boolean): Places[] {
  const wordBefore = ({ start }: Place): string =>
    NAME_WORD.exec(text.slice(Math.max(0, start - 21), start))?.[0] ?? '';
  const opensWithWholeName = OPENING_WHOLE_NAME.test(text);

  const lengthen = (places: Places, wordsLeft: number): Places => {
    const [first, ...others] = places;
    const word = wordBefore(first);
    if (!word || wordsLeft === 0 || isKnown(first.label) || !couldBeName(word.trim())) return places;
    const belongs =
      others.length > 0
        ? others.every((place) => wordBefore(place) === word)
        : first.start === word.length ||
          isKnown(word.trim()) ||
          (opensWithWholeName && !/\s/.test(first.label));
    const withWord = ({ label, start, end }: Place): Place => ({
      label: word + label,
      start: start - word.length,
      end,
    });
    return belongs ? lengthen([withWord(first), ...others.map(withWord)], wordsLeft - 1) : places;
  };
  return candidates.map((places) => lengthen(places, 2));
}
