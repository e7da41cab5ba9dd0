import { fireEvent, screen } from '@testing-library/react-native';
import { Path } from 'react-native-svg';

import { ALARM_ITEM, createVisit, fetchJob } from '@dev/testing/test-firm';
import { gradeVisit, putResult } from '@dev/testing/visit-steps';
import {
  drawSignature,
  fillField,
  findSyncBadge,
  launchApp,
  launchSignedIn,
  pressButton,
} from '@tests/render-app';
import { API_URL } from '@tests/test-phone';

let visit, phone, reviewPath;

beforeEach(async () => {
  visit = await createVisit(API_URL);
  await gradeVisit(visit);
  reviewPath = `/jobs/${visit.job.id}/review`;
  phone = await launchSignedIn(visit.technician, reviewPath);
});

async function signOnPad() {
  await pressButton('Sign here');
  await drawSignature();
  await pressButton('Confirm');
  await screen.findByText('Job signed');
}

test("the building's contact is preselected", async () => {
  expect(
    await screen.findByRole('radio', { name: /Priya Nair/ }),
  ).toBeChecked();
});

test('notes and labour survive a restart', async () => {
  await fillField('Your notes', 'Oiled the guides.');
  await fillField('Labour minutes', '55');

  await launchApp(phone, reviewPath);

  expect(await screen.findByLabelText('Your notes')).toHaveDisplayValue(
    'Oiled the guides.',
  );
  expect(screen.getByLabelText('Labour minutes')).toHaveDisplayValue('55');
});

test('Confirm sends the sheet as displayed, with the signature', async () => {
  await fillField('Your notes', 'Oiled the guides.');
  await fillField('Labour minutes', '55');

  await signOnPad();
  await findSyncBadge('Synced');

  expect(await fetchJob(visit)).toMatchObject({
    status: 'signed',
    technicianNotes: 'Oiled the guides.',
    labourMinutes: 55,
    signature: { signerName: 'Priya Nair' },
  });
});

test('a contact added offline becomes the signer', async () => {
  phone.network.setOnline(false);
  await pressButton('Add a contact');
  await fillField('Name', 'Sam Hirst');
  await fillField('E-mail', 'sam@example.com');

  await pressButton('Save contact');

  expect(
    await screen.findByRole('radio', { name: /Sam Hirst/, checked: true }),
  ).toBeVisible();
});

test('leaving a started contact form asks before discarding it', async () => {
  await pressButton('Add a contact');
  await fillField('Name', 'Sam Hirst');

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeVisible();
});

test('a blank pad is refused', async () => {
  await pressButton('Sign here');

  await pressButton('Confirm');

  expect(await screen.findByText('Sign in the white box first.')).toBeVisible();
});

test('the strokes remain when the pad is resized', async () => {
  await pressButton('Sign here');
  await drawSignature();
  const pathData = screen.UNSAFE_getByType(Path).props.d;

  fireEvent(screen.getByLabelText('Signature pad'), 'layout', {
    nativeEvent: { layout: { width: 520 } },
  });

  expect(screen.UNSAFE_getByType(Path).props.d).toBe(pathData);
});

test('Confirm can be repeated with the same drawing after a failed export', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  phone.services.images.exportSvg.mockRejectedValueOnce(
    new Error('toDataURL timed out'),
  );
  await pressButton('Sign here');
  await drawSignature();
  await pressButton('Confirm');
  await screen.findByText(/^Not saved/);

  await pressButton('Confirm');

  expect(await screen.findByText('Job signed')).toBeVisible();
});

test('an outdated sheet shows what changed', async () => {
  phone.network.setOnline(false);
  await putResult(visit, ALARM_ITEM, { grade: 'na' });
  await signOnPad();

  phone.network.setOnline(true);

  expect(await screen.findByText('Was: Pass Now: N/A')).toBeVisible();
});
