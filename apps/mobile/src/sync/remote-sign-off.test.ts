import { randomUUID } from 'node:crypto';

import { hasSheetDrafts, readSheetDraft } from '@/db/sheet-drafts';
import { fetchJob } from '@dev/testing/test-firm';
import {
  createStartedPhone,
  getCounts,
  passAllItems,
  readJobDetail,
  signCurrentSheet,
} from '@tests/test-engine';
import { loseRequest, loseResponse } from '@tests/test-network';
import { PHOTO_URI } from '@tests/test-phone';
import { readSheet } from '@tests/test-sheets';

import { addContact, addPhoto, saveSheetDraft } from './job-actions';
import {
  fetchSheetDocument,
  sendSigningLink,
  UnsentWorkError,
  withdrawSheet,
} from './remote-sign-off';
import { submitSheet } from './sign-off-actions';

let visit, phone, engine, jobId, itemId;

beforeEach(async () => {
  ({ visit, phone, engine, jobId, itemId } = await createStartedPhone());
  passAllItems(engine, visit);
});

function submitCurrentSheet() {
  return submitSheet(engine, readSheet(engine, jobId));
}

function submitAndSendLink(contactId = visit.contact.id) {
  return sendSigningLink(engine, {
    id: randomUUID(),
    jobId,
    contactId,
    sheetId: submitCurrentSheet(),
  });
}

function addInvalidContact() {
  addContact(engine, jobId, {
    buildingId: visit.lift.buildingId,
    name: 'Sam Hirst',
    email: 'sam@office.local',
    phone: null,
  });
  return readSheetDraft(engine.context.database, jobId).contactId;
}

test('submitting the same displayed sheet twice queues one submission', () => {
  const sheet = readSheet(engine, jobId);
  const firstSheetId = submitSheet(engine, sheet);

  expect(submitSheet(engine, sheet)).toBe(firstSheetId);
});

test('no link is created while a photo fails to upload', async () => {
  phone.network.injectFault('POST /photos', loseRequest, Infinity);
  await addPhoto(engine, jobId, itemId, PHOTO_URI);

  await expect(submitAndSendLink()).rejects.toThrow(UnsentWorkError);

  expect(await fetchJob(visit)).toMatchObject({
    sheetId: null,
    signRequest: null,
  });
});

test('a refused recipient is reported as the unsent row', async () => {
  const contactId = addInvalidContact();

  await expect(submitAndSendLink(contactId)).rejects.toMatchObject({
    rows: [{ state: 'refused', mutation: { type: 'addContact' } }],
  });
});

test('a refused contact does not block a link to another contact', async () => {
  addInvalidContact();

  expect((await submitAndSendLink()).recipientName).toBe('Priya Nair');
});

test('the stored sign request omits the link', async () => {
  await submitAndSendLink();

  expect(readJobDetail(engine, jobId).job.signRequest).not.toHaveProperty(
    'signingUrl',
  );
});

test('a submission that never left the phone is withdrawn offline', async () => {
  phone.network.setOnline(false);
  submitCurrentSheet();

  await withdrawSheet(engine, jobId);

  expect(readJobDetail(engine, jobId).job.sheetId).toBeNull();
});

test.each([
  ['request', loseRequest],
  ['response', loseResponse],
])('a submission whose %s was lost stays withdrawn', async (_name, fault) => {
  phone.network.injectFault(`POST /jobs/${jobId}/submit`, fault);
  submitCurrentSheet();
  await engine.runSync();

  await withdrawSheet(engine, jobId);
  await engine.forceSync();

  expect((await fetchJob(visit)).sheetId).toBeNull();
  expect(getCounts(engine)).toEqual({ pendingCount: 0, attentionCount: 0 });
});

test('a submission that the server may hold stays locked offline', async () => {
  phone.network.injectFault(`POST /jobs/${jobId}/submit`, loseResponse);
  const sheetId = submitCurrentSheet();
  await engine.runSync();
  phone.network.setOnline(false);

  await expect(withdrawSheet(engine, jobId)).rejects.toThrow(UnsentWorkError);

  expect(readJobDetail(engine, jobId).job.sheetId).toBe(sheetId);
});

test('the document includes a signature that was still queued', async () => {
  await signCurrentSheet(engine, visit);

  const { html } = await fetchSheetDocument(engine, jobId);

  expect(html).toContain('Priya Nair');
});

describe('when a sheet has arrived and its link is yet to be sent', () => {
  beforeEach(async () => {
    saveSheetDraft(engine, jobId, {
      contactId: visit.contact.id,
      technicianNotes: 'Oiled the guides.',
    });
    submitCurrentSheet();
    await engine.runSync();
  });

  test('the chosen contact is kept', () => {
    expect(readSheetDraft(engine.context.database, jobId).contactId).toBe(
      visit.contact.id,
    );
  });

  test('the draft does not count as unsent work', () => {
    expect(hasSheetDrafts(engine.context.database)).toBe(false);
  });
});
