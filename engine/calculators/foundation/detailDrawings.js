// The dimensioned plan and section of one footing type. Model coordinates are in mm.
import { createCanvas } from '../../diagrams/canvas.js';
import { createRange, interpolate } from '../../utils/numbers.js';
import { getPileEmbedment, isRoundPile } from './design.js';
import { DOWEL_INSET } from './dowels.js';
import { listTypePiles, traceCircle, traceRectangle } from './planDrawing.js';
import { BEDDING_THICKNESS, HOOK_LENGTH } from './quantities.js';
import { formatBars, formatMat, formatMetres } from './schedule.js';

const ORIGIN = { x: 0, y: 0 };
const STUB_LENGTH = 200;
const PILE_STUB_LENGTH = 350;

/** Returns the positions of `count` evenly spaced bars across `size`. */
function spreadBars(count, size, cover, diameter) {
  const limit = size / 2 - cover - diameter / 2;
  return createRange(count).map((index) => interpolate(-limit, limit, index / (count - 1)));
}

function createSketch(viewport, bounds, padding) {
  const canvas = createCanvas(viewport, bounds, padding);
  const projectPoint = (x, y) => canvas.project({ x, y });
  const offsetPoint = (point, x, y) => ({ x: point.x + x, y: point.y + y });
  return {
    canvas,
    projectPoint,
    addPath: (points, role) =>
      canvas.addLine(
        points.map(([x, y]) => projectPoint(x, y)),
        role,
      ),
    addOutline: (points, role) => canvas.addLine(points.map(canvas.project), role),
    addFill: (points, role) => canvas.addPolygon(points.map(canvas.project), role),
    /** Adds a dimension `offset` pixels below the model level `y`. */
    addWidth(left, right, y, offset) {
      canvas.addDimension(
        offsetPoint(projectPoint(left, y), 0, offset),
        offsetPoint(projectPoint(right, y), 0, offset),
        formatMetres(right - left),
      );
    },
    /** Adds a dimension `offset` pixels to the right of the model position `x`. */
    addHeight(bottom, top, x, offset) {
      canvas.addDimension(
        offsetPoint(projectPoint(x, top), offset, 0),
        offsetPoint(projectPoint(x, bottom), offset, 0),
        formatMetres(top - bottom),
      );
    },
    /** Adds `text` to the right of the model position `edgeX`, with a leader to `target`. */
    addCallout(target, edgeX, text, rise = 0) {
      const elbow = { x: projectPoint(edgeX, 0).x + 10, y: target.y - rise };
      if (canvas.addLabel([offsetPoint(elbow, 3.6 * text.length + 3, 0)], text, 'rebar'))
        canvas.addLine([target, elbow], 'dimension');
    },
  };
}

/** Returns the ends of a dimension chain along one axis: the edges and pile centres of a cap, or else the column faces. */
function listChainPositions(pilePositions, size, columnSize) {
  if (pilePositions.length === 0) return [-columnSize / 2, columnSize / 2];
  return [...new Set([-size / 2, ...pilePositions.map(Math.round), size / 2])].sort((first, second) => first - second);
}

export function drawTypePlan(inputs, type, viewport) {
  const { sizeX, sizeY, bottomBars } = type;
  const { cover, pileSize } = inputs;
  const bounds = { left: -sizeX / 2, right: sizeX / 2, bottom: -sizeY / 2, top: sizeY / 2 };
  const piles = listTypePiles(type);
  const chainX = listChainPositions(
    piles.map((pile) => pile.x),
    sizeX,
    type.columnSizeX,
  );
  const chainY = listChainPositions(
    piles.map((pile) => -pile.y),
    sizeY,
    type.columnSizeY,
  );
  const hasOwnChainY = chainX.join() !== chainY.join();
  const sketch = createSketch(viewport, bounds, { top: 28, right: 92, bottom: 28, left: hasOwnChainY ? 88 : 48 });
  sketch.addFill(traceRectangle(ORIGIN, sizeX, sizeY), 'plate');
  const barYs = spreadBars(bottomBars.countX, sizeY, cover, bottomBars.diameter);
  const barXs = spreadBars(bottomBars.countY, sizeX, cover, bottomBars.diameter);
  for (const y of barYs)
    sketch.addPath(
      [
        [cover - sizeX / 2, y],
        [sizeX / 2 - cover, y],
      ],
      'rebarThin',
    );
  for (const x of barXs)
    sketch.addPath(
      [
        [x, cover - sizeY / 2],
        [x, sizeY / 2 - cover],
      ],
      'rebarThin',
    );
  for (const { x, y } of piles) {
    const centre = { x, y: -y };
    sketch.addFill(
      isRoundPile(inputs.pileType) ? traceCircle(centre, pileSize / 2) : traceRectangle(centre, pileSize, pileSize),
      'pile',
    );
  }
  sketch.addFill(traceRectangle(ORIGIN, type.columnSizeX, type.columnSizeY), 'column');
  sketch.addWidth(bounds.left, bounds.right, bounds.bottom, 16);
  sketch.addHeight(bounds.bottom, bounds.top, bounds.left, hasOwnChainY ? -68 : -26);
  chainX.slice(1).forEach((right, index) => sketch.addWidth(chainX[index], right, bounds.top, -14));
  if (hasOwnChainY) chainY.slice(1).forEach((top, index) => sketch.addHeight(chainY[index], top, bounds.left, -26));
  const labelledY = barYs[Math.floor(0.75 * barYs.length)];
  sketch.addCallout(
    sketch.projectPoint(bounds.right - cover, labelledY),
    bounds.right,
    `X ${formatBars(bottomBars.countX, bottomBars.diameter)}`,
  );
  sketch.addCallout(
    sketch.projectPoint(barXs.at(-1), (barYs[0] + barYs[1]) / 2),
    bounds.right,
    `Y ${formatBars(bottomBars.countY, bottomBars.diameter)}`,
  );
  return sketch.canvas.toDiagram();
}

