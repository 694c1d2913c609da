import { existsSync } from 'node:fs';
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
