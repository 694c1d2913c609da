import { execFileSync } from 'node:child_process';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { APP_FOLDER, EXPO_CLI } from './expo.ts';

const COMPRESSIBLE = /\.(html|js|css|json|svg|ttf|wasm|ico)$/;
/** The top quality takes twenty times as long for a few per cent. */
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };

async function precompress(file: string): Promise<void> {
  const content = await readFile(file);
  await writeFile(`${file}.gz`, await promisify(gzip)(content, { level: 9 }));
  await writeFile(`${file}.br`, await promisify(brotliCompress)(content, BROTLI));
}

const output = resolve(process.argv[2] ?? 'dist/web');

await import('./copyOcrAssets.ts');
execFileSync(process.execPath, [EXPO_CLI, 'export', '--platform', 'web', '--output-dir', output], {
  cwd: APP_FOLDER,
  // `npm pack` answers on standard output, so the export reports on standard error.
  stdio: ['ignore', process.stderr, process.stderr],
  env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
});

const files = await readdir(output, { recursive: true });
await Promise.all(
  files.filter((file) => COMPRESSIBLE.test(file)).map((file) => precompress(join(output, file))),
);
