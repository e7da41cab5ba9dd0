import { findSubmissionProblem } from '@/domain/checklist';
import type { JobDetail } from '@/domain/job-detail';
import { findJobDetail, getSite } from '@/features/jobs/repository';
import * as jobActions from '@/sync/job-actions';
import { signSheet, submitSheet } from '@/sync/sign-off-actions';
import { createTestPng } from '@dev/testing/images';

import { readOutcome } from '../../test-sheets';
import { getDisplayedContent } from '../server-state';
import type { SimulatedPhone } from '../simulated-phone';
import type { Action, Simulation } from '../simulation';
import { gradeItem, pickEditableJob } from './checklist';
import { reviewOutcome } from './defects';

export const SIGN_OFF_ACTIONS: Action[] = [
  { weight: 3, run: addContact },
  { weight: 2, run: submitJob },
  { weight: 6, run: signJob },
];

function addContact(simulation: Simulation, phone: SimulatedPhone) {
  const { job } = pickEditableJob(simulation, phone);
  if (!job) return;
  const name = simulation.createMarker('contact');

  jobActions.addContact(phone.engine, job.id, {
    buildingId: job.buildingId,
    name,
    email: 'manager@example.com',
    phone: null,
  });

  simulation.recordChange({
    type: 'addContact',
    phone,
    marker: name,
    countApplications: ({ contacts }) =>
      contacts.filter((contact) => contact.name === name).length,
  });
  return `${phone.name} adds ${name} on job ${job.jobNumber}`;
}

function submitJob(simulation: Simulation, phone: SimulatedPhone) {
  const detail = pickEditableJob(simulation, phone);
  if (!detail.job) return;
  const sheet = prepareSheet(simulation, phone, detail);

  submitSheet(phone.engine, sheet);

  recordSignOff(simulation, phone, sheet);
  return `${phone.name} submits job ${detail.job.jobNumber} as ${sheet.technicianNotes}`;
}

async function signJob(simulation: Simulation, phone: SimulatedPhone) {
  const { random, record } = simulation;
  const detail = random.pickItem(
    phone.listJobs().filter(({ job }) => job.status === 'in_progress'),
  );
  if (!detail) return;
  const { id: jobId, jobNumber, buildingId } = detail.job;
  const sheet = prepareSheet(simulation, phone, detail);
  const { contacts } = getSite(phone.session.database, buildingId);
  const name = simulation.createMarker('signer');
  const signer = { id: random.pickItem(contacts).id, name };
  const image = createTestPng().toString('base64');

  await signSheet(phone.engine, sheet, signer, image);

  record.sheetsBySignerName.set(name, getDisplayedContent(sheet));
  const { isReplaced } = recordSignOff(simulation, phone, sheet);
  simulation.recordChange({
    type: 'signJob',
    phone,
    marker: name,
    countApplications: ({ jobs }) =>
      jobs[jobId].signature?.signerName === name ? 1 : 0,
    isSuperseded: isReplaced,
  });
  return `${phone.name} has ${name} sign job ${jobNumber} as ${sheet.technicianNotes}`;
}

/** Completes an unsubmitted job's checklist, and returns what the review screen shows. */
function prepareSheet(
  simulation: Simulation,
  phone: SimulatedPhone,
  { job, entries }: JobDetail,
) {
  const { id: jobId, sheetId, technicianNotes, labourMinutes } = job;
  if (sheetId)
    return {
      jobId,
      sheetId,
      entries,
      technicianNotes,
      labourMinutes,
      outcome: readOutcome(phone.engine, jobId),
    };

  for (const entry of entries.filter(findSubmissionProblem)) {
    const grade = entry.requiresPhotoOnFail
      ? 'pass'
      : simulation.random.pickItem(['pass', 'pass', 'fail']);
    simulation.logStep(gradeItem(simulation, phone, job, entry, grade));
  }
  return {
    jobId,
    sheetId,
    entries: findJobDetail(phone.session.database, jobId).entries,
    technicianNotes: simulation.createMarker('sheet'),
    labourMinutes: simulation.createSerialNumber(),
    outcome: reviewOutcome(simulation, phone, job),
  };
}

/** Records a sign-off of `sheet`, and its submission if it had none before. */
function recordSignOff(
  simulation: Simulation,
  phone: SimulatedPhone,
  { jobId, sheetId, technicianNotes, outcome },
) {
  const { signOffs, reassignedJobIds } = simulation.record;
  const signOffCount = signOffs.push({ jobId, phone });
  const reassignmentCount = reassignedJobIds.length;
  // A phone offers a second sign-off only after it has reopened the job on screen.
  const isReplaced = () =>
    signOffs
      .slice(signOffCount)
      .some((later) => later.jobId === jobId && later.phone === phone);

  if (!sheetId) {
    simulation.record.outcomes.push({ jobId, ...outcome });
    simulation.recordChange({
      type: 'submitJob',
      phone,
      marker: technicianNotes,
      countApplications: ({ jobs }) =>
        jobs[jobId].technicianNotes === technicianNotes ? 1 : 0,
      // A reassignment withdraws the sheet.
      isSuperseded: () =>
        isReplaced() || reassignedJobIds.includes(jobId, reassignmentCount),
    });
  }
  return { isReplaced };
}
