import {
  AMBIGUOUS_CSV,
  pickSpreadsheet,
  readWorkbook,
} from '@dev/testing/spreadsheets';

import { ADMIN_EMAIL, type ScreenDriver } from '../screen-driver';

const INVALID_ROWS = `Minster View;8 Goodramgate;YO202;Screw;last spring
Ouse Wharf;;YO301;Screw;
`;

async function captureImport(driver: ScreenDriver): Promise<void> {
  await driver.tapButton('Import lifts');
  await driver.captureScreen('import');
  await pickSpreadsheet(driver, 'Choose a file', '%PDF-1.7', 'lifts.pdf');
  await driver.captureScreen('import-refused');
  await pickSpreadsheet(
    driver,
    'Choose a file',
    readWorkbook(),
    'Portfolio.xlsx',
  );
  await driver.captureScreen('import-sheet');
  await pickSpreadsheet(driver, /Portfolio/, AMBIGUOUS_CSV + INVALID_ROWS);
  await driver.captureScreen('import-columns');
  await driver.tapButton(/^Lift:/);
  await driver.captureScreen('import-column-picker');
  await driver.tapRadio(/Reg no/);
  await driver.tapButton('Accept 1 suggestion');
  await driver.tapButton('Continue');
  await driver.getHeading('Match the lift types').waitFor();
  await driver.tapButton('Continue');
  await driver.captureScreen('import-types-error');
  await driver.tapButton('Accept 1 suggestion');
  await driver.tapButton('Match the rest');
  await driver.captureScreen('import-remaining-types');
  await driver.tapButton('Platform');
  await driver.page
    .getByRole('radiogroup', { name: 'Escalator' })
    .getByRole('radio', { name: 'Skip' })
    .click();
  await driver.tapButton('Continue');
  await driver.tapRadio(/Day first/);
  await driver.captureScreen('import-date-order');
  await driver.tapButton('Continue');
  await driver.captureScreen('import-review');
  await driver.scrollDown(900);
  await driver.captureScreen('import-problems');

  await driver.page.route(
    '**/lift-imports',
    async (route) => {
      await driver.captureScreen('import-busy');
      await route.abort();
    },
    { times: 1 },
  );
  await driver.tapButton('Import 2 valid rows');
  await driver.getText(/Can't reach the server/).waitFor();
  await driver.captureScreen('import-failed');
  await driver.tapButton('Import 2 valid rows');
  await driver.getText('Import finished').waitFor();
  await driver.captureScreen('import-summary');
}

async function captureRepeatedImport(driver: ScreenDriver): Promise<void> {
  await driver.page.goto('/admin/lifts/import');
  await pickSpreadsheet(
    driver,
    'Choose a file',
    AMBIGUOUS_CSV.replace('03/04', '23/04'),
  );
  await driver.getHeading('Check and import').waitFor();
  await driver.captureScreen('import-repeated');
}

async function captureBulkPlans(driver: ScreenDriver): Promise<void> {
  await driver.tapButton('Plan visits');
  await driver.tapCheckbox(/lifts listed/);
  await driver.captureScreen('plans-selection');
  await driver.tapButton(/^Continue with/);
  await driver.tapButton(/^Create/);
  await driver.captureScreen('plans-settings-error');
  await driver.tapButton(/^Checklist:/);
  await driver.tapRadio(/checks/);
  await driver.tapButton(/^Create/);
  await driver.getButton('Done').waitFor();
  await driver.captureScreen('plans-result');
  await driver.tapButton('Done');
}

async function captureExport(driver: ScreenDriver): Promise<void> {
  await driver.tapButton('Export records');
  await driver.tapRadio(/^Jobs/);
  await driver.captureScreen('export');
  await driver.tapButton('Clear Scheduled from');
  await driver.pickDateTime(/^Scheduled until:/, '2020-01-01');
  await driver.tapButton('Export jobs');
  await driver.captureScreen('export-empty');
}

export async function captureScreens(driver: ScreenDriver): Promise<void> {
  await driver.signIn(ADMIN_EMAIL);
  await driver.page.goto('/admin/lifts');
  await captureImport(driver);
  await captureBulkPlans(driver);
  await captureExport(driver);
  await driver.page.goto('/admin/plans');
  await driver.getButton(/LS101/).waitFor();
  await driver.captureScreen('plans');
  await captureRepeatedImport(driver);
}
