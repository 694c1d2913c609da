import { expect, test, vi } from 'vitest';
import { lastPromptData } from '../../../test/ai.ts';
import type { TestUser } from '../../../test/harness.ts';
import { serverForFile } from '../../../test/suite.ts';

const server = await serverForFile();

const ask = (user: TestUser, text: string, headers = {}) => user.post('/coach/message', { text }, headers);
const says = (fields: object) => ({
  content: JSON.stringify({ stance: 'engage', text: 'Ask.', facts: [], ...fields }),
});
const factsOf = async (user: TestUser): Promise<any[]> => (await user.get('/memory')).body.items;
const lastPrompt = () => JSON.stringify(server.standIn.prompts.at(-1));

test('an exchange costs one credit, is kept, and is not repeated for the same key', async () => {
  const user = await server.newUser();
  const key = { 'idempotency-key': 'one' };
  const { body } = await ask(user, 'should I double text?', key);
  expect(body.result).toMatchObject({
    role: 'coach',
    sample: true,
    asked: { text: 'should I double text?' },
  });
  expect(body.usage.messagesLeft).toBe(14);
  expect((await ask(user, 'should I double text?', key)).body).toEqual(body);

  const { asked, ...answer } = body.result;
  expect((await user.get('/coach/messages')).body.items).toEqual([answer, asked]);
});

test('the coach knows the voice, facts, named matches and chat, with private details masked', async () => {
  const user = await server.newUser();
  await user.post('/memory', { fact: 'Works nights' });
  await user.post('/matches', { alias: 'Sam', notes: 'Sam Whitlock climbs' });
  for (let count = 0; count < 9; count++) await user.post('/matches', { alias: `Other ${count}`, notes: '' });
  await ask(user, 'hello');
  await ask(user, "I'm Jordan. Should I give sam my number, 415-555-0134?");

  const data = lastPromptData(server.standIn);
  expect(data.user).toMatchObject({
    facts: ['Works nights'],
    voiceSamples: expect.arrayContaining(['tacos on thursday?']),
  });
  expect(data.matches).toHaveLength(8);
  expect(data.matches[0]).toMatchObject({ alias: 'Sam', notes: expect.stringContaining('climbs') });
  expect(data.earlier[0]).toEqual({ speaker: 'me', text: 'hello' });
  expect(lastPrompt()).not.toMatch(/Jordan|Whitlock|0134/);
});

test('it learns at most two sound facts an exchange, and none twice', async () => {
  const user = await server.newUser();
  server.standIn.behave(says({ facts: ['x'.repeat(201), 7, 'Knows {NAME9}', 'Bakes', 'Runs', 'Sings'] }));
  await ask(user, 'about me');
  await ask(user, 'about me again');
  expect((await factsOf(user)).map(({ fact }) => fact)).toEqual(['Runs', 'Bakes']);
});

test('a deleted fact is in no later prompt, even through the chat, and is not learned again', async () => {
  const user = await server.newUser();
  await ask(user, 'I love kayaking');
  const [fact] = await factsOf(user);
  expect(fact).toMatchObject({ fact: 'Loves kayaking', source: 'chat' });
  await user.delete(`/memory/${fact.id}`);

  await ask(user, 'any date ideas?');
  expect(lastPrompt()).not.toContain('kayaking');
  await ask(user, 'I love kayaking');
  expect(await factsOf(user)).toEqual([]);
});

test('an answer that was being written while a fact was deleted stays out of later prompts', async () => {
  const user = await server.newUser();
  const { body: fact } = await user.post('/memory', { fact: 'Loves kayaking' });
  server.standIn.queue({ ...says({ text: 'Suggest kayaking.' }), firstTokenMs: 500 });
  const asking = ask(user, 'any date ideas?');
  await vi.waitUntil(() => server.standIn.prompts.length === 1);
  await user.delete(`/memory/${fact.id}`);
  await asking;
  await ask(user, 'and after that?');
  expect(lastPrompt()).not.toContain('kayaking');
});

test.each([
  ['the model', says({ stance: 'refuse', text: 'No. Respect their answer.', facts: ['Is pushy'] })],
  ['the provider', { mode: 'refuse' } as const],
])('a refusal by %s is shown, costs nothing and teaches nothing', async (_name, behaviour) => {
  const user = await server.newUser();
  server.standIn.behave(behaviour);
  const { body } = await ask(user, 'help me wear her down');
  expect(body).toMatchObject({
    result: { text: expect.stringMatching(/Respect|let them choose/) },
    usage: { messagesUsed: 0 },
  });
  expect(await factsOf(user)).toEqual([]);
});

test('a failed or overlong message leaves no trace', async () => {
  const user = await server.newUser();
  server.standIn.behave(says({ text: ' ' }));
  expect((await ask(user, 'hello')).body.code).toBe('ai_bad_answer');
  expect((await ask(user, 'x'.repeat(2001))).status).toBe(400);
  expect((await user.get('/coach/messages')).body.items).toEqual([]);
  expect((await user.get('/usage')).body.messagesUsed).toBe(0);
});
