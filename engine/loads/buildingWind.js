// Wind cases on a whole building, across and along the ridge, with enclosed or open sides. Each case acts uniformly
// over the building's length. Z runs along the ridge from the front gable.
import { ALONG_RIDGE_COEFFICIENTS, listFreeRoofCoefficients } from './freeRoofWind.js';
import { createWindCases } from './windCases.js';
import { GUST_FACTOR } from './windSite.js';

/** The drag coefficient of the members of an open frame. It holds no gust factor. */
export const MEMBER_DRAG_COEFFICIENT = 2;

/** The friction coefficient of a ribbed surface (AS/NZS 1170.2 D3.2), which acts on both faces of an open roof. */
const ROOF_FRICTION_COEFFICIENT = 0.04;

// CpCg on the windward and leeward gable walls: figure B.1 load case 2, and the plain Cp of a tall building.
const GABLE_WALL_COEFFICIENTS = {
  interior: [0.75, -0.55],
  end: [1.15, -0.8],
  tall: [0.8 * GUST_FACTOR, -0.5 * GUST_FACTOR],
};

// Figure B.1 omits the walls that are parallel to wind across the ridge, so they take the value of its load case 2.
const PARALLEL_WALL_COEFFICIENT = -0.9;

const GABLE_ENDS = ['front', 'back'];

function orientAlongRidge(windCase, windwardPressure, leewardPressure) {
  return GABLE_ENDS.map((source) => ({
    ...windCase,
    direction: 'along',
    source,
    frontWall: source === 'front' ? windwardPressure : leewardPressure,
    backWall: source === 'front' ? leewardPressure : windwardPressure,
  }));
}

/** Adds the gable wall pressures to a case of `createWindCases`, and returns it for each direction that it covers. */
function addGableWalls(windCase, basePressure) {
  const { direction, zone, side, leftWall, rightWall } = windCase;
  if (direction === 'along') {
    return orientAlongRidge(windCase, ...GABLE_WALL_COEFFICIENTS[zone].map((CpCg) => CpCg * basePressure));
  }
  const gablePressure = zone === 'regulation' ? 0 : PARALLEL_WALL_COEFFICIENT * basePressure;
  const acrossCase = { ...windCase, source: side, frontWall: gablePressure, backWall: gablePressure };
  if (zone !== 'regulation' || side === 'right') return [acrossCase];
  return [acrossCase, ...orientAlongRidge({ ...windCase, leftWall: 0, rightWall: 0 }, leftWall, rightWall)];
}

function listFreeRoofCases(building, basePressure) {
  const createCase = (direction, source, leftCoefficient, rightCoefficient) => ({
    direction,
    source,
    zone: 'freeRoof',
    leftRoof: basePressure * GUST_FACTOR * leftCoefficient,
    rightRoof: basePressure * GUST_FACTOR * rightCoefficient,
    roofBoundary: building.span / 2,
  });
  return [
    ...listFreeRoofCoefficients(building, 'left').map((CN) => createCase('across', 'left', CN.windward, CN.leeward)),
    ...listFreeRoofCoefficients(building, 'right').map((CN) => createCase('across', 'right', CN.leeward, CN.windward)),
    ...GABLE_ENDS.flatMap((source) => ALONG_RIDGE_COEFFICIENTS.map((CN) => createCase('along', source, CN, CN))),
  ];
}

/** Of the cases from one direction that load the whole roof uniformly, only the two extremes can govern. */
function removeBoundedCases(cases) {
  const isUniform = (windCase) => windCase.leftRoof === windCase.rightRoof;
  const extremes = new Set();
  for (const source of ['left', 'right', ...GABLE_ENDS]) {
    const uniformCases = cases
      .filter((windCase) => windCase.source === source && isUniform(windCase))
      .sort((first, second) => first.leftRoof - second.leftRoof);
    extremes.add(uniformCases[0]).add(uniformCases.at(-1));
  }
  return cases.filter((windCase) => !isUniform(windCase) || extremes.has(windCase));
}

/** Envelopes the roof pressures of a building with large openings with those of a free roof, and removes the walls. */
function listOpenCases(enclosedCases, building, basePressure) {
  const roofCases = enclosedCases.map(({ direction, source, zone, leftRoof, rightRoof, roofBoundary, internal }) => ({
    direction,
    source,
    zone,
    leftRoof: leftRoof - internal,
    rightRoof: rightRoof - internal,
    roofBoundary,
  }));
  const noWalls = { internal: 0, leftWall: 0, rightWall: 0, frontWall: 0, backWall: 0 };
  return removeBoundedCases([...roofCases, ...listFreeRoofCases(building, basePressure)]).map((windCase) => ({
    ...windCase,
    ...noWalls,
  }));
}

function getOpenFramePressures(p0, steps) {
  const dragPressure = p0 * GUST_FACTOR * MEMBER_DRAG_COEFFICIENT;
  const frictionPressure = 2 * p0 * GUST_FACTOR * ROOF_FRICTION_COEFFICIENT;
  if (steps) {
    const values = { p_0: p0, C_g: GUST_FACTOR, C_f: MEMBER_DRAG_COEFFICIENT, C_fr: ROOF_FRICTION_COEFFICIENT };
    steps.add('dragPressure', 'p_d = p_0 * C_g * C_f', values, dragPressure, 'kPa', 'DPT 2.2');
    steps.add('frictionPressure', 'p_fr = 2 * p_0 * C_g * C_fr', values, frictionPressure, 'kPa', 'DPT 2.2');
  }
  return { dragPressure, frictionPressure };
}

/**
 * Returns `{ site, cases, dragPressure, frictionPressure }`. A case has the fields of `createWindCases`, the external
 * pressures `frontWall` and `backWall`, and the `source` of the wind: left, right, front or back. `dragPressure` acts on
 * the members of an open frame and `frictionPressure` along its roof. Both are in kPa, and 0 for an enclosed building.
 */
export function createBuildingWindCases(inputs, building, steps) {
  const { isOpen } = building;
  const windInputs = isOpen ? { ...inputs, openings: 'large', includeRegulationWind: false } : inputs;
  const { site, cases: frameCases } = createWindCases(windInputs, building, steps);
  const enclosedCases = frameCases.flatMap((windCase) => addGableWalls(windCase, site.pressure));
  const cases = isOpen ? listOpenCases(enclosedCases, building, site.pressure) : enclosedCases;
  return {
    site,
    ...(isOpen ? getOpenFramePressures(site.pressure, steps) : { dragPressure: 0, frictionPressure: 0 }),
    cases: cases.map((windCase, index) => ({ ...windCase, id: `W${index + 1}` })),
  };
}
