import { screen, waitFor } from '@testing-library/react-native';

import * as api from '@/api/generated';
import { MAX_BULK_JOBS } from '@/domain/limits';
import {
  assignJob,
  createJob,
  createTechnician,
  createVisit,
  fetchJob,
  type TestVisit,
} from '@dev/testing/test-firm';
import { createPlannedVisit } from '@dev/testing/test-plans';
import {
  closeVisit,
  gradeVisit,
  signVisit,
  submitVisit,
} from '@dev/testing/visit-steps';
import {
  confirmDialog,
  fillField,
  launchApp,
  launchSignedIn,
  pickDateTime,
  pressButton,
  pressCheckbox,
  pressRadio,
} from '@tests/render-app';
import { loseRequest, loseResponse } from '@tests/test-network';
import { API_URL } from '@tests/test-phone';

let visit: TestVisit;

beforeEach(async () => {
  visit = await createVisit(API_URL);
});

async function fetchJobs(query = {}) {
  const page = await api.listJobs({
    client: visit.admin.client,
    query: { limit: 200, ...query },
  });
  return page.items;
}

async function completeVisit() {
  await gradeVisit(visit);
  await signVisit(visit);
}

async function pickTechnician(name: RegExp) {
  await pressButton(/^Technician:/);
  await pressRadio(name);
}

function expectJobNumbers(expectedNumbers: number[]) {
  return waitFor(() =>
    expect(
      screen
        .getAllByText(/^#\d+/)
        .map((element) => parseInt(element.props.children.slice(1))),
    ).toEqual(expectedNumbers),
  );
}

function openJob() {
  return launchSignedIn(visit.admin, `/jobs/${visit.job.id}`);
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
    await completeVisit();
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
    expect(await fetchJobs({ search: '#1003' })).toMatchObject([
      { scheduledAt: '2041-01-15T14:30:00Z' },
    ]);
  });

  test('closes only the signed jobs of a selection', async () => {
    await completeVisit();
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
    await completeVisit();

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
    expect(await fetchJobs({ assignee: 'me' })).toHaveLength(51);
  });
});

