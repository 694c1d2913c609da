/** One byte a pixel, row by row. */
export interface GreyImage {
  width: number;
  height: number;
  pixels: Uint8Array;
}

/** Makes a phone's text about 36 pixels high. Larger is slower and reads no better. */
const PHONE_WIDTH = 900;
/** Wider pictures come from a tablet or a desktop, whose text is small for their width. */
const WIDEST_PHONE = 1500;
const DESKTOP_WIDTH = 1800;

export async function loadGreyImage(uri: string): Promise<GreyImage> {
  const image = new Image();
  image.src = uri;
  await image.decode();
  const width = image.naturalWidth > WIDEST_PHONE ? DESKTOP_WIDTH : PHONE_WIDTH;
  const height = Math.ceil((image.naturalHeight * width) / image.naturalWidth);

  const context = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error('This browser cannot draw pictures.');
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, width, height);
  const { data } = context.getImageData(0, 0, width, height);

  const pixels = new Uint8Array(width * height);
  for (let at = 0; at < pixels.length; at++) {
    pixels[at] =
      (77 * (data[at * 4] ?? 0) + 150 * (data[at * 4 + 1] ?? 0) + 29 * (data[at * 4 + 2] ?? 0)) >> 8;
  }
  return { width, height, pixels };
}

/** The one format that Tesseract reads and that takes no time to encode. */
export function toPortableGreymap({ width, height, pixels }: GreyImage): Blob {
  return new Blob([`P5 ${width} ${height} 255\n`, new Uint8Array(pixels)]);
}