/** Draws a mat in section. `inward` is 1 for a bottom mat and −1 for a top mat, whose outer face is at `faceY`. */
function drawMatSection(sketch, { cover }, type, mat, faceY, inward) {
  const isXOutermost = type.sizeX >= type.sizeY;
  const levelX = faceY + inward * (isXOutermost ? 0.5 : 1.5) * mat.diameter;
  const dotOffset = (isXOutermost ? -3 : 3) * inward;
  const end = type.sizeX / 2 - cover;
  const hookHeight = mat.isHookedX ? inward * Math.min(HOOK_LENGTH * mat.diameter, type.thickness / 2 - cover / 2) : 0;
  sketch.addPath(
    [
      [-end, levelX + hookHeight],
      [-end, levelX],
      [end, levelX],
      [end, levelX + hookHeight],
    ],
    'rebar',
  );
  for (const x of spreadBars(mat.countY, type.sizeX, cover + mat.diameter, mat.diameter)) {
    const point = sketch.projectPoint(x, levelX);
    sketch.canvas.addCircle({ x: point.x, y: point.y + dotOffset }, 0.6, 'rebar');
  }
  const text = mat.countX === mat.countY ? formatMat(mat) : `X${mat.countX} Y${formatBars(mat.countY, mat.diameter)}`;
  sketch.addCallout(sketch.projectPoint(end, levelX), type.sizeX / 2, text, 5 * -inward);
}

/** Draws the section along X, with the underside at y = 0. */
export function drawTypeSection(inputs, type, viewport) {
  const { sizeX, thickness, baseDepth, bottomCover, columnSizeX, dowels } = type;
  const [half, halfColumn] = [sizeX / 2, columnSizeX / 2];
  const top = baseDepth + STUB_LENGTH;
  const bottom = type.piles ? -PILE_STUB_LENGTH : -2 * BEDDING_THICKNESS;
  const sketch = createSketch(
    viewport,
    { left: -half, right: half, bottom, top },
    { top: 8, right: 104, bottom: 28, left: 84 },
  );
  for (const layer of [1, 2]) {
    sketch.addOutline(
      traceRectangle({ x: 0, y: (0.5 - layer) * BEDDING_THICKNESS }, sizeX, BEDDING_THICKNESS),
      'dimension',
    );
  }
  sketch.addPath(
    [
      [-half, baseDepth],
      [half, baseDepth],
    ],
    'guide',
  );
  const halfOutline = [
    { x: half, y: 0 },
    { x: half, y: thickness },
    { x: halfColumn, y: thickness },
    { x: halfColumn, y: top },
  ];
  sketch.addFill([...halfOutline, ...halfOutline.map(({ x, y }) => ({ x: -x, y })).reverse()], 'plate');
  for (const x of new Set(listTypePiles(type).map((pile) => pile.x))) {
    const head = getPileEmbedment(type.piles.count);
    sketch.addFill(traceRectangle({ x, y: (head + bottom) / 2 }, inputs.pileSize, head - bottom), 'pile');
  }
  sketch.addWidth(-half, half, bottom, 16);
  sketch.addHeight(0, thickness, -half, -22);
  sketch.addHeight(0, baseDepth, -half, -60);

  drawMatSection(sketch, inputs, type, type.bottomBars, bottomCover, 1);
  if (type.topBars) drawMatSection(sketch, inputs, type, type.topBars, thickness - inputs.cover, -1);
  const dowelX = halfColumn - DOWEL_INSET;
  const footY = bottomCover + 3 * type.bottomBars.diameter + dowels.diameter;
  const toeX = Math.min(dowelX + HOOK_LENGTH * dowels.diameter, half - inputs.cover);
  for (const side of [-1, 1])
    sketch.addPath(
      [
        [side * toeX, footY],
        [side * dowelX, footY],
        [side * dowelX, top],
      ],
      'rebar',
    );
  sketch.addCallout(
    sketch.projectPoint(dowelX, baseDepth + STUB_LENGTH / 2),
    half,
    formatBars(dowels.count, dowels.diameter),
  );
  return sketch.canvas.toDiagram();
}
