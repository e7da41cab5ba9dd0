import { createFirm } from '@dev/testing/test-firm';

import type { ScreenDriver } from '../screen-driver';

export async function captureScreens(driver: ScreenDriver): Promise<void> {
  const { admin } = await createFirm(driver.apiUrl);
  await driver.signIn(admin.user.email);
  await driver.openTab('Lifts');
  await driver.captureScreen('lifts-empty');
  await driver.page.goto('/admin/buildings');
  await driver.getHeading('No buildings yet.').waitFor();
  await driver.captureScreen('buildings-empty');
  await driver.tapButton('Add a building');
  await driver.fillField('Building name', 'Calder House');
  await driver.fillField('Address', '14 Canal Street, Leeds');
  await driver.fillField(
    'Access notes',
    'Key at reception. The machine room is on the roof, by stair B.',
  );
  await driver.captureScreen('building-form');
  await driver.tapButton('Save building');
  await driver.captureScreen('building-new');
  await driver.tapButton('Add a contact');
  await driver.fillField('Name', 'Priya Nair');
  await driver.fillField('E-mail', 'priya.nair@example.com');
  await driver.fillField('Phone', '0113 496 0200');
  await driver.tapButton('Save contact');
  await driver.tapButton(/^Priya Nair/);
  await driver.captureScreen('contact-form');
  await driver.goBack();

  await driver.tapButton('Add a lift');
  await driver.tapButton('Save lift');
  await driver.captureScreen('lift-form-errors');
  await driver.tapButton('Building:');
  await driver.captureScreen('building-picker');
  await driver.tapRadio('Calder House');
  await driver.fillField('Lift name', 'Passenger Lift 1');
  await driver.tapRadio('Traction');
  await driver.fillField('Manufacturer', 'Kone');
  await driver.fillField('Floors served', '9');
  await driver.fillField('Registration number', 'LS-20417');
  await driver.pickDateTime(/^Certificate expiry/, '2026-11-30');
  await driver.setOffline(true);
  await driver.tapButton('Save lift');
  await driver.captureScreen('lift-form-offline');
  await driver.setOffline(false);
  await driver.tapButton('Save lift');
  await driver.getText('Passenger Lift 1 added').waitFor();
  await driver.getText('Passenger Lift 1 added').waitFor({ state: 'hidden' });
  await driver.captureScreen('lift');
  await driver.tapButton('Delete lift');
  await driver.captureScreen('lift-delete');
  await driver.confirmDialog('Cancel');
  await driver.goBack();
  await driver.captureScreen('building');
  await driver.tapButton(/^Passenger Lift 1/);
  await driver.tapButton('Delete lift');
  await driver.confirmDialog('Delete');
  await driver.captureScreen('lift-deleted');
}
