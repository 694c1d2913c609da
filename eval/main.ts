import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { runCommand } from '../server/src/launcher/command.ts';
import type { Scorer } from './report.ts';

const CASE_FILES = new Map([
  ['pastes', 'pastes.jsonl'],
  ['screens', 'screens/cases.json'],
  ['privacy', 'privacy.jsonl'],
  ['replies', 'replies.jsonl'],
  ['conversations', 'conversations.jsonl'],
]);

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { export: { type: 'string' }, answers: { type: 'string' } },
});
const [kind = '', file] = positionals;
const bundledFile = CASE_FILES.get(kind);

if (!bundledFile) {
  const kinds = [...CASE_FILES.keys()].join('|');
  console.error(`Usage: npm run eval -- ${kinds} [FILE] [--export FILE | --answers FILE]`);
  process.exit(2);
}

// Loaded on demand: one scorer needs a browser, another a database.
const { score } = (await import(`./scorers/${kind}.ts`)) as { score: Scorer };

await runCommand(async () => {
  const report = await score({ ...values, file: file ?? resolve(import.meta.dirname, 'cases', bundledFile) });
  if (!report) return;
  for (const line of [...report.misses, ...(report.figures ?? [])]) console.log(line);
  console.log(`${kind}: ${report.right}/${report.total}`);
});
