import { screen } from '@testing-library/react-native';

import { updateLift, updateUser } from '@/api/generated';
import { createFirm, createJob, createVisit } from '@dev/testing/test-firm';
import { launchSignedIn, openTab, pressButton } from '@tests/render-app';
import { API_URL } from '@tests/test-phone';

test('a technician has no Admin tab', async () => {
  const visit = await createVisit(API_URL);
  await launchSignedIn(visit.technician);

  expect(screen.queryByLabelText('Admin')).toBeNull();
});

test('the Admin tab appears when a technician is promoted', async () => {
  const { admin, technician } = await createVisit(API_URL);
  await launchSignedIn(technician);

  await updateUser({
    client: admin.client,
    path: { id: technician.user.uid },
    body: { role: 'admin' },
  });

  expect(await screen.findByLabelText('Admin')).toBeVisible();
});

test('a compliance figure opens the lifts with that status', async () => {
  const { admin, lift } = await createVisit(API_URL);
  await updateLift({
    client: admin.client,
    path: { id: lift.id },
    body: { nextDueAt: '2020-01-01' },
  });
  await launchSignedIn(admin, '/admin');

  await pressButton('Overdue: 1');

  expect(await screen.findByRole('radio', { name: 'Overdue' })).toBeChecked();
});

test('a row of Needs you opens its jobs', async () => {
  const visit = await createVisit(API_URL);
  await createJob(visit, { type: 'repair', assigneeUid: null });
  await launchSignedIn(visit.admin, '/admin');

  await pressButton(/1 job with no technician/);

  expect(await screen.findByText(/Repair/)).toBeVisible();
});

test('with no connection the Manage list stays beside the error', async () => {
  const visit = await createVisit(API_URL);
  const phone = await launchSignedIn(visit.admin);
  phone.network.setOnline(false);

  await openTab('Admin');

  expect(await screen.findByText("Couldn't load this")).toBeVisible();
  expect(screen.getByText('Buildings and contacts')).toBeVisible();
});

test.each(['/admin', '/lifts'])(
  '%s leads a firm without lifts to the import',
  async (route) => {
    const { admin } = await createFirm(API_URL);
    await launchSignedIn(admin, route);

    await pressButton(/Import/);

    expect(
      await screen.findByText('Start from your spreadsheet'),
    ).toBeVisible();
  },
);
