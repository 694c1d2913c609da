import { readFile } from 'node:fs/promises';
import { dirname, resolve } from 'node:path';
import type { Turn } from '@reply-coach/core';
import { turnSchema } from '@reply-coach/core/schemas';
import { z } from 'zod';
import type { Report, Scorer } from '../report.ts';
import { withBrowserRecogniser } from '../screens/browserRecogniser.ts';
import { rightTurns } from '../screens/compareTurns.ts';

const casesSchema = z.array(
  z.object({ id: z.string(), files: z.array(z.string()), turns: z.array(turnSchema) }),
);

function describe(fault: string, turns: Turn[], right: Turn[]): string[] {
  return turns
    .filter((turn) => !right.includes(turn))
    .map(({ speaker, text }) => `${fault} ${speaker} ${JSON.stringify(text)}`);
}

export const score: Scorer = async ({ file }) => {
  const cases = casesSchema.parse(JSON.parse(await readFile(file, 'utf8')));

  return withBrowserRecogniser(async (read) => {
    const report: Report = { right: 0, total: 0, misses: [] };
    for (const { id, files, turns: expected } of cases) {
      const { turns } = await read(files.map((name) => resolve(dirname(file), name)));
      const pairs = rightTurns(expected, turns);
      report.right += pairs.length;
      report.total += Math.max(expected.length, turns.length);
      const faults = [
        ...describe('missed', expected, pairs.flat()),
        ...describe('added', turns, pairs.flat()),
      ];
      if (faults.length > 0) report.misses.push(`${id}: ${faults.join('; ')}`);
    }
    return report;
  });
};
