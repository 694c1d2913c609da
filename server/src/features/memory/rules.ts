import { sha256 } from '../../secrets.ts';

/** Spacing and punctuation, except between digits, where "5.5" and "55" are different facts. */
const NOISE = /(?<!\d)[\p{P}\s]|[\p{P}\s](?!\d)|\p{Cf}/gu;

/** The same for facts that differ only in case, spacing or punctuation, and different for each user. */
export function hashFact(userId: string, fact: string): string {
  return sha256(userId + fact.normalize('NFKC').toLowerCase().replace(NOISE, ''));
}
