import type { RecognisedPage } from '@reply-coach/core';
import type { Worker } from 'tesseract.js';
import { inkOf } from './ink/inkOf';
import { loadGreyImage, toPortableGreymap } from './ink/greyImage';
import type { Picture, RecognisePages } from './types';

const ASSETS = '/app/ocr';
/** Each worker holds its own copy of the model, about 80 MB. */
const MOST_WORKERS = 3;

export const canRecogniseText = true;

async function startWorker(): Promise<Worker> {
  const { createWorker, OEM } = await import('tesseract.js');
  // A model that fails to download reaches only the error handler: createWorker would never settle.
  return new Promise((resolve, reject) => {
    createWorker('eng', OEM.LSTM_ONLY, {
      workerPath: `${ASSETS}/worker.min.js`,
      corePath: ASSETS,
      langPath: ASSETS,
      workerBlobURL: false,
      cacheMethod: 'none',
      errorHandler: reject,
    }).then(resolve, reject);
  });
}

async function recognise(picture: Picture, starting: Promise<Worker>): Promise<RecognisedPage> {
  const ink = await inkOf(await loadGreyImage(picture.uri));
  const worker = await starting;
  // The ink is always dark on white, so a second try in negative would only cost time.
  await worker.setParameters({ tessedit_do_invert: '0', user_defined_dpi: '300' });
  const { data } = await worker.recognize(toPortableGreymap(ink), {}, { text: false, blocks: true });
  const lines = (data.blocks ?? [])
    .flatMap((block) => block.paragraphs)
    .flatMap((paragraph) => paragraph.lines)
    .map(({ words }) =>
      words.map(({ text, confidence, bbox }) => ({
        text,
        confidence: confidence / 100,
        left: bbox.x0,
        top: bbox.y0,
        right: bbox.x1,
        bottom: bbox.y1,
      })),
    );
  return { width: ink.width, height: ink.height, lines };
}

export const recognisePages: RecognisePages = async (pictures, onPage) => {
  const count = Math.min(pictures.length, MOST_WORKERS, navigator.hardwareConcurrency);
  const workers = Array.from({ length: count }, startWorker);
  const pages: RecognisedPage[] = [];
  // The workers share one iterator, so each takes the next picture as it comes free.
  const waiting = pictures.entries();
  const work = async (worker: Promise<Worker>): Promise<void> => {
    for (const [index, picture] of waiting) {
      pages[index] = await recognise(picture, worker);
      onPage();
    }
  };
  try {
    await Promise.all([...workers, ...workers.map(work)]);
    return pages;
  } finally {
    void Promise.allSettled(workers.map(async (worker) => (await worker).terminate()));
  }
};
