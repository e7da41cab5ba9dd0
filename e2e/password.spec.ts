import { extractLink, waitForMail } from '@dev/testing/mail';
import { createFirm } from '@dev/testing/test-firm';

import { expect, test } from './support/fixtures';

const NEW_PASSWORD = 'correct horse battery';

test('a forgotten password is replaced through the mailed link', async ({
  app,
  context,
}) => {
  const { email } = (await createFirm(app.apiUrl)).admin.user;
  await app.tapButton('Forgot password?');
  await app.fillField('Your e-mail', email);
  await app.tapButton('Send reset link');
  const mail = await waitForMail(app.apiUrl, {
    to: email,
    subject: 'Reset your Sheave password',
  });

  const resetPage = await context.newPage();
  await resetPage.goto(extractLink(mail));
  await resetPage.getByLabel('New password').fill(NEW_PASSWORD);
  await resetPage.getByLabel('Repeat the password').fill(NEW_PASSWORD);
  await resetPage.getByRole('button', { name: 'Save password' }).click();
  await resetPage.getByRole('heading', { name: 'Password changed' }).waitFor();
  await resetPage.close();
  await app.tapButton('Back to sign-in');
  await app.signIn(email, NEW_PASSWORD);

  await expect(app.getText('No jobs today.')).toBeVisible();
});
