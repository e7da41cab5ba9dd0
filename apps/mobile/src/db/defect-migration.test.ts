import { migrate } from 'drizzle-orm/expo-sqlite/migrator';

import { TestDatabases } from '@tests/test-storage';

import { migrateDatabase } from './database';
import { enqueueMutation } from './outbox';
import { readPullState, writePullState } from './pull-state';
import { replaceRecords } from './records';
import { jobs, lifts, unpulledSheets } from './schema';
import migrations from '../../drizzle/migrations';

const DEFECT_MIGRATION_INDEX = 2;

let database;

beforeEach(async () => {
  ({ database } = await new TestDatabases().openDatabase('test.db'));
  const entries = migrations.journal.entries.slice(0, DEFECT_MIGRATION_INDEX);
  await migrate(database, { ...migrations, journal: { entries } });
});

test('a stored lift gains the fields that it lacks', async () => {
  replaceRecords(database, lifts, [{ id: 'lift', registrationNumber: 'L-1' }]);

  await migrateDatabase(database);

  expect(database.select().from(lifts).all()[0].data).toEqual({
    id: 'lift',
    registrationNumber: 'L-1',
    outOfServiceAt: null,
    hasUnsafeDefect: false,
    certificateExpiresAt: null,
  });
});

test('a stored job gains the fields that it lacks', async () => {
  replaceRecords(database, jobs, [{ id: 'job' }]);

  await migrateDatabase(database);

  expect(database.select().from(jobs).all()[0].data).toEqual({
    id: 'job',
    defectId: null,
    sheetOutcome: null,
  });
});

test('a queued submission becomes an unpulled sheet', async () => {
  enqueueMutation(database, 'job', {
    type: 'submitJob',
    submission: { sheetId: 'sheet' },
  });

  await migrateDatabase(database);

  expect(database.select().from(unpulledSheets).all()).toEqual([
    { sheetId: 'sheet', jobId: 'job', wasInService: true },
  ]);
});

test('the cursor is cleared, so that the next pull is a snapshot', async () => {
  writePullState(database, {
    cursor: '42',
    clockOffsetMs: 0,
    pulledAt: '2027-01-08T10:00:00Z',
    firm: {},
    user: {},
  });

  await migrateDatabase(database);

  expect(readPullState(database).cursor).toBeNull();
});
