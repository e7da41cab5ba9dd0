import * as api from '@/api/generated';
import type { DisplayedSheet } from '@/sync/sign-off-actions';
import { fetchDefects, fetchLift } from '@dev/testing/defect-steps';
import { fetchTicket, fetchTickets } from '@dev/testing/ticket-steps';

import type { Simulation } from './simulation';

export type ServerState = Awaited<ReturnType<typeof fetchServerState>>;
export type SheetContent = ReturnType<typeof getDisplayedContent>;

/** Reads the firm through the admin's routes, which do not depend on the pull. */
export async function fetchServerState({ visit, jobIds }: Simulation) {
  const { admin, lift } = visit;
  const { client } = admin;
  const jobs: Record<string, api.JobDetailResponse> = {};
  for (const id of jobIds)
    jobs[id] = await api.getJob({ client, path: { id } });
  const tickets: api.TicketResponse[] = [];
  for (const { id } of await fetchTickets(admin))
    tickets.push(await fetchTicket(admin, id));
  const query = { buildingId: lift.buildingId };
  const { items: contacts } = await api.listContacts({ client, query });
  const defects: api.DefectDetailResponse[] = [];
  for (const status of ['open', 'resolved'] as const)
    for (const { id } of await fetchDefects(visit, status))
      defects.push(await api.getDefect({ client, path: { id } }));
  return { jobs, tickets, contacts, defects, lift: await fetchLift(visit) };
}

function describeDefects(defects: api.SheetDefect[]) {
  return defects
    .map(({ id, severity, note }) => `${id} ${severity} ${note}`)
    .sort();
}

// The next two functions give a job the same shape on a phone and on the server.

export function getDisplayedContent({
  entries,
  technicianNotes,
  labourMinutes,
  outcome,
}: Omit<DisplayedSheet, 'jobId' | 'sheetId'>) {
  const items = entries.map(({ text, grade, severity, note, photos }) => ({
    text,
    grade,
    severity,
    note,
    photoIds: photos.map(({ id }) => id).sort(),
  }));
  return {
    items,
    technicianNotes,
    labourMinutes,
    outcome: outcome && {
      leftInService: outcome.leftInService,
      fixedDefects: describeDefects(outcome.fixedDefects),
      openDefects: describeDefects(outcome.openDefects),
    },
  };
}

export function getStoredContent(job: api.JobDetailResponse): SheetContent {
  const entries = job.template.items.map((item) => ({
    ...item,
    grade: 'unset',
    severity: null,
    note: '',
    ...job.results.find(({ itemId }) => itemId === item.itemId),
    photos: job.photos.filter(({ itemId }) => itemId === item.itemId),
  }));
  return getDisplayedContent({ ...job, entries, outcome: job.sheetOutcome });
}
