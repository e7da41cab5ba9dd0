import { TECHNICIAN_EMAIL, type ScreenDriver } from '../screen-driver';

export async function passRemainingItems({
  page,
}: ScreenDriver): Promise<void> {
  const nextButton = page.getByRole('button', { name: 'Go to next' });
  const stillOpenButton = page.getByRole('button', { name: 'Still open' });
  const ungradedItems = page
    .getByRole('radiogroup')
    .filter({ hasNot: page.getByRole('radio', { checked: true }) });
  while (await nextButton.isVisible()) {
    if ((await ungradedItems.count()) === 0) await nextButton.click();
    // `click` scrolls first, and the list can then reuse the row for another item.
    await ungradedItems
      .first()
      .getByRole('radio')
      .first()
      .dispatchEvent('click');
    await page.waitForTimeout(100);
    if (await stillOpenButton.isVisible()) await stillOpenButton.click();
  }
}

export async function captureScreens(driver: ScreenDriver): Promise<void> {
  await driver.signIn(TECHNICIAN_EMAIL);
  await driver.captureScreen('today');
  await driver.setOffline(true);
  await driver.tapButton(/Passenger Lift 2/);
  await driver.captureScreen('job-in-progress');
  await driver.tapButton('Submit for sign-off');
  await driver.captureScreen('checklist-blocked');
  await driver.goBack();

  await driver.tapButton(/^Checklist$/);
  await driver.tapButton('Go to next');
  await driver.tapRadio('Pass: Inspection controls');
  await driver.tapRadio('Fail: Door operator');
  await driver.fillField('Note: Door operator', 'Drive belt is cracked.');
  await driver.page
    .getByRole('button', { name: 'Add photo' })
    .filter({ hasText: 'Add photo' })
    .click();
  await driver.captureScreen('camera');
  await driver.tapButton('Take photo');
  await driver.tapButton('Photo: Waiting to upload');
  await driver.captureScreen('photo');
  await driver.tapButton('Remove photo');
  await driver.captureScreen('photo-removal');
  await driver.tapButton('Cancel');
  await driver.goBack();
  await driver.captureScreen('checklist');

  await passRemainingItems(driver);
  await driver.tapButton('Submit for sign-off');
  await driver.fillField(
    'Your notes',
    'Cleaned sills and topped up the oilers.',
  );
  await driver.captureScreen('job-sheet');
  await driver.tapButton('Add a contact');
  await driver.tapButton('Save contact');
  await driver.captureScreen('contact-errors');
  await driver.goBack();
  await driver.tapButton('Sign here');
  await driver.drawSignature();
  await driver.captureScreen('signature');
  await driver.tapButton('Confirm');
  await driver.captureScreen('signed');
  await driver.tapButton('Sync status');
  await driver.captureScreen('sync-offline');
  await driver.setOffline(false);
  await driver.page.getByText('Everything is sent').waitFor();
  await driver.captureScreen('sync-done');
  await driver.goBack();
  await driver.tapButton('Back to Today');
  await driver.captureScreen('today-next-job');
  await driver.tapButton(/Passenger Lift 2/);
  await driver.captureScreen('job-signed');
  await driver.tapButton(/routine visit/);
  await driver.captureScreen('checklist-read-only');
}
