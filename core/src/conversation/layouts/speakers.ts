import { distance } from 'fastest-levenshtein';
import { commonest, groupBy } from '../groups.ts';
import {
  couldBeName,
  isCapitalised,
  knownSpeakers,
  looksLikeName,
  pronounOf,
  speakerKey,
} from '../labels.ts';
import type { Line } from '../lines.ts';
import { asksSomething } from '../questions.ts';
import type { KnownNames } from '../types.ts';
import { LIST_OPENING, QUANTITY } from '../wording/labels.ts';
import type { LabelLine } from './labelLine.ts';

/** One label and every line that it opens. */
interface Candidate {
  label: string;
  uses: [Use, ...Use[]];
}

interface Use extends LabelLine {
  /** The number of its line. */
  number: number;
}

/** Tells the labels that are people from "plot twist:" and "Doors:", and maps each to its right spelling. */
export function chooseSpeakers(
  labelLines: readonly (LabelLine | null)[],
  lines: readonly Line[],
  names: KnownNames,
): Map<string, string> {
  const isKnown = knownSpeakers(names);
  const known: Candidate[] = [];
  const unknown: Candidate[] = [];
  for (const candidate of groupByLabel(labelLines)) {
    if (isKnown(candidate.label)) known.push(candidate);
    else if (couldBeName(candidate.label)) unknown.push(candidate);
  }

  // People label a whole chat one way, so "Sam - be serious" among "Me:" lines is not a label.
  const form = commonest(
    (known.length > 0 ? known : unknown).flatMap(({ uses }) => uses),
    (use) => use.form,
  );
  const isWrittenAlike = ({ uses }: Candidate): boolean => uses.some((use) => use.form === form);
  const sure = known.filter((candidate) => pronounOf(candidate.label) || isWrittenAlike(candidate));

  // Only a title may end in a colon above a speaker; anything else that does opens a list.
  const followsColon = ({ number }: Use): boolean =>
    /[:：]$/.test(lines[number - 1]?.text ?? '') && !(number === 1 && !labelLines[0]?.text);
  const weigh = ({ uses }: Candidate): number =>
    uses.length === 1 && isListItem(uses[0], lines) ? 0 : uses.length;
  const likely = unknown
    .filter(isWrittenAlike)
    .filter(({ label, uses }) => uses.length > 1 || (looksLikeName(label) && !followsColon(uses[0])))
    .sort((a, b) => weigh(b) - weigh(a));

  const pair = [...sure, ...likely.splice(0, Math.max(0, 2 - sure.length))];
  const spellings = new Map<string, string>();
  for (const { uses } of [...pair, ...findOthers(likely, pair, lines)])
    for (const { label } of uses) spellings.set(label, label);
  for (const candidate of likely) {
    const meant = pair.find((speaker) => isTypo(candidate, speaker));
    if (meant) spellings.set(candidate.label, meant.label);
  }
  return spellings;
}

/** One "Hee" among many "Her". */
function isTypo({ label, uses }: Candidate, speaker: Candidate): boolean {
  const isClose = label[0] === speaker.label[0] && distance(label, speaker.label) === 1;
  return uses.length === 1 && speaker.uses.length > 1 && speaker.label.length > 2 && isClose;
}

/** Calling a chat a group refuses it, so a third label must look more like a person than the first two. */
function findOthers(candidates: Candidate[], pair: Candidate[], lines: readonly Line[]): Candidate[] {
  const start = Math.min(...pair.slice(0, 2).map(({ uses }) => uses[0].number));
  const isSettled = pair.every(({ uses }) => uses.length > 1);
  const arePronouns = pair.every(({ label }) => pronounOf(label));
  const areCapitalised = pair.every(({ label }) => isCapitalised(label));
  const spoken = new Set(pair.flatMap(({ uses }) => uses.map(({ number }) => number)));

  return candidates.filter(({ label, uses: [use, again] }) => {
    if (!looksLikeName(label) || (areCapitalised && !isCapitalised(label))) return false;
    if (again) return true;
    if (arePronouns || isListItem(use, lines)) return false;
    // Above the chat, a label may be its title.
    if (use.number < start) return !isSettled && (use.form === 'alone' || !lines[use.number + 1]?.gap);
    // Inside a message of several lines it is part of that message; alone under a label it is the message.
    const followsLabel = spoken.has(use.number - 1);
    return use.form === 'alone' ? !followsLabel : followsLabel;
  });
}

/** "Eggs: two", or a label under "we need" or "Jo: Pizza: yes". Under a question it is someone's answer. */
function isListItem({ number, text }: Use, lines: readonly Line[]): boolean {
  const above = lines[number - 1]?.plain ?? '';
  const isFirstAmount = QUANTITY.test(text.toLowerCase()) && !QUANTITY.test(above.replace(/^[^:]*: /, ''));
  return (isFirstAmount || LIST_OPENING.test(above)) && !asksSomething(above);
}

function groupByLabel(labelLines: readonly (LabelLine | null)[]): Candidate[] {
  const all = labelLines
    .map((found, number) => found && { label: found.label, text: found.text, form: found.form, number })
    .filter((use) => use !== null);
  return [...groupBy(all, ({ label }) => speakerKey(label)).values()].map((uses) => ({
    label: uses[0].label,
    uses,
  }));
}
