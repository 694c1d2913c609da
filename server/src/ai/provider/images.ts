import { z } from 'zod';
import { badAnswer, outage } from '../failure.ts';
import { type Endpoint, post, STAND_IN_MODEL } from './request.ts';

export interface Drawing {
  /** As the provider sent them: re-encode before keeping. */
  bytes: Buffer;
  sample: boolean;
}

const MAX_BASE64_LENGTH = 16_000_000;

// A returned URL is never fetched, so only inline data counts as an answer.
const drawingSchema = z.object({
  model: z.unknown().optional(),
  data: z.tuple([z.object({ b64_json: z.string().min(1) })], z.unknown()),
});

export function drawImage(endpoint: Endpoint, prompt: string, signal: AbortSignal): Promise<Drawing> {
  const call = { path: '/images/generations', body: { prompt, size: '1024x1024' }, signal };
  return post(endpoint, call, async (response) => {
    const { data: body } = drawingSchema.safeParse(await response.body.json());
    if (!body) throw outage('the response holds no inline image');
    const [{ b64_json: base64 }] = body.data;
    if (base64.length > MAX_BASE64_LENGTH) throw badAnswer('The image was too large.');
    return { bytes: Buffer.from(base64, 'base64'), sample: body.model === STAND_IN_MODEL };
  });
}
