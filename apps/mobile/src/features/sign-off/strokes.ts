/** The pad's coordinate space. Strokes keep their shape when the pad is resized. */
export const PAD_WIDTH = 360;
export const PAD_HEIGHT = 320;

// Shorter than any set of initials, and longer than an accidental touch.
const MIN_SIGNATURE_LENGTH = 30;

export interface Point {
  x: number;
  y: number;
}

export type Stroke = Point[];

function formatPoint({ x, y }: Point): string {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

/** Returns an SVG path that curves through the midpoints of the stroke's segments. */
export function buildStrokePath(stroke: Stroke): string {
  const commands = stroke.map((point, index) => {
    const next = stroke[index + 1] ?? point;
    const midpoint = { x: (point.x + next.x) / 2, y: (point.y + next.y) / 2 };
    const curve = `Q${formatPoint(point)} ${formatPoint(midpoint)}`;
    return index === 0 ? `M${formatPoint(point)}${curve}` : curve;
  });
  return commands.join('');
}

export function isBlankDrawing(strokes: Stroke[]): boolean {
  let totalLength = 0;
  for (const stroke of strokes) {
    stroke.forEach((point, index) => {
      const next = stroke[index + 1] ?? point;
      totalLength += Math.hypot(next.x - point.x, next.y - point.y);
    });
  }
  return totalLength < MIN_SIGNATURE_LENGTH;
}
