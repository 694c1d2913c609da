// Local storage as the first release wrote it. A new format gets a file of its own.
import format1 from './test/deviceFormat1.json' with { type: 'json' };
import { expect, field, shown, test } from './test/fixtures.ts';
import { cards, cutOffApi, openTab } from './test/steps.ts';

test('drafts and lists stored in format 1 open whole, without the server', async ({ page }) => {
  await page.goto('/health');
  await page.evaluate((stored) => {
    for (const [key, value] of Object.entries(stored)) localStorage.setItem(key, JSON.stringify(value));
  }, format1);
  await cutOffApi(page);

  await page.goto('/app/');
  await expect(field(page, 'Bio')).toHaveValue('Nurse who bakes');
  await expect(field(page, 'Answer 1')).toHaveValue('sourdough');
  await openTab(page, 'Analyse');
  await expect(page.getByTestId('turn-them')).toContainText('freezing, loved it');
  await openTab(page, 'Generate');
  await expect(field(page, 'Their message')).toHaveValue('haha you are trouble');
  await expect(cards(page)).toHaveCount(4);
  await openTab(page, 'Coach');
  await expect(shown(page, 'I love kayaking')).toBeVisible();
  await expect(field(page, 'Message')).toHaveValue('should I double text');

  const lists = { history: 'haha you are trouble', matches: 'cold water', memory: 'Loves kayaking' };
  for (const [path, text] of Object.entries(lists)) {
    await page.goto(`/app/${path}`);
    await expect(shown(page, text)).toBeVisible();
  }
});
