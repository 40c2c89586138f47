// The Euler-Bernoulli frame element. End vectors are ordered start x, y, rotation, then end x, y, rotation.
import { getPlateProperties, interpolatePlates } from './taperedSection.js';

// Three-point Gauss rule on [0, 1]. It is exact for a linear load times a cubic shape function.
const GAUSS_POINTS = [
  { fraction: 0.5 - Math.sqrt(0.15), weight: 5 / 18 },
  { fraction: 0.5, weight: 8 / 18 },
  { fraction: 0.5 + Math.sqrt(0.15), weight: 5 / 18 },
];

/** Returns the end moments per unit end rotation relative to the chord, in multiples of EI/L. */
function getRotationalCoefficients(startRelease, endRelease) {
  if (!startRelease && !endRelease) return { start: 4, coupling: 2, end: 4 };
  return { start: startRelease ? 0 : 3, coupling: 0, end: endRelease ? 0 : 3 };
}

function getPrismaticStiffness({ area, momentOfInertia, startRelease, endRelease }) {
  const { start, coupling, end } = getRotationalCoefficients(startRelease, endRelease);
  return {
    area,
    momentOfInertia,
    start: start * momentOfInertia,
    coupling: coupling * momentOfInertia,
    end: end * momentOfInertia,
  };
}

/** Integrates the flexibility of a tapered element and inverts it. `start`, `coupling` and `end` multiply E/L. */
function getTaperedStiffness({ taperedSection, startRelease, endRelease }) {
  const flexibility = { axial: 0, start: 0, coupling: 0, end: 0 };
  for (const { fraction, weight } of GAUSS_POINTS) {
    const { area, momentOfInertia } = getPlateProperties(interpolatePlates(taperedSection, fraction));
    flexibility.axial += weight / area;
    flexibility.start += (weight * (1 - fraction) ** 2) / momentOfInertia;
    flexibility.coupling += (weight * fraction * (1 - fraction)) / momentOfInertia;
    flexibility.end += (weight * fraction ** 2) / momentOfInertia;
  }
  const coupling = startRelease || endRelease ? 0 : flexibility.coupling;
  const determinant = flexibility.start * flexibility.end - coupling ** 2;
  return {
    area: 1 / flexibility.axial,
    momentOfInertia: 1 / (flexibility.start + 2 * flexibility.coupling + flexibility.end),
    start: startRelease ? 0 : flexibility.end / determinant,
    coupling: coupling / determinant,
    end: endRelease ? 0 : flexibility.start / determinant,
  };
}

/** A tapered element has the fixed-end forces of a prismatic one, so a tapered member needs several elements. */
export function createElement(member, nodes) {
  const { startNode, endNode, elasticModulus, startRelease, endRelease } = member;
  const deltaX = nodes[endNode].x - nodes[startNode].x;
  const deltaY = nodes[endNode].y - nodes[startNode].y;
  const length = Math.hypot(deltaX, deltaY);
  const { area, momentOfInertia, start, coupling, end } = member.taperedSection
    ? getTaperedStiffness(member)
    : getPrismaticStiffness(member);
  const flexuralRigidity = elasticModulus * momentOfInertia;
  if (!(length > 0 && elasticModulus * area > 0 && flexuralRigidity > 0)) {
    throw new RangeError(
      `Member ${member.id} needs a positive length (${length}), elasticModulus (${elasticModulus}), area (${area}) and momentOfInertia (${momentOfInertia}).`,
    );
  }
  return {
    startNode,
    endNode,
    startRelease,
    endRelease,
    length,
    cos: deltaX / length,
    sin: deltaY / length,
    flexuralRigidity,
    axialStiffness: (elasticModulus * area) / length,
    startStiffness: (elasticModulus * start) / length,
    couplingStiffness: (elasticModulus * coupling) / length,
    endStiffness: (elasticModulus * end) / length,
  };
}

/** Returns the local end forces on the element that the global end displacements `ends` cause. */
export function getElasticEndForces(element, ends) {
  const { length, cos, sin } = element;
  const deltaX = ends[3] - ends[0];
  const deltaY = ends[4] - ends[1];
  const axial = element.axialStiffness * (cos * deltaX + sin * deltaY);
  const chordRotation = (cos * deltaY - sin * deltaX) / length;
  const startRotation = ends[2] - chordRotation;
  const endRotation = ends[5] - chordRotation;
  const startMoment = element.startStiffness * startRotation + element.couplingStiffness * endRotation;
  const endMoment = element.couplingStiffness * startRotation + element.endStiffness * endRotation;
  const shear = (startMoment + endMoment) / length;
  return [-axial, shear, startMoment, axial, -shear, endMoment];
}

