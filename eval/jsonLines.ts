import { readFile, writeFile } from 'node:fs/promises';
import { z } from 'zod';
import { SetupError } from '../server/src/settings.ts';

export async function readJsonLines<Row>(file: string, schema: z.ZodType<Row>): Promise<Row[]> {
  const text = await readFile(file, 'utf8').catch((error: Error) => {
    throw new SetupError(error.message);
  });
  return text.split('\n').flatMap((line, index) => {
    try {
      return line.trim() ? [schema.parse(JSON.parse(line.trim()))] : [];
    } catch (error) {
      const reason = error instanceof z.ZodError ? z.prettifyError(error) : 'not JSON';
      throw new SetupError(`${file}, line ${index + 1}: ${reason}`);
    }
  });
}

export async function writeJsonLines(file: string, rows: readonly unknown[]): Promise<void> {
  await writeFile(file, rows.map((row) => `${JSON.stringify(row)}\n`).join(''));
}
