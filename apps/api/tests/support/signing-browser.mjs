// Draws on a signing page, applies one interruption, checks the drawing, and approves.
import { chromium } from '@playwright/test';
import assert from 'node:assert/strict';
import { argv } from 'node:process';

const [executablePath, signingUrl, signerName, interruptionName] =
  argv.slice(2);

const browser = await chromium.launch({ executablePath });
const page = await browser.newPage({ viewport: { width: 390, height: 844 } });
const nameField = page.getByLabel('Your name');
const pad = page.getByRole('img', { name: 'Your signature' });
const approveButton = page.getByRole('button', { name: 'Approve' });
const exportDrawing = () => pad.evaluate((canvas) => canvas.toDataURL());

const interruptions = {
  async scrollAndRotate() {
    await page.setViewportSize({ width: 844, height: 390 });
    await page.getByRole('contentinfo').scrollIntoViewIfNeeded();
  },
  async submitBlankName() {
    await nameField.clear();
    await approveButton.click();
    await page.getByText('Enter your name.').waitFor();
    await nameField.fill(signerName);
  },
  async submitOffline() {
    await page.context().setOffline(true);
    await approveButton.click();
    await page.getByText('Check your connection').waitFor();
    await page.context().setOffline(false);
  },
};

try {
  await page.goto(signingUrl);
  await nameField.fill(signerName);
  await pad.dragTo(pad, {
    sourcePosition: { x: 40, y: 90 },
    targetPosition: { x: 240, y: 40 },
  });
  const expectedDrawing = await exportDrawing();

  await interruptions[interruptionName]();

  assert.equal(await exportDrawing(), expectedDrawing);
  await approveButton.click();
  await page.waitForURL(/view=confirmation/);
} finally {
  await browser.close();
}
