import type { Page } from '@playwright/test';
import type { TestServer } from '../../server/test/harness.ts';
import { button, expect, field, shown } from './fixtures.ts';

export const CHAT = `Me: ok i have to ask about the canoe
Her: built it myself!! took two summers
Me: that is ridiculously impressive. does it float
Her: mostly. do you paddle or just ask questions
Me: mostly questions
Her: haha we should fix that sometime`;

export async function requestMail(page: Page, server: TestServer, email: string) {
  await field(page, 'E-mail').fill(email);
  await page.getByRole('checkbox', { name: 'I’m 18 or older' }).check();
  await button(page, 'E-mail me a sign-in link').click();
  await expect(shown(page, 'Check your e-mail')).toBeVisible();
  return server.mails.findLast(({ to }) => to === email)!;
}

export async function signInByCode(page: Page, server: TestServer, email: string) {
  const { code } = await requestMail(page, server, email);
  await field(page, 'Sign-in code').fill(code);
  await button(page, 'Sign in').click();
}

export async function onboard(page: Page, coachName = 'Milo') {
  await field(page, 'Your name').fill('Jordan');
  await field(page, 'Age').fill('29');
  await field(page, 'Gender').fill('man');
  await page.getByRole('radio', { name: 'Women' }).click();
  await page.getByRole('radio', { name: 'A relationship' }).click();
  await field(page, 'Text 1').fill('haha ok that is fair');
  await field(page, 'Coach name').fill(coachName);
  await page.getByRole('checkbox', { name: /outside AI model/ }).check();
  await button(page, 'Meet my coach').click();
}

export const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();

export const cards = (page: Page) => page.getByTestId('reply-card').filter({ visible: true });

export async function getReplies(page: Page, message: string) {
  await field(page, 'Their message').fill(message);
  await button(page, 'Get replies').click();
}

export async function previewChat(page: Page, text = CHAT) {
  await field(page, 'The conversation').fill(text);
  await button(page, 'Preview chat').click();
}

export const cutOffApi = (page: Page) =>
  page.route(
    (url) => !url.pathname.startsWith('/app'),
    (route) => route.abort(),
  );

export async function signOut(page: Page) {
  await button(page, 'Settings').click();
  await button(page, 'Sign out').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
}
