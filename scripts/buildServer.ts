import { cp, rm } from 'node:fs/promises';
import { build } from 'esbuild';
import manifest from '../package.json' with { type: 'json' };

for (const folder of ['dist/server', 'dist/migrations']) await rm(folder, { recursive: true, force: true });

// One bundle for each command, so that production holds none of local mode's code.
await build({
  entryPoints: ['start', 'serve', 'grant'].map((command) => `server/src/launcher/${command}.ts`),
  outdir: 'dist/server/launcher',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  external: Object.keys(manifest.dependencies),
});
await cp('server/migrations', 'dist/migrations', { recursive: true });
