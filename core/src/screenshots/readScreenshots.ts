import type { Turn } from '../schemas/index.ts';
import { joinPictures } from './overlap.ts';
import type { RecognisedPage } from './page.ts';
import { readPage } from './readPage.ts';

export interface ScreenshotReading {
  turns: Turn[];
  /** The contact's name as the headers show it, for masking. */
  names: string[];
  /** Zero-based indexes of the pictures that show no chat. */
  picturesWithoutChat: number[];
}

/** Turns the text recognised in screenshots of one chat into its messages, each once and in order. */
export function readScreenshots(pages: readonly RecognisedPage[]): ScreenshotReading {
  const readings = pages.map(readPage);
  return {
    turns: joinPictures(readings.map(({ turns }) => turns)),
    names: [...new Set(readings.flatMap(({ name }) => name ?? []))],
    picturesWithoutChat: readings.flatMap(({ turns }, index) => (turns.length > 0 ? [] : index)),
  };
}
