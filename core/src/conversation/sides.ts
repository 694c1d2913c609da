import { groupBy } from './groups.ts';
import { isSameName, pronounOf, speakerKey } from './labels.ts';
import type { KnownNames } from './types.ts';
import { PRONOUN_PAIRS } from './wording/labels.ts';

/** The labels on each side. A person may have several, such as "Her" and "Nora". */
export interface Sides {
  me: string[];
  them: string[];
  isCertain: boolean;
}

/** How strongly a label says "this is the user". A name that matches weighs one. */
const PRONOUN_WEIGHTS = { me: 2, you: 1, her: -2, him: -2, them: -2 };

/** Puts distinct labels on two sides, or gives null when there are more than two people. */
export function chooseSides(labels: readonly string[], names: KnownNames): Sides | null {
  const people = groupPeople(labels, names);
  if (people.length > 2) return null;

  const [first = [], second = []] = people;
  const a = weigh(first, second, names);
  const b = weigh(second, first, names);
  const isCertain = a !== b && Math.max(a, b) >= 0;
  const firstIsMe = isCertain ? a > b : second.length > 0 && !sharesInitial(second, names.userName);
  return firstIsMe ? { me: first, them: second, isCertain } : { me: second, them: first, isCertain };
}

function groupPeople(labels: readonly string[], { userName }: KnownNames): string[][] {
  const people = groupBy(labels, speakerKey);
  const find = (test: (key: string) => boolean): string | undefined => [...people.keys()].find(test);
  const isUser = (key: string): boolean => isSameName(key, userName);
  const isHerOrHim = (key: string): boolean => key === 'her' || key === 'him';

  // People who type a chat drift between labels. That is only assumed where it saves the chat from being a group.
  const merge = (key = '', into = ''): void => {
    const [spellings, person] = [people.get(key), people.get(into)];
    if (people.size <= 2 || !spellings || !person) return;
    person.push(...spellings);
    people.delete(key);
  };

  merge(find(isUser), 'me');
  const match = find((key) => !pronounOf(key) && !isUser(key));
  const matchInFull = find((key) => key !== match && isSameName(key, match));
  const firstOther = find((key) => key !== 'me' && key !== 'you');
  if (people.has('me')) merge('you', firstOther);
  merge(matchInFull, match);
  merge('them', find(isHerOrHim));
  merge(find(isHerOrHim) ?? 'them', match);
  return [...people.values()];
}

function weigh(person: string[], other: string[], { userName, matchAlias }: KnownNames): number {
  const [label] = person;
  if (label === undefined) return 0;
  if (isFirstOfPair(label, other[0] ?? '', { userName, matchAlias })) return 1;

  const pronoun = person.map(pronounOf).find(Boolean);
  const byName = Number(isSameName(label, userName)) - Number(isSameName(label, matchAlias));
  return pronoun && (byName === 0 || person.length > 1) ? PRONOUN_WEIGHTS[pronoun] : byName;
}

/** "M" and "H" are me and her, unless they could be the two people's initials the other way round. */
function isFirstOfPair(label: string, other: string, { userName, matchAlias }: KnownNames): boolean {
  const isPair = PRONOUN_PAIRS.some(
    ([me, them]) => label.toLowerCase() === me && other.toLowerCase() === them,
  );
  return isPair && !sharesInitial([other], userName) && !sharesInitial([label], matchAlias);
}

function sharesInitial([label]: string[], name: string | null | undefined): boolean {
  return Boolean(label && name && label[0]?.toLowerCase() === name.trim()[0]?.toLowerCase());
}
