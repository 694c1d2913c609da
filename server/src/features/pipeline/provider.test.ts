import { beforeEach, describe, expect, test } from 'vitest';
import type { BehaviourInput } from '../../../../stand-in/src/index.ts';
import { generated, lastPromptData, postStreamed } from '../../../test/ai.ts';
import { startTestServer, type TestUser } from '../../../test/harness.ts';
import { serverForFile } from '../../../test/suite.ts';

const BODY = { input: 'haha you are trouble' };
const { content: GOOD } = generated();

const server = await serverForFile({ AI_DEADLINE_MS: '1500' });
let user: TestUser;
beforeEach(async () => void (user = await server.newUser()));

describe('the request', () => {
  test('holds only what every compatible server accepts, with a strict schema', async () => {
    await user.post('/generate', BODY);
    const [prompt] = server.standIn.prompts as any[];
    expect(Object.keys(prompt).sort().join(' ')).toBe(
      'max_completion_tokens messages model response_format stream stream_options',
    );
    expect(prompt.messages.map(({ role }: any) => role)).toEqual(['system', 'user']);
    expect(prompt.response_format.json_schema).toMatchObject({
      strict: true,
      schema: { additionalProperties: false, required: ['stance', 'note', 'replies'] },
    });
    expect(JSON.stringify(prompt.response_format)).not.toMatch(/minimum|maximum|maxLength|minItems|\$schema/);
  });

  test('follows the settings for the limit field, the schema and extra fields', async () => {
    const other = await startTestServer(
      {
        AI_LIMIT_FIELD: 'max_tokens',
        AI_JSON_SCHEMA: 'false',
        AI_EXTRA_BODY: '{"store":false,"stream_options":null}',
      },
      server,
    );
    expect((await (await other.newUser()).post('/generate', BODY)).status).toBe(200);
    expect(Object.keys(other.standIn.prompts[0]!).sort().join(' ')).toBe(
      'max_tokens messages model store stream',
    );
    await other.close();
  });
});

describe.each([true, false])('when the provider streams: %s', (streams) => {
  test.each([
    ['a code fence', `\`\`\`json\n${GOOD}\n\`\`\``],
    ['a think block', `<think>try {"stance":"refuse"}</think>\n${GOOD}`],
    ['a think block with no opening tag', `hmm, {maybe} this</think>\`\`\`\n${GOOD}\`\`\``],
    ['words around it', `Here you go:\n${GOOD}\nGood luck!`],
    ['indentation', JSON.stringify(JSON.parse(GOOD), null, 2)],
  ])('an answer with %s is read at the first call', async (_, content) => {
    server.standIn.behave({ content, streams });
    const { types } = await postStreamed(user, '/generate', BODY);
    expect(types).toEqual(['stance', 'wording', 'option', 'option', 'option', 'option', 'result']);
    expect(server.standIn.prompts).toHaveLength(1);
  });

  const quota = '{"error":{"code":"insufficient_quota"}}';
  test.each<[string, BehaviourInput, number, string, number]>([
    ['garbage', { mode: 'garbage' }, 502, 'ai_bad_answer', 2],
    ['empty content', { content: '' }, 502, 'ai_bad_answer', 2],
    ['an answer cut at the token limit', { finishReason: 'length' }, 502, 'ai_bad_answer', 2],
    ['an error inside a 200', { mode: 'error_in_200' }, 503, 'ai_unavailable', 2],
    ['finish_reason error', { finishReason: 'error' }, 503, 'ai_unavailable', 2],
    ['a dropped connection', { mode: 'drop' }, 503, 'ai_unavailable', 2],
    ['500', { mode: 'http_error' }, 503, 'ai_unavailable', 2],
    ['408', { mode: 'http_error', status: 408 }, 503, 'ai_unavailable', 2],
    ['429', { mode: 'http_error', status: 429 }, 503, 'ai_unavailable', 2],
    ['429 for quota', { mode: 'http_error', status: 429, content: quota }, 503, 'ai_unavailable', 1],
    ['401', { mode: 'http_error', status: 401 }, 503, 'ai_unavailable', 1],
    [
      '400 as an array',
      { mode: 'http_error', status: 400, content: '[{"error":{}}]' },
      503,
      'ai_unavailable',
      1,
    ],
  ])('%s is a clear error that costs nothing', async (_, behaviour, status, code, calls) => {
    server.standIn.behave({ ...behaviour, streams });
    expect(await user.post('/generate', BODY)).toMatchObject({ status, body: { code } });
    expect(server.standIn.prompts).toHaveLength(calls);
    expect((await user.get('/usage')).body.messagesUsed).toBe(0);
    expect((await user.get('/history')).body.items).toEqual([]);
  });

  test.each<[string, BehaviourInput]>([
    ['refusal', { mode: 'refuse' }],
    ['content filter', { finishReason: 'content_filter' }],
    [
      'moderation 403',
      { mode: 'http_error', status: 403, content: '{"error":{"message":"Input was flagged"}}' },
    ],
  ])('a %s is our own refusal, free and not retried', async (_, behaviour) => {
    server.standIn.behave({ ...behaviour, streams });
    const { last, standing } = await postStreamed(user, '/generate', BODY);
    expect(last.result).toMatchObject({
      stance: 'refuse',
      options: [],
      note: expect.stringContaining("can't write"),
    });
    expect(last.usage.messagesUsed).toBe(0);
    expect(standing).toEqual([]);
    expect(server.standIn.prompts).toHaveLength(1);
  });
});

