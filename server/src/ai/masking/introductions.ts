import { isEverydayWord, isGivenName, isNeverName, looksEveryday } from './lexicon.ts';
import { CLAUSE_STARTS, CUES, GERMAN, NAME_QUESTION, SIGN_OFFS, type Cue } from './wording/cues.ts';
import { PARTICLES, ROLES } from './wording/everyday.ts';
import { WORD_NAMES } from './wording/givenNames.ts';
import { isTitleCase, runsOn, splitWords, wordSet, type Word } from './words.ts';

const signOffs = wordSet(SIGN_OFFS);
const clauseStarts = wordSet(CLAUSE_STARTS);
const german = wordSet(GERMAN);
const AND = wordSet('and y e et und');
const POSSESSIVES = wordSet('my his her our their your ur');
const ARTICLES = wordSet('o a');

/** German writes every job with a capital: "ich bin Lehrerin". */
const GERMAN_NOUN = /(?:er|erin|[tgz]in|eur|ent|ant|ekt|oge|mann|frau)$/;

/** Phrases by their last word, longest first. */
const PHRASES = new Map<string, { keys: string[]; cue: Cue }[]>();
for (const [cue, list] of Object.entries(CUES) as [Cue, string][]) {
  for (const phrase of list.split(',')) {
    const keys = splitWords(phrase).map((word) => word.key);
    const last = keys.at(-1) ?? '';
    const phrases = [...(PHRASES.get(last) ?? []), { keys, cue }];
    PHRASES.set(
      last,
      phrases.sort((a, b) => b.keys.length - a.keys.length),
    );
  }
}

function cueEndingAt(words: readonly Word[], at: number): Cue | undefined {
  return PHRASES.get(words[at]?.key ?? '')?.find(({ keys }) =>
    keys.every((key, offset) => words[at - keys.length + 1 + offset]?.key === key),
  )?.cue;
}

function endsClause(next: Word | undefined): boolean {
  return !runsOn(next) || clauseStarts.has(next.key);
}

/** Weighs what the cue promises against the look of the word. */
function isName(words: readonly Word[], at: number, cue: Cue, inGerman: boolean): boolean {
  const word = words[at];
  if (!word || word.key.length < 2 || isNeverName(word.key) || ROLES.has(word.key)) return false;
  const next = words[at + 1];
  const titled = isTitleCase(word);
  const signedOff = runsOn(next) && signOffs.has(next.key);

  if (WORD_NAMES.has(word.key)) {
    return (
      titled ||
      (cue !== 'pointing' && (endsClause(next) || cue === 'naming')) ||
      (signedOff && next.key === 'btw')
    );
  }
  if (isGivenName(word.key)) {
    // "it's Taylor Swift" is seldom an introduction.
    return cue !== 'pointing' || !runsOn(next) || !isTitleCase(next) || words[at + 2]?.key === 'from';
  }

  const unusual = !looksEveryday(word.key);
  switch (cue) {
    case 'naming':
      return titled || !(word.key.includes('-') ? looksEveryday : isEverydayWord)(word.key);
    case 'relation':
      return (
        titled || (unusual && words.slice(Math.max(0, at - 6), at).some(({ key }) => POSSESSIVES.has(key)))
      );
    case 'foreignRelation':
      return titled;
    case 'greeting':
      return unusual && endsClause(next) && (titled || /^h[ei]y?$/.test(words[at - 1]?.key ?? ''));
    case 'pointing':
      return (unusual || titled) && (signedOff || (runsOn(next) && next.key === 'from' && unusual));
    case 'self': {
      if (inGerman && GERMAN_NOUN.test(word.key)) return false;
      const inEnglish = /^(?:im|am|actually)$/.test(words[at - 1]?.key ?? '');
      if (titled) return unusual || (signedOff && next.key === 'btw');
      return unusual && inEnglish && (endsClause(next) || (next !== undefined && !looksEveryday(next.key)));
    }
  }
}

