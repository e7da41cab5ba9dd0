import { listSheetChanges } from './sheet-changes';

const RESULT = { itemId: 'alarm', grade: 'fail', note: '', photoIds: [] };

test('a changed severity is listed', () => {
  const changes = listSheetChanges(
    [{ ...RESULT, severity: 'monitor' }],
    [{ ...RESULT, severity: 'unsafe', photos: [] }],
  );

  expect(changes).toMatchObject([
    { before: 'Fail · Monitor', after: 'Fail · Unsafe' },
  ]);
});

test('a submitted Fail without a severity equals repair_soon', () => {
  const changes = listSheetChanges(
    [RESULT],
    [{ ...RESULT, severity: 'repair_soon', photos: [] }],
  );

  expect(changes).toEqual([]);
});
