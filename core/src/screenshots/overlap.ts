import { distance } from 'fastest-levenshtein';
import type { Turn } from '../schemas/index.ts';
import { transcriptLength } from '../text.ts';

/** Messages that two pictures both show, as pairs of indexes into the upper and the lower one. */
interface Overlap {
  pairs: [number, number][];
  evidence: number;
}

// Evidence is counted in characters. One shared "haha" may have been sent twice, so it is not enough;
// one longer message or two short ones are.
const EVIDENCE_PER_MESSAGE = 5;
const ENOUGH_EVIDENCE = 14;
const MISSED_MESSAGE_COST = 12;
const MISREAD_SHARE = 0.2;

const comparable = (text: string): string => text.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');

function isAlike(a: string, b: string): boolean {
  // "Table for 2" and "table for 4" are two messages; a misreading seldom turns one digit into another.
  if (a !== b && a.replace(/\d/g, '#') === b.replace(/\d/g, '#')) return false;
  return distance(a, b) <= Math.max(a.length, b.length) * MISREAD_SHARE;
}

/** Zero for different messages. The edge of a picture may hide the end of one or the start of the other. */
function evidenceAt(upper: Turn[], lower: Turn[], i: number, j: number): number {
  const [above, below] = [upper[i], lower[j]];
  if (!above || above.speaker !== below?.speaker) return 0;
  const [a, b] = [comparable(above.text), comparable(below.text)];
  const shared = Math.min(a.length, b.length);
  if (isAlike(a, b)) return shared + EVIDENCE_PER_MESSAGE;
  const isCut =
    (i === upper.length - 1 && isAlike(a, b.slice(0, a.length))) ||
    (j === 0 && isAlike(a.slice(-b.length), b));
  return isCut ? shared : 0;
}

/** The best alignment of the lower picture's start with the upper one, allowing for missed messages. */
function overlapOf(upper: Turn[], lower: Turn[]): Overlap | undefined {
  // The outermost message may be an unreadable sliver, so passing over it is nearly free.
  const costAtEdge = (missed: number): number => missed && 3 + (missed - 1) * MISSED_MESSAGE_COST * 2;
  const chains: (Overlap & { i: number; j: number })[] = [];
  for (const i of upper.keys()) {
    for (const j of lower.keys()) {
      const evidence = evidenceAt(upper, lower, i, j);
      if (evidence === 0) continue;
      const longer = chains
        .filter((chain) => chain.i < i && chain.j < j && i - chain.i + j - chain.j <= 4)
        .map(({ pairs, evidence, ...end }) => ({
          pairs,
          evidence: evidence - (i - end.i + j - end.j - 2) * MISSED_MESSAGE_COST,
        }));
      const start = strongest([{ pairs: [], evidence: -costAtEdge(j) }, ...longer]);
      if (start) chains.push({ i, j, pairs: [...start.pairs, [i, j]], evidence: start.evidence + evidence });
    }
  }
  const ended = chains.map(({ i, j, pairs, evidence }) => ({
    pairs,
    evidence: evidence - costAtEdge(Math.min(upper.length - 1 - i, lower.length - 1 - j)),
  }));
  return strongest(ended.filter(({ evidence }) => evidence >= ENOUGH_EVIDENCE));
}

function strongest<Item extends Overlap>(overlaps: Item[]): Item | undefined {
  return overlaps.sort((a, b) => b.evidence - a.evidence)[0];
}

/** Of each stretch that both pictures show, keeps the fuller reading. */
function merge(upper: Turn[], lower: Turn[], { pairs }: Overlap): Turn[] {
  const fuller = (a: Turn[], b: Turn[]): Turn[] => (transcriptLength(a) >= transcriptLength(b) ? a : b);
  const merged: Turn[] = [];
  let [nextUpper, nextLower] = [0, 0];
  for (const [i, j] of pairs) {
    merged.push(...fuller(upper.slice(nextUpper, i), lower.slice(nextLower, j)));
    const [above, below] = [upper.slice(i, i + 1), lower.slice(j, j + 1)];
    merged.push(...(i === upper.length - 1 ? fuller(below, above) : fuller(above, below)));
    [nextUpper, nextLower] = [i + 1, j + 1];
  }
  return [...merged, ...fuller(lower.slice(nextLower), upper.slice(nextUpper))];
}

/** Joins pictures along their overlaps, surest first. Those that share nothing keep the order given. */
export function joinPictures(pictures: Turn[][]): Turn[] {
  const join = strongest(
    pictures.flatMap((upper, i) =>
      pictures.flatMap((lower, j) => {
        const overlap = i === j ? undefined : overlapOf(upper, lower);
        return overlap ? { ...overlap, upper, lower, first: Math.min(i, j), second: Math.max(i, j) } : [];
      }),
    ),
  );
  if (!join) return pictures.flat();
  const merged = merge(join.upper, join.lower, join);
  return joinPictures(
    pictures
      .map((turns, index) => (index === join.first ? merged : turns))
      .filter((_, index) => index !== join.second),
  );
}