/** The surname that may follow the first name at `at`. `loosely` takes one in lower case too. */
export function surnameAfter(words: readonly Word[], at: number, loosely = false): Word[] {
  const surname: Word[] = [];
  let particles = 0;
  for (const word of words.slice(at + 1, at + 5)) {
    if (!runsOn(word) || surname.length === 2) break;
    if (PARTICLES.has(word.key)) {
      particles++;
      continue;
    }
    // "Lucía de Sevilla" says where she is from.
    if (particles === 1 && words[at + 1]?.key === 'de' && !loosely) break;
    if (word.key.length < 2 || isNeverName(word.key) || /['’](?:m|ll|ve|d|re|t)$/.test(word.text)) break;
    const typedSmall = loosely && surname.length === 0 && particles === 0 && !words[at]?.capitalised;
    if (!isTitleCase(word) && !(typedSmall && !looksEveryday(word.key) && endsClause(words[at + 2]))) break;
    surname.push(word);
  }
  return surname;
}

/** Where a name would stand after the cue that ends at `at`, and how much that cue still promises there. */
function candidateAfter(words: readonly Word[], at: number, cue: Cue): [number, Cue] | undefined {
  const next = words[at + 1];
  if (!next) return undefined;
  const isRelation = cue === 'relation' || cue === 'foreignRelation';
  if (runsOn(next)) {
    if (cue === 'relation' && /^(?:is|named|called)$/.test(next.key)) {
      const called = next.key !== 'is' ? at + 1 : words[at + 2]?.key === 'called' ? at + 2 : undefined;
      return called === undefined ? [at + 2, 'greeting'] : [called + 1, 'naming'];
    }
    return [at + 1, cue];
  }
  if (cue === 'naming' && /^ ?[:"“«'…]+ ?$|^\.{3} ?$/.test(next.gap)) return [at + 1, cue];
  if (next.gap === '. ' && /^m(?:r|rs|s)$/.test(words[at]?.key ?? '')) return [at + 1, cue];
  if (!/^(?:, | \()$/.test(next.gap)) return undefined;
  if (isRelation && ARTICLES.has(next.key)) return [at + 2, 'greeting'];
  return isRelation || cue === 'greeting' ? [at + 1, 'greeting'] : undefined;
}

/** The first words of the few lines after "what's your name?". */
function answersToNameQuestion(text: string, words: readonly Word[]): number[] {
  const answers: number[] = [];
  let at = 0;
  for (const { index } of text.matchAll(NAME_QUESTION)) {
    while ((words[at]?.start ?? Infinity) <= index) at++;
    const line = words.slice(at, at + 20).findIndex((word) => word.gap.includes('\n'));
    if (line < 0) continue;
    const label = words.slice(at + line + 1, at + line + 4).findIndex((word) => word.gap.endsWith(': '));
    answers.push(at + line + label + 1);
  }
  return answers;
}

/** Words that the text presents as someone's name: "im Keziah", "my roommate Anjali", "Noor here". */
export function findIntroducedNames(text: string, words: readonly Word[]): Word[] {
  const inGerman = words.some((word) => german.has(word.key));
  const names: Word[] = [];

  const consider = (at: number, cue: Cue): boolean => {
    const word = words[at];
    if (!word || !isName(words, at, cue, inGerman)) return false;
    names.push(word, ...surnameAfter(words, at, cue === 'naming' || cue === 'self'));
    return true;
  };

  words.forEach((word, at) => {
    const next = words[at + 1];
    if (runsOn(next) && !runsOn(word) && !isNeverName(word.key)) {
      const isSignOff = next.key === 'btw' || (next.key === 'here' && endsClause(words[at + 2]));
      if (isSignOff && (isGivenName(word.key) || (isTitleCase(word) && !looksEveryday(word.key))))
        names.push(word);
    }

    const cue = cueEndingAt(words, at);
    if (!cue) return;
    if (word.text.toLowerCase() === 'im' && inGerman && !isGivenName(next?.key ?? '')) return;
    const candidate = candidateAfter(words, at, cue);
    if (!candidate || !consider(...candidate) || cue === 'greeting' || cue === 'pointing') return;

    // "my friends Ana, Bo and Cy"
    for (let last = candidate[0]; cue !== 'self' && last < candidate[0] + 6; last++) {
      const joined = AND.has(words[last + 1]?.key ?? '');
      if (joined) last++;
      const listed = words[last + 1];
      if (!listed || !(joined || (listed.gap === ', ' && word.key.endsWith('s')))) break;
      if (
        !consider(last + 1, looksEveryday(listed.key) || !listed.capitalised ? 'pointing' : 'foreignRelation')
      )
        break;
    }
  });

  for (const at of answersToNameQuestion(text, words)) {
    const word = words[at];
    const standsAlone = endsClause(words[at + 1]) || surnameAfter(words, at).length > 0;
    if (word && standsAlone && (isGivenName(word.key) || !looksEveryday(word.key))) consider(at, 'naming');
  }
  return names;
}
