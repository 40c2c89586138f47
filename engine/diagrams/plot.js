// A plot shows one quantity along a member. A series is `{ positions, upper, lower }`: the bounds of an envelope, or
// the same values twice for one combination. Two equal positions in a row mark a jump.
import { formatFixed, formatNumber, formatRatio } from '../utils/format.js';
import { clamp, interpolate } from '../utils/numbers.js';
import { createCanvas } from './canvas.js';

const PADDING = { top: 22, right: 14, bottom: 40, left: 14 };

/** Returns `{ position, upper, lower }` at the pixel `x` of a plot that is `width` pixels wide. */
export function readPlot({ positions, upper, lower }, x, width) {
  const position = positions.at(-1) * clamp((x - PADDING.left) / (width - PADDING.left - PADDING.right), 0, 1);
  const index = Math.max(
    1,
    positions.findIndex((candidate) => candidate >= position),
  );
  const interval = positions[index] - positions[index - 1];
  const fraction = interval > 0 ? (position - positions[index - 1]) / interval : 0;
  return {
    position,
    upper: interpolate(upper[index - 1], upper[index], fraction),
    lower: interpolate(lower[index - 1], lower[index], fraction),
  };
}

/**
 * Draws a series with its extremes labelled. A `moment` is drawn positive downwards, on the tension side, and a `ratio`
 * below a line at 1. `cursor` is an optional reading from `readPlot`.
 */
export function drawPlot({ positions, upper, lower }, role, viewport, cursor) {
  const length = positions.at(-1);
  const maximum = Math.max(0, ...upper);
  const minimum = Math.min(0, ...lower);
  const top = role === 'ratio' ? Math.max(1, maximum) : maximum;
  const range = top - minimum > 1e-9 ? top - minimum : Infinity;
  const plotWidth = viewport.width - PADDING.left - PADDING.right;
  const plotHeight = viewport.height - PADDING.top - PADDING.bottom;
  const canvas = createCanvas(viewport, { left: 0, right: plotWidth, bottom: 0, top: plotHeight }, PADDING);
  const toPoint = (position, value) => {
    const fraction = range === Infinity ? 0.5 : (value - minimum) / range;
    return canvas.project({
      x: (plotWidth * position) / length,
      y: plotHeight * (role === 'moment' ? 1 - fraction : fraction),
    });
  };
  const traceValues = (values, limit) => values.map((value, index) => toPoint(positions[index], limit(value, 0)));

  canvas.addPolygon([...traceValues(upper, Math.max), ...traceValues(lower, Math.min).reverse()], role);
  canvas.addLine([toPoint(0, 0), toPoint(length, 0)], 'outline');
  if (role === 'ratio') canvas.addLine([toPoint(0, 1), toPoint(length, 1)], 'guide');
  const axisY = viewport.height - 9;
  canvas.addDimension(
    { x: PADDING.left, y: axisY },
    { x: PADDING.left + plotWidth, y: axisY },
    `${formatFixed(length, 2)} m`,
  );

  for (const [values, extreme] of [
    [upper, maximum],
    [lower, minimum],
  ]) {
    if (Math.abs(extreme) <= 1e-3 * range) continue;
    const position = positions[values.indexOf(extreme)];
    const point = toPoint(position, extreme);
    const labelY = point.y + (point.y < toPoint(0, 0).y ? -12 : 12);
    canvas.addCircle(point, 3, role);
    const text = role === 'ratio' ? formatRatio(extreme) : formatNumber(extreme);
    canvas.addLabel([{ x: point.x, y: labelY }], `${text} @ ${formatFixed(position, 2)} m`, role);
  }
  if (cursor) {
    const { x } = toPoint(cursor.position, 0);
    canvas.addLine(
      [
        { x, y: PADDING.top / 2 },
        { x, y: PADDING.top + plotHeight },
      ],
      'cursor',
    );
    for (const value of [cursor.upper, cursor.lower]) canvas.addCircle(toPoint(cursor.position, value), 4, 'joint');
  }
  return canvas.toDiagram();
}
