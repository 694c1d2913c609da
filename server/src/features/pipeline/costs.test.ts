import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { z } from 'zod';
import { startTestServer, type TestServer } from '../../../test/harness.ts';
import { badAnswer } from '../../ai/failure.ts';
import { defineTask } from '../../ai/question.ts';
import type { Cost } from '../../db/schema/usage.ts';
import type { Action, Workbench } from './action.ts';
import { perform } from './perform.ts';

const SILENT: any = { info() {}, warn() {} };

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
beforeEach(() => server.standIn.reset());
afterAll(() => server.close());

function run(userId: string, cost: Cost, changes: Partial<Action<unknown, any>> = {}) {
  const action = {
    cost,
    prepare: async () => 'draft',
    save: async (_: unknown, draft: unknown) => ({ id: randomUUID(), draft }),
    find: async () => ({ id: '' }),
    ...changes,
  };
  const caller = { userId, idempotency: undefined, log: SILENT, send: undefined };
  return perform(server.dependencies, action, caller);
}

const drawPortrait = ({ draw }: Workbench) =>
  draw('a portrait', async ({ bytes, sample }) => {
    const { format } = await sharp(bytes)
      .metadata()
      .catch(() => Promise.reject(badAnswer('No picture.')));
    return { format, sample };
  });

test.each(['review', 'photo'] as const)('a %s needs premium', async (cost) => {
  const user = await server.newUser();
  await expect(run(user.id, cost)).rejects.toMatchObject({ code: 'premium_required' });
});

test.each([
  ['review', { reviewsUsed: 9 }, 'rate_limited'],
  ['photo', { photosUsed: 29 }, 'photo_limit'],
  ['nothing', { unchargedUsed: 49 }, 'rate_limited'],
] as const)('the last %s goes to one of many requests, and takes no message', async (cost, counts, code) => {
  const user = await server.newUser({ premium: true });
  await server.setUsage(user, counts);
  const outcomes = await Promise.all(
    Array.from({ length: 6 }, () => run(user.id, cost).catch((error) => error.code)),
  );
  expect(outcomes.filter((outcome) => outcome === code)).toHaveLength(5);
  expect((await user.get('/usage')).body.messagesUsed).toBe(0);
});

test('a photo comes from the image endpoint, and a failed one uses no quota', async () => {
  const user = await server.newUser({ premium: true });
  for (const mode of ['garbage', 'refuse', 'error_in_200', 'http_error'] as const) {
    server.standIn.behave({ mode });
    await expect(run(user.id, 'photo', { prepare: drawPortrait })).rejects.toThrow('Nothing was charged');
  }
  server.standIn.reset();
  expect(await run(user.id, 'photo', { prepare: drawPortrait })).toMatchObject({
    result: { draft: { format: 'png', sample: true } },
    usage: { photosUsed: 1, photosLeft: 29 },
  });
});

test('pictures go in the user message, after the masked data', async () => {
  const user = await server.newUser({ premium: true });
  server.standIn.behave({ content: '{"bio":"hi, {USER1} here"}' });
  const { result } = await run(user.id, 'review', {
    prepare: ({ ask }) =>
      ask({
        task: defineTask('test', 'Rate it.', z.object({ bio: z.string() })),
        data: { bio: 'Jordan here' },
        people: { userName: 'Jordan' },
        jpegs: [Buffer.from('abc')],
        read: (answer, { restore }) => restore(answer.bio),
      }),
  });
  expect(result.draft).toBe('hi, Jordan here');
  expect(server.standIn.prompts[0]!.messages![1]!.content).toEqual([
    { type: 'text', text: '{"task":"test","bio":"{USER1} here"}' },
    { type: 'image_url', image_url: { url: 'data:image/jpeg;base64,YWJj' } },
  ]);
});

test('nobody is charged for a result that could not be saved', async () => {
  const user = await server.newUser();
  await server.setUsage(user, { messagesUsed: 14 });
  await expect(
    run(user.id, 'message', { save: () => Promise.reject(new Error('disk full')) }),
  ).rejects.toThrow();
  expect((await run(user.id, 'message')).usage.messagesUsed).toBe(15);
});

test('the hold of a stalled server lapses, and can no longer be settled', async () => {
  const user = await server.newUser();
  await server.setUsage(user, { messagesUsed: 14 });
  const stalled = run(user.id, 'message', {
    async prepare() {
      await expect(run(user.id, 'message')).rejects.toMatchObject({ code: 'free_limit' });
      server.clock.advance(31_000);
      await run(user.id, 'message');
    },
  });
  await expect(stalled).rejects.toMatchObject({ code: 'ai_timeout' });
  expect((await user.get('/usage')).body.messagesUsed).toBe(15);
});
