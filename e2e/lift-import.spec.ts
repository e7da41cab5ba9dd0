import { readFile } from 'node:fs/promises';

import type { AppDriver } from '@dev/testing/app-driver';
import { pickSpreadsheet, STANDARD_CSV } from '@dev/testing/spreadsheets';

import { expect, test } from './support/fixtures';

test.beforeEach(async ({ app, visit }) => {
  await app.signIn(visit.admin.user.email);
  await app.openTab('Admin');
  await app.tapButton(/^Lifts Add/);
});

async function previewFile(app: AppDriver, content: string | Buffer) {
  await app.tapButton('Import lifts');
  await pickSpreadsheet(app, 'Choose a file', content);
}

test('imported lifts get plans and labels', async ({ app }) => {
  await previewFile(app, STANDARD_CSV.replace('Goods', 'Dumbwaiter'));
  await app.tapButton('Accept 1 suggestion');
  await app.tapButton('Continue');
  await app.tapButton('Import 2 rows');

  await app.tapButton('Plan visits');
  await app.tapCheckbox('All 2 in Aire Court');
  await app.tapButton('Continue with 2 lifts');
  await app.tapButton(/^Checklist:/);
  await app.tapRadio(/Short visit/);
  await app.tapButton('Create 2 plans');
  await expect(app.getHeading('2 plans created')).toBeVisible();

  await app.tapButton('Print labels');
  await app.tapCheckbox('All 2 in Aire Court');
  const sheet = await app.printDocument();

  await expect(sheet.getByRole('article')).toHaveCount(2);
});

test('the lift export imports back unchanged', async ({ app }) => {
  await app.tapButton('Export records');
  const downloadPromise = app.page.waitForEvent('download');
  await app.tapButton('Export lifts');
  const content = await readFile(await (await downloadPromise).path());
  await app.goBack();

  await previewFile(app, content);

  await expect(
    app.page.getByLabel(/: 0 new, 0 updated, 1 unchanged$/),
  ).toHaveCount(3);
});
