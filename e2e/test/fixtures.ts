import { resolve } from 'node:path';
import { test as base, expect, type Page } from '@playwright/test';
import axe from 'axe-core';
import { startTestServer, type TestServer, type TestUser } from '../../server/test/harness.ts';
import { storedSession } from '../../server/test/storedSession.ts';

export { expect };

const WEB_DIR = process.env.WEB_DIR ?? resolve(import.meta.dirname, '../../dist/web');

interface Fixtures {
  /** An onboarded free user, who is also a client of the API. */
  user: TestUser;
  /** Opens a path under /app, signed in as `user` or as someone else. */
  open: (path: string, as?: Pick<TestUser, 'id' | 'token'>) => Promise<void>;
}

/** Each worker has the real server and the stand-in; every test fails on a page error or a call to another origin. */
export const test = base.extend<Fixtures, { server: TestServer }>({
  server: [
    async ({}, use) => {
      const server = await startTestServer({ WEB_DIR });
      await use(server);
      await server.close();
    },
    { scope: 'worker' },
  ],

  baseURL: ({ server }, use) => use(server.url),

  async page({ page, server }, use) {
    const faults: string[] = [];
    page.on('pageerror', (error) => faults.push(error.message));
    page.context().on('request', (request) => {
      const { origin, protocol } = new URL(request.url());
      if (protocol !== 'data:' && origin !== server.url) faults.push(`Called ${origin}`);
    });
    server.standIn.reset();
    server.clock.reset();
    await use(page);
    expect(faults).toEqual([]);
  },

  user: async ({ server }, use) => use(await server.newUser()),

  open: ({ page, user }, use) =>
    use(async (path, as = user) => {
      await page.goto('/health');
      await page.evaluate((value) => localStorage.setItem('session', value), storedSession(as));
      await page.goto(`/app/${path}`);
    }),
});

export const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
export const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
/** Text on the screen in front; tabs and screens behind it stay in the page. */
export const shown = (page: Page, text: string | RegExp) => page.getByText(text).filter({ visible: true });
export const clipboard = (page: Page) => page.evaluate(() => navigator.clipboard.readText());

/** Waits for entrances to finish, since half-faded text has too little contrast. */
export async function settled(page: Page) {
  await page.waitForFunction(() =>
    [...document.querySelectorAll<HTMLElement>('[style*="opacity"][style*="translateY"]')].every(
      (element) => element.style.opacity === '1',
    ),
  );
}

/** No axe violation on the screen as it stands, in light and in dark. */
export async function expectAccessible(page: Page) {
  await page.evaluate(axe.source);
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.evaluate(
      () => new Promise((done) => requestAnimationFrame(() => requestAnimationFrame(done))),
    );
    await settled(page);
    const { violations } = await page.evaluate(() => (window as any).axe.run() as Promise<axe.AxeResults>);
    const found = violations.flatMap(({ id, nodes }) =>
      nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`),
    );
    expect(found, `axe in ${colorScheme}`).toEqual([]);
  }
}
