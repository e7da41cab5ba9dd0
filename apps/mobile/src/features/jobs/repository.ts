import { and, eq, sql } from 'drizzle-orm';

import type {
  BuildingResponse,
  ContactResponse,
  PhotoResponse,
} from '@/api/generated';
import { prepareOnce, type Database } from '@/db/database';
import { findLocalJob } from '@/db/jobs';
import { listOutboxRows, listOutboxRowsOfType } from '@/db/outbox';
import { findRecord } from '@/db/records';
import { buildings, contacts, jobs, templates } from '@/db/schema';
import { groupBy } from '@/domain/collections';
import { buildJobDetail, type JobDetail } from '@/domain/job-detail';
import { buildJobView, type JobSummary } from '@/domain/job-view';

export interface Site {
  building: BuildingResponse | null;
  /** The contact who signed most recently comes first. */
  contacts: ContactResponse[];
}

export function findJobDetail(
  database: Database,
  jobId: string,
): JobDetail | null {
  const localJob = findLocalJob(database, jobId);
  if (!localJob) return null;
  const { job, isRemoved } = localJob;
  const [template] = prepareOnce(database, 'findTemplate', () =>
    database
      .select()
      .from(templates)
      .where(
        and(
          eq(templates.id, sql.placeholder('id')),
          eq(templates.version, sql.placeholder('version')),
        ),
      ),
  ).all({ id: job.templateId, version: job.templateVersion });
  return template ? buildJobDetail(job, template.data, !isRemoved) : null;
}

/** Returns the user's unclosed jobs, with their queued changes applied. */
export function listAssignedJobs(database: Database): JobSummary[] {
  const queues = groupBy(listOutboxRows(database), (row) => row.queueKey);
  const rows = database
    .select()
    .from(jobs)
    .where(eq(jobs.isRemoved, false))
    .all();
  return rows.map((row) => buildJobView(row.data, queues.get(row.id) ?? []));
}

/** Returns the photos that the server has for the user's jobs. */
export function listUploadedPhotos(database: Database): PhotoResponse[] {
  return database
    .select()
    .from(jobs)
    .where(sql`json_array_length(${jobs.data}, '$.photos') > 0`)
    .all()
    .flatMap((row) => row.data.photos);
}

export function getSite(database: Database, buildingId: string): Site {
  const queuedContacts = listOutboxRowsOfType(database, 'addContact')
    .filter(
      (row) =>
        row.state !== 'refused' &&
        row.mutation.contact.buildingId === buildingId,
    )
    .map((row) => ({ ...row.mutation.contact, lastSignedAt: null }));
  const storedContacts = database
    .select()
    .from(contacts)
    .where(eq(contacts.buildingId, buildingId))
    .all()
    .map((row) => row.data);
  // A pull can deliver a contact whose own response was lost and is still queued.
  const contactsById = new Map(
    [...queuedContacts, ...storedContacts].map((contact) => [
      contact.id,
      contact,
    ]),
  );
  return {
    building: findRecord(database, buildings, buildingId),
    contacts: [...contactsById.values()].sort(compareContacts),
  };
}

function compareContacts(
  left: ContactResponse,
  right: ContactResponse,
): number {
  const getSignedAtMs = ({ lastSignedAt }: ContactResponse): number =>
    lastSignedAt ? Date.parse(lastSignedAt) : 0;
  return (
    getSignedAtMs(right) - getSignedAtMs(left) ||
    left.name.localeCompare(right.name)
  );
}
