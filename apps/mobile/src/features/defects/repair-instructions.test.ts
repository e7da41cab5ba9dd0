import { createRepairJob } from '@/api/generated';
import { fetchDefects, reportDefect } from '@dev/testing/defect-steps';
import { createVisit } from '@dev/testing/test-firm';
import { API_URL } from '@tests/test-phone';

import { removeDefectText } from './repair-instructions';

const DEFECT = { itemText: 'Alarm works', note: 'No bell' };
const DEFAULT_SENTENCE = 'Fix the failed check "Alarm works".';

test("nothing remains of the server's default instructions", async () => {
  const visit = await createVisit(API_URL);
  await reportDefect(visit, 'monitor');
  const [defect] = await fetchDefects(visit);

  const { instructions } = await createRepairJob({
    client: visit.admin.client,
    path: { id: defect.id },
    body: {},
  });

  expect(removeDefectText(instructions, defect)).toBe('');
});

test.each([
  ['a note cut at the limit', `${DEFAULT_SENTENCE} No be`, ''],
  [
    'an added sentence',
    `${DEFAULT_SENTENCE} No bell Call first.`,
    'Call first.',
  ],
  ['an added line', `${DEFAULT_SENTENCE} No bell\n2 in stock`, '2 in stock'],
  [
    'a continued note',
    `${DEFAULT_SENTENCE} No bell at floor 2`,
    'No bell at floor 2',
  ],
  ['a replaced note', `${DEFAULT_SENTENCE} Loose wire`, 'Loose wire'],
  ["the office's own text", 'No bell is in stock.', 'No bell is in stock.'],
])(
  'instructions with %s keep only what the office wrote',
  (_, instructions, expectedText) => {
    expect(removeDefectText(instructions, DEFECT)).toBe(expectedText);
  },
);
