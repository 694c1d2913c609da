import { explainsCapital, isGivenName, isNeverName, looksEveryday } from './lexicon.ts';
import { cueEndingAt, endsClause, isName, surnameAfter } from './nameRules.ts';
import {
  AND,
  ARTICLES,
  GERMAN,
  INTERJECTIONS,
  KISSES,
  NAME_QUESTION,
  PLACING,
  TITLES,
  YOU,
  type Cue,
} from './wording/cues.ts';
import { GIVEN_NAMES } from './wording/givenNames.ts';
import { isTitleCase, matchesIn, runsOn, type Word } from './words.ts';

const LONGEST_LIST = 6;
/** A signature has a line of its own, after a dash or under "Best,". */
const SIGNATURE_GAP = /(?:,\n|\n[-–—~] ?)$/;

/** Where a name would stand after the cue that ends at `at`, and how much that cue still promises there. */
function candidateAfter(words: readonly Word[], at: number, cue: Cue): [number, Cue] | undefined {
  const next = words[at + 1];
  if (!next) return undefined;
  const isRelation = cue === 'relation' || cue === 'foreignRelation';
  if (runsOn(next)) {
    if (TITLES.has(next.key)) return [at + 2, cue];
    if (cue === 'relation' && /^(?:is|named|called)$/.test(next.key)) {
      const called = next.key !== 'is' ? at + 1 : words[at + 2]?.key === 'called' ? at + 2 : undefined;
      return called === undefined ? [at + 2, 'greeting'] : [called + 1, 'naming'];
    }
    return [at + 1, cue];
  }
  if (cue === 'naming' && /^ ?[:"“«'…]+ ?$|^\.{3} ?$/.test(next.gap)) return [at + 1, cue];
  if (!/^(?:, | \()$/.test(next.gap)) return undefined;
  if (isRelation && ARTICLES.has(next.key)) return [at + 2, 'greeting'];
  return isRelation || cue === 'greeting' ? [at + 1, 'greeting'] : undefined;
}

/** The first words of the few lines after "what's your name?". */
function answersToNameQuestion(text: string, words: readonly Word[]): number[] {
  const answers: number[] = [];
  let at = 0;
  for (const { index } of matchesIn(text, NAME_QUESTION)) {
    while ((words[at]?.start ?? Infinity) <= index) at++;
    const line = words.slice(at, at + 20).findIndex((word) => word.gap.includes('\n'));
    if (line < 0) continue;
    const label = words.slice(at + line + 1, at + line + 4).findIndex((word) => word.gap.endsWith(': '));
    answers.push(at + line + label + 1);
  }
  return answers;
}

/** A name that comes before its cue: "Noor here", "Oskar is my brother", "Ada for short", "ok Niamh, you win". */
function precedesCue(words: readonly Word[], at: number): boolean {
  const [word, next, third] = [words[at], words[at + 1], words[at + 2]];
  if (!word || !next || isNeverName(word.key)) return false;
  const possessive = next.key === 'is' ? at + 2 : next.gap === ', ' ? at + 1 : -1;
  const cued =
    (words[possessive]?.key === 'my' && cueEndingAt(words, possessive + 1) === 'relation') ||
    (next.gap === ', ' &&
      YOU.has(next.key) &&
      runsOn(third) &&
      INTERJECTIONS.has(words[at - 1]?.key ?? '')) ||
    (next.key === 'for' && third?.key === 'short') ||
    (runsOn(next) && !runsOn(word) && (next.key === 'btw' || (next.key === 'here' && endsClause(third))));
  // "i love Lisbon, my sister lives there"
  if (!cued || (next.key === 'my' && !endsClause(words[at + 3]))) return false;
  return isGivenName(word.key) || (isTitleCase(word) && !explainsCapital(word.key));
}

/** A name set off from the sentence, as when someone is spoken to or signs: "you free, Priya?", "Love, Nat x". */
function standsApart(words: readonly Word[], at: number): boolean {
  const [previous, word, next] = [words[at - 1], words[at], words[at + 1]];
  if (!word || !isTitleCase(word)) return false;
  const opens = !runsOn(word) || KISSES.has(previous?.key ?? '');
  const ends = !runsOn(next) || KISSES.has(next?.key ?? '');
  // "Sofia, Bulgaria" and "Rome, Sofia" are places.
  const isListed = (next?.gap === ', ' && isTitleCase(next)) || (word.gap === ', ' && isPlaceLike(previous));
  if (!opens || !ends || isListed) return false;
  if (GIVEN_NAMES.has(word.key)) return true;

  const signs = !next && SIGNATURE_GAP.test(word.gap) && !explainsCapital(word.key);
  return signs && words.filter(({ gap }) => SIGNATURE_GAP.test(gap)).length === 1;
}

/** "Mrs Ada Quill". With one name only, a title is as likely to be a drink's or a song's: "Dr Pepper". */
function fullNameAfterTitle(words: readonly Word[], at: number): Word[] {
  const first = words[at + 1];
  if (!TITLES.has(words[at]?.key ?? '') || !first || !isTitleCase(first) || !/^\.? $/.test(first.gap))
    return [];
  const name = [first, ...surnameAfter(words, at + 1)];
  return name.length > 1 && name.some(({ key }) => isGivenName(key) || !explainsCapital(key)) ? name : [];
}

function isPlaceLike(word: Word | undefined): boolean {
  return word !== undefined && isTitleCase(word) && !explainsCapital(word.key);
}

/** "call me Bex, only my mum says Rebecca": a given name, or one that starts alike, later in the sentence. */
function otherFormsAfter(words: readonly Word[], at: number): Word[] {
  const opening = words[at]?.key.slice(0, 3) ?? '';
  const following = words.slice(at + 1, at + 9);
  const end = following.findIndex(({ gap }) => /[.!?\n]/.test(gap));
  return following.slice(0, end < 0 ? undefined : end).filter((word, offset) => {
    const next = words[at + offset + 2];
    const hasSurname = next !== undefined && runsOn(next) && isTitleCase(next);
    const isPlace = PLACING.has(words[at + offset]?.key ?? '');
    const isShortForm = word.key.startsWith(opening) && !explainsCapital(word.key);
    return (GIVEN_NAMES.has(word.key) || isShortForm) && isTitleCase(word) && !hasSurname && !isPlace;
  });
}

/** Words that the text presents as someone's name: "im Keziah", "my roommate Anjali", "Noor here". */
export function findIntroducedNames(text: string, words: readonly Word[]): Word[] {
  const inGerman = words.some((word) => GERMAN.has(word.key));
  const names: Word[] = [];

  const consider = (at: number, cue: Cue): boolean => {
    const word = words[at];
    if (!word || !isName(words, at, cue, inGerman)) return false;
    const isIntroduction = cue === 'naming' || cue === 'self';
    names.push(word, ...surnameAfter(words, at, isIntroduction));
    if (isIntroduction) names.push(...otherFormsAfter(words, at));
    return true;
  };

  /** The rest of "my friends Ana, Bo and Cy". Only after a plural does a comma carry the list on. */
  const considerList = (first: number, isPlural: boolean): void => {
    for (let last = first; last < first + LONGEST_LIST; last++) {
      const isJoined = AND.has(words[last + 1]?.key ?? '');
      if (isJoined) last++;
      const listed = words[last + 1];
      if (!listed || !(isJoined || (isPlural && listed.gap === ', '))) return;
      const isDoubtful = looksEveryday(listed.key) || !listed.capitalised;
      if (!consider(last + 1, isDoubtful ? 'pointing' : 'foreignRelation')) return;
    }
  };

  words.forEach((word, at) => {
    const next = words[at + 1];
    if (precedesCue(words, at) || standsApart(words, at)) names.push(word);
    names.push(...fullNameAfterTitle(words, at));

    const cue = cueEndingAt(words, at);
    if (!cue) return;
    if (word.text.toLowerCase() === 'im' && inGerman && !isGivenName(next?.key ?? '')) return;
    const candidate = candidateAfter(words, at, cue);
    if (!candidate || !consider(...candidate) || cue === 'greeting' || cue === 'pointing') return;

    if (cue !== 'self') considerList(candidate[0], word.key.endsWith('s'));
  });

  for (const at of answersToNameQuestion(text, words)) {
    const word = words[at];
    const standsAlone = endsClause(words[at + 1]) || surnameAfter(words, at).length > 0;
    if (word && standsAlone && (isGivenName(word.key) || !looksEveryday(word.key))) consider(at, 'naming');
  }
  return names;
}
