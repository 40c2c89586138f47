// Diagrams of a whole plane frame. An outline is `{ nodes, members: [{ id, startNode, endNode, isPrimary }],
// supports: [{ node, type }] }` in m. A member may also have a `shape`, the corners of its true outline, and
// `elementIndices`, if it is a chain of elements.
import { findGoverningChecks, getRatioStatus } from '../checks.js';
import { formatFixed, formatNumber, formatRatio } from '../utils/format.js';
import { clamp, findMaximumBy, interpolate, MM_PER_M } from '../utils/numbers.js';
import { createCanvas } from './canvas.js';

// A member shorter than this many pixels is labelled only if it has the largest value.
const MINIMUM_LABELLED_LENGTH = 30;
const ORDINATE_HEIGHT_LIMITS = [12, 24];
const DEFLECTION_HEIGHT = 16;
const PADDING = { top: 22, right: 18, bottom: 44, left: 18 };
const ORDINATE_PADDING = { top: 42, right: 30, bottom: 42, left: 30 };
// A portal frame needs room beside its columns for an ordinate and its label.
const PORTAL_ORDINATE_PADDING = { ...ORDINATE_PADDING, right: 52, left: 52 };

export function getFrameBounds(points) {
  const xs = points.map((point) => point.x);
  const ys = points.map((point) => point.y);
  return { left: Math.min(...xs), right: Math.max(...xs), bottom: Math.min(...ys), top: Math.max(...ys) };
}

export function getOutlineBounds({ nodes, members }) {
  return getFrameBounds([...nodes, ...members.flatMap((member) => member.shape ?? [])]);
}

/** Creates a canvas for `outline`, with each member's pixel ends, `length` and unit `normal` along local y. */
function layOutFrame(outline, viewport, padding) {
  const canvas = createCanvas(viewport, getOutlineBounds(outline), padding);
  const points = outline.nodes.map(canvas.project);
  const lines = outline.members.map(({ id, startNode, endNode, isPrimary, shape }, index) => {
    const [start, end] = [points[startNode], points[endNode]];
    const length = Math.hypot(end.x - start.x, end.y - start.y);
    const normal = { x: (end.y - start.y) / length, y: (start.x - end.x) / length };
    return { id, index, isPrimary, start, end, length, normal, corners: shape?.map(canvas.project) };
  });
  for (const { node, type } of outline.supports) canvas.addSupport(points[node], type);
  return { canvas, points, lines };
}

/** Returns the pixel path of a member: its closed outline if it has one, else its axis. */
function traceMember({ start, end, corners }) {
  return corners ? [...corners, corners[0]] : [start, end];
}

function getLinePoint({ start, end, normal }, fraction, offset = 0) {
  return {
    x: interpolate(start.x, end.x, fraction) + offset * normal.x,
    y: interpolate(start.y, end.y, fraction) + offset * normal.y,
  };
}

/** Returns the offset that clears a member's outline: above a rafter, and inside the frame beside a column. */
function getShapeLabelOffset({ corners, normal }) {
  const getDepth = (outer, inner) => Math.hypot(outer.x - inner.x, outer.y - inner.y);
  const halfDepth = (getDepth(corners[0], corners[3]) + getDepth(corners[1], corners[2])) / 4;
  const clearance = halfDepth + 10 + 9 * Math.abs(normal.x);
  return normal.y === 0 ? -clearance : clearance;
}

/** Draws each member in the role of its `{ magnitude, text, role }` entry, and labels the largest magnitudes first. */
function drawMemberValues(outline, entries, viewport) {
  const { canvas, points, lines } = layOutFrame(outline, viewport, PADDING);
  const supportPoints = outline.supports.map(({ node }) => points[node]);
  const dimensionY = Math.max(...points.map((point) => point.y)) + 32;
  const span = outline.nodes[outline.supports.at(-1).node].x - outline.nodes[outline.supports[0].node].x;
  const dimensionEnds = [supportPoints[0], supportPoints.at(-1)].map(({ x }) => ({ x, y: dimensionY }));
  canvas.addDimension(...dimensionEnds, `${formatFixed(span, 2)} m`);

  const ranked = [...lines].sort((first, second) => entries[second.index].magnitude - entries[first.index].magnitude);
  for (const line of [...ranked].reverse()) {
    const { role } = entries[line.index];
    if (line.corners) canvas.addPolygon(line.corners, `${role}Thin`, line.id);
    else canvas.addLine([line.start, line.end], line.isPrimary ? role : `${role}Thin`, line.id);
  }
  const lowestY = Math.max(...points.map((point) => point.y));
  ranked.forEach((line, rank) => {
    if (rank > 0 && line.length < MINIMUM_LABELLED_LENGTH * (line.isPrimary ? 1 : 3)) return;
    const isLowestEdge = line.start.y >= lowestY - 0.5 && line.end.y >= lowestY - 0.5;
    const outwardOffset = line.corners ? getShapeLabelOffset(line) : isLowestEdge ? -11 : 12;
    const { text, role } = entries[line.index];
    canvas.addLabel([getLinePoint(line, 0.5, line.isPrimary ? outwardOffset : 0)], text, role);
  });
  return canvas.toDiagram();
}

