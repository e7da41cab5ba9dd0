const SURROGATE_PAIR_OR_UNSTORABLE_UNIT =
  /[\uD800-\uDBFF][\uDC00-\uDFFF]|[\uD800-\uDFFF\0]/g;

/**
 * Removes what the server would refuse: U+0000, and the half of an emoji that
 * `maxLength` can leave at the end of a field.
 */
export function removeUnstorableCharacters(text: string): string {
  return text.replace(SURROGATE_PAIR_OR_UNSTORABLE_UNIT, (match) =>
    match.length === 2 ? match : '',
  );
}

/** Returns "1 lift" or "2 lifts". */
export function formatCount(
  count: number,
  singular: string,
  plural = `${singular}s`,
): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** Joins the parts that are present with a middle dot. */
export function joinDetails(
  ...parts: (string | null | undefined | false)[]
): string {
  return parts.filter(Boolean).join(' · ');
}

/** Lower-cases `text` and strips its accents, so that "cafe" finds "Café". */
export function normalizeSearchText(text: string): string {
  // Hermes calls into the platform to normalize, and ASCII text does not need it.
  if (/^[ -~]*$/.test(text)) return text.toLowerCase();
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/’/g, "'")
    .toLowerCase();
}

/** Returns a test for whether a normalized text holds every word of `search`. */
export function createSearchMatcher(
  search: string,
): (normalizedText: string) => boolean {
  const words = normalizeSearchText(search).split(/\s+/);
  return (normalizedText) =>
    words.every((word) => normalizedText.includes(word));
}
