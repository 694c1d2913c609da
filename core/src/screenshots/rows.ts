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
const LEAST_CONFIDENCE = 0.55;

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
export function isLegible({ text, confidence }: Phrase): boolean {
  return confidence >= LEAST_CONFIDENCE && /[\p{L}\p{N}?]/u.test(text);
}

/** In sans-serif type, a capital I is a bare stroke. */
function mendStrokes(text: string): string {
  return text
    .replace(/^[|l](?=$|['’](?:m|d|ll|ve)\b)|^\|(?=\p{L})/u, 'I')
    .replace(/^I['’][I|l]{1,2}$/, "I'll");
}

export function rowsOf(page: RecognisedPage): Row[] {
  const lines = page.lines
    .map((words) =>
      words
        .map((word) => ({ ...word, text: mendStrokes(cleanText(word.text)) }))
        .filter((word) => word.text && widthOf(word) > 0 && heightOf(word) > 0),
    )
    .filter((words) => words.length > 0)
    .map(phraseOf)
    .sort((a, b) => middleOf(a) - middleOf(b));
  const size = bodySizeOf(lines.flatMap((line) => line.words).map((word) => phraseOf([word])));

  return runsOf(lines, (line, above) => middleOf(line) - middleOf(above) < size / 2).map((level) => {
    const words = level.flatMap((line) => line.words).sort((a, b) => a.left - b.left);
    const phrases = runsOf(words, (word, before) => word.left - before.right < size * WIDEST_SPACE_EMS);
    return { ...boxAround(words), text: phraseOf(words).text, phrases: phrases.map(phraseOf) };
  });
}
