import { screen, waitFor } from '@testing-library/react-native';

import { createBuilding, createLift } from '@/api/generated';
import {
  ALARM_ITEM,
  createFirm,
  createJob,
  createTechnician,
  createVisit,
} from '@dev/testing/test-firm';
import {
  closeVisit,
  gradeVisit,
  putResult,
  signVisit,
} from '@dev/testing/visit-steps';
import {
  fillField,
  findSyncBadge,
  launchApp,
  launchSignedIn,
  pressButton,
  pressRadio,
} from '@tests/render-app';
import { hangRequest } from '@tests/test-network';
import { API_URL } from '@tests/test-phone';

async function waitUntilHistoriesAreStored(phone, expectedCount) {
  const [connection] = phone.services.databases.connections.values();
  const query =
    "SELECT count(*) FROM query_cache WHERE key LIKE '%lift-history%'";
  await waitFor(() =>
    expect(connection.exec(query)[0].values).toEqual([[expectedCount]]),
  );
}

function listLiftNames() {
  return screen
    .getAllByText(/Lift \d+$/)
    .map((element) => element.props.children);
}

test('an empty registry says so', async () => {
  await launchSignedIn((await createFirm(API_URL)).admin, '/lifts');

  expect(await screen.findByText('No lifts registered yet.')).toBeVisible();
});

describe('the registry', () => {
  beforeEach(async () => {
    const { admin, technician } = await createVisit(API_URL);
    const { client } = admin;
    const { id: buildingId } = await createBuilding({
      client,
      body: { name: 'Tanner Wharf', addressText: '31 Dock Street' },
    });
    await createLift({
      client,
      body: {
        buildingId,
        name: 'Lift 10',
        type: 'goods',
        nextDueAt: '2020-01-01',
      },
    });
    await createLift({
      client,
      body: { buildingId, name: 'Lift 9', type: 'goods' },
    });
    await launchSignedIn(technician, '/lifts');
  });

  test('is ordered by building, then by lift number', async () => {
    await waitFor(() =>
      expect(listLiftNames()).toEqual([
        'Passenger Lift 2',
        'Lift 9',
        'Lift 10',
      ]),
    );
  });

  test('is searched by building', async () => {
    await fillField('Search by lift or building', 'calder');

    await waitFor(() => expect(listLiftNames()).toEqual(['Passenger Lift 2']));
  });

  test('is filtered by compliance status', async () => {
    await pressRadio('Overdue');

    await waitFor(() => expect(listLiftNames()).toEqual(['Lift 10']));
  });
});

describe("a lift's history", () => {
  const FAILED_ITEM_TEXT = 'Failed: Alarm works · Silent';
  let visit, liftPath;

  beforeEach(async () => {
    visit = await createVisit(API_URL);
    liftPath = `/lifts/${visit.lift.id}`;
    await gradeVisit(visit);
    await putResult(visit, ALARM_ITEM, { grade: 'fail', note: 'Silent' });
    await signVisit(visit);
    await closeVisit(visit);
  });

  test('shows failed items to another technician, who cannot open the job', async () => {
    await launchSignedIn(
      await createTechnician(visit, 'Ewa Zielińska'),
      liftPath,
    );

    expect(await screen.findByText(FAILED_ITEM_TEXT)).toBeVisible();
    expect(
      screen.queryByRole('button', { name: /Routine · Tom Okafor/ }),
    ).toBeNull();
  });

  test('opens the closed job for its assignee', async () => {
    await launchSignedIn(visit.technician, liftPath);

    await pressButton(/Routine · Tom Okafor/);

    expect(await screen.findByText('Closed')).toBeVisible();
  });

  test('is available offline for a lift with a job today', async () => {
    await createJob(visit);
    const phone = await launchSignedIn(visit.technician);
    await waitUntilHistoriesAreStored(phone, 1);
    phone.network.setOnline(false);

    await launchApp(phone, liftPath);

    expect(await screen.findByText(FAILED_ITEM_TEXT)).toBeVisible();
  });

  test('is refreshed for one lift at a time after a restart', async () => {
    const secondLift = await createLift({
      client: visit.admin.client,
      body: { buildingId: visit.lift.buildingId, name: 'Lift 3', type: 'MRL' },
    });
    await createJob(visit);
    await createJob(visit, { liftId: secondLift.id });
    const phone = await launchSignedIn(visit.technician);
    await waitUntilHistoriesAreStored(phone, 2);
    const historyFault = jest.fn(hangRequest);
    phone.network.injectFault('GET /lifts/', historyFault, 2);

    await launchApp(phone);
    await waitFor(() => expect(historyFault).toHaveBeenCalled());
    await findSyncBadge('Synced');

    expect(historyFault).toHaveBeenCalledTimes(1);
  });
});
