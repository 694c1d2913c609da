import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import fastifyStatic from '@fastify/static';
import { chromium } from '@playwright/test';
import type { ScreenshotReading } from '@reply-coach/core';
import { build } from 'esbuild';
import Fastify from 'fastify';
import { chromiumPath } from '../../scripts/chromium.ts';
import { copyOcrAssets } from '../../scripts/ocrAssets.ts';

/** What the bundle puts on the page. */
declare const recognition: {
  recogniseChat(pictures: { uri: string }[], onProgress: () => void): Promise<ScreenshotReading>;
};

const SERVICE = resolve(import.meta.dirname, '../../app/src/services/recognition/index.ts');
const PAGE = '<!doctype html><input type="file" multiple><script src="/app/recognition.js"></script>';
const POLICY = "default-src 'self'; script-src 'self' 'wasm-unsafe-eval'; img-src blob:";

function readPickedFiles(input: HTMLInputElement): Promise<ScreenshotReading> {
  const pictures = Array.from(input.files ?? [], (file) => ({ uri: URL.createObjectURL(file) }));
  return recognition.recogniseChat(pictures, () => undefined);
}

/** Runs the app's own web recogniser in a blank Chromium page, for as long as `use` takes. */
export async function withBrowserRecogniser<Result>(
  use: (read: (files: string[]) => Promise<ScreenshotReading>) => Promise<Result>,
): Promise<Result> {
  const browser = await chromium.launch({ executablePath: chromiumPath() });
  const root = await mkdtemp(join(tmpdir(), 'recogniser-'));
  const server = Fastify();
  try {
    await copyOcrAssets(join(root, 'ocr'));
    await build({
      entryPoints: [SERVICE],
      outfile: join(root, 'recognition.js'),
      bundle: true,
      globalName: 'recognition',
      resolveExtensions: ['.web.ts', '.ts', '.js'],
    });
    server.addHook('onRequest', async (_, reply) => void reply.header('content-security-policy', POLICY));
    server.register(fastifyStatic, { root, prefix: '/app/' });
    server.get('/', (_, reply) => reply.type('text/html').send(PAGE));

    const page = await browser.newPage();
    await page.goto(await server.listen({ host: '127.0.0.1', port: 0 }));
    const input = page.locator('input');
    return await use(async (files) => {
      await input.setInputFiles(files);
      return input.evaluate(readPickedFiles);
    });
  } finally {
    await browser.close();
    await server.close();
    await rm(root, { recursive: true });
  }
}
