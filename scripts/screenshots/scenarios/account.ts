import type { ScreenDriver } from '../screen-driver';

export async function captureScreens(driver: ScreenDriver): Promise<void> {
  await driver.page.getByRole('button', { name: 'Sign in' }).waitFor();
  await driver.captureScreen('sign-in');
  await driver.setOffline(true);
  await driver.fillField('E-mail', 'maya.brooks@example.com');
  await driver.fillField('Password', 'correct horse battery');
  await driver.tapButton('Sign in');
  await driver.captureScreen('sign-in-offline');
  await driver.setOffline(false);
  await driver.tapButton('I have an invite code');
  await driver.fillField('Invite code', 'AAAA-AAAA');
  await driver.fillField('Choose a password', 'correct horse battery');
  await driver.tapButton('Create account');
  await driver.captureScreen('sign-up-invalid');
  await driver.fillField('Invite code', 'DEMO-2027');
  await driver.tapButton('Create account');
  await driver.page.getByText('No jobs today.').waitFor();
  await driver.captureScreen('today-empty');
  await driver.openTab('More');
  await driver.captureScreen('more');
  await driver.tapButton(/Maya Brooks/);
  await driver.fillField('Your name', 'Maya J. Brooks');
  await driver.captureScreen('profile');
  await driver.goBack();
  await driver.captureScreen('discard-prompt');
}
