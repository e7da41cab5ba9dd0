import { parsePageMargins } from './page-margins';

test.each([
  ['@page { size: A4; margin: 0; }', [0, 0, 0, 0]],
  ['@page{margin:25.4mm}', [72, 72, 72, 72]],
  ['@page { margin: 25.4mm 12.7mm }', [72, 36, 72, 36]],
  [
    '@page { margin: 14mm 16mm 18mm; @top-left { margin: 0 } }',
    [40, 45, 51, 45],
  ],
  ['@page { size: A4 } body { margin: 8px }', [0, 0, 0, 0]],
])('%s has the margins %j', (css, expectedPoints) => {
  const { top, right, bottom, left } = parsePageMargins(
    `<style>${css}</style>`,
  );

  expect([top, right, bottom, left].map(Math.round)).toEqual(expectedPoints);
});

test('a margin in another unit is rejected', () => {
  expect(() => parsePageMargins('@page { margin: 1in }')).toThrow(
    '@page margin must be in mm, got "1in"',
  );
});
