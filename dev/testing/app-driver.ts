import type { Locator, Page } from '@playwright/test';

import { drawSignature } from './browser';
import { TEST_PASSWORD } from './test-firm';

// The preview's database stand-in persists its writes asynchronously.
const PERSIST_DELAY_MS = 500;

/** Operates the browser preview by roles and labels, as a user would. */
export class AppDriver {
  tapCount = 0;

  constructor(
    readonly page: Page,
    readonly apiUrl: string,
  ) {}

  async openApp(): Promise<void> {
    await this.page.addInitScript(
      (apiUrl) => localStorage.setItem('apiUrl', apiUrl),
      this.apiUrl,
    );
    await this.page.goto('/');
  }

  /** Restarts the app on Today. Like an installed app, it loads while offline too. */
  async restartApp(): Promise<void> {
    await this.page.waitForTimeout(PERSIST_DELAY_MS);
    const { origin } = new URL(this.page.url());
    // Chromium treats a routed page as public, and blocks its requests to loopback.
    await this.page.context().grantPermissions(['local-network-access']);
    await this.page.route(`${origin}/**`, async (route) =>
      route.fulfill({ response: await route.fetch() }),
    );
    await this.page.goto('/');
  }

  async submitSignIn(email: string, password = TEST_PASSWORD): Promise<void> {
    await this.fillField('E-mail', email);
    await this.fillField('Password', password);
    await this.tapButton('Sign in');
  }

  async signIn(email: string, password = TEST_PASSWORD): Promise<void> {
    await this.submitSignIn(email, password);
    await this.getSyncBadge('Synced').waitFor();
  }

  async signOut(): Promise<void> {
    await this.openTab('More');
    await this.tapButton('Sign out');
    await this.confirmDialog('Sign out');
    await this.getButton('Sign in').waitFor();
  }

  async signUp(code: string): Promise<void> {
    await this.tapButton('I have an invite code');
    await this.fillField('Invite code', code);
    await this.fillField('Choose a password', TEST_PASSWORD);
    await this.tapButton('Create account');
  }

  /** Finds text on the current screen, ignoring the screens under it. */
  getText(text: string | RegExp): Locator {
    return this.page
      .getByText(text)
      .filter({ visible: true })
      .and(this.page.locator(':not([aria-hidden="true"] *)'));
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name });
  }

  getHeading(name: string | RegExp): Locator {
    return this.page.getByRole('heading', { name });
  }

  getSyncBadge(label: string): Locator {
    return this.getButton(`Sync status: ${label}`);
  }

  async tapButton(name: string | RegExp): Promise<void> {
    await this.tapElement(this.getButton(name));
  }

  async tapRadio(name: string | RegExp): Promise<void> {
    await this.tapElement(this.page.getByRole('radio', { name }));
  }

  async tapCheckbox(name: string | RegExp): Promise<void> {
    await this.tapElement(this.page.getByRole('checkbox', { name }));
  }

  async confirmDialog(name: string): Promise<void> {
    await this.tapElement(
      this.page
        .getByRole('alertdialog')
        .getByRole('button', { name, exact: true }),
    );
  }

  async openTab(name: string): Promise<void> {
    await this.tapElement(this.page.getByRole('tab', { name }));
  }

  async goBack(): Promise<void> {
    await this.tapButton(/^Back$/);
  }

  async fillField(name: string | RegExp, text: string): Promise<void> {
    await this.page.getByRole('textbox', { name }).first().fill(text);
  }

  /** Opens the date or time field whose label matches, and picks `value`. */
  async pickDateTime(label: RegExp, value: string): Promise<void> {
    await this.tapButton(label);
    const picker = this.page.getByRole('dialog', {
      name: 'Date and time picker',
    });
    await picker.locator('input').fill(value);
    await picker.getByRole('button', { name: 'Done' }).click();
  }

  /** Taps a button that opens the preview's file chooser, and picks `file`. */
  async pickFile(
    buttonName: string | RegExp,
    file: { name: string; mimeType: string; buffer: Buffer },
  ): Promise<void> {
    const chooserPromise = this.page.waitForEvent('filechooser');
    await this.tapButton(buttonName);
    await (await chooserPromise).setFiles(file);
  }

  /** Taps Print, and returns the page in which the preview shows the document. */
  async printDocument(): Promise<Page> {
    const popupPromise = this.page.waitForEvent('popup');
    await this.tapButton(/^Print$/);
    return popupPromise;
  }

  /** Shows `code` to the scanner stand-in. */
  async scanCode(code: string): Promise<void> {
    await this.page.getByLabel('Label to scan').waitFor({ state: 'attached' });
    await this.page.evaluate(
      (detail) => dispatchEvent(new CustomEvent('scan', { detail })),
      code,
    );
  }

  async drawSignature(): Promise<void> {
    await drawSignature(this.page.getByRole('img', { name: 'Signature pad' }));
  }

  /** Goes from a finished checklist to "Job signed". */
  async signOnDevice(): Promise<void> {
    await this.tapButton('Submit for sign-off');
    await this.tapButton('Sign here');
    await this.drawSignature();
    await this.tapButton('Confirm');
    await this.getHeading('Job signed').waitFor();
  }

  async setCameraAllowed(isAllowed: boolean): Promise<void> {
    await this.page.evaluate(
      (status) => localStorage.setItem('cameraPermission', status),
      isAllowed ? 'granted' : 'denied',
    );
  }

  async setOffline(isOffline: boolean): Promise<void> {
    await this.page.context().setOffline(isOffline);
  }

  private async tapElement(locator: Locator): Promise<void> {
    this.tapCount += 1;
    await locator.first().click();
  }
}
