import { ADMIN_EMAIL, type ScreenDriver } from '../screen-driver';

export async function captureScreens(driver: ScreenDriver): Promise<void> {
  await driver.signIn(ADMIN_EMAIL);
  await driver.page.goto('/admin/plans');
  await driver.getButton(/Bed Lift A/).waitFor();
  await driver.captureScreen('plans');
  await driver.tapButton(/Bed Lift A/);
  await driver.captureScreen('plan');
  await driver.tapButton('Edit plan');
  await driver.fillField('Days between visits', '45');
  await driver.scrollDown(600);
  await driver.captureScreen('edit-plan');
  await driver.tapButton('Save plan');
  await driver.tapButton('Deactivate');
  await driver.captureScreen('deactivate-plan');
  await driver.confirmDialog('Deactivate');
  await driver.captureScreen('plan-inactive');
  await driver.tapButton('Reactivate');
  await driver.captureScreen('reactivate-plan');
  await driver.confirmDialog('Reactivate');

  await driver.tapButton('Lift details and history');
  await driver.getButton('Add a plan').scrollIntoViewIfNeeded();
  await driver.captureScreen('lift');
  await driver.tapButton('Add a plan');
  await driver.captureScreen('new-plan');
  await driver.fillField('Days between visits', '3');
  await driver.tapButton('Create plan');
  await driver.captureScreen('new-plan-errors');
  await driver.goBack();
  await driver.captureScreen('discard-prompt');
}
