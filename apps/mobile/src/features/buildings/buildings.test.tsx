import { screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

import { createBuilding } from '@/api/generated';
import { createVisit, type TestVisit } from '@dev/testing/test-firm';
import {
  confirmDialog,
  fillField,
  launchSignedIn,
  pressButton,
} from '@tests/render-app';
import { loseRequest } from '@tests/test-network';
import { API_URL, type TestPhone } from '@tests/test-phone';

let visit: TestVisit;
let phone: TestPhone;

beforeEach(async () => {
  visit = await createVisit(API_URL);
});

describe('the building list', () => {
  beforeEach(async () => {
    await createBuilding({
      client: visit.admin.client,
      body: { name: 'Tanner Wharf', addressText: '31 Dock Street' },
    });
    await launchSignedIn(visit.admin, '/admin/buildings');
    await screen.findByText('Tanner Wharf');
  });

  test('is searched by address', async () => {
    await fillField('Search by name or address', 'dock');

    await waitFor(() =>
      expect(screen.queryByText('Calder House')).not.toBeOnTheScreen(),
    );
    expect(screen.getByText('Tanner Wharf')).toBeVisible();
  });

  test('drops a deleted building', async () => {
    await pressButton(/Tanner Wharf/);

    await pressButton('Delete building');
    await confirmDialog('Delete');

    await screen.findByText('Calder House');
    await waitFor(() =>
      expect(screen.queryByText('Tanner Wharf')).not.toBeOnTheScreen(),
    );
  });
});

describe('a new building', () => {
  beforeEach(async () => {
    phone = await launchSignedIn(visit.admin, '/admin/buildings/new');
    await fillField('Building name', 'Tanner Wharf');
    await fillField('Address', '31 Dock Street');
  });

  test('opens once it is saved', async () => {
    await pressButton('Save building');

    expect(
      await screen.findByRole('heading', { name: 'Tanner Wharf' }),
    ).toBeVisible();
  });

  test('keeps its input when the request fails', async () => {
    phone.network.injectFault('POST /buildings', loseRequest);

    await pressButton('Save building');

    await screen.findByText(/Can't reach the server/);
    expect(screen.getByLabelText('Address')).toHaveDisplayValue(
      '31 Dock Street',
    );
  });
});

describe("a building's screen", () => {
  beforeEach(async () => {
    phone = await launchSignedIn(
      visit.admin,
      `/admin/buildings/${visit.lift.buildingId}`,
    );
  });

  test('shows edited access notes', async () => {
    await pressButton('Edit building');
    await fillField('Access notes (optional)', 'Key safe 4471.');

    await pressButton('Save building');

    expect(await screen.findByText('Key safe 4471.')).toBeVisible();
  });

  test('says why a building with a lift cannot be deleted', async () => {
    await pressButton('Delete building');
    await confirmDialog('Delete');

    expect(
      await screen.findByText(/Calder House still has 1 lift/),
    ).toBeVisible();
  });

  test('calls a contact', async () => {
    await pressButton('Call Priya Nair');

    expect(phone.services.links.openUrl).toHaveBeenCalledWith(
      'tel:01134960200',
    );
  });

  test('shows a new contact', async () => {
    await pressButton('Add a contact');
    await fillField('Name', 'Owen Hart');
    await fillField('E-mail', 'owen@example.com');

    await pressButton('Save contact');

    expect(
      await screen.findByRole('button', { name: /Owen Hart/ }),
    ).toBeVisible();
  });

  test('shows an edited contact', async () => {
    await pressButton(/priya.nair@example.com/);
    await fillField('Phone (optional)', '0113 496 0999');

    await pressButton('Save contact');

    expect(await screen.findByText('0113 496 0999')).toBeVisible();
  });

  test('drops a deleted contact', async () => {
    await pressButton(/priya.nair@example.com/);

    await pressButton('Delete contact');
    await confirmDialog('Delete');

    expect(
      await screen.findByText('No one to sign job sheets yet.'),
    ).toBeVisible();
  });
});

test('an unknown building is explained', async () => {
  await launchSignedIn(visit.admin, `/admin/buildings/${randomUUID()}`);

  expect(
    await screen.findByText('This building may have been deleted.'),
  ).toBeVisible();
});
