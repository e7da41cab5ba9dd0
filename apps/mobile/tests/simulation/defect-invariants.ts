// What must hold for the lift's defects and service state.
import { includesDefect, type Defect } from '@/domain/defects';
import { findLiftState } from '@/features/defects/repository';

import type { ServerState } from './server-state';
import type { Simulation } from './simulation';

export const DEFECT_INVARIANTS = [
  checkEachFailIsFoundOnce,
  checkOneOpenDefectPerItem,
  checkResolutionsWereMarked,
  checkFixesApplied,
  checkServiceState,
  checkPhonesMatchLift,
];

function listSubmittedJobs({ jobs }: ServerState) {
  return Object.values(jobs).filter(({ sheetId }) => sheetId);
}

function listOpenDefects({ defects }: ServerState) {
  return defects.filter(({ resolvedAt }) => !resolvedAt);
}

function describeFindings(findings) {
  return findings.map(({ severity, note }) => `${severity} ${note}`).sort();
}

function checkEachFailIsFoundOnce(
  { summary }: Simulation,
  server: ServerState,
) {
  const findings = server.defects.flatMap((defect) => defect.findings);
  for (const { id, results } of listSubmittedJobs(server)) {
    const failures = results.filter(({ grade }) => grade === 'fail');
    expect(
      describeFindings(findings.filter(({ jobId }) => jobId === id)),
    ).toEqual(describeFindings(failures));
    failures.forEach(() => summary.countEvent('verified', 'findings'));
  }
}

function checkOneOpenDefectPerItem(
  _simulation: Simulation,
  server: ServerState,
) {
  const itemIds = listOpenDefects(server).map(({ itemId }) => itemId);
  expect(itemIds).toEqual([...new Set(itemIds)]);
}

function checkResolutionsWereMarked(
  { record, summary }: Simulation,
  { defects }: ServerState,
) {
  for (const defect of defects.filter(({ resolvedAt }) => resolvedAt)) {
    const fixingJobIds = record.outcomes
      .filter(({ fixedDefects }) => includesDefect(fixedDefects, defect))
      .map(({ jobId }) => jobId);
    expect(fixingJobIds).toContain(defect.resolvedJobId);
    summary.countEvent('verified', 'fixed defects');
  }
}

/** A defect that a sheet fixed is open only if it was found after that job began. */
function checkFixesApplied(_simulation: Simulation, server: ServerState) {
  for (const { sheetOutcome, startedAt } of listSubmittedJobs(server)) {
    const ignoredFixes = listOpenDefects(server).filter(
      (defect) =>
        includesDefect(sheetOutcome.fixedDefects, defect) &&
        Date.parse(defect.lastFoundAt) <= Date.parse(startedAt),
    );
    expect(ignoredFixes).toEqual([]);
  }
}

/** Only a sheet starts an outage, and only one whose author knew of it ends it. */
function checkServiceState(
  { record, summary }: Simulation,
  server: ServerState,
) {
  const { outcomes } = record;
  if (server.lift.outOfServiceAt) {
    expect(outcomes).toContainEqual(
      expect.objectContaining({ leftInService: false }),
    );
    summary.countEvent('verified', 'outages');
  } else if (
    listSubmittedJobs(server).some((job) => !job.sheetOutcome.leftInService)
  ) {
    expect(outcomes).toContainEqual(
      expect.objectContaining({ leftInService: true, wasInService: false }),
    );
    summary.countEvent('verified', 'ended outages');
  }
}

function describeLift({ outOfServiceAt, hasUnsafeDefect }, defects: Defect[]) {
  return {
    outOfServiceAt,
    hasUnsafeDefect,
    defects: describeFindings(defects),
  };
}

function checkPhonesMatchLift({ phones }: Simulation, server: ServerState) {
  const expectedLift = describeLift(server.lift, listOpenDefects(server));
  for (const { name, session } of phones) {
    const { lift, openDefects } = findLiftState(
      session.database,
      server.lift.id,
    );
    expect({ name, ...describeLift(lift, openDefects) }).toEqual({
      name,
      ...expectedLift,
    });
  }
}
