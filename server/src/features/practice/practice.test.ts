import { expect, test, vi } from 'vitest';
import { lastPromptData } from '../../../test/ai.ts';
import { serverForFile } from '../../../test/suite.ts';

const server = await serverForFile();

const judges = (delta: unknown, stance = 'engage') => ({
  content: JSON.stringify({ stance, delta, text: 'ok then' }),
});

async function newChat({ premium = false, personaId = 'maya' } = {}) {
  const user = await server.newUser({ premium });
  const { body: chat } = await user.post('/practice/chats', { personaId });
  const path = `/practice/chats/${chat.id}`;
  return {
    user,
    chat,
    path,
    send: (text: string, headers = {}) => user.post(`/practice/${chat.id}/message`, { text }, headers),
    tip: () => user.post(`/practice/${chat.id}/tip`),
    photo: () => user.post(`/practice/${chat.id}/photo`),
    end: () => user.patch(path, { status: 'ended' }),
    messages: async (): Promise<any[]> => (await user.get(`${path}/messages`)).body.items,
  };
}

test.each([
  ['women', 'woman'],
  ['men', 'man'],
] as const)(
  'someone interested in %s gets one free %s, and the rest are locked',
  async (interestedIn, gender) => {
    const user = await server.newUser({ interestedIn });
    const [free, ...locked] = (await user.get('/practice/personas')).body.items;
    expect(free).toMatchObject({ gender, unlockTier: 'free' });
    expect((await user.post('/practice/chats', { personaId: free.id })).body).toMatchObject({
      score: 20,
      status: 'active',
    });
    expect(locked).toHaveLength(5);
    for (const { id, age } of locked) {
      expect(age).toBeGreaterThanOrEqual(21);
      expect((await user.post('/practice/chats', { personaId: id })).body.code).toBe('premium_required');
    }
  },
);

test('when premium ends, a locked chat can be read and ended but not continued', async () => {
  const { user, send, end, messages } = await newChat({ premium: true, personaId: 'ines' });
  await send('which chair is the worst?');
  await user.delete('/billing/test-purchase');
  expect((await send('still there?')).body.code).toBe('premium_required');
  expect(await messages()).toHaveLength(2);
  expect((await end()).body.result.status).toBe('ended');
});

test('rudeness stops at 0, shows the change as applied, and is ghosted on the fifth message', async () => {
  const { send, end, messages } = await newChat();
  const chats = [];
  for (let count = 0; count < 5; count++) chats.push((await send('you are so boring')).body.result.chat);
  expect(chats.map(({ score, lastDelta, status }) => [score, lastDelta, status])).toEqual([
    [12, -8, 'active'],
    [4, -8, 'active'],
    [0, -4, 'active'],
    [0, 0, 'active'],
    [0, 0, 'ghosted'],
  ]);
  expect((await messages())[0].role).toBe('user');
  expect((await send('hello?')).status).toBe(409);
  expect((await end()).body).toMatchObject({
    result: { status: 'ghosted', summary: expect.any(String) },
    usage: { messagesUsed: 5 },
  });
});

test('the match may propose a date from 80', async () => {
  const { send } = await newChat();
  server.standIn.behave(judges('+25'));
  for (let count = 0; count < 6; count++) await send('something charming');
  expect(lastPromptData(server.standIn)).toMatchObject({ score: 70, mayProposeDate: false });
  await send('something charming');
  expect(lastPromptData(server.standIn)).toMatchObject({ score: 80, mayProposeDate: true });
});

test('messages sent at once all count, and a repeated key counts once', async () => {
  const { user, path, send, messages } = await newChat();
  server.standIn.behave({ ...judges(7), firstTokenMs: 100 });
  const key = { 'idempotency-key': 'one' };
  const [first, twin] = await Promise.all([send('one', key), send('one', key), send('two'), send('three')]);
  expect(twin.body.result.messages).toEqual(first.body.result.messages);
  expect((await user.get(path)).body.score).toBe(41);
  expect((await messages()).map(({ scoreDelta }) => scoreDelta)).toEqual([null, 7, null, 7, null, 7]);
});

