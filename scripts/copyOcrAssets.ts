// Puts the web's text recogniser beside the app, so that it loads from our own origin and not from a CDN.
import { resolve } from 'node:path';
import { copyOcrAssets } from './ocrAssets.ts';

await copyOcrAssets(resolve(import.meta.dirname, '../app/public/ocr'));
