import { TECHNICIAN_EMAIL, type ScreenDriver } from '../screen-driver';

export async function captureScreens(driver: ScreenDriver): Promise<void> {
  await driver.signIn(TECHNICIAN_EMAIL);
  await driver.tapButton('missed job');
  await driver.captureScreen('missed-jobs');
  await driver.tapButton(/Bed Lift B/);
  await driver.captureScreen('job-scheduled');
  await driver.page.goto('/agenda/upcoming');
  await driver.getHeading('Upcoming').waitFor();
  await driver.captureScreen('upcoming-jobs');
  await driver.goBack();

  await driver.openTab('Scan');
  await driver.captureScreen('scan');
  await driver.scanCode('https://example.com');
  await driver.captureScreen('scan-unknown');
  await driver.tapButton('Type the lift ID');
  await driver.setOffline(true);
  await driver.fillField('Lift ID', '7K3M-9QXD');
  await driver.tapButton('Find lift');
  await driver.captureScreen('lift-id-offline');
  await driver.setOffline(false);
  await driver.goBack();

  await driver.openTab('Lifts');
  await driver.captureScreen('lifts');
  await driver.fillField('Search', 'escalator');
  await driver.captureScreen('lifts-no-matches');
  await driver.fillField('Search', 'calder 2');
  await driver.tapButton(/Passenger Lift 2/);
  await driver.captureScreen('lift');
  await driver.scrollDown(600);
  await driver.captureScreen('lift-history');

  await driver.setCameraAllowed(false);
  await driver.page.goto('/scan');
  await driver.getText('Camera access is off').waitFor();
  await driver.captureScreen('scan-without-camera');
}
