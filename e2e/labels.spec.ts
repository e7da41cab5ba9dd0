import type { Locator } from '@playwright/test';
import jsQR from 'jsqr';
import { PNG } from 'pngjs';

import { createLift, getLift, getLiftByCode } from '@/api/generated';
import type { AppDriver } from '@dev/testing/app-driver';
import type { TestVisit } from '@dev/testing/test-firm';

import { expect, test } from './support/fixtures';

async function decodeQrCode(locator: Locator) {
  const { data, width, height } = PNG.sync.read(await locator.screenshot());
  return jsQR(new Uint8ClampedArray(data), width, height)?.data;
}

async function openLift(app: AppDriver, visit: TestVisit) {
  await app.signIn(visit.admin.user.email);
  await app.openTab('Lifts');
  await app.tapButton(visit.lift.name);
}

test("the label on screen decodes to the lift's token", async ({
  app,
  visit,
}) => {
  await openLift(app, visit);

  await app.tapButton('Show label');

  const qrCode = app.page.getByRole('img', { name: 'QR code' });
  expect(await decodeQrCode(qrCode)).toBe(visit.lift.qrToken);
});

test('a label printed after regenerating decodes to the new token, and the old one gives 404', async ({
  app,
  visit,
}) => {
  const { client } = visit.admin;
  await openLift(app, visit);
  await app.tapButton('Show label');
  const oldToken = await decodeQrCode(
    (await app.printDocument()).getByRole('article'),
  );

  await app.tapButton('Regenerate code');
  await app.confirmDialog('Regenerate');
  await app.getText('New code ready').waitFor();
  const newToken = await decodeQrCode(
    (await app.printDocument()).getByRole('article'),
  );

  const lift = await getLift({ client, path: { id: visit.lift.id } });
  expect([oldToken, newToken]).toEqual([visit.lift.qrToken, lift.qrToken]);
  await expect(
    getLiftByCode({ client, path: { token: visit.lift.qrToken } }),
  ).rejects.toMatchObject({ status: 404 });
});

test('sixteen labels with names of the maximum length print on two pages', async ({
  app,
  visit,
}) => {
  const body = {
    buildingId: visit.lift.buildingId,
    name: 'W'.repeat(200),
    type: 'goods',
  } as const;
  for (let index = 0; index < 15; index++)
    await createLift({ client: visit.admin.client, body });
  await openLift(app, visit);
  await app.tapButton('Building and contacts');
  await app.tapButton('Print labels');

  const sheet = await app.printDocument();

  await expect(sheet.getByRole('article')).toHaveCount(16);
  const pdf = await sheet.pdf({ preferCSSPageSize: true });
  expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(2);
});
