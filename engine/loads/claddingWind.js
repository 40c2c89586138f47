// DPT 1311-50 wind pressures on purlins. A positive coefficient or pressure acts towards the top surface.
import { ALONG_RIDGE_COEFFICIENTS, listFreeRoofCoefficients } from './freeRoofWind.js';
import { GUST_FACTOR, INTERNAL_COEFFICIENTS } from './windSite.js';

const TRIBUTARY_AREAS = [1, 2, 5, 10];

// CpCg at each of TRIBUTARY_AREAS, from table C-5. `overhang` holds the net coefficients of the Canadian figures on
// which the standard is based, below and from 10 m².
const ROOF_ROWS = [
  {
    maximumPitch: 7,
    positive: [0.5, 0.46, 0.35, 0.3],
    interior: [-1.85, -1.72, -1.58, -1.5],
    edge: [-2.5, -2.5, -2.5, -2],
    corner: [-5.4, -4.3, -3.05, -2],
    overhang: { edge: [-3.2, -3], corner: [-5.4, -3] },
  },
  {
    maximumPitch: 27,
    positive: [0.8, 0.75, 0.6, 0.5],
    interior: [-2.5, -2.35, -2.2, -2.1],
    edge: [-4.15, -3.75, -3.1, -2.65],
    corner: [-5, -4.75, -4.35, -4],
    overhang: { edge: [-4.1, -4.1], corner: [-7, -4.7] },
  },
  {
    maximumPitch: 45,
    positive: [1.6, 1.55, 1.5, 1.45],
    interior: [-1.8, -1.75, -1.65, -1.55],
    edge: [-2.1, -2, -1.95, -1.9],
    corner: [-2.1, -2, -1.95, -1.9],
    overhang: { edge: [-3.85, -3.3], corner: [-3.85, -3.3] },
  },
];

// CpCg of a wall at the smallest tributary area, which bounds the steepest roof row.
const WALL_COEFFICIENTS = { positive: 1.75, interior: -1.8, edge: -2.1, corner: -2.1 };

export const MAXIMUM_TABULATED_PITCH = ROOF_ROWS.at(-1).maximumPitch;

const CLADDING_GUST_FACTOR = 2.5;

const STEP_NAMES = {
  positive: 'claddingPressure',
  interior: 'interiorSuction',
  edge: 'edgeSuction',
  corner: 'cornerSuction',
};

/** Returns the width z in m of the edge strips. */
export function getEdgeZoneWidth({ span, buildingLength, meanRoofHeight: H }, steps) {
  const Ds = Math.min(span, buildingLength);
  const z = Math.max(Math.min(0.1 * Ds, 0.4 * H), 0.04 * Ds, 1);
  const formula = 'z = max(min(0.1 * D_s, 0.4 * H), 0.04 * D_s, 1)';
  steps?.add('edgeZoneWidth', formula, { D_s: Ds, H }, z, 'm', 'DPT C-5');
  return z;
}

/** Lists the net coefficients, besides the tabulated roof value, that `zone` must envelope, keyed by their symbols. */
function getOtherCoefficients(roof, row, zone) {
  const coefficients = {};
  if (roof.hasOverhang && zone in row.overhang) coefficients.C_o = row.overhang[zone][roof.tributaryArea < 10 ? 0 : 1];
  if (roof.isOpen) {
    const halves = ['left', 'right'].flatMap((side) => listFreeRoofCoefficients(roof, side)).flatMap(Object.values);
    const selectExtreme = zone === 'positive' ? Math.max : Math.min;
    coefficients.C_N = selectExtreme(...halves, ...ALONG_RIDGE_COEFFICIENTS);
  }
  return coefficients;
}

function getZonePressure(roof, basePressure, zone, steps) {
  const row = ROOF_ROWS.find(({ maximumPitch }) => roof.pitch <= maximumPitch) ?? ROOF_ROWS.at(-1);
  // Between tabulated areas the smaller one applies.
  const areaIndex = Math.max(0, TRIBUTARY_AREAS.filter((area) => area <= roof.tributaryArea).length - 1);
  const CpCg = roof.pitch > MAXIMUM_TABULATED_PITCH ? WALL_COEFFICIENTS[zone] : row[zone][areaIndex];
  const isPositive = zone === 'positive';
  const Cpi = INTERNAL_COEFFICIENTS[roof.isOpen ? 'large' : roof.openings][isPositive ? 1 : 0];
  const others = getOtherCoefficients(roof, row, zone);
  const coefficients = [CpCg - GUST_FACTOR * Cpi];
  if (others.C_o) coefficients.push(others.C_o);
  if (others.C_N) coefficients.push(CLADDING_GUST_FACTOR * others.C_N);
  const pressure = basePressure * (isPositive ? Math.max(...coefficients) : Math.min(...coefficients));
  if (steps) {
    const terms = ['CpCg - C_gi * C_pi', others.C_o && 'C_o', others.C_N && 'C_g * C_N'].filter(Boolean);
    const envelope = terms.length > 1 ? (isPositive ? 'max' : 'min') : '';
    const values = {
      p_0: basePressure,
      CpCg,
      C_gi: GUST_FACTOR,
      C_pi: Cpi,
      C_g: CLADDING_GUST_FACTOR,
      ...others,
    };
    steps.add(STEP_NAMES[zone], `p = p_0 * ${envelope}(${terms.join(', ')})`, values, pressure, 'kPa', 'DPT C-5');
  }
  return pressure;
}

/**
 * Returns the net pressures in kPa at the W50 level: `positive` on any zone, and the suction on the `interior`, `edge`
 * and `corner` zones. `roof` is `{ pitch, isGable, tributaryArea, openings, isOpen, hasOverhang }`, and `basePressure`
 * is Iw q Ce.
 */
export function getCladdingPressures(roof, basePressure, steps) {
  return Object.fromEntries(
    Object.keys(STEP_NAMES).map((zone) => [zone, getZonePressure(roof, basePressure, zone, steps)]),
  );
}
