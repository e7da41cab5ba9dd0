import {
  formatTimeZone,
  isSupportedTimeZone,
  searchTimeZones,
} from './time-zones';

test.each([
  ['Europe/London', true],
  ['Europe/Leeds', false],
])('isSupportedTimeZone(%s) is %s', (timeZone, expected) => {
  expect(isSupportedTimeZone(timeZone)).toBe(expected);
});

test('formatTimeZone puts the city first', () => {
  expect(formatTimeZone('America/Argentina/Buenos_Aires')).toBe(
    'Buenos Aires, Argentina, America',
  );
});

test.each(['new york', 'America/New_York', 'New York, America'])(
  'the search "%s" finds New York',
  (search) => {
    expect(
      searchTimeZones(['America/New_York', 'Europe/London'], search),
    ).toEqual(['America/New_York']);
  },
);
