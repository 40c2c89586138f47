// The frame is symmetric, so the geometry describes its left half. Lengths are in m and plates in mm.
import { getMaterial } from '../../sections/grades.js';
import { sliceSegments, sortDistinctPositions } from '../../standards/aisc-dg25/segments.js';
import { countIntervals, createRange, ROUND_OFF_TOLERANCE, toRadians } from '../../utils/numbers.js';

// A splice within this fraction of the member from an interior column is placed at that column.
const SNAP_FRACTION = 0.009;

function createSegments({ startWebDepth, segments }, { idPrefix, groupPrefix, length, supports, steelGrade }) {
  const starts = segments.map(({ startPercent }) => {
    const position = (length * startPercent) / 100;
    return supports.find((support) => Math.abs(support - position) < SNAP_FRACTION * length) ?? position;
  });
  return segments.map(({ endWebDepth, webThickness, flangeWidth, flangeThickness }, index) => {
    const plates = { webThickness, flangeWidth, flangeThickness };
    return {
      id: `${idPrefix}${index + 1}`,
      groupId: `${groupPrefix}${index + 1}`,
      start: starts[index],
      end: starts[index + 1] ?? length,
      taperedSection: {
        start: { ...plates, webHeight: segments[index - 1]?.endWebDepth ?? startWebDepth },
        end: { ...plates, webHeight: endWebDepth },
      },
      material: getMaterial(steelGrade, { tf: flangeThickness, tw: webThickness }),
    };
  });
}

/**
 * Returns the distances from the knee to the purlins or girts, in equal bays, and to those that carry a flange brace.
 * The far end of the member counts as both.
 */
function layOutBraces(length, maximumSpacing, maximumBraceSpacing) {
  const bayCount = countIntervals(length, maximumSpacing);
  const spacing = length / bayCount;
  const baysPerBrace = Math.max(1, Math.floor(maximumBraceSpacing / spacing + ROUND_OFF_TOLERANCE));
  const outer = createRange(bayCount + 1).map((index) => (length * index) / bayCount);
  const inner = outer.filter((_, index) => index % baysPerBrace === 0 || index === bayCount);
  return { outer, inner, spacing, braceSpacing: Math.min(length, baysPerBrace * spacing) };
}

function createColumn({ column, eaveHeight: length, girtSpacing, columnBraceSpacing, steelGrade }) {
  const segments = createSegments(column, { idPrefix: 'C', groupPrefix: 'column', length, supports: [], steelGrade });
  const { outer, inner, spacing, braceSpacing } = layOutBraces(length, girtSpacing, columnBraceSpacing);
  const measureFromBase = (distances) => distances.map((distance) => Math.max(0, length - distance)).reverse();
  return {
    origin: { x: 0, y: 0 },
    direction: { x: 0, y: 1 },
    length,
    segments,
    supports: [],
    spacing,
    braceSpacing,
    outerBraces: measureFromBase(outer),
    innerBraces: measureFromBase(inner),
    inPlaneSpans: [segments],
  };
}

/** The ridge is no support, so a span that passes it continues down the mirrored rafter. */
function listRafterSpans(segments, length, supports) {
  const mirrored = segments.map((segment) => ({
    ...segment,
    start: 2 * length - segment.end,
    end: 2 * length - segment.start,
    taperedSection: { start: segment.taperedSection.end, end: segment.taperedSection.start },
  }));
  const wholeRoof = [...segments, ...mirrored.reverse()];
  const starts = [0, ...supports].filter((start) => start < length);
  return starts.map((start, index) => sliceSegments(wholeRoof, start, supports[index] ?? 2 * length - start));
}

function createRafter(inputs) {
  const { span, eaveHeight, interiorColumnCount, steelGrade } = inputs;
  const direction = { x: Math.cos(toRadians(inputs.pitch)), y: Math.sin(toRadians(inputs.pitch)) };
  const length = span / 2 / direction.x;
  const supports = createRange(Math.ceil(interiorColumnCount / 2)).map(
    (index) => length * ((2 * (index + 1)) / (interiorColumnCount + 1)),
  );
  const segments = createSegments(inputs.rafter, {
    idPrefix: 'R',
    groupPrefix: 'rafter',
    length,
    supports,
    steelGrade,
  });
  const { outer, inner, spacing, braceSpacing } = layOutBraces(length, inputs.purlinSpacing, inputs.rafterBraceSpacing);
  return {
    origin: { x: 0, y: eaveHeight },
    direction,
    length,
    segments,
    supports,
    spacing,
    braceSpacing,
    outerBraces: outer,
    innerBraces: sortDistinctPositions([...inner, ...supports]),
    inPlaneSpans: listRafterSpans(segments, length, supports),
  };
}

/** Returns the point at `position` along a member. */
export function getMemberPoint({ origin, direction }, position) {
  return { x: origin.x + position * direction.x, y: origin.y + position * direction.y };
}

function createInteriorColumn({ interiorColumn, steelGrade }, rafter, rafterPosition, index) {
  const { x, y: length } = getMemberPoint(rafter, rafterPosition);
  const { webDepth, ...plates } = interiorColumn;
  const [segment] = createSegments(
    { startWebDepth: webDepth, segments: [{ ...plates, startPercent: 0, endWebDepth: webDepth }] },
    { length, supports: [], steelGrade },
  );
  const segments = [{ ...segment, id: `I${index + 1}`, groupId: 'interiorColumn' }];
  return {
    origin: { x, y: 0 },
    direction: { x: 0, y: 1 },
    length,
    segments,
    rafterPosition,
    isAtRidge: rafterPosition === rafter.length,
    outerBraces: [0, length],
    innerBraces: [0, length],
    inPlaneSpans: [segments],
  };
}

/**
 * Returns the `column`, the `rafter` and the `interiorColumns` up to the ridge, all of them as `members`, and the
 * `building` that the wind loads take. Each member has the fields that `prepareTaperedMember` describes.
 */
export function createPebGeometry(inputs) {
  const { span, buildingLength, eaveHeight, pitch } = inputs;
  const column = createColumn(inputs);
  const rafter = createRafter(inputs);
  const interiorColumns = rafter.supports.map((position, index) =>
    createInteriorColumn(inputs, rafter, position, index),
  );
  const ridgeHeight = getMemberPoint(rafter, rafter.length).y;
  const meanRoofHeight = (eaveHeight + ridgeHeight) / 2;
  return {
    column,
    rafter,
    interiorColumns,
    members: [column, rafter, ...interiorColumns],
    building: { span, buildingLength, eaveHeight, meanRoofHeight, pitch, isGable: true },
  };
}
