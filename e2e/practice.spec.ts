import type { Page } from '@playwright/test';
import type { TestUser } from '../server/test/harness.ts';
import { button, expect, expectAccessible, field, shown, test } from './test/fixtures.ts';
import { openTab } from './test/steps.ts';

const score = (page: Page) => page.getByRole('meter', { name: 'Relationship score' });
const startChat = async (user: TestUser) =>
  (await user.post('/practice/chats', { personaId: 'maya' })).body.id;

async function send(page: Page, text: string) {
  await field(page, 'Message').fill(text);
  await button(page, 'Send').click();
  const typing = page.getByRole('progressbar', { name: 'Maya is typing' });
  await expect(typing).toBeVisible();
  await expect(typing).toBeHidden();
}

test('check 5: rudeness lowers the score from 20, shows the change, and stops at 0', async ({
  page,
  open,
}) => {
  await open('practice');
  await expect(shown(page, 'Start your first practice chat')).toBeVisible();
  await button(page, /^Maya, 27/).click();
  await expect(score(page)).toHaveAttribute('aria-valuenow', '20');

  await send(page, 'you are so boring');
  await expect(score(page)).toHaveAttribute('aria-valuenow', '12');
  await expect(shown(page, /^-8$/)).toBeVisible();
  for (let count = 0; count < 4; count++) await send(page, 'still boring');
  await expect(score(page)).toHaveAttribute('aria-valuenow', '0');
  await expect(shown(page, 'Score unchanged').first()).toBeVisible();
  await expect(shown(page, 'Maya stopped replying')).toBeVisible();
  await expect(field(page, 'Message')).toBeHidden();
  await button(page, 'Get your summary').click();
  await expect(shown(page, 'They were not won over')).toBeVisible();
});

test.describe('west of Greenwich', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('check 6: at 30 photos the button is disabled and shows the reset date', async ({
    page,
    server,
    open,
  }) => {
    const user = await server.newUser({ premium: true });
    await server.setUsage(user, { photosUsed: 29 });
    await open(`practice/${await startChat(user)}`, user);
    await button(page, 'Ask for a photo (1 left)').click();
    await expect(page.getByRole('button', { name: 'AI-generated photo of Maya' })).toBeVisible();
    await expect(shown(page, /^AI-generated$/)).toBeVisible();

    const now = new Date();
    const month = new Date(now.getUTCFullYear(), now.getUTCMonth() + 1).toLocaleString('en-US', {
      month: 'short',
    });
    await expect(button(page, 'Ask for a photo (0 left)')).toBeDisabled();
    await expect(shown(page, new RegExp(`They reset on ${month} 1\\b`))).toBeVisible();
    await expectAccessible(page);
  });
});

test('a locked match and a photo each open the paywall for a free user', async ({ page, open }) => {
  await open('practice');
  await expect(button(page, /^Ines, 31/)).toContainText('Premium');
  await expectAccessible(page);
  await button(page, /^Ines, 31/).click();
  await expect(page).toHaveURL(/premium/);
  await button(page, 'Close').click();
  await button(page, /^Maya, 27/).click();
  await button(page, 'Ask for a photo').click();
  await expect(page).toHaveURL(/premium/);
});

test('a chat goes from opener to tip, summary and deletion', async ({ page, user, open }) => {
  await open(`practice/${await startChat(user)}`);
  await expect(button(page, 'Coach tip')).toBeDisabled();
  await expectAccessible(page);
  await send(page, 'which dumpling place is winning?');
  await expect(shown(page, /^\+6$/)).toBeVisible();
  await button(page, 'Coach tip').click();
  await expect(shown(page, 'That was easy to answer')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'End chat').click();
  await button(page, 'End and see summary').click();
  await expect(shown(page, 'They were warming to you')).toBeVisible();
  await expectAccessible(page);
  expect((await user.get('/usage')).body.messagesUsed).toBe(2);

  await button(page, 'Delete chat').click();
  await button(page, 'Delete').click();
  await expect(page).not.toHaveURL(/practice\/./);
  expect((await user.get('/practice/chats')).body.items).toEqual([]);
});

test('a chat that was never opened here reads offline', async ({ page, user, open }) => {
  const id = await startChat(user);
  await user.post(`/practice/${id}/message`, { text: 'how old is the dog?' });
  const copied = page.waitForResponse(`**/practice/chats/${id}/messages`);
  await open('practice');
  await (await copied).finished();
  await expect(button(page, /^Maya/)).toContainText('26 / 100');
  await expectAccessible(page);

  await page.context().setOffline(true);
  await button(page, /^Maya/).click();
  await expect(shown(page, 'how old is the dog?')).toBeVisible();
  await expect(button(page, 'Coach tip')).toBeDisabled();
});

test('a message stays in sight when the chat is left and reopened in mid-send', async ({
  page,
  server,
  user,
  open,
}) => {
  await open(`practice/${await startChat(user)}`);
  server.standIn.queue({ firstTokenMs: 5000 });
  await field(page, 'Message').fill('how old is the dog?');
  await button(page, 'Send').click();
  await button(page, 'Back').click();
  await openTab(page, 'Practice');
  await button(page, /^Maya/).click();

  await expect(page.getByRole('progressbar', { name: 'Maya is typing' })).toBeVisible();
  await expect(shown(page, 'how old is the dog?')).toBeVisible();
  await field(page, 'Message').fill('hello?');
  await expect(button(page, 'Send')).toBeDisabled();

  await expect(shown(page, 'Score +6')).toBeVisible();
  await expect(shown(page, 'how old is the dog?')).toHaveCount(1);
  await expect(shown(page, 'Ranking every dumpling place')).toBeVisible();
});

test('a send that fails after the chat was left is back in the box, with the reason', async ({
  page,
  server,
  user,
  open,
}) => {
  await open(`practice/${await startChat(user)}`);
  server.standIn.queue({ firstTokenMs: 1500, content: 'no answer' }, { mode: 'garbage' });
  await field(page, 'Message').fill('how old is the dog?');
  const failing = page.waitForResponse('**/message');
  await button(page, 'Send').click();
  await button(page, 'Back').click();
  await failing;
  await openTab(page, 'Practice');
  await button(page, /^Maya/).click();

  await expect(field(page, 'Message')).toHaveValue('how old is the dog?');
  await button(page, 'Retry').click();
  await expect(shown(page, 'Score +6')).toBeVisible();
});

test('a failed tip is forgotten once the chat has moved on', async ({ page, server, user, open }) => {
  await open(`practice/${await startChat(user)}`);
  await send(page, 'how old is the dog?');
  server.standIn.queue({ mode: 'garbage' }, { mode: 'garbage' });
  await button(page, 'Coach tip').click();
  await expect(button(page, 'Retry')).toBeVisible();
  await send(page, 'and what is his name?');

  await button(page, 'Back').click();
  await openTab(page, 'Practice');
  await button(page, /^Maya/).click();
  await expect(button(page, 'Coach tip')).toBeEnabled();
  await expect(button(page, 'Retry')).toBeHidden();
});

test('a chat ends while the model is away, and gets its summary later', async ({
  page,
  server,
  user,
  open,
}) => {
  const id = await startChat(user);
  await user.post(`/practice/${id}/message`, { text: 'which dumpling place is winning?' });
  await open(`practice/${id}`);
  server.standIn.behave({ mode: 'http_error', status: 500 });
  await button(page, 'End chat').click();
  await button(page, 'End and see summary').click();
  await expect(button(page, 'Get your summary')).toBeVisible();

  server.standIn.reset();
  await button(page, 'Get your summary').click();
  await expect(shown(page, 'They were warming to you')).toBeVisible();
});
