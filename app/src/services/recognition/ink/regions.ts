import type { GreyImage } from './greyImage';

/**
 * Calls `visit` with the pixel indexes of each connected region of `open`, which it clears as it goes.
 * Neighbours belong together when their shades differ by less than `step`.
 */
export function forEachRegion(
  { width, pixels }: GreyImage,
  open: Uint8Array,
  step: number,
  visit: (region: Int32Array) => void,
): void {
  const queue = new Int32Array(open.length);
  let size = 0;
  const reach = (at: number, shade: number): void => {
    if (at < 0 || at >= open.length || !open[at] || Math.abs((pixels[at] ?? 0) - shade) >= step) return;
    open[at] = 0;
    queue[size++] = at;
  };

  for (let seed = open.indexOf(1); seed >= 0; seed = open.indexOf(1, seed)) {
    size = 0;
    reach(seed, pixels[seed] ?? 0);
    for (let next = 0; next < size; next++) {
      const at = queue[next] ?? 0;
      const shade = pixels[at] ?? 0;
      reach(at - 1, shade);
      reach(at + 1, shade);
      reach(at - width, shade);
      reach(at + width, shade);
    }
    visit(queue.subarray(0, size));
  }
}
