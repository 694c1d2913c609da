import { expect, test } from 'vitest';
import { callsWith } from '../../test/everyFeature.ts';
import { serverForFile } from '../../test/suite.ts';

const BROKEN = 'a\0b \ud83dc\udc00';
const MARKUP = `<b a="1">&'; --\\`;

const server = await serverForFile({ APPLE_CLIENT_ID: 'com.example.replycoach' });

/** A copy of `value` for each string in it, with `text` added to that one. */
function spoilEach(value: unknown, text: string): any[] {
  if (typeof value === 'string') return [value + text];
  return Object.entries(value ?? {}).flatMap(([key, inner]) =>
    spoilEach(inner, text).map((spoiled) => Object.assign(structuredClone(value)!, { [key]: spoiled })),
  );
}

test.each([
  ['NUL and lone surrogates are cleaned', BROKEN, 'ab c'],
  ['markup and quotes stay text', MARKUP, MARKUP],
])('%s in every text field', async (_, sent, kept) => {
  const answers = await (await callsWith(server, sent)).sendAll();
  for (const [name, { status }] of Object.entries(answers)) expect(status, name).toBe(200);

  const match = { alias: kept, notes: kept, platform: kept };
  expect(answers).toMatchObject({
    'PUT /profile': { body: { displayName: kept, gender: kept, coachName: kept, voiceSamples: [kept] } },
    'POST /matches': { body: match },
    'PATCH /matches/{id}': { body: match },
    'POST /memory': { body: { fact: `and ${kept}` } },
    'PATCH /memory/{id}': { body: { fact: `not ${kept}` } },
    'PATCH /history/{id}': { body: { options: [{ text: kept }, {}, {}, {}] } },
    'POST /generate': { body: { result: { input: kept } } },
    'POST /analyse': { body: { result: { transcript: [{ text: kept }, { text: kept }] } } },
    'POST /coach/message': { body: { result: { asked: { text: kept } } } },
    'POST /profile/review': { body: { result: { bio: kept, prompts: [{ prompt: kept, answer: kept }] } } },
    'POST /practice/{id}/message': { body: { result: { messages: [{}, { text: kept }] } } },
  });
});

test('NUL and lone surrogates in any one string, such as an id or a time, fail no route', async () => {
  const { calls, send } = await callsWith(server, 'hello');
  for (const [name, { body }] of Object.entries(calls)) {
    for (const spoiled of spoilEach(body, BROKEN)) {
      expect((await send(name, spoiled)).status, `${name} ${JSON.stringify(spoiled)}`).toBeLessThan(500);
    }
  }
});

test.each([
  ['/auth/email/start', { email: 'ana@example.com', isAdult: true }],
  ['/auth/email', { requestSecret: 'secret', code: '12345678' }],
  ['/auth/email', { requestSecret: 'secret', token: 'token' }],
  ['/auth/apple', { identityToken: 'token', nonce: 'nonce', authorizationCode: 'code', isAdult: true }],
])('NUL and lone surrogates in %s %j are a refusal', async (path, body) => {
  for (const spoiled of spoilEach(body, BROKEN)) {
    expect([400, 401]).toContain((await server.anonymous.post(path, spoiled)).status);
  }
});
