import { readFile, writeFile } from 'node:fs/promises';
import type { z } from 'zod';

export async function readJsonLines<Row>(file: string, schema: z.ZodType<Row>): Promise<Row[]> {
  const lines = (await readFile(file, 'utf8')).split('\n').map((line) => line.trim());
  return lines.filter(Boolean).map((line) => schema.parse(JSON.parse(line)));
}

export async function writeJsonLines(file: string, rows: readonly unknown[]): Promise<void> {
  await writeFile(file, rows.map((row) => `${JSON.stringify(row)}\n`).join(''));
}
