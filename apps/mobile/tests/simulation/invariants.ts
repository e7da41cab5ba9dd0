// What must hold once the faults have ended and the phones have been left alone.
import { getJobSheet } from '@/api/generated';
import { listOutboxRows } from '@/db/outbox';
import { getSite } from '@/features/jobs/repository';

import { API_URL } from '../test-phone';
import { DEFECT_INVARIANTS } from './defect-invariants';
import {
  getDisplayedContent,
  getStoredContent,
  type ServerState,
} from './server-state';
import type { SimulatedPhone } from './simulated-phone';
import type { Simulation } from './simulation';
import { isRowOfChange, type SavedChange } from './work-record';

export const INVARIANTS = [
  checkOutboxesDrained,
  checkNoChangeLostOrDuplicated,
  checkRefusalsAreConflicts,
  checkSignedSheets,
  checkPhotosPresent,
  checkPhonesMatchServer,
  ...DEFECT_INVARIANTS,
];

/** The refusals that another user's action can cause. */
const CONFLICT_CODES = [
  'job_not_assigned',
  'job_locked',
  'job_signed',
  'job_closed',
  'job_sheet_outdated',
];

function listRefusedRows(phone: SimulatedPhone) {
  return phone
    .listAttentionGroups()
    .flatMap(({ rows }) => rows)
    .filter(({ refusal }) => refusal?.message);
}

function checkOutboxesDrained({ phones }: Simulation) {
  for (const { name, session } of phones) {
    const unsentRows = listOutboxRows(session.database).filter(
      ({ state }) => state !== 'refused',
    );
    expect({ name, unsentRows }).toEqual({ name, unsentRows: [] });
  }
}

function getOutcome(change: SavedChange, server: ServerState) {
  const applicationCount = change.countApplications(server);
  if (applicationCount > 1) return 'duplicated';
  if (applicationCount === 1) return 'applied';
  if (listRefusedRows(change.phone).some((row) => isRowOfChange(row, change)))
    return 'refused';
  if (change.isDiscarded) return 'discarded';
  return change.isSuperseded?.(server) ? 'superseded' : 'lost';
}

function checkNoChangeLostOrDuplicated(
  { record, summary }: Simulation,
  server: ServerState,
) {
  const violations = [];
  for (const change of record.changes) {
    const outcome = getOutcome(change, server);
    summary.countEvent('outcomes', outcome);
    if (outcome === 'lost' || outcome === 'duplicated')
      violations.push(`${change.type} ${change.marker} was ${outcome}`);
  }
  expect(violations).toEqual([]);
}

function checkRefusalsAreConflicts({ phones, summary }: Simulation) {
  for (const { refusal } of phones.flatMap(listRefusedRows)) {
    expect(CONFLICT_CODES).toContain(refusal.code);
    summary.countEvent('refusals', refusal.code);
  }
}

function listMarkers(text: string) {
  return new Set(text.match(/\[[a-z]+ \d+\]/g));
}

async function checkSignedSheets(
  { visit, record, summary }: Simulation,
  { jobs }: ServerState,
) {
  for (const job of Object.values(jobs).filter((job) => job.signature)) {
    const { signerName } = job.signature;
    const displayedSheet = record.sheetsBySignerName.get(signerName);
    expect(getStoredContent(job)).toEqual(displayedSheet);

    // The document is rendered from the immutable sheet, not from the job.
    const { client } = visit.admin;
    const { html } = await getJobSheet({ client, path: { id: job.id } });
    expect(listMarkers(html)).toEqual(
      listMarkers(JSON.stringify([displayedSheet, signerName])),
    );
    expect(html.match(/<img class="photo"/g) ?? []).toHaveLength(
      displayedSheet.items.flatMap(({ photoIds }) => photoIds).length,
    );
    summary.countEvent('verified', 'signed sheets');
  }
}

async function checkPhotosPresent(
  { visit, phones, summary }: Simulation,
  { jobs }: ServerState,
) {
  const headers = { Authorization: `Bearer ${visit.admin.token}` };
  for (const { id } of Object.values(jobs).flatMap((job) => job.photos)) {
    const response = await fetch(`${API_URL}/photos/${id}`, { headers });
    expect((await response.blob()).type).toBe('image/jpeg');
    summary.countEvent('verified', 'photos');
  }
  for (const phone of phones) {
    const missingPaths = listRefusedRows(phone)
      .flatMap(({ mutation }) => mutation.filePath ?? [])
      .filter((path) => !phone.engine.context.files.findFileUri(path));
    expect(missingPaths).toEqual([]);
  }
}

function describeJob({ jobNumber, status, sheetId, signature }, content) {
  return { jobNumber, status, sheetId, signatureId: signature?.id, ...content };
}

function checkPhonesMatchServer(
  { visit, phones }: Simulation,
  server: ServerState,
) {
  for (const phone of phones) {
    const site = getSite(phone.session.database, visit.lift.buildingId);
    expect({
      name: phone.name,
      contacts: site.contacts.map(({ name }) => name).sort(),
      jobs: phone
        .listJobs()
        .map(({ job, entries }) =>
          describeJob(
            job,
            getDisplayedContent({ ...job, entries, outcome: job.sheetOutcome }),
          ),
        ),
    }).toEqual({
      name: phone.name,
      contacts: server.contacts.map(({ name }) => name).sort(),
      jobs: Object.values(server.jobs)
        .filter(({ assigneeUid }) => assigneeUid === phone.owner.user.uid)
        .filter(({ status }) => status !== 'closed')
        .map((job) => describeJob(job, getStoredContent(job))),
    });
  }
}
