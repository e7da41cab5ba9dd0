import { setClockOffset, setContactEmail } from '@dev/testing/link-steps';
import { extractLink, waitForMail } from '@dev/testing/mail';
import { SigningPage } from '@dev/testing/signing-page';
import { fetchJob } from '@dev/testing/test-firm';
import { gradeVisit } from '@dev/testing/visit-steps';

import { expect, test } from './support/fixtures';

const DECLINE_REASON = 'The alarm was not tested.';

async function sendLinkFromApp(app, visit) {
  await gradeVisit(visit);
  await app.signIn(visit.technician.user.email);
  await app.tapButton('Continue');
  await app.tapButton('Submit for sign-off');
  await app.tapButton('Send link');
  await app.confirmDialog('Send');
  await app.getHeading('Signing link').waitFor();
}

async function openMailedLink(app, email) {
  const mail = await waitForMail(app.apiUrl, {
    to: email,
    subject: 'Please sign',
  });
  const page = await app.page.context().newPage();
  await page.goto(extractLink(mail));
  return new SigningPage(page);
}

test.afterEach(({ urls }) => setClockOffset(urls.apiUrl, 0));

test('an approval by link signs the job on the open screen', async ({
  app,
  visit,
}) => {
  const email = await setContactEmail(visit);
  await sendLinkFromApp(app, visit);
  const form = await openMailedLink(app, email);

  await form.fillSignature('Sam Hirst');
  await form.clickButton('Approve');

  await expect(app.getText('Signed by link')).toBeVisible();
  await expect(app.getText('Sam Hirst')).toBeVisible();
  expect((await fetchJob(visit)).status).toBe('signed');
});

test('Acceptance 8: a declined link returns the job to in progress and shows the reason', async ({
  app,
  visit,
}) => {
  const email = await setContactEmail(visit);
  await sendLinkFromApp(app, visit);
  const form = await openMailedLink(app, email);

  await form.fillDeclineReason(DECLINE_REASON);
  await form.clickButton('Decline sheet');

  await expect(app.getText(DECLINE_REASON)).toBeVisible();
  await expect(app.getText('In progress')).toBeVisible();
  await app.goBack();
  await expect(app.getButton('Declined by Priya Nair')).toContainText(
    DECLINE_REASON,
  );
});

test('Acceptance 9: a 73-hour-old link shows the expired page and leaves the job unchanged', async ({
  app,
  visit,
}) => {
  const email = await setContactEmail(visit);
  await sendLinkFromApp(app, visit);
  const originalJob = await fetchJob(visit);
  await setClockOffset(visit.apiUrl, 73);

  const form = await openMailedLink(app, email);

  await expect(form.getHeading('This link has expired')).toBeVisible();
  expect(await fetchJob(visit)).toEqual({
    ...originalJob,
    // The scheduled clean-up may have marked the request as expired.
    signRequest: expect.objectContaining({ id: originalJob.signRequest.id }),
  });
});

test('a mail that the SMTP server refuses is shown and can be resent', async ({
  app,
  visit,
}) => {
  await setContactEmail(visit, 'priya@refused.example.com');
  await sendLinkFromApp(app, visit);
  await expect(app.getText('The e-mail could not be sent')).toBeVisible();
  const email = await setContactEmail(visit);

  await app.tapButton('Resend');
  await app.confirmDialog('Send');

  await expect(app.getText('E-mail sent')).toBeVisible();
  await expect((await openMailedLink(app, email)).pad).toBeVisible();
});
