// The app's crash screen, and the page that a link opens while the server is failing.
import { execFileSync } from 'node:child_process';

import { API_DIRECTORY, PYTHON_PATH } from '@dev/server-process';

import { TECHNICIAN_EMAIL, type ScreenDriver } from '../screen-driver';

const PRINT_UNAVAILABLE_PAGE = `
from sheave.rendering.templates import render_template
print(render_template("pages/unavailable.html"))
`;

async function captureCrash(driver: ScreenDriver): Promise<void> {
  await driver.signIn(TECHNICIAN_EMAIL);
  const originalMethod = await driver.page.evaluateHandle(
    () => Intl.DateTimeFormat.prototype.formatToParts,
  );
  // Job detail calls this method while it renders its schedule.
  await driver.page.evaluate(() => {
    Intl.DateTimeFormat.prototype.formatToParts = () => {
      throw new TypeError('Intl.DateTimeFormat cannot format this date');
    };
  });
  await driver.tapButton(/Passenger Lift 2/);
  await driver.getHeading('Something went wrong').waitFor();
  await driver.captureScreen('crash');
  await driver.page.evaluate((method) => {
    Intl.DateTimeFormat.prototype.formatToParts = method;
  }, originalMethod);
  await driver.tapButton('Try again');
  await driver.getSyncBadge('Synced').waitFor();
  await driver.captureScreen('recovered');
}

/** Serves the page's template at a link's URL, where its stylesheet resolves. */
async function captureUnavailablePage(driver: ScreenDriver): Promise<void> {
  const body = execFileSync(PYTHON_PATH, ['-c', PRINT_UNAVAILABLE_PAGE], {
    cwd: API_DIRECTORY,
  });
  const signingUrl = `${driver.apiUrl}/sign/token`;
  await driver.page.route(signingUrl, (route) =>
    route.fulfill({ status: 503, contentType: 'text/html', body }),
  );
  // Chromium treats a routed page as public, and blocks its requests to loopback.
  await driver.page.context().grantPermissions(['local-network-access']);
  await driver.page.goto(signingUrl);
  await driver.captureScreen('page-unavailable');
}

export async function captureScreens(driver: ScreenDriver): Promise<void> {
  await captureCrash(driver);
  await captureUnavailablePage(driver);
}
