// The layout plan: the grid with its footings to scale.
import { findGoverningChecks, getRatioStatus } from '../../checks.js';
import { createCanvas } from '../../diagrams/canvas.js';
import { formatFixed } from '../../utils/format.js';
import { MM_PER_M } from '../../utils/numbers.js';
import { formatLineLetter, formatPointId, getGridLines } from './grid.js';
import { layOutPiles } from './pileGroup.js';

const PADDING = { top: 34, right: 28, bottom: 10, left: 66 };
// The editor's controls lie along the bottom edge.
const EDITOR_PADDING = { ...PADDING, top: 42, bottom: 60 };
const BUBBLE_RADIUS = 9;
const BUBBLE_OFFSET = 20;
const EMPTY_POINT_RADIUS = 7;
const MINIMUM_SIDE = 5;
const MINIMUM_PILE_RADIUS = 1;
const TYPE_LABEL_WIDTH = 18;

// A plan larger than this is zoomed in and may have its grid labels out of view, so each footing names its point.
const ZOOMED_SIZE = 500;
const POINT_LABEL_PITCH = 50;

// The symbol of a footing that has not been designed yet.
const UNDESIGNED_TYPE = { sizeX: 1200, sizeY: 1200, piles: null };

/** Returns the closed outline of a rectangle that is centred on `{ x, y }`. */
export function traceRectangle({ x, y }, width, height) {
  const corners = [
    [-1, -1],
    [1, -1],
    [1, 1],
    [-1, 1],
    [-1, -1],
  ];
  return corners.map(([sideX, sideY]) => ({ x: x + (sideX * width) / 2, y: y + (sideY * height) / 2 }));
}

export function traceCircle({ x, y }, radius) {
  const segmentCount = 16;
  return Array.from({ length: segmentCount + 1 }, (_, index) => {
    const angle = (2 * Math.PI * index) / segmentCount;
    return { x: x + radius * Math.cos(angle), y: y + radius * Math.sin(angle) };
  });
}

/** Returns the pile centres of a footing type in mm; none for a spread footing. */
export function listTypePiles({ piles }) {
  return piles ? layOutPiles(piles.count, piles.spacing, piles.longAxis) : [];
}

function drawGrid(canvas, inputs, lines, margin, projectPoint) {
  const start = projectPoint(-margin, -margin);
  const end = projectPoint(lines.x.at(-1) + margin, lines.y.at(-1) + margin);
  function addBubble(centre, text, previousCentre) {
    const isCrowded =
      previousCentre && Math.hypot(centre.x - previousCentre.x, centre.y - previousCentre.y) < 2 * BUBBLE_RADIUS + 2;
    if (isCrowded || !canvas.addLabel([centre], text, 'label')) return previousCentre;
    canvas.addLine(traceCircle(centre, BUBBLE_RADIUS), 'dimension');
    return centre;
  }
  const xs = lines.x.map((x) => projectPoint(x, 0).x);
  const ys = lines.y.map((y) => projectPoint(0, y).y);
  const [bubbleX, bubbleY] = [start.x - BUBBLE_OFFSET, start.y - BUBBLE_OFFSET];
  for (const x of xs)
    canvas.addLine(
      [
        { x, y: bubbleY + BUBBLE_RADIUS },
        { x, y: end.y },
      ],
      'gridLine',
    );
  for (const y of ys)
    canvas.addLine(
      [
        { x: bubbleX + BUBBLE_RADIUS, y },
        { x: end.x, y },
      ],
      'gridLine',
    );
  xs.reduce((previous, x, index) => addBubble({ x, y: bubbleY }, `${index + 1}`, previous), null);
  ys.reduce((previous, y, index) => addBubble({ x: bubbleX, y }, formatLineLetter(index), previous), null);
  inputs.spacingsX.forEach((spacing, index) => {
    if (xs[index + 1] - xs[index] < 6 * BUBBLE_RADIUS) return;
    canvas.addLabel([{ x: (xs[index] + xs[index + 1]) / 2, y: bubbleY }], formatFixed(spacing, 2), 'label');
  });
  inputs.spacingsY.forEach((spacing, index) => {
    canvas.addLabel(
      [{ x: bubbleX - 3 * BUBBLE_RADIUS, y: (ys[index] + ys[index + 1]) / 2 }],
      formatFixed(spacing, 2),
      'label',
    );
  });
}

