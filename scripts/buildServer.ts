import { cp, rm } from 'node:fs/promises';
import { build } from 'esbuild';
import manifest from '../package.json' with { type: 'json' };

const output = process.argv[2] ?? 'dist';
for (const folder of ['server', 'migrations'])
  await rm(`${output}/${folder}`, { recursive: true, force: true });

// One bundle for each command, so that production holds none of local mode's code.
await build({
  entryPoints: ['start', 'serve', 'grant'].map((command) => `server/src/launcher/${command}.ts`),
  outdir: `${output}/server/launcher`,
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20.19',
  external: Object.keys(manifest.dependencies),
});
await cp('server/migrations', `${output}/migrations`, { recursive: true });
