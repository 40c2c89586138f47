// Internal forces along a member, as exact piecewise polynomials.
//
// `breakpoints` lists the positions where the loading changes, from 0 to the member length. `forces` holds
// SEGMENT_SIZE numbers for each segment between breakpoints: the axial force, shear and moment at the segment start,
// then the local x and y load intensities there, then their gradients. All load cases of a member share its
// breakpoints, so a combination is a weighted sum of `forces` arrays.

const SEGMENT_SIZE = 7;

function getAxialForce(forces, offset, x) {
  return forces[offset] - x * (forces[offset + 3] + (x * forces[offset + 5]) / 2);
}

function getShearForce(forces, offset, x) {
  return forces[offset + 1] + x * (forces[offset + 4] + (x * forces[offset + 6]) / 2);
}

function getMoment(forces, offset, x) {
  return forces[offset + 2] + x * (forces[offset + 1] + x * (forces[offset + 4] / 2 + (x * forces[offset + 6]) / 6));
}

/** Builds `forces` from the internal forces at the start node and the member's local loads. */
export function integrateForces(breakpoints, startAxial, startShear, startMoment, localLoads) {
  const forces = [];
  let axial = startAxial;
  let shear = startShear;
  let moment = startMoment;
  for (let segment = 0; segment < breakpoints.length - 1; segment += 1) {
    const start = breakpoints[segment];
    const offset = segment * SEGMENT_SIZE;
    if (segment > 0) {
      const previousLength = start - breakpoints[segment - 1];
      axial = getAxialForce(forces, offset - SEGMENT_SIZE, previousLength);
      shear = getShearForce(forces, offset - SEGMENT_SIZE, previousLength);
      moment = getMoment(forces, offset - SEGMENT_SIZE, previousLength);
    }
    forces.push(axial, shear, moment, 0, 0, 0, 0);
    for (let index = 0; index < localLoads.length; index += 1) {
      const load = localLoads[index];
      if (load.isPoint && load.start === start) {
        forces[offset] -= load.unitX * load.magnitude;
        forces[offset + 1] += load.unitY * load.magnitude;
      } else if (!load.isPoint && load.start <= start && start < load.end) {
        const intensity = load.magnitude + load.gradient * (start - load.start);
        forces[offset + 3] += load.unitX * intensity;
        forces[offset + 4] += load.unitY * intensity;
        forces[offset + 5] += load.unitX * load.gradient;
        forces[offset + 6] += load.unitY * load.gradient;
      }
    }
  }
  return forces;
}

/** Adds to `forces`, in place, the internal forces of an unloaded member with the given values at its start node. */
export function addStartForces(breakpoints, forces, startAxial, startShear, startMoment) {
  for (let segment = 0; segment < breakpoints.length - 1; segment += 1) {
    const offset = segment * SEGMENT_SIZE;
    forces[offset] += startAxial;
    forces[offset + 1] += startShear;
    forces[offset + 2] += startMoment + startShear * breakpoints[segment];
  }
}

/** Returns whether `forces` is one constant axial force, as in an unloaded pin-ended member. */
export function isPurelyAxial(forces) {
  if (forces.length > SEGMENT_SIZE) return false;
  for (let index = 1; index < SEGMENT_SIZE; index += 1) if (forces[index] !== 0) return false;
  return true;
}

const NO_ROOTS = [];

/** Returns the real roots of `constant + linear x + quadratic x²`. */
function findRoots(constant, linear, quadratic) {
  if (quadratic === 0) return linear === 0 ? NO_ROOTS : [-constant / linear];
  const discriminant = linear * linear - 4 * quadratic * constant;
  if (discriminant < 0) return NO_ROOTS;
  // This form avoids cancellation when `quadratic` is small.
  const term = -(linear + (linear < 0 ? -1 : 1) * Math.sqrt(discriminant)) / 2;
  return [term / quadratic, constant / term];
}

/** Returns the positions inside a segment at which the axial force, shear or moment is stationary. */
function findStationaryPoints(forces, offset, length) {
  const roots = findRoots(forces[offset + 1], forces[offset + 4], forces[offset + 6] / 2);
  if (forces[offset + 5] === 0 && forces[offset + 6] === 0) {
    return roots.length > 0 && roots[0] > 0 && roots[0] < length ? roots : NO_ROOTS;
  }
  return [...roots, -forces[offset + 3] / forces[offset + 5], -forces[offset + 4] / forces[offset + 6]]
    .filter((x) => x > 0 && x < length)
    .sort((first, second) => first - second);
}

function extendExtremes(extremes, axial, shear, moment) {
  if (axial > extremes.maximumAxial) extremes.maximumAxial = axial;
  if (axial < extremes.minimumAxial) extremes.minimumAxial = axial;
  if (moment > extremes.maximumMoment) extremes.maximumMoment = moment;
  if (moment < extremes.minimumMoment) extremes.minimumMoment = moment;
  const shearMagnitude = shear < 0 ? -shear : shear;
  if (shearMagnitude > extremes.maximumShear) extremes.maximumShear = shearMagnitude;
  // A comparison ignores NaN, so a force that is NaN makes every extreme NaN, and it stays so.
  const sum = axial + shear + moment;
  if (sum !== sum) for (const name of Object.keys(extremes)) extremes[name] = NaN;
}

