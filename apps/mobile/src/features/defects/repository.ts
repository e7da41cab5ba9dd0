import { eq, inArray, sql } from 'drizzle-orm';

import type { LiftResponse } from '@/api/generated';
import { prepareOnce, type Database } from '@/db/database';
import { findRecord } from '@/db/records';
import { defects, jobs, lifts, unpulledSheets } from '@/db/schema';
import {
  buildLiftState,
  type LiftState,
  type SubmittedSheet,
} from '@/domain/lift-state';
import { findJobDetail } from '@/features/jobs/repository';

const jobLiftId = sql<string>`${jobs.data} ->> 'liftId'`;

/** Returns a lift and its open defects, with this phone's unpulled sheets applied. */
export function findLiftState(
  database: Database,
  liftId: string,
): LiftState | null {
  const lift = findRecord(database, lifts, liftId);
  if (!lift) return null;
  const defectRows = prepareOnce(database, 'listLiftDefects', () =>
    database
      .select()
      .from(defects)
      .where(eq(defects.liftId, sql.placeholder('liftId'))),
  ).all({ liftId });
  return buildLiftState(
    lift,
    defectRows.map((row) => row.data),
    listUnpulledSheets(database, liftId),
  );
}

export function listDefectPhotoIds(
  database: Database,
  liftIds: string[],
): string[] {
  return database
    .select()
    .from(defects)
    .where(inArray(defects.liftId, liftIds))
    .all()
    .flatMap((row) => row.data.photoIds);
}

/** Returns each lift that has an unpulled sheet, with that sheet applied. */
export function listLocallyChangedLifts(database: Database): LiftResponse[] {
  return database
    .selectDistinct({ liftId: jobLiftId })
    .from(unpulledSheets)
    .innerJoin(jobs, eq(jobs.id, unpulledSheets.jobId))
    .all()
    .flatMap(({ liftId }) => findLiftState(database, liftId)?.lift ?? []);
}

function listUnpulledSheets(
  database: Database,
  liftId: string,
): SubmittedSheet[] {
  const rows = prepareOnce(database, 'listUnpulledSheets', () =>
    database
      .select({ sheet: unpulledSheets })
      .from(unpulledSheets)
      .innerJoin(jobs, eq(jobs.id, unpulledSheets.jobId))
      .where(eq(jobLiftId, sql.placeholder('liftId'))),
  ).all({ liftId });
  return rows.flatMap(({ sheet: { sheetId, jobId, wasInService } }) => {
    const detail = findJobDetail(database, jobId);
    // A refused or withdrawn sheet is no longer the job's.
    if (detail?.job.sheetId !== sheetId || !detail.job.submittedAt) return [];
    return {
      jobId,
      submittedAt: detail.job.submittedAt,
      entries: detail.entries,
      outcome: detail.job.sheetOutcome,
      wasInService,
    };
  });
}
