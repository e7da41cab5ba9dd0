import type { ChecklistEntry } from '@/domain/checklist';
import { canEditJob } from '@/domain/job-detail';
import { isUnstarted } from '@/domain/job-view';
import { SEVERITIES } from '@/domain/severity';
import * as jobActions from '@/sync/job-actions';
import { createTestPng } from '@dev/testing/images';

import type { ServerState } from '../server-state';
import type { SimulatedPhone } from '../simulated-phone';
import type { Action, Simulation } from '../simulation';

export const CHECKLIST_ACTIONS: Action[] = [
  { weight: 14, run: startJob },
  { weight: 16, run: editResult },
  { weight: 10, run: addPhoto },
  { weight: 6, run: removePhoto },
];

export function pickEditableJob({ random }: Simulation, phone: SimulatedPhone) {
  return random.pickItem(phone.listJobs().filter(canEditJob)) ?? {};
}

function startJob(simulation: Simulation, phone: SimulatedPhone) {
  const jobs = phone.listJobs().map(({ job }) => job);
  const job = simulation.random.pickItem(jobs.filter(isUnstarted));
  if (!job) return;

  jobActions.startJob(phone.engine, job.id);

  simulation.recordChange({
    type: 'startJob',
    phone,
    marker: job.id,
    countApplications: ({ jobs }) => (jobs[job.id].startedAt ? 1 : 0),
  });
  return `${phone.name} starts job ${job.jobNumber}`;
}

function editResult(simulation: Simulation, phone: SimulatedPhone) {
  const { job, entries } = pickEditableJob(simulation, phone);
  if (!job) return;
  return gradeItem(simulation, phone, job, simulation.random.pickItem(entries));
}

export function gradeItem(
  simulation: Simulation,
  phone: SimulatedPhone,
  { id: jobId, jobNumber },
  { itemId, text, note: replacedNote }: ChecklistEntry,
  grade = simulation.random.pickItem(['pass', 'fail', 'na']),
) {
  const { record } = simulation;
  const note = simulation.createMarker('note');
  const severity =
    grade === 'fail' ? simulation.random.pickItem(SEVERITIES) : null;

  jobActions.saveResult(phone.engine, jobId, itemId, { grade, severity, note });

  const isClockCorrected = phone.isClockCorrected();
  const edit = { jobId, itemId, note, replacedNote, isClockCorrected };
  const findResult = ({ jobs }: ServerState) =>
    jobs[jobId].results.find((result) => result.itemId === itemId);
  record.edits.push(edit);
  simulation.recordChange({
    type: 'saveResult',
    phone,
    marker: note,
    countApplications(server) {
      const result = findResult(server);
      return result?.note === note &&
        result.grade === grade &&
        result.severity === severity
        ? 1
        : 0;
    },
    isSuperseded: (server) =>
      record.isEditSuperseded(edit, findResult(server)?.note),
  });
  return `${phone.name} saves ${grade} ${note} for "${text}" of job ${jobNumber}`;
}

async function addPhoto(simulation: Simulation, phone: SimulatedPhone) {
  const { job, entries } = pickEditableJob(simulation, phone);
  if (!job) return;
  const { itemId } = simulation.random.pickItem(entries);
  // The server measures the width itself, so it identifies the image under any id.
  const width = 64 + simulation.createSerialNumber();
  const uri = createTestPng(width).toString('base64');

  await jobActions.addPhoto(phone.engine, job.id, itemId, uri);

  const detail = phone.listJobs().find((other) => other.job.id === job.id);
  const { id } = detail.job.photos.at(-1);
  simulation.recordChange({
    type: 'addPhoto',
    phone,
    marker: id,
    countApplications: ({ jobs }) =>
      jobs[job.id].photos.filter(
        (photo) => photo.width === width && photo.itemId === itemId,
      ).length,
    isSuperseded: () => simulation.record.removedPhotoIds.has(id),
  });
  return `${phone.name} adds photo ${id} to job ${job.jobNumber}`;
}

function removePhoto(simulation: Simulation, phone: SimulatedPhone) {
  const { job } = pickEditableJob(simulation, phone);
  if (!job?.photos.length) return;
  const { id } = simulation.random.pickItem(job.photos);

  jobActions.removePhoto(phone.engine, job.id, id);

  simulation.record.removedPhotoIds.add(id);
  simulation.recordChange({
    type: 'deletePhoto',
    phone,
    marker: id,
    countApplications: ({ jobs }) =>
      jobs[job.id].photos.some((photo) => photo.id === id) ? 0 : 1,
  });
  return `${phone.name} removes photo ${id} from job ${job.jobNumber}`;
}
