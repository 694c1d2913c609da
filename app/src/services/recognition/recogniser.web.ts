import type { RecognisedPage } from '@reply-coach/core';
import type { Worker } from 'tesseract.js';
import { loadScreenshot, toPortableGreymap } from './ink/greyImage';
import { findMarks } from './ink/marks';
import { type Sheet, typeset } from './ink/typeset';
import type { Picture, RecognisePages } from './types';

const ASSETS = '/app/ocr';
/** Each worker holds its own copy of the model. */
const MOST_WORKERS = 3;
const LINE_LEVEL = '4';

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

/** Tesseract's table has a row for each line, followed by one for each of its words. */
function linesOf(table: string, sheet: Sheet): RecognisedPage['lines'] {
  const lines: RecognisedPage['lines'] = [];
  for (const cells of table.split('\n').map((row) => row.split('\t'))) {
    const [level, text = ''] = [cells[0], cells[11]];
    const [left = 0, top = 0, width = 0, height = 0, confidence = 0] = cells.slice(6, 11).map(Number);
    if (level === LINE_LEVEL) lines.push([]);
    const box = text && sheet.originOf({ left, top, right: left + width, bottom: top + height });
    if (box) lines.at(-1)?.push({ ...box, text, confidence: confidence / 100 });
  }
  return lines;
}

async function recognise(picture: Picture, starting: Promise<Worker>): Promise<RecognisedPage> {
  const screenshot = await loadScreenshot(picture.uri);
  const sheet = typeset(await findMarks(screenshot));
  const worker = await starting;
  // The sheet is always dark on white, so a second try in negative would only cost time.
  await worker.setParameters({ tessedit_do_invert: '0', user_defined_dpi: '300' });
  // Asking for blocks instead would throw on a picture with no text.
  const { data } = await worker.recognize(toPortableGreymap(sheet), {}, { text: false, tsv: true });
  return { width: screenshot.width, height: screenshot.height, lines: linesOf(data.tsv ?? '', sheet) };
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
