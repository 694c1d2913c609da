import { once } from 'node:events';
import { request } from 'node:http';
import { LIMITS } from '@reply-coach/core';
import { MAX_ENCODED_PHOTO_LENGTH } from '@reply-coach/core/schemas';
import sharp from 'sharp';
import { beforeEach, describe, expect, test } from 'vitest';
import { tablesHolding } from '../../../test/fullAccount.ts';
import type { TestUser } from '../../../test/harness.ts';
import { serverForFile } from '../../../test/suite.ts';

const server = await serverForFile();
let user: TestUser;
beforeEach(async () => void (user = await server.newUser({ premium: true })));

const picture = (width: number, height: number) =>
  sharp({ create: { width, height, channels: 3, background: 'teal' } });
const photo = async (width = 40, height = 30) =>
  (await picture(width, height).jpeg({ quality: 1 }).toBuffer()).toString('base64');

const BIO = 'nurse who bakes on days off';
const PROMPT = { prompt: 'Typical Sunday', answer: 'sleeping' };
const RATED = { reason: 'Plain.', score: 60, rewrite: 'ask what i baked' };
const ANSWER = { declined: false, bio: RATED, prompts: [RATED], photos: [], photoAdvice: null, overall: 60 };

const review = (changes: object = {}, headers?: Record<string, string>) =>
  user.post('/profile/review', { bio: BIO, prompts: [PROMPT], photos: [], ...changes }, headers);
const said = (changes: object) => ({ content: JSON.stringify({ ...ANSWER, ...changes }) });
const listed = async () => (await user.get('/reviews')).body.items;
const itemsIn = ({ itemScores }: any) => itemScores.map(({ item }: any) => item);

test('a whole profile gets a score for each item, and is saved with its photos in order', async () => {
  const photos = [await photo(2048, 1024), `data:image/jpeg;base64,${await photo(50, 60)}`];
  const { status, body } = await review({ prompts: [PROMPT, PROMPT, PROMPT], photos });

  expect(status).toBe(200);
  expect(itemsIn(body.result)).toEqual(['bio', 'prompt1', 'prompt2', 'prompt3', 'photo1', 'photo2']);
  expect(body.result).toMatchObject({ bio: BIO, sample: true, rewrittenAnswers: { length: 3 } });
  expect(body.result.photoAdvice).not.toBe('');
  expect(body.usage.messagesUsed).toBe(0);
  expect(await listed()).toEqual([body.result]);
  expect((await user.get(`/reviews/${body.result.id}`)).body).toEqual(body.result);

  const sizes = [];
  for (const path of body.result.photoPaths) {
    const response = await fetch(server.url + path, { headers: { authorization: `Bearer ${user.token}` } });
    const { width, height } = await sharp(await response.arrayBuffer()).metadata();
    sizes.push(`${width}x${height}`);
  }
  expect(sizes).toEqual(['1024x512', '50x60']);
});

test('only what was sent is scored, whatever else the model adds', async () => {
  server.standIn.behave(said({ photos: [RATED], photoAdvice: 'Smile.' }));
  const { body: texts } = await review({ prompts: [] });
  expect(itemsIn(texts.result)).toEqual(['bio']);
  expect(texts.result).toMatchObject({ rewrittenAnswers: [], photoAdvice: '' });

  const { body: pictures } = await review({ bio: ' ', prompts: [], photos: [await photo()] });
  expect(itemsIn(pictures.result)).toEqual(['photo1']);
  expect(pictures.result).toMatchObject({ rewrittenBio: '', photoAdvice: 'Smile.' });
});

test('the model gets masked data and photos without EXIF, under a constant system prompt', async () => {
  const tagged = await picture(40, 30)
    .withExif({ IFD0: { Artist: 'Whitlock' } })
    .jpeg()
    .toBuffer();
  server.standIn.queue(
    said({ bio: { ...RATED, rewrite: '{USER1}, baker' }, photos: [RATED], photoAdvice: 'Ok.' }),
  );
  const { body } = await review({ bio: 'Jordan, call 415 555 0134', photos: [tagged.toString('base64')] });
  await review();

  const [first, second] = server.standIn.prompts.map(({ messages }) => messages!);
  const [text, image] = first![1]!.content as any[];
  expect(first![0]).toEqual(second![0]);
  expect(JSON.parse(text.text)).toMatchObject({ bio: '{USER1}, call {PHONE1}', photoCount: 1 });
  expect(Buffer.from(image.image_url.url.split(',')[1], 'base64').includes('Whitlock')).toBe(false);
  expect(body.result.rewrittenBio).toBe('Jordan, baker');
});

