import { describe, expect, test } from 'vitest';
import { answerTo } from '../../../../stand-in/src/answers/index.ts';
import type { BehaviourInput } from '../../../../stand-in/src/index.ts';
import { AI_CALLS, callsWith } from '../../../test/everyFeature.ts';
import { dumpTables } from '../../../test/fullAccount.ts';
import { serverForFile } from '../../../test/suite.ts';

const END_CHAT = 'PATCH /practice/chats/{id}';

const server = await serverForFile();

async function prepare(name: string) {
  const { user, send } = await callsWith(server, 'tacos on friday?');
  // Ending a chat outlasts any outage. Asking again is the call that needs the model.
  if (name === END_CHAT) {
    server.standIn.queue({ mode: 'http_error', status: 401 });
    await send(name);
  }
  return { user, send };
}

/** All that is stored, bar the count of free attempts. */
async function stored() {
  const { usage, ...tables } = await dumpTables(server.db);
  return { ...tables, usage: usage!.replace(/"uncharged_used":\d+/g, '') };
}

describe.each(AI_CALLS)('%s', (name) => {
  test('a failing provider gives a clear error, charges and saves nothing, and signs nobody out', async () => {
    const { user, send } = await prepare(name);
    const before = await stored();

    const failures: [BehaviourInput, number, string][] = [
      [{ mode: 'drop' }, 503, 'ai_unavailable'],
      [{ mode: 'error_in_200' }, 503, 'ai_unavailable'],
      [{ mode: 'http_error', status: 401 }, 503, 'ai_unavailable'],
      [{ mode: 'http_error', status: 429 }, 503, 'ai_unavailable'],
      [{ mode: 'http_error', status: 500 }, 503, 'ai_unavailable'],
      [{ mode: 'garbage' }, 502, 'ai_bad_answer'],
    ];
    for (const [behaviour, status, code] of failures) {
      server.standIn.behave(behaviour);
      const message = expect.stringContaining('Nothing was charged');
      expect(await send(name), JSON.stringify(behaviour)).toMatchObject({ status, body: { code, message } });
    }
    expect(await stored()).toEqual(before);

    server.standIn.reset();
    expect([(await user.get('/profile')).status, (await send(name)).status]).toEqual([200, 200]);
  });

  test('a provider that hangs is given up at the deadline, uncharged', async () => {
    const { send } = await prepare(name);
    const before = await stored();
    const deadlines = { AI_DEADLINE_MS: 300, AI_LONG_DEADLINE_MS: 300 };
    const { settings } = server.dependencies;
    const usual = { ...settings };

    server.standIn.behave({ mode: 'timeout' });
    Object.assign(settings, deadlines);
    const answer = await send(name).finally(() => Object.assign(settings, usual));
    expect(answer).toMatchObject({ status: 504, body: { code: 'ai_timeout' } });
    expect(await stored()).toEqual(before);
  });
});

test.each(AI_CALLS.filter((name) => !name.endsWith('/photo')))(
  "%s cleans NUL and lone surrogates out of the model's answer",
  async (name) => {
    await (await prepare(name)).send(name);
    const asked: any = server.standIn.prompts.at(-1)!.messages!.at(-1)!.content;
    const content = JSON.stringify(JSON.parse(answerTo(asked[0].text ?? asked)), (_, value) =>
      typeof value === 'string' ? value.replace(' ', '\0 \ud83d') : value,
    );

    const { send } = await prepare(name);
    server.standIn.behave({ content });
    const { status, body } = await send(name);
    expect([content, status]).toEqual([expect.stringContaining('\\u0000'), 200]);
    expect(JSON.stringify(body)).not.toMatch(/\\u0000|\\ud83d/);
  },
);
