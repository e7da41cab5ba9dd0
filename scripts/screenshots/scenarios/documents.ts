// The web pages, mails and PDFs. A PDF has no variants, and goes to screenshots/pdf/.
import type { Page } from '@playwright/test';
import path from 'node:path';

import * as api from '@/api/generated';
import { ROOT_DIRECTORY } from '@dev/server-process';
import { createLargeSheet } from '@dev/testing/large-sheet';
import { sendLink } from '@dev/testing/link-steps';
import { extractLink, waitForMail, type CapturedMail } from '@dev/testing/mail';
import { SigningPage } from '@dev/testing/signing-page';
import type { TestVisit } from '@dev/testing/test-firm';

import { ADMIN_EMAIL, type ScreenDriver } from '../screen-driver';

const PDF_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots', 'pdf');
const DESKTOP_VIEWPORT = { width: 1280, height: 800 };

async function captureWithViewport(
  driver: ScreenDriver,
  name: string,
  size: { width?: number; height: number },
): Promise<void> {
  const viewport = driver.page.viewportSize() ?? DESKTOP_VIEWPORT;
  await driver.page.setViewportSize({ ...viewport, ...size });
  await driver.captureScreen(name);
  await driver.page.setViewportSize(viewport);
}

async function captureFullPage(
  driver: ScreenDriver,
  name: string,
): Promise<void> {
  const height = await driver.page.evaluate(
    () => document.documentElement.scrollHeight,
  );
  await captureWithViewport(driver, name, { height });
}

/** `page.setContent` would keep the previous page's Content-Security-Policy. */
async function openHtml(page: Page, html: string): Promise<void> {
  await page.route(
    '/document.html',
    (route) => route.fulfill({ body: html, contentType: 'text/html' }),
    { times: 1 },
  );
  await page.goto('/document.html');
}

async function captureMail(
  driver: ScreenDriver,
  name: string,
  filter: { to: string; subject: string },
): Promise<CapturedMail> {
  const mail = await waitForMail(driver.apiUrl, filter);
  await openHtml(driver.page, mail.html);
  await captureFullPage(driver, name);
  return mail;
}

async function savePdf(page: Page, name: string): Promise<void> {
  await page.evaluate(() => document.fonts.ready);
  await page.pdf({
    path: path.join(PDF_DIRECTORY, `${name}.pdf`),
    preferCSSPageSize: true,
  });
}

async function captureLabelSheet(driver: ScreenDriver): Promise<void> {
  await driver.signIn(ADMIN_EMAIL);
  await driver.page.goto('/admin/lifts');
  await driver.tapButton('Print labels');
  await driver.tapCheckbox(/^All \d+ in Ashgrove/);
  await driver.tapCheckbox(/^All \d+ in Belgrave/);
  const popupPromise = driver.page.waitForEvent('popup');
  await driver.tapButton(/^Print$/);
  const popup = await popupPromise;
  await popup.getByRole('article').first().waitFor();
  await savePdf(popup, 'label-sheet');
  await popup.close();
}

async function captureSigningPages(
  driver: ScreenDriver,
  visit: TestVisit,
): Promise<void> {
  const { page } = driver;
  const replacedUrl = await sendLink(visit);
  const signingUrl = await sendLink(visit);
  await page.goto(replacedUrl);
  await driver.captureScreen('page-replaced');

  await page.goto(signingUrl);
  await captureFullPage(driver, 'page-signing');
  await captureWithViewport(driver, 'page-signing-desktop', DESKTOP_VIEWPORT);
  await page.getByText('Visit details').click();
  await page.getByText(/^All \d+ checks$/).click();
  await captureFullPage(driver, 'page-signing-expanded');

  const form = new SigningPage(page);
  await form.fillSignature(visit.contact.name);
  await form.clickButton('Approve');
  await form.getHeading('Job sheet signed').waitFor();
  await page.goto(signingUrl);
  await driver.captureScreen('page-used-to-approve');
  await page.goto(replacedUrl);
  await driver.captureScreen('page-already-signed');
}

async function captureJobSheet(
  driver: ScreenDriver,
  { admin, job, contact }: TestVisit,
): Promise<void> {
  await captureMail(driver, 'mail-safety-alert', {
    to: admin.user.email,
    subject: 'Out of service',
  });
  await captureMail(driver, 'mail-signing-link', {
    to: contact.email,
    subject: 'Please sign',
  });
  await captureMail(driver, 'mail-signed-copy', {
    to: contact.email,
    subject: 'Signed job sheet',
  });
  const { html } = await api.getJobSheet({
    client: admin.client,
    path: { id: job.id },
  });
  await openHtml(driver.page, html);
  await savePdf(driver.page, 'job-sheet');
}

async function submitPasswords(
  page: Page,
  confirmation: string,
): Promise<void> {
  await page.getByLabel('New password').fill('correct horse');
  await page.getByLabel('Repeat the password').fill(confirmation);
  await page.getByRole('button', { name: 'Save password' }).click();
}

async function captureAccountDocuments(
  driver: ScreenDriver,
  { technician: { client, user } }: TestVisit,
): Promise<void> {
  const to = user.email;
  await captureMail(driver, 'mail-invitation', { to, subject: 'Join' });
  await api.requestPasswordReset({ client, body: { email: to } });
  const resetUrl = extractLink(
    await captureMail(driver, 'mail-password-reset', { to, subject: 'Reset' }),
  );
  await driver.page.goto(resetUrl);
  await driver.captureScreen('page-reset');
  await submitPasswords(driver.page, 'another password');
  await driver.captureScreen('page-reset-error');
  await submitPasswords(driver.page, 'correct horse');
  await driver.getHeading('Password changed').waitFor();
  await driver.captureScreen('page-reset-done');
  await driver.page.goto(resetUrl);
  await driver.captureScreen('page-reset-expired');
}

export async function captureScreens(driver: ScreenDriver): Promise<void> {
  await captureLabelSheet(driver);
  const visit = await createLargeSheet(driver.apiUrl);
  await captureSigningPages(driver, visit);
  await captureJobSheet(driver, visit);
  await captureAccountDocuments(driver, visit);
}
