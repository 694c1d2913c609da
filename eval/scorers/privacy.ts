import { z } from 'zod';
import { createMasker } from '../../server/src/ai/masking/index.ts';
import { readJsonLines } from '../jsonLines.ts';
import type { Scorer } from '../report.ts';

const privacyCase = z.object({
  id: z.string(),
  userName: z.string(),
  matchAlias: z.string().nullish(),
  text: z.string(),
  secret: z.array(z.string()),
  keep: z.array(z.string()),
});

// Chinese, Japanese and Thai have no spaces, so there any occurrence counts.
const WORD_CHARACTER = String.raw`[[\p{L}\p{N}]--[\p{scx=Han}\p{scx=Hiragana}\p{scx=Katakana}\p{sc=Thai}]]`;

/** Whole words, case-sensitive. */
function shows(text: string, phrase: string): boolean {
  const escaped = phrase.replace(/[\\^$.*+?()[\]{}|/]/g, '\\$&');
  const open = new RegExp(`^${WORD_CHARACTER}`, 'v').test(phrase) ? `(?<!${WORD_CHARACTER})` : '';
  const close = new RegExp(`${WORD_CHARACTER}$`, 'v').test(phrase) ? `(?!${WORD_CHARACTER})` : '';
  return new RegExp(open + escaped + close, 'v').test(text);
}

export const score: Scorer = async ({ file }) => {
  const misses: string[] = [];
  const secrets = { right: 0, total: 0 };
  const keeps = { right: 0, total: 0 };

  for (const { id, text, secret, keep, ...people } of await readJsonLines(file, privacyCase)) {
    const masked = createMasker(people).mask(text);
    const leaked = secret.filter((phrase) => shows(masked, phrase));
    const lost = keep.filter((phrase) => !shows(masked, phrase));
    secrets.total += secret.length;
    secrets.right += secret.length - leaked.length;
    keeps.total += keep.length;
    keeps.right += keep.length - lost.length;
    misses.push(
      ...leaked.map((phrase) => `${id}: leaked "${phrase}"`),
      ...lost.map((phrase) => `${id}: lost "${phrase}"`),
    );
  }

  const rate = keeps.total > 0 ? ` (${((100 * keeps.right) / keeps.total).toFixed(1)}%)` : '';
  return { ...secrets, misses, figures: [`kept: ${keeps.right}/${keeps.total}${rate}`] };
};
