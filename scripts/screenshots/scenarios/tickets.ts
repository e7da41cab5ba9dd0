import {
  ADMIN_EMAIL,
  TECHNICIAN_EMAIL,
  type ScreenDriver,
} from '../screen-driver';

const SUBJECT = 'The checklist has no item for the new door light curtain';

async function captureNewTicket(driver: ScreenDriver): Promise<void> {
  const buffer = await driver.page.screenshot();
  await driver.tapButton('New ticket');
  await driver.tapButton('Send ticket');
  await driver.captureScreen('new-ticket-invalid');
  await driver.fillField('Subject', SUBJECT);
  await driver.fillField(
    'Message',
    'It was fitted last month. Could you add a check for it?',
  );
  await driver.tapButton('Lift (optional)');
  await driver.tapRadio('Passenger Lift 2');
  await driver.pickFile('Add screenshot', {
    name: 'list.png',
    mimeType: 'image/png',
    buffer,
  });
  await driver.tapButton('View screenshot');
  await driver.captureScreen('screenshot');
  await driver.goBack();
  await driver.captureScreen('new-ticket');
}

async function captureUnsentTicket(driver: ScreenDriver): Promise<void> {
  await driver.setOffline(true);
  await driver.tapButton('Send ticket');
  await driver.fillField('Reply', 'Lift 1 has one too.');
  await driver.tapButton('Send reply');
  await driver.captureScreen('thread-waiting');
  await driver.tapButton('Sync status');
  await driver.captureScreen('sync-status');
  await driver.goBack();
  await driver.goBack();
  await driver.getText('May be out of date').waitFor();
  await driver.captureScreen('list-offline');
  await driver.page.route('**/screenshot', (route) =>
    route.fulfill({
      status: 413,
      headers: { 'Access-Control-Allow-Origin': '*' },
    }),
  );
  await driver.tapButton(SUBJECT);
  await driver.setOffline(false);
  await driver.getSyncBadge('1 not sent').waitFor();
  await driver.captureScreen('thread-refused');
  await driver.tapButton('too large');
  await driver.captureScreen('sync-status-refused');
  await driver.page.unrouteAll();
  await driver.tapButton('Retry');
  await driver.getText('Everything is sent').waitFor();
}

async function captureInbox(driver: ScreenDriver): Promise<void> {
  await driver.page.goto('/admin/tickets');
  await driver.getButton(SUBJECT).waitFor();
  await driver.captureScreen('inbox');
  await driver.tapButton(SUBJECT);
  await driver.fillField('Reply', 'Added. It will be on your next visit.');
  await driver.captureScreen('admin-thread');
  await driver.tapButton('Send reply');
  await driver.tapButton('Close ticket');
  await driver.captureScreen('close-dialog');
  await driver.confirmDialog('Close ticket');
  await driver.captureScreen('thread-closed');
  await driver.goBack();
  await driver.fillField('Search', 'escalator');
  await driver.getText('No matches').waitFor();
  await driver.captureScreen('inbox-no-matches');
}

export async function captureScreens(driver: ScreenDriver): Promise<void> {
  await driver.page.route(/\/tickets\?/, (route) => route.abort());
  await driver.signIn(TECHNICIAN_EMAIL);
  await driver.openTab('More');
  await driver.tapButton('Support tickets');
  await driver.getButton('Retry').waitFor();
  await driver.captureScreen('list-error');
  await driver.page.unrouteAll();
  await driver.goBack();
  await driver.getButton('The office answered').waitFor();
  await driver.captureScreen('more-answered');
  await driver.tapButton('Support tickets');
  await driver.tapButton('door operator');
  await driver.captureScreen('thread');
  await driver.goBack();
  await driver.captureScreen('list');
  await captureNewTicket(driver);
  await captureUnsentTicket(driver);

  await driver.restartApp();
  await driver.openTab('More');
  await driver.tapButton('Sign out');
  await driver.confirmDialog('Sign out');
  await driver.signIn(ADMIN_EMAIL);
  await driver.openTab('More');
  await driver.tapButton('Support tickets');
  await driver.captureScreen('list-empty');
  await captureInbox(driver);
}
