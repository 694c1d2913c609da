import { boxAround, heightOf, middleOf, type RecognisedWord, runsOf } from './page.ts';
import { isLegible, type Phrase, phraseOf, type Row, SURE } from './rows.ts';
import { typeSizeOf } from './typeSize.ts';

/** The main text of a row, without the icons and the time beside it. */
export interface TextLine extends Phrase {
  /** Where the line ends with its time, which is how far its bubble reaches. */
  reach: number;
  hasTime: boolean;
  /** Other text shares the row, as in a table. */
  hasNeighbour: boolean;
}

// The colon is often lost, and delivery ticks are read as a few stray characters.
const TIME = /^(?:\p{L}{4,10} )?(?:\d{1,2}\.?\d\d|\w{1,2}:\d\d?)(?: ?[ap]\.? ?m\.?)?(?: ?\S{1,3}){0,2}$/iu;
const MISREAD_TIME = /^(?=\S{3})(?:\S?\S?\d\S{0,3}|\S{3,5} [ap]\S)(?: \S{1,2}){0,2}$/i;
const LONGEST_TIME_WORDS = 5;
/** Emoji leave a hole in their line. */
const WIDEST_HOLE_EMS = 4.5;

/** A bubble's time is set apart and in small type, unlike the one in "see you at 8:30". */
function startsTime(words: RecognisedWord[], index: number, bodySize: number): boolean {
  const [before, first] = [words[index - 1], words[index]];
  if (!before || !first || words.length - index > LONGEST_TIME_WORDS) return false;
  const rest = phraseOf(words.slice(index));
  const gap = (first.left - before.right) / bodySize;
  if (!TIME.test(rest.text)) return gap > 0.45 && rest.confidence < SURE && MISREAD_TIME.test(rest.text);
  const isSmall = typeSizeOf([first]) < bodySize * 0.85 || heightOf(first) < bodySize * 0.6;
  return /\d/.test(first.text) ? gap > 0.7 || (gap > 0.3 && isSmall) : gap > 0.45 && isSmall;
}

function textLineOf(row: Row, bodySize: number): TextLine | undefined {
  const words = row.phrases.slice(row.phrases.findIndex(isLegible)).flatMap((phrase) => phrase.words);
  const time = words.find((_, index) => startsTime(words, index, bodySize));
  const phrases = row.phrases
    .map((phrase) => phrase.words.filter((word) => !time || word.left < time.left))
    .filter((kept) => kept.length > 0)
    .map(phraseOf)
    .filter(isLegible);
  const longest = Math.max(...phrases.map(({ text }) => text.length));
  const isIcon = ({ text, confidence, size }: Phrase): boolean =>
    text.length < 3 && (size > bodySize * 1.3 || (text.length < longest && confidence < SURE));

  const [main, neighbour] = runsOf(
    phrases.filter((phrase) => !isIcon(phrase)),
    (phrase, before) =>
      phrase.left - before.right < bodySize * WIDEST_HOLE_EMS && phrase.size > before.size * 0.82,
  )
    .map((run) => phraseOf(run.flatMap((phrase) => phrase.words)))
    .sort((a, b) => b.text.length * b.size ** 3 - a.text.length * a.size ** 3);
  return (
    main && {
      ...main,
      reach: time ? boxAround(words).right : main.right,
      hasTime: time !== undefined,
      hasNeighbour: neighbour !== undefined && /\p{L}{2}/u.test(neighbour.text),
    }
  );
}

export function isTime(line: TextLine): boolean {
  return TIME.test(line.text);
}

/** A time that did not fit beside its message's last line sits just below it, at the bubble's right edge. */
function isTimeOf(line: TextLine, below: TextLine, bodySize: number): boolean {
  const isClose = middleOf(below) - middleOf(line) < bodySize * 1.7;
  return (
    isClose && isTime(below) && below.left > line.left + bodySize * 2 && below.right > line.right - bodySize
  );
}

export function textLinesOf(rows: Row[], bodySize: number): TextLine[] {
  const lines = rows.flatMap((row) => textLineOf(row, bodySize) ?? []);
  return runsOf(lines, (below, line) => isTimeOf(line, below, bodySize)).map(([line, time]) =>
    time ? { ...line, reach: Math.max(line.reach, time.right), hasTime: true } : line,
  );
}
