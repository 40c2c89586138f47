import { createCanvas } from '../../diagrams/canvas.js';
import { formatFixed } from '../../utils/format.js';
import { createRange, MM_PER_M } from '../../utils/numbers.js';
import { createBeam, createLayout } from './layout.js';
import { formatOpeningSize, traceOpening, traceWebPanel } from './outlines.js';

const LOAD_ARROW_SPACING = 24;
const DETAIL_OPENING_COUNT = 3;

// The share of the viewport height that the whole span takes; the enlarged end takes the rest.
const ELEVATION_SHARE = 0.54;

function drawWeb(canvas, beam, openings, length) {
  canvas.addPolygon(traceWebPanel(0, length, beam.depth / 2).map(canvas.project), 'web');
  for (const { center, isFilled } of openings) {
    canvas.addPolygon(traceOpening(beam, center).map(canvas.project), isFilled ? 'infill' : 'opening');
  }
}

function drawLoads(canvas, inputs, beam, span) {
  const drawArrow = (x, length) => {
    const tip = canvas.project({ x, y: beam.depth / 2 });
    canvas.addArrow({ x: tip.x, y: tip.y - 2 - length }, { x: tip.x, y: tip.y - 2 }, 'load');
    return tip;
  };
  if (inputs.deadLoad + inputs.liveLoad > 0) {
    const intervalCount = Math.ceil((canvas.scale * span) / LOAD_ARROW_SPACING);
    for (const x of createRange(intervalCount + 1).map((index) => (span * index) / intervalCount)) {
      const isNearPointLoad = ({ position }) =>
        canvas.scale * Math.abs(position * MM_PER_M - x) < LOAD_ARROW_SPACING / 2;
      if (!inputs.pointLoads.some(isNearPointLoad)) drawArrow(x, 12);
    }
  }
  inputs.pointLoads.forEach(({ position }, index) => {
    const tip = drawArrow(position * MM_PER_M, 26);
    canvas.addLabel([{ x: tip.x + 12, y: tip.y - 23 }], `P${index + 1}`, 'load');
  });
}

function drawElevation(inputs, beam, { span, openings }, viewport) {
  const bounds = { left: 0, right: span, bottom: -beam.depth / 2, top: beam.depth / 2 };
  const bottom = viewport.height * (1 - ELEVATION_SHARE) + 30;
  const canvas = createCanvas(viewport, bounds, { top: 32, right: 20, bottom, left: 20 });
  drawWeb(canvas, beam, openings, span);
  drawLoads(canvas, inputs, beam, span);
  const [left, right] = [0, span].map((x) => canvas.project({ x, y: bounds.bottom }));
  canvas.addSupport({ x: left.x, y: left.y - 2 }, 'pin');
  canvas.addSupport({ x: right.x, y: right.y - 2 }, 'roller');
  const y = left.y + 23;
  canvas.addDimension({ x: left.x, y }, { x: right.x, y }, `${formatFixed(inputs.span, 2)} m`);
  return canvas.toDiagram().primitives;
}

function drawEndDetail(beam, layout, viewport) {
  const openings = layout.openings.slice(0, DETAIL_OPENING_COUNT);
  const length = openings.at(-1).center + beam.spacing / 2;
  const bounds = { left: 0, right: length, bottom: -beam.depth / 2, top: beam.depth / 2 };
  const top = viewport.height * ELEVATION_SHARE + 6;
  const canvas = createCanvas(viewport, bounds, { top, right: 44, bottom: 24, left: 20 });
  drawWeb(canvas, beam, openings, length);

  const corner = canvas.project({ x: length, y: bounds.bottom });
  const depthX = corner.x + 22;
  const topY = canvas.project({ x: 0, y: bounds.top }).y;
  canvas.addDimension({ x: depthX, y: topY }, { x: depthX, y: corner.y }, formatFixed(beam.depth, 0));
  canvas.addLabel([canvas.project({ x: openings[0].center, y: 0 })], formatOpeningSize(beam), 'label');
  for (const [start, end] of [
    [0, openings[0].center],
    [openings[0].center, openings[1].center],
  ]) {
    const ends = [start, end].map((x) => ({ x: canvas.project({ x, y: 0 }).x, y: corner.y + 12 }));
    canvas.addDimension(...ends, formatFixed(end - start, 0));
  }
  return canvas.toDiagram().primitives;
}

/** Draws the loaded span to scale, above an enlarged and dimensioned view of its left end. */
export function drawCellularPreview(inputs, viewport) {
  const beam = createBeam(inputs);
  const layout = createLayout(inputs, beam);
  const primitives = [...drawElevation(inputs, beam, layout, viewport), ...drawEndDetail(beam, layout, viewport)];
  return { width: viewport.width, height: viewport.height, primitives };
}
