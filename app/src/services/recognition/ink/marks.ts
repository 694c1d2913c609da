import { type Box, heightOf, widthOf } from '@reply-coach/core';
import { contrastAlong, findBackground } from './background';
import type { GreyImage, Screenshot } from './greyImage';
import { forEachRegion } from './regions';

/** A connected piece of ink: a letter, a dot, or letters that touch. */
export interface Mark extends Box {
  /** Row by row, from 0 to 255. Every mark is at full strength, so grey on white reads like white on black. */
  ink: Uint8Array;
}

// Differences in shade or warmth, out of 255.
const FAINTEST_INK = 24;
const FAINTEST_LETTER = 48;
const EMOJI_WARMTH = 40;

// Lengths, in picture widths.
const TALLEST_LETTER = 0.07;
const SMALLEST_EMOJI = 0.044;

function markOf(region: Int32Array, { width, pixels }: GreyImage, peak: number): Mark {
  const box = { left: Infinity, top: Infinity, right: 0, bottom: 0 };
  for (const at of region) {
    box.left = Math.min(box.left, at % width);
    box.right = Math.max(box.right, (at % width) + 1);
    box.top = Math.min(box.top, Math.floor(at / width));
    box.bottom = Math.max(box.bottom, Math.floor(at / width) + 1);
  }
  const ink = new Uint8Array(widthOf(box) * heightOf(box));
  for (const at of region) {
    const place = (Math.floor(at / width) - box.top) * widthOf(box) + (at % width) - box.left;
    ink[place] = (255 * (pixels[at] ?? 0)) / peak;
  }
  return { ...box, ink };
}

/** False for outlines, rules and round icons, which would be read as junk. */
function isLetterShaped(mark: Mark, area: number, pictureWidth: number): boolean {
  const [width, height] = [widthOf(mark), heightOf(mark)];
  const isSquare = Math.min(width, height) > pictureWidth * SMALLEST_EMOJI && width < height * 1.3;
  const isDisc = isSquare && area > width * height * 0.72;
  const isRule = width > pictureWidth * 0.1 && width > height * 15;
  return height < pictureWidth * TALLEST_LETTER && !isDisc && !isRule;
}

/** Faces, hands and hearts are warmer than what lies behind them. Black or white text never is. */
function isWarm(region: Int32Array, { warmth }: Screenshot, background: Uint8Array): boolean {
  const behind = warmth[background.lastIndexOf(1, region[0])] ?? 0;
  return region.reduce((sum, at) => sum + (warmth[at] ?? 0), 0) / region.length > behind + EMOJI_WARMTH;
}

/** Runs one pass over the picture as a task of its own, so that the page can draw in between. */
async function inOwnTask<Result>(pass: () => Result): Promise<Result> {
  await new Promise((resolve) => setTimeout(resolve));
  return pass();
}

/**
 * Lifts the letters off a screenshot. Tesseract takes one threshold for a whole picture, and so by
 * itself loses one speaker wherever light and dark bubbles meet.
 */
export async function findMarks(screenshot: Screenshot): Promise<Mark[]> {
  const background = await inOwnTask(() => findBackground(screenshot));
  const across = await inOwnTask(() => contrastAlong('row', screenshot, background));
  const down = await inOwnTask(() => contrastAlong('column', screenshot, background));
  const pixels = await inOwnTask(() => across.map((strength, at) => Math.min(strength, down[at] ?? 0)));
  const inked = await inOwnTask(() => pixels.map((strength) => Number(strength >= FAINTEST_INK)));
  const contrast = { ...screenshot, pixels };

  const marks: Mark[] = [];
  await inOwnTask(() =>
    forEachRegion(contrast, inked, Infinity, (region) => {
      const peak = region.reduce((most, at) => Math.max(most, pixels[at] ?? 0), 0);
      if (peak < FAINTEST_LETTER || isWarm(region, screenshot, background)) return;
      const mark = markOf(region, contrast, peak);
      if (isLetterShaped(mark, region.length, screenshot.width)) marks.push(mark);
    }),
  );
  return marks;
}
