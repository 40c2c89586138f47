import { createCanvas } from '../../diagrams/canvas.js';
import { formatFixed } from '../../utils/format.js';
import { createRange } from '../../utils/numbers.js';
import { formatOpeningSize, traceOpening, traceUpperEdge, traceWebPanel } from './outlines.js';

const PADDING = { top: 22, right: 44, bottom: 10, left: 12 };
const OPENING_COUNT = 3;

// The gap between the two elevations, in beam depths.
const GAP = 0.3;

/**
 * Traces the cut edge of one half in the parent section: the upper half for a `side` of 1, which starts at the middle
 * of a post, and the lower half for -1, which starts at the middle of an opening.
 */
function traceCut(beam, side, length) {
  const shift = (beam.depth - beam.parent.d) / 2;
  const [firstCenter, endY] = side === 1 ? [beam.spacing / 2, 0] : [0, beam.openingHeight / 2];
  const edge = createRange(OPENING_COUNT + 1)
    .flatMap((index) => traceUpperEdge(beam, firstCenter + index * beam.spacing))
    .filter(({ x }) => x > 0 && x < length);
  return [{ x: 0, y: endY }, ...edge, { x: length, y: endY }].map(({ x, y }) => ({ x, y: side * (y - shift) }));
}

/** Circular openings need a cut for each half. The slivers between the two cuts are waste, and are left blank. */
function drawParent(canvas, beam, length, project) {
  canvas.addPolygon(traceWebPanel(0, length, beam.parent.d / 2).map(project), 'opening');
  for (const side of [1, -1]) {
    const cut = traceCut(beam, side, length);
    const flange = [length, 0].map((x) => ({ x, y: (side * beam.parent.d) / 2 }));
    canvas.addPolygon([...cut, ...flange].map(project), 'web');
    canvas.addLine(cut.map(project), 'cut');
  }
}

function drawWeldedBeam(canvas, beam, length) {
  canvas.addPolygon(traceWebPanel(0, length, beam.depth / 2).map(canvas.project), 'web');
  canvas.addLine(
    [0, length].map((x) => canvas.project({ x, y: 0 })),
    'cut',
  );
  for (const index of createRange(OPENING_COUNT)) {
    canvas.addPolygon(traceOpening(beam, (index + 0.5) * beam.spacing).map(canvas.project), 'opening');
  }
  canvas.addLabel([canvas.project({ x: beam.spacing / 2, y: 0 })], formatOpeningSize(beam), 'label');
}

/** Draws the parent section with its cut lines, above the beam that the two halves form when they are welded. */
export function drawCuttingPattern(beam, viewport) {
  const { parent, depth, spacing } = beam;
  const length = OPENING_COUNT * spacing;
  const parentLevel = (0.5 + GAP) * depth + parent.d / 2;
  const bounds = { left: 0, right: length, bottom: -depth / 2, top: parentLevel + parent.d / 2 };
  const canvas = createCanvas(viewport, bounds, PADDING);
  const projectParent = ({ x, y }) => canvas.project({ x, y: y + parentLevel });
  drawParent(canvas, beam, length, projectParent);
  drawWeldedBeam(canvas, beam, length);

  for (const [project, height] of [
    [projectParent, parent.d],
    [canvas.project, depth],
  ]) {
    const [top, bottom] = [height / 2, -height / 2].map((y) => project({ x: length, y }));
    canvas.addDimension({ x: top.x + 22, y: top.y }, { x: top.x + 22, y: bottom.y }, formatFixed(height, 0));
  }
  const [start, end] = [0.5, 1.5].map((fraction) => projectParent({ x: fraction * spacing, y: parent.d / 2 }));
  canvas.addDimension({ x: start.x, y: start.y - 12 }, { x: end.x, y: start.y - 12 }, formatFixed(spacing, 0));
  return canvas.toDiagram();
}
