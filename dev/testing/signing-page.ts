import type { Locator, Page } from '@playwright/test';

import { drawSignature } from './browser';

/** Operates the web page that a signing link opens. */
export class SigningPage {
  readonly nameField: Locator;
  readonly reasonField: Locator;
  readonly pad: Locator;

  constructor(readonly page: Page) {
    this.nameField = page.getByRole('textbox', { name: 'Your name' });
    this.reasonField = page.getByLabel('Reason for declining');
    this.pad = page.getByRole('img', { name: 'Your signature' });
  }

  getHeading(name: string): Locator {
    return this.page.getByRole('heading', { name });
  }

  async clickButton(name: string): Promise<void> {
    await this.page.getByRole('button', { name, exact: true }).click();
  }

  async fillSignature(signerName: string): Promise<void> {
    await this.nameField.fill(signerName);
    await drawSignature(this.pad);
  }

  async fillDeclineReason(reason: string): Promise<void> {
    await this.clickButton('Decline');
    await this.reasonField.fill(reason);
  }
}
