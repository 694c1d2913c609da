import { LIMITS } from '@reply-coach/core';
import sharp from 'sharp';
import { ApiError } from '../../apiError.ts';

const MAX_PIXELS = 50_000_000;
const FORMATS = new Set(['jpeg', 'png', 'webp']);

function notAPicture(): never {
  throw new ApiError('invalid_request', 'A photo must be a whole JPEG, PNG or WebP picture.');
}

/** An upright JPEG within the size limit, with no EXIF or other metadata. Anything else is a 400 or 413. */
export async function reencodePhoto(bytes: Buffer): Promise<Buffer> {
  if (bytes.length === 0) notAPicture();

  // Only the header is read here, so a huge picture is refused before any of it is decoded.
  const image = sharp(bytes, { limitInputPixels: false, failOn: 'error' });
  const { format, width, height } = await image.metadata().catch(notAPicture);
  if (!FORMATS.has(format)) notAPicture();
  if (width * height > MAX_PIXELS) throw new ApiError('too_large', 'A photo can be at most 50 megapixels.');

  const edge = LIMITS.photoEdgePixels;
  return image
    .autoOrient()
    .resize(edge, edge, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 82 })
    .toBuffer()
    .catch(notAPicture);
}