function drawEmptyPoints(canvas, { footings }, lines, projectPoint) {
  const occupiedIds = new Set(footings.map(formatPointId));
  lines.y.forEach((y, yIndex) =>
    lines.x.forEach((x, xIndex) => {
      const id = formatPointId({ xIndex, yIndex });
      if (occupiedIds.has(id)) return;
      const centre = projectPoint(x, y);
      canvas.addCircle(centre, EMPTY_POINT_RADIUS, 'emptyPoint');
      const arm = EMPTY_POINT_RADIUS / 2;
      const cross = [
        [-arm, 0],
        [arm, 0],
        [0, 0],
        [0, -arm],
        [0, arm],
      ];
      canvas.addLine(
        cross.map(([offsetX, offsetY]) => ({ x: centre.x + offsetX, y: centre.y + offsetY })),
        'dimension',
        id,
      );
    }),
  );
}

function drawFooting(
  canvas,
  footing,
  centre,
  { type = UNDESIGNED_TYPE, status },
  { pileSize, isSelected, pitch, hasPointLabel },
) {
  const id = formatPointId(footing);
  const scale = canvas.scale / MM_PER_M;
  const [width, height] = [type.sizeX, type.sizeY].map((size) => Math.max(MINIMUM_SIDE, scale * size));
  const outline = traceRectangle(centre, width, height);
  canvas.addPolygon(outline, isSelected ? 'selectedFooting' : `${status ?? 'unchecked'}Footing`, id);
  const pileRadius = (scale * pileSize) / 2;
  for (const { x, y } of pileRadius >= MINIMUM_PILE_RADIUS ? listTypePiles(type) : []) {
    canvas.addCircle({ x: centre.x + scale * x, y: centre.y + scale * y }, pileRadius, 'pile');
  }
  const columnSides = [footing.columnSizeX, footing.columnSizeY].map((side) => Math.max(2, scale * side));
  canvas.addPolygon(traceRectangle(centre, ...columnSides), 'column', id);
  if (hasPointLabel) canvas.addLabel([{ x: centre.x, y: centre.y + height / 2 + 10 }], id, 'dimension');
  if (!type.id || pitch < width + TYPE_LABEL_WIDTH) return;
  // A failure is marked in the label too, so that it does not depend on colour.
  const text = status === 'fail' ? `${type.id} ×` : type.id;
  const position = { x: centre.x + width / 2 + 3.5 * text.length + 4, y: centre.y - Math.max(8, height / 2 - 5) };
  canvas.addLabel([position], text, 'label');
}

/**
 * Draws `layout`, which holds the `spacingsX`, `spacingsY`, `footings` and `pileSize` of the inputs. `designs` maps a
 * point id to its `{ type, status }`. With `selectedIds` the plan is an editor's, and shows the empty grid points.
 */
export function drawLayout(layout, designs, viewport, selectedIds) {
  const lines = getGridLines(layout);
  const types = [UNDESIGNED_TYPE, ...[...designs.values()].map((design) => design.type)];
  const margin = Math.max(...types.flatMap((type) => [type.sizeX, type.sizeY])) / 2 / MM_PER_M + 0.2;
  const bounds = { left: -margin, right: lines.x.at(-1) + margin, bottom: -lines.y.at(-1) - margin, top: margin };
  const canvas = createCanvas(viewport, bounds, selectedIds ? EDITOR_PADDING : PADDING);
  const projectPoint = (x, y) => canvas.project({ x, y: -y });
  // The mean distance in pixels between the numbered lines.
  const pitch = lines.x.length > 1 ? (canvas.scale * lines.x.at(-1)) / layout.spacingsX.length : Infinity;
  const hasPointLabel = Math.min(viewport.width, viewport.height) > ZOOMED_SIZE && pitch > POINT_LABEL_PITCH;
  drawGrid(canvas, layout, lines, margin, projectPoint);
  if (selectedIds) drawEmptyPoints(canvas, layout, lines, projectPoint);
  for (const footing of layout.footings) {
    const id = formatPointId(footing);
    const centre = projectPoint(lines.x[footing.xIndex], lines.y[footing.yIndex]);
    const isSelected = selectedIds?.includes(id);
    drawFooting(canvas, footing, centre, designs.get(id) ?? {}, {
      pileSize: layout.pileSize,
      isSelected,
      pitch,
      hasPointLabel,
    });
  }
  return canvas.toDiagram();
}

/** Maps each point id of a result to its footing `type`, its governing `ratio` and that ratio's `status`. */
export function getFootingResults({ footings, types, checks }) {
  const governingChecks = findGoverningChecks(checks, 'memberId');
  const typesById = new Map(types.map((type) => [type.id, type]));
  return new Map(
    footings.map(({ id, typeId }) => {
      const { ratio } = governingChecks.get(id);
      return [id, { type: typesById.get(typeId), ratio, status: getRatioStatus(ratio) }];
    }),
  );
}

export function drawFoundationPreview(inputs, viewport) {
  return drawLayout(inputs, new Map(), viewport);
}

export function drawFoundationRatios(result, viewport) {
  return drawLayout(result.inputs, getFootingResults(result), viewport);
}
