import { screen, waitFor } from '@testing-library/react-native';

import { logIn, logOut, updateUser } from '@/api/generated';
import {
  createFirm,
  createTechnician,
  createVisit,
  fetchJob,
  inviteUser,
  TEST_PASSWORD,
} from '@dev/testing/test-firm';
import {
  confirmDialog,
  fillField,
  findSyncBadge,
  launchApp,
  launchSignedIn,
  openTab,
  pressButton,
  pressRadio,
} from '@tests/render-app';
import { API_URL, createTestPhone } from '@tests/test-phone';

async function signIn(email, password = TEST_PASSWORD) {
  await fillField('E-mail', email);
  await fillField('Password', password);
  await pressButton('Sign in');
}

async function signUp(code) {
  await pressButton('I have an invite code');
  await fillField('Invite code', code);
  await fillField('Choose a password', TEST_PASSWORD);
  await pressButton('Create account');
}

async function signOut() {
  await openTab('More');
  await pressButton('Sign out');
  await confirmDialog('Sign out');
}

/** Queues one change, and leaves the phone offline on Today. */
async function startJobOffline(visit) {
  const phone = await launchSignedIn(visit.technician);
  phone.network.setOnline(false);
  await pressButton(/^Start/);
  await pressButton('Back');
  return phone;
}

test('a valid invite code opens Today', async () => {
  const code = await inviteUser(await createFirm(API_URL), 'Maya Brooks');
  await launchApp();

  await signUp(code);

  expect(await screen.findByText('No jobs today.')).toBeVisible();
});

test('an unknown invite code is refused', async () => {
  await launchApp();

  await signUp('AAAA-AAAA');

  expect(
    await screen.findByText('Invitation invalid – ask your company.'),
  ).toBeVisible();
});

test('a wrong password is refused', async () => {
  const { admin } = await createFirm(API_URL);
  await launchApp();

  await signIn(admin.user.email, 'incorrect');

  expect(
    await screen.findByText('The e-mail or password is not right.'),
  ).toBeVisible();
});

test('an unreachable server blocks sign-in and keeps the input', async () => {
  const phone = await launchApp();
  phone.network.setOnline(false);

  await signIn('tom@example.com');

  expect(await screen.findByText(/Can't reach the server/)).toBeVisible();
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('tom@example.com');
});

test('a credential that cannot be read does not sign the user out', async () => {
  const phone = await launchSignedIn((await createFirm(API_URL)).admin);
  phone.services.credentials.readCredential.mockRejectedValueOnce(
    new Error('keychain is locked'),
  );
  await launchApp(phone);

  await pressButton('Retry');

  expect(await screen.findByText('No jobs today.')).toBeVisible();
});

test('queued work is sent after the session expires and the user signs in again', async () => {
  const visit = await createVisit(API_URL);
  const phone = await startJobOffline(visit);
  await logOut({ client: visit.technician.client });
  phone.network.setOnline(true);

  await signIn(visit.technician.user.email);
  await findSyncBadge('Synced');

  expect((await fetchJob(visit)).status).toBe('in_progress');
});

test('deactivation forces a sign-out', async () => {
  const { admin, technician } = await createVisit(API_URL);
  await launchSignedIn(technician);

  await updateUser({
    client: admin.client,
    path: { id: technician.user.uid },
    body: { active: false },
  });

  expect(
    await screen.findByText('Your account is deactivated. Ask your company.'),
  ).toBeVisible();
});

test('a revoked session leads to sign-in without a tap', async () => {
  const { admin } = await createFirm(API_URL);
  await launchSignedIn(admin);

  await logOut({ client: admin.client });

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeVisible();
});

test('sign-out closes the live connection', async () => {
  const phone = createTestPhone();
  const createWebSocket = jest.spyOn(phone.services, 'createWebSocket');
  await launchSignedIn((await createFirm(API_URL)).admin, '/', phone);
  const closeSocket = jest.spyOn(
    createWebSocket.mock.results.at(-1).value,
    'close',
  );

  await signOut();

  // `ws` passes a close code when it is the server that closes the socket.
  await waitFor(() => expect(closeSocket).toHaveBeenCalledWith());
});

test('sign-out deletes the local data when nothing is unsent', async () => {
  const phone = await launchSignedIn((await createFirm(API_URL)).admin);

  await signOut();

  await waitFor(() =>
    expect(phone.services.databases.connections.size).toBe(0),
  );
});

describe('after a sign-out with queued work', () => {
  let visit;

  beforeEach(async () => {
    visit = await createVisit(API_URL);
    const phone = await startJobOffline(visit);
    await signOut();
    await screen.findByLabelText('E-mail');
    phone.network.setOnline(true);
  });

  test('another user neither sees nor sends it', async () => {
    await signIn((await createTechnician(visit, 'Ewa Zielińska')).user.email);
    await findSyncBadge('Synced');

    expect(screen.getByText('No jobs today.')).toBeVisible();
    expect((await fetchJob(visit)).status).toBe('scheduled');
  });

  test("it is sent at its author's next sign-in", async () => {
    await signIn(visit.technician.user.email);
    await findSyncBadge('Synced');

    expect((await fetchJob(visit)).status).toBe('in_progress');
  });
});

test('"Forgot password?" starts with the address typed on Sign-in', async () => {
  await launchApp();
  await fillField('E-mail', 'tom+lifts@example.com');

  await pressButton('Forgot password?');

  expect(await screen.findByLabelText('Your e-mail')).toHaveDisplayValue(
    'tom+lifts@example.com',
  );
});

test('a reset request does not reveal that an address is unknown', async () => {
  await launchApp();
  await pressButton('Forgot password?');
  await fillField('Your e-mail', 'unknown@example.com');

  await pressButton('Send reset link');

  expect(
    await screen.findByText(/If unknown@example.com has an account/),
  ).toBeVisible();
});

describe('changing the password', () => {
  const NEW_PASSWORD = 'correct horse battery';
  let admin;

  beforeEach(async () => {
    ({ admin } = await createFirm(API_URL));
    await launchSignedIn(admin, '/profile');
    await pressButton('Change password');
  });

  async function submitPasswords(currentPassword, confirmation) {
    await fillField('Current password', currentPassword);
    await fillField('New password', NEW_PASSWORD);
    await fillField('Repeat the password', confirmation);
    await pressButton('Save password');
  }

  test('the new password signs in', async () => {
    await submitPasswords(TEST_PASSWORD, NEW_PASSWORD);
    await screen.findByText('Password changed');

    const { user } = await logIn({
      client: admin.client,
      body: { email: admin.user.email, password: NEW_PASSWORD },
    });

    expect(user.uid).toBe(admin.user.uid);
  });

  test('a wrong current password is refused', async () => {
    await submitPasswords('incorrect', NEW_PASSWORD);

    expect(
      await screen.findByText('Your current password is not right.'),
    ).toBeVisible();
  });

  test('a confirmation that differs is refused', async () => {
    await submitPasswords(TEST_PASSWORD, 'correct horse');

    expect(
      await screen.findByText('The two passwords are not the same.'),
    ).toBeVisible();
  });
});

test("choosing a theme applies it to the system's dialogs", async () => {
  const { admin } = await createFirm(API_URL);
  const { services } = await launchSignedIn(admin, '/more');

  await pressRadio('Dark');

  await waitFor(() =>
    expect(services.setNativeColorScheme).toHaveBeenLastCalledWith('dark'),
  );
});
