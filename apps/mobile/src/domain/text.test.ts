import {
  createSearchMatcher,
  normalizeSearchText,
  removeUnstorableCharacters,
} from './text';

test.each([
  ['a null character', 'a\0b', 'ab'],
  ['a truncated emoji', 'Worn 🔧\ud83d', 'Worn 🔧'],
])(
  'removeUnstorableCharacters drops %s',
  (_description, text, expectedText) => {
    expect(removeUnstorableCharacters(text)).toBe(expectedText);
  },
);

test.each([
  ['CAFE goods', true],
  ['aidan’s', true],
  ['', true],
  ['goods hotel', false],
  ['.*', false],
])('a search for %j matches: %s', (search, expectedMatch) => {
  const text = normalizeSearchText("Goods Lift St Aidan's Café");

  expect(createSearchMatcher(search)(text)).toBe(expectedMatch);
});