/** The axial force and the shear are linear, and the moment peaks only where the shear changes sign. */
function extendOverUniformLoad(extremes, forces, offset, length) {
  const axial = forces[offset];
  const shear = forces[offset + 1];
  const moment = forces[offset + 2];
  const intensity = forces[offset + 4];
  const endShear = shear + intensity * length;
  extendExtremes(extremes, axial, shear, moment);
  extendExtremes(extremes, axial - forces[offset + 3] * length, endShear, moment + ((shear + endShear) * length) / 2);
  if (shear * endShear < 0) extendExtremes(extremes, axial, 0, moment - (shear * shear) / (2 * intensity));
}

function extendOverVaryingLoad(extremes, forces, offset, length) {
  for (const x of [0, length, ...findStationaryPoints(forces, offset, length)]) {
    const axial = getAxialForce(forces, offset, x);
    extendExtremes(extremes, axial, getShearForce(forces, offset, x), getMoment(forces, offset, x));
  }
}

/** Returns the exact signed extremes of axial force and moment, and the largest shear magnitude. */
export function findForceExtremes(breakpoints, forces) {
  const extremes = {
    maximumAxial: forces[0],
    minimumAxial: forces[0],
    maximumMoment: forces[2],
    minimumMoment: forces[2],
    maximumShear: 0,
  };
  for (let segment = 0; segment < breakpoints.length - 1; segment += 1) {
    const offset = segment * SEGMENT_SIZE;
    const length = breakpoints[segment + 1] - breakpoints[segment];
    const isUniform = forces[offset + 5] === 0 && forces[offset + 6] === 0;
    if (isUniform) extendOverUniformLoad(extremes, forces, offset, length);
    else extendOverVaryingLoad(extremes, forces, offset, length);
  }
  return extremes;
}

/** Returns `{ axial, shear, moment }` at `position`. At a point load they are the values after the load. */
export function getForcesAt(breakpoints, forces, position) {
  let segment = 0;
  while (segment < breakpoints.length - 2 && breakpoints[segment + 1] <= position) segment += 1;
  const offset = segment * SEGMENT_SIZE;
  const x = position - breakpoints[segment];
  return {
    axial: getAxialForce(forces, offset, x),
    shear: getShearForce(forces, offset, x),
    moment: getMoment(forces, offset, x),
  };
}

/** Returns the stationary points of a segment at which the moment is the largest or least among `forceArrays`. */
function findPeakMomentPoints(forceArrays, offset, length) {
  const peaks = forceArrays
    .flatMap((forces) =>
      findStationaryPoints(forces, offset, length).map((x) => ({ x, moment: getMoment(forces, offset, x) })),
    )
    .sort((first, second) => first.moment - second.moment);
  return peaks.length > 0 ? [peaks[0].x, peaks.at(-1).x] : NO_ROOTS;
}

/**
 * Samples several `forces` arrays of one member at common `positions`: both sides of every breakpoint, the peak
 * moments, and `intervalCount` equal intervals of each segment. `axial`, `shear` and `moment` hold a row for each array.
 */
export function sampleForces(breakpoints, forceArrays, intervalCount) {
  const stations = breakpoints.slice(1).flatMap((end, segment) => {
    const offset = segment * SEGMENT_SIZE;
    const length = end - breakpoints[segment];
    const distances = Array.from({ length: intervalCount + 1 }, (_, index) => (length * index) / intervalCount);
    return [...distances, ...findPeakMomentPoints(forceArrays, offset, length)]
      .sort((first, second) => first - second)
      .map((x) => ({ offset, x, position: breakpoints[segment] + x }));
  });
  const sampleForce = (getForce) =>
    forceArrays.map((forces) => stations.map((station) => getForce(forces, station.offset, station.x)));
  return {
    positions: stations.map((station) => station.position),
    axial: sampleForce(getAxialForce),
    shear: sampleForce(getShearForce),
    moment: sampleForce(getMoment),
  };
}

/** Returns the second integral of the moment from the start node to `position`. */
export function integrateMomentTwice(breakpoints, forces, position) {
  let firstIntegral = 0;
  let secondIntegral = 0;
  for (let segment = 0; segment < breakpoints.length - 1 && breakpoints[segment] < position; segment += 1) {
    const offset = segment * SEGMENT_SIZE;
    const x = Math.min(position, breakpoints[segment + 1]) - breakpoints[segment];
    const shear = forces[offset + 1];
    const moment = forces[offset + 2];
    const intensity = forces[offset + 4];
    const gradient = forces[offset + 6];
    secondIntegral +=
      x * (firstIntegral + x * (moment / 2 + x * (shear / 6 + x * (intensity / 24 + (x * gradient) / 120))));
    firstIntegral += x * (moment + x * (shear / 2 + x * (intensity / 6 + (x * gradient) / 24)));
  }
  return secondIntegral;
}
