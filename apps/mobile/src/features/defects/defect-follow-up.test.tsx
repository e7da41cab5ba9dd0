import { screen } from '@testing-library/react-native';

import { updateLift } from '@/api/generated';
import { addCalendarDays, getLocalDate } from '@/domain/dates';
import {
  DEFECT_NOTE,
  fetchDefects,
  fetchLift,
  reportDefect,
} from '@dev/testing/defect-steps';
import { createTechnician, createVisit } from '@dev/testing/test-firm';
import {
  confirmDialog,
  fillField,
  launchSignedIn,
  pressButton,
  pressRadio,
} from '@tests/render-app';
import { API_URL } from '@tests/test-phone';

let visit;

beforeEach(async () => {
  visit = await createVisit(API_URL);
});

describe('with an unsafe defect on a lift that is out of service', () => {
  let defectPath;

  beforeEach(async () => {
    await reportDefect(visit, 'unsafe', { leftInService: false });
    const [defect] = await fetchDefects(visit);
    defectPath = `/defects/${defect.id}`;
  });

  test('another technician reads the defect offline', async () => {
    const technician = await createTechnician(visit, 'Ewa Zielińska');
    const phone = await launchSignedIn(technician, `/lifts/${visit.lift.id}`);
    phone.network.setOnline(false);

    await pressButton(DEFECT_NOTE);

    expect(
      await screen.findByRole('heading', { name: DEFECT_NOTE }),
    ).toBeVisible();
  });

  test("a technician is not offered an admin's actions", async () => {
    await launchSignedIn(visit.technician, defectPath);
    await screen.findByText('Failed today');

    expect(
      screen.queryByRole('button', { name: /Resolve|repair job/ }),
    ).toBeNull();
  });

  test('an admin cannot resolve the defect without a note', async () => {
    await launchSignedIn(visit.admin, `/admin${defectPath}/resolve`);

    await pressButton('Resolve defect');

    expect(
      await screen.findByText('Say how the defect was resolved.'),
    ).toBeVisible();
  });

  test("an admin's resolution appears in the defect's history", async () => {
    await launchSignedIn(visit.admin, defectPath);

    await pressButton('Resolve');
    await fillField('How was it resolved?', 'The maker replaced the bell.');
    await pressButton('Resolve defect');

    expect(await screen.findByText('Resolved today')).toBeVisible();
    expect(screen.getByText('The maker replaced the bell.')).toBeVisible();
  });

  test('an admin returns the lift to service', async () => {
    await launchSignedIn(visit.admin, `/lifts/${visit.lift.id}`);

    await pressButton('Return to service');
    await confirmDialog('Return to service');
    await screen.findByText('Passenger Lift 2 is back in service');

    expect((await fetchLift(visit)).outOfServiceAt).toBeNull();
  });

  test.each([
    ['1 lift out of service', 'Passenger Lift 2'],
    ['1 unsafe defect', DEFECT_NOTE],
  ])('"%s" on Admin home leads to "%s"', async (rowTitle, expectedText) => {
    await launchSignedIn(visit.admin, '/admin');

    await pressButton(rowTitle);

    expect(await screen.findByText(expectedText)).toBeVisible();
  });

  test('the Defects list filters by severity', async () => {
    await launchSignedIn(visit.admin, '/admin/defects');
    await screen.findByText(DEFECT_NOTE);

    await pressRadio('Monitor');

    expect(await screen.findByText('No matches')).toBeVisible();
  });
});

test.each([
  [-1, '1 expired certificate'],
  [30, '1 certificate expiring soon'],
])(
  'a certificate with %i days left is reached through "%s"',
  async (dayCount, rowTitle) => {
    const today = getLocalDate(Date.now(), 'Europe/London');
    await updateLift({
      client: visit.admin.client,
      path: { id: visit.lift.id },
      body: { certificateExpiresAt: addCalendarDays(today, dayCount) },
    });
    await launchSignedIn(visit.admin, '/admin');

    await pressButton(rowTitle);

    expect(await screen.findByText('Passenger Lift 2')).toBeVisible();
  },
);
