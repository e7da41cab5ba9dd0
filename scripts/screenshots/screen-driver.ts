import type { Page } from '@playwright/test';
import { rmSync } from 'node:fs';
import path from 'node:path';

import { AppDriver } from '@dev/testing/app-driver';

// Long enough for a navigation, an image and a press animation to finish.
const SETTLE_DELAY_MS = 500;

export const TECHNICIAN_EMAIL = 'tom.okafor@example.com';
export const ADMIN_EMAIL = 'ruth.adeyemi@example.com';

export type Scenario = (driver: ScreenDriver) => Promise<void>;

/** Operates the preview for a scenario, and saves its numbered screenshots. */
export class ScreenDriver extends AppDriver {
  private screenshotCount = 0;

  constructor(
    page: Page,
    apiUrl: string,
    private readonly outputDirectory: string,
  ) {
    super(page, apiUrl);
    rmSync(outputDirectory, { recursive: true, force: true });
    page.setDefaultTimeout(15_000);
    page.on('pageerror', (error) => console.error(error));
  }

  async scrollDown(distance: number): Promise<void> {
    await this.page.mouse.move(8, 400);
    await this.page.mouse.wheel(0, distance);
  }

  async captureScreen(name: string): Promise<void> {
    this.screenshotCount += 1;
    await this.page.waitForTimeout(SETTLE_DELAY_MS);
    await this.page.screenshot({
      path: path.join(
        this.outputDirectory,
        `${String(this.screenshotCount).padStart(2, '0')}-${name}.png`,
      ),
      // The scanner stand-in's menu is not part of the app.
      style: 'body > select { display: none }',
    });
  }
}
