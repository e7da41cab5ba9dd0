import {
  addCalendarDays,
  formatMinutes,
  getLocalDate,
  getTimestamp,
  isSupportedTimeZone,
  resolveTimeZone,
} from './dates';

test.each([
  ['2027-10-04T23:30:00Z', 'Europe/London', '2027-10-05'],
  ['2027-01-08T11:30:00Z', 'Pacific/Auckland', '2027-01-09'],
  ['2027-01-08T03:00:00.123456Z', 'America/New_York', '2027-01-07'],
])('getLocalDate(%s, %s) is %s', (timestamp, timeZone, expectedDate) => {
  expect(getLocalDate(timestamp, timeZone)).toBe(expectedDate);
});

test.each([
  ['2027-03-27', '2027-03-27T09:00:00.000Z'],
  ['2027-03-28', '2027-03-28T08:00:00.000Z'],
])('getTimestamp converts 09:00 in London on %s', (date, expectedTimestamp) => {
  expect(getTimestamp(date, '09:00', 'Europe/London')).toBe(expectedTimestamp);
});

test.each([
  ['2027-01-31', '2027-03-02'],
  ['2027-10-05', '2027-11-04'],
])('addCalendarDays(%s, 30) is %s', (date, expectedDate) => {
  expect(addCalendarDays(date, 30)).toBe(expectedDate);
});

test.each([
  [55, '55 min'],
  [60, '1 h'],
  [125, '2 h 5 min'],
])('formatMinutes(%i) is %s', (minuteCount, expectedText) => {
  expect(formatMinutes(minuteCount)).toBe(expectedText);
});

test.each([
  ['Europe/London', true],
  ['Europe/Leeds', false],
])('isSupportedTimeZone(%s) is %s', (timeZone, expected) => {
  expect(isSupportedTimeZone(timeZone)).toBe(expected);
});

test('a zone that the phone lacks resolves to one that it can format in', () => {
  const timeZone = resolveTimeZone('Europe/Leeds');

  expect(isSupportedTimeZone(timeZone)).toBe(true);
});
