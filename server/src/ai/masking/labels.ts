import { namesInConversation } from '@reply-coach/core';
import { isGivenName, isNeverName, looksEveryday } from './lexicon.ts';
import { HEADINGS, PARTICLES, ROLES } from './wording/everyday.ts';
import { fold, matchesIn, splitWords, type Word } from './words.ts';

const { raw } = String;
const TIME = raw`\d{1,2}[:.h]\d\d(?:[:.]\d\d)?(?:\s?[ap]\.?\s?m\.?)?`;
const DATE = raw`\d{1,4}[./-]\d{1,2}(?:[./-]\d{1,4})?\.?`;
const STAMP = raw`\[[^\]\n]{1,40}\]|\([^)\n]{1,40}\)|(?:${DATE},? (?:\p{L}{1,3} )?)?${TIME}(?: ?[-–—|])?`;
const LEAD = raw`[ >*_~•-]{0,6}`;
const LABEL = new RegExp(
  raw`^${LEAD}(?:${STAMP})?${LEAD}(?<label>[^\s:：\[(][^\n:：,!?]{0,39}?)(?: ?[(\[][^)\]\n]{1,30}[)\]])?[*_ ]{0,2}(?:：|:(?![)(/]|(?<=\d:)\d|[DP3]\b))`,
  'gimu',
);

const isHeading = ({ key }: Word): boolean => HEADINGS.has(key) || (key.length > 1 && isNeverName(key));

export const isRole = (label: string): boolean => ROLES.has(fold(label.trim()));

/** The labels in front of lines, such as "Priya" in "[19:02] Priya: hi", but not "plot twist" or "update". */
export function findSpeakerLabels(text: string, isKnown: (key: string) => boolean): string[] {
  // The chat reader knows the layouts that put a name on a line of its own.
  const speakers = (/\n.*\n./s.test(text) && namesInConversation(text)) || [];
  if (speakers.length === 0 && !/[:：]/.test(text)) return [];
  const counts = new Map(speakers.map((name) => [name, 0]));
  for (const { groups } of matchesIn(text, LABEL)) {
    const label = groups?.label ?? '';
    counts.set(label, (counts.get(label) ?? 0) + 1);
  }

  const labels = [...counts].map(([label, count]) => ({ label, count, words: splitWords(label) }));
  const inChat = labels.some(({ label, words }) => isRole(label) || isKnown(words[0]?.key ?? ''));

  return labels
    .filter(({ label, count, words }) => {
      const [first] = words;
      if (!first) return /^\p{L}{1,6}$/u.test(label) && (inChat || count > 1);
      if (isRole(label) || words.length > 5 || first.start > 4) return false;
      if (words.length === 1 && isGivenName(first.key)) return true;
      if (words.length === 1 && first.key.length === 1) return inChat;
      if (isHeading(first) || HEADINGS.has(words.at(-1)?.key ?? '')) return false;

      const capitals = words.every((word) => word.capitalised || PARTICLES.has(word.key));
      const nameLike = (word: Word): boolean => isGivenName(word.key) || !looksEveryday(word.key);
      if (capitals) return nameLike(first) || count > 1 || (inChat && labels.length === 2);
      if (count > 1) return nameLike(first) || (inChat && words.length === 1);
      if (words.length === 1) return nameLike(first);
      return words.length === 2 && isGivenName(first.key) && words.every(nameLike);
    })
    .map(({ label }) => label);
}
