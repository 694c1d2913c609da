import { fold, tidy } from './lines.ts';
import type { KnownNames } from './types.ts';
import { DAY } from './wording/calendar.ts';
import {
  APP,
  ASIDE,
  COACH_NOTE,
  NARRATED_PRONOUN,
  NOT_A_NAME,
  PRONOUNS,
  SAYS,
  YOU_SENT,
} from './wording/labels.ts';

export type Pronoun = keyof typeof PRONOUNS;

const PRONOUN_KINDS = new Map(
  Object.entries(PRONOUNS).flatMap(([kind, words]) =>
    words.split('|').map((word) => [word, kind as Pronoun]),
  ),
);
const NARRATED_LABELS: Record<string, string> = {
  me: 'Me',
  my: 'Me',
  her: 'Her',
  him: 'Him',
  his: 'Him',
  them: 'Them',
  their: 'Them',
};
const MOST_NAME_WORDS = 4;
const LONGEST_NAME = 40;

const PHONE_OR_EMAIL = /^\+?\(?\d[\d ().‑-]{6,}$|^\S+@\S+\.\w+$/;
const SENTENCE_MARKS = /[?!,;:"“”/。，？！]/;
const STARTS_LOWER_CASE = /^\p{Ll}/u;
const NAME_PARTICLE = /^(?:d[aeio]s?|del|der|van|von|la|le|al|el|bin|from)$/;
const WORD_CORE = /[\p{L}\p{N}](?:\S*[\p{L}\p{N}\p{M}])?/gu;

/** A label without its decoration: "**She said**" is "She", and "~ Noor" is "Noor". */
export function cleanLabel(raw: string): string {
  const label = tidy(raw).replace(/\*|^[~@] ?/g, '');
  if (YOU_SENT.test(label.toLowerCase())) return 'You';
  const narrated = NARRATED_PRONOUN.exec(label)?.slice(1).join('').toLowerCase();
  if (narrated) return NARRATED_LABELS[narrated] ?? label;
  const speaker = label.replace(SAYS, '');
  return speaker !== label && /^i$/i.test(speaker) ? 'Me' : speaker;
}

export function pronounOf(label: string): Pronoun | undefined {
  return PRONOUN_KINDS.get(label.toLowerCase());
}

/** The same for every spelling of one speaker's label. */
export function speakerKey(label: string): string {
  const plain = label.toLowerCase();
  return PRONOUN_KINDS.get(plain) ?? plain;
}

/** "Dan" is "Dan Rivera" and "dan r. ✨", but neither "Danielle" nor, given a surname, another Dan. */
export function isSameName(label: string, name: string | null | undefined): boolean {
  if (!name) return false;
  const [first, ...rest] = nameWords(label);
  const [otherFirst, ...otherRest] = nameWords(name);
  if (first === undefined) return label === tidy(name);
  const [surname = '', otherSurname = ''] = [rest[0], otherRest[0]];
  const surnamesFit = surname.startsWith(otherSurname) || otherSurname.startsWith(surname);
  return first === otherFirst && (surnamesFit || rest.at(-1) === otherRest.at(-1));
}

/** Makes the test for a label that needs no further evidence of being a speaker. */
export function knownSpeakers({ userName, matchAlias }: KnownNames): (label: string) => boolean {
  const names = [userName, matchAlias].flatMap((name) => name ?? []);
  const firstNames = names.map((name) => nameWords(name)[0] ?? '');
  return (label) => {
    if (pronounOf(label)) return true;
    const plain = withoutAccents(label.toLowerCase());
    if (!firstNames.some((first) => plain.includes(first))) return false;
    return names.some(
      (name) => isSameName(label, name) && (fold(label) === fold(name) || looksLikeName(label)),
    );
  };
}

/** Short, and neither a sentence nor a word that opens one. */
export function couldBeName(label: string): boolean {
  if (label.length > LONGEST_NAME) return false;
  if (PHONE_OR_EMAIL.test(label)) return true;
  if (!/^\D/.test(label) || SENTENCE_MARKS.test(label) || label.split(' ').length > MOST_NAME_WORDS)
    return false;
  const plain = label.toLowerCase();
  return (
    ![NOT_A_NAME, COACH_NOTE, ASIDE].some((words) => words.test(plain)) &&
    !(plain.length > 3 && DAY.test(plain))
  );
}

/** One word, such as a handle, or several with capitals. */
export function looksLikeName(label: string): boolean {
  return couldBeName(label) && (isCapitalised(label) || nameWords(label).length === 1);
}

/** True too in scripts that have no capitals. */
export function isCapitalised(label: string): boolean {
  return label.split(' ').every((word) => !STARTS_LOWER_CASE.test(word) || NAME_PARTICLE.test(word));
}

function nameWords(name: string): string[] {
  return (withoutAccents(fold(name)).match(WORD_CORE) ?? []).filter((word) => !APP.test(word));
}

function withoutAccents(text: string): string {
  return text.normalize('NFD').replace(/[\u0300-\u036F\uFE0F]/g, '');
}
