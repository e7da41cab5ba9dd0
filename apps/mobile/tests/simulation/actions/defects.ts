import { includesDefect, isUnsentDefect } from '@/domain/defects';
import { SEVERITIES } from '@/domain/severity';
import { setDefectFixed } from '@/sync/job-actions';
import { fetchDefects, reportDefect } from '@dev/testing/defect-steps';

import { readOutcome, saveServiceAnswer } from '../../test-sheets';
import type { SimulatedPhone } from '../simulated-phone';
import type { Action, Simulation } from '../simulation';
import { pickEditableJob } from './checklist';

export const DEFECT_ACTIONS: Action[] = [{ weight: 4, run: editFixMark }];

/** Opens a defect on a job of the admin's, so that the phones have one to fix. */
export async function addInitialDefect(simulation: Simulation) {
  const { visit, random, record } = simulation;
  const { admin } = visit;
  const job = await simulation.addJob(admin);
  const leftInService = random.pickItem([true, false]);
  await reportDefect(
    { ...visit, technician: admin, job },
    random.pickItem(SEVERITIES),
    { leftInService },
  );
  expect(await fetchDefects(visit)).toHaveLength(1);
  record.outcomes.push({
    jobId: job.id,
    leftInService,
    wasInService: true,
    fixedDefects: [],
  });
}

function editFixMark(simulation: Simulation, phone: SimulatedPhone) {
  const { job } = pickEditableJob(simulation, phone);
  return job && toggleFixMark(simulation, phone, job);
}

function toggleFixMark(
  { random }: Simulation,
  phone: SimulatedPhone,
  { id: jobId, jobNumber },
) {
  const { fixedDefects, openDefects } = readOutcome(phone.engine, jobId);
  const defect = random.pickItem(
    [...fixedDefects, ...openDefects].filter((other) => !isUnsentDefect(other)),
  );
  if (!defect) return;
  const isFixed = !includesDefect(fixedDefects, defect);

  setDefectFixed(phone.engine, jobId, defect, isFixed);

  return `${phone.name} marks ${defect.note} as ${isFixed ? 'fixed' : 'open'} on job ${jobNumber}`;
}

/** Does what a technician does on Job sheet review, and returns the outcome shown. */
export function reviewOutcome(
  simulation: Simulation,
  phone: SimulatedPhone,
  job,
) {
  const { random } = simulation;
  const step =
    random.pickFraction() < 0.6 && toggleFixMark(simulation, phone, job);
  if (step) simulation.logStep(step);
  const leftInService = random.pickItem([true, true, false]);
  saveServiceAnswer(phone.engine, job.id, leftInService);
  simulation.logStep(
    `${phone.name} sets leftInService to ${leftInService} on job ${job.jobNumber}`,
  );
  return readOutcome(phone.engine, job.id);
}
