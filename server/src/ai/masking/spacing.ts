import type { Span } from './tokens.ts';

const ANY_SPACE = /[\p{Zs}\t]/gu;
/** Joiners stay, since they are part of emoji and of Persian and Indic words. */
const INVISIBLE = /[^\P{Cf}\u200C\u200D]/u;

export interface EvenText {
  /** With plain, single spaces and no invisible marks, as the patterns expect. */
  text: string;
  /** Where a span of `text` stands in the original. */
  locate(span: Span): Span;
}

/** Copied text is full of no-break spaces and direction marks, and typed text of double spaces. */
export function evenOut(original: string): EvenText {
  const spaced = original.replace(ANY_SPACE, ' ');
  if (!spaced.includes('  ') && !INVISIBLE.test(spaced)) return { text: spaced, locate: (span) => span };

  const kept: string[] = [];
  const places: number[] = [];
  spaced.split('').forEach((character, place) => {
    if (INVISIBLE.test(character) || (character === ' ' && kept.at(-1) === ' ')) return;
    kept.push(character);
    places.push(place);
  });
  return {
    text: kept.join(''),
    locate: (span) => ({ ...span, start: places[span.start] ?? 0, end: (places[span.end - 1] ?? 0) + 1 }),
  };
}