/** Returns the local end forces that `tension` adds on the displaced element: its consistent geometric stiffness. */
export function getGeometricEndForces({ length, cos, sin, startRelease, endRelease }, ends, tension = 1) {
  const chordRotation = (cos * (ends[4] - ends[1]) - sin * (ends[3] - ends[0])) / length;
  const startRotation = ends[2] - chordRotation;
  const endRotation = ends[5] - chordRotation;
  const scale = (tension * length) / 30;
  const startMoment = startRelease ? 0 : scale * (endRelease ? 6 * startRotation : 4 * startRotation - endRotation);
  const endMoment = endRelease ? 0 : scale * (startRelease ? 6 * endRotation : 4 * endRotation - startRotation);
  const shear = (startMoment + endMoment) / length - tension * chordRotation;
  return [0, shear, startMoment, 0, -shear, endMoment];
}

export function toGlobalEndForces({ cos, sin }, local) {
  return [
    cos * local[0] - sin * local[1],
    sin * local[0] + cos * local[1],
    local[2],
    cos * local[3] - sin * local[4],
    sin * local[3] + cos * local[4],
    local[5],
  ];
}

const UNIT_DISPLACEMENTS = [0, 1, 2, 3, 4, 5].map((axis) => [0, 1, 2, 3, 4, 5].map((index) => Number(index === axis)));

/** Returns the 6 × 6 matrix, in global axes, of the stiffness that `getEndForces(element, ends)` describes. */
export function getGlobalStiffness(element, getEndForces = getElasticEndForces) {
  return UNIT_DISPLACEMENTS.map((ends) => toGlobalEndForces(element, getEndForces(element, ends)));
}

function getLoadDirection({ cos, sin }, direction) {
  if (direction === 'globalY') return [sin, cos];
  if (direction === 'globalX') return [cos, -sin];
  if (direction === 'localY') return [0, 1];
  if (direction === 'localX') return [1, 0];
  throw new RangeError(`Member load direction must be globalX, globalY, localX or localY; received ${direction}.`);
}

/** Converts a member load to a magnitude along a local unit vector, with positions as distances from the start node. */
export function toLocalLoad(element, load) {
  const unitVector = getLoadDirection(element, load.direction);
  const isPoint = load.type === 'point';
  const start = element.length * (isPoint ? load.positionFraction : load.startFraction);
  const end = isPoint ? start : element.length * load.endFraction;
  if (!(start >= 0 && start <= end && end <= element.length)) {
    throw new RangeError(`Member load from ${start} to ${end} lies outside the member length ${element.length}.`);
  }
  return {
    isPoint,
    start,
    end,
    unitX: unitVector[0],
    unitY: unitVector[1],
    magnitude: isPoint ? load.force : load.startIntensity,
    gradient: end > start ? (load.endIntensity - load.startIntensity) / (end - start) : 0,
  };
}

function addClampedEndForces(endForces, length, load, position, force) {
  const fraction = position / length;
  const remainder = 1 - fraction;
  const forceX = load.unitX * force;
  const forceY = load.unitY * force;
  endForces[0] -= forceX * remainder;
  endForces[1] -= forceY * remainder * remainder * (1 + 2 * fraction);
  endForces[2] -= forceY * position * remainder * remainder;
  endForces[3] -= forceX * fraction;
  endForces[4] -= forceY * fraction * fraction * (1 + 2 * remainder);
  endForces[5] += forceY * position * fraction * remainder;
}

function releaseEndMoments({ length, startRelease, endRelease }, endForces) {
  const startChange = startRelease ? -endForces[2] : -endForces[5] / 2;
  const endChange = endRelease ? -endForces[5] : -endForces[2] / 2;
  endForces[1] += (startChange + endChange) / length;
  endForces[2] += startChange;
  endForces[4] -= (startChange + endChange) / length;
  endForces[5] += endChange;
}

/** Returns the local end forces on the element under `localLoads`, with its nodes held still. */
export function getFixedEndForces(element, localLoads) {
  const endForces = [0, 0, 0, 0, 0, 0];
  for (const load of localLoads) {
    if (load.isPoint) {
      addClampedEndForces(endForces, element.length, load, load.start, load.magnitude);
      continue;
    }
    const loadedLength = load.end - load.start;
    for (const { fraction, weight } of GAUSS_POINTS) {
      const force = weight * loadedLength * (load.magnitude + load.gradient * fraction * loadedLength);
      addClampedEndForces(endForces, element.length, load, load.start + fraction * loadedLength, force);
    }
  }
  if (element.startRelease || element.endRelease) releaseEndMoments(element, endForces);
  return endForces;
}
