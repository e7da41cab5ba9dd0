import { getLift } from '@/api/generated';
import {
  addCalendarDays,
  formatDate,
  formatShortDate,
  getLocalDate,
} from '@/domain/dates';
import { fetchJob } from '@dev/testing/test-firm';
import { createPlannedVisit } from '@dev/testing/test-plans';
import { gradeVisit, signVisit } from '@dev/testing/visit-steps';

import { expect, test } from './support/fixtures';

test('Acceptance 10: closing a job on a 30-day plan schedules the next job 30 days later and updates nextDueAt', async ({
  app,
  visit,
}) => {
  const plannedVisit = await createPlannedVisit(visit);
  await gradeVisit(plannedVisit);
  await signVisit(plannedVisit);
  await app.signIn(visit.admin.user.email);
  await app.openTab('Lifts');
  await app.tapButton(/Passenger Lift 2/);
  await app.tapButton(/Routine.*Signed/);

  await app.tapButton('Close job');
  await app.tapButton('Confirm and close');

  await expect(app.getText(/^Closed$/)).toBeVisible();
  const { closedAt } = await fetchJob(plannedVisit);
  const closingDate = getLocalDate(String(closedAt), 'Europe/London');
  const expectedDate = addCalendarDays(closingDate, 30);
  const expectedSchedule = `${formatShortDate(expectedDate, closingDate)} 09:00`;
  await expect(app.getButton(`Next job: ${expectedSchedule}`)).toBeVisible();
  await app.goBack();
  await expect(
    app.getButton(new RegExp(`Routine.*${expectedSchedule}.*Scheduled`)),
  ).toBeVisible();
  await expect(
    app.getText(`Compliant, next due ${formatDate(expectedDate)}`),
  ).toBeVisible();
  const lift = await getLift({
    client: visit.admin.client,
    path: { id: visit.lift.id },
  });
  expect(lift.nextDueAt).toBe(expectedDate);
});
