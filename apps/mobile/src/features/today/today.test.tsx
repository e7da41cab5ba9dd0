import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { logOut, updateJob } from '@/api/generated';
import * as jobRepository from '@/features/jobs/repository';
import { ALARM_ITEM, createJob, createVisit } from '@dev/testing/test-firm';
import {
  confirmDialog,
  launchApp,
  launchSignedIn,
  openTab,
  pressButton,
  pressRadio,
} from '@tests/render-app';
import { hangRequest } from '@tests/test-network';
import { API_URL, createTestPhone } from '@tests/test-phone';

const DAY_MS = 24 * 60 * 60 * 1000;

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

test('Today opens from the phone after a restart with no connection', async () => {
  const phone = await launchSignedIn(visit.technician);
  phone.network.setOnline(false);

  await launchApp(phone);

  expect(
    await screen.findByRole('button', { name: 'Start · 3 checks' }),
  ).toBeVisible();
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
  [/1 missed job/, -2],
  [/Upcoming/, 2],
])(
  '%s leads to a job that is %i days from today',
  async (linkName, dayOffset) => {
    await createJob(visit, {
      type: 'repair',
      scheduledAt: new Date(Date.now() + dayOffset * DAY_MS).toISOString(),
    });
    await launchSignedIn(visit.technician);

    await pressButton(linkName);

    expect(await screen.findByText('Calder House · Repair')).toBeVisible();
  },
);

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
    body: { scheduledAt: new Date(Date.now() + 2 * DAY_MS).toISOString() },
  });

  expect(await screen.findByText('No jobs today.')).toBeVisible();
});

test('a revoked session leads to sign-in without a tap', async () => {
  await launchSignedIn(visit.technician);
  await screen.findByRole('button', { name: 'Start · 3 checks' });

  await logOut({ client: visit.technician.client });

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeVisible();
});

test('signing out closes the live connection', async () => {
  const phone = createTestPhone();
  const createWebSocket = jest.spyOn(phone.services, 'createWebSocket');
  await launchSignedIn(visit.technician, '/', phone);
  const closeSocket = jest.spyOn(
    createWebSocket.mock.results.at(-1).value,
    'close',
  );

  await openTab('More');
  await pressButton('Sign out');
  await confirmDialog('Sign out');

  // `ws` passes a close code when it is the server that closes the socket.
  await waitFor(() => expect(closeSocket).toHaveBeenCalledWith());
});

test("Job detail calls the building's contact", async () => {
  const phone = await launchSignedIn(visit.technician);
  await pressButton(/Passenger Lift 2/);

  await pressButton('Call Priya Nair');

  expect(phone.services.links.openUrl).toHaveBeenCalledWith('tel:01134960200');
});
