// A firm with names of the maximum length, and a list of 900 lifts.
import * as api from '@/api/generated';
import { MAX_NAME_LENGTH, MAX_TICKET_SUBJECT_LENGTH } from '@/domain/limits';
import { buildLiftsCsv, importCsv } from '@dev/testing/spreadsheets';
import { createVisit } from '@dev/testing/test-firm';
import { createPlannedVisit, type PlannedVisit } from '@dev/testing/test-plans';

import type { ScreenDriver } from '../screen-driver';

const LONG_EMAIL =
  'bartholomew.featherstonehaugh.facilities@northern-estates-management.example.com';

function buildLongName(text: string, length = MAX_NAME_LENGTH): string {
  return text.padEnd(length, ` ${text}`);
}

async function renameRecords({
  admin: { client },
  technician,
  lift,
  contact,
  job,
}: PlannedVisit): Promise<void> {
  await api.updateFirm({
    client,
    body: { name: buildLongName('Northgate Lifts'), phone: '0113 496 0100' },
  });
  await api.updateProfile({
    client: technician.client,
    body: { displayName: buildLongName('Bartholomew Featherstonehaugh') },
  });
  await api.updateBuilding({
    client,
    path: { id: lift.buildingId },
    body: {
      name: buildLongName('Calder House'),
      addressText: buildLongName('14 Canal Street, Leeds'),
    },
  });
  await api.updateContact({
    client,
    path: { id: contact.id },
    body: { name: buildLongName('Priya Nair'), email: LONG_EMAIL },
  });
  await api.updateLift({
    client,
    path: { id: lift.id },
    body: { name: buildLongName('Passenger Lift') },
  });
  await api.updateTemplate({
    client,
    path: { id: job.templateId },
    body: { name: buildLongName('Annual visit') },
  });
}

export async function captureScreens(driver: ScreenDriver): Promise<void> {
  const visit = await createPlannedVisit(await createVisit(driver.apiUrl));
  const { admin, technician, lift, job, plan } = visit;
  await renameRecords(visit);
  const invitation = await api.createInvitation({
    client: admin.client,
    body: { email: LONG_EMAIL, role: 'technician' },
  });
  const ticket = await api.createTicket({
    client: technician.client,
    body: {
      subject: buildLongName('Label will not scan', MAX_TICKET_SUBJECT_LENGTH),
      body: LONG_EMAIL,
      liftId: lift.id,
    },
  });
  await driver.signIn(admin.user.email);

  const paths = {
    jobs: '/admin/jobs',
    'edit-job': `/admin/jobs/${job.id}/edit`,
    plans: '/admin/plans',
    plan: `/admin/plans/${plan.id}`,
    buildings: '/admin/buildings',
    building: `/admin/buildings/${lift.buildingId}`,
    templates: '/admin/templates',
    template: `/admin/templates/${job.templateId}`,
    users: '/admin/users',
    user: `/admin/users/${technician.user.uid}`,
    invitation: `/admin/invitations/${invitation.id}`,
    inbox: '/admin/tickets',
    ticket: `/tickets/${ticket.id}`,
    label: `/admin/lifts/${lift.id}/label`,
  };
  for (const [name, path] of Object.entries(paths)) {
    await driver.page.goto(path, { waitUntil: 'networkidle' });
    await driver.getButton(/^Back$/).waitFor();
    await driver.captureScreen(name);
  }
  await driver.tapButton('Regenerate code');
  await driver.captureScreen('dialog');

  await importCsv(admin, buildLiftsCsv(899));
  await driver.page.goto('/admin/lifts/labels');
  await driver.tapCheckbox('All 900 lifts listed');
  await driver.captureScreen('label-sheets');
  await driver.scrollDown(20_000);
  await driver.captureScreen('label-sheets-scrolled');
}
