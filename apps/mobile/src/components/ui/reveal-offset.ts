/** A horizontal range of a scroll view's content. */
export interface Span {
  x: number;
  width: number;
}

/** Returns the scroll offset that centres `item`, or null if `viewport` shows all of it. */
export function findRevealOffset(item: Span, viewport: Span): number | null {
  const isVisible =
    item.x >= viewport.x && item.x + item.width <= viewport.x + viewport.width;
  if (isVisible) return null;
  return Math.max(item.x - (viewport.width - item.width) / 2, 0);
}
