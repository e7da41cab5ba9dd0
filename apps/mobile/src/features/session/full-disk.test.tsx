// The tests of the checklist and of tickets cover a grade and a reply.
import { screen } from '@testing-library/react-native';

import { ALARM_ITEM, createVisit } from '@dev/testing/test-firm';
import { gradeVisit, putResult } from '@dev/testing/visit-steps';
import {
  drawSignature,
  fillField,
  launchSignedIn,
  pressButton,
} from '@tests/render-app';
import { API_URL } from '@tests/test-phone';

const STORAGE_NAMES = ['databases', 'files'];

let visit, jobPath;

/** Returns the storage, which fails every write. */
async function launchWithFullDisk(path, storageName = 'databases') {
  const phone = await launchSignedIn(visit.technician, path);
  phone.network.setOnline(false);
  phone.services[storageName].setReadOnly(true);
  return phone.services[storageName];
}

beforeEach(async () => {
  // The app logs each failed write.
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  visit = await createVisit(API_URL);
  jobPath = `/jobs/${visit.job.id}`;
  await gradeVisit(visit);
});

test('a note is marked as not saved and stays in its field', async () => {
  await putResult(visit, ALARM_ITEM, { note: 'Quiet' });
  await launchWithFullDisk(`${jobPath}/checklist`);

  await fillField(`Note: ${ALARM_ITEM}`, 'Quiet.');

  expect(await screen.findByText('This text is not saved.')).toBeVisible();
  expect(screen.getByLabelText(`Note: ${ALARM_ITEM}`)).toHaveDisplayValue(
    'Quiet.',
  );
});

test('a ticket is reported as not saved and stays in its form', async () => {
  await launchWithFullDisk('/tickets/new');
  await fillField('Subject', 'Label will not scan');
  await fillField('Message', 'It is torn.');

  await pressButton('Send ticket');

  expect(await screen.findByText(/^Not saved/)).toBeVisible();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('It is torn.');
});

test('a screenshot is reported as not added and is not shown', async () => {
  await launchWithFullDisk('/tickets/new', 'files');

  await pressButton('Add screenshot');

  expect(await screen.findByText(/^The screenshot wasn't added/)).toBeVisible();
  expect(screen.queryByRole('button', { name: 'View screenshot' })).toBeNull();
});

describe.each(STORAGE_NAMES)('when writes to %s fail', (storageName) => {
  async function confirmSignature() {
    await pressButton('Sign here');
    await drawSignature();
    await pressButton('Confirm');
    await screen.findByText(/^Not saved/);
  }

  test('a photo is reported as not saved and is not shown', async () => {
    await putResult(visit, ALARM_ITEM, { note: 'Quiet' });
    await launchWithFullDisk(`${jobPath}/checklist`, storageName);
    await pressButton('Add photo');

    await pressButton('Take photo');
    await screen.findByText(/^The photo wasn't saved/);
    await pressButton('Back');

    await screen.findByLabelText(`Note: ${ALARM_ITEM}`);
    expect(screen.queryByRole('button', { name: /^Photo/ })).toBeNull();
  });

  test('a signature is reported as not saved and the job is not signed', async () => {
    await launchWithFullDisk(`${jobPath}/review`, storageName);

    await confirmSignature();

    expect(screen.queryByText('Job signed')).toBeNull();
  });

  test('the same drawing can be confirmed once space returns', async () => {
    const storage = await launchWithFullDisk(`${jobPath}/review`, storageName);
    await confirmSignature();
    storage.setReadOnly(false);

    await pressButton('Confirm');

    expect(await screen.findByText('Job signed')).toBeVisible();
  });
});
