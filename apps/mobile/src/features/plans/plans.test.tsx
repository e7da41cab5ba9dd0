import { screen } from '@testing-library/react-native';

import {
  createLift,
  listPlans,
  updatePlan,
  type PlanUpdate,
} from '@/api/generated';
import { createVisit, type TestVisit } from '@dev/testing/test-firm';
import { createPlannedVisit, type PlannedVisit } from '@dev/testing/test-plans';
import { gradeVisit, submitVisit } from '@dev/testing/visit-steps';
import {
  confirmDialog,
  fillField,
  launchSignedIn,
  pickDateTime,
  pressButton,
  pressCheckbox,
  pressRadio,
} from '@tests/render-app';
import { hangRequest, loseResponse } from '@tests/test-network';
import { API_URL, type TestPhone } from '@tests/test-phone';

async function fetchPlans({ admin }: TestVisit) {
  return (await listPlans({ client: admin.client })).items;
}

async function addGoodsLift({ admin, lift }: TestVisit) {
  await createLift({
    client: admin.client,
    body: { buildingId: lift.buildingId, name: 'Goods Lift', type: 'goods' },
  });
}

describe('a new plan', () => {
  let visit: TestVisit;
  let phone: TestPhone;

  beforeEach(async () => {
    visit = await createVisit(API_URL);
    phone = await launchSignedIn(visit.admin, `/lifts/${visit.lift.id}`);
    await pressButton('Add a plan');
    await pressButton(/^Checklist:/);
    await pressRadio(/Short visit/);
  });

  test('schedules its first job on the previewed date', async () => {
    await pickDateTime(/^Start date:/, '2041-01-31');
    await screen.findByText('First job on 2 Mar 2041');

    await pressButton('Create plan');

    expect(
      await screen.findByText('2 Mar 2041 09:00 · No technician'),
    ).toBeVisible();
  });

  test('refuses an interval below the minimum', async () => {
    await fillField('Days between visits', '6');

    await pressButton('Create plan');

    expect(
      await screen.findByText('Enter a whole number of days, from 7 to 365.'),
    ).toBeVisible();
  });

  test('is saved once, with its latest input, after a lost response', async () => {
    phone.network.injectFault('POST /plans', loseResponse);
    await pressButton('Create plan');
    await screen.findByText(/Can't reach the server/);
    await fillField('Days between visits', '60');

    await pressButton('Create plan');

    await screen.findByText(/^Plan created/);
    expect(await fetchPlans(visit)).toMatchObject([{ intervalDays: 60 }]);
  });

  test('reports a lift that was changed after a lost response', async () => {
    await addGoodsLift(visit);
    phone.network.injectFault('POST /plans', loseResponse);
    await pressButton('Create plan');
    await screen.findByText(/Can't reach the server/);
    await pressButton(/^Lift:/);
    await pressRadio(/Goods Lift/);

    await pressButton('Create plan');

    expect(
      await screen.findByText(
        /^This plan was already created with your earlier lift\./,
      ),
    ).toBeVisible();
  });
});

describe('bulk plans', () => {
  let visit: TestVisit;
  let phone: TestPhone;

  beforeEach(async () => {
    visit = await createVisit(API_URL);
    await addGoodsLift(visit);
    phone = await launchSignedIn(visit.admin, '/admin/plans');
    await pressButton('Plan many lifts');
    await pressCheckbox('All 2 lifts listed');
    await pressButton('Continue with 2 lifts');
    await pressButton(/^Checklist:/);
    await pressRadio(/Short visit/);
  });

  test('give every selected lift the same settings', async () => {
    await fillField('Days between visits', '90');
    await pressRadio('Inspection');
    await pressButton(/^Technician:/);
    await pressRadio(/Tom Okafor/);
    await pickDateTime(/^Earliest visit:/, '2041-03-04');

    await pressButton('Create 2 plans');

    await screen.findByText('2 plans created');
    const expectedPlan = {
      templateName: 'Short visit',
      intervalDays: 90,
      jobType: 'inspection',
      assigneeName: 'Tom Okafor',
      dueDate: '2041-03-04',
    };
    expect(await fetchPlans(visit)).toMatchObject([expectedPlan, expectedPlan]);
  });

  test('refuse an earliest visit in the past', async () => {
    await pickDateTime(/^Earliest visit:/, '2020-01-06');

    await pressButton('Create 2 plans');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      'Choose today or a later date.',
    );
  });

  test('report the lifts of a lost response as skipped', async () => {
    phone.network.injectFault('POST /plans/bulk', loseResponse);
    await pressButton('Create 2 plans');
    await screen.findByText(/Can't reach the server/);

    await pressButton('Create 2 plans');

    expect(await screen.findByText('2 lifts skipped')).toBeVisible();
  });

  test('start a second round with no lift selected', async () => {
    await pressButton('Create 2 plans');

    await pressButton('Plan more lifts');

    expect(await screen.findByText('Select lifts to continue')).toBeVisible();
  });

  test('list the lifts of one type', async () => {
    await pressButton('Back');

    await pressRadio('Goods');

    await screen.findByText('Goods Lift');
    expect(screen.queryByText('Passenger Lift 2')).toBeNull();
  });

  test('keep their settings while the selection is changed', async () => {
    await pressButton('Back');
    await pressCheckbox(/Goods Lift/);

    await pressButton('Continue with 1 lift');

    expect(
      await screen.findByLabelText('Checklist: Short visit'),
    ).toBeVisible();
  });
});

describe('an existing plan', () => {
  let visit: PlannedVisit;

  beforeEach(async () => {
    visit = await createPlannedVisit(await createVisit(API_URL));
  });

  function patchPlan(body: PlanUpdate) {
    return updatePlan({
      client: visit.admin.client,
      path: { id: visit.plan.id },
      body,
    });
  }

  async function openPlan() {
    const phone = await launchSignedIn(visit.admin, '/admin/plans');
    await pressButton(/Passenger Lift 2/);
    return phone;
  }

  test('is left out of a search for another building', async () => {
    await launchSignedIn(visit.admin, '/admin/plans');
    await screen.findByText('Passenger Lift 2');

    await fillField('Search lift, building or technician', 'tanner');

    expect(await screen.findByText('No matches')).toBeVisible();
  });

  test('labels its submitted job as Job detail does', async () => {
    await gradeVisit(visit);
    await submitVisit(visit);

    await openPlan();

    expect(await screen.findByText('Link not sent')).toBeVisible();
  });

  test('moves its job to the previewed date when the interval changes', async () => {
    await openPlan();
    await pressButton('Edit plan');
    await fillField('Days between visits', '60');
    await screen.findByText('Next job moves to 1 Mar 2020');

    await pressButton('Save plan');

    expect(await screen.findByText('1 Mar 2020 09:00')).toBeVisible();
  });

  test('shows an edit before any refetch brings it', async () => {
    const { network } = await openPlan();
    await pressButton('Edit plan');
    await fillField('Days between visits', '60');
    network.injectFault('GET /plans', hangRequest, Infinity);

    await pressButton('Save plan');

    expect(
      await screen.findByText('Routine visit every 60 days'),
    ).toBeVisible();
  });

  test("keeps another admin's change to a field that was not edited", async () => {
    await openPlan();
    await pressButton('Edit plan');
    await pressRadio('Inspection');
    await patchPlan({ intervalDays: 90 });

    await pressButton('Save plan');

    await screen.findByText('Plan saved');
    expect(await fetchPlans(visit)).toMatchObject([
      { jobType: 'inspection', intervalDays: 90 },
    ]);
  });

  test('loses its unstarted job when deactivated', async () => {
    await openPlan();

    await pressButton('Deactivate');
    await confirmDialog('Deactivate');

    await screen.findByText('Plan deactivated');
    expect(await fetchPlans(visit)).toMatchObject([
      { active: false, currentJobId: null },
    ]);
  });

  test('gets a job on the previewed date when reactivated', async () => {
    await patchPlan({ active: false });
    await openPlan();

    await pressButton('Reactivate');
    await screen.findByText(/^Next job due on 31 Jan 2020/);
    await confirmDialog('Reactivate');

    expect(await screen.findByText('31 Jan 2020 09:00')).toBeVisible();
  });

  test('leaves the list when deleted', async () => {
    await openPlan();

    await pressButton('Delete plan');
    await confirmDialog('Delete');

    expect(await screen.findByText('No maintenance plans yet.')).toBeVisible();
  });
});
