import { type ChildProcess, execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { expect, vi } from 'vitest';
import { apiClient } from './client.ts';
import { PROFILE } from './harness.ts';

const ROOT = join(import.meta.dirname, '../..');

export const eventually = <Value>(check: () => Value | Promise<Value>) => vi.waitFor(check, 60_000);

/** Bundles the server as the build does, and runs its commands as real processes in a folder of their own. */
export function buildCommands() {
  // Below node_modules, where the bundles find their libraries.
  const cache = join(ROOT, 'node_modules/.cache');
  mkdirSync(cache, { recursive: true });
  const folder = mkdtempSync(join(cache, 'test-build-'));
  execFileSync(process.execPath, ['--import=tsx', 'scripts/buildServer.ts', folder], { cwd: ROOT });
  const bundle = (command: string) => join(folder, `server/launcher/${command}.js`);
  const children: ChildProcess[] = [];

  function run(command: string, env: Record<string, string> = {}, ...args: string[]) {
    const child = spawn(process.execPath, [bundle(command), ...args], {
      cwd: folder,
      env: { PORT: '0', ...env },
    });
    children.push(child);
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

  function remove() {
    for (const child of children) child.kill('SIGKILL');
    rmSync(folder, { recursive: true, maxRetries: 5 });
  }

  return { folder, run, remove, sourceOf: (command: string) => readFileSync(bundle(command), 'utf8') };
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
