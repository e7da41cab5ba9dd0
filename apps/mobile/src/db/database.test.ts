// Upgrades a database from the first migration, so every later one is covered.
import { migrate } from 'drizzle-orm/expo-sqlite/migrator';

import { getContact, uploadPhoto } from '@/api/generated';
import { serializeMultipart } from '@/api/multipart';
import { createTestPng } from '@dev/testing/images';
import { createVisit, fetchJob } from '@dev/testing/test-firm';
import { fetchTicket } from '@dev/testing/ticket-steps';
import { startVisit } from '@dev/testing/visit-steps';
import { createFirstVersionData } from '@tests/first-version-data';
import { getCounts, openEngine, readJobDetail } from '@tests/test-engine';
import { API_URL, createTestPhone } from '@tests/test-phone';

import firstSnapshot from '../../drizzle/meta/0000_snapshot.json';
import migrations from '../../drizzle/migrations';

let visit, data, engine, connection, rowsBeforeUpgrade;

function parseJsonObject(value) {
  return String(value).startsWith('{') ? JSON.parse(value) : value;
}

/** Returns the rows of the first schema's tables, by table name. */
function readRows() {
  const rowsByTable = {};
  for (const name of Object.keys(firstSnapshot.tables)) {
    const [{ columns, values }] = connection.exec(`SELECT * FROM ${name}`);
    rowsByTable[name] = values.map((row) =>
      Object.fromEntries(
        row.map((value, index) => [columns[index], parseJsonObject(value)]),
      ),
    );
  }
  // A migration may clear the cursor, to pull every record in a new shape.
  delete rowsByTable.pull_state[0].cursor;
  return rowsByTable;
}

async function uploadEarlierPhoto() {
  await startVisit(visit);
  return uploadPhoto({
    client: visit.technician.client,
    bodySerializer: serializeMultipart,
    body: { jobId: visit.job.id, image: new Blob([createTestPng()]) },
  });
}

beforeEach(async () => {
  visit = await createVisit(API_URL);
  data = createFirstVersionData(visit, (await uploadEarlierPhoto()).id);
  const phone = createTestPhone();
  const { databases, files } = phone.services;
  const databaseName = `sheave-${visit.technician.user.uid}.db`;
  const { database } = await databases.openDatabase(databaseName);
  await migrate(database, {
    ...migrations,
    journal: { entries: migrations.journal.entries.slice(0, 1) },
  });
  connection = databases.connections.get(databaseName);
  connection.exec(data.sql);
  for (const path of data.filePaths) await files.moveFile('', path);
  rowsBeforeUpgrade = readRows();

  engine = await openEngine(phone, visit.technician);
});

test('an upgrade applies every migration', () => {
  const [{ values }] = connection.exec('SELECT * FROM __drizzle_migrations');

  expect(values).toHaveLength(migrations.journal.entries.length);
});

test('an upgrade keeps every stored value', () => {
  expect(readRows()).toMatchObject(rowsBeforeUpgrade);
});

test('queued work is shown after an upgrade, before any pull', () => {
  expect(readJobDetail(engine, visit.job.id)).toMatchObject({
    job: { status: 'signed' },
    entries: [{ grade: 'fail', photos: [{}] }, {}, { note: 'Edit 29' }],
  });
});

test('40 queued changes leave the outbox after an upgrade', async () => {
  const { pendingCount } = getCounts(engine);

  await engine.runSync();

  expect(pendingCount).toBe(40);
  expect(getCounts(engine)).toEqual({ pendingCount: 0, attentionCount: 0 });
});

test("a job's queued changes arrive after an upgrade", async () => {
  await engine.runSync();

  expect(await fetchJob(visit)).toMatchObject({
    status: 'signed',
    labourMinutes: 55,
    results: expect.arrayContaining([
      expect.objectContaining({ grade: 'fail', note: 'Edit 30' }),
    ]),
    photos: [{ id: data.photoId }],
    signature: { signerName: 'Sam Hirst' },
  });
});

test('a queued contact arrives after an upgrade', async () => {
  await engine.runSync();

  const { client } = visit.admin;
  expect(
    await getContact({ client, path: { id: data.signerId } }),
  ).toMatchObject({
    name: 'Sam Hirst',
  });
});

test("a ticket's queued changes arrive after an upgrade", async () => {
  await engine.runSync();

  expect(await fetchTicket(visit.admin, data.ticketId)).toMatchObject({
    subject: 'Label will not scan',
    hasScreenshot: true,
    messages: [{ text: 'So is the spare.' }],
  });
});
