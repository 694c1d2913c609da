import { existsSync } from 'node:fs';
import { type OpenDatabase, openDatabase } from '../db/database.ts';
import { causesOf } from '../http/logging.ts';
import { SetupError } from '../settings.ts';

/** Runs a command with the settings of `.env`, which the real environment overrides. */
export async function runCommand(command: () => Promise<unknown>): Promise<void> {
  if (existsSync('.env')) process.loadEnvFile();
  try {
    await command();
  } catch (error) {
    console.error(error instanceof SetupError ? error.message : error);
    process.exit(1);
  }
}

/** An ignored `--port 4000` would look as if it had worked. */
export function refuseArguments(): void {
  if (process.argv.length <= 2) return;
  throw new SetupError(
    'This takes no arguments. Put settings, such as PORT=4000, in the environment or .env.',
  );
}

/** Whatever stops the database from opening, such as a missing right or a full disk, is the operator's to fix. */
export function openOrExplain(settings: Parameters<typeof openDatabase>[0]): Promise<OpenDatabase> {
  return openDatabase(settings).catch((error: unknown) => {
    if (error instanceof SetupError) throw error;
    const place = settings.DATABASE_URL ? 'DATABASE_URL' : `DATA_DIR (${settings.DATA_DIR})`;
    const reason = causesOf(error).at(-1)?.message ?? error;
    throw new SetupError(`Cannot set up the database in ${place}: ${reason}`);
  });
}
