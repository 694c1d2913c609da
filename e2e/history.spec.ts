import type { Page } from '@playwright/test';
import { addGeneration } from '../server/test/fullAccount.ts';
import { button, expect, expectAccessible, field, settled, shown, test } from './test/fixtures.ts';
import { cards, cutOffApi } from './test/steps.ts';

const TRANSCRIPT = [
  { speaker: 'me', text: 'how was the lake' },
  { speaker: 'them', text: 'freezing, loved it' },
];

const rows = (page: Page) => page.getByTestId('history-row');
const untilStored = (page: Page, text: string) =>
  expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain(text);

test('check 10: offline, History reads and Generate is disabled under the banner', async ({
  page,
  context,
  user,
  open,
}) => {
  await user.post('/generate', { input: 'first message' });
  await user.post('/generate', { input: 'second message' });
  await open('generate');
  await field(page, 'Their message').fill('hey');
  await untilStored(page, 'second message');
  await context.setOffline(true);

  await expect(shown(page, 'No connection')).toBeVisible();
  await expect(button(page, 'Get replies')).toBeDisabled();
  await button(page, 'History').click();
  await expect(rows(page)).toContainText(['second message', 'first message']);
  await expectAccessible(page);
  await rows(page).first().click();
  await expect(cards(page)).toHaveCount(4);

  await context.setOffline(false);
  await expect(shown(page, 'No connection')).toHaveCount(0);
});

test('History and Matches read after restarts with the server out of reach', async ({ page, user, open }) => {
  await user.post('/matches', { alias: 'Swimmer', notes: 'cold water' });
  await user.post('/analyse', { transcript: TRANSCRIPT });
  await open('generate');
  await untilStored(page, 'freezing, loved it');
  await untilStored(page, 'cold water');
  await cutOffApi(page);

  await page.goto('/app/matches');
  await expect(shown(page, 'Showing the saved copy')).toBeVisible();
  await expect(shown(page, 'cold water')).toBeVisible();
  await page.goto('/app/history');
  await rows(page).click();
  await expect(page.getByTestId('verdict')).toBeVisible();
  await expect(cards(page)).toHaveCount(3);
  await expectAccessible(page);
});

test('a list that failed to load says so instead of looking empty', async ({ page, open }) => {
  await page.route('/history', (route) => route.abort());
  await open('history');
  await expect(shown(page, 'Couldn’t load this')).toBeVisible();
  await page.unrouteAll();
  await button(page, 'Retry').click();
  await expect(shown(page, 'No history yet')).toBeVisible();
  await expectAccessible(page);
});

test('an entry is deleted by a swipe or by its button', async ({ page, user, open }) => {
  for (const input of ['keep me', 'tap me', 'swipe me']) await user.post('/generate', { input });
  await open('history');
  await expect(page.getByTestId('swipe-delete')).toHaveCount(3);
  await settled(page);

  const { y, height } = (await rows(page).first().boundingBox())!;
  await page.mouse.move(300, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(120, y + height / 2, { steps: 12 });
  await page.mouse.up();
  await page.getByTestId('swipe-delete').first().click();
  await expect(rows(page)).toHaveCount(2);

  await button(page, 'Delete from History').first().click();
  await button(page, 'Delete').click();
  await expect(rows(page)).toHaveText([/keep me/]);
  expect((await user.get('/history')).body.items).toHaveLength(1);
});

test('older entries page in', async ({ page, server, open }) => {
  const user = await server.newUser({ premium: true });
  for (let n = 1; n <= 33; n++) await user.post('/generate', { input: `message ${n}.` });
  await open('history', user);
  await expect(async () => {
    await rows(page).last().scrollIntoViewIfNeeded();
    await expect(rows(page).last()).toContainText('message 1.', { timeout: 500 });
  }).toPass();
});

test('a link opens an entry far down the list, and says when there is none', async ({
  page,
  server,
  user,
  open,
}) => {
  const oldest = await addGeneration(server.db, user.id, 'the very first message');
  for (let n = 0; n < 70; n++) await addGeneration(server.db, user.id, `message ${n}`);

  await open(`history/${oldest.id}`);
  await expect(shown(page, 'the very first message')).toBeVisible();
  await open('history/gone');
  await expect(shown(page, /no longer here/)).toBeVisible();
});
