import { formatTimeZone, searchTimeZones } from './time-zones';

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
