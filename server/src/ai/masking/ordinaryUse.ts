import {
  ADDRESSING,
  AFTER_HELPING_VERBS,
  BEFORE_DATES,
  DETERMINERS,
  OBJECTS,
  SUBJECTS,
  SUBJECTS_OR_OBJECTS,
} from './wording/everyday.ts';
import { CALENDAR_NAMES, HELPING_VERB_NAMES, VERB_NAMES } from './wording/givenNames.ts';
import { runsOn, type Word } from './words.ts';

const DAY_BEFORE = /(?<![\d:.])\d\d? $/;
const DAY_AFTER = /^ \d\d?(?![\d:.])/;

/**
 * Whether a name that is also a word is plainly the word here: "will you", "some grace", "14 June".
 * Any doubt counts as the name.
 */
export function isOrdinaryUse(words: readonly Word[], at: number): boolean {
  const [previous, word, next] = [words[at - 1], words[at], words[at + 1]];
  if (!word) return false;
  const before = previous && runsOn(word) ? previous.key : '';
  const after = next && runsOn(next) ? next.key : '';
  if (ADDRESSING.has(before)) return false;

  if (CALENDAR_NAMES.has(word.key)) {
    const dated = DAY_BEFORE.test(word.gap.slice(-4)) || DAY_AFTER.test(next?.gap ?? '');
    if (dated || BEFORE_DATES.has(before)) return true;
  }

  const opensClause = HELPING_VERB_NAMES.has(word.key) && AFTER_HELPING_VERBS.has(after);
  // A capital is a name's, unless it merely starts a sentence.
  if (word.capitalised) return opensClause && before === '' && word.gap !== ', ';
  if (opensClause || DETERMINERS.has(before)) return true;
  return (
    VERB_NAMES.has(word.key) &&
    (SUBJECTS.has(before) || OBJECTS.has(after) || (SUBJECTS_OR_OBJECTS.has(before) && after !== ''))
  );
}
