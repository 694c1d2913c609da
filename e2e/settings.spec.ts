import type { Page } from '@playwright/test';
import { button, expect, expectAccessible, field, shown, test } from './test/fixtures.ts';
import { cards, getReplies, openTab } from './test/steps.ts';

const confirm = (page: Page, name: string) => page.getByRole('dialog').getByRole('button', { name }).click();

test('a match is added, edited through a failed save, and deleted', async ({ page, user, open }) => {
  await open('matches');
  await expect(shown(page, 'No matches yet — add one')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Add a match').click();
  await button(page, 'Save').click();
  await expect(shown(page, 'Please fill this in.')).toBeVisible();
  await expectAccessible(page);
  await field(page, 'Name or alias').fill('Canoe');
  await button(page, 'Save').click();

  await button(page, /^Canoe/).click();
  await field(page, 'Notes (optional)').fill('builds boats');
  await page.route('/matches/*', (route) => route.abort(), { times: 1 });
  await button(page, 'Save').click();
  await expect(shown(page, 'Couldn’t reach the server')).toBeVisible();
  await expect(field(page, 'Notes (optional)')).toHaveValue('builds boats');
  await button(page, 'Save').click();

  await button(page, /^Canoe.*builds boats/).click();
  await button(page, 'Delete match').click();
  await confirm(page, 'Delete');
  await expect(shown(page, 'No matches yet — add one')).toBeVisible();
  expect((await user.get('/matches')).body.items).toEqual([]);
});

test('onboarding answers can be changed', async ({ page, user, open }) => {
  await open('coach');
  await button(page, 'Settings').click();
  await expect(shown(page, user.email)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'What the AI sees').click();
  await expectAccessible(page);
  await button(page, 'Back').click();

  await button(page, 'Your answers').click();
  await field(page, 'Coach name').fill('Ada');
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(button(page, 'Your answers')).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByRole('heading', { name: 'Ada', exact: true })).toBeVisible();
});

test('a plan is bought, shown and cancelled', async ({ page, user, open }) => {
  await open('settings');
  await expect(shown(page, 'Free plan')).toBeVisible();
  await button(page, 'Manage subscription').click();
  await button(page, 'Restore purchases').click();
  await expect(shown(page, 'No purchase to restore')).toBeVisible();
  await page.getByRole('radio', { name: /Yearly/ }).click();
  await button(page, 'Subscribe').click();
  await expect(shown(page, 'Premium is on')).toBeVisible();
  await expect(shown(page, 'Yearly Premium until')).toBeVisible();

  await button(page, 'Manage subscription').click();
  await button(page, 'Cancel subscription').click();
  await expectAccessible(page);
  await confirm(page, 'End Premium');
  await expect(button(page, 'Start free trial')).toBeVisible();
  expect((await user.get('/usage')).body.tier).toBe('free');
});

test('a server with no store shows no prices', async ({ page, open }) => {
  await page.route('/capabilities', async (route) =>
    route.fulfill({ json: { ...(await (await route.fetch()).json()), testPurchases: false } }),
  );
  await open('premium');
  await expect(shown(page, 'Purchases aren’t available yet')).toBeVisible();
  await expect(shown(page, '$')).toHaveCount(0);
});

test('deleting all chats clears the server, the screens and the device', async ({ page, user, open }) => {
  await open('generate');
  await getReplies(page, 'a secret about flamingos');
  await expect(button(page, 'Regenerate')).toBeVisible();
  await button(page, 'Settings').click();
  await button(page, 'Delete all chats').click();
  await confirm(page, 'Delete all chats');
  await expect(shown(page, 'Chats deleted')).toBeVisible();

  await button(page, 'Back').click();
  await expect(field(page, 'Their message')).toHaveValue('');
  await expect(cards(page)).toHaveCount(0);
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain('flamingos');
  expect((await user.get('/history')).body.items).toEqual([]);
});

test('signing out ends the session on the server too', async ({ page, user, open }) => {
  await open('settings');
  await button(page, 'Sign out').click();
  await confirm(page, 'Sign out');
  await expect(field(page, 'E-mail')).toBeVisible();
  await expect.poll(async () => (await user.get('/usage')).status).toBe(401);
});

test('changes that were left unsaved say so, and can be discarded', async ({ page, open }) => {
  await open('settings');
  await button(page, 'Your answers').click();
  await field(page, 'Coach name').fill('Ada');
  await expect(button(page, 'Discard changes')).toBeHidden();
  await button(page, 'Back').click();

  await button(page, 'Your answers').click();
  await expect(field(page, 'Coach name')).toHaveValue('Ada');
  await expectAccessible(page);
  await button(page, 'Discard changes').click();
  await expect(field(page, 'Coach name')).toHaveValue('Milo');
});

test('a match that could not be loaded is not called gone', async ({ page, user, open }) => {
  const { id } = (await user.post('/matches', { alias: 'Canoe', notes: '' })).body;
  await page.route('/matches', (route) => route.abort());
  await open(`match/${id}`);
  await expect(shown(page, 'Couldn’t load this')).toBeVisible();
  await page.unrouteAll();
  await button(page, 'Retry').click();
  await expect(field(page, 'Name or alias')).toHaveValue('Canoe');
});

test('the browser’s Back retraces tabs and screens, and closes an open question', async ({ page, open }) => {
  await open('coach');
  await openTab(page, 'Generate');
  await openTab(page, 'Analyse');
  await button(page, 'Settings').click();
  await button(page, 'Delete account').click();
  await expect(page.getByRole('dialog')).toBeVisible();

  await page.goBack();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(field(page, 'The conversation')).toBeVisible();
  await page.goBack();
  await expect(field(page, 'Their message')).toBeVisible();
});
