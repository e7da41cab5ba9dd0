import { mergeBulkResponses, splitIntoBatches } from './bulk-batches';

/** The first character of an id names its building. */
function createLifts(...ids: string[]) {
  return ids.map((id) => ({ id, buildingId: id.charAt(0) }));
}

test('a building that does not fit in a batch starts the next', () => {
  const lifts = createLifts('a1', 'a2', 'b1', 'b2', 'c1');
  expect(splitIntoBatches(lifts, 3)).toEqual([
    ['a1', 'a2'],
    ['b1', 'b2', 'c1'],
  ]);
});

test('a building that is larger than a batch is split', () => {
  const lifts = createLifts('a1', 'a2', 'a3');
  expect(splitIntoBatches(lifts, 2)).toEqual([['a1', 'a2'], ['a3']]);
});

test('merged responses sum their counts and span their dates', () => {
  const responses = [
    {
      createdCount: 2,
      skippedCount: 1,
      firstVisitDate: '2041-03-05',
      lastVisitDate: '2041-03-29',
    },
    {
      createdCount: 0,
      skippedCount: 4,
      firstVisitDate: null,
      lastVisitDate: null,
    },
    {
      createdCount: 1,
      skippedCount: 0,
      firstVisitDate: '2041-03-04',
      lastVisitDate: '2041-03-04',
    },
  ];
  expect(mergeBulkResponses(responses)).toEqual({
    createdCount: 3,
    skippedCount: 5,
    firstVisitDate: '2041-03-04',
    lastVisitDate: '2041-03-29',
  });
});
