import { LIMITS, type Outcome, type Page, type Review, type ReviewRequest } from '@reply-coach/core';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { LONG_REQUEST_TIMEOUT_MS } from '../config';
import { api, getPage, withKey } from './api';

export const reviewService = {
  rate: (request: ReviewRequest, key: string): Promise<Outcome<Review>> =>
    api.post('/profile/review', request, { ...withKey(key), timeout: LONG_REQUEST_TIMEOUT_MS }),
  list: (cursor: string | null): Promise<Page<Review>> => getPage('/reviews', cursor),
  delete: (id: string): Promise<void> => api.delete(`/reviews/${id}`),

  /** A picked picture as the data URI of a JPEG within the size limit. */
  async shrinkPhoto(uri: string): Promise<string> {
    const context = ImageManipulator.manipulate(uri);
    // Measured here, because the picker may report a size from before rotation, or none.
    let image = await context.renderAsync();
    const { width, height } = image;
    const scale = LIMITS.photoEdgePixels / Math.max(width, height);
    if (scale < 1) {
      image.release();
      const size = { width: Math.round(width * scale), height: Math.round(height * scale) };
      image = await context.resize(size).renderAsync();
    }
    const { base64 } = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.8, base64: true });
    image.release();
    context.release();
    return `data:image/jpeg;base64,${base64}`;
  },
};
