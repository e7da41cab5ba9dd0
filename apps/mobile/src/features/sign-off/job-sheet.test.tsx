import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Path } from 'react-native-svg';

import { sendLink } from '@dev/testing/link-steps';
import {
  ALARM_ITEM,
  createJob,
  createVisit,
  fetchJob,
} from '@dev/testing/test-firm';
import {
  closeVisit,
  gradeVisit,
  putResult,
  signVisit,
  submitVisit,
} from '@dev/testing/visit-steps';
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
});

async function launchReview() {
  phone = await launchSignedIn(visit.technician, reviewPath);
}

async function signOnPad() {
  await pressButton('Sign here');
  await drawSignature();
  await pressButton('Confirm');
  await screen.findByText('Job signed');
}

describe('on Job sheet review', () => {
  beforeEach(launchReview);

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

  test("Android's back button leads to Today after signing", async () => {
    await signOnPad();

    router.back();

    expect(await screen.findByRole('heading', { name: 'Today' })).toBeVisible();
  });

  test('Back from the next job leads to Today', async () => {
    await createJob(visit, { type: 'repair' });
    await signOnPad();
    await pressButton(/Calder House · Repair/);
    await screen.findByRole('heading', { name: 'Job 1002' });

    await pressButton('Back');

    expect(await screen.findByRole('heading', { name: 'Today' })).toBeVisible();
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

    expect(
      await screen.findByText('Sign in the white box first.'),
    ).toBeVisible();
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
});

describe('on Job detail of a submitted sheet', () => {
  beforeEach(async () => {
    await submitVisit(visit);
    await sendLink(visit);
    phone = await launchSignedIn(visit.technician, `/jobs/${visit.job.id}`);
    await screen.findByText('E-mail sent');
  });

  test('Sign here signs the submitted sheet', async () => {
    const { sheetId } = await fetchJob(visit);

    await signOnPad();
    await findSyncBadge('Synced');

    expect(await fetchJob(visit)).toMatchObject({ status: 'signed', sheetId });
  });

  test('the PDF says that it needs a connection while offline', async () => {
    phone.network.setOnline(false);

    expect(
      await screen.findByText('The PDF needs a connection.'),
    ).toBeVisible();
  });

  test('a failure of the print service is reported', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
    phone.services.documents.printHtml.mockRejectedValueOnce(
      new Error('rendering failed'),
    );

    await pressButton('Print');

    expect(await screen.findByText(/^Couldn't print/)).toBeVisible();
  });
});

test("Share PDF shares a closed job's signed sheet", async () => {
  await signVisit(visit);
  await closeVisit(visit);
  const { services } = await launchSignedIn(
    visit.admin,
    `/jobs/${visit.job.id}`,
  );

  await pressButton('Share PDF');

  await waitFor(() =>
    expect(services.documents.sharePdf).toHaveBeenCalledWith(
      expect.stringContaining('Priya Nair'),
      expect.stringMatching(/^Job-sheet-.*\.pdf$/),
    ),
  );
});
