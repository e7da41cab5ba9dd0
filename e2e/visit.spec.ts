import { formatTime } from '@/domain/dates';
import { createTestPng } from '@dev/testing/images';
import {
  ALARM_ITEM,
  BRAKE_ITEM,
  DOORS_ITEM,
  fetchJob,
  ITEM_TEXTS,
} from '@dev/testing/test-firm';
import { gradeVisit, startVisit } from '@dev/testing/visit-steps';

import { expect, test } from './support/fixtures';

async function failFirstItemAndPassOthers(app) {
  await app.tapRadio(`Fail: ${ALARM_ITEM}`);
  await app.tapRadio(`Pass: ${DOORS_ITEM}`);
  await app.tapRadio(`Pass: ${BRAKE_ITEM}`);
}

async function addCameraAndLibraryPhotos(app) {
  await app.tapButton('Add photo');
  await app.tapButton('Take photo');
  await app.tapButton('Add photo');
  await app.pickFile('From library', {
    name: 'photo.png',
    mimeType: 'image/png',
    buffer: createTestPng(),
  });
}

async function getDownloadType({ apiUrl, admin }, path) {
  const response = await fetch(apiUrl + path, {
    headers: { Authorization: `Bearer ${admin.token}` },
  });
  return response.headers.get('Content-Type');
}

test('Acceptance 5: a Fail without evidence blocks submission and is highlighted', async ({
  app,
  visit,
}) => {
  await startVisit(visit);
  await app.signIn(visit.technician.user.email);
  await app.tapButton('Continue');
  await failFirstItemAndPassOthers(app);

  await app.tapButton('Submit for sign-off');

  const itemCard = app.getText('A Fail needs a note or a photo.').locator('..');
  await expect(itemCard).toContainText(ALARM_ITEM);
  await expect(itemCard).toHaveCSS('border-color', 'rgb(242, 124, 130)');
  await expect(app.getHeading('Checklist')).toBeVisible();
});

test('Acceptance 6: an offline checklist with two photos syncs on reconnecting', async ({
  app,
  visit,
}) => {
  await startVisit(visit);
  await app.signIn(visit.technician.user.email);
  await app.setOffline(true);
  await app.tapButton('Continue');

  await failFirstItemAndPassOthers(app);
  await addCameraAndLibraryPhotos(app);

  await expect(app.getSyncBadge('5 waiting')).toBeVisible();

  await app.setOffline(false);

  await expect(app.getSyncBadge('Synced')).toBeVisible();
  await expect(app.getButton('Photo: Uploaded')).toHaveCount(2);
});

test("Acceptance 7: an on-device signature signs the job and shows the signer's name and time", async ({
  app,
  visit,
}) => {
  await gradeVisit(visit);
  await app.signIn(visit.technician.user.email);
  await app.tapButton('Continue');

  await app.signOnDevice();
  await app.getSyncBadge('Synced').waitFor();

  const { status, signedAt } = await fetchJob(visit);
  expect(status).toBe('signed');
  await expect(app.getText('Priya Nair')).toBeVisible();
  await expect(
    app.getText(
      `Signed on site · Today ${formatTime(signedAt, 'Europe/London')}`,
    ),
  ).toBeVisible();
});

test('a visit made offline survives a restart and reaches the server whole', async ({
  app,
  visit,
}) => {
  await app.signIn(visit.technician.user.email);
  await app.setOffline(true);
  await app.openTab('Scan');
  await app.scanCode(visit.lift.qrToken);
  await app.tapButton(/Routine.*Scheduled/);
  await app.tapButton(/^Start$/);
  await failFirstItemAndPassOthers(app);
  await addCameraAndLibraryPhotos(app);
  await app.signOnDevice();

  await app.restartApp();
  await app.getSyncBadge('8 waiting').waitFor();
  await app.setOffline(false);
  await app.getSyncBadge('Synced').waitFor();

  const { status, photos, signature } = await fetchJob(visit);
  expect(status).toBe('signed');
  expect(photos).toMatchObject([
    { width: 1536, height: 2048 },
    { width: 64, height: 48 },
  ]);
  const paths = [
    ...photos.map(({ id }) => `/photos/${id}`),
    `/signatures/${signature.id}/image`,
  ];
  expect(
    await Promise.all(paths.map((path) => getDownloadType(visit, path))),
  ).toEqual(['image/jpeg', 'image/jpeg', 'image/png']);
});

test('an all-pass job of N items takes N + 4 taps from Today to signed', async ({
  app,
  visit,
}) => {
  await app.signIn(visit.technician.user.email);
  app.tapCount = 0;

  await app.tapButton(/^Start/);
  for (const itemText of ITEM_TEXTS) await app.tapRadio(`Pass: ${itemText}`);
  await app.signOnDevice();

  expect(app.tapCount).toBe(ITEM_TEXTS.length + 4);
});

test('"Someone else signs" scrolls to the contacts each time', async ({
  app,
  visit,
}) => {
  await gradeVisit(visit);
  await app.signIn(visit.technician.user.email);
  await app.page.setViewportSize({ width: 360, height: 480 });
  await app.tapButton('Continue');
  await app.tapButton('Submit for sign-off');

  for (let count = 0; count < 2; count += 1) {
    await app.getHeading('Passenger Lift 2').scrollIntoViewIfNeeded();
    await app.tapButton('Sign here');
    await app.tapButton('Someone else signs');

    await expect(
      app.page.getByRole('radio', { name: 'Priya Nair' }),
    ).toBeInViewport({ ratio: 1 });
  }
});
