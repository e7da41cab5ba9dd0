import type { AppDriver } from '@dev/testing/app-driver';
import { createTestPng } from '@dev/testing/images';
import {
  fetchTickets,
  REPLY_TEXT,
  TICKET_BODY,
  TICKET_SUBJECT,
} from '@dev/testing/ticket-steps';

import { expect, test } from './support/fixtures';

async function openTickets(app: AppDriver): Promise<void> {
  await app.openTab('More');
  await app.tapButton('Support tickets');
}

test.beforeEach(async ({ app, visit }) => {
  await app.signIn(visit.technician.user.email);
  await openTickets(app);
  await app.tapButton('New ticket');
  await app.fillField('Subject', TICKET_SUBJECT);
  await app.fillField('Message', TICKET_BODY);
});

test("Acceptance 11: a ticket linked to a lift appears in the inbox, and an admin reply shows in the technician's thread", async ({
  app,
  secondApp: adminApp,
  visit,
}) => {
  await adminApp.signIn(visit.admin.user.email);
  await adminApp.openTab('Admin');
  await adminApp.tapButton('Tickets inbox');
  await expect(adminApp.getText('No tickets to answer.')).toBeVisible();

  await app.tapButton('Lift (optional)');
  await app.tapRadio('Passenger Lift 2');
  await app.tapButton('Send ticket');

  await expect(adminApp.getButton(TICKET_SUBJECT)).toContainText(
    'Tom Okafor · Passenger Lift 2 · Calder House',
  );

  await adminApp.tapButton(TICKET_SUBJECT);
  await adminApp.fillField('Reply', REPLY_TEXT);
  await adminApp.tapButton('Send reply');

  await expect(app.getText(REPLY_TEXT)).toBeInViewport();
  await expect(app.getText('Answered')).toBeVisible();
});

test('a ticket that is sent eight times exists once', async ({
  app,
  visit,
}) => {
  let sendCount = 0;
  await app.page.route(`${app.apiUrl}/tickets`, async (route) => {
    const response = await route.fetch();
    sendCount += 1;
    await (sendCount < 8 ? route.abort() : route.fulfill({ response }));
  });

  await app.tapButton('Send ticket');
  await app.getText(TICKET_BODY).waitFor();
  await app.tapButton('Sync status');
  await expect(async () => {
    await app.tapButton('Try now');
    expect(sendCount).toBe(8);
  }).toPass({ intervals: [100] });

  await expect(app.getText('Everything is sent')).toBeVisible();
  expect(await fetchTickets(visit.admin)).toHaveLength(1);
});

test('a ticket and its screenshot written offline are sent after a restart', async ({
  app,
  visit,
}) => {
  await app.setOffline(true);
  await app.pickFile('Add screenshot', {
    name: 'screenshot.png',
    mimeType: 'image/png',
    buffer: createTestPng(),
  });
  await app.getButton('View screenshot').waitFor();
  await app.tapButton('Send ticket');
  await app.getSyncBadge('2 waiting').waitFor();

  await app.restartApp();
  await openTickets(app);
  await expect(app.getButton(TICKET_SUBJECT)).toContainText('Waiting to send');
  await app.setOffline(false);

  await expect(app.getSyncBadge('Synced')).toBeVisible();
  expect(await fetchTickets(visit.admin)).toMatchObject([
    { subject: TICKET_SUBJECT, hasScreenshot: true },
  ]);
});

test('a long thread keeps its newest reply in view when its height shrinks', async ({
  app,
}) => {
  await app.fillField('Message', 'Fault code 41\n'.repeat(60));
  await app.tapButton('Send ticket');
  await app.fillField('Reply', REPLY_TEXT);
  await app.tapButton('Send reply');
  await app.getSyncBadge('Synced').waitFor();

  await app.page.setViewportSize({ width: 390, height: 480 });

  await expect(app.getText(REPLY_TEXT)).toBeInViewport({ ratio: 1 });
});