test('a reply that arrives after the chat ended is dropped and not charged', async () => {
  const { user, send, end, messages } = await newChat();
  server.standIn.queue({ firstTokenMs: 500 });
  const sending = send('how is the dog?');
  await vi.waitUntil(() => server.standIn.prompts.length === 1);
  expect((await end()).body.result).toMatchObject({ status: 'ended', summary: null });
  expect((await sending).status).toBe(409);
  expect(await messages()).toEqual([]);
  expect((await user.get('/usage')).body.messagesUsed).toBe(0);
});

test('a refusal is free, leaves the score alone and never reaches the match', async () => {
  const { send } = await newChat();
  server.standIn.queue(judges(-10, 'refuse'));
  expect((await send('something vile')).body).toMatchObject({
    result: { chat: { score: 20 }, messages: [{ role: 'tip' }, { role: 'user', scoreDelta: null }] },
    usage: { messagesUsed: 0 },
  });
  await send("hi, I'm Jordan");
  expect(lastPromptData(server.standIn)).toMatchObject({ chat: [], message: "hi, I'm {USER1}" });
});

test('a tip needs a message and costs a credit; the summary is free, even with none left', async () => {
  const { user, send, tip, end } = await newChat();
  expect((await tip()).status).toBe(409);
  await send('which dumplings are winning?');
  expect((await tip()).body).toMatchObject({
    result: { messages: [{ role: 'tip' }] },
    usage: { messagesUsed: 2 },
  });

  await server.setUsage(user, { messagesUsed: 15 });
  const { result } = (await end()).body;
  expect(result).toMatchObject({
    status: 'ended',
    sample: true,
    summary: expect.stringContaining('warming'),
  });
  server.standIn.reset();
  expect((await end()).body.result.summary).toBe(result.summary);
  expect(server.standIn.prompts).toEqual([]);
});

test.each([
  ['the model is down', { mode: 'http_error' }, 0, 'ai_unavailable'],
  ['the model answers garbage', { mode: 'garbage' }, 0, 'ai_bad_answer'],
  ["the day's free attempts are used up", {}, 50, 'rate_limited'],
] as const)('a chat ends when %s, and can be summed up later', async (_, behaviour, unchargedUsed, code) => {
  const { user, path, send, end } = await newChat();
  await send('which dumplings are winning?');
  await server.setUsage(user, { messagesUsed: 15, unchargedUsed });
  server.standIn.behave(behaviour);

  const ended = { status: 'ended', summary: null };
  expect((await end()).body).toMatchObject({ result: ended, usage: { messagesUsed: 15 } });
  expect((await user.get(path)).body).toMatchObject(ended);
  expect((await end()).body.code).toBe(code);

  server.standIn.reset();
  await server.setUsage(user, { unchargedUsed: 0 });
  expect((await end()).body.result).toMatchObject({ status: 'ended', summary: expect.any(String) });
});

test("a photo uses the month's quota, holds no user text, and goes with its chat", async () => {
  const { user, path, send, photo } = await newChat({ premium: true });
  await send('send one with a zebra');
  const { result, usage } = (await photo()).body;
  expect(usage).toMatchObject({ photosUsed: 1, messagesUsed: 1 });
  expect(server.standIn.prompts.at(-1)!.prompt).toMatch(/fictional adult.*Fully clothed/);
  expect(JSON.stringify(server.standIn.prompts.at(-1))).not.toContain('zebra');

  const { imagePath } = result.messages[0];
  expect((await user.get(imagePath)).headers.get('content-type')).toBe('image/jpeg');
  await user.delete(path);
  expect((await user.get(imagePath)).status).toBe(404);
});

test('photos need premium and stop at 30, and a failure uses none', async () => {
  expect((await (await newChat()).photo()).body.code).toBe('premium_required');

  const { user, photo } = await newChat({ premium: true });
  await server.setUsage(user, { photosUsed: 29 });
  server.standIn.queue({ mode: 'garbage' }, { mode: 'garbage' }, { mode: 'refuse' });
  expect([(await photo()).status, (await photo()).status]).toEqual([502, 422]);
  expect((await photo()).body.usage.photosLeft).toBe(0);
  expect((await photo()).body.code).toBe('photo_limit');
});
