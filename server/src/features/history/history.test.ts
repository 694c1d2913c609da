import { expect, test } from 'vitest';
import { addGeneration, OPTIONS } from '../../../test/fullAccount.ts';
import { serverForFile } from '../../../test/suite.ts';
import { findMatchContext } from '../matches/queries.ts';

const server = await serverForFile();

async function userWithEntry() {
  const user = await server.newUser();
  const { body: match } = await user.post('/matches', { alias: 'Sam' });
  const entry = await addGeneration(server.db, user.id, "you're trouble", match.id);
  const saved = async () => (await findMatchContext(server.db, user.id, match.id)).savedReplies;
  return { user, match, entry, saved, path: `/history/${entry.id}` };
}

test('the list holds whole entries, newest first', async () => {
  const { user, entry, path } = await userWithEntry();
  const newer = await addGeneration(server.db, user.id, 'hello');
  expect((await user.get('/history')).body).toEqual({ items: [newer, entry], nextCursor: null });
  expect((await user.get(path)).body).toEqual(entry);
});

test('using a reply saves it on the match, and a change of mind replaces it', async () => {
  const { user, match, saved, path } = await userWithEntry();
  await user.post('/matches', { alias: 'Other' });
  await user.patch(path, { chosenIndex: 0 });
  expect(await saved()).toEqual([OPTIONS[0]!.text]);

  const { body } = await user.patch(path, { chosenIndex: 1, text: 'saturday?' });
  expect(body).toMatchObject({ chosenIndex: 1, options: [OPTIONS[0], { ...OPTIONS[1], text: 'saturday?' }] });
  expect((await user.get(path)).body).toEqual(body);
  expect(await saved()).toEqual(['saturday?']);
  expect((await user.get('/matches')).body.items).toMatchObject([
    { latestReply: null },
    { latestReply: 'saturday?' },
  ]);
  expect((await user.patch(`/matches/${match.id}`, { notes: 'x' })).body.latestReply).toBe('saturday?');
});

test("a match picked late gets the reply, unless the entry has one or the match is someone else's", async () => {
  const [{ user, match, saved }, stranger] = [await userWithEntry(), await userWithEntry()];
  const { body: other } = await user.post('/matches', { alias: 'Other' });
  const path = `/history/${(await addGeneration(server.db, user.id, 'hello')).id}`;
  expect((await user.patch(path, { chosenIndex: 0, matchId: stranger.match.id })).status).toBe(404);

  await user.patch(path, { chosenIndex: 0, matchId: match.id });
  const { body } = await user.patch(path, { chosenIndex: 1, matchId: other.id });
  expect(body.matchId).toBe(match.id);
  expect(await saved()).toEqual([OPTIONS[1]!.text]);
});

test('a double tap saves one reply', async () => {
  const { user, saved, path } = await userWithEntry();
  const answers = await Promise.all([0, 0, 0].map((chosenIndex) => user.patch(path, { chosenIndex })));
  expect(answers.map(({ status }) => status)).toEqual([200, 200, 200]);
  expect(await saved()).toHaveLength(1);
});

test('a reply that does not exist cannot be chosen', async () => {
  const { user, path } = await userWithEntry();
  expect((await user.patch(path, { chosenIndex: OPTIONS.length })).status).toBe(400);
});

test('deleting an entry keeps the saved reply', async () => {
  const { user, saved, path } = await userWithEntry();
  await user.patch(path, { chosenIndex: 0 });
  expect((await user.delete(path)).status).toBe(204);
  expect((await user.get(path)).status).toBe(404);
  expect(await saved()).toEqual([OPTIONS[0]!.text]);
});

test('deleting a match keeps its entries, even one that is still being written', async () => {
  const { user, match, path } = await userWithEntry();
  await user.delete(`/matches/${match.id}`);
  expect((await user.patch(path, { chosenIndex: 0 })).body).toMatchObject({ matchId: null, chosenIndex: 0 });
  expect((await addGeneration(server.db, user.id, 'late', match.id)).matchId).toBeNull();
});
