import sharp from 'sharp';
import { expect, test } from 'vitest';
import { reencodePhoto } from './reencode.ts';

const picture = (width: number, height: number) =>
  sharp({ create: { width, height, channels: 3, background: 'teal' } });

test('a photo comes out upright, within 1,024 pixels and without its EXIF', async () => {
  const original = await picture(2000, 1000)
    .withExif({ IFD0: { Artist: 'Jordan Whitlock' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  expect(original.includes('Whitlock')).toBe(true);

  const jpeg = await reencodePhoto(original);
  const { format, width, height, exif } = await sharp(jpeg).metadata();
  expect({ format, width, height, exif }).toEqual({ format: 'jpeg', width: 512, height: 1024 });
  expect(jpeg.includes('Whitlock')).toBe(false);
});

test.each([
  ['nothing', async () => Buffer.alloc(0), 400],
  ['text', async () => Buffer.from('not a picture'), 400],
  [
    'a drawing',
    async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
    400,
  ],
  ['half a picture', async () => (await picture(900, 900).jpeg().toBuffer()).subarray(0, 2000), 400],
  ['too many pixels', () => picture(8000, 7000).jpeg({ quality: 1 }).toBuffer(), 413],
])('%s is refused', async (_name, make, status) => {
  await expect(reencodePhoto(await make())).rejects.toMatchObject({ status });
});
