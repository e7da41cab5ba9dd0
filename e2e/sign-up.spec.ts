import { listUsers } from '@/api/generated';
import { createFirm, inviteUser, TEST_PASSWORD } from '@dev/testing/test-firm';

import { expect, test } from './support/fixtures';

async function signUp(app, code) {
  await app.tapButton('I have an invite code');
  await app.fillField('Invite code', code);
  await app.fillField('Choose a password', TEST_PASSWORD);
  await app.tapButton('Create account');
}

test('Acceptance 1: an invitation creates one account with the invited role', async ({
  app,
}) => {
  const firm = await createFirm(app.apiUrl);
  const code = await inviteUser(firm, 'Maya Brooks', 'admin');

  await signUp(app, code);

  await expect(app.getText('No jobs today.')).toBeVisible();
  const users = await listUsers({
    client: firm.admin.client,
    query: { search: 'Maya' },
  });
  expect(users.items).toMatchObject([{ role: 'admin' }]);

  await app.openTab('More');
  await app.tapButton('Sign out');
  await app.confirmDialog('Sign out');
  await signUp(app, code);

  await expect(
    app.getText('Invitation invalid – ask your company.'),
  ).toBeVisible();
});
