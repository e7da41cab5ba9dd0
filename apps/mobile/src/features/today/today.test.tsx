import { fireEvent, screen } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';

import { updateJob } from '@/api/generated';
import * as jobRepository from '@/features/jobs/repository';
import {
  ALARM_ITEM,
  createFirm,
  createJob,
  createVisit,
} from '@dev/testing/test-firm';
import { gradeVisit, submitVisit } from '@dev/testing/visit-steps';
import {
  findSyncBadge,
  launchApp,
  launchSignedIn,
  pressButton,
  pressRadio,
  remountApp,
} from '@tests/render-app';
import { hangRequest } from '@tests/test-network';
import { API_URL, createTestPhone } from '@tests/test-phone';

let visit;

beforeEach(async () => {
  visit = await createVisit(API_URL);
});

test('a row shows the lift, building, type and status', async () => {
  await launchSignedIn(visit.technician);

  expect(
    await screen.findByRole('button', { name: /Passenger Lift 2/ }),
  ).toHaveTextContent(/Calder House · Routine.*Scheduled/);
});

test('Today opens after a restart while every request hangs', async () => {
  const phone = await launchSignedIn(visit.technician);
  phone.network.injectFault('', hangRequest, Infinity);

  await launchApp(phone);

  expect(
    await screen.findByRole('button', { name: 'Start · 3 checks' }),
  ).toBeVisible();
});

describe('Today, covered by the checklist', () => {
  beforeEach(async () => {
    const phone = await launchSignedIn(visit.technician);
    phone.network.setOnline(false);
    await pressButton('Start · 3 checks');
    await screen.findByRole('heading', { name: 'Checklist' });
  });

  test('does not read its jobs after a grade', async () => {
    const readSpy = jest.spyOn(jobRepository, 'listAssignedJobs');

    await pressRadio(`Pass: ${ALARM_ITEM}`);

    expect(readSpy).not.toHaveBeenCalled();
  });

  test('shows a grade as soon as it regains focus', async () => {
    await pressRadio(`Pass: ${ALARM_ITEM}`);

    fireEvent.press(screen.getByRole('button', { name: 'Back' }));

    expect(
      screen.getByRole('button', { name: 'Continue · 1 of 3 checked' }),
    ).toBeVisible();
  });
});

test('Try again after a crash continues the same session', async () => {
  const phone = await launchSignedIn(visit.technician);
  const openSpy = jest.spyOn(phone.services.databases, 'openDatabase');
  const logSpy = jest
    .spyOn(console, 'error')
    .mockImplementation(() => undefined);
  const readSpy = jest
    .spyOn(jobRepository, 'getSite')
    .mockImplementation(() => {
      throw new Error('disk I/O error');
    });
  await pressButton(/Passenger Lift 2/);
  await screen.findByText('Something went wrong');
  readSpy.mockRestore();
  logSpy.mockRestore();

  await pressButton('Try again');

  await findSyncBadge('Synced');
  expect(openSpy).not.toHaveBeenCalled();
});

test('a recreated activity continues the same session', async () => {
  const phone = await launchSignedIn(visit.technician);
  const openSpy = jest.spyOn(phone.services.databases, 'openDatabase');

  await remountApp();

  await findSyncBadge('Synced');
  expect(openSpy).not.toHaveBeenCalled();
});

test('a first launch with no connection continues when it returns', async () => {
  const phone = createTestPhone();
  phone.network.setOnline(false);
  await launchSignedIn(visit.technician, '/', phone);
  await screen.findByText("Couldn't download your jobs");

  phone.network.setOnline(true);

  expect(
    await screen.findByRole('button', { name: 'Start · 3 checks' }),
  ).toBeVisible();
});

test('a status chip hides jobs with other statuses', async () => {
  await launchSignedIn(visit.technician);

  await pressRadio('Signed');

  expect(await screen.findByText('No matches')).toBeVisible();
});

test('the Open chip counts and lists the jobs without a date', async () => {
  await createJob(visit, { type: 'repair', scheduledAt: null });
  await launchSignedIn(visit.technician);

  await pressRadio('Open · 1');

  expect(await screen.findByText('Calder House · Repair')).toBeVisible();
});

test.each([
  [/1 missed job/, -2, 'Missed'],
  [/Upcoming/, 2, 'Scheduled'],
])(
  '%s leads to a job that is %i days from today and reads "%s"',
  async (linkName, dayOffset, expectedLabel) => {
    await createJob(visit, {
      type: 'repair',
      scheduledAt: new Date(
        Date.now() + dayOffset * millisecondsInDay,
      ).toISOString(),
    });
    await launchSignedIn(visit.technician);

    await pressButton(linkName);

    expect(
      await screen.findByRole('button', { name: expectedLabel }),
    ).toHaveTextContent(/Calder House · Repair/);
  },
);

test("an empty firm's admin is led to the set-up steps", async () => {
  await launchSignedIn((await createFirm(API_URL)).admin);

  await pressButton('Set up your firm');

  expect(await screen.findByText('Get started')).toBeVisible();
});

test("the next job's address leads to its access notes", async () => {
  await launchSignedIn(visit.technician);

  await pressButton(/14 Canal Street/);

  expect(await screen.findByText('Key at reception.')).toBeVisible();
});

test('a banner leads to a submitted job whose link is not sent', async () => {
  await gradeVisit(visit);
  await submitVisit(visit);
  await launchSignedIn(visit.technician);

  await pressButton('1 signing link to send');

  expect(await screen.findByText('Send link')).toBeVisible();
});

test('a new assignment appears without a tap', async () => {
  await launchSignedIn(visit.technician);

  await createJob(visit, { type: 'callout' });

  expect(await screen.findByText('Calder House · Call-out')).toBeVisible();
});

test('a reschedule appears without a tap', async () => {
  await launchSignedIn(visit.technician);
  await screen.findByRole('button', { name: 'Start · 3 checks' });

  await updateJob({
    client: visit.admin.client,
    path: { id: visit.job.id },
    body: {
      scheduledAt: new Date(Date.now() + 2 * millisecondsInDay).toISOString(),
    },
  });

  expect(await screen.findByText('No jobs today.')).toBeVisible();
});

test("Job detail calls the building's contact", async () => {
  const phone = await launchSignedIn(visit.technician);
  await pressButton(/Passenger Lift 2/);

  await pressButton('Call Priya Nair');

  expect(phone.services.links.openUrl).toHaveBeenCalledWith('tel:01134960200');
});
