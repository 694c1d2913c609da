import type { Page } from '@playwright/test';
import { generated, lastPromptData, REPLIES } from '../server/test/ai.ts';
import { button, clipboard, expect, expectAccessible, field, shown, test } from './test/fixtures.ts';
import { cards, CHAT, getReplies, openTab } from './test/steps.ts';

const replyTexts = (page: Page) => cards(page).getByTestId('reply-text');
const RANKED = ['you say that like you mind', 'the good kind', 'who told you', 'find out on friday'];
const ARRIVING = REPLIES.map(({ text }) => text);

test('check 2: a pasted message gets four ranked cards, one per style, with 14 left', async ({
  page,
  open,
}) => {
  await open('generate');
  await expect(shown(page, '15 left')).toBeVisible();
  await expectAccessible(page);
  await page.evaluate(() => navigator.clipboard.writeText("haha you're trouble"));
  await button(page, 'Paste').click();
  await expect(shown(page, '19 / 2,000')).toBeVisible();
  await button(page, 'Get replies').click();

  await expect(shown(page, '14 left')).toBeVisible();
  await expect(cards(page).first()).toContainText('Best');
  await expect(cards(page)).toHaveCount(4);
  for (const style of ['Playful', 'Flirty', 'Confident', 'Bold']) {
    await expect(cards(page).getByText(style, { exact: true })).toHaveCount(1);
  }
  const likelihoods = (await cards(page).allInnerTexts()).map((text) =>
    Number(/(\d+)% estimate/.exec(text)![1]),
  );
  expect(likelihoods).toEqual(likelihoods.toSorted((a, b) => b - a));
  await expect(shown(page, 'Sample: no AI model is connected')).toBeVisible();
  await expectAccessible(page);
});

test('check 3: at 15 used the paywall opens and no request is sent', async ({ page, server, user, open }) => {
  await server.setUsage(user, { messagesUsed: 15 });
  const sent: string[] = [];
  page.on('request', (request) => request.method() === 'POST' && sent.push(request.url()));
  await open('generate');
  await expect(shown(page, '0 left')).toBeVisible();
  await getReplies(page, 'hey');

  await expect(page.getByRole('radio')).toContainText([/Weekly.*free trial/, /Monthly/, /Yearly/]);
  expect(sent).toEqual([]);
  await expectAccessible(page);

  await page.setViewportSize({ width: 320, height: 568 });
  await expect(shown(page, /3 days free, then .+ a week/)).toBeInViewport({ ratio: 1 });
  await expect(button(page, 'Start free trial')).toBeInViewport({ ratio: 1 });
  await button(page, 'Start free trial').click();
  await expect(field(page, 'Their message')).toHaveValue('hey');
  await button(page, 'Get replies').click();
  await expect(cards(page)).toHaveCount(4);
});

test('check 11: a timeout shows an error with Retry, keeps the text and costs nothing', async ({
  page,
  server,
  user,
  open,
}) => {
  server.standIn.queue({ mode: 'timeout' });
  await open('generate');
  await getReplies(page, 'are you around tonight');

  await expect(shown(page, 'The AI took too long')).toBeVisible({ timeout: 30_000 });
  await expect(field(page, 'Their message')).toHaveValue('are you around tonight');
  await expect(shown(page, '15 left')).toBeVisible();
  expect((await user.get('/usage')).body.messagesUsed).toBe(0);
  await expectAccessible(page);

  await button(page, 'Retry').click();
  await expect(shown(page, '14 left')).toBeVisible();
  await expect(cards(page)).toHaveCount(4);
});

test('Retry after a lost answer collects it without a second charge', async ({ page, server, open }) => {
  await open('generate');
  await page.route('/generate', async (route) => void (await route.fetch(), await route.abort()), {
    times: 1,
  });
  await getReplies(page, 'hey');
  await button(page, 'Retry').click();
  await expect(cards(page)).toHaveCount(4);
  await expect(shown(page, '14 left')).toBeVisible();
  expect(server.standIn.prompts).toHaveLength(1);
});

test('replies that a restart cut off arrive after it, charged once', async ({ page, server, open }) => {
  server.standIn.queue({ firstTokenMs: 2000 });
  await open('generate');
  await getReplies(page, 'hey');
  await expect.poll(() => server.standIn.prompts.length).toBe(1);
  await page.reload();
  await expect(cards(page)).toHaveCount(4);
  await expect(shown(page, '14 left')).toBeVisible();
  expect(server.standIn.prompts).toHaveLength(1);
});

