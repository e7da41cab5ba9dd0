import { getLocalDate } from '@/domain/dates';
import { waitForMail } from '@dev/testing/mail';
import { createEmptyFirm } from '@dev/testing/test-firm';

import { expect, test } from './support/fixtures';

const TECHNICIAN_EMAIL = 'first.technician@example.com';

/** Returns the code from the invitation's mail. */
async function inviteTechnician(app) {
  await app.openTab('Admin');
  await app.tapButton('Invite a technician');
  await app.fillField('E-mail', TECHNICIAN_EMAIL);
  await app.fillField('Name (optional)', 'Tom Okafor');
  await app.tapButton('Send invitation');
  await app.getText('E-mail sent').waitFor();
  await app.goBack();
  const mail = await waitForMail(app.apiUrl, {
    to: TECHNICIAN_EMAIL,
    subject: 'Northgate Lifts',
  });
  return mail.text.match(/\b[0-9A-Z]{4}-[0-9A-Z]{4}\b/)[0];
}

/** Ends on the new lift's screen. */
async function registerLift(app) {
  await app.tapButton('Buildings and contacts');
  await app.tapButton('Add a building');
  await app.fillField('Building name', 'Calder House');
  await app.fillField(/^Address/, '14 Canal Street, Leeds');
  await app.tapButton('Save building');
  await app.tapButton('Add a contact');
  await app.fillField('Name', 'Priya Nair');
  await app.fillField('E-mail', 'priya.nair@example.com');
  await app.tapButton('Save contact');
  await app.tapButton('Add a lift');
  await app.fillField('Lift name', 'Passenger Lift 1');
  await app.tapRadio('Traction');
  await app.tapButton('Save lift');
}

async function scheduleJob(app) {
  await app.tapButton('Add a job');
  await app.tapButton(/^Checklist:/);
  await app.tapRadio('Repair or call-out');
  await app.tapButton(/^Technician:/);
  await app.tapRadio('Tom Okafor');
  await app.pickDateTime(/^Date:/, getLocalDate(Date.now(), 'Europe/London'));
  await app.tapButton('Create job');
  await app.getHeading('Passenger Lift 1').waitFor();
}

async function completeVisit(app) {
  await app.tapButton('Start · 5 checks');
  for (let index = 0; index < 5; index += 1) {
    await app.page.getByRole('radio', { name: /^Pass/ }).nth(index).click();
  }
  await app.signOnDevice();
}

test('an empty firm reaches a closed job through the screens alone', async ({
  app: adminApp,
  secondApp: technicianApp,
}) => {
  await adminApp.signUp(await createEmptyFirm(adminApp.apiUrl));
  await technicianApp.signUp(await inviteTechnician(adminApp));
  await registerLift(adminApp);
  await scheduleJob(adminApp);
  await completeVisit(technicianApp);

  await adminApp.tapButton(/Signed$/);
  await adminApp.tapButton('Close job');
  await adminApp.tapButton('Confirm and close');

  await expect(adminApp.getText(/^Closed$/)).toBeVisible();
});
