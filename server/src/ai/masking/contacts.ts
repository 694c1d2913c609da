import type { Span } from './tokens.ts';

export function findContacts(text: string): Span[] {
  return [...text.matchAll(/[\w.+-]{0,64}@[\w.-]{3,}\w|\+?\d[\d -]{8,16}\d/g)].map(({ 0: found, index }) => ({
    start: index,
    end: index + found.length,
    kind: found.includes('@') ? 'EMAIL' : 'PHONE',
  }));
}
