import type { Answer } from './answerReader.ts';

// Models stray from a schema in small ways, so answers are read leniently and judged by what can be used.

export function fieldsOf(value: unknown): Answer {
  return typeof value === 'object' && value !== null ? (value as Answer) : {};
}

export function itemsOf(value: unknown): unknown[] {
  return Array.isArray(value) ? value : [];
}

/** Also accepts "Ask out" for `ask_out`. */
export function oneOf<Word extends string>(words: readonly Word[], value: unknown): Word | undefined {
  const said = typeof value === 'string' && value.trim().toLowerCase().replace(/[ -]/g, '_');
  return words.find((word) => word === said);
}

/** Also accepts "62" and "62%". */
export function numberOf(value: unknown): number | undefined {
  const number = typeof value === 'string' ? Number.parseFloat(value) : value;
  return typeof number === 'number' && Number.isFinite(number) ? number : undefined;
}
