import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { once } from 'node:events';
import { Path } from 'react-native-svg';

import {
  countMails,
  declineLink,
  sendLink,
  setContactEmail,
} from '@dev/testing/link-steps';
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
  confirmDialog,
  drawSignature,
  fillField,
  findSyncBadge,
  launchApp,
  launchSignedIn,
  pressButton,
} from '@tests/render-app';
import { loseRequest, loseResponse } from '@tests/test-network';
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

async function pressSend(label = 'Send link') {
  await pressButton(label);
  await confirmDialog('Send');
}

async function addContactOffline() {
  phone.network.setOnline(false);
  await pressButton('Add a contact');
  await fillField('Name', 'Sam Hirst');
  await fillField('E-mail', 'sam@example.com');
  await pressButton('Save contact');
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
    await addContactOffline();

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

describe('Send link', () => {
  beforeEach(launchReview);

  test('submits the sheet as displayed and mails the contact', async () => {
    await fillField('Your notes', 'Oiled the guides.');
    await fillField('Labour minutes', '55');
    await screen.findByText('Set by you');

    await pressSend();
    await screen.findByText('E-mail sent');

    expect(await fetchJob(visit)).toMatchObject({
      technicianNotes: 'Oiled the guides.',
      labourMinutes: 55,
      signRequest: { recipientEmail: 'priya.nair@example.com' },
    });
  });

  test('names the queued work that it is sending', async () => {
    phone.network.injectFault('POST /jobs', async (request, signal) => {
      await once(signal, 'abort');
      return loseRequest(request, signal);
    });

    await pressSend();

    expect(await screen.findByText('Sending 1 job sheet…')).toBeVisible();
  });

  test('sends no second mail after a lost response', async () => {
    const email = await setContactEmail(visit);
    phone.network.injectFault('POST /sign-requests', loseResponse);
    await pressSend();

    await pressButton('Try again');
    await screen.findByText('E-mail sent');

    expect(await countMails(API_URL, email)).toBe(1);
  });

  test('keeps a contact added offline as the recipient of a retry', async () => {
    await addContactOffline();
    await screen.findByRole('radio', { name: /Sam Hirst/, checked: true });
    phone.network.injectFault('POST /sign-requests', loseRequest);
    phone.network.setOnline(true);
    await pressSend();

    await pressButton('Try again');
    await screen.findByText('E-mail sent');

    expect((await fetchJob(visit)).signRequest.recipientName).toBe('Sam Hirst');
  });

  test('shows what changed when the sheet is outdated', async () => {
    await pressButton('Send link');
    await putResult(visit, ALARM_ITEM, { grade: 'na' });

    await confirmDialog('Send');

    expect(await screen.findByText('Was: Pass Now: N/A')).toBeVisible();
  });

  test('can be postponed offline, and Today then reads "Link not sent"', async () => {
    phone.network.setOnline(false);

    await pressButton('Finish and send later');
    await confirmDialog('Finish');

    expect(
      await screen.findByRole('button', { name: /Link not sent/ }),
    ).toBeVisible();
  });
});

describe('on Job detail after a link was sent', () => {
  let signingUrl;

  beforeEach(async () => {
    await submitVisit(visit);
    signingUrl = await sendLink(visit);
  });

  async function launchJobDetail(user = visit.technician) {
    phone = await launchSignedIn(user, `/jobs/${visit.job.id}`);
    await screen.findByText('E-mail sent');
  }

  test.each(['technician', 'admin'])(
    'Resend by the %s replaces the link',
    async (role) => {
      await launchJobDetail(visit[role]);

      await pressSend('Resend');
      await screen.findByText('Link created for Priya Nair');

      expect((await fetch(signingUrl)).status).toBe(410);
    },
  );

  test('Share link shares the mailed link', async () => {
    await launchJobDetail();

    await pressButton('Share link');

    await waitFor(() =>
      expect(phone.services.documents.shareText).toHaveBeenCalledWith(
        expect.stringContaining(signingUrl),
      ),
    );
  });

  test('Open link opens the mailed link', async () => {
    await launchJobDetail();

    await pressButton('Open link');

    await waitFor(() =>
      expect(phone.services.links.openUrl).toHaveBeenCalledWith(signingUrl),
    );
  });

  test('Edit sheet unlocks the job and expires the link', async () => {
    await launchJobDetail();

    await pressButton('Edit sheet');
    await confirmDialog('Edit sheet');

    expect(await screen.findByText('Submit for sign-off')).toBeVisible();
    expect((await fetch(signingUrl)).status).toBe(410);
  });

  test('Sign here signs the submitted sheet', async () => {
    await launchJobDetail();
    const { sheetId } = await fetchJob(visit);

    await signOnPad();
    await findSyncBadge('Synced');

    expect(await fetchJob(visit)).toMatchObject({ status: 'signed', sheetId });
  });

  test('the PDF says that it needs a connection while offline', async () => {
    await launchJobDetail();

    phone.network.setOnline(false);

    expect(
      await screen.findByText('The PDF needs a connection.'),
    ).toBeVisible();
  });

  test('a failure of the print service is reported', async () => {
    await launchJobDetail();
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
    phone.services.documents.printHtml.mockRejectedValueOnce(
      new Error('rendering failed'),
    );

    await pressButton('Print');

    expect(await screen.findByText(/^Couldn't print/)).toBeVisible();
  });

  test('a decline appears without a tap', async () => {
    await launchJobDetail();

    await declineLink(signingUrl, 'The alarm was not tested.');

    expect(await screen.findByText('The alarm was not tested.')).toBeVisible();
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
