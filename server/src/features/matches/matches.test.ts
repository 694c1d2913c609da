import { LIMITS } from '@reply-coach/core';
import { expect, test } from 'vitest';
import { serverForFile } from '../../../test/suite.ts';
import { matches } from '../../db/schema/matches.ts';

const server = await serverForFile();

test('a match can be added, edited and deleted', async () => {
  const user = await server.newUser();
  const { body: added } = await user.post('/matches', { alias: 'Sam', notes: 'Climbs', platform: 'Hinge' });
  expect(added).toMatchObject({ alias: 'Sam', notes: 'Climbs', platform: 'Hinge', latestReply: null });
  const path = `/matches/${added.id}`;

  expect((await user.patch(path, {})).body).toMatchObject({ alias: 'Sam', platform: 'Hinge' });
  const { body: edited } = await user.patch(path, { alias: 'Sammy', platform: ' ' });
  expect(edited).toMatchObject({ alias: 'Sammy', notes: 'Climbs', platform: null });
  expect((await user.get(path)).body).toEqual(edited);
  expect((await user.get('/matches')).body).toEqual({ items: [edited], nextCursor: null });

  expect((await user.delete(path)).status).toBe(204);
  expect((await user.get(path)).status).toBe(404);
});

test('an alias is counted in characters, and is never cut', async () => {
  const user = await server.newUser();
  expect((await user.post('/matches', { alias: '💜'.repeat(40) })).status).toBe(200);
  expect((await user.post('/matches', { alias: '💜'.repeat(41) })).body).toEqual({
    code: 'invalid_request',
    message: 'alias: must be at most 40 characters',
  });
});

const addMany = (userId: string, count: number) =>
  server.db
    .insert(matches)
    .values(Array.from({ length: count }, (_, index) => ({ userId, alias: `${index}` })));

test('simultaneous additions cannot pass the cap', async () => {
  const user = await server.newUser();
  await addMany(user.id, LIMITS.matches - 1);
  const answers = await Promise.all(
    Array.from({ length: 10 }, () => user.post('/matches', { alias: 'Sam' })),
  );
  const refusals = answers.filter(({ status }) => status !== 200);
  expect(refusals).toMatchObject(Array(9).fill({ status: 409, body: { code: 'list_full' } }));
});

test('pages hold each row once, newest first, even as rows come and go', async () => {
  const user = await server.newUser();
  await addMany(user.id, 60);
  const { body: first } = await user.get('/matches');
  await user.post('/matches', { alias: 'Newcomer' });
  await user.delete(`/matches/${first.items.at(-1).id}`);
  const { body: second } = await user.get(`/matches?cursor=${first.nextCursor}`);

  const aliases = [...first.items, ...second.items].map(({ alias }) => Number(alias));
  expect(aliases).toEqual(Array.from({ length: 60 }, (_, index) => 59 - index));
  expect([first.items.length, second.nextCursor]).toEqual([30, null]);
});

test.each(['nonsense', '12', '%00', btoa(`before:${'9'.repeat(30)}`)])(
  'the cursor %s is a 400',
  async (cursor) => {
    const user = await server.newUser();
    expect(await user.get(`/matches?cursor=${cursor}`)).toMatchObject({
      status: 400,
      body: { code: 'invalid_request' },
    });
  },
);
