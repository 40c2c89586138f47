// A diagram is `{ width, height, primitives }` in pixels, with y downwards. Each primitive has a `type` (line, polygon,
// circle or text) and a `role`, which a renderer looks up in its palette. One with a `memberId` can be selected.

export const LABEL_FONT_SIZE = 11;
/** The distance from the middle of a label to its baseline. */
export const LABEL_BASELINE_OFFSET = 0.36 * LABEL_FONT_SIZE;

// Upper bounds of Inter's tabular figures, as fractions of the font size.
const CHARACTER_WIDTH = 0.64;
const LINE_HEIGHT = 1.15;

/** Returns the pixel box of a label that is centred on `{ x, y }`. */
export function getLabelBox({ x, y, text }) {
  const halfWidth = (text.length * CHARACTER_WIDTH * LABEL_FONT_SIZE) / 2 + 1;
  const halfHeight = (LINE_HEIGHT * LABEL_FONT_SIZE) / 2;
  return { left: x - halfWidth, right: x + halfWidth, top: y - halfHeight, bottom: y + halfHeight };
}

export function doBoxesOverlap(first, second) {
  return (
    first.left < second.right && second.left < first.right && first.top < second.bottom && second.top < first.bottom
  );
}

/**
 * Creates a drawing surface that fits the model `bounds` (`left`, `right`, `bottom`, `top`, with y upwards) into
 * `viewport` at one scale, inside a pixel `padding`. `project` converts a model point; the other methods take pixels.
 */
export function createCanvas(viewport, bounds, padding) {
  const availableWidth = Math.max(1, viewport.width - padding.left - padding.right);
  const availableHeight = Math.max(1, viewport.height - padding.top - padding.bottom);
  const modelWidth = bounds.right - bounds.left;
  const modelHeight = bounds.top - bounds.bottom;
  const scale = Math.min(availableWidth / modelWidth, availableHeight / modelHeight);
  const originX = padding.left + (availableWidth - scale * modelWidth) / 2 - scale * bounds.left;
  const originY = padding.top + (availableHeight - scale * modelHeight) / 2 + scale * bounds.top;
  const shapes = [];
  const labels = [];
  const labelBoxes = [];

  function addLine(points, role, memberId) {
    shapes.push({ type: 'line', points, role, memberId });
  }

  function addPolygon(points, role, memberId) {
    shapes.push({ type: 'polygon', points, role, memberId });
  }

  function addCircle({ x, y }, radius, role, memberId) {
    shapes.push({ type: 'circle', x, y, radius, role, memberId });
  }

  /** Adds `text` at the first of `positions` where it overlaps no earlier label, if any. Returns whether it did. */
  function addLabel(positions, text, role) {
    for (const position of positions) {
      const box = getLabelBox({ ...position, text });
      const x = position.x + Math.max(0, -box.left) - Math.max(0, box.right - viewport.width);
      const y = position.y + Math.max(0, -box.top) - Math.max(0, box.bottom - viewport.height);
      const shiftedBox = getLabelBox({ x, y, text });
      if (labelBoxes.some((other) => doBoxesOverlap(shiftedBox, other))) continue;
      labelBoxes.push(shiftedBox);
      labels.push({ type: 'text', x, y, text, role });
      return true;
    }
    return false;
  }

  /** Adds a label that hides the shapes drawn so far behind it. Returns whether there was room for it. */
  function addBackedLabel(position, text, role) {
    if (!addLabel([position], text, role)) return false;
    const { left, right, top, bottom } = labelBoxes.at(-1);
    const corners = [
      { x: left - 2, y: top },
      { x: right + 2, y: top },
      { x: right + 2, y: bottom },
      { x: left - 2, y: bottom },
    ];
    addPolygon(corners, 'background');
    return true;
  }

  function addArrow(tail, tip, role) {
    const length = Math.hypot(tip.x - tail.x, tip.y - tail.y);
    const unitX = (tip.x - tail.x) / length;
    const unitY = (tip.y - tail.y) / length;
    const getCorner = (side) => ({ x: tip.x - 6 * unitX + side * unitY, y: tip.y - 6 * unitY - side * unitX });
    addLine([tail, getCorner(0)], role);
    addPolygon([tip, getCorner(2.5), getCorner(-2.5)], role);
  }

  /** Adds a horizontal or vertical dimension line with end ticks and a label at its middle. */
  function addDimension(start, end, text) {
    const isHorizontal = start.y === end.y;
    const tick = isHorizontal ? { x: 0, y: 4 } : { x: 4, y: 0 };
    addLine([start, end], 'dimension');
    for (const { x, y } of [start, end]) {
      addLine(
        [
          { x: x - tick.x, y: y - tick.y },
          { x: x + tick.x, y: y + tick.y },
        ],
        'dimension',
      );
    }
    addBackedLabel({ x: (start.x + end.x) / 2, y: (start.y + end.y) / 2 }, text, 'label');
  }

  /** Adds a `pin`, `roller` or `fixed` support symbol below a point. */
  function addSupport({ x, y }, type) {
    const traceBar = (offset) => [
      { x: x - 8, y: y + offset },
      { x: x + 8, y: y + offset },
    ];
    labelBoxes.push({ left: x - 8, right: x + 8, top: y + 6, bottom: y + 18 });
    if (type === 'fixed') addPolygon([...traceBar(0), ...traceBar(6).reverse()], 'support');
    else addPolygon([{ x, y: y + 3 }, ...traceBar(14)], 'support');
    if (type === 'roller') addLine(traceBar(18), 'support');
  }

  return {
    scale,
    project: ({ x, y }) => ({ x: originX + scale * x, y: originY - scale * y }),
    addLine,
    addPolygon,
    addCircle,
    addLabel,
    addBackedLabel,
    addArrow,
    addDimension,
    addSupport,
    toDiagram: () => ({ width: viewport.width, height: viewport.height, primitives: [...shapes, ...labels] }),
  };
}
