import { cleanText } from '../text.ts';
import {
  type Box,
  boxAround,
  heightOf,
  middleOf,
  type RecognisedPage,
  type RecognisedWord,
  runsOf,
  widthOf,
} from './page.ts';
import { bodySizeOf, typeSizeOf } from './typeSize.ts';

/** Words with only ordinary spaces between them. */
export interface Phrase extends Box {
  text: string;
  size: number;
  confidence: number;
  words: RecognisedWord[];
}

/** Everything at one height of the picture, from left to right. */
export interface Row extends Box {
  text: string;
  phrases: Phrase[];
}

const WIDEST_SPACE_EMS = 0.6;
export const SURE = 0.9;
const LEAST_CONFIDENCE = 0.55;
const EMOJI_REMAINS = /^$|^[^\p{L}\p{N}]*[©®™°«»¢§¥][^\p{L}\p{N}]*$/u;
const WILD_GUESS = 0.35;

export function phraseOf(words: RecognisedWord[]): Phrase {
  const letters = words.reduce((sum, word) => sum + word.text.length, 0);
  return {
    ...boxAround(words),
    text: words.map((word) => word.text).join(' '),
    size: typeSizeOf(words),
    confidence: words.reduce((sum, word) => sum + (word.confidence ?? 1) * word.text.length, 0) / letters,
    words,
  };
}

/** False for what icons, avatars and half-hidden lines are read as. */
export function isLegible({ text, confidence, words }: Phrase): boolean {
  const hasSureWord = words.some((word) => word.text.length > 3 && (word.confidence ?? 1) > SURE);
  return (confidence >= LEAST_CONFIDENCE || hasSureWord) && /[\p{L}\p{N}?]/u.test(text);
}

/** In sans-serif type, a capital I is a bare stroke, like an l, a bar or a thin 1. */
function mendStrokes(word: RecognisedWord): string {
  const text = cleanText(word.text);
  if (/^[1[\]]$/.test(text) && widthOf(word) < heightOf(word) / 4) return 'I';
  return text
    .replace(/^[|l1](?=['’](?:m|d|ll|ve)\b)|^[|l]$|^\|(?=\p{L})|^l(?=(?:t|f|ts|t['’]s|ll|m)$)/u, 'I')
    .replace(/^[Il|1](['’])[Il|1]{1,2}$/, 'I$1ll');
}

/** Emoji and ticks, which mostly end a line, are read as symbols or as a wild guess at a letter or two. */
function isEmojiRemains(word: RecognisedWord, index: number, line: RecognisedWord[]): boolean {
  const endsLine = index > 0 && index === line.length - 1;
  return (
    EMOJI_REMAINS.test(word.text) || (endsLine && word.text.length < 3 && (word.confidence ?? 1) < WILD_GUESS)
  );
}

/** Gathers lines around the longest one at their height, so that an icon between two cannot join them. */
function levelsOf(lines: Phrase[], size: number): Phrase[][] {
  const levels: [Phrase, ...Phrase[]][] = [];
  for (const line of [...lines].sort((a, b) => b.text.length - a.text.length)) {
    const level = levels.find(([longest]) => Math.abs(middleOf(line) - middleOf(longest)) < size * 0.55);
    if (level) level.push(line);
    else levels.push([line]);
  }
  return levels.sort(([a], [b]) => middleOf(a) - middleOf(b));
}

export function rowsOf(page: RecognisedPage): Row[] {
  const lines = page.lines
    .map((words) =>
      words
        .map((word) => ({ ...word, text: mendStrokes(word) }))
        .filter((word) => widthOf(word) > 0 && heightOf(word) > 0)
        .filter((word, index, line) => !isEmojiRemains(word, index, line)),
    )
    .filter((words) => words.length > 0)
    .map(phraseOf);
  const size = bodySizeOf(lines);

  return levelsOf(lines, size).map((level) => {
    const words = level.flatMap((line) => line.words).sort((a, b) => a.left - b.left);
    const phrases = runsOf(words, (word, before) => word.left - before.right < size * WIDEST_SPACE_EMS);
    return { ...boxAround(words), text: phraseOf(words).text, phrases: phrases.map(phraseOf) };
  });
}
