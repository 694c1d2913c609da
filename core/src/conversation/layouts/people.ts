import { isCapitalised, isSameName, looksLikeName, pronounOf, speakerKey } from '../labels.ts';
import type { Header } from './gather.ts';

/** What one line of a chat with bare names might be. */
export interface Row {
  /** Set where the line is short enough to be a name. */
  header?: Header;
  /** It is a pronoun, a name we were given, or the subject of "replied to you". */
  isSure: boolean;
  isScreen: boolean;
  endsBubble: boolean;
}

interface Candidate {
  label: string;
  uses: number;
  isSure: boolean;
  isNameLike: boolean;
}

const HANDLE = /^[a-z\d]+[._\d][\w.]*$/;

/** Tells the bare lines that are names from short messages. Maps each one's key to its person's label. */
export function choosePeople(rows: readonly Row[]): Map<string, string> {
  const candidates = findCandidates(rows);
  const uses = candidates.reduce((total, candidate) => total + candidate.uses, 0);
  const everyOtherLine = uses * 2 >= rows.filter(({ isScreen }) => !isScreen).length;
  const people: string[] = [];

  /** The more people there already are, the more evidence another one needs. */
  const isPerson = ({ label, uses, isSure, isNameLike }: Candidate): boolean => {
    if (isSure) return true;
    if (people.length === 0) return uses > 1 && (isNameLike || everyOtherLine);
    if (people.length > 1) return isNameLike && (uses > 1 || everyOtherLine);
    if (isNameLike) return uses > 1 || everyOtherLine || pronounOf(people[0] ?? '') !== undefined;
    return people[0] !== 'ME' && (uses > 1 || (everyOtherLine && looksLikeName(label)));
  };

  const labels = new Map<string, string>();
  for (const candidate of candidates.sort(byEvidence)) {
    const { label } = candidate;
    const same = people.find((person) => !pronounOf(person) && isSameName(label, person));
    if (!same && (people.length > 2 || !isPerson(candidate))) continue;
    if (!same) people.push(label);
    labels.set(speakerKey(label), same ?? label);
  }
  return labels;
}

function byEvidence(a: Candidate, b: Candidate): number {
  return (
    Number(b.isSure) - Number(a.isSure) || Number(b.isNameLike) - Number(a.isNameLike) || b.uses - a.uses
  );
}

/** A name has a message under it, and is not itself the message under another name. */
function findCandidates(rows: readonly Row[]): Candidate[] {
  const namesInCapitals = rows.some(({ header }) => header?.label === 'ME');
  const marksEnds = rows.some(({ endsBubble }) => endsBubble);
  const candidates = new Map<string, Candidate>();
  let expectsMessage = false;

  for (const [index, { header, isSure }] of rows.entries()) {
    const [above, below] = [rows[index - 1], rows[index + 1]];
    const repeats = (other?: Row): boolean =>
      Boolean(header && other?.header && isSameStart(header.label, other.header.label));
    const isFree: boolean = !expectsMessage && (isSure || !marksEnds || !above || above.isScreen);
    const hasMessage = header?.text || (below && (isSure || !below.isSure || repeats(below)));
    expectsMessage = false;
    if (!header || !hasMessage || !(isFree || repeats(above) || (isSure && index === 1))) continue;

    const { label } = header;
    const isNameLike = namesInCapitals
      ? label === label.toUpperCase()
      : isCapitalised(label) || HANDLE.test(label);
    const key = speakerKey(label);
    const candidate = candidates.get(key) ?? { label, uses: 0, isSure, isNameLike };
    candidate.uses += 1;
    candidate.isSure ||= isSure;
    candidates.set(key, candidate);
    expectsMessage = !header.text && (isSure || isNameLike || candidate.uses > 1);
  }
  return [...candidates.values()];
}

/** "Jo" above "Jo Lee". */
function isSameStart(a: string, b: string): boolean {
  return a === b || a.startsWith(`${b} `) || b.startsWith(`${a} `);
}
