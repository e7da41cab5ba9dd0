import { ADMIN_EMAIL, type ScreenDriver } from '../screen-driver';

const A4_VIEWPORT = { width: 794, height: 1123 };

export async function captureScreens(driver: ScreenDriver): Promise<void> {
  await driver.signIn(ADMIN_EMAIL);
  await driver.page.goto('/admin/buildings');
  await driver.getHeading('Buildings').waitFor();
  await driver.captureScreen('buildings');
  await driver.page.goto('/admin/lifts');
  await driver.getHeading('Manage lifts').waitFor();
  await driver.captureScreen('manage-lifts');
  await driver.tapButton('Print labels');
  await driver.captureScreen('label-sheets');
  await driver.tapCheckbox(/^All \d+ in/);
  await driver.captureScreen('label-sheets-selected');
  await driver.tapCheckbox(/lifts listed/);
  const sheet = await driver.printDocument();
  await driver.goBack();

  await driver.tapButton('Lift registry');
  await driver.fillField('Search', 'calder 2');
  await driver.tapButton(/Passenger Lift 2/);
  await driver.tapButton('Show label');
  await driver.captureScreen('label');
  await driver.tapButton('Regenerate code');
  await driver.captureScreen('label-regenerate');
  await driver.confirmDialog('Cancel');
  await driver.goBack();
  await driver.tapButton('Delete lift');
  await driver.confirmDialog('Delete');
  await driver.captureScreen('lift-delete-refused');

  const sheetHtml = await sheet.content();
  await driver.page.goto('about:blank');
  await driver.page.setViewportSize(A4_VIEWPORT);
  await driver.page.setContent(sheetHtml);
  await driver.captureScreen('printed-sheet');
}
