// A date is a `yyyy-MM-dd` string in the firm's time zone. Dates compare as strings.
import { addDays } from 'date-fns/addDays';
import { millisecondsInDay } from 'date-fns/constants';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
// Unlike @date-fns/tz, this package needs no Intl polyfill on Hermes.
import { fromZonedTime } from 'date-fns-tz/fromZonedTime';
import { toZonedTime } from 'date-fns-tz/toZonedTime';

const DATE_FORMAT = 'yyyy-MM-dd';
const RELATIVE_DAY_NAMES: Record<number, string> = {
  [-1]: 'Yesterday',
  0: 'Today',
  1: 'Tomorrow',
};

export interface FirmCalendar {
  timeZone: string;
  today: string;
}

/** The phone's zone database can be older than the server's. */
export function isSupportedTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en-GB', { timeZone });
    return true;
  } catch {
    return false;
  }
}

/** Returns `timeZone`, or the phone's own zone if the phone cannot format in it. */
export function resolveTimeZone(timeZone: string): string {
  return isSupportedTimeZone(timeZone)
    ? timeZone
    : new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

export function getLocalDate(
  timestamp: string | number,
  timeZone: string,
): string {
  return format(toZonedTime(new Date(timestamp), timeZone), DATE_FORMAT);
}

/** Returns the ISO timestamp of a date and an `HH:mm` time in `timeZone`. */
export function getTimestamp(
  date: string,
  time: string,
  timeZone: string,
): string {
  return fromZonedTime(`${date}T${time}`, timeZone).toISOString();
}

export function getDayStartMs(date: string, timeZone: string): number {
  return Date.parse(getTimestamp(date, '00:00', timeZone));
}

export function addCalendarDays(date: string, dayCount: number): string {
  return format(addDays(parseISO(date), dayCount), DATE_FORMAT);
}

export function countDaysBetween(startDate: string, endDate: string): number {
  // Date.parse reads a date as midnight UTC, so every day here has 24 hours.
  return (Date.parse(endDate) - Date.parse(startDate)) / millisecondsInDay;
}

/** Returns "10:04". */
export function formatTime(
  timestamp: string | number,
  timeZone: string,
): string {
  return format(toZonedTime(new Date(timestamp), timeZone), 'HH:mm');
}

/** Returns "8 Jan 2027". */
export function formatDate(date: string): string {
  return format(parseISO(date), 'd MMM yyyy');
}

/** Returns "8 Jan", with the year if `date` is over half a year from `today`. */
export function formatShortDate(date: string, today: string): string {
  return Math.abs(countDaysBetween(today, date)) > 183
    ? formatDate(date)
    : format(parseISO(date), 'd MMM');
}

/** Returns "Friday 8 January". */
export function formatLongDate(date: string): string {
  return format(parseISO(date), 'EEEE d MMMM');
}

/** Returns "Yesterday", "Today", "Tomorrow" or "8 Jan". */
export function formatRelativeDate(date: string, today: string): string {
  return (
    RELATIVE_DAY_NAMES[countDaysBetween(today, date)] ??
    formatShortDate(date, today)
  );
}

/** Returns "Today 10:00" or "8 Jan 10:00". */
export function formatDateTime(
  timestamp: string | number,
  { timeZone, today }: FirmCalendar,
): string {
  const date = formatRelativeDate(getLocalDate(timestamp, timeZone), today);
  return `${date} ${formatTime(timestamp, timeZone)}`;
}

export function formatSchedule(
  scheduledAt: string | null,
  calendar: FirmCalendar,
): string {
  return scheduledAt ? formatDateTime(scheduledAt, calendar) : 'No date set';
}

/** Returns "10:00" for a time today, and "8 Jan" for any other. */
export function formatTimeOrDate(
  timestamp: string,
  { timeZone, today }: FirmCalendar,
): string {
  const date = getLocalDate(timestamp, timeZone);
  return date === today
    ? formatTime(timestamp, timeZone)
    : formatShortDate(date, today);
}

/** Returns "55 min" or "2 h 5 min". */
export function formatMinutes(minuteCount: number): string {
  const hours = Math.floor(minuteCount / 60);
  const minutes = minuteCount % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}
