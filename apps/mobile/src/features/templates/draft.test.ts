import {
  addSection,
  findSectionsError,
  flattenSections,
  groupSections,
  moveItem,
  moveSection,
  removeItem,
  removeSection,
  renameSection,
  upsertItem,
} from './draft';

function createItem(itemId, section) {
  return { itemId, section, text: itemId, requiresPhotoOnFail: false };
}

function listItems(sections) {
  return flattenSections(sections)
    .map(({ section, itemId }) => `${section}/${itemId}`)
    .join(' ');
}

const SECTIONS = groupSections([
  createItem('alarm', 'Car'),
  createItem('buffer', 'Pit'),
  createItem('doors', 'Car'),
]);

test('groupSections gathers the items of an interrupted section', () => {
  expect(listItems(SECTIONS)).toBe('Car/alarm Car/doors Pit/buffer');
});

test.each([
  ['alarm', 1, 'Car/doors Car/alarm Pit/buffer'],
  ['doors', -1, 'Car/doors Car/alarm Pit/buffer'],
  ['alarm', -1, 'Car/alarm Car/doors Pit/buffer'],
  ['doors', 1, 'Car/alarm Car/doors Pit/buffer'],
])('moveItem(%s, %d) gives %s', (itemId, offset, expected) => {
  expect(listItems(moveItem(SECTIONS, itemId, offset))).toBe(expected);
});

test.each([
  ['alarm', 'Car', 'Car/alarm Car/doors Pit/buffer'],
  ['alarm', 'Pit', 'Car/doors Pit/buffer Pit/alarm'],
  ['light', 'Car', 'Car/alarm Car/doors Car/light Pit/buffer'],
])('upsertItem of %s in %s gives %s', (itemId, section, expected) => {
  expect(listItems(upsertItem(SECTIONS, createItem(itemId, section)))).toBe(
    expected,
  );
});

test('moveSection takes its items along', () => {
  expect(listItems(moveSection(SECTIONS, 'Pit', -1))).toBe(
    'Pit/buffer Car/alarm Car/doors',
  );
});

test('renameSection keeps the ids of its items', () => {
  expect(listItems(renameSection(SECTIONS, 'Car', 'Cabin'))).toBe(
    'Cabin/alarm Cabin/doors Pit/buffer',
  );
});

test('removeSection removes its items', () => {
  expect(listItems(removeSection(SECTIONS, 'Car'))).toBe('Pit/buffer');
});

test('removeItem keeps a section that it empties', () => {
  expect(removeItem(SECTIONS, 'buffer')[1]).toEqual({ name: 'Pit', items: [] });
});

test.each([
  [null, SECTIONS],
  ['Add a section with at least one check.', []],
  [
    'Add a check to “Shaft”, or remove that section.',
    addSection(SECTIONS, 'Shaft'),
  ],
])('findSectionsError returns %s', (expected, sections) => {
  expect(findSectionsError(sections)).toBe(expected);
});
