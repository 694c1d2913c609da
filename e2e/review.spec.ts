import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { button, clipboard, expect, expectAccessible, field, shown, test } from './test/fixtures.ts';
import { signOut } from './test/steps.ts';

const BIO = 'Nurse who bakes on days off';
const COLOURS = ['teal', 'coral', 'gold', 'navy'];

async function addPhotos(page: Page, count: number) {
  const files = COLOURS.slice(0, count).map(async (background) => ({
    name: `${background}.png`,
    mimeType: 'image/png',
    buffer: await sharp({ create: { width: 1200, height: 1600, channels: 3, background } })
      .png()
      .toBuffer(),
  }));
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Add photos').click();
  await (await chooser).setFiles(await Promise.all(files));
  await expect(button(page, `Remove photo ${count}`)).toBeVisible();
}

async function addPrompt(page: Page, number: number, prompt: string, answer: string) {
  await button(page, 'Add a prompt').click();
  await field(page, `Prompt ${number}`).fill(prompt);
  await field(page, `Answer ${number}`).fill(answer);
}

function watchUploads(page: Page) {
  const uploads: any[] = [];
  page.on('request', (request) => {
    if (request.url().endsWith('/profile/review')) uploads.push(request.postDataJSON());
  });
  return uploads;
}

test('check 7: a free user can fill in the form, but the result is locked until they upgrade', async ({
  page,
  open,
}) => {
  const uploads = watchUploads(page);
  await open('profile');
  await expect(shown(page, 'The result is part of Premium')).toBeVisible();
  await field(page, 'Bio').fill(BIO);
  await addPhotos(page, 2);
  await expect(shown(page, 'Your result is locked')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Rate my profile').click();
  await expect(shown(page, 'Go Premium')).toBeVisible();
  await button(page, 'Start free trial').click();
  await expect(field(page, 'Bio')).toHaveValue(BIO);
  await expect(shown(page, 'Your result is locked')).toBeHidden();
  expect(uploads).toEqual([]);

  await button(page, 'Rate my profile').click();
  await expect(page.getByTestId('item-score')).toHaveCount(3);
});

test('check 8: a bio, 3 prompts and 4 photos get scores and rewrites, which are saved', async ({
  page,
  open,
  server,
}) => {
  const user = await server.newUser({ premium: true });
  const uploads = watchUploads(page);
  await open('profile', user);
  await field(page, 'Bio').fill(BIO);
  await addPrompt(page, 1, 'Typical Sunday', 'sleeping');
  await addPrompt(page, 2, 'Looking for', 'no drama');
  await addPrompt(page, 3, 'Let’s debate', 'I put pineapple on every pizza, will you stop me?');
  await addPhotos(page, 4);
  await button(page, 'Rate my profile').click();

  await expect(page.getByTestId('item-score')).toHaveCount(8);
  const { width, height, format } = await sharp(
    Buffer.from(uploads[0].photos[0].split(',')[1], 'base64'),
  ).metadata();
  expect({ width, height, format }).toEqual({ width: 768, height: 1024, format: 'jpeg' });
  const [saved] = (await user.get('/reviews')).body.items;
  const overall = page.getByRole('meter', { name: 'Overall score' });
  await expect(overall).toHaveAttribute('aria-valuenow', String(saved.overall));
  for (const text of [
    saved.rewrittenBio,
    ...saved.rewrittenAnswers,
    saved.photoAdvice,
    'Sample: no AI model',
  ]) {
    await expect(shown(page, text)).toBeVisible();
  }
  await expect(page.getByRole('img', { name: 'Photo 4' }).last()).toBeAttached();
  await expectAccessible(page);

  await page.getByTestId('rated-text').first().getByRole('button', { name: 'Copy' }).click();
  await field(page, 'a recent example').fill('my rye');
  await page.getByRole('dialog').getByRole('button', { name: 'Copy' }).click();
  await expect.poll(() => clipboard(page)).toBe(`${BIO}. Ask me about my rye`);

  await page.goto('/app/reviews');
  const row = page.getByRole('button', { name: BIO });
  await expect(row).toBeVisible();
  await expectAccessible(page);
  await row.click();
  await button(page, 'Delete review').click();
  await button(page, 'Delete').click();
  await expect(shown(page, 'No reviews yet')).toBeVisible();
  expect((await user.get(saved.photoPaths[0])).status).toBe(404);
});

test('an unfinished form says what is missing, and a failed review keeps it', async ({
  page,
  open,
  server,
}) => {
  await open('profile', await server.newUser({ premium: true }));
  await button(page, 'Rate my profile').click();
  await expect(shown(page, 'Add a bio, a prompt or a photo first.')).toBeVisible();
  await addPrompt(page, 1, 'Typical Sunday', ' ');
  await expect(shown(page, 'Please fill this in.')).toBeVisible();
  await field(page, 'Answer 1').fill('sleeping');

  server.standIn.queue({ mode: 'http_error', status: 400 }, { firstTokenMs: 2000 });
  await button(page, 'Rate my profile').click();
  await expect(button(page, 'Retry')).toBeVisible();
  await expect(field(page, 'Answer 1')).toHaveValue('sleeping');
  await button(page, 'Retry').click();
  await expect(shown(page, 'up to 2 minutes')).toBeInViewport();
  await expect(page.getByTestId('item-score')).toHaveCount(1);
});

test('picked photos outlast a restart, and go at sign-out', async ({ page, open }) => {
  await open('profile');
  await addPhotos(page, 3);
  await button(page, 'Remove photo 1').click();
  await page.reload();
  await expect(button(page, /^Remove photo/)).toHaveCount(2);

  await signOut(page);
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain('base64');
});
