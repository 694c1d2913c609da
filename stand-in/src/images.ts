import type { ServerResponse } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';
import sharp from 'sharp';
import type { Behaviour } from './behaviour.ts';
import { MODEL, sendJson, UPSTREAM_ERROR } from './protocol.ts';

const SILHOUETTE = `<svg xmlns="http://www.w3.org/2000/svg" width="512" height="512">
  <rect width="512" height="512" fill="#d9d2fb"/>
  <circle cx="256" cy="200" r="92" fill="#8b7ce8"/>
  <ellipse cx="256" cy="500" rx="180" ry="176" fill="#8b7ce8"/>
</svg>`;

export async function generateImage(
  response: ServerResponse,
  { mode, firstTokenMs }: Behaviour,
): Promise<void> {
  await sleep(firstTokenMs);
  if (mode === 'drop') return void response.destroy();
  if (mode === 'error_in_200') return sendJson(response, 200, UPSTREAM_ERROR);
  if (mode === 'refuse') return sendJson(response, 400, { error: { code: 'moderation_blocked' } });
  const bytes =
    mode === 'garbage' ? Buffer.from('not a picture') : await sharp(Buffer.from(SILHOUETTE)).png().toBuffer();
  sendJson(response, 200, { model: MODEL, data: [{ b64_json: bytes.toString('base64') }] });
}
