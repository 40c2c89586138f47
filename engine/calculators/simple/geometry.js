// X runs across the ridge from the left (or low) eave, Y up from the column bases and Z along the ridge, in m. Grid
// lines are lettered along X and numbered along Z.
import { MINIMUM_OVERHANG } from '../../analysis/frameModel.js';
import { countIntervals, createRange, interpolate, sumBy, toRadians } from '../../utils/numbers.js';
import { createPurlinBays } from '../purlins/purlinLoads.js';

export function getGridLetter(xIndex) {
  return String.fromCharCode('A'.charCodeAt(0) + xIndex);
}

/** Each function takes the indices of the grid lines at the member's start. A rafter takes its span's index. */
export const MEMBER_IDS = {
  columns: (xIndex, zIndex) => `${getGridLetter(xIndex)}${zIndex + 1}`,
  eavesBeams: (xIndex, zIndex) => `${getGridLetter(xIndex)}${zIndex + 1}-${zIndex + 2}`,
  tieBeams: (xIndex, zIndex) => `${getGridLetter(xIndex)}${getGridLetter(xIndex + 1)}-${zIndex + 1}`,
  kingPosts: (zIndex) => `K${zIndex + 1}`,
  ridgeBeam: (zIndex) => `K${zIndex + 1}-${zIndex + 2}`,
  rafters: (spanIndex) => `R${spanIndex + 1}`,
};

function listGridPositions(bays) {
  return createRange(bays.length + 1).map((index) => sumBy(bays.slice(0, index), (bay) => bay));
}

/** Returns `{ start, end }` of the strip around each of `positions` that reaches halfway to its neighbours. */
function listTributaryStrips(positions) {
  return positions.map((position, index) => ({
    start: (position + (positions[index - 1] ?? position)) / 2,
    end: (position + (positions[index + 1] ?? position)) / 2,
  }));
}

/** Returns each rafter's `z` and the `width` of roof that the purlins deliver to it. Every grid line has a rafter. */
function listRafters({ lengthBays, rafterSpacing }, gridZs, endOverhang) {
  const positions = lengthBays.flatMap((bay, bayIndex) => {
    const spanCount = countIntervals(bay, rafterSpacing);
    return createRange(spanCount).map((index) =>
      interpolate(gridZs[bayIndex], gridZs[bayIndex + 1], index / spanCount),
    );
  });
  positions.push(gridZs.at(-1));
  const rafters = listTributaryStrips(positions).map(({ start, end }, index) => ({
    z: positions[index],
    width: end - start,
  }));
  // A cantilever loads the end rafter and lifts the next one.
  for (const [end, next] of [rafters.slice(0, 2), rafters.slice(-2).reverse()]) {
    const leverWidth = endOverhang ** 2 / (2 * Math.abs(next.z - end.z));
    end.width += endOverhang + leverWidth;
    next.width -= leverWidth;
  }
  return rafters;
}

/** Returns one rafter line. A node that rests on a beam has the `xIndex` of that beam's grid line, or `isRidge`. */
function createRafterLine({ purlinSpacing }, gridXs, isGable, overhang, getRoofHeight) {
  const width = gridXs.at(-1);
  const beamPoints = gridXs.map((x, xIndex) => ({ x, xIndex }));
  const supportPoints = isGable ? [beamPoints[0], { x: width / 2, isRidge: true }, beamPoints.at(-1)] : beamPoints;
  const points = overhang > 0 ? [{ x: -overhang }, ...supportPoints, { x: width + overhang }] : supportPoints;
  const nodes = points.map((point) => ({ ...point, y: getRoofHeight(point.x) }));
  const members = nodes.slice(1).map((end, index) => {
    const start = nodes[index];
    let tipFraction = null;
    if (start.x < 0) tipFraction = 0;
    else if (end.x > width) tipFraction = 1;
    return {
      id: MEMBER_IDS.rafters(index),
      startNode: index,
      endNode: index + 1,
      endRelease: end.isRidge,
      startRelease: start.isRidge,
      length: Math.hypot(end.x - start.x, end.y - start.y),
      tipFraction,
    };
  });
  return { nodes, members, purlinBays: createPurlinBays(nodes, purlinSpacing) };
}

export function createSimpleGeometry(inputs) {
  const { eaveHeight, pitch } = inputs;
  const gridXs = listGridPositions(inputs.widthBays);
  const gridZs = listGridPositions(inputs.lengthBays);
  const [width, length] = [gridXs.at(-1), gridZs.at(-1)];
  const [overhang, endOverhang] = [inputs.overhang, inputs.endOverhang].map((value) =>
    value < MINIMUM_OVERHANG ? 0 : value,
  );
  const isGable = inputs.roofShape === 'gable';
  const slope = Math.tan(toRadians(pitch));
  const getRoofHeight = (x) => eaveHeight + slope * (isGable ? Math.min(x, width - x) : x);
  const rise = slope * (isGable ? width / 2 : width);

  /** Returns the area of a gable wall between two plan positions. */
  function getGableWallArea(start, end) {
    const middle = Math.min(Math.max(width / 2, start), end);
    return (middle - start) * getRoofHeight((start + middle) / 2) + (end - middle) * getRoofHeight((middle + end) / 2);
  }

  return {
    gridXs,
    gridZs,
    width,
    length,
    rise,
    isGable,
    endOverhang,
    getRoofHeight,
    columnHeights: gridXs.map((x) => (isGable ? eaveHeight : getRoofHeight(x))),
    sideWallWidths: listTributaryStrips(gridZs).map(({ start, end }) => end - start),
    gableWallStrips: listTributaryStrips(gridXs).map(({ start, end }) => ({
      width: end - start,
      area: getGableWallArea(start, end),
    })),
    roofArea: ((width + 2 * overhang) / Math.cos(toRadians(pitch))) * (length + 2 * endOverhang),
    rafters: listRafters(inputs, gridZs, endOverhang),
    rafterLine: createRafterLine(inputs, gridXs, isGable, overhang, getRoofHeight),
    building: {
      span: width,
      buildingLength: length,
      pitch,
      isGable,
      isOpen: inputs.enclosure === 'open',
      eaveHeight,
      meanRoofHeight: eaveHeight + rise / 2,
    },
  };
}

export function getLargestRafterSpacing({ rafters }) {
  return Math.max(...rafters.slice(1).map((rafter, index) => rafter.z - rafters[index].z));
}
