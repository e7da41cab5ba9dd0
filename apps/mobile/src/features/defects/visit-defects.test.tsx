import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createTemplate, resolveDefect } from '@/api/generated';
import * as gradeSelectorModule from '@/features/checklist/grade-selector';
import {
  DEFECT_NOTE,
  fetchDefects,
  reportDefect,
} from '@dev/testing/defect-steps';
import {
  ALARM_ITEM,
  createJob,
  createTechnician,
  createVisit,
  DOORS_ITEM,
} from '@dev/testing/test-firm';
import {
  attachPhoto,
  gradeVisit,
  putResult,
  startVisit,
} from '@dev/testing/visit-steps';
import {
  confirmDialog,
  findSyncBadge,
  launchApp,
  launchSignedIn,
  openTab,
  pressButton,
  pressRadio,
} from '@tests/render-app';
import { API_URL } from '@tests/test-phone';

const FIX_LABEL = `I fixed this defect: ${ALARM_ITEM}`;
// Every editable row renders one selector.
const gradeSelectorSpy = jest.spyOn(gradeSelectorModule, 'GradeSelector');

let visit;

beforeEach(async () => {
  visit = await createVisit(API_URL);
});

async function launchOffline(user, path) {
  const phone = await launchSignedIn(user, path);
  phone.network.setOnline(false);
  return phone;
}

function findCheckedRadio(name) {
  return screen.findByRole('radio', { name, checked: true });
}

describe('a checklist whose item has an open defect', () => {
  let phone, checklistPath;

  beforeEach(async () => {
    await reportDefect(visit, 'monitor');
    const job = await createJob(visit);
    await startVisit({ ...visit, job });
    checklistPath = `/jobs/${job.id}/checklist`;
    phone = await launchOffline(visit.technician, checklistPath);
  });

  test('shows the earlier finding beside the item', async () => {
    expect(
      await screen.findByText(/^Also failed on \d+ \w+ · Monitor$/),
    ).toBeVisible();
  });

  test.each([
    [ALARM_ITEM, 'Monitor'],
    [DOORS_ITEM, 'Repair soon'],
  ])(
    'preselects, for a Fail of "%s", the severity %s',
    async (itemText, expectedSeverity) => {
      await pressRadio(`Fail: ${itemText}`);

      expect(
        await findCheckedRadio(`${expectedSeverity}: ${itemText}`),
      ).toBeVisible();
    },
  );

  test.each([
    ['Fixed', true],
    ['Still open', false],
  ])(
    'keeps the answer "%s" to a Pass across a restart',
    async (answer, checked) => {
      await pressRadio(`Pass: ${ALARM_ITEM}`);
      await confirmDialog(answer);
      await screen.findByRole('checkbox', { name: FIX_LABEL, checked });

      await launchApp(phone, checklistPath);

      expect(
        await screen.findByRole('checkbox', { name: FIX_LABEL, checked }),
      ).toBeVisible();
    },
  );

  test('re-renders only the row that is graded', async () => {
    await screen.findByText(DEFECT_NOTE);
    gradeSelectorSpy.mockClear();

    await pressRadio(`Fail: ${DOORS_ITEM}`);
    await findCheckedRadio(`Fail: ${DOORS_ITEM}`);

    const renderedItems = gradeSelectorSpy.mock.calls.map(
      ([props]) => props.itemText,
    );
    expect(new Set(renderedItems)).toEqual(new Set([DOORS_ITEM]));
  });
});

test('a defect from another checklist can be marked as fixed', async () => {
  await reportDefect(visit, 'repair_soon');
  const template = await createTemplate({
    client: visit.admin.client,
    body: { name: 'Test run', items: [{ section: 'Car', text: 'Lift runs' }] },
  });
  const job = await createJob(visit, { templateId: template.id });
  await gradeVisit({ ...visit, job });
  await launchOffline(visit.technician, `/jobs/${job.id}/checklist`);

  fireEvent.press(await screen.findByRole('checkbox', { name: FIX_LABEL }));
  await pressButton('Submit for sign-off');

  expect(await screen.findByText('Fixed on this visit')).toBeVisible();
});

