import { screen, waitFor } from '@testing-library/react-native';

import { createLift, getLift, listLifts, updateLift } from '@/api/generated';
import { createVisit, type TestVisit } from '@dev/testing/test-firm';
import {
  confirmDialog,
  fillField,
  launchSignedIn,
  pickDateTime,
  pressButton,
  pressRadio,
} from '@tests/render-app';
import { loseRequest, loseResponse } from '@tests/test-network';
import { API_URL, type TestPhone } from '@tests/test-phone';

let visit: TestVisit;
let phone: TestPhone;

beforeEach(async () => {
  visit = await createVisit(API_URL);
});

function blockPulls() {
  phone.network.injectFault('GET /sync', loseRequest, Infinity);
}

async function fetchLifts(search: string) {
  return (await listLifts({ client: visit.admin.client, query: { search } }))
    .items;
}

describe('a new lift', () => {
  beforeEach(async () => {
    phone = await launchSignedIn(
      visit.admin,
      `/admin/lifts/new?buildingId=${visit.lift.buildingId}`,
    );
    await fillField('Lift name', 'Bin Hoist');
    await pressRadio('Goods');
  });

  test('is saved with every field', async () => {
    await fillField('Manufacturer', 'Otis');
    await fillField('Floors served', '4');
    await fillField('Registration number', 'HA-1042');
    await pickDateTime(/^Last inspection/, '2026-03-01');
    await pickDateTime(/^Next due/, '2026-09-01');
    await pickDateTime(/^Certificate expiry/, '2027-03-01');

    await pressButton('Save lift');

    await screen.findByRole('heading', { name: 'Bin Hoist' });
    expect(await fetchLifts('Hoist')).toMatchObject([
      {
        type: 'goods',
        manufacturer: 'Otis',
        floorsServed: 4,
        registrationNumber: 'HA-1042',
        lastInspectionAt: '2026-03-01',
        nextDueAt: '2026-09-01',
        certificateExpiresAt: '2027-03-01',
      },
    ]);
  });

  test('opens before any pull brings it', async () => {
    blockPulls();

    await pressButton('Save lift');

    expect(
      await screen.findByRole('heading', { name: 'Bin Hoist' }),
    ).toBeVisible();
  });

  test('is saved once, with the latest input, after a lost response', async () => {
    phone.network.injectFault('POST /lifts', loseResponse);
    await pressButton('Save lift');
    await screen.findByText(/Can't reach the server/);
    await fillField('Lift name', 'Refuse Hoist');

    await pressButton('Save lift');

    await screen.findByRole('heading', { name: 'Refuse Hoist' });
    expect(await fetchLifts('Hoist')).toMatchObject([{ name: 'Refuse Hoist' }]);
  });

  test('keeps its input while its building is created', async () => {
    await pressButton(/^Building:/);
    await pressButton('Add a building');
    await fillField('Building name', 'Tanner Wharf');
    await fillField('Address', '31 Dock Street');
    await pressButton('Save building');
    await screen.findByRole('button', { name: 'Building: Tanner Wharf' });

    await pressButton('Save lift');

    await screen.findByRole('heading', { name: 'Bin Hoist' });
    expect(await fetchLifts('Tanner')).toMatchObject([{ name: 'Bin Hoist' }]);
  });
});

test('an empty lift form names each required field', async () => {
  await launchSignedIn(visit.admin, '/admin/lifts/new');

  await pressButton('Save lift');

  const errors = await screen.findAllByRole('alert');
  expect(errors.map((error) => error.props.children)).toEqual([
    'Choose the building.',
    "Enter the lift's name.",
    'Choose the type of lift.',
  ]);
});

test('a technician has no admin actions on Lift detail', async () => {
  await launchSignedIn(visit.technician, `/lifts/${visit.lift.id}`);

  await screen.findByRole('heading', { name: 'Passenger Lift 2' });
  expect(
    screen.queryByRole('button', { name: /Edit|label|Suspend|Delete/ }),
  ).not.toBeOnTheScreen();
});

describe('an admin on Lift detail', () => {
  beforeEach(async () => {
    phone = await launchSignedIn(visit.admin, `/lifts/${visit.lift.id}`);
    await screen.findByRole('heading', { name: 'Passenger Lift 2' });
  });

  test('sees an edit before any pull brings it', async () => {
    blockPulls();
    await pressButton('Edit lift');
    await fillField('Floors served', '12');

    await pressButton('Save lift');

    expect(await screen.findByLabelText('Floors: 12')).toBeVisible();
  });

  test('keeps a field that someone else changed during the edit', async () => {
    const request = { client: visit.admin.client, path: { id: visit.lift.id } };
    await pressButton('Edit lift');
    await fillField('Lift name', 'East Lift');
    await updateLift({ ...request, body: { nextDueAt: '2030-05-01' } });

    await pressButton('Save lift');

    await screen.findByText('East Lift saved');
    expect(await getLift(request)).toMatchObject({
      name: 'East Lift',
      nextDueAt: '2030-05-01',
    });
  });

  test('suspends the lift', async () => {
    await pressButton('Suspend lift');
    await confirmDialog('Suspend');

    expect(await screen.findByText(/^Suspended since/)).toBeVisible();
  });

  test('resumes a suspended lift', async () => {
    await updateLift({
      client: visit.admin.client,
      path: { id: visit.lift.id },
      body: { suspended: true },
    });

    await pressButton('Resume lift');

    expect(await screen.findByText(/^Compliant/)).toBeVisible();
  });

  test('is told why a lift with an open job cannot be deleted', async () => {
    await pressButton('Delete lift');
    await confirmDialog('Delete');

    expect(
      await screen.findByText(
        'Passenger Lift 2 has 1 open job. Close or delete its jobs first.',
      ),
    ).toBeVisible();
  });
});

describe('a deleted lift', () => {
  beforeEach(async () => {
    await createLift({
      client: visit.admin.client,
      body: {
        buildingId: visit.lift.buildingId,
        name: 'Bin Hoist',
        type: 'goods',
      },
    });
    phone = await launchSignedIn(visit.admin, '/lifts');
    await pressButton(/Bin Hoist/);
    await pressButton('Delete lift');
  });

  test('leaves the registry before any pull removes it', async () => {
    blockPulls();

    await confirmDialog('Delete');

    await screen.findByText('Passenger Lift 2');
    await waitFor(() =>
      expect(screen.queryByText('Bin Hoist')).not.toBeOnTheScreen(),
    );
  });

  test('closes its screen even if a pull removes it before the response', async () => {
    let releaseResponse;
    const releaseSignal = new Promise((resolve) => (releaseResponse = resolve));
    phone.network.injectFault('DELETE /lifts', async (request) => {
      const response = await fetch(request);
      await releaseSignal;
      return response;
    });
    await confirmDialog('Delete');
    await screen.findByText('Not found');

    releaseResponse();

    expect(await screen.findByText('Passenger Lift 2')).toBeVisible();
  });
});
