import { LIMITS } from '@reply-coach/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { tablesHolding } from '../../../test/fullAccount.ts';
import { serverForFile } from '../../../test/suite.ts';
import { currentMemoryEpoch, learnFacts, newestFacts } from './queries.ts';
import { hashFact } from './rules.ts';

const server = await serverForFile();

async function learn(userId: string, ...facts: string[]) {
  const stored = await server.db.transaction((tx) => learnFacts(tx, userId, facts));
  return stored.map(({ fact }) => fact);
}

test('case, spacing and punctuation do not make a new fact', () => {
  const words = fc.array(fc.stringMatching(/^[a-zéñж]{1,8}$/), { minLength: 1 });
  const gap = fc.constantFrom('  ', ', ', '-', '. ', '’', '\n');
  fc.assert(
    fc.property(words, gap, (parts, between) => {
      expect(hashFact('u', `"${parts.join(between).toUpperCase()}!"`)).toBe(hashFact('u', parts.join(' ')));
    }),
    { seed: 1 },
  );
  expect(hashFact('u', 'Age: 29.')).toBe(hashFact('u', 'age 29'));
});

test.each([
  ['Runs 5.5 km', 'Runs 55 km'],
  ['Loves 🐶', 'Loves 🐱'],
  ['猫が好き', '犬が好き'],
])('"%s" and "%s" are different facts', (one, other) => {
  expect(hashFact('u', one)).not.toBe(hashFact('u', other));
});

test('adding a duplicate answers the existing fact, also when both come at once', async () => {
  const user = await server.newUser();
  const spellings = ['Prefers short texts', 'prefers short texts.', 'PREFERS SHORT-TEXTS'];
  const answers = await Promise.all(spellings.map((fact) => user.post('/memory', { fact })));
  const { items } = (await user.get('/memory')).body;
  expect(items).toMatchObject([{ source: 'user' }]);
  expect(answers.map(({ body }) => body)).toEqual(Array(3).fill(items[0]));
  expect(await learn(user.id, 'Prefers short texts!', 'Has a dog', 'has a dog')).toEqual(['Has a dog']);
});

test.each([
  ['deleted', (user: any, id: string) => user.delete(`/memory/${id}`)],
  ['edited', (user: any, id: string) => user.patch(`/memory/${id}`, { fact: 'Has a cat' })],
  ['cleared', (user: any) => user.delete('/memory')],
])('a fact that is %s is not learned again, and earlier messages leave the prompts', async (how, remove) => {
  const user = await server.newUser();
  const fact = `Was once ${how}`;
  await learn(user.id, fact);
  const epoch = await currentMemoryEpoch(server.db, user.id);

  await remove(user, (await user.get('/memory')).body.items[0].id);
  expect(await learn(user.id, `${fact.toLowerCase()}.`)).toEqual([]);
  expect(await tablesHolding(server.db, fact)).toEqual([]);
  expect(await currentMemoryEpoch(server.db, user.id)).toBeGreaterThan(epoch);

  await user.post('/memory', { fact });
  expect(await newestFacts(server.db, user.id)).toContain(fact);
  expect(await learn((await server.newUser()).id, fact)).toEqual([fact]);
});

test('editing a fact into another leaves one', async () => {
  const user = await server.newUser();
  await user.post('/memory', { fact: 'Has a dog' });
  const { id } = (await user.post('/memory', { fact: 'Has a cat' })).body;
  await user.patch(`/memory/${id}`, { fact: 'has a dog' });
  expect((await user.get('/memory')).body.items).toMatchObject([{ id, fact: 'has a dog' }]);
});

test('memory has a cap, and a prompt gets the 30 newest facts', async () => {
  const user = await server.newUser();
  const many = Array.from({ length: LIMITS.facts + 1 }, (_, index) => `Fact ${index}`);
  expect(await learn(user.id, ...many)).toHaveLength(LIMITS.facts);
  expect(await user.post('/memory', { fact: 'One more' })).toMatchObject({
    status: 409,
    body: { code: 'list_full' },
  });
  expect(await newestFacts(server.db, user.id)).toEqual(many.slice(-31, -1).reverse());
});
