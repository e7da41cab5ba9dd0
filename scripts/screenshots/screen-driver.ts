import { rmSync } from 'node:fs';
import path from 'node:path';
import type { Page } from '@playwright/test';

const DEMO_PASSWORD = 'sheave-demo';
// Long enough for a navigation, an image and a press animation to finish.
const SETTLE_DELAY_MS = 500;

export const TECHNICIAN_EMAIL = 'tom.okafor@example.com';
export const ADMIN_EMAIL = 'ruth.adeyemi@example.com';

export type Scenario = (driver: ScreenDriver) => Promise<void>;

/** Operates the preview for a scenario, and saves its numbered screenshots. */
export class ScreenDriver {
  private screenshotCount = 0;

  constructor(
    readonly page: Page,
    readonly apiUrl: string,
    private readonly outputDirectory: string,
  ) {}

  async openApp(): Promise<void> {
    rmSync(this.outputDirectory, { recursive: true, force: true });
    this.page.setDefaultTimeout(15_000);
    this.page.on('pageerror', (error) => console.error(error));
    await this.page.addInitScript((apiUrl) => localStorage.setItem('apiUrl', apiUrl), this.apiUrl);
    await this.page.goto('/');
  }

  async signIn(email: string): Promise<void> {
    await this.fillField('E-mail', email);
    await this.fillField('Password', DEMO_PASSWORD);
    await this.tapButton('Sign in');
  }

  async tapButton(name: string | RegExp): Promise<void> {
    await this.page.getByRole('button', { name }).first().click();
  }

  async tapRadio(name: string | RegExp): Promise<void> {
    await this.page.getByRole('radio', { name }).first().click();
  }

  async openTab(name: string): Promise<void> {
    await this.page.getByRole('tab', { name }).click();
  }

  async goBack(): Promise<void> {
    await this.tapButton(/^Back$/);
  }

  async fillField(name: string, text: string): Promise<void> {
    await this.page.getByRole('textbox', { name }).first().fill(text);
  }

  async setOffline(isOffline: boolean): Promise<void> {
    await this.page.context().setOffline(isOffline);
  }

  async scrollDown(distance: number): Promise<void> {
    await this.page.mouse.move(8, 400);
    await this.page.mouse.wheel(0, distance);
  }

  async captureScreen(name: string): Promise<void> {
    this.screenshotCount += 1;
    await this.page.waitForTimeout(SETTLE_DELAY_MS);
    await this.page.screenshot({
      path: path.join(this.outputDirectory, `${String(this.screenshotCount).padStart(2, '0')}-${name}.png`),
      // The scanner stand-in's menu is not part of the app.
      style: 'body > select { display: none }',
    });
  }
}
