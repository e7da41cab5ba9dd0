import { TECHNICIAN_EMAIL, type ScreenDriver } from '../screen-driver';
import { passRemainingItems } from './visit';

const DOOR_ITEM = 'Landing doors close by themselves';

export async function captureScreens(driver: ScreenDriver): Promise<void> {
  await driver.signIn(TECHNICIAN_EMAIL);
  await driver.setOffline(true);
  await driver.tapButton(/Passenger Lift 2/);
  await driver.scrollDown(200);
  await driver.captureScreen('job');

  await driver.tapButton(/^Checklist$/);
  await driver.tapRadio('Fail: Door operator');
  await driver.tapRadio('Unsafe: Door operator');
  await driver.fillField('Note: Door operator', 'Doors open between floors.');
  await driver.captureScreen('unsafe');
  await driver.scrollDown(1000);
  await driver.tapRadio(`Fail: ${DOOR_ITEM}`);
  await driver.tapRadio(`Monitor: ${DOOR_ITEM}`);
  await driver.captureScreen('also-failed');
  await driver.tapRadio(`Pass: ${DOOR_ITEM}`);
  await driver.captureScreen('pass-asks');
  await driver.confirmDialog('Fixed');
  await driver.captureScreen('marked-fixed');
  await driver.tapButton('Go to next');

  await passRemainingItems(driver);
  await driver.tapButton('Submit for sign-off');
  await driver.captureScreen('service-question');
  await driver.tapRadio(/^In service/);
  await driver.tapButton('Sign here');
  await driver.captureScreen('pad-in-service');
  await driver.goBack();
  await driver.tapRadio('Out of service');
  await driver.scrollDown(400);
  await driver.captureScreen('sheet-defects');
  await driver.tapButton('Sign here');
  await driver.drawSignature();
  await driver.captureScreen('pad-out-of-service');
  await driver.scrollDown(800);
  await driver.captureScreen('pad-defects');
  await driver.tapButton('Confirm');
  await driver.tapButton('Back to Today');
  await driver.tapButton(/Passenger Lift 2/);
  await driver.tapButton(/^Job sheet/);
  await driver.captureScreen('submitted-sheet');
  await driver.goBack();
  await driver.goBack();

  await driver.openTab('Lifts');
  await driver.fillField('Search by lift or building', 'Calder');
  await driver.captureScreen('lifts-queued');
  await driver.tapButton(/Passenger Lift 2/);
  await driver.captureScreen('lift-queued');
  await driver.goBack();
  await driver.fillField('Search by lift or building', 'Belgrave');
  await driver.tapButton(/Passenger Lift 3/);
  await driver.tapButton(/Linings.*Found/);
  await driver.getButton('Retry').waitFor();
  await driver.captureScreen('defect-offline');
}
