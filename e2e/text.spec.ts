import type { Page } from '@playwright/test';
import { generated, REPLIES } from '../server/test/ai.ts';
import { button, expect, field, shown, test } from './test/fixtures.ts';
import { cards, getReplies, openTab, previewChat, requestMail } from './test/steps.ts';

const TEXTS = {
  markup: {
    short: '<img src=x> <b>a</b>',
    long: '<img src=//x.test/a onerror=alert(1)> <b>a</b> **b** &amp; {{count}} $t(common.back)',
  },
  'one long word': { short: 'W'.repeat(20), long: 'W'.repeat(90) },
};

test.use({ viewport: { width: 320, height: 640 } });

/** The text is on screen letter for letter, made no element, and stays between the screen's edges. */
async function expectAsTyped(page: Page, text: string) {
  await expect(shown(page, text).first()).toBeVisible();
  await expect(page.locator('#root b, [role=dialog] b, img[src=x], img[onerror]')).toHaveCount(0);
  const spills = await shown(page, text).evaluateAll((elements) =>
    elements
      .map((element) => element.getBoundingClientRect())
      .filter(({ left, right }) => left < 0 || right > innerWidth),
  );
  expect(spills).toEqual([]);
}

for (const [kind, { short, long }] of Object.entries(TEXTS)) {
  test(`${kind} shows as typed in a match, Generate, Analyse and History`, async ({ page, server, open }) => {
    await open('generate');
    await button(page, 'Pick a match').click();
    await button(page, 'Add match').click();
    await field(page, 'Name or alias').fill(short);
    await field(page, 'App (optional)').fill(short);
    await field(page, 'Notes (optional)').fill(long);
    await button(page, 'Save').click();
    await button(page, `Match: ${short}. Change`).click();
    await expectAsTyped(page, short);
    await button(page, 'Manage matches').click();
    await expectAsTyped(page, long);
    await button(page, 'Back').click();

    const reply = { ...REPLIES[0], text: '<b>hi</b> [your job]', why: '<b>why</b>' };
    server.standIn.queue(generated({ replies: REPLIES.with(0, reply) }));
    await getReplies(page, long);
    await expect(button(page, 'Regenerate')).toBeVisible();
    await expectAsTyped(page, reply.why);
    await cards(page).first().getByRole('button', { name: 'Copy' }).click();
    await field(page, 'your job').fill(long);
    await page.getByRole('dialog').getByRole('button', { name: 'Copy' }).click();
    await expectAsTyped(page, `<b>hi</b> ${long}`);
    await button(page, 'Edit reply').last().click();
    await field(page, 'Your version').fill(`mine ${long}`);
    await button(page, 'Done').click();
    await expectAsTyped(page, `mine ${long}`);

    await openTab(page, 'Analyse');
    await previewChat(page, `Me: ${long}\nHer: hey`);
    await button(page, 'Edit message 2').click();
    await field(page, 'Message').fill(`hers ${long}`);
    await button(page, 'Done').click();
    await expectAsTyped(page, long);
    await button(page, 'Analyse chat').click();
    await expect(button(page, 'New analysis')).toBeEnabled();
    await button(page, 'See the whole chat').click();
    await expectAsTyped(page, `hers ${long}`);
    await button(page, 'Close').click();

    await button(page, 'History').click();
    await expect(page.getByTestId('history-row')).toContainText([`hers ${long}`, long]);
    await expectAsTyped(page, short);
  });

  test(`${kind} shows as typed in names, chats, memory and a review`, async ({ page, server, open }) => {
    await open('settings', await server.newUser({ premium: true }));
    await button(page, 'Your answers').click();
    for (const label of ['Your name', 'Gender', 'Text 1', 'Coach name']) await field(page, label).fill(short);
    await button(page, 'Save').click();
    await expect(button(page, 'Your answers')).toBeVisible();
    await expectAsTyped(page, short);

    await page.goto('/app/coach');
    await expectAsTyped(page, `Hi, I’m ${short},`);
    await field(page, 'Message').fill(long);
    await button(page, 'Send').click();
    await expect(button(page, 'Copy')).toBeVisible();
    await expectAsTyped(page, long);

    await button(page, 'What the coach knows').click();
    await button(page, 'Add a fact').click();
    await field(page, 'About you').fill(long);
    await button(page, 'Save').click();
    await button(page, `Delete: ${long}`).click();
    await expectAsTyped(page, `“${long}” goes for good`);

    await page.goto('/app/practice');
    await button(page, /^Maya/).click();
    await field(page, 'Message').fill(long);
    await button(page, 'Send').click();
    await expect(button(page, 'End chat')).toBeVisible();
    await expectAsTyped(page, long);

    await page.goto('/app/profile');
    await field(page, 'Bio').fill(`bio ${long}`);
    await button(page, 'Add a prompt').click();
    await field(page, 'Prompt 1').fill(`ask ${long}`);
    await field(page, 'Answer 1').fill(`say ${long}`);
    await button(page, 'Rate my profile').click();
    await expect(page.getByTestId('item-score')).toHaveCount(2);
    for (const part of ['bio', 'ask', 'say']) await expectAsTyped(page, `${part} ${long}`);
  });
}

test('a long address stays on the screen', async ({ page, server }) => {
  const email = `${'w'.repeat(50)}@example.com`;
  await page.goto('/');
  await requestMail(page, server, email);
  await expectAsTyped(page, email);
});

test('a long coach name leaves room for the header’s buttons', async ({ page, server, open }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await open('coach', await server.newUser({ coachName: 'W'.repeat(20) }));
  await expect(shown(page, '15 left')).toBeInViewport({ ratio: 1 });
  await expect(button(page, 'Settings')).toBeInViewport({ ratio: 1 });
});

test('the page is barred from every other origin', async ({ page }) => {
  const policy = (await page.goto('/app/'))!.headers()['content-security-policy'];
  const sources = policy.split(';').flatMap((directive) => directive.trim().split(' ').slice(1));
  expect(policy).toContain("default-src 'self'");
  expect(sources.filter((source) => !/^('.*'|data:|blob:)$/.test(source))).toEqual([]);
});
