import { createJob, createVisit } from '@dev/testing/test-firm';
import { closeVisit, gradeVisit, signVisit } from '@dev/testing/visit-steps';

import { expect, test } from './support/fixtures';

test("Acceptance 3: a known QR code opens the lift's jobs and history", async ({
  app,
  visit,
}) => {
  await gradeVisit(visit);
  await signVisit(visit);
  await closeVisit(visit);
  await createJob(visit, { type: 'repair' });
  await app.signIn(visit.technician.user.email);
  await app.openTab('Scan');

  await app.scanCode(visit.lift.qrToken);

  await expect(app.getHeading('Passenger Lift 2')).toBeVisible();
  await expect(app.getButton(/Repair.*Scheduled/)).toBeVisible();
  await expect(app.getButton(/Routine · Tom Okafor.*All passed/)).toBeVisible();
});

test("Acceptance 4: another firm's QR code is not in the registry", async ({
  app,
  visit,
}) => {
  const foreignVisit = await createVisit(app.apiUrl);
  await app.signIn(visit.technician.user.email);
  await app.openTab('Scan');

  await app.scanCode(foreignVisit.lift.qrToken);

  await expect(app.getText("Lift not in your firm's registry.")).toBeVisible();
});
