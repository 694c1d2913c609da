import { expect, test } from 'vitest';
import { PROFILE } from '../../../test/harness.ts';
import { serverForFile } from '../../../test/suite.ts';

const server = await serverForFile();

test('there is no profile before onboarding', async () => {
  const user = await server.signIn();
  expect(await user.get('/profile')).toMatchObject({ status: 404, body: { code: 'profile_required' } });
});

test('answers are saved, and can be edited', async () => {
  const user = await server.newUser();
  const { body: before } = await user.get('/profile');
  expect(before).toMatchObject({ ...PROFILE, id: user.id });

  const voiceSamples = ['she said "hi", {ok} \\ NULL', 'NULL'];
  await user.put('/profile', { ...PROFILE, coachName: 'Ace', voiceSamples });
  expect((await user.get('/profile')).body).toEqual({ ...before, coachName: 'Ace', voiceSamples });
});

test('NUL and lone surrogates are cleaned, and markup stays text', async () => {
  const user = await server.newUser({ displayName: ' <b>Jo\0\ud83d</b> ' });
  expect((await user.get('/profile')).body.displayName).toBe('<b>Jo</b>');
});

test.each([
  ['age', 17],
  ['aiConsent', false],
  ['coachName', 'x'.repeat(21)],
  ['timeZone', 'Mars/Olympus'],
  ['voiceSamples', []],
])('a bad %s is refused by name', async (field, value) => {
  const user = await server.signIn();
  const { status, body } = await user.put('/profile', { ...PROFILE, [field]: value });
  expect(status).toBe(400);
  expect(body).toEqual({ code: 'invalid_request', message: expect.stringContaining(field) });
});
