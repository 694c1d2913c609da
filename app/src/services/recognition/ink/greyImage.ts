/** One byte a pixel, row by row. */
export interface GreyImage {
  width: number;
  height: number;
  pixels: Uint8Array;
}

export interface Screenshot extends GreyImage {
  /** How much redder than blue each pixel is; zero for greys and cold colours. */
  warmth: Uint8Array;
}

/** Makes a phone's text about 36 pixels high. Larger is slower and reads no better. */
const PHONE_WIDTH = 900;
/** Wider pictures come from a tablet or a desktop, whose text is small for their width. */
const WIDEST_PHONE = 1500;
const DESKTOP_WIDTH = 1800;

export async function loadScreenshot(uri: string): Promise<Screenshot> {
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
  const warmth = new Uint8Array(width * height);
  for (let at = 0; at < pixels.length; at++) {
    const red = data[at * 4] ?? 0;
    const blue = data[at * 4 + 2] ?? 0;
    pixels[at] = (77 * red + 150 * (data[at * 4 + 1] ?? 0) + 29 * blue) >> 8;
    warmth[at] = Math.max(0, red - blue);
  }
  return { width, height, pixels, warmth };
}

/** The one format that Tesseract reads and that takes no time to encode. */
export function toPortableGreymap({ width, height, pixels }: GreyImage): Blob {
  return new Blob([`P5 ${width} ${height} 255\n`, new Uint8Array(pixels)]);
}
