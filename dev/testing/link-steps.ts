// Sends and answers signing links through the API, as another phone or a browser would.
import { randomUUID } from 'node:crypto';

import * as api from '@/api/generated';

import type { CapturedMail } from './mail';
import type { TestVisit } from './test-firm';

/** Returns `email`. The default is unique, because tests share a server's mailbox. */
export async function setContactEmail(
  { admin, contact }: TestVisit,
  email = `${randomUUID()}@example.com`,
): Promise<string> {
  await api.updateContact({
    client: admin.client,
    path: { id: contact.id },
    body: { email },
  });
  return email;
}

/** Sends the link of a job that is already submitted, and returns it. */
export async function sendLink({
  technician,
  job,
  contact,
}: TestVisit): Promise<string> {
  const { signingUrl } = await api.createSignRequest({
    client: technician.client,
    body: { jobId: job.id, contactId: contact.id },
  });
  return signingUrl;
}

export async function declineLink(
  signingUrl: string,
  reason: string,
): Promise<void> {
  const body = new FormData();
  body.append('reason', reason);
  const response = await fetch(`${signingUrl}/decline`, {
    method: 'POST',
    body,
  });
  if (!response.ok)
    throw new Error(`decline failed with status ${response.status}`);
}

export async function countMails(
  apiUrl: string,
  email: string,
): Promise<number> {
  const response = await fetch(`${apiUrl}/dev/mail.json`);
  const mails: CapturedMail[] = await response.json();
  return mails.filter((mail) => mail.to.includes(email)).length;
}

/** Affects every firm on the server, so the caller must own that server. */
export async function setClockOffset(
  apiUrl: string,
  offsetHours: number,
): Promise<void> {
  await fetch(`${apiUrl}/dev/clock`, {
    method: 'PUT',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ offsetHours }),
  });
}
