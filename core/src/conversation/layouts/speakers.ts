import {
  couldBeName,
  isCapitalised,
  knownSpeakers,
  looksLikeName,
  pronounOf,
  speakerKey,
} from '../labels.ts';
import type { Line } from '../lines.ts';
import type { KnownNames } from '../types.ts';
import { commonest } from './gather.ts';
import type { LabelLine } from './labelLine.ts';

/** One label and every line that it opens. */
interface Candidate {
  label: string;
  uses: [Use, ...Use[]];
}

interface Use extends LabelLine {
  number: number;
  /** The line above ends in a colon, as before a list. */
  isListed: boolean;
  /** The line below is set apart, as below a title. */
  isSetApart: boolean;
}

/** Tells the labels that are people from "plot twist:" and "Doors:", and returns their keys. */
export function chooseSpeakers(
  labelLines: readonly (LabelLine | null)[],
  lines: readonly Line[],
  names: KnownNames,
): Set<string> {
  const isKnown = knownSpeakers(names);
  const known: Candidate[] = [];
  const unknown: Candidate[] = [];
  for (const candidate of groupByLabel(labelLines, lines)) {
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
  const likely = unknown
    .filter(isWrittenAlike)
    .filter(({ label, uses }) => uses.length > 1 || (looksLikeName(label) && !uses[0].isListed))
    .sort((a, b) => b.uses.length - a.uses.length);

  const pair = [...sure, ...likely.splice(0, Math.max(0, 2 - sure.length))];
  return new Set([...pair, ...findOthers(likely, pair)].map(({ label }) => speakerKey(label)));
}

/** Calling a chat a group refuses it, so a third label must look more like a person than the first two. */
function findOthers(candidates: Candidate[], pair: Candidate[]): Candidate[] {
  const start = Math.min(...pair.slice(0, 2).map(({ uses }) => uses[0].number));
  const labelled = new Set([...pair, ...candidates].flatMap(({ uses }) => uses.map(({ number }) => number)));
  const isSettled = pair.every(({ uses }) => uses.length > 1);
  const arePronouns = pair.every(({ label }) => pronounOf(label));
  const areCapitalised = pair.every(({ label }) => isCapitalised(label));

  return candidates.filter(({ label, uses: [use, again] }) => {
    if (!looksLikeName(label) || (areCapitalised && !isCapitalised(label))) return false;
    if (again) return true;
    if (arePronouns || /^\d/.test(use.text)) return false;
    if (use.number < start) return !isSettled && (use.form === 'alone' || !use.isSetApart);
    return labelled.has(use.number - 1) === (use.form !== 'alone');
  });
}

function groupByLabel(labelLines: readonly (LabelLine | null)[], lines: readonly Line[]): Candidate[] {
  const candidates = new Map<string, Candidate>();
  labelLines.forEach((labelLine, number) => {
    if (!labelLine) return;
    const isBelowTitle = number === 1 && !labelLines[0]?.text;
    const isListed = !isBelowTitle && /[:：]$/.test(lines[number - 1]?.text ?? '');
    const { label, text, form } = labelLine;
    const use = { label, text, form, number, isListed, isSetApart: Boolean(lines[number + 1]?.gap) };
    const key = speakerKey(label);
    const candidate = candidates.get(key);
    if (candidate) candidate.uses.push(use);
    else candidates.set(key, { label, uses: [use] });
  });
  return [...candidates.values()];
}
