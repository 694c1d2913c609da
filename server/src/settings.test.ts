import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { readSettings, settingsSchema } from './settings.ts';

const MODEL = { AI_BASE_URL: 'https://models.example/v1/', AI_MODEL: 'any' };

test('blank settings take their defaults, and addresses lose a trailing slash', () => {
  expect(
    readSettings({ ...MODEL, PORT: '', AI_JSON_SCHEMA: 'false', AI_EXTRA_BODY: '{"store":false}' }),
  ).toMatchObject({
    PORT: 3000,
    HOST: '127.0.0.1',
    AI_BASE_URL: 'https://models.example/v1',
    AI_JSON_SCHEMA: false,
    AI_EXTRA_BODY: { store: false },
  });
});

test.each([
  [{ PORT: 'eighty' }, 'PORT is invalid: must be a whole number from 0 to 65535'],
  [{ PORT: '70000' }, 'PORT is invalid: must be a whole number from 0 to 65535'],
  [{ AI_DEADLINE_MS: '2.5' }, 'AI_DEADLINE_MS is invalid: must be a whole number'],
  [{ LOG_LEVEL: 'debug' }, 'LOG_LEVEL is invalid: must be one of info, warn, error, silent'],
  [{ AI_JSON_SCHEMA: 'maybe' }, 'AI_JSON_SCHEMA is invalid: must be true or false'],
  [{ AI_BASE_URL: 'https://models.example/v1/chat/completions' }, 'must stop before /chat/completions'],
  [{ DATABASE_URL: 'postgres://coach:pa#ss@localhost/coach' }, 'password percent-encoded'],
  [{ PUBLIC_URL: 'coach.example' }, 'PUBLIC_URL is invalid'],
  [{ PUBLIC_URL: 'https://example.com/coach' }, 'PUBLIC_URL is invalid: must have no path'],
  [{ AI_EXTRA_BODY: '{store' }, 'AI_EXTRA_BODY is invalid: must be a JSON object'],
  [{ TRUST_PROXY: 'true' }, 'TRUST_PROXY is invalid'],
  [{ IMAGE_MODEL: 'any' }, 'IMAGE_BASE_URL is missing'],
  [{ APPLE_TEAM_ID: 'TEAM' }, 'APPLE_PRIVATE_KEY is missing'],
  [{ APPLE_PRIVATE_KEY: 'key.p8' }, 'APPLE_PRIVATE_KEY is invalid'],
])('%j is refused: %s', (environment, message) => {
  expect(() => readSettings({ ...MODEL, ...environment })).toThrow(message);
});

test('the manual lists every setting', () => {
  const manual = readFileSync(new URL('../../docs/settings.md', import.meta.url), 'utf8');
  expect(Object.keys(settingsSchema.shape).filter((name) => !manual.includes(`\`${name}\``))).toEqual([]);
});
