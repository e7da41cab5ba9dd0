// A visit with the longest names and notes that the server accepts, among many jobs.
import * as api from '@/api/generated';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '@/domain/limits';
import { fetchDefects } from '@dev/testing/defect-steps';
import { createJob, createVisit, type TestVisit } from '@dev/testing/test-firm';
import {
  closeVisit,
  putResult,
  signVisit,
  startVisit,
} from '@dev/testing/visit-steps';

import type { ScreenDriver } from '../screen-driver';

const JOB_COUNT = 40;
const NOTE = ''.padEnd(MAX_NOTE_LENGTH, 'The closer spring is weak. ');

function padName(name: string): string {
  return name
    .padEnd(MAX_NAME_LENGTH, ' of the north-east outpatient wing')
    .trim();
}

/** Returns a visit whose lift has a closed job and an open defect. */
async function createLongVisit(apiUrl: string): Promise<TestVisit> {
  const visit = await createVisit(apiUrl);
  const { client } = visit.admin;
  const text = padName('Landing doors close');
  await api.updateProfile({
    client: visit.technician.client,
    body: { displayName: padName('Tom Okafor') },
  });
  await api.updateBuilding({
    client,
    path: { id: visit.lift.buildingId },
    body: {
      name: padName('Calder House'),
      addressText: padName('14 Canal Street'),
    },
  });
  await api.updateLift({
    client,
    path: { id: visit.lift.id },
    body: { name: padName('Bed Lift'), manufacturer: padName('Kone') },
  });
  await api.updateContact({
    client,
    path: { id: visit.contact.id },
    body: { name: padName('Priya Nair') },
  });
  const template = await api.createTemplate({
    client,
    body: {
      name: padName('Routine visit'),
      items: [{ section: padName('Landings'), text }],
    },
  });
  await api.deleteJob({ client, path: { id: visit.job.id } });
  visit.job = await createJob(visit, { templateId: template.id });
  await startVisit(visit);
  await putResult(visit, text, { grade: 'fail', note: NOTE });
  await signVisit(visit);
  await closeVisit(visit);
  return visit;
}

async function captureRepairJob(
  driver: ScreenDriver,
  visit: TestVisit,
): Promise<void> {
  const [defect] = await fetchDefects(visit);
  if (!defect) throw new Error(`lift ${visit.lift.id} has no open defect`);
  const job = await api.createRepairJob({
    client: visit.admin.client,
    path: { id: defect.id },
    body: { assigneeUid: visit.technician.user.uid },
  });
  await driver.page.goto(`/jobs/${job.id}`);
  await driver.getButton(/Found today/).scrollIntoViewIfNeeded();
  await driver.captureScreen('repair-job');
}

export async function captureScreens(driver: ScreenDriver): Promise<void> {
  const visit = await createLongVisit(driver.apiUrl);
  for (let index = 0; index < JOB_COUNT; index += 1)
    await createJob(visit, { instructions: NOTE });
  await driver.signIn(visit.technician.user.email);
  await driver.captureScreen('today');
  await driver.scrollDown(1500);
  await driver.captureScreen('today-list');
  await driver.openTab('More');
  await driver.captureScreen('more');
  await driver.openTab('Lifts');
  await driver.captureScreen('lifts');
  await driver.tapButton(/^Bed Lift.*Traction/);
  await driver.captureScreen('lift');
  await driver.getHeading('History').scrollIntoViewIfNeeded();
  await driver.captureScreen('lift-history');
  await driver.tapButton(/Found today/);
  await driver.captureScreen('defect');
  await driver.goBack();
  await driver.tapButton(/^Routine.*Scheduled/);
  await driver.captureScreen('job');
  await driver.tapButton(/^Start$/);
  await driver.captureScreen('checklist');
  await driver.tapRadio(/^Fail/);
  await driver.fillField(/^Note/, NOTE);
  await driver.captureScreen('checklist-note');
  await driver.tapButton('Submit for sign-off');
  await driver.captureScreen('job-sheet');
  await driver.tapButton('Send link');
  await driver.captureScreen('send-dialog');
  await driver.confirmDialog('Cancel');
  await driver.tapButton('Sign here');
  await driver.captureScreen('signature');
  await driver.tapButton('Someone else signs');
  await driver.captureScreen('who-signs');
  await driver.tapButton('Sign here');
  await driver.drawSignature();
  await driver.tapButton('Confirm');
  await driver.captureScreen('signed');
  await captureRepairJob(driver, visit);
}
