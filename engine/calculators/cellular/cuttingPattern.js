import { createCanvas } from '../../diagrams/canvas.js';
import { formatFixed } from '../../utils/format.js';
import { clamp, createRange } from '../../utils/numbers.js';
import { traceOpening, traceRectangle, traceUpperEdge } from './outlines.js';

const PADDING = { top: 22, right: 40, bottom: 6, left: 10 };
const OPENING_COUNT = 5;

/** Traces the cut edge of the upper half in the parent section, with the first opening centred at `firstCenter`. */
function traceCut(beam, firstCenter, length) {
  const rise = beam.depth - beam.parent.d;
  return createRange(OPENING_COUNT + 2)
    .flatMap((index) => traceUpperEdge(beam, firstCenter + (index - 1) * beam.spacing))
    .map(({ x, y }) => ({ x, y: y - rise / 2 }))
    .filter(({ x }) => x === clamp(x, -1e-6, length + 1e-6));
}

/** Draws the parent section with its cut lines, above the beam that the two halves form when they are welded. */
export function drawCuttingPattern(beam, viewport) {
  const { parent, depth, spacing, postWidth, openingWidth } = beam;
  const length = OPENING_COUNT * spacing + postWidth;
  const parentLevel = depth / 2 + 0.3 * depth + parent.d / 2;
  const bounds = { left: 0, right: length, bottom: -depth / 2, top: parentLevel + parent.d / 2 };
  const canvas = createCanvas(viewport, bounds, PADDING);
  const projectParent = ({ x, y }) => canvas.project({ x, y: y + parentLevel });
  const firstCenter = postWidth + openingWidth / 2;

  for (const [project, height] of [
    [projectParent, parent.d],
    [canvas.project, depth],
  ]) {
    canvas.addPolygon(traceRectangle(0, length, height / 2).map(project), 'web');
    const [top, bottom] = [height / 2, -height / 2].map((y) => project({ x: length, y }));
    canvas.addDimension({ x: top.x + 22, y: top.y }, { x: top.x + 22, y: bottom.y }, formatFixed(height, 0));
  }

  canvas.addLine(traceCut(beam, firstCenter, length).map(projectParent), 'cut');
  if (beam.shape === 'circular') {
    // The lower half needs its own cut. The slivers between the two cuts are waste.
    const lowerCut = traceCut(beam, firstCenter + spacing / 2, length).map(({ x, y }) => ({ x, y: -y }));
    canvas.addLine(lowerCut.map(projectParent), 'cut');
  }
  for (const index of createRange(OPENING_COUNT + 1)) {
    const weld = [index * spacing, index * spacing + postWidth].map((x) => canvas.project({ x, y: 0 }));
    canvas.addLine(weld, 'cut');
    if (index < OPENING_COUNT) {
      canvas.addPolygon(traceOpening(beam, firstCenter + index * spacing).map(canvas.project), 'opening');
    }
  }
  const [start, end] = [firstCenter, firstCenter + spacing].map((x) => projectParent({ x, y: parent.d / 2 }));
  canvas.addDimension({ x: start.x, y: start.y - 12 }, { x: end.x, y: start.y - 12 }, formatFixed(spacing, 0));
  return canvas.toDiagram();
}
