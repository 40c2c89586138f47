// Elastic buckling loads of a pin-ended length under constant axial force. The length is a list of segments.
import { getPlateProperties, interpolatePlates } from '../../analysis/taperedSection.js';
import { createRange, sumBy } from '../../utils/numbers.js';
import { getEulerLoad } from '../aisc-360-16/interaction.js';

const CELL_COUNT = 48;
const APPROXIMATION_COUNT = 6;

function getMomentOfInertia(taperedSection, fraction) {
  return getPlateProperties(interpolatePlates(taperedSection, fraction)).momentOfInertia;
}

/** Returns the section of one linear taper whose prismatic member has the same in-plane buckling load. */
export function findEquivalentSection(taperedSection, L, steps) {
  const [startInertia, endInertia] = [0, 1].map((fraction) => getMomentOfInertia(taperedSection, fraction));
  const values = { L, I_s: Math.min(startInertia, endInertia), I_l: Math.max(startInertia, endInertia) };
  const distance = 0.5 * L * (values.I_s / values.I_l) ** 0.0732;
  steps?.add('equivalentSection', 'x = 0.5 * L * (I_s / I_l)^0.0732', values, distance, 'mm', 'DG25 5.3');
  const fraction = startInertia <= endInertia ? distance / L : 1 - distance / L;
  return { distance, momentOfInertia: getMomentOfInertia(taperedSection, fraction) };
}

/** Divides `segments` into short cells, each with the `position` of its middle and its `flexibility`: length over I. */
function listCells(segments, length) {
  return segments.flatMap(({ start, end, taperedSection }) => {
    const count = Math.ceil((CELL_COUNT * (end - start)) / length);
    return createRange(count).map((index) => ({
      position: start - segments[0].start + ((index + 0.5) * (end - start)) / count,
      flexibility: (end - start) / count / getMomentOfInertia(taperedSection, (index + 0.5) / count),
    }));
  });
}

/** Returns the deflection at each cell of a simple span with E = 1 under the cells' `moments`. */
function getDeflections(cells, length, moments) {
  let slope = sumBy(
    cells,
    ({ position, flexibility }, index) => moments[index] * flexibility * (1 - position / length),
  );
  let deflection = 0;
  return cells.map(({ position, flexibility }, index) => {
    deflection += slope * (position - (cells[index - 1]?.position ?? 0));
    slope -= moments[index] * flexibility;
    return deflection;
  });
}

/** Returns the equivalent moment of inertia of several tapers, by successive approximations of the buckled shape. */
function findEquivalentInertia(segments, length) {
  const cells = listCells(segments, length);
  let shape = cells.map(({ position }) => Math.sin((Math.PI * position) / length));
  let previousShape;
  for (let approximation = 0; approximation < APPROXIMATION_COUNT; approximation += 1) {
    previousShape = shape;
    shape = getDeflections(cells, length, previousShape);
  }
  const integrateShape = (other) => sumBy(cells, ({ flexibility }, index) => flexibility * shape[index] * other[index]);
  return (integrateShape(previousShape) / integrateShape(shape)) * (length / Math.PI) ** 2;
}

export function getInPlaneBucklingLoad(segments, E, steps) {
  const length = segments.at(-1).end - segments[0].start;
  const I =
    segments.length === 1
      ? findEquivalentSection(segments[0].taperedSection, length, steps).momentOfInertia
      : findEquivalentInertia(segments, length);
  steps?.add('equivalentInertia', 'I', {}, I, 'mm⁴', 'DG25 5.3');
  return getEulerLoad(E, I, length, steps);
}

export function getLateralBucklingLoad({ Iy }, { E }, Lb, steps) {
  const Pey = (Math.PI ** 2 * E * Iy) / Lb ** 2;
  steps?.add('lateralBucklingLoad', 'P_ey = pi^2 * E * I_y / L_b^2', { E, I_y: Iy, L_b: Lb }, Pey, 'N', 'DG25 5.3');
  return Pey;
}

/** Returns the load at which the section twists about an axis at the distance `a` from its centroid. */
export function getTorsionalBucklingLoad({ Cw, Iy, J, rx, ry }, { E, G }, Lb, a, steps) {
  const Pez = ((Math.PI ** 2 * E * (Cw + Iy * a ** 2)) / Lb ** 2 + G * J) / (rx ** 2 + ry ** 2 + a ** 2);
  const formula = 'P_ez = (pi^2 * E * (C_w + I_y * a^2) / L_b^2 + G * J) / (r_x^2 + r_y^2 + a^2)';
  const values = steps && { E, C_w: Cw, I_y: Iy, a, L_b: Lb, G, J, r_x: rx, r_y: ry };
  steps?.add('torsionalBucklingLoad', formula, values, Pez, 'N', 'DG25 5.3');
  return Pez;
}