describe('a new job', () => {
  async function fillRequiredFields() {
    const phone = await launchSignedIn(visit.admin, `/lifts/${visit.lift.id}`);
    await pressButton('Add a job');
    await pressButton(/^Checklist:/);
    await pressRadio(/Short visit/);
    return phone;
  }

  test('requires a lift and a checklist', async () => {
    await launchSignedIn(visit.admin, '/admin/jobs/new');

    await pressButton('Create job');

    expect(await screen.findByText('Choose a lift.')).toBeVisible();
    expect(screen.getByText('Choose a checklist.')).toBeVisible();
  });

  test('counts its remaining errors above the button', async () => {
    await launchSignedIn(visit.admin, '/admin/jobs/new');
    await pressButton('Create job');
    await screen.findByText('Check the 2 highlighted fields.');

    await pressButton(/^Checklist:/);
    await pressRadio(/Short visit/);

    expect(
      await screen.findByText('Check the highlighted field.'),
    ).toBeVisible();
  });

  test("is saved with its time in the firm's zone", async () => {
    await api.updateFirm({
      client: visit.admin.client,
      body: { timeZone: 'Pacific/Auckland' },
    });
    await fillRequiredFields();
    await pressRadio('Repair');
    await pickDateTime(/^Date:/, '2035-01-15');
    await pickDateTime(/^Time:/, '08:30');
    await pickTechnician(/Tom Okafor/);
    await fillField('Instructions (optional)', 'Bring rollers.');

    await pressButton('Create job');

    await screen.findByText('Job 1002 created');
    expect(await fetchJobs({ search: '#1002' })).toMatchObject([
      {
        type: 'repair',
        assigneeName: 'Tom Okafor',
        scheduledAt: '2035-01-14T19:30:00Z',
        instructions: 'Bring rollers.',
      },
    ]);
  });

  test("shows each technician's job count for its date", async () => {
    await createJob(visit, { scheduledAt: '2040-06-01T09:00:00Z' });
    await launchSignedIn(visit.admin, '/admin/jobs/new');
    await pickDateTime(/^Date:/, '2040-06-01');

    await pressButton(/^Technician:/);

    expect(
      await screen.findByRole('radio', { name: /Tom Okafor/ }),
    ).toHaveTextContent(/1 job$/);
  });

  test('is saved once, with its latest input, after a lost response', async () => {
    const { network } = await fillRequiredFields();
    network.injectFault('POST /jobs', loseResponse);
    await pressButton('Create job');
    await screen.findByText(/Can't reach the server/);
    await fillField('Instructions (optional)', 'Call first.');

    await pressButton('Create job');

    await screen.findByText('Job 1002 created');
    expect(await fetchJobs()).toMatchObject([
      { jobNumber: 1001 },
      { jobNumber: 1002, instructions: 'Call first.' },
    ]);
  });

  test('reports a job type that was changed after a lost response', async () => {
    const { network } = await fillRequiredFields();
    network.injectFault('POST /jobs', loseResponse);
    await pressButton('Create job');
    await screen.findByText(/Can't reach the server/);
    await pressRadio('Repair');

    await pressButton('Create job');

    expect(
      await screen.findByText(
        /^Job 1002 was already created with your earlier job type\./,
      ),
    ).toBeVisible();
  });

  test('sends no update after a first attempt', async () => {
    const { network } = await fillRequiredFields();
    await pickDateTime(/^Date:/, '2035-01-15');

    await pressButton('Create job');

    await screen.findByText('Job 1002 created');
    expect(network.requestLog).not.toContainEqual(
      expect.stringMatching(/^PATCH/),
    );
  });
});

describe('Job detail', () => {
  test('marks a deactivated assignee', async () => {
    await api.updateUser({
      client: visit.admin.client,
      path: { id: visit.technician.user.uid },
      body: { active: false },
    });

    await openJob();

    expect(await screen.findByText('Deactivated')).toBeVisible();
  });

  test('offers a technician no admin action', async () => {
    await launchSignedIn(visit.technician, `/jobs/${visit.job.id}`);

    await screen.findByRole('button', { name: 'Start' });
    expect(
      screen.queryByRole('button', { name: /Delete job|Reassign/ }),
    ).toBeNull();
  });

  test('reassigns a job after warning about offline work', async () => {
    await createTechnician(visit, 'Ewa Zielińska');
    await openJob();
    await pressButton('Reassign or reschedule');
    await pickTechnician(/Ewa/);

    await pressButton('Save job');
    await screen.findByText(/Tom Okafor may already have done this job/);
    await confirmDialog('Reassign');

    await screen.findByText('Job 1001 saved');
    expect((await fetchJob(visit)).assigneeName).toBe('Ewa Zielińska');
  });

  test("keeps another admin's change to a field that was not edited", async () => {
    await openJob();
    await pressButton('Reassign or reschedule');
    await fillField('Instructions (optional)', 'Call first.');
    await assignJob(visit, await createTechnician(visit, 'Ewa Zielińska'));

    await pressButton('Save job');

    await screen.findByText('Job 1001 saved');
    expect(await fetchJob(visit)).toMatchObject({
      instructions: 'Call first.',
      assigneeName: 'Ewa Zielińska',
      scheduledAt: visit.job.scheduledAt,
    });
  });

  test('deletes a job without a plan', async () => {
    await openJob();

    await pressButton('Delete job');
    await confirmDialog('Delete');

    await screen.findByText('Job 1001 deleted');
    expect(await fetchJobs()).toEqual([]);
  });

  test("replaces an active plan's deleted job on the chosen date", async () => {
    await createPlannedVisit(visit);
    await launchSignedIn(visit.admin, `/lifts/${visit.lift.id}`);
    await pressButton(/31 Jan 2020 09:00/);

    await pressButton('Delete job');
    await pickDateTime(/^Date of the new job:/, '2040-06-01');
    await pressButton('Delete and replace');

    expect(
      await screen.findByText('1 Jun 2040 09:00 · Tom Okafor'),
    ).toBeVisible();
  });

  test("sets the lift's due date when closing a job without a plan", async () => {
    await completeVisit();
    await openJob();

    await pressButton('Close job');
    await pickDateTime(/^New due date/, '2040-06-01');
    await pressButton('Confirm and close');

    await screen.findByText('Job 1001 closed');
    const lift = await api.getLift({
      client: visit.admin.client,
      path: { id: visit.lift.id },
    });
    expect(lift.nextDueAt).toBe('2040-06-01');
  });

  test('lets an admin close their own job', async () => {
    await assignJob(visit, visit.admin);
    visit.technician = visit.admin;
    await completeVisit();
    await openJob();

    await pressButton('Close job');
    await pressButton('Confirm and close');

    expect(await screen.findByText('Closed')).toBeVisible();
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
