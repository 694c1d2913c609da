/** In pixels from the picture's top left corner. */
export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface RecognisedWord extends Box {
  text: string;
  /** From 0 to 1, where the recogniser tells. */
  confidence?: number;
}

/** What a recogniser found in one picture. The lines may come in any order. */
export interface RecognisedPage {
  width: number;
  height: number;
  lines: RecognisedWord[][];
}

export const widthOf = (box: Box): number => box.right - box.left;
export const heightOf = (box: Box): number => box.bottom - box.top;
export const middleOf = (box: Box): number => (box.top + box.bottom) / 2;

/** How far right of the page's centre a box sits, as a share of the page's width. */
export const leanOf = (box: Box, page: RecognisedPage): number =>
  (box.left + box.right) / 2 / page.width - 0.5;

export function boxAround(boxes: readonly Box[]): Box {
  return {
    left: Math.min(...boxes.map((box) => box.left)),
    top: Math.min(...boxes.map((box) => box.top)),
    right: Math.max(...boxes.map((box) => box.right)),
    bottom: Math.max(...boxes.map((box) => box.bottom)),
  };
}

/** Splits a list into runs, starting a new one wherever an item does not continue the run so far. */
export function runsOf<Item>(
  items: readonly Item[],
  continues: (item: Item, previous: Item) => boolean,
): [Item, ...Item[]][] {
  const runs: [Item, ...Item[]][] = [];
  for (const item of items) {
    const run = runs.at(-1);
    if (run && continues(item, run.at(-1) ?? run[0])) run.push(item);
    else runs.push([item]);
  }
  return runs;
}