/** Colours each member by its governing ratio in `checks`. */
export function drawRatioDiagram(outline, checks, viewport) {
  const governingChecks = findGoverningChecks(checks, 'memberId');
  const entries = outline.members.map(({ id }) => {
    const { ratio, cause } = governingChecks.get(id);
    return { magnitude: ratio, text: cause ? '–' : formatRatio(ratio), role: getRatioStatus(ratio) };
  });
  return drawMemberValues(outline, entries, viewport);
}

/** Labels each member with its axial force of largest magnitude. `series[i]` is member i's `{ upper, lower }`. */
export function drawAxialDiagram(outline, series, viewport) {
  const entries = series.map(({ upper, lower }) => {
    const force = findMaximumBy([...upper, ...lower], Math.abs);
    return {
      magnitude: Math.abs(force),
      text: formatFixed(force, Math.abs(force) < 10 ? 1 : 0),
      role: force < 0 ? 'compression' : 'tension',
    };
  });
  return drawMemberValues(outline, entries, viewport);
}

/**
 * Draws `series[i]` (`{ positions, upper, lower }`) normal to member i, at one scale for the frame. `role` is `axial`,
 * `shear`, `moment` or `ratio`; moments are drawn on the tension side.
 */
export function drawOrdinateDiagram(outline, series, role, viewport) {
  const padding = outline.members[0].shape ? PORTAL_ORDINATE_PADDING : ORDINATE_PADDING;
  const { canvas, lines } = layOutFrame(outline, viewport, padding);
  const peaks = lines.flatMap((line) => {
    const { positions, upper, lower } = series[line.index];
    return [upper, lower].map((values) => {
      const index = findMaximumBy(values.keys(), (candidate) => Math.abs(values[candidate]));
      return { line, value: values[index], fraction: positions[index] / positions.at(-1) };
    });
  });
  peaks.sort((first, second) => Math.abs(second.value) - Math.abs(first.value));
  const largest = Math.abs(peaks[0].value);
  // The ordinates of a shallow truss stay small, so that those of its two chords do not run together.
  const { top, bottom } = getFrameBounds(outline.nodes);
  const ordinateHeight = clamp(0.25 * canvas.scale * (top - bottom), ...ORDINATE_HEIGHT_LIMITS);
  const scale = largest > 0 ? ((role === 'moment' ? -1 : 1) * ordinateHeight) / largest : 0;

  for (const line of lines) {
    const { positions, upper, lower } = series[line.index];
    const traceValues = (values, limit) =>
      values.map((value, index) => getLinePoint(line, positions[index] / positions.at(-1), scale * limit(value, 0)));
    const isVisible = [...upper, ...lower].some((value) => Math.abs(scale * value) > 0.5);
    if (isVisible)
      canvas.addPolygon([...traceValues(upper, Math.max), ...traceValues(lower, Math.min).reverse()], role);
  }
  for (const line of lines) canvas.addLine(traceMember(line), 'outline', line.id);

  const format = role === 'ratio' ? formatRatio : formatNumber;
  const labelledMagnitudes = new Set();
  for (const { line, value, fraction } of peaks) {
    if (Math.abs(value) <= largest / 4 || labelledMagnitudes.size >= viewport.width / 80) break;
    // A joint and its mirror image repeat one value, which would use up the labels.
    const magnitude = format(Math.abs(value));
    if (labelledMagnitudes.has(magnitude)) continue;
    const text = format(value);
    const clearance = 9 + Math.abs(line.normal.x) * (3.5 * text.length - 6);
    const position = getLinePoint(line, fraction, scale * value + Math.sign(scale * value) * clearance);
    if (canvas.addLabel([position], text, role)) labelledMagnitudes.add(magnitude);
  }
  return canvas.toDiagram();
}

/** `shapes[i]` lists the displacements `{ x, y }` in m at equal intervals of member i. They are drawn exaggerated. */
export function drawDeflectedShape(outline, shapes, viewport) {
  const { canvas, lines } = layOutFrame(outline, viewport, ORDINATE_PADDING);
  const samples = lines.map((line) =>
    shapes[line.index].map((displacement, index, all) => ({
      origin: getLinePoint(line, index / (all.length - 1)),
      displacement,
      magnitude: Math.hypot(displacement.x, displacement.y),
    })),
  );
  const largest = findMaximumBy(samples.flat(), (sample) => sample.magnitude);
  const scale = largest.magnitude > 0 ? DEFLECTION_HEIGHT / largest.magnitude : 0;
  const displacePoint = ({ origin, displacement }) => ({
    x: origin.x + scale * displacement.x,
    y: origin.y - scale * displacement.y,
  });
  for (const line of lines) canvas.addLine(traceMember(line), 'guide', line.id);
  for (const memberSamples of samples) canvas.addLine(memberSamples.map(displacePoint), 'deflection');

  const peak = displacePoint(largest);
  canvas.addCircle(peak, 3, 'deflection');
  const labelY = peak.y + (largest.displacement.y < 0 ? 14 : -14);
  canvas.addLabel([{ x: peak.x, y: labelY }], `${formatNumber(largest.magnitude * MM_PER_M)} mm`, 'deflection');
  return canvas.toDiagram();
}
