// "+44 (0)113 496 0123" is dialled without its bracketed zero.
const FORMATTING_PATTERN = /\(0\)|[\s().\u2010-\u2015-]/g;
// A slash after a few digits ends an area code. A later one separates two numbers.
const NUMBER_PATTERN = /\+?(\d{1,6}\/)?\d+/;

/** Returns the first number in `text` without its extension, or null if there is none. */
export function findDialableNumber(text: string): string | null {
  const match = NUMBER_PATTERN.exec(text.replace(FORMATTING_PATTERN, ''));
  return match && match[0].replace('/', '');
}
