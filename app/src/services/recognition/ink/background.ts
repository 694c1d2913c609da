import type { GreyImage } from './greyImage';
import { forEachRegion } from './regions';

// Differences in shade, out of 255.
const SMOOTH_GRADIENT = 12;
const SAME_SURFACE_STEP = 6;
const SAME_BACKGROUND = 28;
/** The side of a square, in picture widths. */
const SMALLEST_BACKGROUND = 1 / 22;
/** Parts of a photo are smooth too, but few are of one shade. */
const LEAST_FLAT_SHARE = 0.4;

/** Marks the large, smooth areas: the page, the bubbles and the keys. */
export function findBackground(image: GreyImage): Uint8Array {
  const { width, pixels } = image;
  const smooth = new Uint8Array(pixels.length);
  const flat = new Uint8Array(pixels.length);
  for (let at = 0; at < pixels.length - width; at++) {
    const shade = pixels[at] ?? 0;
    const gradient = Math.abs((pixels[at + 1] ?? 0) - shade) + Math.abs((pixels[at + width] ?? 0) - shade);
    if (gradient < SMOOTH_GRADIENT) smooth[at] = 1;
    if (gradient <= 1) flat[at] = 1;
  }
  const background = new Uint8Array(pixels.length);
  forEachRegion(image, smooth, SAME_SURFACE_STEP, (region) => {
    if (region.length < (width * SMALLEST_BACKGROUND) ** 2) return;
    let flatPixels = 0;
    for (let index = 0; index < region.length; index++) flatPixels += flat[region[index] ?? 0] ?? 0;
    if (flatPixels < region.length * LEAST_FLAT_SHARE) return;
    for (let index = 0; index < region.length; index++) background[region[index] ?? 0] = 1;
  });
  return background;
}

/**
 * Each pixel's distance from the background before and after it, along its row or its column. It is zero
 * where the two differ, which is how the edge of a bubble differs from a letter.
 */
export function contrastAlong(
  direction: 'row' | 'column',
  image: GreyImage,
  background: Uint8Array,
): Uint8Array {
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