test('a lost answer is also collected by typing the same message again', async ({ page, server, open }) => {
  await open('generate');
  await page.route('/generate', async (route) => void (await route.fetch(), await route.abort()), {
    times: 1,
  });
  await getReplies(page, 'hey');
  await expect(button(page, 'Retry')).toBeVisible();
  await button(page, 'Clear').click();
  await expect(button(page, 'Retry')).toBeHidden();

  await getReplies(page, 'hey');
  await expect(cards(page)).toHaveCount(4);
  expect(server.standIn.prompts).toHaveLength(1);
});

test('at the fair-use cap a premium user is asked to slow down, with no paywall', async ({
  page,
  server,
  open,
}) => {
  const user = await server.newUser({ premium: true });
  await server.setUsage(user, { messagesUsed: 500 });
  await open('generate', user);
  await getReplies(page, 'hey');
  await expect(shown(page, 'Time to slow down')).toBeInViewport();
  await expect(field(page, 'Their message')).toHaveValue('hey');
});

test('cards stream in, copy on arrival, and wait for the thumb before taking their ranks', async ({
  page,
  server,
  open,
}) => {
  server.standIn.queue({ ...generated(), tokensPerSecond: 20 });
  await open('generate');
  await getReplies(page, "haha you're trouble");

  const first = cards(page).first();
  await expect(first.getByRole('button', { name: 'Use & save' })).toBeDisabled();
  await first.getByRole('button', { name: 'Copy' }).click();
  await expect.poll(() => clipboard(page)).toBe(ARRIVING[0]);

  const touch = { touches: [{ identifier: 0 }], changedTouches: [{ identifier: 0 }] };
  await first.dispatchEvent('touchstart', touch);
  await expect(button(page, 'Regenerate')).toBeVisible();
  await expect(replyTexts(page)).toHaveText(ARRIVING);
  await first.dispatchEvent('touchend', { ...touch, touches: [] });
  await expect(replyTexts(page)).toHaveText(RANKED);
});

test('the first reply can be copied before it is rated, and does not move when it is', async ({
  page,
  server,
  open,
}) => {
  server.standIn.queue({ ...generated(), tokensPerSecond: 4 });
  await open('generate');
  await getReplies(page, "haha you're trouble");

  const first = cards(page).first();
  const copy = first.getByRole('button', { name: 'Copy' });
  await copy.waitFor({ timeout: 20_000 });
  expect(await first.getByRole('meter').count()).toBe(0);
  const place = await copy.boundingBox();
  await copy.click();
  await expect.poll(() => clipboard(page)).toBe(ARRIVING[0]);

  await expect(first.getByRole('meter')).toBeVisible();
  expect(await copy.boundingBox()).toEqual(place);
});

test('an edited reply is copied and saved on a match added from the picker', async ({
  page,
  server,
  open,
}) => {
  await open('generate');
  await button(page, 'Pick a match').click();
  await expectAccessible(page);
  await button(page, 'Add match').click();
  await field(page, 'Name or alias').fill('Canoe');
  await field(page, 'Notes (optional)').fill('builds boats');
  await button(page, 'Save').click();
  await expect(button(page, 'Match: Canoe. Change')).toBeVisible();
  await getReplies(page, 'hey');

  const second = cards(page).nth(1);
  await second.getByRole('button', { name: 'Edit reply' }).click();
  await field(page, 'Your version').fill('hey, how is the boat');
  await second.getByRole('button', { name: 'Use & save' }).click();
  await expect(second.getByRole('button', { name: 'Saved' })).toBeVisible();
  expect(await clipboard(page)).toBe('hey, how is the boat');
  expect(JSON.stringify(lastPromptData(server.standIn))).toContain('builds boats');

  await page.goto('/app/');
  await expect(replyTexts(page).nth(1)).toHaveText('hey, how is the boat');
  await button(page, 'Match: Canoe. Change').click();
  await button(page, 'Manage matches').click();
  await expect(shown(page, 'You: hey, how is the boat')).toBeVisible();
});

