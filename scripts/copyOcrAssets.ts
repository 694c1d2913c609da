// Puts the web's text recogniser beside the app, so that it loads from our own origin and not from a CDN.
import { copyFile, mkdir } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { basename, join, resolve } from 'node:path';

const ASSETS = [
  'tesseract.js/dist/worker.min.js',
  // A browser downloads only the fastest of these that it can run.
  'tesseract.js-core/tesseract-core-relaxedsimd-lstm.wasm.js',
  'tesseract.js-core/tesseract-core-simd-lstm.wasm.js',
  'tesseract.js-core/tesseract-core-lstm.wasm.js',
  '@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz',
];

const app = resolve(import.meta.dirname, '../app');
const folder = process.argv[2] ?? join(app, 'public/ocr');
const fromApp = createRequire(join(app, 'package.json'));

await mkdir(folder, { recursive: true });
await Promise.all(ASSETS.map((asset) => copyFile(fromApp.resolve(asset), join(folder, basename(asset)))));
