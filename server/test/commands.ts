import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, expect, vi } from 'vitest';
import { apiClient } from './client.ts';
import { PROFILE } from './harness.ts';

export const ROOT = join(import.meta.dirname, '../..');

type Settings = Record<string, string>;

export const eventually = <Value>(check: () => Value | Promise<Value>) => vi.waitFor(check, 60_000);

/** Runs a program on a free port, with no other settings than those given. */
export function runProgram(file: string, args: string[], cwd: string, settings: Settings = {}) {
  const child = spawn(file, args, { cwd, env: { PATH: process.env.PATH, PORT: '0', ...settings } });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
  const exitCode = once(child, 'close').then(([code]) => code);

  return {
    exitCode,
    output: () => output,
    /** Waits for the pattern, and returns its first group. */
    printed: (pattern: RegExp) =>
      eventually(() => {
        expect(output).toMatch(pattern);
        return pattern.exec(output)![1]!;
      }),
    stop(signal: NodeJS.Signals) {
      child.kill(signal);
      return exitCode;
    },
  };
}

type Program = ReturnType<typeof runProgram>;

/** Bundles the server as the build does, for one test file, and runs its commands as real processes. */
export function commandsForFile() {
  vi.setConfig({ testTimeout: 120_000, hookTimeout: 120_000 });
  // Below node_modules, where the bundles find their libraries.
  const cache = join(ROOT, 'node_modules/.cache');
  mkdirSync(cache, { recursive: true });
  const folder = mkdtempSync(join(cache, 'test-build-'));
  execFileSync(process.execPath, ['--import=tsx', 'scripts/buildServer.ts', folder], { cwd: ROOT });
  const bundle = (command: string) => join(folder, `server/launcher/${command}.js`);
  const programs: Program[] = [];

  function run(command: string, settings?: Settings, ...args: string[]) {
    const program = runProgram(process.execPath, [bundle(command), ...args], folder, settings);
    programs.push(program);
    return program;
  }

  afterAll(async () => {
    await Promise.all(programs.map((program) => program.stop('SIGKILL')));
    rmSync(folder, { recursive: true });
  });
  return { folder, run, sourceOf: (command: string) => readFileSync(bundle(command), 'utf8') };
}

/** Signs in and onboards as a person would, reading the code with `findCode`. */
export async function signUp(url: string, email: string, findCode: () => Promise<string>, redeemAt = url) {
  const { body: started } = await apiClient(url).post('/auth/email/start', { email, isAdult: true });
  const { body: session } = await apiClient(redeemAt).post('/auth/email', {
    ...started,
    code: await findCode(),
  });
  expect((await apiClient(url, session.sessionToken).put('/profile', PROFILE)).status).toBe(200);
  return session.sessionToken as string;
}

/** Waits for local mode to print its address. `enrol` returns a new user's token. */
export async function localMode(program: Program) {
  const url = await program.printed(/running in local mode at (\S+)/);
  const enrol = (email: string) =>
    signUp(url, email, () => program.printed(new RegExp(`Sign-in code for ${email}: (\\d+)`)));
  return { ...program, url, enrol };
}
