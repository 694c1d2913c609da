import { explainsCapital, isEverydayWord, isGivenName, isNeverName, looksEveryday } from './lexicon.ts';
import { CLAUSE_STARTS, CUES, POSSESSIVES, SIGN_OFFS, type Cue } from './wording/cues.ts';
import { PARTICLES, ROLES } from './wording/everyday.ts';
import { WORD_NAMES } from './wording/givenNames.ts';
import { isTitleCase, runsOn, splitWords, type Word } from './words.ts';

/** German writes every job with a capital: "ich bin Lehrerin". */
const GERMAN_NOUN = /(?:er|erin|[tgz]in|eur|ent|ant|ekt|oge|mann|frau)$/;

/** Capitalised for emphasis or by custom, rather than as a name: "I'm Sixteen", "I'm Polish". */
const STATE = /(?:ed|ing|teen|age|ish|ese|ian|ican|ist)$/;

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

export function cueEndingAt(words: readonly Word[], at: number): Cue | undefined {
  return PHRASES.get(words[at]?.key ?? '')?.find(({ keys }) =>
    keys.every((key, offset) => words[at - keys.length + 1 + offset]?.key === key),
  )?.cue;
}

export function endsClause(next: Word | undefined): boolean {
  return !next || !runsOn(next) || CLAUSE_STARTS.has(next.key);
}

/** Weighs what the cue promises against the look of the word. */
export function isName(words: readonly Word[], at: number, cue: Cue, inGerman: boolean): boolean {
  const word = words[at];
  if (!word || word.key.length < 2 || isNeverName(word.key) || ROLES.has(word.key)) return false;
  const next = words[at + 1];
  const titled = isTitleCase(word);
  const signedOff = next !== undefined && runsOn(next) && SIGN_OFFS.has(next.key);

  if (WORD_NAMES.has(word.key)) {
    return (
      titled ||
      (cue !== 'pointing' && (endsClause(next) || cue === 'naming')) ||
      (signedOff && next?.key === 'btw')
    );
  }
  if (isGivenName(word.key)) {
    // "it's Taylor Swift" is seldom an introduction.
    return (
      cue !== 'pointing' || !next || !runsOn(next) || !isTitleCase(next) || words[at + 2]?.key === 'from'
    );
  }

  const unusual = titled ? !explainsCapital(word.key) : !looksEveryday(word.key);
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
      // "hey, it's Odalys!"
      if (unusual && endsClause(next) && cueEndingAt(words, at - 2) === 'greeting') return true;
      return (unusual || titled) && (signedOff || (runsOn(next) && next?.key === 'from' && unusual));
    case 'self': {
      if (inGerman && GERMAN_NOUN.test(word.key)) return false;
      const inEnglish = /^(?:im|am|actually)$/.test(words[at - 1]?.key ?? '');
      if (titled) return unusual || (inEnglish && endsClause(next) && !STATE.test(word.key));
      return unusual && inEnglish && (endsClause(next) || (next !== undefined && !looksEveryday(next.key)));
    }
  }
}

/** The surname that may follow the first name at `at`. `loosely` takes one in lower case too. */
export function surnameAfter(words: readonly Word[], at: number, loosely = false): Word[] {
  const surname: Word[] = [];
  let particles = 0;
  let afterInitial = false;
  for (const word of words.slice(at + 1, at + 5)) {
    if (!(runsOn(word) || (afterInitial && word.gap === '. ')) || surname.length === 2) break;
    afterInitial = /^[B-HJ-Z]$/.test(word.text);
    if (afterInitial) continue;
    if (PARTICLES.has(word.key)) {
      particles++;
      continue;
    }
    // "Lucía de Sevilla" says where she is from.
    if (particles === 1 && words[at + 1]?.key === 'de' && !loosely) break;
    if (word.key.length < 2 || isNeverName(word.key) || /['’](?:m|ll|ve|d|re|t)$/.test(word.text)) break;
    const typedSmall = loosely && surname.length === 0 && particles === 0 && !words[at]?.capitalised;
    const isOrdinary = looksEveryday(word.key) || CLAUSE_STARTS.has(word.key);
    if (!isTitleCase(word) && !(typedSmall && !isOrdinary && endsClause(words[at + 2]))) break;
    surname.push(word);
  }
  return surname;
}
