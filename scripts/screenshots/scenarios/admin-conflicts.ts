// Screens whose record changes on the server while they are open.
import * as api from '@/api/generated';
import { setClockOffset } from '@dev/testing/link-steps';
import {
  createJob,
  createVisit,
  TEST_PASSWORD,
  type TestVisit,
} from '@dev/testing/test-firm';
import { gradeVisit, signVisit } from '@dev/testing/visit-steps';

import type { ScreenDriver } from '../screen-driver';

async function captureRefusedAssignment(
  driver: ScreenDriver,
  visit: TestVisit,
): Promise<void> {
  await createJob(visit);
  await driver.page.goto('/admin/jobs');
  await driver.tapButton(/^Select$/);
  await driver.tapButton('Select all');
  await driver.tapButton('Assign 2 jobs');
  await driver.tapButton(/^Technician:/);
  await driver.tapRadio('Ruth Adeyemi');
  await gradeVisit(visit);
  await signVisit(visit);
  await driver.tapButton('Confirm and assign');
  await driver.getButton('Done').waitFor();
  await driver.captureScreen('bulk-assign-refused');
}

async function captureTemplateConflicts(
  driver: ScreenDriver,
  { admin: { client }, job }: TestVisit,
): Promise<void> {
  const path = { id: job.templateId };
  await driver.page.goto(`/admin/templates/${path.id}/edit`);
  await driver.getButton('Save template').waitFor();
  await api.updateTemplate({ client, path, body: { name: 'Brief visit' } });
  await driver.getText('was saved meanwhile').waitFor();
  await driver.captureScreen('template-changed');
  await api.deleteTemplate({ client, path });
  await driver.getText('has been deleted').waitFor();
  await driver.captureScreen('template-deleted');
}

async function captureInvitationStates(
  driver: ScreenDriver,
  { admin: { client } }: TestVisit,
): Promise<void> {
  await driver.page.goto('/admin/users');
  await driver.tapRadio('Invitations');
  await driver.captureScreen('invitations-empty');

  const { id, code } = await api.createInvitation({
    client,
    body: { email: 'samira.haddad@example.com', role: 'technician' },
  });
  await setClockOffset(driver.apiUrl, 8 * 24);
  await driver.page.goto(`/admin/invitations/${id}`);
  await driver.getText('Expired').waitFor();
  await driver.captureScreen('invitation-expired');
  await setClockOffset(driver.apiUrl, 0);
  await api.signUp({ client, body: { code, password: TEST_PASSWORD } });
  await driver.getHeading('Invitation accepted').waitFor();
  await driver.captureScreen('invitation-accepted');
}

export async function captureScreens(driver: ScreenDriver): Promise<void> {
  const visit = await createVisit(driver.apiUrl);
  await driver.signIn(visit.admin.user.email);
  await captureRefusedAssignment(driver, visit);
  await captureTemplateConflicts(driver, visit);
  await captureInvitationStates(driver, visit);
}
