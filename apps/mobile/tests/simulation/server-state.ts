import * as api from '@/api/generated';
import type { DisplayedSheet } from '@/sync/sign-off-actions';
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
  return { jobs, tickets, contacts };
}

// The next two functions give a job the same shape on a phone and on the server.

export function getDisplayedContent({
  entries,
  technicianNotes,
  labourMinutes,
}: Omit<DisplayedSheet, 'jobId' | 'sheetId'>) {
  const items = entries.map(({ text, grade, note, photos }) => ({
    text,
    grade,
    note,
    photoIds: photos.map(({ id }) => id).sort(),
  }));
  return { items, technicianNotes, labourMinutes };
}

export function getStoredContent(job: api.JobDetailResponse): SheetContent {
  const entries = job.template.items.map((item) => ({
    ...item,
    grade: 'unset',
    note: '',
    ...job.results.find(({ itemId }) => itemId === item.itemId),
    photos: job.photos.filter(({ itemId }) => itemId === item.itemId),
  }));
  return getDisplayedContent({ ...job, entries });
}
