import { createTestPhone } from '@tests/test-phone';

import { findMapping, saveMapping } from './saved-mappings';

const MAPPING = {
  columns: { lift_name: 1, floors: null },
  liftTypes: { Screw: 'platform' },
};
const HEADERS = buildHeaders('Site', 'Reg no');

let store;

function buildHeaders(...headers) {
  return { columns: headers.map((header, index) => ({ header, index })) };
}

beforeEach(() => {
  store = {
    preferences: createTestPhone().services.preferences,
    userId: 'ruth',
  };
  saveMapping(store, HEADERS, {
    ...MAPPING,
    sheetName: 'Leeds',
    dateOrder: 'day_first',
  });
});

test('equal headers find the columns and lift types, and no other answer', () => {
  expect(findMapping(store, buildHeaders('Site', 'Reg no'))).toEqual(MAPPING);
});

test.each([
  ['renamed', ['Site', 'Unit']],
  ['reordered', ['Reg no', 'Site']],
  ['extended', ['Site', 'Reg no', 'Floors']],
])('%s headers find no mapping', (_, headers) => {
  expect(findMapping(store, buildHeaders(...headers))).toBeUndefined();
});

test('another user of the phone finds no mapping', () => {
  expect(findMapping({ ...store, userId: 'sam' }, HEADERS)).toBeUndefined();
});

test('later answers replace the mapping', () => {
  saveMapping(store, HEADERS, { columns: { lift_name: 0 } });

  expect(findMapping(store, HEADERS)).toEqual({ columns: { lift_name: 0 } });
});

test('options without a mapping do not replace it', () => {
  saveMapping(store, HEADERS, { sheetName: 'York' });

  expect(findMapping(store, HEADERS)).toEqual(MAPPING);
});

test.each([
  [9, MAPPING],
  [10, undefined],
])(
  'after %i other sets of headers the mapping is %j',
  (count, expectedMapping) => {
    for (let index = 0; index < count; index += 1)
      saveMapping(store, buildHeaders(`Column ${index}`), MAPPING);

    expect(findMapping(store, HEADERS)).toEqual(expectedMapping);
  },
);

test('unreadable storage holds no mapping', () => {
  store.preferences.readPreference = () => '{';

  expect(findMapping(store, HEADERS)).toBeUndefined();
});

test('a failed write keeps the earlier mapping and does not throw', () => {
  store.preferences.writePreference = () => {
    throw new Error('database or disk is full');
  };

  saveMapping(store, HEADERS, { columns: {} });

  expect(findMapping(store, HEADERS)).toEqual(MAPPING);
});
