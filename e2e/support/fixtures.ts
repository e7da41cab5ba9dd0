import { test as baseTest, type Browser, type Page } from '@playwright/test';

import { startTestServer } from '@dev/server-process';
import { AppDriver } from '@dev/testing/app-driver';
import { servePreview } from '@dev/testing/browser';
import { createVisit, type TestVisit } from '@dev/testing/test-firm';

export { expect } from '@playwright/test';

interface TestFixtures {
  /** The app on its sign-in screen. */
  app: AppDriver;
  /** The app on a second phone, which shares no storage or network state with `app`. */
  secondApp: AppDriver;
  thirdApp: AppDriver;
  visit: TestVisit;
}

interface WorkerFixtures {
  /** Each worker has its own API server, so a test may move that server's clock. */
  urls: { apiUrl: string; previewUrl: string };
}

async function provideApp(
  page: Page,
  apiUrl: string,
  provide: (app: AppDriver) => Promise<void>,
): Promise<void> {
  const app = new AppDriver(page, apiUrl);
  await app.openApp();
  await provide(app);
  baseTest.expect(await page.pageErrors()).toEqual([]);
}

async function provideIsolatedApp(
  { browser, urls }: WorkerFixtures & { browser: Browser },
  provide: (app: AppDriver) => Promise<void>,
): Promise<void> {
  // A context that a test creates inherits the configuration's `use` options.
  const context = await browser.newContext({ baseURL: urls.previewUrl });
  await provideApp(await context.newPage(), urls.apiUrl, provide);
  await context.close();
}

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  urls: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
    async ({}, provide) => {
      const [server, preview] = await Promise.all([
        startTestServer(),
        servePreview(),
      ]);
      await provide({ apiUrl: server.url, previewUrl: preview.url });
      await Promise.all([server.stopServer(), preview.stopServer()]);
    },
    { scope: 'worker' },
  ],
  baseURL: ({ urls }, provide) => provide(urls.previewUrl),
  visit: async ({ urls }, provide) => provide(await createVisit(urls.apiUrl)),
  app: ({ page, urls }, provide) => provideApp(page, urls.apiUrl, provide),
  secondApp: provideIsolatedApp,
  thirdApp: provideIsolatedApp,
});
