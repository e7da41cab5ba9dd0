import { screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

import {
  getUser,
  listInvitations,
  resendInvitation,
  signUp,
  updateUser,
} from '@/api/generated';
import {
  createFirm,
  createJob,
  createVisit,
  inviteUser,
  TEST_PASSWORD,
} from '@dev/testing/test-firm';
import {
  confirmDialog,
  fillField,
  launchSignedIn,
  pressButton,
  pressRadio,
} from '@tests/render-app';
import { loseResponse } from '@tests/test-network';
import { API_URL } from '@tests/test-phone';

const CODE_PATTERN = /^\w{4}-\w{4}$/;

describe('invitations', () => {
  let firm;
  let client;
  let phone;

  beforeEach(async () => {
    firm = await createFirm(API_URL);
    client = firm.admin.client;
    phone = await launchSignedIn(firm.admin, '/admin/users');
  });

  async function sendInvitation(email = `${randomUUID()}@example.com`) {
    await pressButton('Invite someone');
    await fillField('E-mail', email);
    await fillField('Name (optional)', 'Maya Brooks');
    await pressButton('Send invitation');
  }

  async function findCode() {
    return (await screen.findByText(CODE_PATTERN)).props.children;
  }

  function redeemCode(code) {
    return signUp({ client, body: { code, password: TEST_PASSWORD } });
  }

  test('the displayed code creates a technician with the entered name', async () => {
    await sendInvitation();

    const { user } = await redeemCode(await findCode());

    expect(user).toMatchObject({
      displayName: 'Maya Brooks',
      role: 'technician',
    });
  });

  test('the shared text holds the code', async () => {
    await sendInvitation();

    await pressButton('Share code');

    expect(phone.services.documents.shareText).toHaveBeenCalledWith(
      expect.stringContaining(await findCode()),
    );
  });

  test('a refused e-mail shows as failed', async () => {
    await sendInvitation('maya@refused.example.com');

    expect(await screen.findByText('E-mail failed')).toBeVisible();
  });

  test('a retry after a lost response keeps the first invitation', async () => {
    phone.network.injectFault('POST /invitations', loseResponse);
    await sendInvitation();
    await screen.findByText(/Can't reach the server/);
    const [{ id }] = (await listInvitations({ client })).items;

    await pressButton('Send invitation');
    await findCode();

    expect((await listInvitations({ client })).items).toMatchObject([{ id }]);
  });

  test('resending an earlier invitation shows a code that works', async () => {
    await inviteUser(firm, 'Ewa Zielińska');
    await pressRadio('Invitations (1)');
    await pressButton(/Ewa Zielińska/);

    await pressButton('Resend invitation');
    await confirmDialog('Resend');

    const { user } = await redeemCode(await findCode());
    expect(user.displayName).toBe('Ewa Zielińska');
  });

  test('a code is hidden once another phone replaces it', async () => {
    await sendInvitation();
    await findCode();
    const [{ id }] = (await listInvitations({ client })).items;

    await resendInvitation({ client, path: { id } });

    await screen.findByText(/A code is shown only when it is created/);
    expect(screen.queryByText(CODE_PATTERN)).toBeNull();
  });

  test('a revoked code no longer works', async () => {
    await sendInvitation();
    const code = await findCode();

    await pressButton('Revoke invitation');
    await confirmDialog('Revoke');
    await screen.findByText('Invitation revoked');

    await expect(redeemCode(code)).rejects.toMatchObject({
      body: { message: 'Invitation invalid – ask your company.' },
    });
  });

  test('an open invitation shows that it was accepted', async () => {
    await sendInvitation();

    await redeemCode(await findCode());

    expect(await screen.findByText('Invitation accepted')).toBeVisible();
  });
});

describe('users', () => {
  let visit;

  beforeEach(async () => {
    visit = await createVisit(API_URL);
  });

  function openUser({ user }) {
    return launchSignedIn(visit.admin, `/admin/users/${user.uid}`);
  }

  function getTechnicianRequest() {
    return {
      client: visit.admin.client,
      path: { id: visit.technician.user.uid },
    };
  }

  test('a search without results says so', async () => {
    await launchSignedIn(visit.admin, '/admin/users');
    await screen.findByText('Tom Okafor');

    await fillField('Search by name or e-mail', 'Zoë');

    expect(await screen.findByText('No matches')).toBeVisible();
  });

  test("the job count opens the user's jobs", async () => {
    await openUser(visit.technician);

    await pressButton(/^1 job assigned/);

    expect(await screen.findByText(/Passenger Lift 2/)).toBeVisible();
  });

  test('a technician can be made an administrator', async () => {
    await openUser(visit.technician);

    await pressRadio(/^Administrator/);
    await confirmDialog('Change role');

    expect(
      await screen.findByRole('radio', {
        name: /^Administrator/,
        checked: true,
      }),
    ).toBeVisible();
  });

  test('the deactivation dialog counts the jobs that stay assigned', async () => {
    await createJob(visit);
    await openUser(visit.technician);

    await pressButton('Deactivate user');

    expect(await screen.findByText(/Their 2 jobs stay assigned/)).toBeVisible();
  });

  test('confirming the dialog deactivates the user', async () => {
    await openUser(visit.technician);

    await pressButton('Deactivate user');
    await confirmDialog('Deactivate');
    await screen.findByText('Deactivated');

    expect((await getUser(getTechnicianRequest())).active).toBe(false);
  });

  test('a deactivated user can be reactivated', async () => {
    await updateUser({ ...getTechnicianRequest(), body: { active: false } });
    await openUser(visit.technician);

    await pressButton('Reactivate user');

    expect(await screen.findByText('Active')).toBeVisible();
  });

  test('demoting the last administrator shows the reason for the refusal', async () => {
    await openUser(visit.admin);

    await pressRadio(/^Technician/);
    await confirmDialog('Change role');

    expect(
      await screen.findByText(/is the only active administrator/),
    ).toBeVisible();
  });
});
