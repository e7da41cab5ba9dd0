import { test as baseTest } from '@playwright/test';

import { startTestServer } from '@dev/server-process';
import { AppDriver } from '@dev/testing/app-driver';
import { servePreview } from '@dev/testing/browser';
import { createVisit, type TestVisit } from '@dev/testing/test-firm';

export { expect } from '@playwright/test';

interface TestFixtures {
  /** The app on its sign-in screen. */
  app: AppDriver;
  visit: TestVisit;
}

interface WorkerFixtures {
  /** Each worker has its own API server, so a test may move that server's clock. */
  urls: { apiUrl: string; previewUrl: string };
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
  async app({ page, urls }, provide) {
    const app = new AppDriver(page, urls.apiUrl);
    await app.openApp();
    await provide(app);
    baseTest.expect(await page.pageErrors()).toEqual([]);
  },
});
