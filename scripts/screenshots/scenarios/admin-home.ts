import { createFirm } from '@dev/testing/test-firm';

import { ADMIN_EMAIL, type ScreenDriver } from '../screen-driver';

export async function captureScreens(driver: ScreenDriver): Promise<void> {
  await driver.signIn(ADMIN_EMAIL);
  await driver.setOffline(true);
  await driver.openTab('Admin');
  await driver.captureScreen('loading');
  await driver.getButton('Retry').waitFor();
  await driver.captureScreen('offline');
  await driver.setOffline(false);
  await driver.getHeading('Needs you').waitFor();
  await driver.captureScreen('home');
  await driver.scrollDown(900);
  await driver.captureScreen('manage');

  const { admin } = await createFirm(driver.apiUrl);
  await driver.openTab('More');
  await driver.tapButton('Sign out');
  await driver.confirmDialog('Sign out');
  await driver.signIn(admin.user.email);
  await driver.openTab('Admin');
  await driver.captureScreen('new-firm');
}
