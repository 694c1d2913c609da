import { execFileSync } from 'node:child_process';

/** The browser that the tests, the evaluation and the benchmarks drive. */
export function chromiumPath(): string {
  return process.env.CHROMIUM ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();
}
