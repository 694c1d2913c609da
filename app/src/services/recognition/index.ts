import { readScreenshots, type ScreenshotReading } from '@reply-coach/core';
import { recognisePages } from './recogniser';
import type { Picture } from './types';

export { canRecogniseText } from './recogniser';
export type { Picture } from './types';

/** Reads a chat from screenshots, on the device. `onProgress` gets the number of pictures finished. */
export async function recogniseChat(
  pictures: Picture[],
  onProgress: (done: number) => void,
): Promise<ScreenshotReading> {
  let done = 0;
  return readScreenshots(await recognisePages(pictures, () => onProgress(++done)));
}
