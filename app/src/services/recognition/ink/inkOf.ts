import type { GreyImage } from './greyImage';
import { forEachRegion } from './regions';

// Differences in shade, out of 255.
const SMOOTH_GRADIENT = 12;
const SAME_SURFACE_STEP = 6;
const SAME_BACKGROUND = 28;
const FAINTEST_INK = 24;
const FAINTEST_LETTER = 56;

// Lengths, in picture widths.
const SMALLEST_BACKGROUND = 1 / 22;
const TALLEST_LETTER = 0.07;
const SMALLEST_EMOJI = 0.036;

/** Marks the large, smooth areas: the page, the bubbles and the keys. */
function findBackground(image: GreyImage): Uint8Array {
  const { width, pixels } = image;
  const smooth = new Uint8Array(pixels.length);
  for (let at = 0; at < pixels.length - width; at++) {
    const shade = pixels[at] ?? 0;
    const gradient = Math.abs((pixels[at + 1] ?? 0) - shade) + Math.abs((pixels[at + width] ?? 0) - shade);
    if (gradient < SMOOTH_GRADIENT) smooth[at] = 1;
  }
  const background = new Uint8Array(pixels.length);
  forEachRegion(image, smooth, SAME_SURFACE_STEP, (region) => {
    if (region.length < (width * SMALLEST_BACKGROUND) ** 2) return;
    for (let index = 0; index < region.length; index++) background[region[index] ?? 0] = 1;
  });
  return background;
}

/**
 * Each pixel's distance from the background before and after it, along its row or its column. It is zero
 * where the two differ, which is how the edge of a bubble differs from a letter.
 */
function contrastAlong(direction: 'row' | 'column', image: GreyImage, background: Uint8Array): Uint8Array {
  const { width, height, pixels } = image;
  const [tracks, trackStride, length, stride] =
    direction === 'row' ? [height, width, width, 1] : [width, 1, height, width];
  const contrast = new Uint8Array(pixels.length);
  for (let track = 0; track < tracks; track++) {
    let before = -1;
    for (let step = 0, at = track * trackStride; step < length; step++, at += stride) {
      if (!background[at]) continue;
      if (before >= 0 && at - before > stride) {
        const [first, last] = [pixels[before] ?? 0, pixels[at] ?? 0];
        if (Math.abs(first - last) <= SAME_BACKGROUND) {
          for (let inside = before + stride; inside < at; inside += stride) {
            contrast[inside] = Math.abs((pixels[inside] ?? 0) - (first + last) / 2);
          }
        }
      }
      before = at;
    }
  }
  return contrast;
}

/** False for outlines, avatars and emoji, which would be read as junk. */
function isLetterShaped(mark: Int32Array, pictureWidth: number): boolean {
  let [left, right, first, last] = [Infinity, 0, Infinity, 0];
  for (const at of mark) {
    left = Math.min(left, at % pictureWidth);
    right = Math.max(right, at % pictureWidth);
    first = Math.min(first, at);
    last = Math.max(last, at);
  }
  const [width, height] = [right - left + 1, (last - first) / pictureWidth + 1];
  const isDisc =
    Math.min(width, height) > pictureWidth * SMALLEST_EMOJI &&
    width < height * 1.3 &&
    mark.length > width * height * 0.6;
  const isRule = width > pictureWidth * 0.1 && width > height * 15;
  return height < pictureWidth * TALLEST_LETTER && !isDisc && !isRule;
}

/** Draws every letter at full strength, so that grey on white reads as well as white on black. */
function drawLetters(contrast: GreyImage): GreyImage {
  const page = new Uint8Array(contrast.pixels.length).fill(255);
  const inked = contrast.pixels.map((strength) => Number(strength >= FAINTEST_INK));
  forEachRegion(contrast, inked, Infinity, (mark) => {
    const peak = mark.reduce((most, at) => Math.max(most, contrast.pixels[at] ?? 0), 0);
    if (peak < FAINTEST_LETTER || !isLetterShaped(mark, contrast.width)) return;
    for (const at of mark) page[at] = 255 - (255 * (contrast.pixels[at] ?? 0)) / peak;
  });
  return { ...contrast, pixels: page };
}

/** Runs one pass over the picture as a task of its own, so that the page can draw in between. */
async function inOwnTask<Result>(pass: () => Result): Promise<Result> {
  await new Promise((resolve) => setTimeout(resolve));
  return pass();
}

/**
 * Redraws a screenshot's text as black on white. Tesseract takes one threshold for a whole picture,
 * and so loses one speaker wherever light and dark bubbles meet.
 */
export async function inkOf(image: GreyImage): Promise<GreyImage> {
  const background = await inOwnTask(() => findBackground(image));
  const across = await inOwnTask(() => contrastAlong('row', image, background));
  const down = await inOwnTask(() => contrastAlong('column', image, background));
  const pixels = await inOwnTask(() => across.map((strength, at) => Math.min(strength, down[at] ?? 0)));
  return inOwnTask(() => drawLetters({ ...image, pixels }));
}
