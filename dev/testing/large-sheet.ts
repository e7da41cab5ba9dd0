// A job sheet with 60 items, 10 photos, defects in every state and non-Latin names.
import { PNG } from 'pngjs';

import * as api from '@/api/generated';

import { createJob, createVisit, type TestVisit } from './test-firm';
import { attachPhoto, gradeVisit, putResult } from './visit-steps';

const FLOOR_COUNT = 14;
const MINUTE_MS = 60_000;
const VISIT_DURATION_MS = 135 * MINUTE_MS;
const VISIT_INTERVAL_MS = 30 * 24 * 60 * MINUTE_MS;

interface Finding {
  itemText: string;
  note: string;
  /** The item passes without one. */
  severity?: api.Severity;
  photoCount?: number;
}

const FIXED_FINDING: Finding = {
  itemText: 'Emergency light works',
  note: 'Battery lasts under a minute.',
  severity: 'repair_soon',
};
const OPEN_FINDING: Finding = {
  itemText: 'Ride is smooth and quiet',
  note: 'Slight vibration between floors 9 and 11.',
  severity: 'monitor',
};
const NEW_FINDINGS: Finding[] = [
  {
    itemText: 'Machine oil is at the right level',
    note: '',
    severity: 'monitor',
    photoCount: 1,
  },
  {
    itemText: 'Brake holds and releases cleanly',
    note: 'Linings are worn through and the car creeps under load.\nBoth shoes must be replaced, and the drum checked for scoring, before the lift runs again.',
    severity: 'unsafe',
    photoCount: 6,
  },
  {
    itemText: 'Floor 4 doors close and lock',
    note: 'Пружина доводчика ослабла.',
    severity: 'repair_soon',
    photoCount: 2,
  },
  { itemText: 'Pit is dry and clean', note: 'Swept out.', photoCount: 1 },
];

/** Returns a picture of grey door panels. */
function drawPhoto(isPortrait: boolean): Blob {
  const [width, height] = isPortrait ? [360, 480] : [480, 360];
  const image = new PNG({ width, height });
  for (let y = 0; y < height; y += 1) {
    for (let x = 0; x < width; x += 1) {
      const grey = (x + y / 8) % 150 < 10 ? 36 : 150 - y / 5;
      image.data.set([grey, grey + 4, grey + 10, 255], (y * width + x) * 4);
    }
  }
  return new Blob([Buffer.from(PNG.sync.write(image))]);
}

async function setNames(visit: TestVisit): Promise<TestVisit> {
  const { client } = visit.admin;
  await api.updateFirm({ client, body: { phone: '0113 496 0123' } });
  await api.updateProfile({
    client: visit.technician.client,
    body: { displayName: 'Дмитрий Ковальчук' },
  });
  await api.updateBuilding({
    client,
    path: { id: visit.lift.buildingId },
    body: { name: '利兹华人社区中心' },
  });
  const lift = await api.updateLift({
    client,
    path: { id: visit.lift.id },
    body: { registrationNumber: 'WY-20437' },
  });
  const contact = await api.updateContact({
    client,
    path: { id: visit.contact.id },
    body: { name: 'فاطمة الزهراء' },
  });
  return { ...visit, lift, contact };
}

/** Extends the 32 items of the traction starter template by two for each floor. */
async function createLargeTemplate({
  admin: { client },
}: TestVisit): Promise<api.TemplateResponse> {
  const starterTemplates = await api.listTemplates({
    client,
    query: { search: 'Traction' },
  });
  const floorItems = Array.from({ length: FLOOR_COUNT }, (_, index) => [
    { section: 'Each floor', text: `Floor ${index + 1} doors close and lock` },
    { section: 'Each floor', text: `Floor ${index + 1} call button works` },
  ]);
  const items = [
    ...starterTemplates.items.flatMap((template) => template.items),
    ...floorItems.flat(),
  ];
  return api.createTemplate({ client, body: { name: 'Annual visit', items } });
}

async function recordFinding(
  visit: TestVisit,
  { itemText, note, severity, photoCount = 0 }: Finding,
): Promise<void> {
  const grade = severity ? 'fail' : 'pass';
  await putResult(visit, itemText, { grade, severity, note });
  for (let index = 0; index < photoCount; index += 1) {
    await attachPhoto(visit, itemText, drawPhoto(index % 2 === 1));
  }
}

async function submitFindings(
  visit: TestVisit,
  submittedAtMs: number,
  findings: Finding[],
  submission: api.JobSubmission = {},
): Promise<void> {
  const { client } = visit.technician;
  const path = { id: visit.job.id };
  const startedAt = new Date(submittedAtMs - VISIT_DURATION_MS).toISOString();
  await api.startJob({ client, path, body: { startedAt } });
  await gradeVisit(visit);
  for (const finding of findings) await recordFinding(visit, finding);
  const submittedAt = new Date(submittedAtMs).toISOString();
  await api.submitJob({ client, path, body: { submittedAt, ...submission } });
}

/** Returns a visit whose sheet awaits sign-off. */
export async function createLargeSheet(apiUrl: string): Promise<TestVisit> {
  const baseVisit = await setNames(await createVisit(apiUrl));
  const values = { templateId: (await createLargeTemplate(baseVisit)).id };
  await submitFindings(
    { ...baseVisit, job: await createJob(baseVisit, values) },
    Date.now() - VISIT_INTERVAL_MS,
    [FIXED_FINDING, OPEN_FINDING],
  );
  const fixedDefects = await api.listDefects({
    client: baseVisit.admin.client,
    query: { search: FIXED_FINDING.itemText },
  });

  const visit = { ...baseVisit, job: await createJob(baseVisit, values) };
  await submitFindings(visit, Date.now(), NEW_FINDINGS, {
    fixedDefectIds: fixedDefects.items.map((defect) => defect.id),
    leftInService: false,
    technicianNotes: 'Isolated and locked off. Notices are on every landing.',
  });
  return visit;
}
