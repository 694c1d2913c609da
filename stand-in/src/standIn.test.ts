import { countTokens } from 'gpt-tokenizer';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { answerTo } from './answers/index.ts';
import { type StandIn, startStandIn } from './index.ts';
import { tokenize } from './tokens.ts';

let standIn: StandIn;
beforeAll(async () => void (standIn = await startStandIn()));
afterAll(() => standIn.close());

const call = (method: string, path: string, body?: unknown) =>
  fetch(standIn.url + path, { method, body: JSON.stringify(body) });
const chat = () =>
  call('POST', '/chat/completions', { model: 'any', messages: [{ role: 'user', content: 'hi' }] });

test('it is controlled over HTTP, logs each prompt and always names itself', async () => {
  await call('PUT', '/control/behaviour', { content: 'standing' });
  await call('POST', '/control/queue', [{ mode: 'http_error', status: 429 }]);
  expect((await chat()).status).toBe(429);
  expect(await (await chat()).json()).toMatchObject({
    model: 'stand-in',
    choices: [{ message: { content: 'standing' }, finish_reason: 'stop' }],
  });
  expect(await (await call('GET', '/control/prompts')).json()).toHaveLength(2);

  await call('POST', '/control/reset');
  expect(standIn.prompts).toEqual([]);
  expect(await (await chat()).text()).toContain('not an AI');
});

test('a mistyped control is refused', async () => {
  expect((await call('PUT', '/control/behaviour', { mode: 'explode' })).status).toBe(400);
});

test.each(['hey', 'drinks on friday?', 'send me money'])(
  "its tokens for %s are a real tokenizer's size",
  (message) => {
    const answer = answerTo(JSON.stringify({ task: 'generate', message }));
    const tokens = tokenize(answer);
    expect(tokens.join('')).toBe(answer);
    expect(Math.abs(tokens.length / countTokens(answer) - 1)).toBeLessThan(0.1);
  },
);
