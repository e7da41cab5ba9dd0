import { setClockOffset, setContactEmail } from '@dev/testing/link-steps';
import { extractLink, waitForMail } from '@dev/testing/mail';
import { SigningPage } from '@dev/testing/signing-page';
import {
  createVisit,
  DOORS_ITEM,
  type TestVisit,
} from '@dev/testing/test-firm';
import { gradeVisit, putResult } from '@dev/testing/visit-steps';

import type { ScreenDriver } from '../screen-driver';

const CONTACT_EMAIL = 'priya.nair@example.com';

async function sendFromApp(driver: ScreenDriver): Promise<void> {
  await driver.tapButton(/^(Send link|Resend)$/);
  await driver.confirmDialog('Send');
}

async function getMailedLink(driver: ScreenDriver): Promise<string> {
  await driver.getText('E-mail sent').waitFor();
  return extractLink(
    await waitForMail(driver.apiUrl, {
      to: CONTACT_EMAIL,
      subject: 'Please sign',
    }),
  );
}

async function captureSending(
  driver: ScreenDriver,
  visit: TestVisit,
): Promise<void> {
  await driver.tapButton('Continue');
  await driver.tapButton('Submit for sign-off');
  await driver.captureScreen('review');
  await driver.setOffline(true);
  await driver.captureScreen('review-offline');
  await driver.tapButton('Finish and send later');
  await driver.captureScreen('finish-dialog');
  await driver.confirmDialog('Finish');
  await driver.captureScreen('today-link-not-sent');
  await driver.tapButton(/Passenger Lift 2/);
  await driver.captureScreen('job-link-not-sent');
  await sendFromApp(driver);
  await driver.captureScreen('job-send-failed');

  await setContactEmail(visit, 'priya.nair@refused.example.com');
  await driver.setOffline(false);
  await driver.page.route(
    '**/sign-requests',
    async (route) => {
      await driver.captureScreen('job-sending');
      await route.continue();
    },
    { times: 1 },
  );
  await driver.tapButton('Try again');
  await driver.getText('E-mail failed').waitFor();
  await driver.captureScreen('job-mail-failed');

  await driver.tapButton('Resend');
  await driver.captureScreen('resend-dialog');
  await setContactEmail(visit, CONTACT_EMAIL);
  await driver.confirmDialog('Send');
  await driver.getText('E-mail sent').waitFor();
  await driver.scrollDown(180);
  await driver.captureScreen('job-link-sent');
  await driver.tapButton('Edit sheet');
  await driver.captureScreen('edit-dialog');
  await driver.confirmDialog('Cancel');
  await driver.tapButton('Sign here');
  await driver.captureScreen('signature');
  await driver.tapButton('Someone else signs');
  await driver.captureScreen('review-locked');
  await driver.goBack();
  await driver.goBack();
  await driver.captureScreen('today-awaiting');
  await driver.tapButton(/Passenger Lift 2/);
}

async function captureDecline(driver: ScreenDriver): Promise<void> {
  const form = new SigningPage(driver.page);
  const signingUrl = await getMailedLink(driver);
  await driver.page.goto(signingUrl);
  await driver.captureScreen('page-sheet');
  await form.clickButton('Approve');
  await driver.captureScreen('page-blank-signature');
  await form.fillDeclineReason('The doors still close on people at floor 4.');
  await driver.captureScreen('page-decline');
  await form.clickButton('Decline sheet');
  await driver.captureScreen('page-declined');
  await driver.page.goto(signingUrl);
  await driver.captureScreen('page-used');
  await driver.page.goto(`${driver.apiUrl}/sign/unknown`);
  await driver.captureScreen('page-unknown');

  await driver.page.goto('/');
  await driver.getButton('Declined by').waitFor();
  await driver.captureScreen('today-declined');
  await driver.tapButton('Declined by');
  await driver.captureScreen('job-declined');
}

async function captureExpiry(
  driver: ScreenDriver,
  visit: TestVisit,
): Promise<void> {
  await driver.tapButton('Submit for sign-off');
  await sendFromApp(driver);
  const signingUrl = await getMailedLink(driver);
  await driver.goBack();
  await driver.signOut();
  await setClockOffset(driver.apiUrl, 73);
  await driver.page.goto(signingUrl);
  await driver.captureScreen('page-expired');

  await driver.page.goto('/');
  await driver.signIn(visit.admin.user.email);
  await driver.page.goto(`/jobs/${visit.job.id}`);
  await driver.getText('The link has expired').waitFor();
  await driver.captureScreen('admin-link-expired');
}

async function captureApproval(
  driver: ScreenDriver,
  visit: TestVisit,
): Promise<void> {
  const form = new SigningPage(driver.page);
  await sendFromApp(driver);
  await driver.page.goto(await getMailedLink(driver));
  await form.fillSignature('Priya Nair');
  await driver.captureScreen('page-signature');
  await form.clickButton('Approve');
  await form.getHeading('Job sheet signed').waitFor();
  await driver.captureScreen('page-approved');
  await driver.page.goto(`/jobs/${visit.job.id}`);
  await driver.getText('Signed by link').waitFor();
  await driver.captureScreen('job-signed');
}

export async function captureScreens(driver: ScreenDriver): Promise<void> {
  const visit = await createVisit(driver.apiUrl);
  await gradeVisit(visit);
  await putResult(visit, DOORS_ITEM, {
    grade: 'fail',
    note: 'The light curtain misses its lowest beam.',
  });
  await driver.signIn(visit.technician.user.email);
  await captureSending(driver, visit);
  await captureDecline(driver);
  await captureExpiry(driver, visit);
  await captureApproval(driver, visit);
}
