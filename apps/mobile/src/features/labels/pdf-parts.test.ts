import { createLabels } from '@tests/test-labels';

import { countPdfParts, getPdfPart } from './pdf-parts';

const TODAY = '2027-01-08';

test.each([
  [0, 1],
  [800, 1],
  [801, 2],
  [6000, 8],
])('%i labels make %i parts', (labelCount, expectedCount) => {
  expect(countPdfParts(createLabels(labelCount))).toBe(expectedCount);
});

test('the parts hold every label once, in order', () => {
  const labels = createLabels(1601);

  const parts = [0, 1, 2].map((index) => getPdfPart(labels, index, TODAY));

  expect(parts.flatMap((part) => part.labels)).toEqual(labels);
});

test('a single part is not numbered', () => {
  expect(getPdfPart(createLabels(639), 0, TODAY)).toMatchObject({
    fileName: 'labels-2027-01-08.pdf',
    description: '639 labels on 80 pages of A4',
  });
});

test('one of several parts is numbered', () => {
  expect(getPdfPart(createLabels(809), 1, TODAY)).toMatchObject({
    fileName: 'labels-2027-01-08-part-2-of-2.pdf',
    description: 'Part 2 of 2: 9 labels on 2 pages of A4',
  });
});
