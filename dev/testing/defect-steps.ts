// Opens and reads defects through the API.
import * as api from '@/api/generated';

import { ALARM_ITEM, type TestFirm, type TestVisit } from './test-firm';
import { attachPhoto, putResult } from './visit-steps';

export const DEFECT_NOTE = 'The bell is silent.';

/** Fails the alarm on the visit's job and submits its sheet. */
export async function reportDefect(
  visit: TestVisit,
  severity: api.Severity,
  { leftInService = true, hasPhoto = false } = {},
): Promise<void> {
  const { client } = visit.technician;
  const path = { id: visit.job.id };
  const failure = { grade: 'fail', severity, note: DEFECT_NOTE } as const;
  // The device times follow a test's fake clock, which the server's does not.
  const startedAt = new Date().toISOString();
  await api.startJob({ client, path, body: { startedAt } });
  for (const { text } of visit.job.template.items)
    await putResult(visit, text, text === ALARM_ITEM ? failure : {});
  if (hasPhoto) await attachPhoto(visit, ALARM_ITEM);
  const submittedAt = new Date().toISOString();
  await api.submitJob({ client, path, body: { leftInService, submittedAt } });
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
