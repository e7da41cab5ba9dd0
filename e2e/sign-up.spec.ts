import { listUsers } from '@/api/generated';
import { createFirm, inviteUser } from '@dev/testing/test-firm';

import { expect, test } from './support/fixtures';

test('Acceptance 1: an invitation creates one account with the invited role', async ({
  app,
}) => {
  const firm = await createFirm(app.apiUrl);
  const code = await inviteUser(firm, 'Maya Brooks', 'admin');

  await app.signUp(code);

  await expect(app.getText('No jobs today.')).toBeVisible();
  const users = await listUsers({
    client: firm.admin.client,
    query: { search: 'Maya' },
  });
  expect(users.items).toMatchObject([{ role: 'admin' }]);

  await app.signOut();
  await app.signUp(code);

  await expect(
    app.getText('Invitation invalid – ask your company.'),
  ).toBeVisible();
});
