import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { createMasker } from './index.ts';

describe('mask', () => {
  test('hides in every string a name learnt in one, and leaves keys and other values alone', () => {
    const data = { notes: 'keziah climbs', Keziah: [1, null, true], turns: [{ text: 'im Keziah, hi Sam' }] };
    expect(createMasker({ userName: 'Sam' }).mask(data)).toEqual({
      notes: '{NAME1} climbs',
      Keziah: [1, null, true],
      turns: [{ text: 'im {NAME1b}, hi {USER1}' }],
    });
    expect(data.notes).toBe('keziah climbs');
  });

  test('says what kind of thing each token hides', () => {
    const text = 'Sam, 202-555-0143, a@example.com, @sam_x, example.com/sam, 4 Elm Road';
    expect(createMasker({ userName: 'Sam' }).mask(text)).toBe(
      '{USER1}, {PHONE1}, {EMAIL1}, {HANDLE1}, {LINK1}, {ADDRESS1}',
    );
  });

  test('spares fixed vocabulary and times, whatever people are called', () => {
    const data = { speaker: 'me', other: 'them', goal: 'casual', at: '2026-03-14T19:02:11.000Z' };
    expect(createMasker({ userName: 'Me', names: ['Casual', 'T', 'Z'] }).mask(data)).toEqual(data);
  });

  test("hides the user's name even when the alias is the same", () => {
    expect(createMasker({ userName: 'Alex', matchAlias: 'Alex' }).mask('hi Alex')).toBe('hi {USER1}');
  });

  test.each([2, 3])('hides %i speakers whose names stand above their messages', (count) => {
    const names = ['Keziah', 'Oluchi', 'Tamsin'].slice(0, count);
    const chat = [...names, ...names].map((name, at) => `${name} — Today at 7:0${at} PM\nsee you there`);
    expect(createMasker({ userName: 'Sam' }).mask(chat.join('\n'))).not.toMatch(/Keziah|Oluchi|Tamsin/);
  });

  test('keeps its tokens from one call to the next', () => {
    const masker = createMasker({ userName: 'Sam' });
    expect(masker.mask('im Keziah')).toBe('im {NAME1}');
    expect(masker.mask('Keziah typed {NAME1}')).toBe('{NAME1} typed {TEXT1}');
  });
});

describe('unmask', () => {
  const masker = createMasker({ userName: 'Sam' });
  masker.mask('im Keziah');

  test.each(['{NAME1}', '{name1}', '{ Name 1 }', '[NAME1]', '<NAME_1>', 'NAME1'])('restores %s', (token) => {
    expect(masker.unmask(`hi ${token}'s dog`)).toBe("hi Keziah's dog");
  });

  test.each(['{NAME2}', '{PHONE1}', '{USER1}', '{NAME}'])('gives null for %s, never issued', (token) => {
    expect(masker.unmask(`hi ${token}`)).toBeNull();
  });

  test('leaves blanks and plain words alone', () => {
    const reply = "i'm a [your job], [name] 1 thing, name 1 song";
    expect(masker.unmask(reply)).toBe(reply);
  });
});

describe('for any input', () => {
  const options = { seed: 7, numRuns: 1000 };
  const fragment = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 6 }),
    fc.string({ maxLength: 6 }),
    fc.constantFrom(
      ...['{NAME1}', '{user1}', 'name1', '[TEXT 1]', '{', '}', '{NAME', '1}', '$&', ' ', '\n', ': ', "'s"],
      ...['im ', 'my friend ', 'Keziah', 'keziah', '202 555 0143', 'a@example.com', '@kit', '4 Elm Road'],
    ),
  );
  const text = fc.array(fragment, { maxLength: 14 }).map((fragments) => fragments.join(''));
  const anyName = fc.oneof(fragment, fc.constantFrom('.*', '(', 'a+b', '\\', '🌻', 'J', 'Name', 'User1', ''));

  test('masking never throws, and unmasking gives the text back', () => {
    fc.assert(
      fc.property(anyName, fc.array(anyName), fc.array(text), (userName, names, texts) => {
        const masker = createMasker({ userName, names });
        const masked = masker.mask([...texts, `${userName}${texts[0]}${names[0]}`]);
        expect(masked.map(masker.unmask)).toEqual([...texts, `${userName}${texts[0]}${names[0]}`]);
      }),
      options,
    );
  });

  test("the user's name never survives", () => {
    const userName = fc.stringMatching(/^[A-ZÉØŁЖΩ][a-zéüñłжω]{0,8}$/u);
    fc.assert(
      fc.property(userName, text, text, anyName, (name, before, after, matchAlias) => {
        const masked = createMasker({ userName: name, matchAlias }).mask(`${before}, ${name}! ${after}`);
        expect(masked).not.toContain(`, ${name}!`);
      }),
      options,
    );
  });
});
