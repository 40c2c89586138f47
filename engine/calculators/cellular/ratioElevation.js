// A beam is some twenty times as long as it is deep, so its elevation wraps into rows, like a line of text, to make
// each opening and post large enough to read and to tap.
import { findGoverningChecks, getRatioStatus } from '../../checks.js';
import { createCanvas } from '../../diagrams/canvas.js';
import { formatRatio } from '../../utils/format.js';
import { createRange, findMaximumBy } from '../../utils/numbers.js';
import { createBeam, createLayout } from './layout.js';
import { traceOpening, traceWebPanel } from './outlines.js';

const PADDING = { top: 4, right: 12, bottom: 24, left: 12 };
const MINIMUM_OPENINGS_PER_ROW = 4;
const MINIMUM_LABELLED_WIDTH = 26;

// The distance between rows, in beam depths.
const ROW_PITCH = 1.35;

// The width of the bar that marks a post, as a fraction of the width of an inner post.
const POST_MARKER_SHARE = 0.35;

/** Splits the span into `rowCount` rows of similar length. A row ends just past the marker of a post. */
function splitRows(beam, { openings, span }, rowCount) {
  const getBreak = (index) => openings[index].center - beam.openingWidth / 2 - beam.postWidth / 5;
  const innerIndices = createRange(rowCount - 1).map((rowIndex) =>
    Math.round((((rowIndex + 1) * span) / rowCount - getBreak(0)) / beam.spacing),
  );
  const indices = [0, ...innerIndices, openings.length];
  const breaks = [0, ...innerIndices.map(getBreak), span];
  const rows = createRange(rowCount).map((rowIndex) => ({
    firstIndex: indices[rowIndex],
    endIndex: indices[rowIndex + 1],
    start: breaks[rowIndex],
    end: breaks[rowIndex + 1],
  }));
  const bounds = {
    left: 0,
    right: Math.max(...rows.map(({ start, end }) => end - start)),
    bottom: -beam.depth * (ROW_PITCH * (rows.length - 1) + 0.5),
    top: beam.depth / 2,
  };
  return { rows, bounds };
}

function drawRow(canvas, { beam, layout, governingChecks }, { firstIndex, endIndex, start, end }, rowIndex) {
  const projectInRow = ({ x, y }) => canvas.project({ x: x - start, y: y - rowIndex * ROW_PITCH * beam.depth });
  const getRole = (id, variant) => `${getRatioStatus(governingChecks.get(id).ratio)}${variant}`;
  canvas.addPolygon(traceWebPanel(start, end, beam.depth / 2).map(projectInRow), 'web');

  for (let index = rowIndex === 0 ? 0 : firstIndex + 1; index <= endIndex; index += 1) {
    const { id, isSolid } = layout.posts[index];
    if (isSolid) continue;
    const left = index === 0 ? 0 : layout.stations[index] + beam.openingWidth / 2;
    const right = index === layout.openings.length ? layout.span : layout.stations[index + 1] - beam.openingWidth / 2;
    const halfWidth = (POST_MARKER_SHARE * beam.postWidth) / 2;
    const outline = traceWebPanel(
      (left + right) / 2 - halfWidth,
      (left + right) / 2 + halfWidth,
      beam.openingHeight / 2,
    );
    canvas.addPolygon(outline.map(projectInRow), getRole(id, 'Solid'), id);
  }
  for (const { id, center, isFilled } of layout.openings.slice(firstIndex, endIndex)) {
    const outline = traceOpening(beam, center).map(projectInRow);
    canvas.addPolygon(outline, isFilled ? 'infill' : 'opening');
    if (isFilled) continue;
    canvas.addPolygon(outline, getRole(id, 'Thin'), id);
    if (canvas.scale * beam.openingWidth >= MINIMUM_LABELLED_WIDTH) {
      canvas.addLabel([projectInRow({ x: center, y: 0 })], formatRatio(governingChecks.get(id).ratio), getRole(id, ''));
    }
  }
  const getSupportPoint = (x) => projectInRow({ x, y: -beam.depth / 2 });
  if (start === 0) canvas.addSupport(getSupportPoint(0), 'pin');
  if (end === layout.span) canvas.addSupport(getSupportPoint(end), 'roller');
}

/** Colours each opening and post by its governing ratio. */
export function drawCellularRatios({ inputs, checks }, viewport) {
  const beam = createBeam(inputs);
  const layout = createLayout(inputs, beam);
  // The padding is left out of this choice, so that zooming in, which keeps the aspect ratio, keeps the rows.
  const { rows, bounds } = findMaximumBy(
    createRange(Math.max(1, Math.floor(layout.openings.length / MINIMUM_OPENINGS_PER_ROW))).map((index) =>
      splitRows(beam, layout, index + 1),
    ),
    ({ bounds: { right, top, bottom } }) => Math.min(viewport.width / right, viewport.height / (top - bottom)),
  );
  const canvas = createCanvas(viewport, bounds, PADDING);
  const subject = { beam, layout, governingChecks: findGoverningChecks(checks, 'memberId') };
  rows.forEach((row, rowIndex) => drawRow(canvas, subject, row, rowIndex));
  return canvas.toDiagram();
}
