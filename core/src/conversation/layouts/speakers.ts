import {
  couldBeName,
  isCapitalised,
  isKnownSpeaker,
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
  key: string;
  label: string;
  uses: (LabelLine & { index: number })[];
}

/** Tells the labels that are people from "plot twist:" and "Doors:". Returns their keys. */
export function chooseSpeakers(
  labelLines: readonly (LabelLine | null)[],
  lines: readonly Line[],
  names: KnownNames,
): Set<string> {
  const candidates = groupByLabel(labelLines);
  const known = candidates.filter(({ label }) => isKnownSpeaker(label, names));
  const knownKeys = new Set(known.map(({ key }) => key));
  const others = candidates.filter(({ key, label }) => !knownKeys.has(key) && couldBeName(label));

  const form = commonest(
    (known.length > 0 ? known : others).flatMap(({ uses }) => uses),
    (use) => use.form,
  );
  const isWrittenAlike = (use: LabelLine): boolean => use.form === form;
  const isListItem = ({ index }: { index: number }): boolean =>
    /[:：]$/.test(lines[index - 1]?.text ?? '') && labelLines[index - 1]?.text !== '' && index > 1;

  const pair = known.filter(({ label, uses }) => pronounOf(label) || uses.some(isWrittenAlike));
  const further: Candidate[] = [];
  for (const candidate of others.sort((a, b) => b.uses.length - a.uses.length)) {
    const { label, uses } = candidate;
    const isFirstSpeaker = pair.length === 0;
    if (
      !uses.some((use) => isWrittenAlike(use) || (pair.length < 2 && use.form === 'colon' && uses.length > 1))
    )
      continue;
    if (uses.length === 1 && (!looksLikeName(label) || (!isFirstSpeaker && uses.some(isListItem)))) continue;
    (pair.length < 2 ? pair : further).push(candidate);
  }

  const start = Math.min(...pair.slice(0, 2).map(({ uses }) => uses[0]?.index ?? 0));
  const speakerLines = new Set([...pair, ...further].flatMap(({ uses }) => uses.map(({ index }) => index)));
  const isSettled = pair.every(({ uses }) => uses.length > 1);
  const arePronouns = pair.every(({ label }) => pronounOf(label));
  const areCapitalised = pair.every(({ label }) => isCapitalised(label));

  /** Calling a chat a group refuses it, so a third label must look more like a person than the first two. */
  const isThirdPerson = ({ label, uses: [use, again] }: Candidate): boolean => {
    if (!use || !looksLikeName(label) || (areCapitalised && !isCapitalised(label))) return false;
    if (again) return true;
    if (arePronouns || /^\d/.test(use.text)) return false;
    if (use.index < start) return !isSettled && !lines[use.index + 1]?.gap;
    return form === 'alone'
      ? lines[use.index]?.gap === lines[pair[1]?.uses.at(-1)?.index ?? 0]?.gap
      : speakerLines.has(use.index - 1);
  };
  return new Set([...pair, ...further.filter(isThirdPerson)].map(({ key }) => key));
}

function groupByLabel(labelLines: readonly (LabelLine | null)[]): Candidate[] {
  const candidates = new Map<string, Candidate>();
  labelLines.forEach((labelLine, index) => {
    if (!labelLine) return;
    const key = speakerKey(labelLine.label);
    const candidate = candidates.get(key) ?? { key, label: labelLine.label, uses: [] };
    candidate.uses.push({ ...labelLine, index });
    candidates.set(key, candidate);
  });
  return [...candidates.values()];
}
