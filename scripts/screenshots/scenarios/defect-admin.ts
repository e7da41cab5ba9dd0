import { ADMIN_EMAIL, type ScreenDriver } from '../screen-driver';

export async function captureScreens(driver: ScreenDriver): Promise<void> {
  await driver.signIn(ADMIN_EMAIL);
  await driver.openTab('Admin');
  await driver.captureScreen('needs-you');
  await driver.tapButton(/^Defects/);
  await driver.captureScreen('defects');
  await driver.tapRadio('Resolved');
  await driver.captureScreen('defects-resolved');
  await driver.tapRadio('Unsafe');
  await driver.tapButton(/Linings are worn/);
  await driver.captureScreen('defect');
  await driver.tapButton('Defect photo 1');
  await driver.captureScreen('photo');
  await driver.goBack();

  await driver.tapButton('Create repair job');
  await driver.getButton('Assign technician').waitFor();
  await driver.captureScreen('repair-job');
  await driver.tapButton('Assign technician');
  await driver.tapButton(/^Technician:/);
  await driver.tapRadio(/Ruth Adeyemi/);
  await driver.tapButton('Save job');
  await driver.tapButton(/^Start$/);
  await driver.getHeading('Defects from other visits').scrollIntoViewIfNeeded();
  await driver.scrollDown(2000);
  await driver.captureScreen('repair-checklist');
  await driver.goBack();
  await driver.goBack();

  await driver.tapButton(/^Resolve$/);
  await driver.tapButton('Resolve defect');
  await driver.captureScreen('resolve-error');
  await driver.fillField(
    'How was it resolved?',
    'The maker relined the brake.',
  );
  await driver.tapButton('Resolve defect');
  await driver.getText('Resolved today').waitFor();
  await driver.captureScreen('resolved');
  await driver.goBack();
  await driver.captureScreen('defects-no-matches');
  await driver.goBack();

  await driver.openTab('Today');
  await driver.captureScreen('today');
  await driver.openTab('Admin');
  await driver.tapButton(/expired certificate/);
  await driver.captureScreen('lifts-filtered');
  await driver.tapRadio('Out of service');
  await driver.tapButton(/Passenger Lift 3/);
  await driver.captureScreen('lift');
  await driver.tapButton('Return to service');
  await driver.captureScreen('return-to-service');
  await driver.confirmDialog('Return to service');
  await driver.getText(/is back in service/).waitFor();
  await driver.captureScreen('in-service');
}
