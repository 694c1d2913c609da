import { copyFile, mkdir } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { basename, join } from 'node:path';

const ASSETS = [
  'tesseract.js/dist/worker.min.js',
  // A browser downloads only the fastest of these that it can run.
  'tesseract.js-core/tesseract-core-relaxedsimd-lstm.wasm.js',
  'tesseract.js-core/tesseract-core-simd-lstm.wasm.js',
  'tesseract.js-core/tesseract-core-lstm.wasm.js',
  '@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz',
];

const fromApp = createRequire(new URL('../app/package.json', import.meta.url));

/** Copies what the web's text recogniser loads at run time. */
export async function copyOcrAssets(folder: string): Promise<void> {
  await mkdir(folder, { recursive: true });
  await Promise.all(ASSETS.map((asset) => copyFile(fromApp.resolve(asset), join(folder, basename(asset)))));
}
