// The loads that purlins deliver to the frame or rafter below them, in kN and m.
//
// `roof` is `{ nodes, members, purlinBays }`, whose first members are the roof line in order from the left.
import { NODE_TOLERANCE } from '../../analysis/frameModel.js';
import { getNetRoofPressure } from '../../loads/windCases.js';
import { countIntervals, createRange, interpolate, sumBy, toRadians, toWeight } from '../../utils/numbers.js';

/** Divides the straight runs between `corners` into equal bays. A purlin sits at each end of every bay. */
export function createPurlinBays(corners, purlinSpacing) {
  return corners.slice(1).flatMap((end, runIndex) => {
    const start = corners[runIndex];
    const runLength = Math.hypot(end.x - start.x, end.y - start.y);
    const bayCount = countIntervals(runLength, purlinSpacing);
    return createRange(bayCount).map((index) => ({
      startX: interpolate(start.x, end.x, index / bayCount),
      endX: interpolate(start.x, end.x, (index + 1) / bayCount),
      length: runLength / bayCount,
      slopeSign: Math.sign(end.y - start.y),
    }));
  });
}

/** Returns the plan position of each purlin line. Purlin i starts bay i. */
export function listPurlinPositions(purlinBays) {
  return [purlinBays[0].startX, ...purlinBays.map((bay) => bay.endX)];
}

export function getLargestPurlinSpacing(purlinBays) {
  return Math.max(...purlinBays.map((bay) => bay.length));
}

/** Each slope of a gable has its own ridge purlin. */
function isRidge(purlinBays, purlinIndex) {
  return purlinBays[purlinIndex - 1]?.slopeSign > purlinBays[purlinIndex]?.slopeSign;
}

export function countPurlins(purlinBays) {
  return purlinBays.length + (purlinBays.some((_, index) => isRidge(purlinBays, index)) ? 2 : 1);
}

/** Returns where each purlin sits: `{ node }`, or `{ member, positionFraction }`. */
function locatePurlins({ nodes, members, purlinBays }) {
  let member = 0;
  return listPurlinPositions(purlinBays).map((x) => {
    while (nodes[members[member].endNode].x < x - NODE_TOLERANCE) member += 1;
    const { startNode, endNode } = members[member];
    if (x - nodes[startNode].x <= NODE_TOLERANCE) return { node: startNode };
    if (nodes[endNode].x - x <= NODE_TOLERANCE) return { node: endNode };
    return { member, positionFraction: (x - nodes[startNode].x) / (nodes[endNode].x - nodes[startNode].x) };
  });
}

/** Shares each bay's force `{ x, y }` equally between its two purlins. */
function distributeToPurlins(bayForces) {
  const purlinForces = [{ x: 0, y: 0 }];
  for (const { x, y } of bayForces) {
    const previous = purlinForces[purlinForces.length - 1];
    previous.x += x / 2;
    previous.y += y / 2;
    purlinForces.push({ x: x / 2, y: y / 2 });
  }
  return purlinForces;
}

/** Returns the functions that build the load cases of a strip of roof that is `tributaryWidth` wide. */
export function createRoofLoader(roof, pitch, tributaryWidth) {
  const { purlinBays } = roof;
  const purlins = locatePurlins(roof);
  const cosPitch = Math.cos(toRadians(pitch));
  const sinPitch = Math.sin(toRadians(pitch));

  /** Between nodes, every purlin force acts along `direction` (globalY or localY). */
  function createCase(id, purlinForces, direction) {
    const loadCase = { id, nodalLoads: [], memberLoads: [] };
    purlins.forEach(({ node, member, positionFraction }, index) => {
      const { x, y } = purlinForces[index];
      if (node !== undefined) loadCase.nodalLoads.push({ node, forceX: x, forceY: y });
      else if (y !== 0) {
        const force = direction === 'localY' ? y / cosPitch : y;
        loadCase.memberLoads.push({ member, type: 'point', direction, force, positionFraction });
      }
    });
    return loadCase;
  }

  /** `deadLoad` is in kPa of slope, and `purlinMass` in kg/m. */
  function createDeadCase(deadLoad, purlinMass) {
    const bayForces = purlinBays.map((bay) => ({ x: 0, y: -deadLoad * bay.length * tributaryWidth }));
    const purlinForces = distributeToPurlins(bayForces);
    const purlinWeight = toWeight(purlinMass * tributaryWidth);
    purlinForces.forEach((force, index) => {
      force.y -= isRidge(purlinBays, index) ? 2 * purlinWeight : purlinWeight;
    });
    return createCase('dead', purlinForces, 'globalY');
  }

  /** Applies `pressure`, in kPa of plan, to each `[fromX, toX]` of `intervals`. */
  function createPlanLoadCase(id, pressure, intervals) {
    const bayForces = purlinBays.map(({ startX, endX }) => {
      const loadedWidth = sumBy(intervals, ([fromX, toX]) =>
        Math.max(0, Math.min(endX, toX) - Math.max(startX, fromX)),
      );
      return { x: 0, y: -pressure * loadedWidth * tributaryWidth };
    });
    return createCase(id, distributeToPurlins(bayForces), 'globalY');
  }

  /** Returns the live load on the whole roof and on each half of it. */
  function listLiveCases(liveLoad, span) {
    return [
      createPlanLoadCase('live', liveLoad, [[-Infinity, Infinity]]),
      createPlanLoadCase('liveLeft', liveLoad, [[-Infinity, span / 2]]),
      createPlanLoadCase('liveRight', liveLoad, [[span / 2, Infinity]]),
    ];
  }

  /** The load case also holds the `totalForceX` on the roof. */
  function createWindCase(windCase, span) {
    const bayForces = purlinBays.map(({ startX, endX, length, slopeSign }) => {
      const force = getNetRoofPressure(windCase, span, startX, endX) * length * tributaryWidth;
      return { x: force * slopeSign * sinPitch, y: -force * cosPitch };
    });
    const loadCase = createCase(windCase.id, distributeToPurlins(bayForces), 'localY');
    loadCase.totalForceX = sumBy(bayForces, (force) => force.x);
    return loadCase;
  }

  return { createDeadCase, createPlanLoadCase, listLiveCases, createWindCase };
}
