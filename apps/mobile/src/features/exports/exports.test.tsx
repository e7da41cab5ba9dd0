import { screen, waitFor } from '@testing-library/react-native';

import { createJob, createVisit, type TestVisit } from '@dev/testing/test-firm';
import {
  launchSignedIn,
  pickDateTime,
  pressButton,
  pressRadio,
} from '@tests/render-app';
import { loseRequest } from '@tests/test-network';
import { API_URL, type TestPhone } from '@tests/test-phone';

let visit: TestVisit;
let phone: TestPhone;

beforeEach(async () => {
  visit = await createVisit(API_URL);
  phone = await launchSignedIn(visit.admin, '/admin/export');
});

async function exportContent(buttonName: string): Promise<string> {
  const { shareCsv } = phone.services.documents;
  await pressButton(buttonName);
  await waitFor(() => expect(shareCsv).toHaveBeenCalled());
  return shareCsv.mock.lastCall[0];
}

test('the lift export is shared with its byte order mark', async () => {
  expect(await exportContent('Export lifts')).toMatch(
    /^\uFEFF"Lift",.*\r\n"Passenger Lift 2","Calder House",/,
  );
});

test('an export without rows is reported instead of shared', async () => {
  await pressRadio(/^Defects/);

  await pressButton('Export defects');

  await screen.findByText('No defects to export yet.');
  expect(phone.services.documents.shareCsv).not.toHaveBeenCalled();
});

test('a failed download is reported', async () => {
  phone.network.injectFault('GET /exports', loseRequest);

  await pressButton('Export lifts');

  expect(await screen.findByText(/Can't reach the server/)).toBeVisible();
});

test('a failure of the share sheet is reported', async () => {
  phone.services.documents.shareCsv.mockRejectedValue(new Error('disk full'));

  await pressButton('Export lifts');

  expect(await screen.findByText(/^Couldn't share the file/)).toBeOnTheScreen();
});

describe('the job export', () => {
  beforeEach(async () => {
    await createJob(visit, { scheduledAt: '2020-06-01T09:00:00Z' });
    await pressRadio(/^Jobs/);
  });

  async function exportJobNumbers() {
    return (await exportContent('Export jobs')).match(/(?<=^")\d+/gm)?.sort();
  }

  test('leaves out old jobs by default', async () => {
    expect(await exportJobNumbers()).toEqual(['1001']);
  });

  test('has every job once both dates are cleared', async () => {
    await pressButton('Clear Scheduled from');
    await pressButton('Clear Scheduled until');

    expect(await exportJobNumbers()).toEqual(['1001', '1002']);
  });

  test('refuses a range that ends before it starts', async () => {
    await pickDateTime(/^Scheduled until:/, '2020-01-01');

    await screen.findByText('Choose a date on or after the first one.');
    expect(screen.getByRole('button', { name: 'Export jobs' })).toBeDisabled();
  });
});
