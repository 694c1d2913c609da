import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { apiClient } from '../server/test/client.ts';
import { localMode, ROOT, runProgram } from '../server/test/commands.ts';

test('packed and installed in an empty folder, it serves the web app and does the core job', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'reply-coach-install-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const npm = (...args: string[]) => execFileSync('npm', args, { cwd: folder, stdio: 'pipe' });
  // Packs dist/ as `npm ci` or `npm run build` left it.
  npm('pack', ROOT, '--ignore-scripts');
  npm('install', `./${readdirSync(folder)[0]}`, '--prefix=.', '--prefer-offline', '--no-audit', '--no-fund');

  const program = runProgram(join(folder, 'node_modules/.bin/ai-dating-reply-coach'), [], folder);
  onTestFinished(async () => void (await program.stop('SIGKILL')));
  const { url, enrol } = await localMode(program);
  const user = apiClient(url, await enrol('ana@example.com'));

  const { result } = (await user.post('/generate', { input: "haha you're trouble" })).body;
  expect(result.options).toHaveLength(4);

  const script = /<script src="(.+?)"/.exec((await user.get('/app/')).body)![1]!;
  for (const path of [script, '/app/ocr/worker.min.js']) {
    const { status, headers } = await user.get(path, { 'accept-encoding': 'br' });
    expect([status, headers.get('content-encoding')], path).toEqual([200, 'br']);
  }
});
