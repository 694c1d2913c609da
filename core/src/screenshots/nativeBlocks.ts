import type { RecognisedPage } from './page.ts';

interface NativeWord {
  text: string;
  /** Empty when ML Kit could not place the word. */
  boundingBox: { x?: number; y?: number; width?: number; height?: number };
}

interface NativeBlock {
  lines: { elements: NativeWord[] }[];
}

/** A page from a phone's recogniser. Its blocks are not bubbles: Vision puts every line in one. */
export function pageFromBlocks(
  blocks: readonly NativeBlock[],
  size: { width: number; height: number },
): RecognisedPage {
  const lines = blocks
    .flatMap((block) => block.lines)
    .map(({ elements }) =>
      elements.map(({ text, boundingBox: { x = 0, y = 0, width = 0, height = 0 } }) => ({
        text,
        left: x,
        top: y,
        right: x + width,
        bottom: y + height,
      })),
    );
  return { width: size.width, height: size.height, lines };
}
