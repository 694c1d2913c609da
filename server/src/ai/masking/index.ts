import * as core from '@reply-coach/core';
import { findAddresses } from './addresses.ts';
import { findContacts } from './contacts.ts';
import { NameBook, type People } from './nameBook.ts';
import { findPhones } from './phones.ts';
import { evenOut } from './spacing.ts';
import { TokenTable } from './tokens.ts';
import { splitWords } from './words.ts';

export type { People } from './nameBook.ts';
export { MASK_RULE } from './tokens.ts';

export interface Masker {
  /** A copy of a JSON value with private details in its strings replaced by tokens. Keys are left alone. */
  mask<T>(data: T): T;
  /** Puts the details back. Null if the text holds a token that was never issued. */
  unmask(text: string): string | null;
}

/** Values that the server itself puts in a prompt. They must arrive whole even if someone is named "Me". */
const VOCABULARY = new Set<string>([
  ...core.SPEAKERS,
  ...core.GOALS,
  ...core.INTERESTED_IN,
  ...core.STYLES,
  ...core.STANCES,
  ...core.INTERESTS,
  ...core.TRENDS,
  ...core.FLAGS,
  ...core.NEXT_MOVES,
  ...core.TIMINGS,
  core.MEDIA_TURN,
]);
const ISO_TIME = /^\d{4}-\d\d-\d\d(?:T[\d:.]{5,15}(?:Z|[+-]\d\d:\d\d)?)?$/;

const isFreeText = (text: string): boolean => !VOCABULARY.has(text) && !ISO_TIME.test(text);

function stringsIn(value: unknown, found: string[] = []): string[] {
  if (typeof value === 'string' && isFreeText(value)) found.push(value);
  if (typeof value === 'object') for (const item of Object.values(value ?? {})) stringsIn(item, found);
  return found;
}

function mapStrings(value: unknown, change: (text: string) => string): unknown {
  if (typeof value === 'string') return change(value);
  if (Array.isArray(value)) return value.map((item) => mapStrings(item, change));
  if (value === null || typeof value !== 'object' || value instanceof Date) return value;
  return Object.fromEntries(Object.entries(value).map(([key, item]) => [key, mapStrings(item, change)]));
}

/** One masker serves one request: its tokens mean nothing to another. */
export function createMasker(people: People): Masker {
  const names = new NameBook(people);
  const tokens = new TokenTable();

  return {
    mask<T>(data: T): T {
      // Everything is read before anything is hidden, so a name learnt in the last string is hidden in the first.
      const readings = [...new Set(stringsIn(data))].map((original) => {
        const even = evenOut(original);
        return { original, ...even, words: splitWords(even.text) };
      });
      for (const { text, words } of readings) names.learn(text, words);
      for (const { words } of readings) names.learnRelated(words);

      const masked = new Map<string, string>();
      for (const { original, text, words, locate } of readings) {
        const spans = [findContacts(text), findPhones(text), findAddresses(text), names.find(text, words)];
        masked.set(original, tokens.hide(original, spans.flat().map(locate)));
      }
      return mapStrings(data, (text) => masked.get(text) ?? text) as T;
    },
    unmask: (text) => tokens.restore(text),
  };
}
