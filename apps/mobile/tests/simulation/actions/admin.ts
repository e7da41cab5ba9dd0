import { isRefusal } from '@/api/errors';
import * as api from '@/api/generated';
import type { JobSummary } from '@/domain/job-view';
import { assignJob, type TestUser } from '@dev/testing/test-firm';
import { closeVisit } from '@dev/testing/visit-steps';

import type { SimulatedPhone } from '../simulated-phone';
import type { Action, Simulation } from '../simulation';

export const ADMIN_ACTIONS: Action[] = [
  { weight: 6, run: createJob },
  { weight: 3, run: reassignJob },
  { weight: 2, run: closeJob },
  { weight: 1, run: deactivateUser },
];

/** The admin acts on a phone's view of a job, which the server may not share. */
async function isAccepted(request: Promise<unknown>) {
  try {
    await request;
    return true;
  } catch (error) {
    if (isRefusal(error) && error.status === 409) return false;
    throw error;
  }
}

async function createJob(simulation: Simulation, phone: SimulatedPhone) {
  if (!phone.owner.user.active) return;
  // With few jobs, the phones often work on the same one.
  if (phone.listJobs().some(({ job }) => !job.sheetId)) return;
  const { jobNumber, assigneeName } = await simulation.addJob(phone.owner);
  return `the admin creates job ${jobNumber} for ${assigneeName}`;
}

async function setAssignee(
  simulation: Simulation,
  job: JobSummary,
  assignee: TestUser,
) {
  if (!(await isAccepted(assignJob({ ...simulation.visit, job }, assignee))))
    return;
  simulation.record.reassignedJobIds.push(job.id);
  simulation.summary.countEvent('faults', 'reassignment');
  simulation.logStep(
    `the admin assigns job ${job.jobNumber} to ${assignee.user.displayName}`,
  );
}

async function reassignJob(simulation: Simulation, phone: SimulatedPhone) {
  const { random, clock, technicians } = simulation;
  const job = random.pickItem(phone.listJobs())?.job;
  if (!job) return;
  const colleague = technicians.find((user) => user !== phone.owner);

  await setAssignee(simulation, job, colleague);
  if (random.pickFraction() < 0.7) {
    clock.scheduleOperation(simulation.pickFaultDurationMs(), () =>
      setAssignee(simulation, job, phone.owner),
    );
  }
}

async function closeJob({ random, visit }: Simulation, phone: SimulatedPhone) {
  const job = random.pickItem(
    phone.listJobs().filter((detail) => detail.job.status === 'signed'),
  )?.job;
  if (job && (await isAccepted(closeVisit({ ...visit, job }))))
    return `the admin closes job ${job.jobNumber}`;
}

async function deactivateUser(simulation: Simulation, phone: SimulatedPhone) {
  const { client } = simulation.visit.admin;
  const { user } = phone.owner;
  if (!user.active) return;
  const durationMs = simulation.pickFaultDurationMs();
  async function setActive(active: boolean) {
    await api.updateUser({ client, path: { id: user.uid }, body: { active } });
    user.active = active;
  }

  await setActive(false);
  simulation.clock.scheduleOperation(durationMs, () => setActive(true));

  simulation.summary.countEvent('faults', 'deactivation');
  return `the admin deactivates ${user.displayName} for ${durationMs} ms`;
}
