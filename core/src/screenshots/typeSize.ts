import { type RecognisedWord, widthOf } from './page.ts';

// Type size comes from a text's width. Heights are no guide: some recognisers box the ink, so that
// "no" is half as tall as "ugh", and others box the whole line.
const EMS_BY_CHARACTERS: [string, number][] = [
  ["iljI|.,:;!'’‘", 0.25],
  ['ftr()/-"“”', 0.36],
  ['1', 0.5],
  ['cksvxyzJ?', 0.52],
  ['EFLTZ', 0.6],
  ['ABCDKPRSVXY&', 0.66],
  ['GHNOQU', 0.73],
  ['w', 0.78],
  ['mMW%@…—', 0.88],
];
const EMS = new Map(EMS_BY_CHARACTERS.flatMap(([all, ems]) => Array.from(all, (one) => [one, ems] as const)));
const USUAL_EMS = 0.58;
/** The blank edges of a word's first and last letter, which its box leaves out. */
const SIDE_BEARINGS = 0.08;

function emsOf(text: string): number {
  return Array.from(text).reduce((sum, character) => sum + (EMS.get(character) ?? USUAL_EMS), -SIDE_BEARINGS);
}

/** The font size, in pixels, at which a phone's typeface would fill these words' boxes. */
export function typeSizeOf(words: readonly RecognisedWord[]): number {
  const pixels = words.reduce((sum, word) => sum + widthOf(word), 0);
  return pixels / words.reduce((sum, word) => sum + emsOf(word.text), 0);
}

/** The size of the messages. Past the median, because one long notice can outweigh a short chat. */
export function bodySizeOf(texts: readonly { text: string; size: number }[]): number {
  const sizes = texts.flatMap(({ text, size }) => Array.from(text, () => size)).sort((a, b) => a - b);
  return sizes[Math.floor(sizes.length * 0.7)] ?? 0;
}
