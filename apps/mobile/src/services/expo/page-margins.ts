import type { PageMargins } from 'expo-print';

const PAGE_MARGIN_PATTERN = /@page\s*\{[^{}]*?\bmargin\s*:([^;}]+)/;
const POINTS_PER_MILLIMETRE = 72 / 25.4;

function convertToPoints(length: string): number {
  if (!/^(0|[\d.]+mm)$/.test(length))
    throw new Error(`@page margin must be in mm, got "${length}"`);
  return parseFloat(length) * POINTS_PER_MILLIMETRE;
}

/** Returns the `margin` shorthand of the first `@page` rule in `html`, in points. */
export function parsePageMargins(html: string): PageMargins {
  const shorthand = PAGE_MARGIN_PATTERN.exec(html)?.[1] ?? '0';
  const [top = 0, right = top, bottom = top, left = right] = shorthand
    .trim()
    .split(/\s+/)
    .map(convertToPoints);
  return { top, right, bottom, left };
}
