// Everything about a tapered member that does not depend on its loads, in N and mm.
import { countIntervals, createRange, findMaximumBy, interpolate } from '../../utils/numbers.js';
import { classifyWeb } from '../aisc-360-16/flexureFlanged.js';
import { getShearStrength } from '../aisc-360-16/shear.js';
import { getTensileStrength } from '../aisc-360-16/tension.js';
import { getInPlaneBucklingLoad, getLateralBucklingLoad, getTorsionalBucklingLoad } from './buckling.js';
import { createBucklingMode, getTaperedCompressiveStrength } from './compression.js';
import { getFlangeBucklingStress } from './flexure.js';
import { getSectionAt, POSITION_TOLERANCE, sliceSegments, sortDistinctPositions } from './segments.js';

const MINIMUM_INTERVAL_COUNT = 10;

// The distance in mm from the outer flange to the axis of a purlin or girt, about which a braced flange turns.
const RESTRAINT_OFFSET = 100;

function listIntervals(positions) {
  return positions.slice(1).map((end, index) => ({ start: positions[index], end }));
}

function isWithin(position, { start, end }) {
  return position >= start - POSITION_TOLERANCE && position <= end + POSITION_TOLERANCE;
}

/** Lists the braces, the middles between them and the splices, with more positions wherever these are far apart. */
function listPositions({ segments, outerBraces, innerBraces }) {
  const intervals = [...listIntervals(outerBraces), ...listIntervals(innerBraces)];
  const required = sortDistinctPositions([
    ...intervals.flatMap(({ start, end }) => [start, (start + end) / 2, end]),
    ...segments.map((segment) => segment.start),
  ]);
  const maximumSpacing = required.at(-1) / MINIMUM_INTERVAL_COUNT;
  const filled = listIntervals(required).flatMap(({ start, end }) => {
    const count = countIntervals(end - start, maximumSpacing);
    return createRange(count).map((index) => interpolate(start, end, index / count));
  });
  return [...filled, required.at(-1)];
}

function createStation(segment, position) {
  const { material } = segment;
  const section = getSectionAt(segment.taperedSection, (position - segment.start) / (segment.end - segment.start));
  return {
    segment,
    position,
    section,
    material,
    web: classifyWeb(section, material),
    tension: getTensileStrength({ section, material }),
    shear: getShearStrength({ section, material }),
  };
}

/** Returns the interval with its `pieces`, which are the parts of the segments in it, and the stations on them. */
function describeInterval({ start, end }, segments, stations) {
  const pieces = sliceSegments(segments, start, end);
  const stationIndices = [];
  stations.forEach(({ position, segment }, index) => {
    const isOnPiece = isWithin(position, { start, end }) && pieces.some((piece) => piece.id === segment.id);
    if (isOnPiece) stationIndices.push(index);
  });
  return { start, end, pieces, stationIndices };
}

/**
 * Binds `getValue(section, material, steps)` to the middle section of an interval. Across a splice it takes the piece
 * that gives the least value, as if that piece filled the interval.
 */
function bindWeakestPiece({ pieces }, getValue) {
  const middles = pieces.map(({ taperedSection, material }) => [getSectionAt(taperedSection, 0.5), material]);
  const [section, material] = findMaximumBy(middles, (middle) => -getValue(...middle));
  return (steps) => getValue(section, material, steps);
}

/** `sign` is that of a moment which compresses the flange. */
function createUnbracedLength(interval, sign, stations) {
  const { start, end, pieces, stationIndices } = interval;
  const hasSlenderWeb = stationIndices.some((index) => stations[index].web.clause === 'AISC F5');
  const getBucklingStress = bindWeakestPiece(interval, (section, material, steps) =>
    getFlangeBucklingStress(section, material, end - start, hasSlenderWeb, steps),
  );
  return {
    sign,
    stationIndices,
    middleIndex: findMaximumBy(stationIndices, (index) => -Math.abs(stations[index].position - (start + end) / 2)),
    isSingleTaper: pieces.length === 1,
    getBucklingStress,
    bucklingStress: getBucklingStress(),
  };
}

function createLateralMode(interval) {
  const getLoad = (section, material, steps) =>
    getLateralBucklingLoad(section, material, interval.end - interval.start, steps);
  return createBucklingMode(interval.pieces, bindWeakestPiece(interval, getLoad));
}

/** A length between flange braces twists about its centroid, or about the purlins or girts if any lie within it. */
function createTorsionalMode(interval, outerBraces) {
  const { start, end } = interval;
  const isConstrained = outerBraces.some((brace) => brace > start + 1 && brace < end - 1);
  const getLoad = (section, material, steps) =>
    getTorsionalBucklingLoad(
      section,
      material,
      end - start,
      isConstrained ? section.d / 2 + RESTRAINT_OFFSET : 0,
      steps,
    );
  return createBucklingMode(interval.pieces, bindWeakestPiece(interval, getLoad));
}

function createInPlaneMode(span) {
  return createBucklingMode(span, (steps) => getInPlaneBucklingLoad(span, span[0].material.E, steps));
}

/** Returns each station's weakest mode, where `modes[i]` acts on `intervals[i]`. */
function selectModes(intervals, modes) {
  const selected = [];
  intervals.forEach(({ stationIndices }, intervalIndex) => {
    const mode = modes[intervalIndex];
    for (const index of stationIndices) {
      if (!selected[index] || mode.grossStrength < selected[index].grossStrength) selected[index] = mode;
    }
  });
  return selected;
}

/**
 * Returns the `stations` at which a member is checked, with their axial and shear strengths, and the `unbracedLengths`
 * of both flanges. A splice has a station on each side.
 *
 * Each of `member.segments` (segments.js) also has an `id`, a `groupId` and a `material`. `outerBraces` and
 * `innerBraces` list the lateral restraints of each flange in order, the member's ends included. `inPlaneSpans` lists
 * the segments of each length between in-plane supports, which may continue past the member's end.
 */
export function prepareTaperedMember(member) {
  const { segments, outerBraces, innerBraces, inPlaneSpans } = member;
  const positions = listPositions(member);
  const stations = segments.flatMap((segment) =>
    positions.filter((position) => isWithin(position, segment)).map((position) => createStation(segment, position)),
  );
  const describeMemberInterval = (interval) => describeInterval(interval, segments, stations);
  const outer = listIntervals(outerBraces).map(describeMemberInterval);
  const inner = listIntervals(innerBraces).map(describeMemberInterval);
  const spans = inPlaneSpans.map((span) => describeMemberInterval({ start: span[0].start, end: span.at(-1).end }));
  const modesByType = [
    selectModes(spans, inPlaneSpans.map(createInPlaneMode)),
    selectModes(outer, outer.map(createLateralMode)),
    selectModes(
      inner,
      inner.map((interval) => createTorsionalMode(interval, outerBraces)),
    ),
  ];
  stations.forEach((station, index) => {
    station.modes = modesByType.map((modes) => modes[index]);
    station.compression = getTaperedCompressiveStrength(station);
  });
  return {
    segments,
    stations,
    unbracedLengths: [
      ...outer.map((interval) => createUnbracedLength(interval, 1, stations)),
      ...inner.map((interval) => createUnbracedLength(interval, -1, stations)),
    ],
  };
}
