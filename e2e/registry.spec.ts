import { addCalendarDays, getLocalDate } from '@/domain/dates';
import { createFirm } from '@dev/testing/test-firm';

import { expect, test } from './support/fixtures';

test('Acceptance 2: a registered lift is due once its next due date is within 14 days', async ({
  app,
}) => {
  const { admin } = await createFirm(app.apiUrl);
  const today = getLocalDate(new Date().toISOString(), 'Europe/London');
  await app.signIn(admin.user.email);
  await app.openTab('Lifts');

  await app.tapButton('Add a lift');
  await app.fillField('Lift name', 'Passenger Lift 1');
  await app.tapButton('Building: Choose a building');
  await app.tapButton('Add a building');
  await app.fillField('Building name', 'Calder House');
  await app.fillField(/^Address/, '14 Canal Street, Leeds');
  await app.tapButton('Save building');
  await app.tapRadio('Traction');
  await app.tapButton('Save lift');
  await expect(app.getText('Compliant · No due date set')).toBeVisible();

  await app.tapButton('Edit lift');
  await app.pickDateTime(/^Next due/, addCalendarDays(today, 14));
  await app.tapButton('Save lift');
  await app.getHeading('Passenger Lift 1').waitFor();
  await app.goBack();

  await expect(app.getHeading('Calder House')).toBeVisible();
  await expect(app.getButton(/Passenger Lift 1.*Due$/)).toBeVisible();
});

test('a filter that a link selects is scrolled into view', async ({
  app,
  visit,
}) => {
  await app.signIn(visit.technician.user.email);

  await app.page.goto('/lifts?filter=certificate_expired');

  await expect(app.page.getByRole('radio', { checked: true })).toBeInViewport({
    ratio: 1,
  });
});
