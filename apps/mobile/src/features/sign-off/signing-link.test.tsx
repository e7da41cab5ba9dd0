import { screen, waitFor } from '@testing-library/react-native';
import { millisecondsInHour } from 'date-fns/constants';
import { once } from 'node:events';

import {
  countMails,
  declineLink,
  sendLink,
  setContactEmail,
} from '@dev/testing/link-steps';
import { ALARM_ITEM, createVisit, fetchJob } from '@dev/testing/test-firm';
import { gradeVisit, putResult, submitVisit } from '@dev/testing/visit-steps';
import {
  confirmDialog,
  fillField,
  launchApp,
  launchSignedIn,
  pressButton,
} from '@tests/render-app';
import { loseRequest, loseResponse } from '@tests/test-network';
import { API_URL } from '@tests/test-phone';

let visit, phone;

beforeEach(async () => {
  visit = await createVisit(API_URL);
  await gradeVisit(visit);
});

async function pressSend(label = 'Send link') {
  await pressButton(label);
  await confirmDialog('Send');
}

describe('Send link', () => {
  beforeEach(async () => {
    phone = await launchSignedIn(
      visit.technician,
      `/jobs/${visit.job.id}/review`,
    );
  });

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
    phone.network.setOnline(false);
    await pressButton('Add a contact');
    await fillField('Name', 'Sam Hirst');
    await fillField('E-mail', 'sam@example.com');
    await pressButton('Save contact');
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

  test('a decline appears without a tap', async () => {
    await launchJobDetail();

    await declineLink(signingUrl, 'The alarm was not tested.');

    expect(await screen.findByText('The alarm was not tested.')).toBeVisible();
  });
});

test('Today reads "Link expired" after 72 hours, without asking the server', async () => {
  await submitVisit(visit);
  await sendLink(visit);
  phone = await launchSignedIn(visit.technician);
  phone.network.setOnline(false);
  // Restarted first, so that no pull corrects the phone's changed clock.
  await launchApp(phone);
  phone.services.getDeviceTimeMs.mockReturnValue(
    Date.now() + 73 * millisecondsInHour,
  );

  await launchApp(phone);

  expect(
    await screen.findByRole('button', { name: 'Link expired' }),
  ).toBeVisible();
});
