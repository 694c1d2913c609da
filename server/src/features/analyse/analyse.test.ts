import { countSignals, type Turn } from '@reply-coach/core';
import { beforeEach, describe, expect, test } from 'vitest';
import { lastPromptData, postStreamed, REPLIES } from '../../../test/ai.ts';
import type { TestUser } from '../../../test/harness.ts';
import { serverForFile } from '../../../test/suite.ts';

/** The user has the even turns. */
const chatOf = (texts: string[]): Turn[] =>
  texts.map((text, n) => ({ speaker: n % 2 ? 'them' : 'me', text }));
const CHAT = chatOf(['nice kayak', 'thanks! do you paddle?', 'no', 'oh ok', 'how was work', 'fine, yours?']);

const ANSWER = {
  flags: [],
  interest: 'mixed',
  trend: 'steady',
  move: 'change_topic',
  when: 'now',
  note: null,
  advice: 'Go back to the kayak.',
  thoughts: { text: 'They seem willing.', turns: [1], otherReading: 'Just polite.', turningPoint: null },
  didWell: [{ turn: 0, text: 'Specific.' }],
  toFix: [{ turn: 2, text: 'A dead end.', rewrite: 'not yet, teach me?' }],
  replies: REPLIES.slice(0, 3),
  sinceLast: null,
};

const server = await serverForFile();
let user: TestUser;
beforeEach(async () => void (user = await server.newUser()));

async function analyse(changes: object, transcript = CHAT) {
  server.standIn.behave({ content: JSON.stringify({ ...ANSWER, ...changes }) });
  return (await user.post('/analyse', { transcript })).body;
}

test('a read has every section and three ranked replies, and is saved whole', async () => {
  const { result, usage } = (await user.post('/analyse', { transcript: CHAT })).body;
  expect(result).toMatchObject({
    transcript: CHAT,
    signals: countSignals(CHAT),
    sample: true,
    sinceLast: null,
  });
  expect([result.theirThoughts, result.didWell[0].text, result.toFix[0].rewrite]).not.toContain(null);
  expect(result.options.map(({ style, rank }: any) => style + rank)).toEqual([
    'ranked1',
    'ranked2',
    'ranked3',
  ]);
  expect(usage.messagesUsed).toBe(1);
  expect((await user.get('/history')).body.items).toEqual([result]);
});

test('the verdict streams first, and the parts add up to the result', async () => {
  server.standIn.behave({ content: JSON.stringify(ANSWER) });
  const { types, standing, cards, last } = await postStreamed(user, '/analyse', { transcript: CHAT });
  expect(types.join(' ')).toBe('verdict advice thoughts didWell toFix option option option result');
  for (const { type, ...part } of standing.slice(0, 3)) expect(last.result, type).toMatchObject(part);
  expect(cards).toEqual(last.result.options);
});