describe("the photo of a defect on the lift of today's job", () => {
  let phone;

  beforeEach(async () => {
    await reportDefect(visit, 'monitor', { hasPhoto: true });
    const technician = await createTechnician(visit, 'Ewa Zielińska');
    await createJob({ ...visit, technician });
    phone = await launchSignedIn(technician);
    await waitFor(() => expect(phone.services.files.contents.size).toBe(1));
  });

  test('is shown offline', async () => {
    phone.network.setOnline(false);

    await launchApp(phone, `/lifts/${visit.lift.id}`);

    expect((await screen.findByLabelText('Photo')).props.source).toEqual([
      { uri: expect.stringMatching(/^file:/) },
    ]);
  });

  test('leaves the phone when the defect is resolved', async () => {
    const [{ id }] = await fetchDefects(visit);

    await resolveDefect({
      client: visit.admin.client,
      path: { id },
      body: { note: 'Replaced.' },
    });

    await waitFor(() => expect(phone.services.files.contents.size).toBe(0));
  });
});

test('a photo that another phone added to a running job is stored for use offline', async () => {
  await startVisit(visit);
  await attachPhoto(visit, ALARM_ITEM);

  const { services } = await launchSignedIn(visit.technician);

  await waitFor(() => expect(services.files.contents.size).toBe(1));
});

test('a thumbnail that failed offline loads again on reconnecting', async () => {
  await reportDefect(visit, 'monitor', { hasPhoto: true });
  const phone = await launchOffline(visit.admin, '/lifts');
  await findSyncBadge('Offline');
  await pressButton(/Passenger Lift 2/);
  fireEvent(await screen.findByLabelText('Photo'), 'error', {
    nativeEvent: {},
  });
  expect(screen.queryByLabelText('Photo')).toBeNull();

  phone.network.setOnline(true);

  expect(await screen.findByLabelText('Photo')).toBeVisible();
});

test('Job detail lists the failed items by severity', async () => {
  await startVisit(visit);
  await putResult(visit, ALARM_ITEM, { grade: 'fail', severity: 'monitor' });
  await putResult(visit, DOORS_ITEM, { grade: 'fail', severity: 'unsafe' });

  await launchSignedIn(visit.technician, `/jobs/${visit.job.id}`);

  const [firstRow] = await screen.findAllByText(/^Failed: /);
  expect(firstRow).toHaveTextContent(`Failed: ${DOORS_ITEM}`);
});

describe('a sheet with an unsafe Fail', () => {
  let phone;

  beforeEach(async () => {
    await gradeVisit(visit);
    await putResult(visit, ALARM_ITEM, {
      grade: 'fail',
      severity: 'unsafe',
      note: DEFECT_NOTE,
    });
    phone = await launchOffline(
      visit.technician,
      `/jobs/${visit.job.id}/review`,
    );
  });

  test('offers no sign-off before the service question is answered', async () => {
    await screen.findByText('In service or out of service?');

    expect(screen.queryByRole('button', { name: 'Sign here' })).toBeNull();
  });

  test('cannot be signed through a deep link before that answer', async () => {
    await launchApp(phone, `/jobs/${visit.job.id}/signature`);

    expect(
      await screen.findByText('This job sheet is not ready to be signed.'),
    ).toBeVisible();
  });

  test.each([
    ['In service', 'The lift is in service with 1 unsafe defect'],
    ['Out of service', 'The lift is out of service'],
  ])('answered "%s" heads the pad with "%s"', async (answer, expectedText) => {
    await pressRadio(answer);
    await pressButton('Sign here');

    expect(await screen.findByText(expectedText)).toBeVisible();
  });

  test('shows in Lifts and on Lift detail while it is queued', async () => {
    await pressRadio('Out of service');
    await pressButton('Finish and send later');
    await confirmDialog('Finish');

    await openTab('Lifts');
    await pressRadio('Out of service');
    await pressButton(/Unsafe defect/);

    expect(await screen.findByText(DEFECT_NOTE)).toBeVisible();
    expect(screen.getByText(/^Since/)).toBeVisible();
  });
});
