import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  ALARM_ITEM,
  assignJob,
  BRAKE_ITEM,
  createVisit,
} from '@dev/testing/test-firm';
import { gradeVisit } from '@dev/testing/visit-steps';
import {
  confirmDialog,
  fillField,
  findSyncBadge,
  launchApp,
  launchSignedIn,
  pressButton,
  pressRadio,
} from '@tests/render-app';
import { API_URL } from '@tests/test-phone';

let visit, phone, checklistPath;

beforeEach(async () => {
  visit = await createVisit(API_URL);
  await gradeVisit(visit);
  checklistPath = `/jobs/${visit.job.id}/checklist`;
  phone = await launchSignedIn(visit.technician, checklistPath);
  phone.network.setOnline(false);
});

async function addPhoto(sourceButtonName) {
  await pressRadio(`Fail: ${ALARM_ITEM}`);
  await pressButton('Add photo');
  await pressButton(sourceButtonName);
}

test('an offline grade is counted in the badge', async () => {
  await pressRadio(`N/A: ${ALARM_ITEM}`);

  expect(await findSyncBadge('1 waiting')).toBeVisible();
});

test('a grade is selected before its tap returns', async () => {
  const button = await screen.findByRole('radio', {
    name: `N/A: ${ALARM_ITEM}`,
  });

  fireEvent.press(button);

  expect(button).toBeChecked();
});

test('a grade and its note survive the app being killed during a photo capture', async () => {
  await pressRadio(`Fail: ${ALARM_ITEM}`);
  await fillField(`Note: ${ALARM_ITEM}`, 'Silent');
  await pressButton('Add photo');

  await launchApp(phone, checklistPath);

  expect(
    await screen.findByRole('radio', { name: `Fail: ${ALARM_ITEM}` }),
  ).toBeChecked();
  expect(screen.getByLabelText(`Note: ${ALARM_ITEM}`)).toHaveDisplayValue(
    'Silent',
  );
});

test.each([
  [ALARM_ITEM, '  ', 'A Fail needs a note or a photo.'],
  [BRAKE_ITEM, 'Worn', 'A Fail on this item needs a photo.'],
])(
  'Submit highlights "%s" when it fails with the note %j',
  async (itemText, note, expectedMessage) => {
    await pressRadio(`Fail: ${itemText}`);
    await fillField(`Note: ${itemText}`, note);

    await pressButton('Submit for sign-off');

    expect(await screen.findByText(expectedMessage)).toBeVisible();
  },
);

test.each(['Take photo', 'From library'])(
  '%s adds a pending photo resized to 2,048 px',
  async (buttonName) => {
    await addPhoto(buttonName);

    expect(
      await screen.findByRole('button', { name: 'Photo: Waiting to upload' }),
    ).toBeVisible();
    expect(phone.services.images.resizePhoto).toHaveBeenCalledWith(
      expect.any(String),
      2048,
    );
  },
);

test('Add photo is disabled at 10 photos', async () => {
  phone.services.images.pickPhotos.mockImplementation(async (maxCount) =>
    Array(maxCount).fill('file:///cache/library.jpg'),
  );

  await addPhoto('From library');
  await screen.findByText('10 of 10');

  expect(screen.getByRole('button', { name: 'Add photo' })).toBeDisabled();
});

test('a photo can be removed from its full-size view', async () => {
  await addPhoto('Take photo');
  await pressButton('Photo: Waiting to upload');

  await pressButton('Remove photo');
  await confirmDialog('Remove');
  await screen.findByRole('button', { name: 'Add photo' });

  await waitFor(() =>
    expect(screen.queryByRole('button', { name: /^Photo/ })).toBeNull(),
  );
});

test('a grade that cannot be stored is reported and not shown', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  phone.services.databases.setReadOnly(true);

  await pressRadio(`Fail: ${ALARM_ITEM}`);

  expect(await screen.findByText(/^Not saved/)).toBeVisible();
  expect(
    screen.getByRole('radio', { name: `Fail: ${ALARM_ITEM}` }),
  ).not.toBeChecked();
});

describe('when the server refuses a grade', () => {
  beforeEach(async () => {
    await pressRadio(`N/A: ${ALARM_ITEM}`);
    await assignJob(visit, visit.admin);
    phone.network.setOnline(true);
    await pressButton('Sync status: 1 not sent');
  });

  test('Sync status shows the reason', async () => {
    expect(
      await screen.findByText('Job 1001 is not assigned to you.'),
    ).toBeVisible();
  });

  test('Retry sends it after the job is assigned back', async () => {
    await assignJob(visit, visit.technician);

    await pressButton('Retry');

    expect(await screen.findByText('Everything is sent')).toBeVisible();
  });
});
