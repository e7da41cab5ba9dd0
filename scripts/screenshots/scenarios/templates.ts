import { ADMIN_EMAIL, type ScreenDriver } from '../screen-driver';

export async function captureScreens(driver: ScreenDriver): Promise<void> {
  await driver.signIn(ADMIN_EMAIL);
  await driver.page.goto('/admin/templates');
  await driver.getButton(/Hydraulic routine visit/).waitFor();
  await driver.captureScreen('templates');
  await captureNewTemplate(driver);
  await captureEditor(driver);
  await captureVersions(driver);
}

async function captureNewTemplate(driver: ScreenDriver): Promise<void> {
  await driver.tapButton('New template');
  await driver.fillField('Template name', 'After a flood');
  await driver.tapButton('Save template');
  await driver.captureScreen('new-template-empty');
  await driver.tapButton('Add section');
  await driver.fillField('Section name', 'Pit');
  await driver.captureScreen('new-section');
  await driver.tapButton('Done');
  await driver.tapButton('Add check');
  await driver.fillField('What to check', 'Pit is pumped out and dry');
  await driver.tapButton('Add another');
  await driver.getText(/^Added/).waitFor();
  await driver.fillField(
    'What to check',
    'Stop switch, socket, lighting and every other electrical fitting below the water line is dry or replaced',
  );
  await driver.captureScreen('new-check');
  await driver.tapButton('Done');
  await driver.setOffline(true);
  await driver.tapButton('Save template');
  await driver.captureScreen('new-template-offline');
  await driver.setOffline(false);
  await driver.tapButton('Save template');
}

async function captureEditor(driver: ScreenDriver): Promise<void> {
  await driver.tapButton(/Hydraulic routine visit/);
  await driver.tapButton('Edit template');
  await driver.getText('Saved as version 1').waitFor({ state: 'hidden' });
  await driver.captureScreen('editor');
  await driver.tapButton(/^Rescue tools/);
  await driver.captureScreen('edit-check');
  await driver.tapButton('Done');
  await driver.tapRadio('Reorder checks');
  await driver.tapButton(/^Move up: Rescue tools/);
  await driver.captureScreen('reorder-checks');
  await driver.tapRadio('Reorder sections');
  await driver.captureScreen('reorder-sections');
  await driver.tapButton('Save template');
}

async function captureVersions(driver: ScreenDriver): Promise<void> {
  await driver.tapButton('1 earlier version');
  await driver.getButton(/^Version 1/).waitFor();
  await driver.captureScreen('versions');
  await driver.tapButton(/^Version 1/);
  await driver.getButton('Restore this version').waitFor();
  await driver.captureScreen('earlier-version');
  await driver.goBack();
  await driver.goBack();
  await driver.captureScreen('template');
  await driver.tapButton('Delete');
  await driver.confirmDialog('Delete');
  await driver.getText(/is used by/).waitFor();
  await driver.captureScreen('delete-refused');
}