test.each<[string, BehaviourInput]>([
  ['never answers', { mode: 'timeout' }],
  ['is too slow to finish', { tokensPerSecond: 5 }],
])('a provider that %s times out, uncharged', async (_, behaviour) => {
  server.standIn.behave(behaviour);
  expect(await user.post('/generate', BODY)).toMatchObject({ status: 504, body: { code: 'ai_timeout' } });
  expect((await user.get('/usage')).body.messagesUsed).toBe(0);
});

test.each([
  [{ 'retry-after-ms': '50', 'retry-after': '60' }, 200],
  [{ 'retry-after': '60' }, 503],
  [{ 'retry-after': new Date(Date.now() + 3_600_000).toUTCString() }, 503],
])('a wait of %o is taken only if it fits the deadline', async (headers, status) => {
  server.standIn.queue({ mode: 'http_error', status: 429, headers: headers as any });
  expect((await user.post('/generate', BODY)).status).toBe(status);
});

test('the second call is told what was wrong, and the pair costs one credit', async () => {
  server.standIn.queue({ mode: 'garbage' });
  expect((await user.post('/generate', BODY)).body.usage.messagesUsed).toBe(1);
  expect(lastPromptData(server.standIn).lastAnswerRejected).toContain('JSON');
});

test('a retry resets the stream, and a second failure ends it with the error', async () => {
  server.standIn.queue({ mode: 'drop', tokensPerSecond: 2000 });
  const retried = await postStreamed(user, '/generate', BODY);
  expect(retried.types.join(' ')).toMatch(
    /^stance wording( option)+ reset stance wording( option){4} result$/,
  );

  server.standIn.behave({ mode: 'error_in_200' });
  expect((await postStreamed(user, '/generate', BODY)).last).toMatchObject({
    type: 'error',
    code: 'ai_unavailable',
  });
});

test('logs have the tokens of each action', async () => {
  server.logs.length = 0;
  await user.post('/generate', BODY);
  const done = server.logs.map((line) => JSON.parse(line)).find(({ msg }) => msg === 'AI action done');
  expect(done).toMatchObject({ action: '/generate', calls: 1 });
  expect(done.tokensIn).toBeGreaterThan(done.tokensOut);
  expect(done.tokensOut).toBeGreaterThan(50);
});

test('a provider that has moved is followed', async () => {
  const headers = { location: `${server.standIn.url}/chat/completions` };
  server.standIn.queue({ mode: 'http_error', status: 308, headers });
  expect((await user.post('/generate', BODY)).body.result.options).toHaveLength(4);
  expect(server.standIn.prompts[1]).toEqual(server.standIn.prompts[0]);
});
