import { screen, waitFor } from '@testing-library/react-native';

import { buildLiftsCsv, importCsv } from '@dev/testing/spreadsheets';
import { createVisit, type TestVisit } from '@dev/testing/test-firm';
import {
  fillField,
  launchSignedIn,
  pressButton,
  pressCheckbox,
  pressRadio,
} from '@tests/render-app';
import { API_URL, type TestPhone } from '@tests/test-phone';

let visit: TestVisit;
let phone: TestPhone;

beforeEach(async () => {
  visit = await createVisit(API_URL);
});

async function printLiftNames() {
  const { printHtml } = phone.services.documents;
  await pressButton('Print');
  await waitFor(() => expect(printHtml).toHaveBeenCalled());
  return printHtml.mock.lastCall[0].match(/(?<=class="lift">)[^<]+/g);
}

describe("a lift's label", () => {
  beforeEach(async () => {
    phone = await launchSignedIn(
      visit.admin,
      `/admin/lifts/${visit.lift.id}/label`,
    );
    await screen.findByText('Passenger Lift 2');
  });

  test('is shared as a PDF while offline', async () => {
    phone.network.setOnline(false);

    await pressButton('Share PDF');

    await waitFor(() =>
      expect(phone.services.documents.sharePdf).toHaveBeenCalledWith(
        expect.stringContaining('Passenger Lift 2'),
        expect.stringMatching(/^label-\w{4}-\w{4}\.pdf$/),
      ),
    );
  });

  test('reports a failure to print', async () => {
    phone.services.documents.printHtml.mockRejectedValue(
      new Error('disk is full'),
    );

    await pressButton('Print');

    expect(
      await screen.findByText("Couldn't make the PDF. Try again."),
    ).toBeVisible();
  });

  test('shows the phone number that was added from its hint', async () => {
    await pressButton('Add your phone to the labels');
    await fillField('Office phone (optional)', '0113 496 0123');

    await pressButton('Save settings');

    expect(await screen.findByText('0113 496 0123')).toBeVisible();
  });
});

describe('a label sheet', () => {
  beforeEach(() =>
    importCsv(
      visit.admin,
      `Lift,Building,Address,Type,Next due
Service 10,Abbey Mill,2 Mill Lane,Goods,2020-01-01
Service 9,Abbey Mill,2 Mill Lane,Goods,
`,
    ),
  );

  async function openSelection() {
    phone = await launchSignedIn(visit.admin, '/admin/lifts/labels');
  }

  test("opened from a building holds that building's lifts", async () => {
    phone = await launchSignedIn(
      visit.admin,
      `/admin/buildings/${visit.lift.buildingId}`,
    );

    await pressButton('Print labels');

    expect(await printLiftNames()).toEqual(['Passenger Lift 2']);
  });

  test('of all lifts is ordered by building', async () => {
    await openSelection();

    await pressCheckbox('All 3 lifts listed');

    expect(await printLiftNames()).toEqual([
      'Service 9',
      'Service 10',
      'Passenger Lift 2',
    ]);
  });

  test('leaves out a deselected building', async () => {
    await openSelection();
    await pressCheckbox('All 3 lifts listed');

    await pressCheckbox('All 2 in Abbey Mill');

    expect(await printLiftNames()).toEqual(['Passenger Lift 2']);
  });

  test('keeps its selection when the filter changes', async () => {
    await openSelection();
    await pressCheckbox(/Passenger Lift 2/);

    await pressRadio('Overdue');
    await pressCheckbox(/Service 10/);

    expect(await printLiftNames()).toEqual(['Service 10', 'Passenger Lift 2']);
  });
});

test('the second PDF of 801 labels holds the last one', async () => {
  await importCsv(visit.admin, buildLiftsCsv(800));
  phone = await launchSignedIn(visit.admin, '/admin/lifts/labels');

  await pressCheckbox('All 801 lifts listed');
  await pressRadio('Part 2');

  expect(await printLiftNames()).toEqual(['Passenger Lift 2']);
});
