import { button, expect, expectAccessible, field, shown, test } from './test/fixtures.ts';
import { cards, getReplies, onboard, openTab, requestMail, signInByCode, signOut } from './test/steps.ts';

test('check 1: a new account onboards and meets Milo, with no messages', async ({ page, server }) => {
  await page.goto('/');
  await expect(field(page, 'E-mail')).toBeVisible();
  await expectAccessible(page);
  await signInByCode(page, server, 'first@example.com');
  await expect(field(page, 'Coach name')).toHaveValue('Wing');
  await expectAccessible(page);
  await onboard(page, 'Milo');

  await expect(page.getByRole('heading', { name: 'Milo', exact: true })).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Coach' })).toHaveAttribute('aria-selected', 'true');
  await expect(shown(page, '15 left')).toBeVisible();
  const { sessionToken } = await page.evaluate(() => JSON.parse(localStorage.session).state.session);
  const messages = await server.anonymous.get('/coach/messages', { authorization: `Bearer ${sessionToken}` });
  expect(messages.body.items).toEqual([]);
});

test('check 12: after deleting the account, the same address starts afresh', async ({ page, server }) => {
  await page.goto('/');
  await signInByCode(page, server, 'leaving@example.com');
  await onboard(page);
  await openTab(page, 'Generate');
  await getReplies(page, 'a secret about flamingos');
  await expect(shown(page, '14 left')).toBeVisible();

  await button(page, 'Settings').click();
  await button(page, 'Delete account').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete account' }).click();
  await expect(field(page, 'E-mail')).toBeVisible();
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain('flamingos');

  await signInByCode(page, server, 'leaving@example.com');
  await expect(field(page, 'Your name')).toHaveValue('');
  await onboard(page, 'Ada');
  await openTab(page, 'Generate');
  await expect(field(page, 'Their message')).toHaveValue('');
  await button(page, 'History').click();
  await expect(shown(page, 'No history yet')).toBeVisible();
});

test('the 18+ box is required, and nothing is mailed without it', async ({ page, server }) => {
  await page.goto('/');
  await field(page, 'E-mail').fill('young@example.com');
  await button(page, 'E-mail me a sign-in link').click();
  await expect(shown(page, 'Reply Coach is for adults')).toBeVisible();
  expect(server.mails.map(({ to }) => to)).not.toContain('young@example.com');
});

test('an unreachable server gets a retry message, and the retry works', async ({ page }) => {
  await page.goto('/');
  await page.route('**/auth/email/start', (route) => route.abort(), { times: 1 });
  await field(page, 'E-mail').fill('patient@example.com');
  await page.getByRole('checkbox').check();
  await button(page, 'E-mail me a sign-in link').click();
  await expect(shown(page, 'Couldn’t reach the server')).toBeVisible();
  await button(page, 'Retry').click();
  await expect(shown(page, 'Check your e-mail')).toBeVisible();
});

test('a wrong code says so, and the right one works however it is spaced', async ({ page, server }) => {
  await page.goto('/');
  const { code } = await requestMail(page, server, 'typo@example.com');
  await field(page, 'Sign-in code').fill(code === '00000000' ? '11111111' : '00000000');
  await button(page, 'Sign in').click();
  await expect(shown(page, 'That didn’t work')).toBeVisible();
  await expectAccessible(page);
  await field(page, 'Sign-in code').fill(` ${code.slice(0, 4)} ${code.slice(4)} `);
  await button(page, 'Sign in').click();
  await expect(field(page, 'Your name')).toBeVisible();
});

test('the mailed link signs in the browser that asked, and no other', async ({ page, server, browser }) => {
  await page.goto('/');
  const { link } = await requestMail(page, server, 'link@example.com');
  const local = `${server.url}/signin${new URL(link).hash}`;

  const stranger = await browser.newPage();
  await stranger.goto(local);
  await stranger.getByRole('link', { name: 'Continue in this browser' }).click();
  await expect(shown(stranger, 'This link was asked for somewhere else')).toBeVisible();
  await stranger.close();

  await page.goto(local);
  await page.getByRole('link', { name: 'Continue in this browser' }).click();
  await expect(field(page, 'Your name')).toBeVisible();
});

test('onboarding names what is wrong and keeps its answers through a restart', async ({
  page,
  server,
  open,
}) => {
  await open('', await server.signIn());
  await field(page, 'Your name').fill('Sam');
  await field(page, 'Age').fill('17');
  await button(page, 'Meet my coach').click();
  await expect(shown(page, 'Enter an age from 18 to 99.')).toBeVisible();
  await expect(shown(page, 'Add at least one text.')).toBeVisible();
  await expect(shown(page, 'The coach can’t work without this.')).toBeVisible();
  await page.reload();
  await expect(field(page, 'Your name')).toHaveValue('Sam');
});

test('a 401 returns to Welcome and wipes the device', async ({ page, user, open }) => {
  await open('generate');
  await getReplies(page, 'a secret about flamingos');
  await expect(cards(page)).toHaveCount(4);
  await expect.poll(() => page.evaluate(() => Object.keys(localStorage).join())).toContain('cache');

  await user.delete('/auth/session');
  await button(page, 'Regenerate').click();
  await expect(field(page, 'E-mail')).toBeVisible();
  const stored = await page.evaluate(() => JSON.stringify(localStorage));
  for (const secret of ['flamingos', user.token, user.id]) expect(stored).not.toContain(secret);
});

test('a second tab follows signing in and out, and keeps nothing', async ({ page, server, context }) => {
  const { email } = await server.newUser();
  const other = await context.newPage();
  await other.goto('/');
  await page.goto('/');
  await signInByCode(page, server, email);
  await openTab(other, 'Generate');
  await field(other, 'Their message').fill('a secret about flamingos');

  await signOut(page);
  await expect(field(other, 'E-mail')).toBeVisible();
  await expect.poll(() => other.evaluate(() => JSON.stringify(localStorage))).not.toContain('user:');
});
