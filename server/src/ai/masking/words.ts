export interface Word {
  text: string;
  /** The form that lists and look-ups use: see `fold`. */
  key: string;
  start: number;
  end: number;
  /** What stands between the previous word and this one. */
  gap: string;
  capitalised: boolean;
}

/** Scripts that put no space around a name, or attach particles to it. */
export const UNSPACED = String.raw`\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}ー々\p{sc=Hangul}\p{sc=Thai}`;

const LETTERS = String.raw`[\p{L}--[${UNSPACED}]][[\p{L}\p{M}]--[${UNSPACED}\uFE0F]]*`;
const WORD = new RegExp(`${LETTERS}(?:['’\\-]${LETTERS})*`, 'gv');
const PLAIN = /^[a-z-]*$/;
const CAPITAL = /^[\p{Lu}\p{Lt}]/u;
const BARE_LETTERS: Record<string, string> = { ß: 'ss', ø: 'o', ł: 'l', ı: 'i', đ: 'd', æ: 'ae', ς: 'σ' };

/** Drops case, accents and apostrophes, as people do when they type fast. */
export function fold(text: string): string {
  const lower = text.toLowerCase();
  if (PLAIN.test(lower)) return lower;
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}'’]/gu, '')
    .replace(/[ßøłıđæς]/g, (letter) => BARE_LETTERS[letter] ?? letter);
}

/** Like `matchAll`, without its copy of the pattern, which costs more than searching a short text. */
export function matchesIn(text: string, pattern: RegExp): RegExpExecArray[] {
  const matches: RegExpExecArray[] = [];
  for (let match = pattern.exec(text); match; match = pattern.exec(text)) matches.push(match);
  return matches;
}

/** "Mei-Ling", "O'Rourke" and "I'm" are one word each. */
export function splitWords(text: string): Word[] {
  const words: Word[] = [];
  let end = 0;
  for (const { 0: found, index: start } of matchesIn(text, WORD)) {
    const gap = text.slice(end, start);
    end = start + found.length;
    words.push({ text: found, key: fold(found), start, end, gap, capitalised: CAPITAL.test(found) });
  }
  return words;
}

/** The pieces between hyphens and apostrophes: "Daniel's", "d'Anna", "Anne-Marie". */
export function partsOf(word: Word): Word[] {
  if (!/['’-]/.test(word.text)) return [];
  return splitWords(word.text.replace(/['’-]/g, ' ')).map((part) => ({
    ...part,
    start: word.start + part.start,
    end: word.start + part.end,
  }));
}

/** Whether the word runs on from the one before it, with nothing but a space between. */
export function runsOn(word: Word | undefined): boolean {
  return word?.gap === ' ';
}

/** Capitalised as a name is, unlike shouting. */
export function isTitleCase(word: Word): boolean {
  return word.capitalised && word.text !== word.text.toUpperCase();
}

export function wordSet(list: string): Set<string> {
  return new Set(list.trim().split(/\s+/).map(fold));
}

/** A list of alternatives, one to a space, for use in a pattern. */
export function anyOf(list: string): string {
  const options = list.trim().split(/\s+/);
  return `(?:${options.sort((a, b) => b.length - a.length).join('|')})`;
}
