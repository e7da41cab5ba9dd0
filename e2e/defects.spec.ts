import { getJob } from '@/api/generated';
import {
  DEFECT_NOTE,
  fetchDefects,
  fetchLift,
} from '@dev/testing/defect-steps';
import { waitForMail } from '@dev/testing/mail';
import {
  ALARM_ITEM,
  BRAKE_ITEM,
  createJob,
  createTechnician,
  DOORS_ITEM,
} from '@dev/testing/test-firm';

import { expect, test } from './support/fixtures';

async function passOtherItemsAndSubmit(app) {
  await app.tapRadio(`Pass: ${DOORS_ITEM}`);
  await app.tapRadio(`Pass: ${BRAKE_ITEM}`);
  await app.tapButton('Submit for sign-off');
}

async function signSheet(app, expectedHeadline) {
  await app.tapButton('Sign here');
  await expect(app.getText(new RegExp(`^${expectedHeadline}$`))).toBeVisible();
  await app.drawSignature();
  await app.tapButton('Confirm');
  await app.tapButton('Back to Today');
}

async function reconnectApp(app) {
  await app.setOffline(false);
  await app.getSyncBadge('Synced').waitFor();
}

test('Defect lifecycle', async ({
  app,
  secondApp,
  thirdApp: adminApp,
  visit,
}) => {
  test.slow();
  const technician = await createTechnician(visit, 'Ewa Zielińska');

  await test.step('a technician fails an item offline', async () => {
    await app.signIn(visit.technician.user.email);
    await app.setOffline(true);
    await app.tapButton(/^Start/);
    await app.tapRadio(`Fail: ${ALARM_ITEM}`);
    await app.tapRadio(`Unsafe: ${ALARM_ITEM}`);
    await app.fillField(`Note: ${ALARM_ITEM}`, DEFECT_NOTE);
    await app.tapButton('Add photo');
    await app.tapButton('Take photo');
    await passOtherItemsAndSubmit(app);
    await app.tapRadio('Out of service');
    await signSheet(app, 'The lift is out of service');

    await app.openTab('Lifts');
    await app.tapButton(/Passenger Lift 2.*Out of service.*Unsafe defect/);
    await expect(app.getText(DEFECT_NOTE)).toBeVisible();
    expect(await fetchDefects(visit)).toEqual([]);
  });

  await test.step('the defect reaches the office on reconnecting', async () => {
    await app.goBack();
    await reconnectApp(app);

    const mail = await waitForMail(visit.apiUrl, {
      to: visit.admin.user.email,
      subject: /out of service/i,
    });
    expect(mail.text).toContain(DEFECT_NOTE);
  });

  await test.step('a second technician continues it offline', async () => {
    await createJob({ ...visit, technician });
    await secondApp.signIn(technician.user.email);
    await secondApp.setOffline(true);
    await secondApp.tapButton(/^Start/);
    await expect(secondApp.getText(/^Also failed on/)).toBeVisible();
    await secondApp.tapRadio(`Fail: ${ALARM_ITEM}`);
    await secondApp.fillField(`Note: ${ALARM_ITEM}`, 'It needs a new bell.');
    await passOtherItemsAndSubmit(secondApp);
    await secondApp.tapRadio('Out of service');
    await signSheet(secondApp, 'The lift is out of service');
    await reconnectApp(secondApp);

    expect(await fetchDefects(visit)).toMatchObject([
      { severity: 'unsafe', findingCount: 2 },
    ]);
  });

  await test.step('an admin creates and assigns a repair job', async () => {
    await adminApp.signIn(visit.admin.user.email);
    await adminApp.openTab('Admin');
    await adminApp.tapButton('1 unsafe defect');
    await adminApp.tapButton('It needs a new bell.');
    await adminApp.tapButton('Create repair job');
    await adminApp.tapButton('Assign technician');
    await adminApp.tapButton(/^Technician:/);
    await adminApp.tapRadio(/Ewa/);
    await adminApp.tapButton('Save job');

    await expect(adminApp.getButton('Reassign or reschedule')).toBeVisible();
  });

  await test.step('the repair job fixes it offline', async () => {
    const [{ repairJob }] = await fetchDefects(visit);
    const { template } = await getJob({
      client: technician.client,
      path: { id: repairJob.id },
    });
    await secondApp.tapRadio('Open · 1');
    await secondApp.tapButton(/Calder House · Repair/);
    await expect(secondApp.getText('It needs a new bell.')).toHaveCount(1);
    await expect(
      secondApp.getButton('Defect photo 1 of 1').locator('img'),
    ).not.toHaveJSProperty('naturalWidth', 0);

    await secondApp.setOffline(true);
    await secondApp.tapButton(/^Start$/);
    for (const { text } of template.items)
      await secondApp.tapRadio(`Pass: ${text}`);
    await secondApp.tapCheckbox(`I fixed this defect: ${ALARM_ITEM}`);
    await secondApp.tapButton('Submit for sign-off');
    await expect(secondApp.getHeading('Fixed on this visit')).toBeVisible();
    await secondApp.tapRadio(/^In service/);
    await signSheet(secondApp, 'The lift is in service');
    await reconnectApp(secondApp);
  });

  await test.step('the defect is resolved and the lift is in service', async () => {
    await adminApp.goBack();

    await expect(
      adminApp.getButton(/Fixed today.*Ewa Zielińska · Job 1003/),
    ).toBeVisible();
    expect(await fetchLift(visit)).toMatchObject({
      outOfServiceAt: null,
      hasUnsafeDefect: false,
    });
    await expect(app.getButton(/Passenger Lift 2/)).not.toContainText(
      /Out of service|Unsafe defect/,
    );
  });
});
