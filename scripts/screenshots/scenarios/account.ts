import { createEmptyFirm } from '@dev/testing/test-firm';

import type { ScreenDriver } from '../screen-driver';

export async function captureScreens(driver: ScreenDriver): Promise<void> {
  await driver.getButton('Sign in').waitFor();
  await driver.captureScreen('sign-in');
  await driver.setOffline(true);
  await driver.fillField('E-mail', 'maya.brooks@example.com');
  await driver.fillField('Password', 'correct horse battery');
  await driver.tapButton('Sign in');
  await driver.captureScreen('sign-in-offline');
  await driver.setOffline(false);
  await driver.tapButton('Forgot password?');
  await driver.captureScreen('forgot-password');
  await driver.tapButton('Send reset link');
  await driver.getHeading('Check your e-mail').waitFor();
  await driver.captureScreen('reset-link-sent');
  await driver.tapButton('Back to sign-in');
  await driver.tapButton('I have an invite code');
  await driver.fillField('Invite code', 'AAAA-AAAA');
  await driver.fillField('Choose a password', 'correct horse battery');
  await driver.tapButton('Create account');
  await driver.captureScreen('sign-up-invalid');
  await driver.fillField('Invite code', 'DEMO-2027');
  await driver.tapButton('Create account');
  await driver.getText('No jobs today.').waitFor();
  await driver.captureScreen('today-empty');
  await driver.openTab('More');
  await driver.captureScreen('more');
  await driver.tapButton(/Maya Brooks/);
  await driver.fillField('Your name', 'Maya J. Brooks');
  await driver.captureScreen('profile');
  await driver.goBack();
  await driver.captureScreen('discard-prompt');
  await driver.confirmDialog('Keep editing');
  await driver.tapButton('Change password');
  await driver.fillField('Current password', 'incorrect');
  await driver.fillField('New password', 'another long password');
  await driver.fillField('Repeat the password', 'another long password');
  await driver.tapButton('Save password');
  await driver.getText('Your current password is not right.').waitFor();
  await driver.captureScreen('change-password');

  await driver.page.goto('/more');
  await driver.signOut();
  await driver.signUp(await createEmptyFirm(driver.apiUrl));
  await driver.getButton('Set up your firm').waitFor();
  await driver.captureScreen('today-new-firm');
  await driver.openTab('Lifts');
  await driver.captureScreen('lifts-empty');
}