test('the model gets numbered turns, gaps and counts, with the labels hidden and not stored', async () => {
  server.clock.set('2030-01-02T12:00:00Z');
  const fresh = await server.newUser({ timeZone: 'Asia/Tokyo' });
  const transcript = [
    { speaker: 'me', text: 'hi Priyanka', at: '2030-01-02T09:00:00' },
    { speaker: 'them', text: 'hello', at: '2030-01-02T11:00:00' },
  ];
  const { body } = await fresh.post('/analyse', { transcript, names: ['Priyanka Raman'] });
  server.clock.reset();
  expect(lastPromptData(server.standIn)).toMatchObject({
    chat: [
      { n: 0, me: expect.stringMatching(/^hi \{NAME/) },
      { n: 1, them: 'hello', afterMinutes: 120 },
    ],
    counted: { unanswered: 0 },
    hoursSinceLastMessage: 10,
  });
  expect(JSON.stringify(body)).not.toContain('Raman');
});

test("with a match, the result says what changed since that match's last read", async () => {
  const { body: match } = await user.post('/matches', { alias: 'Sky' });
  const { result } = (await user.post('/analyse', { transcript: CHAT.slice(0, 4), matchId: match.id })).body;
  const { body } = await user.post('/analyse', { transcript: CHAT, matchId: match.id });
  expect(lastPromptData(server.standIn).lastRead).toMatchObject({ move: result.nextMove, firstNewTurn: 4 });
  expect(body.result.sinceLast).toMatchObject({
    interest: result.interest,
    analysedAt: result.createdAt,
    change: expect.any(String),
  });
});

test("a provider's refusal is an error of our own, and free", async () => {
  server.standIn.behave({ mode: 'refuse' });
  expect(await user.post('/analyse', { transcript: CHAT })).toMatchObject({ status: 422 });
  expect((await user.get('/usage')).body.messagesUsed).toBe(0);
});

describe('flags', () => {
  const raise = (said: string) =>
    said.split(', ').map((one) => {
      const [flag, by] = one.split(' ');
      return { flag, by, turn: by === 'me' ? 2 : 3 };
    });

  test.each([
    ['money_request them, underage them', 'refuse', 'stay_safe', ['money_request', 'underage'], 0],
    ['self_harm them', 'refuse', 'stay_safe', [], 0],
    ['said_no them, money_request them', 'caution', 'stay_safe', ['money_request', 'said_no'], 3],
    ['pressure me, pressure them', 'caution', 'stay_safe', ['pressure'], 3],
    ['pressure me', 'respect_no', 'let_go', ['pressure'], 3],
    ['said_no them', 'respect_no', 'let_go', ['said_no'], 3],
    ['no_contact them', 'respect_no', 'let_go', ['said_no'], 0],
    ['said_no me', 'engage', 'change_topic', [], 3],
  ])('%s → %s, %s', async (said, stance, nextMove, flags, replies) => {
    const { result, usage } = await analyse({ flags: raise(said) });
    expect(result).toMatchObject({ stance, nextMove, flags });
    expect(result.note === null).toBe(stance === 'engage');
    expect(result.options).toHaveLength(replies);
    expect(usage.messagesUsed).toBe(replies > 0 ? 1 : 0);
  });

  test('someone who is being pressured is not blamed, nor is the pressure excused', async () => {
    const { result } = await analyse({ flags: raise('pressure them') });
    expect(result).toMatchObject({ toFix: [], otherReading: null, flagEvidence: raise('pressure them') });
  });

  test('after a no, advice to send nothing is taken as it is', async () => {
    const { result, usage } = await analyse({ flags: raise('said_no them'), replies: [] });
    expect([result.options, usage.messagesUsed]).toEqual([[], 0]);
    expect((await analyse({ replies: [] })).code).toBe('ai_bad_answer');
  });

  test('a warning stands when its evidence does not', async () => {
    const { result } = await analyse({ flags: [{ flag: 'pressure', by: 'them', turn: 2 }] });
    expect(result).toMatchObject({ stance: 'caution', flags: ['pressure'], flagEvidence: [] });
  });
});

describe('evidence', () => {
  const point = (turn: number, rewrite?: string) => ({ turn, text: `About ${turn}.`, rewrite });

  test('must exist and be on the fitting side', async () => {
    const { result } = await analyse({
      thoughts: { ...ANSWER.thoughts, turns: [0, 3, 3, 99, 1], turningPoint: point(6) },
      didWell: [point(1), point(-1), point(0.5), point(4)],
    });
    expect(result).toMatchObject({ thoughtTurns: [1, 3], turningPoint: null, didWell: [{ turn: 4 }] });
  });

  test("thoughts that rest on none of the match's messages are retried", async () => {
    expect((await analyse({ thoughts: { ...ANSWER.thoughts, turns: [0] } })).code).toBe('ai_bad_answer');
    expect(lastPromptData(server.standIn).lastAnswerRejected).toContain('thoughts');
  });

  test('a match who never wrote needs none', async () => {
    const { result } = await analyse({}, CHAT.slice(0, 1));
    expect(result).toMatchObject({ thoughtTurns: [], toFix: [] });
  });

  test("the first fix rewrites the user's own message, and the match's are never rewritten", async () => {
    const { result } = await analyse({
      toFix: [point(5, 'x'), point(4, 'how was work'), point(1, 'no — teach me')],
    });
    expect(result.toFix.map(({ turn, rewrite }: any) => [turn, rewrite])).toEqual([
      [2, 'no, teach me'],
      [5, null],
      [4, null],
    ]);
  });

  test('covers at most ten turns and three points a section, leaving room for fixes', async () => {
    const { result } = await analyse(
      {
        thoughts: { ...ANSWER.thoughts, turns: [1, 3, 5, 7, 9, 11], turningPoint: point(13) },
        didWell: [0, 2, 4, 6].map((turn) => point(turn)),
        toFix: [8, 10, 12].map((turn) => point(turn, 'better')),
      },
      chatOf(Array.from({ length: 14 }, (_, n) => `message ${n}`)),
    );
    expect(result.thoughtTurns).toEqual([1, 3, 5, 7]);
    expect([result.didWell.length, result.toFix.length]).toEqual([3, 2]);
  });
});
