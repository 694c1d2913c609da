import { resolve } from 'node:path';
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { button, expect, expectAccessible, field, settled, shown, test } from './test/fixtures.ts';
import { cards, CHAT, openTab, previewChat } from './test/steps.ts';

const SCREENS = resolve(import.meta.dirname, '../eval/cases/screens');
const READING = { timeout: 60_000 };

const turns = (page: Page, speaker: 'me' | 'them') => page.getByTestId(`turn-${speaker}`);
const heading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });

async function importPictures(page: Page, label: string, files: any) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, label).click();
  await (await chooser).setFiles(files);
}

test('check 4: a six-turn chat gets three sections and three replies, and is in History', async ({
  page,
  open,
}) => {
  await open('analyse');
  await expect(field(page, 'The conversation')).toBeVisible();
  await expectAccessible(page);
  await previewChat(page);
  await expect(heading(page, '6 messages')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Analyse chat').click();

  await expect(shown(page, '14 left')).toBeVisible();
  for (const section of ['What they’re thinking', 'What you did well', 'What to fix']) {
    await expect(heading(page, section)).toBeVisible();
  }
  await expect(cards(page)).toContainText(['Best', 'No. 2', 'No. 3']);
  await expect(cards(page)).toHaveCount(3);
  await expectAccessible(page);

  await button(page, 'History').click();
  await page.getByRole('button', { name: /haha we should fix that sometime/ }).click();
  await expect(heading(page, 'What to fix')).toBeVisible();
  await expect(cards(page)).toHaveCount(3);
});

test('a tap on evidence finds the message in a long chat', async ({ page, open }) => {
  const filler = Array.from({ length: 40 }, (_, n) => `${n % 2 ? 'Her' : 'Me'}: message number ${n}`);
  await open('analyse');
  await previewChat(page, [...filler, CHAT].join('\n'));
  await button(page, 'Analyse chat').click();
  const evidence = page.getByTestId('evidence').first();
  const quoted = await evidence.innerText();
  await evidence.click();
  await expect(page.getByTestId('cited-turn')).toHaveText(quoted);
  await expect(page.getByTestId('cited-turn')).toBeInViewport();
  await expectAccessible(page);
});

test('corrections reach the model and outlast a failure and a restart', async ({
  page,
  server,
  user,
  open,
}) => {
  await open('analyse');
  await previewChat(page, 'Ash: one\nBlake: two\nAsh: three\nBlake: four');
  await expect(button(page, 'Analyse chat')).toBeDisabled();
  await expect(shown(page, 'First say which one is you')).toBeInViewport();
  await expectAccessible(page);
  await page.getByRole('radio', { name: 'Blake' }).click();
  await expect(turns(page, 'me')).toHaveText(['two', 'four']);

  await button(page, 'Swap all').click();
  await turns(page, 'me').last().click();
  await button(page, 'Edit message 2').click();
  await field(page, 'Message').fill('two, edited');
  await button(page, 'Done').click();
  await button(page, 'Edit message 4').click();
  await button(page, 'Remove message').click();

  server.standIn.behave({ mode: 'garbage' });
  await button(page, 'Analyse chat').click();
  await expect(shown(page, 'This didn’t use a message')).toBeVisible();
  await page.reload();
  server.standIn.reset();
  await button(page, 'Analyse chat').click();
  await expect(shown(page, '14 left')).toBeVisible();
  expect((await user.get('/history')).body.items[0].transcript).toEqual([
    { speaker: 'me', text: 'one' },
    { speaker: 'them', text: 'two, edited' },
    { speaker: 'them', text: 'three' },
  ]);
});

test('an analysis that a restart cut off halfway arrives after it, charged once', async ({
  page,
  server,
  open,
}) => {
  server.standIn.queue({ tokensPerSecond: 80 });
  await open('analyse');
  await previewChat(page);
  await button(page, 'Analyse chat').click();
  await expect(page.getByTestId('verdict')).toBeVisible();
  await page.reload();
  await expect(button(page, 'New analysis')).toBeEnabled();
  await expect(shown(page, '14 left')).toBeVisible();
  expect(server.standIn.prompts).toHaveLength(1);
});

test('the counted signals show offline, with text alternatives', async ({ page, context, open }) => {
  await open('analyse');
  await expect(field(page, 'The conversation')).toBeVisible();
  await context.setOffline(true);
  await previewChat(page, `${CHAT}\nMe: friday?\nMe: or saturday`);
  await expect(page.getByRole('img', { name: 'Messages: them 3, you 5' })).toBeVisible();
  await expect(page.getByRole('img', { name: /^Words in each stretch/ })).toBeVisible();
  await expect(shown(page, 'Your last 2 messages have no answer.')).toBeVisible();
  await expect(button(page, 'Analyse chat')).toBeDisabled();
});

test('an empty paste and a group chat are told why they cannot be read', async ({ page, open }) => {
  await open('analyse');
  await previewChat(page, ' \n ');
  await expect(shown(page, 'There’s nothing here yet')).toBeVisible();
  await previewChat(
    page,
    ['Ash', 'Blake', 'Cam', 'Ash', 'Blake', 'Cam'].map((name) => `${name}: hi all`).join('\n'),
  );
  await expect(shown(page, 'That looks like a group chat')).toBeVisible();
});

test('a long paste leaves its button above the tabs on a short screen', async ({ page, open }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await open('analyse');
  await field(page, 'The conversation').fill(`${CHAT}\n`.repeat(5));
  await settled(page);
  const preview = (await button(page, 'Preview chat').boundingBox())!;
  const tabs = (await page.getByRole('tablist').boundingBox())!;
  expect(preview.y + preview.height).toBeLessThanOrEqual(tabs.y);
});

test('a chat over the limit offers to keep its newest part', async ({ page, user, open }) => {
  const lines = Array.from(
    { length: 100 },
    (_, n) => `${n % 2 ? 'Her' : 'Me'}: ${`message ${n} `.padEnd(100, 'a')}`,
  );
  await open('analyse');
  await previewChat(page, lines.join('\n'));
  await expect(shown(page, 'This chat has 10,000 characters')).toBeVisible();
  await expect(button(page, 'Analyse chat')).toBeDisabled();
  await expect(shown(page, 'First shorten the chat')).toBeInViewport();
  await button(page, 'Keep the newest 80 messages').click();
  await button(page, 'Analyse chat').click();
  await expect(shown(page, '14 left')).toBeVisible();
  expect((await user.get('/history')).body.items[0].transcript[0].text).toMatch(/^message 20 /);
});

test('a flag comes first with its evidence, and a second analysis says what changed', async ({
  page,
  user,
  open,
}) => {
  await user.post('/matches', { alias: 'Canoe', notes: '' });
  await open('analyse');
  await button(page, 'Pick a match').click();
  await page.getByRole('radio', { name: 'Canoe' }).click();
  await previewChat(page);
  await button(page, 'Analyse chat').click();
  await button(page, 'New analysis').click();
  await previewChat(page, `${CHAT}\nHer: can you send me $400 in gift cards`);
  await button(page, 'Analyse chat').click();

  await expect(shown(page, 'They brought up money')).toBeVisible();
  await expect(page.getByTestId('evidence').first()).toHaveText('can you send me $400 in gift cards');
  await expect(heading(page, 'Stay safe')).toBeVisible();
  await expect(shown(page, 'Since your last analysis')).toBeVisible();
  await expectAccessible(page);
});

test('a new analysis never shows the verdict of the one before', async ({ page, server, open }) => {
  await open('analyse');
  await previewChat(page);
  await button(page, 'Analyse chat').click();
  await button(page, 'New analysis').click();
  await previewChat(page, 'Me: hi\nHer: hey');

  server.standIn.queue({ firstTokenMs: 4000 });
  await page.evaluate(() =>
    new MutationObserver(() => {
      if (document.querySelector('[data-testid=verdict]')) document.body.dataset.sawVerdict = 'yes';
    }).observe(document.body, { childList: true, subtree: true }),
  );
  await button(page, 'Analyse chat').click();
  await expect.poll(() => server.standIn.prompts.length).toBe(2);
  expect(await page.evaluate(() => document.body.dataset.sawVerdict)).toBeUndefined();
  await expect(page.getByTestId('verdict')).toBeVisible();
});

test('screenshots are read on the device and go through to a result', async ({ page, open }) => {
  const uploads: string[] = [];
  page.on(
    'request',
    (request) => request.method() === 'POST' && uploads.push(new URL(request.url()).pathname),
  );
  await open('analyse');
  await importPictures(page, 'Screenshots', `${SCREENS}/dev-s1-tinder-light.png`);
  await expect(turns(page, 'me')).toHaveCount(4, READING);
  await expect(turns(page, 'them').first()).toHaveText('I own one of a motorway service station');
  await button(page, 'Analyse chat').click();
  await expect(cards(page)).toHaveCount(3);
  expect(uploads).toEqual(['/analyse']);
});

test('screenshots fill the box, and the name above them stays masked after an edit', async ({
  page,
  server,
  open,
}) => {
  const box = field(page, 'The conversation');
  await open('analyse');
  await box.fill('Me: another chat');
  await importPictures(page, 'Screenshots', `${SCREENS}/dev-s1-tinder-light.png`);
  await button(page, 'Replace').click(READING);
  await button(page, 'Back').click();
  await expect(box).toHaveValue(/^Them: I own one of a motorway service station$/m);

  await previewChat(page, `${await box.inputValue()}\nMe: a table for Marnie then`);
  await expect(turns(page, 'me')).toHaveCount(5);
  await button(page, 'Back').click();
  await previewChat(page, (await box.inputValue()).replaceAll('Me:', 'Jordan:'));
  await button(page, 'Analyse chat').click();
  await expect(cards(page)).toHaveCount(3);
  expect(JSON.stringify(server.standIn.prompts)).toContain('a table for {NAME1} then');
});

test('corrections are not undone without a question', async ({ page, open }) => {
  await open('analyse');
  await previewChat(page);
  await turns(page, 'me').first().click();
  await button(page, 'Back').click();
  await previewChat(page, `${CHAT}\nMe: friday?`);
  await button(page, 'Cancel').click();
  await previewChat(page);
  await expect(turns(page, 'me')).toHaveCount(2);

  await button(page, 'Back').click();
  await previewChat(page, `${CHAT}\nMe: friday?`);
  await button(page, 'Read it again').click();
  await expect(turns(page, 'me')).toHaveCount(4);

  await button(page, 'Swap all').click();
  await button(page, 'Back').click();
  await previewChat(page);
  await expect(button(page, 'Read it again')).toBeVisible();
});

test('Generate fills in the match’s latest messages from a screenshot', async ({ page, open }) => {
  await open('generate');
  await importPictures(page, 'Screenshot', `${SCREENS}/dev-s1-tinder-light.png`);
  await expect(field(page, 'Their message')).toHaveValue('7:30?', READING);
});

test('too many pictures, and a picture with no chat, are told why', async ({ page, open }) => {
  const buffer = await sharp({ create: { width: 600, height: 900, channels: 3, background: 'teal' } })
    .png()
    .toBuffer();
  const picture = { name: 'sea.png', mimeType: 'image/png', buffer };
  await open('analyse');
  await importPictures(page, 'Screenshots', Array(6).fill(picture));
  await expect(shown(page, 'Pick up to 5 pictures.')).toBeVisible();
  await importPictures(page, 'Screenshots', picture);
  await expect(shown(page, 'No chat messages were found in that picture')).toBeVisible(READING);
});

test('a paste too large for the device to keep costs no other draft', async ({ page, open }) => {
  const years = `Me: ${'la '.repeat(300)}\nHer: ${'ha '.repeat(300)}\n`.repeat(1200);
  await open('analyse');
  await page.evaluate((text) => navigator.clipboard.writeText(text), years);
  await button(page, 'Paste').click();
  await expect(button(page, /^Keep the newest/)).toBeVisible();

  await openTab(page, 'Generate');
  await field(page, 'Their message').fill('still here');
  await page.reload();
  await expect(field(page, 'Their message')).toHaveValue('still here');
});

test('Paste adds to what is already in the box', async ({ page, open }) => {
  await open('analyse');
  await field(page, 'The conversation').fill('Me: how was the lake');
  await page.evaluate(() => navigator.clipboard.writeText('Her: freezing, loved it'));
  await button(page, 'Paste').click();
  await expect(field(page, 'The conversation')).toHaveValue('Me: how was the lake\nHer: freezing, loved it');
});

test('Paste keeps text that was rejected, or asks before replacing it', async ({ page, open }) => {
  const box = field(page, 'The conversation');
  await open('analyse');
  await page.evaluate((chat) => navigator.clipboard.writeText(chat), CHAT);

  await previewChat(page, 'Delivered');
  await expect(shown(page, /only app notices/)).toBeVisible();
  await button(page, 'Paste').click();
  await expect(box).toHaveValue(`Delivered\n${CHAT}`);
  await expect(shown(page, /only app notices/)).toBeHidden();

  const group = 'Ana: lunch?\nBen: yes\nCleo: same\nAna: noon\nBen: ok\nCleo: ok';
  await previewChat(page, group);
  await button(page, 'Paste').click();
  await button(page, 'Cancel').click();
  await expect(box).toHaveValue(group);
  await button(page, 'Paste').click();
  await button(page, 'Replace').click();
  await expect(page.getByTestId('turn-me')).toHaveCount(3);
});
