// Lengths are in bitmap pixels.
const LINE_WIDTH = 7;
const MIN_SIGNATURE_LENGTH = 40;
const INK_COLOR = '#111114';

/**
 * Draws on a canvas whose bitmap has a fixed size and is scaled only by CSS.
 * Resizing the bitmap would erase it on every rotation of the phone.
 */
export function createSignaturePad(canvas, onStrokeStart) {
  const context = canvas.getContext('2d');
  let stroke = null;
  let drawnLength = 0;

  function getBitmapPoint(event) {
    const bounds = canvas.getBoundingClientRect();
    return {
      x: ((event.clientX - bounds.left) / bounds.width) * canvas.width,
      y: ((event.clientY - bounds.top) / bounds.height) * canvas.height,
    };
  }

  // Curves that join the midpoints of consecutive samples form a smooth line.
  function extendStroke(point) {
    const { lastPoint, curveEnd } = stroke;
    const midpoint = {
      x: (lastPoint.x + point.x) / 2,
      y: (lastPoint.y + point.y) / 2,
    };
    context.beginPath();
    context.moveTo(curveEnd.x, curveEnd.y);
    context.quadraticCurveTo(lastPoint.x, lastPoint.y, midpoint.x, midpoint.y);
    context.stroke();
    drawnLength += Math.hypot(point.x - lastPoint.x, point.y - lastPoint.y);
    stroke.lastPoint = point;
    stroke.curveEnd = midpoint;
  }

  canvas.addEventListener('pointerdown', (event) => {
    if (!event.isPrimary || event.button !== 0) return;
    canvas.setPointerCapture(event.pointerId);
    context.lineWidth = LINE_WIDTH;
    context.lineCap = 'round';
    context.strokeStyle = INK_COLOR;
    const point = getBitmapPoint(event);
    stroke = { pointerId: event.pointerId, lastPoint: point, curveEnd: point };
    // A path of zero length paints nothing, and a tap must leave a dot.
    extendStroke({ x: point.x + 1, y: point.y });
    onStrokeStart();
  });

  canvas.addEventListener('pointermove', (event) => {
    if (event.pointerId === stroke?.pointerId)
      extendStroke(getBitmapPoint(event));
  });

  canvas.addEventListener('lostpointercapture', (event) => {
    if (event.pointerId !== stroke?.pointerId) return;
    extendStroke(stroke.lastPoint);
    stroke = null;
  });

  return {
    isBlank: () => drawnLength < MIN_SIGNATURE_LENGTH,
    exportPng: () =>
      new Promise((resolve) => canvas.toBlob(resolve, 'image/png')),
    clearDrawing() {
      context.clearRect(0, 0, canvas.width, canvas.height);
      drawnLength = 0;
    },
  };
}
