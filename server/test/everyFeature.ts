import sharp from 'sharp';
import { PROFILE, type TestServer } from './harness.ts';

const PHOTO = await sharp({ create: { width: 40, height: 30, channels: 3, background: 'teal' } })
  .jpeg()
  .toBuffer();

/** The calls that reach a model, as the OpenAPI document names them. */
export const AI_CALLS = [
  'POST /generate',
  'POST /analyse',
  'POST /coach/message',
  'POST /practice/{id}/message',
  'POST /practice/{id}/tip',
  'POST /practice/{id}/photo',
  'POST /profile/review',
  'PATCH /practice/chats/{id}',
];

/**
 * A premium user, and a valid call to every route that takes a signed-in user's JSON or reaches a model.
 * `text`, of at most 20 characters, is in every field that takes free text.
 */
export async function callsWith(server: TestServer, text: string) {
  const user = await server.newUser({ premium: true });
  const match = { alias: text, notes: text, platform: text };
  const matchId = (await user.post('/matches', match)).body.id;
  const factId = (await user.post('/memory', { fact: text })).body.id;
  const entryId = (await user.post('/generate', { input: text, matchId })).body.result.id;
  const chatId = (await user.post('/practice/chats', { personaId: 'maya' })).body.id;
  await user.post(`/practice/${chatId}/message`, { text });

  const answers = { displayName: text, gender: text, coachName: text, voiceSamples: [text] };
  const transcript = ['me', 'them'].map((speaker) => ({ speaker, text, at: '2030-06-10T12:00' }));
  const profile = {
    bio: text,
    prompts: [{ prompt: text, answer: text }],
    photos: [PHOTO.toString('base64')],
  };
  const calls: Record<string, { id?: string; body?: object }> = {
    'PUT /profile': { body: { ...PROFILE, ...answers } },
    'POST /billing/test-purchase': { body: { plan: 'monthly' } },
    'POST /matches': { body: match },
    'PATCH /matches/{id}': { id: matchId, body: match },
    'POST /memory': { body: { fact: `and ${text}` } },
    'PATCH /memory/{id}': { id: factId, body: { fact: `not ${text}` } },
    'PATCH /history/{id}': { id: entryId, body: { chosenIndex: 0, text } },
    'POST /generate': { body: { input: text, matchId } },
    'POST /analyse': { body: { transcript, names: [text], matchId } },
    'POST /coach/message': { body: { text } },
    'POST /profile/review': { body: profile },
    'POST /practice/chats': { body: { personaId: 'maya' } },
    'POST /practice/{id}/message': { id: chatId, body: { text } },
    'POST /practice/{id}/tip': { id: chatId },
    'POST /practice/{id}/photo': { id: chatId },
    'PATCH /practice/chats/{id}': { id: chatId, body: { status: 'ended' } },
  };

  function send(name: string, body = calls[name]!.body, headers?: Record<string, string>) {
    const [method, path] = name.split(' ') as [string, string];
    return user.request(method, path.replace('{id}', calls[name]!.id!), body, headers);
  }

  /** Makes each call in turn, and returns the answers by name. */
  async function sendAll(headers?: Record<string, string>) {
    const answered: Record<string, Awaited<ReturnType<typeof send>>> = {};
    for (const name of Object.keys(calls)) answered[name] = await send(name, undefined, headers);
    return answered;
  }

  return { user, calls, send, sendAll };
}
