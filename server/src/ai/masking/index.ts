import { findContacts } from './contacts.ts';
import { TokenTable } from './tokens.ts';

export { MASK_RULE } from './tokens.ts';

export interface People {
  userName: string;
  matchAlias?: string | null;
  names?: readonly string[];
}

export interface Masker {
  mask<T>(data: T): T;
  unmask(text: string): string | null;
}

export function createMasker({ userName, names = [] }: People): Masker {
  const tokens = new TokenTable();
  const wordsOf = (name: string): string[] => name.toLowerCase().split(' ');
  const own = wordsOf(userName);
  const all = [...own, ...names.flatMap(wordsOf)];
  const hide = (text: string): string =>
    tokens.hide(text, [
      ...findContacts(text),
      ...[...text.matchAll(/\p{L}+/gu)]
        .filter(([word]) => all.includes(word.toLowerCase()))
        .map(({ 0: word, index }) => ({
          start: index,
          end: index + word.length,
          kind: own.includes(word.toLowerCase()) ? ('USER' as const) : ('NAME' as const),
        })),
    ]);
  return {
    mask: <T>(data: T) =>
      JSON.parse(JSON.stringify(data), (_, value) => (typeof value === 'string' ? hide(value) : value)) as T,
    unmask: (text) => tokens.restore(text),
  };
}
