import { findGoverningChecks, getRatioStatus } from '../../checks.js';
import { createCanvas } from '../../diagrams/canvas.js';
import { getFrameBounds } from '../../diagrams/frameDiagrams.js';
import { formatFixed, formatRatio } from '../../utils/format.js';
import { interpolate } from '../../utils/numbers.js';
import { createSimpleGeometry, getGridLetter } from './geometry.js';
import { listWireframeLines } from './wireframe.js';

const ROLE_SUFFIXES = { rafters: 'Thin', purlins: 'Hairline' };

// The axes are foreshortened unequally, so that the columns of a square grid do not hide each other.
const projectIsometric = ({ x, y, z }) => ({ x: 0.94 * x - 0.5 * z, y: y - 0.2 * x - 0.4 * z });
const projectPlan = ({ x, z }) => ({ x, y: -z });
const projectSection = ({ x, y }) => ({ x, y });

/** Returns the `canvas` that fits `lines` under `project`, and the function that converts a point to its pixels. */
function layOutLines(lines, project, viewport, padding) {
  const bounds = getFrameBounds(lines.flatMap(({ start, end }) => [project(start), project(end)]));
  const canvas = createCanvas(viewport, bounds, padding);
  return { canvas, toPixels: (point) => canvas.project(project(point)) };
}

function getMidpoint(start, end) {
  return { x: interpolate(start.x, end.x, 0.5), y: interpolate(start.y, end.y, 0.5) };
}

/** Colours `lines` by ratio, with the worst on top, and labels the worst line of each group. */
function drawRatioLines({ canvas, toPixels }, lines, checks) {
  const governingChecks = findGoverningChecks(checks, 'memberId');
  const ranked = lines
    .map((line) => ({ ...line, ratio: governingChecks.get(line.id).ratio }))
    .sort((first, second) => first.ratio - second.ratio);
  for (const { id, groupId, start, end, ratio } of ranked) {
    const role = `${getRatioStatus(ratio)}${ROLE_SUFFIXES[groupId] ?? ''}`;
    const points = [toPixels(start), toPixels(end)];
    if (points[0].x !== points[1].x || points[0].y !== points[1].y) canvas.addLine(points, role, id);
    else canvas.addCircle(points[0], groupId === 'purlins' ? 2 : 4, `${getRatioStatus(ratio)}Solid`, id);
  }
  const labelledGroups = new Set();
  for (const { groupId, start, end, ratio } of ranked.reverse()) {
    if (labelledGroups.has(groupId)) continue;
    const position = getMidpoint(toPixels(start), toPixels(end));
    if (canvas.addBackedLabel(position, formatRatio(ratio), getRatioStatus(ratio))) labelledGroups.add(groupId);
  }
}

/** Creates the isometric canvas with the floor grid and the overall dimensions. */
function layOutIsometric(geometry, lines, viewport) {
  const { gridXs, gridZs, width, length, building } = geometry;
  const layout = layOutLines(lines, projectIsometric, viewport, { top: 10, right: 14, bottom: 16, left: 44 });
  const { canvas, toPixels } = layout;
  const toFloor = (x, z) => toPixels({ x, y: 0, z });
  for (const x of gridXs) canvas.addLine([toFloor(x, 0), toFloor(x, length)], 'guide');
  for (const z of gridZs) canvas.addLine([toFloor(0, z), toFloor(width, z)], 'guide');
  const addDimension = ({ x, y }, offsetX, offsetY, value) =>
    canvas.addLabel([{ x: x + offsetX, y: y + offsetY }], `${formatFixed(value, 2)} m`, 'label');
  addDimension(toFloor(width / 2, length), -8, 13, width);
  addDimension(toFloor(width, length / 2), 26, 11, length);
  addDimension(toPixels({ x: 0, y: building.eaveHeight / 2, z: length }), -27, 0, building.eaveHeight);
  return layout;
}

