import { screen } from '@testing-library/react-native';

import * as api from '@/api/generated';
import {
  assignJob,
  createJob,
  createTechnician,
  createVisit,
  fetchJob,
  fetchJobs,
  type TestVisit,
} from '@dev/testing/test-firm';
import { createPlannedVisit } from '@dev/testing/test-plans';
import { completeVisit } from '@dev/testing/visit-steps';
import {
  confirmDialog,
  fillField,
  launchSignedIn,
  pickDateTime,
  pickTechnician,
  pressButton,
  pressRadio,
} from '@tests/render-app';
import { loseResponse } from '@tests/test-network';
import { API_URL } from '@tests/test-phone';

let visit: TestVisit;

beforeEach(async () => {
  visit = await createVisit(API_URL);
});

function openJob() {
  return launchSignedIn(visit.admin, `/jobs/${visit.job.id}`);
}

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
    expect(await fetchJobs(visit, { search: '#1002' })).toMatchObject([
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
    expect(await fetchJobs(visit)).toMatchObject([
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
    expect(await fetchJobs(visit)).toEqual([]);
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
    await completeVisit(visit);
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
    await completeVisit(visit);
    await openJob();

    await pressButton('Close job');
    await pressButton('Confirm and close');

    expect(await screen.findByText('Closed')).toBeVisible();
  });
});
