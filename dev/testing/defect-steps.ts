// Opens and reads defects through the API.
import * as api from '@/api/generated';

import { ALARM_ITEM, type TestFirm, type TestVisit } from './test-firm';
import { gradeVisit, putResult } from './visit-steps';

export const DEFECT_NOTE = 'The bell is silent.';

/** Fails the alarm on the visit's job and submits its sheet. */
export async function reportDefect(
  visit: TestVisit,
  severity: api.Severity,
  { leftInService = true } = {},
): Promise<void> {
  await gradeVisit(visit);
  await putResult(visit, ALARM_ITEM, {
    grade: 'fail',
    severity,
    note: DEFECT_NOTE,
  });
  await api.submitJob({
    client: visit.technician.client,
    path: { id: visit.job.id },
    body: { leftInService },
  });
}

export async function fetchDefects(
  { admin }: TestFirm,
  status: 'open' | 'resolved' = 'open',
): Promise<api.DefectListItem[]> {
  return (await api.listDefects({ client: admin.client, query: { status } }))
    .items;
}

export function fetchLift({
  admin,
  lift,
}: TestVisit): Promise<api.LiftResponse> {
  return api.getLift({ client: admin.client, path: { id: lift.id } });
}