export function drawSimplePreview(inputs, viewport) {
  const geometry = createSimpleGeometry(inputs);
  const lines = listWireframeLines(geometry);
  const { canvas, toPixels } = layOutIsometric(geometry, lines, viewport);
  const roles = { purlins: 'guide', rafters: 'secondaryMember' };
  for (const { groupId, start, end } of lines.reverse()) {
    canvas.addLine([toPixels(start), toPixels(end)], roles[groupId] ?? 'member');
  }
  return canvas.toDiagram();
}

export function drawSimpleRatios(result, viewport) {
  const geometry = createSimpleGeometry(result.inputs);
  const lines = listWireframeLines(geometry);
  const layout = layOutIsometric(geometry, lines, viewport);
  drawRatioLines(layout, lines, result.checks);
  return layout.canvas.toDiagram();
}

/** Dimensions the bays between `positions`. `toPoint` gives the pixel of a position on the dimension line. */
function addBayDimensions(canvas, positions, toPoint) {
  positions.slice(1).forEach((end, index) => {
    canvas.addDimension(toPoint(positions[index]), toPoint(end), formatFixed(end - positions[index], 2));
  });
}

/** Draws the roof framing from above, with the grid lines and their bays. */
export function drawSimplePlan(result, viewport) {
  const geometry = createSimpleGeometry(result.inputs);
  const { gridXs, gridZs, rafterLine, length, endOverhang } = geometry;
  const lines = listWireframeLines(geometry);
  const layout = layOutLines(lines, projectPlan, viewport, { top: 22, right: 44, bottom: 26, left: 22 });
  const { canvas, toPixels } = layout;
  const topLeft = toPixels({ x: rafterLine.nodes[0].x, z: -endOverhang });
  const bottomRight = toPixels({ x: rafterLine.nodes.at(-1).x, z: length + endOverhang });
  const getPixelX = (x) => toPixels({ x, z: 0 }).x;
  const getPixelY = (z) => toPixels({ x: 0, z }).y;
  gridXs.forEach((x, index) =>
    canvas.addLabel([{ x: getPixelX(x), y: topLeft.y - 12 }], getGridLetter(index), 'label'),
  );
  gridZs.forEach((z, index) => canvas.addLabel([{ x: topLeft.x - 12, y: getPixelY(z) }], `${index + 1}`, 'label'));
  addBayDimensions(canvas, gridXs, (x) => ({ x: getPixelX(x), y: bottomRight.y + 16 }));
  addBayDimensions(canvas, gridZs, (z) => ({ x: bottomRight.x + 24, y: getPixelY(z) }));
  drawRatioLines(layout, lines, result.checks);
  return canvas.toDiagram();
}

/** Draws the building seen along the ridge, so each line shows the worst of the members behind it. */
export function drawSimpleSection(result, viewport) {
  const geometry = createSimpleGeometry(result.inputs);
  const { gridXs, rafterLine, building, rise } = geometry;
  const lines = listWireframeLines(geometry);
  const layout = layOutLines(lines, projectSection, viewport, { top: 14, right: 44, bottom: 34, left: 44 });
  const { canvas, toPixels } = layout;
  const groundY = toPixels({ x: 0, y: 0 }).y;
  const addHeight = (x, offset, height) => {
    const top = toPixels({ x, y: height });
    canvas.addDimension({ x: top.x + offset, y: top.y }, { x: top.x + offset, y: groundY }, formatFixed(height, 2));
  };
  addHeight(rafterLine.nodes[0].x, -22, building.eaveHeight);
  addHeight(rafterLine.nodes.at(-1).x, 22, building.eaveHeight + rise);
  addBayDimensions(canvas, gridXs, (x) => ({ x: toPixels({ x, y: 0 }).x, y: groundY + 22 }));
  for (const x of gridXs) canvas.addSupport(toPixels({ x, y: 0 }), 'fixed');
  drawRatioLines(layout, lines, result.checks);
  return canvas.toDiagram();
}
