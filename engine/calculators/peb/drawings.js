import { createCanvas } from '../../diagrams/canvas.js';
import { drawRatioDiagram, getOutlineBounds } from '../../diagrams/frameDiagrams.js';
import { formatFixed, formatNumber } from '../../utils/format.js';
import { interpolate, MM_PER_M } from '../../utils/numbers.js';
import { createPebGeometry, getMemberPoint } from './geometry.js';
import { createPebOutline } from './outline.js';

const MINIMUM_MARK_SPACING = 9;
const MARK_OFFSET = 3;

/** Returns the pixel point that is `gap` pixels clear of a member's outer (`side` 1) or inner (-1) face. */
function getFacePoint(canvas, member, position, side, gap) {
  const { start, end, taperedSection } = member.segments.findLast((segment) => segment.start <= position);
  const fraction = (position - start) / (end - start);
  const webHeight = interpolate(taperedSection.start.webHeight, taperedSection.end.webHeight, fraction);
  const offset = side * ((canvas.scale * (webHeight / 2 + taperedSection.start.flangeThickness)) / MM_PER_M + gap);
  const { x, y } = canvas.project(getMemberPoint(member, position));
  return { x: x - offset * member.direction.y, y: y - offset * member.direction.x };
}

/** Marks the purlins or girts outside a member, and the flange braces inside it. */
function drawBraces(canvas, member, mirrorPoint) {
  if (canvas.scale * member.spacing < MINIMUM_MARK_SPACING) return;
  for (const [positions, side, role] of [
    [member.outerBraces, 1, 'joint'],
    [member.innerBraces, -1, 'load'],
  ]) {
    for (const position of positions.slice(1, -1)) {
      const point = getFacePoint(canvas, member, position, side, MARK_OFFSET);
      for (const mark of [point, mirrorPoint(point)]) canvas.addCircle(mark, 1.25, role);
    }
  }
}

/** Labels the web depth at each segment end: the column's on the left, and the rafter's above it. */
function labelWebDepths(canvas, { column, rafter }) {
  for (const [member, side, gap] of [
    [rafter, 1, 14],
    [column, -1, 18],
  ]) {
    const { segments } = member;
    const ends = [
      { position: 0, plates: segments[0].taperedSection.start },
      ...segments.map(({ end, taperedSection }) => ({ position: end, plates: taperedSection.end })),
    ];
    for (const { position, plates } of ends) {
      // A column's end labels move along it, clear of the support and the rafter.
      const inset = member === column ? Math.min(column.length / 3, 8 / canvas.scale + plates.webHeight / 1500) : 0;
      const labelPosition = Math.min(Math.max(position, inset / 2), member.length - inset);
      canvas.addLabel(
        [getFacePoint(canvas, member, labelPosition, side, gap)],
        formatNumber(plates.webHeight),
        'label',
      );
    }
  }
}

/** Draws the dimensioned elevation with its true tapered outline. */
export function drawPebPreview(inputs, viewport) {
  const geometry = createPebGeometry(inputs);
  const outline = createPebOutline(inputs, geometry);
  const bounds = getOutlineBounds(outline);
  const canvas = createCanvas(viewport, bounds, { top: 28, right: 46, bottom: 46, left: 22 });
  for (const { shape } of outline.members) canvas.addPolygon(shape.map(canvas.project), 'plate');
  for (const { node, type } of outline.supports) canvas.addSupport(canvas.project(outline.nodes[node]), type);

  const [left, right] = [0, inputs.span].map((x) => canvas.project({ x, y: 0 }));
  const mirrorPoint = ({ x, y }) => ({ x: left.x + right.x - x, y });
  drawBraces(canvas, geometry.column, mirrorPoint);
  drawBraces(canvas, geometry.rafter, mirrorPoint);

  const spanY = left.y + 32;
  canvas.addDimension({ x: left.x, y: spanY }, { x: right.x, y: spanY }, `${formatFixed(inputs.span, 2)} m`);
  const eave = canvas.project({ x: bounds.right, y: inputs.eaveHeight });
  const heightX = eave.x + 24;
  canvas.addDimension({ x: heightX, y: eave.y }, { x: heightX, y: left.y }, formatFixed(inputs.eaveHeight, 2));
  labelWebDepths(canvas, geometry);
  const slopePoint = getFacePoint(canvas, geometry.rafter, geometry.rafter.length / 2, 1, 16);
  canvas.addLabel([mirrorPoint(slopePoint)], `${formatNumber(inputs.pitch)}°`, 'label');
  return canvas.toDiagram();
}

export function drawPebRatios({ inputs, checks }, viewport) {
  return drawRatioDiagram(createPebOutline(inputs, createPebGeometry(inputs)), checks, viewport);
}
