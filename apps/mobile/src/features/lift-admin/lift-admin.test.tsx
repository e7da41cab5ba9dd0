import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  createBuilding,
  createLift,
  getLift,
  importLifts,
  listLifts,
  updateLift,
} from '@/api/generated';
import { serializeMultipart } from '@/api/multipart';
import {
  createFirm,
  createVisit,
  type TestVisit,
} from '@dev/testing/test-firm';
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

async function pressCheckbox(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('checkbox', { name }));
}

async function printLiftNames() {
  const { printHtml } = phone.services.documents;
  await pressButton('Print');
  await waitFor(() => expect(printHtml).toHaveBeenCalled());
  return printHtml.mock.lastCall[0].match(/(?<=class="lift">)[^<]+/g);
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
    await pressButton('Suspend lift');
    await confirmDialog('Suspend');
    await screen.findByRole('button', { name: 'Resume lift', busy: false });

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

  test('shares the label as a PDF while offline', async () => {
    phone.network.setOnline(false);
    await pressButton('Show label');

    await pressButton('Share PDF');

    await waitFor(() =>
      expect(phone.services.documents.sharePdf).toHaveBeenCalledWith(
        expect.stringContaining('Passenger Lift 2'),
        expect.stringMatching(/^label-\w{4}-\w{4}\.pdf$/),
      ),
    );
  });

  test('is told when the label cannot be printed', async () => {
    phone.services.documents.printHtml.mockRejectedValue(
      new Error('disk is full'),
    );
    await pressButton('Show label');

    await pressButton('Print');

    expect(
      await screen.findByText("Couldn't make the PDF. Try again."),
    ).toBeVisible();
  });
});

describe('with lifts in two buildings', () => {
  let buildingId: string;

  beforeEach(async () => {
    const { client } = visit.admin;
    ({ id: buildingId } = await createBuilding({
      client,
      body: { name: 'Abbey Mill', addressText: '2 Mill Lane' },
    }));
    await createLift({
      client,
      body: {
        buildingId,
        name: 'Service 10',
        type: 'goods',
        nextDueAt: '2020-01-01',
      },
    });
    await createLift({
      client,
      body: { buildingId, name: 'Service 9', type: 'goods' },
    });
  });

  test('a deleted lift leaves the registry', async () => {
    await launchSignedIn(visit.admin, '/lifts');
    await pressButton(/Service 9/);

    await pressButton('Delete lift');
    await confirmDialog('Delete');

    await screen.findByText('Service 10');
    await waitFor(() =>
      expect(screen.queryByText('Service 9')).not.toBeOnTheScreen(),
    );
  });

  test("a label sheet opened from a building holds that building's lifts", async () => {
    phone = await launchSignedIn(visit.admin, `/admin/buildings/${buildingId}`);

    await pressButton('Print labels');

    expect(await printLiftNames()).toEqual(['Service 9', 'Service 10']);
  });

  describe('a label sheet', () => {
    beforeEach(async () => {
      phone = await launchSignedIn(visit.admin, '/admin/lifts/labels');
    });

    test('of all lifts is ordered by building', async () => {
      await pressCheckbox('All 3 lifts listed');

      expect(await printLiftNames()).toEqual([
        'Service 9',
        'Service 10',
        'Passenger Lift 2',
      ]);
    });

    test('leaves out a deselected building', async () => {
      await pressCheckbox('All 3 lifts listed');

      await pressCheckbox('All 2 in Abbey Mill');

      expect(await printLiftNames()).toEqual(['Passenger Lift 2']);
    });

    test('keeps its selection when the filter changes', async () => {
      await pressCheckbox(/Passenger Lift 2/);

      await pressRadio('Overdue');
      await pressCheckbox(/Service/);

      expect(await printLiftNames()).toEqual([
        'Service 10',
        'Passenger Lift 2',
      ]);
    });
  });
});

test('the second PDF of 801 labels holds the last one', async () => {
  const rows = Array.from(
    { length: 800 },
    (_, index) => `Lift ${index},Abbey Mill,2 Mill Lane,Goods\n`,
  );
  await importLifts({
    client: visit.admin.client,
    bodySerializer: serializeMultipart,
    body: { file: new Blob(['Lift,Building,Address,Type\n', ...rows]) },
  });
  phone = await launchSignedIn(visit.admin, '/admin/lifts/labels');
  await pressCheckbox('All 801 lifts listed');

  await pressRadio('Part 2');

  expect(await printLiftNames()).toEqual(['Passenger Lift 2']);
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
