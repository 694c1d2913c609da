import type { Page } from '@playwright/test';
import { button, clipboard, expect, expectAccessible, field, shown, test } from './test/fixtures.ts';

async function ask(page: Page, text: string) {
  await field(page, 'Message').fill(text);
  await field(page, 'Message').press('Enter');
}

test('check 9: a deleted fact is not in the next prompt', async ({ page, server, open }) => {
  await open('coach');
  await ask(page, 'I love kayaking');
  await expect(shown(page, '14 left')).toBeVisible();
  await ask(page, 'any date ideas?');
  await expect(shown(page, '13 left')).toBeVisible();
  expect(JSON.stringify(server.standIn.prompts.at(-1))).toContain('Loves kayaking');

  await button(page, 'What the coach knows').click();
  await button(page, 'Delete: Loves kayaking').click();
  await button(page, 'Forget').click();
  await expect(shown(page, 'Nothing yet')).toBeVisible();
  await button(page, 'Back').click();
  await ask(page, 'and for a second date?');
  await expect(shown(page, '12 left')).toBeVisible();
  expect(JSON.stringify(server.standIn.prompts.at(-1))).not.toContain('kayaking');
});

test('a starter is shown at once and answered, and the answer copies both ways', async ({
  page,
  server,
  open,
}) => {
  await open('coach');
  await expect(button(page, 'Help me answer a message')).toBeVisible();
  await expectAccessible(page);
  server.standIn.queue({ firstTokenMs: 1500 });
  await button(page, 'How do I open a conversation?').click();
  await expect(page.getByRole('progressbar', { name: 'Milo is typing' })).toBeVisible();
  await expect(shown(page, 'How do I open a conversation?')).toBeVisible();

  await shown(page, 'Keep it short').click({ delay: 900 });
  expect(await clipboard(page)).toMatch(/^Keep it short/);
  await page.evaluate(() => navigator.clipboard.writeText(''));
  await button(page, 'Copy').click();
  await expect.poll(() => clipboard(page)).toMatch(/^Keep it short/);
  await expect(shown(page, 'Sample: no AI model is connected')).toBeVisible();
  await expectAccessible(page);
});

test('one starter leads to Generate', async ({ page, open }) => {
  await open('coach');
  await button(page, 'Help me answer a message').click();
  await expect(button(page, 'Get replies')).toBeVisible();
});

test('a failed send keeps the text, and Retry sends it once', async ({ page, server, user, open }) => {
  await open('coach');
  server.standIn.behave({ mode: 'garbage' });
  await ask(page, 'should I double text?');
  await expect(button(page, 'Retry')).toBeVisible();
  await expect(field(page, 'Message')).toHaveValue('should I double text?');

  server.standIn.reset();
  await button(page, 'Retry').click();
  await expect(shown(page, '14 left')).toBeVisible();
  await expect(field(page, 'Message')).toHaveValue('');
  expect((await user.get('/coach/messages')).body.items).toHaveLength(2);
});

test('the box grows to five lines, and keeps but will not send a text that is too long', async ({
  page,
  open,
}) => {
  await open('coach');
  const box = field(page, 'Message');
  const heightWith = async (lines: number) => {
    await box.fill(Array(lines).fill('line').join('\n'));
    return (await box.boundingBox())!.height;
  };
  expect([await heightWith(1), await heightWith(5), await heightWith(9)]).toEqual([44, 140, 140]);
  await ask(page, 'x'.repeat(2003));
  await expect(shown(page, '3 characters too long')).toBeVisible();
  await expect(button(page, 'Send')).toBeDisabled();
});

test('older messages page in, and chat and memory read offline', async ({ page, server, open }) => {
  const user = await server.newUser({ premium: true });
  await user.post('/memory', { fact: 'Works nights' });
  for (let count = 1; count <= 18; count++) await user.post('/coach/message', { text: `question ${count}.` });
  await open('coach', user);
  await shown(page, 'question 18.').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -1500);
    await expect(shown(page, 'question 1.')).toBeInViewport({ timeout: 300 });
  }).toPass();

  await page.context().setOffline(true);
  await field(page, 'Message').fill('hello');
  await expect(button(page, 'Send')).toBeDisabled();
  await button(page, 'What the coach knows').click();
  await expect(shown(page, 'Works nights')).toBeVisible();
});

test('facts can be added, edited and cleared, and a duplicate is ignored', async ({ page, user, open }) => {
  const save = async (opener: string, fact: string) => {
    await button(page, opener).click();
    await field(page, 'About you').fill(fact);
    await button(page, 'Save').click();
    await expect(field(page, 'About you')).toBeHidden();
  };
  await open('memory');
  await save('Add a fact', 'Prefers short texts');
  await save('Add a fact', 'prefers short texts!');
  await expect(shown(page, 'Prefers short texts')).toHaveCount(1);
  await save('Edit: Prefers short texts', 'Prefers voice notes');
  await expect(shown(page, 'Prefers voice notes')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Clear all').click();
  await button(page, 'Forget everything').click();
  await expect(shown(page, 'Nothing yet')).toBeVisible();
  expect((await user.get('/memory')).body.items).toEqual([]);
});

test('a restart in mid-send still shows the message and its answer, for one credit', async ({
  page,
  server,
  open,
}) => {
  await open('coach');
  server.standIn.queue({ firstTokenMs: 4000 });
  await ask(page, 'should I double text?');
  await expect.poll(() => server.standIn.prompts.length).toBe(1);
  await page.reload();

  await expect(shown(page, 'should I double text?')).toBeVisible();
  await expect(shown(page, 'Keep it short')).toBeVisible();
  await expect(shown(page, '14 left')).toBeVisible();
  await expect(shown(page, 'should I double text?')).toHaveCount(1);
  expect(server.standIn.prompts).toHaveLength(1);
});

test('a message cut off long ago goes back into the box, unsent', async ({ page, server, open }) => {
  await open('coach');
  const sending = new Promise((reached) => page.route('/coach/message', reached, { times: 1 }));
  await ask(page, 'should I double text?');
  await sending;
  await page.clock.setSystemTime(Date.now() + 3_600_000);
  await page.reload();

  await expect(field(page, 'Message')).toHaveValue('should I double text?');
  expect(server.standIn.prompts).toEqual([]);
});
