import { randomUUID } from 'node:crypto';

import { logOut } from '@/api/generated';
import {
  ALARM_ITEM,
  assignJob,
  BRAKE_ITEM,
  createClient,
  createVisit,
  DOORS_ITEM,
  type TestVisit,
} from '@dev/testing/test-firm';
import { putResult } from '@dev/testing/visit-steps';

import type { ScreenDriver } from '../screen-driver';

/** Captures the screen while the request that `startRequest` causes is pending, then failed. */
async function captureRequestFailure(
  driver: ScreenDriver,
  name: string,
  urlPattern: RegExp,
  startRequest: () => Promise<unknown>,
): Promise<void> {
  const pendingCapture = driver.page
    .waitForRequest(urlPattern)
    .then(() => driver.captureScreen(`${name}-loading`));
  await driver.page.route(urlPattern, async (route) => {
    await pendingCapture;
    await route.abort();
  });
  await startRequest();
  await driver.getButton('Retry').scrollIntoViewIfNeeded();
  await driver.captureScreen(`${name}-error`);
  await driver.page.unroute(urlPattern);
}

async function captureLoadFailures(
  driver: ScreenDriver,
  { technician }: TestVisit,
): Promise<void> {
  await captureRequestFailure(driver, 'first-pull', /\/sync\b/, () =>
    driver.submitSignIn(technician.user.email),
  );
  await driver.getSyncBadge('Synced').waitFor();
  await driver.tapRadio('Signed');
  await driver.captureScreen('today-no-matches');
  const missingId = randomUUID();
  await captureRequestFailure(
    driver,
    'job',
    new RegExp(`${driver.apiUrl}/jobs/`),
    () => driver.page.goto(`/jobs/${missingId}`),
  );
  for (const [name, path, heading] of [
    ['job-missing', `/jobs/${missingId}`, 'Not found'],
    ['lift-missing', `/lifts/${missingId}`, 'Not found'],
    ['upcoming-empty', '/agenda/upcoming', 'No upcoming jobs.'],
  ] as const) {
    await driver.page.goto(path);
    await driver.getHeading(heading).waitFor();
    await driver.captureScreen(name);
  }
  await driver.goBack();
}

async function captureFailedUpload(driver: ScreenDriver): Promise<void> {
  await driver.page.route('**/photos', (route) => route.abort());
  await driver.tapButton(/^Start/);
  await driver.tapRadio(`Fail: ${ALARM_ITEM}`);
  await driver.setCameraAllowed(false);
  await driver.tapButton('Add photo');
  await driver.captureScreen('camera-refused');
  await driver.goBack();
  await driver.setCameraAllowed(true);
  await driver.tapButton('Add photo');
  await driver.tapButton('Take photo');
  await driver.tapButton('Sync status');
  // Each tap skips the backoff between the upload's attempts.
  while (await driver.getButton('Discard').isHidden()) {
    await driver.tapButton('Try now');
    await driver.page.waitForTimeout(500);
  }
  await driver.captureScreen('upload-failed');
  await driver.goBack();
  await driver.tapButton('Photo: Upload failed');
  await driver.captureScreen('photo-failed');
  await driver.page.unroute('**/photos');
  await driver.tapButton('Retry');
  await driver.getText('Uploaded').waitFor();
  await driver.goBack();
}

async function captureRefusedWork(
  driver: ScreenDriver,
  visit: TestVisit,
): Promise<void> {
  await driver.setOffline(true);
  await driver.tapRadio(`Pass: ${DOORS_ITEM}`);
  await driver.tapRadio(`Pass: ${BRAKE_ITEM}`);
  await driver.signOnDevice();
  await putResult(visit, DOORS_ITEM, { grade: 'na' });
  await assignJob(visit, visit.admin);
  await driver.setOffline(false);
  await driver.getButton('not assigned to you').waitFor();
  await driver.captureScreen('job-reassigned');
  await driver.tapButton('not assigned to you');
  await driver.captureScreen('needs-attention');
  await driver.tapButton('Discard');
  await driver.captureScreen('discard-dialog');
  await driver.confirmDialog('Cancel');
  await assignJob(visit, visit.technician);
  await driver.tapButton('Retry');
  await driver.tapButton('Open job');
  await driver.captureScreen('sheet-outdated');
}

async function captureSessionFailures(driver: ScreenDriver): Promise<void> {
  await driver.page.goto('/more');
  await driver.tapButton('Sign out');
  await driver.captureScreen('sign-out-with-unsent-work');
  const { token } = await driver.page.evaluate<{ token: string }>(
    'JSON.parse(localStorage.credential)',
  );
  await logOut({ client: createClient(driver.apiUrl, token) });
  await driver.getButton('Sign in').waitFor();
  await driver.captureScreen('session-expired');
  await driver.page.evaluate(() => localStorage.setItem('credential', '{'));
  await driver.page.goto('/');
  await driver.getButton('Retry').waitFor();
  await driver.captureScreen('storage-unavailable');
}

export async function captureScreens(driver: ScreenDriver): Promise<void> {
  const visit = await createVisit(driver.apiUrl);
  await captureLoadFailures(driver, visit);
  await captureFailedUpload(driver);
  await captureRefusedWork(driver, visit);
  await captureSessionFailures(driver);
}
