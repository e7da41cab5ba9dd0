import { saveResult } from '@/sync/job-actions';
import { fetchJob } from '@dev/testing/test-firm';
import { createStartedPhone, getCounts, openEngine } from '@tests/test-engine';

import migrations from '../../drizzle/migrations';

/** Appends a migration to this test file's copy of the app's migrations. */
function appendMigration(statement) {
  const { entries } = migrations.journal;
  const index = entries.length;
  entries.push({
    idx: index,
    when: entries[index - 1].when + 1,
    tag: 'test',
    breakpoints: true,
  });
  migrations.migrations[`m${String(index).padStart(4, '0')}`] = statement;
}

test('40 queued changes sync after an upgrade with a schema migration', async () => {
  const { visit, phone, engine, jobId } = await createStartedPhone();
  for (let index = 0; index < 40; index += 1) {
    saveResult(engine, jobId, visit.job.template.items[index % 2].itemId, {
      note: `Edit ${index}`,
    });
  }
  await engine.stopSync();
  appendMigration('ALTER TABLE outbox ADD COLUMN priority integer');

  const upgradedEngine = await openEngine(phone, visit.technician);
  const { pendingCount } = getCounts(upgradedEngine);
  await upgradedEngine.runSync();

  expect(pendingCount).toBe(40);
  expect(
    (await fetchJob(visit)).results.map((result) => result.note).sort(),
  ).toEqual(['Edit 38', 'Edit 39']);
});