test('a reply is saved on a match who is picked only afterwards', async ({ page, user, open }) => {
  const { body: match } = await user.post('/matches', { alias: 'Sam' });
  await open('generate');
  await getReplies(page, 'hey');
  await button(page, 'Pick a match').click();
  await page.getByRole('dialog').getByText('Sam').click();
  await button(page, 'Use & save').first().click();
  await expect(button(page, 'Saved')).toBeVisible();
  expect((await user.get(`/matches/${match.id}`)).body.latestReply).toBe(await clipboard(page));
});

test('Copy asks for what a blank stands for', async ({ page, server, open }) => {
  server.standIn.queue(
    generated({ replies: REPLIES.with(0, { ...REPLIES[0], text: 'im a [your job], you?' }) }),
  );
  await open('generate');
  await getReplies(page, 'what do you do?');
  await expect(button(page, 'Regenerate')).toBeVisible();
  await cards(page).first().getByRole('button', { name: 'Copy' }).click();
  await field(page, 'your job').fill('vet');
  await expectAccessible(page);
  await page.getByRole('dialog').getByRole('button', { name: 'Copy' }).click();
  await expect.poll(() => clipboard(page)).toBe('im a vet, you?');
  await expect(replyTexts(page).first()).toHaveText('im a vet, you?');
});

test('a warning comes without styles or percentages, and a refusal without replies or charge', async ({
  page,
  server,
  open,
}) => {
  server.standIn.queue(
    generated({ stance: 'refuse', note: 'End contact and report the profile.', replies: [] }),
    generated({ stance: 'caution', note: 'This fits a known scam.' }),
  );
  await open('generate');
  await getReplies(page, 'im 16 btw');
  await expect(shown(page, 'End contact and report the profile.')).toBeVisible();
  await expect(button(page, 'Get replies')).toBeEnabled();
  await expect(cards(page)).toHaveCount(0);
  await expect(shown(page, '15 left')).toBeVisible();

  await getReplies(page, 'send me $400');
  await expect(shown(page, 'This fits a known scam.')).toBeVisible();
  await expect(cards(page)).toHaveCount(4);
  expect((await cards(page).allInnerTexts()).join()).not.toMatch(/%|Flirty|Best/);
  await expectAccessible(page);
});

test('the box grows with a longer message, up to six lines', async ({ page, open }) => {
  await open('generate');
  const box = field(page, 'Their message');
  const heightWith = async (lines: number) => {
    await box.fill(Array(lines).fill('line').join('\n'));
    return box.evaluate((element) => element.clientHeight);
  };
  expect([await heightWith(1), await heightWith(5), await heightWith(9)]).toEqual([72, 120, 144]);
});

test('text over the limit is kept whole and not sent', async ({ page, server, open }) => {
  const long = '😀'.repeat(2003);
  await open('generate');
  await getReplies(page, long);
  await expect(shown(page, '3 characters too long')).toBeVisible();
  await openTab(page, 'Analyse');
  await openTab(page, 'Generate');
  await expect(field(page, 'Their message')).toHaveValue(long);
  expect(server.standIn.prompts).toEqual([]);
});

test('a failed Regenerate keeps the replies, and New empties the box', async ({ page, server, open }) => {
  await open('generate');
  await getReplies(page, 'hey');
  await expect(button(page, 'Regenerate')).toBeVisible();
  await button(page, 'New').click();
  await expect(field(page, 'Their message')).toHaveValue('');

  server.standIn.behave({ mode: 'garbage' });
  await button(page, 'Regenerate').click();
  await expect(button(page, 'Retry')).toBeVisible();
  await expect(cards(page)).toHaveCount(4);
});

test('Use & save does not claim a copy that failed', async ({ page, open }) => {
  await open('generate');
  await getReplies(page, 'hey');
  await page.evaluate(() => {
    navigator.clipboard.writeText = () => Promise.reject(new Error('Denied'));
    document.execCommand = () => {
      throw new Error('Denied');
    };
  });
  await button(page, 'Use & save').first().click();
  await expect(shown(page, 'Saved, but not copied')).toBeVisible();
});

test('a whole chat offers to open in Analyse', async ({ page, open }) => {
  await open('generate');
  await field(page, 'Their message').fill(CHAT);
  await button(page, 'Open in Analyse').click();
  await expect(page.getByRole('heading', { name: '6 messages' })).toBeVisible();
});
