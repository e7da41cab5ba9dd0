import { ADMIN_EMAIL, type ScreenDriver } from '../screen-driver';

export async function captureScreens(driver: ScreenDriver): Promise<void> {
  await driver.signIn(ADMIN_EMAIL);
  await captureUsers(driver);
  await captureInvitations(driver);
  await captureFirmSettings(driver);
}

async function captureUsers(driver: ScreenDriver): Promise<void> {
  await driver.page.goto('/admin/users');
  await driver.tapButton(/Callum Reid/);
  await driver.getButton('Deactivate user').waitFor();
  await driver.captureScreen('user');
  await driver.tapButton('Deactivate user');
  await driver.captureScreen('deactivate-dialog');
  await driver.confirmDialog('Deactivate');
  await driver.getButton('Reactivate user').waitFor();
  await driver.captureScreen('user-deactivated');
  await driver.goBack();
  await driver.captureScreen('users');
}

async function captureInvitations(driver: ScreenDriver): Promise<void> {
  await driver.tapButton('Invite someone');
  await driver.fillField('E-mail', 'samira.haddad@example.com');
  await driver.fillField('Name (optional)', 'Samira Haddad');
  await driver.captureScreen('new-invitation');
  await driver.tapButton('Send invitation');
  await driver.getText('E-mail sent').waitFor();
  await driver.captureScreen('invitation-sent');
  await driver.goBack();
  await driver.tapButton('Invite someone');
  await driver.fillField(
    'E-mail',
    'bartholomew.featherstonehaugh@refused.example.com',
  );
  await driver.tapRadio(/^Administrator/);
  await driver.tapButton('Send invitation');
  await driver.getText('E-mail failed').waitFor();
  await driver.captureScreen('invitation-failed');
  await driver.goBack();
  await driver.tapRadio(/^Invitations/);
  await driver.captureScreen('invitations');
  await driver.tapButton(/Maya Brooks/);
  await driver.getButton('Revoke invitation').waitFor();
  await driver.captureScreen('invitation-without-code');
}

async function captureFirmSettings(driver: ScreenDriver): Promise<void> {
  await driver.page.goto('/admin/firm');
  await driver.getButton(/^Time zone/).waitFor();
  await driver.setOffline(true);
  await driver.tapButton(/^Time zone/);
  await driver.getButton('Retry').waitFor();
  await driver.captureScreen('time-zones-offline');
  await driver.setOffline(false);
  await driver.tapButton('Retry');
  await driver.getText('Abidjan, Africa').waitFor();
  await driver.captureScreen('time-zones');
  await driver.fillField('Search by city', 'warsaw');
  await driver.tapRadio(/Warsaw/);
  await driver.captureScreen('firm-settings');
}
