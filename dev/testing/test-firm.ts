// Sets up records through the API of a dev server, for the app's and the browser's tests.
import { randomUUID } from 'node:crypto';

import {
  createApiClient,
  REQUEST_TIMEOUT_MS,
  type ApiClient,
} from '@/api/client';
import * as api from '@/api/generated';

/** Also the password of the demo firm's users. */
export const TEST_PASSWORD = 'sheave-demo';

export const ALARM_ITEM = 'Alarm works';
export const DOORS_ITEM = 'Doors reopen';
/** Requires a photo when it fails. */
export const BRAKE_ITEM = 'Brake holds';
export const ITEM_TEXTS = [ALARM_ITEM, DOORS_ITEM, BRAKE_ITEM];

export interface TestUser extends api.SessionResponse {
  client: ApiClient;
}

export interface TestFirm {
  apiUrl: string;
  admin: TestUser;
}

/** A firm whose technician has one job today, with three checklist items. */
export interface TestVisit extends TestFirm {
  technician: TestUser;
  lift: api.LiftResponse;
  contact: api.ContactResponse;
  job: api.JobDetailResponse;
}

export function createClient(apiUrl: string, token?: string): ApiClient {
  return createApiClient({
    apiUrl,
    token,
    fetch,
    timeoutMs: REQUEST_TIMEOUT_MS,
  });
}

async function signUpUser(apiUrl: string, code: string): Promise<TestUser> {
  const session = await api.signUp({
    client: createClient(apiUrl),
    body: { code, password: TEST_PASSWORD },
  });
  return { ...session, client: createClient(apiUrl, session.token) };
}

/** Returns another session of `user`, as for a second phone. */
export function createSession(
  apiUrl: string,
  { user }: TestUser,
): Promise<api.SessionResponse> {
  return api.logIn({
    client: createClient(apiUrl),
    body: { email: user.email, password: TEST_PASSWORD },
  });
}

/** Does what `create-firm` does, and returns the admin's invitation code. */
export async function createEmptyFirm(apiUrl: string): Promise<string> {
  const response = await fetch(`${apiUrl}/dev/firms`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({
      name: 'Northgate Lifts',
      adminEmail: `${randomUUID()}@example.com`,
      timeZone: 'Europe/London',
    }),
  });
  const { invitationCode }: { invitationCode: string } = await response.json();
  return invitationCode;
}

export async function createFirm(apiUrl: string): Promise<TestFirm> {
  const admin = await signUpUser(apiUrl, await createEmptyFirm(apiUrl));
  admin.user = await api.updateProfile({
    client: admin.client,
    body: { displayName: 'Ruth Adeyemi' },
  });
  return { apiUrl, admin };
}

/** Returns the invitation code. */
export async function inviteUser(
  { admin }: TestFirm,
  displayName: string,
  role: api.Role = 'technician',
): Promise<string> {
  const body = { email: `${randomUUID()}@example.com`, displayName, role };
  return (await api.createInvitation({ client: admin.client, body })).code;
}

export async function createTechnician(
  firm: TestFirm,
  displayName: string,
): Promise<TestUser> {
  return signUpUser(firm.apiUrl, await inviteUser(firm, displayName));
}

export async function createVisit(apiUrl: string): Promise<TestVisit> {
  const firm = await createFirm(apiUrl);
  const { client } = firm.admin;
  const technician = await createTechnician(firm, 'Tom Okafor');
  const { id: buildingId } = await api.createBuilding({
    client,
    body: {
      name: 'Calder House',
      addressText: '14 Canal Street, Leeds',
      accessNotes: 'Key at reception.',
    },
  });
  const contact = await api.createContact({
    client,
    body: {
      buildingId,
      name: 'Priya Nair',
      email: 'priya.nair@example.com',
      phone: '0113 496 0200',
    },
  });
  const lift = await api.createLift({
    client,
    body: {
      buildingId,
      name: 'Passenger Lift 2',
      type: 'traction',
      manufacturer: 'Kone',
      floorsServed: 9,
    },
  });
  const items = [
    { section: 'Car', text: ALARM_ITEM },
    { section: 'Car', text: DOORS_ITEM },
    { section: 'Machine room', text: BRAKE_ITEM, requiresPhotoOnFail: true },
  ];
  const template = await api.createTemplate({
    client,
    body: { name: 'Short visit', items },
  });
  const job = await createJob({
    ...firm,
    technician,
    lift,
    job: { templateId: template.id },
  });
  return { ...firm, technician, lift, contact, job };
}

type JobDefaults = Pick<
  TestVisit,
  'apiUrl' | 'admin' | 'technician' | 'lift'
> & { job: { templateId: string } };

/** Creates another job like the visit's own, scheduled for now unless `values` differ. */
export async function createJob(
  { admin: { client }, technician, lift, job }: JobDefaults,
  values: Partial<api.JobCreate> = {},
): Promise<api.JobDetailResponse> {
  const { id } = await api.createJob({
    client,
    body: {
      liftId: lift.id,
      templateId: job.templateId,
      type: 'routine',
      assigneeUid: technician.user.uid,
      scheduledAt: new Date().toISOString(),
      ...values,
    },
  });
  return api.getJob({ client, path: { id } });
}

/** Returns the server's copy of the visit's job. */
export function fetchJob({
  admin,
  job,
}: TestVisit): Promise<api.JobDetailResponse> {
  return api.getJob({ client: admin.client, path: { id: job.id } });
}

export async function fetchJobs(
  { admin }: TestFirm,
  query: api.ListJobsData['query'] = {},
): Promise<api.JobListItem[]> {
  const page = await api.listJobs({
    client: admin.client,
    query: { limit: 200, ...query },
  });
  return page.items;
}

export function getItemId({ job }: TestVisit, itemText: string): string {
  const item = job.template.items.find(({ text }) => text === itemText);
  if (!item) throw new Error(`template has no item with text "${itemText}"`);
  return item.itemId;
}

export async function assignJob(
  { admin, job }: TestVisit,
  assignee: TestUser,
): Promise<void> {
  await api.updateJob({
    client: admin.client,
    path: { id: job.id },
    body: { assigneeUid: assignee.user.uid },
  });
}
