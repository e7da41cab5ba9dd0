import { createSearchMatcher, normalizeSearchText } from '@/domain/text';

/** Returns "New York, America" for `America/New_York`. */
export function formatTimeZone(timeZone: string): string {
  return timeZone.replace(/_/g, ' ').split('/').reverse().join(', ');
}

/** Matches the displayed name as well as the IANA name. */
export function searchTimeZones(timeZones: string[], search: string): string[] {
  const isMatch = createSearchMatcher(search);
  return timeZones.filter((timeZone) =>
    isMatch(normalizeSearchText(`${timeZone} ${formatTimeZone(timeZone)}`)),
  );
}