test("rewrites are tidied, but the user's own unchanged text is left alone", async () => {
  const own = 'pancakes — then nothing 🥞🥞🥞';
  const rewrites = {
    bio: { ...RATED, rewrite: '"nurse — baker 🎂"' },
    prompts: [{ ...RATED, rewrite: own }],
  };
  server.standIn.behave(said(rewrites));
  const { body } = await review({ prompts: [{ ...PROMPT, answer: own }] });
  expect(body.result).toMatchObject({ rewrittenBio: 'nurse, baker', rewrittenAnswers: [own] });
});

test.each([
  ['no bio rating', { bio: null }],
  ['a missing prompt', { prompts: [] }],
  ['an extra prompt', { prompts: [RATED, RATED] }],
  ['no reason', { bio: { ...RATED, reason: '' } }],
  ['a score out of range', { overall: 140 }],
  ['a bio that is too long', { bio: { ...RATED, rewrite: 'x'.repeat(LIMITS.bio + 1) } }],
  ['an answer that is too long', { prompts: [{ ...RATED, rewrite: 'x'.repeat(LIMITS.answer + 1) }] }],
])('an answer with %s is retried once, then fails and saves nothing', async (_name, fault) => {
  server.standIn.behave(said(fault));
  expect(await review()).toMatchObject({ status: 502, body: { code: 'ai_bad_answer' } });
  expect(server.standIn.prompts).toHaveLength(2);
  expect(await listed()).toEqual([]);
});

test('a profile that the model declines is not retried or kept', async () => {
  server.standIn.behave(said({ declined: true }));
  expect((await review({ photos: [await photo()] })).status).toBe(422);
  expect(server.standIn.prompts).toHaveLength(1);
  expect(await listed()).toEqual([]);
});

test('a free user is refused before the body has been sent', async () => {
  const { token } = await server.newUser();
  const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json' };
  const upload = request(`${server.url}/profile/review`, { method: 'POST', headers });
  upload.write('{"bio":"hi","photos":["');
  const [response] = await once(upload, 'response');
  upload.destroy();
  expect(response.statusCode).toBe(403);
});

describe('refused without a model call', () => {
  const svg = btoa('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>');

  test.each<[string, () => Promise<object> | object, number]>([
    ['an empty profile', () => ({ bio: '\n', prompts: [] }), 400],
    ['a long bio', () => ({ bio: 'x'.repeat(LIMITS.bio + 1) }), 400],
    ['a prompt with no answer', () => ({ prompts: [{ ...PROMPT, answer: '' }] }), 400],
    ['four prompts', () => ({ prompts: Array(4).fill(PROMPT) }), 400],
    ['a million prompts', () => ({ prompts: Array(1_000_000).fill({}) }), 400],
    ['seven photos', async () => ({ photos: Array(7).fill(await photo()) }), 400],
    ['text as a photo', () => ({ photos: ['not a picture!'] }), 400],
    ['an empty photo', () => ({ photos: ['data:image/jpeg;base64,'] }), 400],
    ['a drawing', () => ({ photos: [`data:image/jpeg;base64,${svg}`] }), 400],
    ['too many bytes', () => ({ photos: ['A'.repeat(MAX_ENCODED_PHOTO_LENGTH + 1)] }), 400],
    ['too many pixels', async () => ({ photos: [await photo(8000, 7000)] }), 413],
  ])('%s', async (_name, changes, status) => {
    expect((await review(await changes())).status).toBe(status);
    expect(server.standIn.prompts).toEqual([]);
  });

  test('a body past the limit', async () => {
    const headers = {
      authorization: `Bearer ${user.token}`,
      'content-type': 'application/json',
      'content-length': 20_000_000,
    };
    const upload = request(`${server.url}/profile/review`, { method: 'POST', headers });
    upload.flushHeaders();
    const [response] = await once(upload, 'response');
    upload.destroy();
    expect(response.statusCode).toBe(413);
  });

  test('the eleventh review of a day', async () => {
    await server.setUsage(user, { reviewsUsed: 10 });
    expect(await review()).toMatchObject({ status: 429, body: { code: 'rate_limited' } });
  });
});

test('a repeated Idempotency-Key gives the same review', async () => {
  const first = await review({}, { 'idempotency-key': 'once' });
  expect((await review({}, { 'idempotency-key': 'once' })).body.result).toEqual(first.body.result);
  expect(await listed()).toHaveLength(1);
});

test('reviews stay readable after Premium ends, and deleting one removes its photos', async () => {
  const { result } = (await review({ photos: [await photo()] })).body;
  await user.delete('/billing/test-purchase');
  expect((await review()).status).toBe(403);
  expect(await listed()).toEqual([result]);

  expect((await user.delete(`/reviews/${result.id}`)).status).toBe(204);
  expect((await user.get(result.photoPaths[0])).status).toBe(404);
  expect(await tablesHolding(server.db, result.id)).toEqual([]);
});
