import { findRevealOffset } from './reveal-offset';

const VIEWPORT = { x: 400, width: 300 };

test.each([
  ['at the left edge', 400, null],
  ['at the right edge', 600, null],
  ['cut by the right edge', 601, 501],
  ['beyond the right edge', 900, 800],
  ['cut by the left edge', 399, 299],
  ['at the start of the content', 16, 0],
])('an item %s, with x %i, needs offset %s', (_, x, expectedOffset) => {
  expect(findRevealOffset({ x, width: 100 }, VIEWPORT)).toBe(expectedOffset);
});
