import { screen, waitFor } from '@testing-library/react-native';

import { MAX_BULK_JOBS } from '@/domain/limits';
import {
  assignJob,
  createJob,
  createVisit,
  fetchJobs,
  type TestVisit,
} from '@dev/testing/test-firm';
import {
  closeVisit,
  completeVisit,
  gradeVisit,
  submitVisit,
} from '@dev/testing/visit-steps';
import {
  fillField,
  launchApp,
  launchSignedIn,
  pickDateTime,
  pickTechnician,
  pressButton,
  pressCheckbox,
  pressRadio,
} from '@tests/render-app';
import { loseRequest } from '@tests/test-network';
import { API_URL } from '@tests/test-phone';

let visit: TestVisit;

beforeEach(async () => {
  visit = await createVisit(API_URL);
});

function expectJobNumbers(expectedNumbers: number[]) {
  return waitFor(() =>
    expect(
      screen
        .getAllByText(/^#\d+/)
        .map((element) => parseInt(element.props.children.slice(1))),
    ).toEqual(expectedNumbers),
  );
}

describe('the job list', () => {
  beforeEach(async () => {
    await createJob(visit, {
      assigneeUid: null,
      scheduledAt: '2040-06-01T09:00:00Z',
    });
    await createJob(visit, { scheduledAt: '2020-06-01T13:30:00Z' });
  });

  test('starts with the unclosed jobs, in date order', async () => {
    await completeVisit(visit);
    await closeVisit(visit);

    await launchSignedIn(visit.admin, '/admin/jobs');

    await expectJobNumbers([1003, 1002]);
  });

  test('marks only the unstarted job of an earlier day as missed', async () => {
    await launchSignedIn(visit.admin, '/admin/jobs');

    expect(
      await screen.findByRole('button', { name: 'Missed' }),
    ).toHaveTextContent(/#1003/);
  });

  test('is searched by job number', async () => {
    await launchSignedIn(visit.admin, '/admin/jobs');

    await fillField('Search lift, building or job #', '#1003');

    await expectJobNumbers([1003]);
  });

  test('is filtered by status', async () => {
    await launchSignedIn(visit.admin, '/admin/jobs');

    await pressRadio('Open');

    await expectJobNumbers([1002]);
  });

  test('is filtered by date', async () => {
    await launchSignedIn(visit.admin, '/admin/jobs');

    await pressButton('Show filters');
    await pickDateTime(/^To:/, '2020-06-01');

    await expectJobNumbers([1003]);
  });

  test('is filtered by the assignee parameter', async () => {
    await launchSignedIn(
      visit.admin,
      `/admin/jobs?assignee=${visit.technician.user.uid}`,
    );

    await expectJobNumbers([1003, 1001]);
  });

  test.each([
    ['unassigned', [1002]],
    ['unknown', [1003, 1001, 1002]],
  ])('with attention=%s shows jobs %j', async (attention, expectedNumbers) => {
    await launchSignedIn(visit.admin, `/admin/jobs?attention=${attention}`);

    await expectJobNumbers(expectedNumbers);
  });

  test('opens the oldest sheet that awaits sign-off', async () => {
    await gradeVisit(visit);
    await submitVisit(visit);
    await launchSignedIn(
      visit.admin,
      '/admin/jobs?attention=awaiting_sign_off',
    );

    await pressButton('Follow up the oldest');

    expect(
      await screen.findByRole('heading', { name: 'Job 1001' }),
    ).toBeVisible();
  });

  test('reschedules a missed job at the same local time', async () => {
    await launchSignedIn(visit.admin, '/admin/jobs?attention=missed');
    await pressButton('Select jobs to reschedule');
    await pressCheckbox(/#1003/);

    await pressButton('Reschedule 1 job');
    await pickDateTime(/^New date:/, '2041-01-15');
    await pressButton('Confirm and reschedule');

    await screen.findByText('Rescheduled 1 of 1 job');
    expect(await fetchJobs(visit, { search: '#1003' })).toMatchObject([
      { scheduledAt: '2041-01-15T14:30:00Z' },
    ]);
  });

  test('closes only the signed jobs of a selection', async () => {
    await completeVisit(visit);
    await launchSignedIn(visit.admin, '/admin/jobs');
    await pressButton('Select');
    await pressButton('Select all');

    await pressButton('Close 1 job');
    await pressButton('Confirm and close');
    await pressButton('Done');

    await expectJobNumbers([1003, 1002]);
  });

  test('ends the selection on Back, and stays open', async () => {
    await launchSignedIn(visit.admin, '/admin/jobs');
    await pressButton('Select');

    await pressButton('Back');

    expect(await screen.findByRole('button', { name: 'Select' })).toBeVisible();
  });

  test('clears the selection when a filter changes', async () => {
    await launchSignedIn(visit.admin, '/admin/jobs');
    await pressButton('Select');
    await pressButton('Select all');
    await screen.findByText('3 selected');

    await pressRadio('Open');

    expect(await screen.findByText('0 selected')).toBeVisible();
  });
});

describe('a bulk assignment', () => {
  async function prepareAssignment() {
    const phone = await launchSignedIn(visit.admin, '/admin/jobs');
    await pressButton('Select');
    await pressButton('Select all');
    await pressButton(/^Assign \d+ jobs/);
    await pickTechnician(/Ruth Adeyemi/);
    return phone;
  }

  test('shows why a job was refused', async () => {
    await createJob(visit);
    await prepareAssignment();
    await completeVisit(visit);

    await pressButton('Confirm and assign');

    expect(await screen.findByText('Assigned 1 of 2 jobs')).toBeVisible();
    expect(screen.getByText(/Job 1001 .*signed/)).toBeVisible();
  });

  test('over the request limit resumes after its second request is lost', async () => {
    for (let index = 0; index < MAX_BULK_JOBS; index++) await createJob(visit);
    const { network } = await prepareAssignment();
    network.injectFault('POST /jobs/bulk-assign', (request) => fetch(request));
    network.injectFault('POST /jobs/bulk-assign', loseRequest);
    await pressButton('Confirm and assign');

    await pressButton('Retry 1 job');

    await screen.findByText('Assigned 51 of 51 jobs');
    expect(await fetchJobs(visit, { assignee: 'me' })).toHaveLength(51);
  });
});

test("Lift detail shows an admin's own job offline", async () => {
  await assignJob(visit, visit.admin);
  const liftPath = `/lifts/${visit.lift.id}`;
  const phone = await launchSignedIn(visit.admin, liftPath);
  await screen.findByText(/ · You$/);
  phone.network.setOnline(false);

  await launchApp(phone, liftPath);

  await screen.findByText(/Couldn't check other people's jobs/);
  expect(screen.getByText(/ · You$/)).toBeVisible();
});
