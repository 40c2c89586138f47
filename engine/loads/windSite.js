// DPT 1311-50, simplified method: the site's velocity pressure. Pressures are in kPa at the 50-year level (W50).
import { z } from 'zod';
import { checkScopeLimit } from '../checks.js';
import { addIssue } from '../validation.js';
import { PROVINCES } from './provinces.js';

/** Cg of the main structure, and Cgi of the internal pressure. */
export const GUST_FACTOR = 2;

export const WIND_GROUPS = {
  1: { speed: 25, typhoonFactor: 1 },
  2: { speed: 27, typhoonFactor: 1 },
  3: { speed: 29, typhoonFactor: 1 },
  '4A': { speed: 25, typhoonFactor: 1.2 },
  '4B': { speed: 25, typhoonFactor: 1.08 },
};

/** Every value of the `province` input: the provinces, then each wind group for a site outside the table. */
export const LOCATIONS = [
  ...PROVINCES,
  ...Object.keys(WIND_GROUPS).map((windGroup) => ({ id: `group-${windGroup}`, windGroup, seismicZone: 0 })),
];

export const IMPORTANCE_FACTORS = { low: 0.8, normal: 1, high: 1.15, veryHigh: 1.15 };
export const INTERNAL_COEFFICIENTS = { sealed: [0, -0.15], normal: [0.3, -0.45], large: [0.7, -0.7] };
export const EXPOSURES = ['A', 'B'];

const SERVICE_IMPORTANCE_FACTOR = 0.75;
const MINIMUM_REFERENCE_HEIGHT = 6;

export const windFields = {
  province: z.enum(LOCATIONS.map((location) => location.id)),
  exposure: z.enum(EXPOSURES),
  importance: z.enum(Object.keys(IMPORTANCE_FACTORS)),
  openings: z.enum(Object.keys(INTERNAL_COEFFICIENTS)),
  includeRegulationWind: z.boolean(),
};

export const defaultWindInputs = {
  province: 'bangkok',
  exposure: 'A',
  importance: 'normal',
  openings: 'large',
  includeRegulationWind: true,
};

export function getLocation(province) {
  return LOCATIONS.find((location) => location.id === province);
}

/** A `superRefine` callback for a schema that includes `windFields`. */
export function refineWindInputs({ province, exposure }, context) {
  if (exposure === 'B' && getLocation(province).windGroup === '1') addIssue(context, 'exposure', 'exposureNotAllowed');
}

export function getExposureFactor(exposure, z, steps) {
  const Ce = exposure === 'A' ? Math.max(0.9, (z / 10) ** 0.2) : Math.max(0.7, 0.7 * (z / 12) ** 0.3);
  const formula = exposure === 'A' ? 'C_e = max(0.9, (h / 10)^0.2)' : 'C_e = max(0.7, 0.7 * (h / 12)^0.3)';
  steps?.add('exposureFactor', formula, { h: z }, Ce, '', 'DPT 2.4');
  return Ce;
}

/**
 * Returns the wind parameters of a site. `pressure` is Iw q Ce for strength; times `serviceFactor` it is the
 * serviceability value. `meanRoofHeight` is in m.
 */
export function getWindSite({ province, exposure, importance }, meanRoofHeight, steps) {
  const { speed, typhoonFactor } = WIND_GROUPS[getLocation(province).windGroup];
  const V = typhoonFactor * speed;
  const q = (0.5 * 1.25 * V ** 2) / 1000;
  const h = Math.max(meanRoofHeight, MINIMUM_REFERENCE_HEIGHT);
  const Iw = IMPORTANCE_FACTORS[importance];
  steps?.add('windSpeed', 'V = T_F * V_50', { T_F: typhoonFactor, V_50: speed }, V, 'm/s', 'DPT 2.3');
  steps?.add('velocityPressure', 'q = 0.5 * ρ * V^2 / 1000', { ρ: 1.25, V }, q, 'kPa', 'DPT 2.3');
  steps?.add('referenceHeight', 'h = max(h_roof, 6)', { h_roof: meanRoofHeight }, h, 'm', 'DPT 2.4');
  const Ce = getExposureFactor(exposure, h, steps);
  const pressure = Iw * q * Ce;
  steps?.add('basePressure', 'p_0 = I_w * q * C_e', { I_w: Iw, q, C_e: Ce }, pressure, 'kPa', 'DPT 2.2');
  return { pressure, exposureFactor: Ce, serviceFactor: SERVICE_IMPORTANCE_FACTOR / (Iw * typhoonFactor ** 2) };
}

/** Returns the lateral pressure of clause 17 of the 2566 regulation, in kPa across both walls. */
export function getRegulationPressure({ exposure, importance }, height, steps) {
  const [lowest, middle, highest] = exposure === 'A' ? [0.98, 1.18, 1.57] : [0.59, 0.78, 1.18];
  let tabulated = highest;
  if (height <= 10) tabulated = lowest;
  else if (height <= 20) tabulated = middle;
  const k = Math.max(1, IMPORTANCE_FACTORS[importance]);
  steps?.add('regulationPressure', 'p_17 = k * p', { k, p: tabulated }, k * tabulated, 'kPa', 'MR 17');
  return k * tabulated;
}

/** Returns a failed check when the building is outside the range of the simplified method, else an empty list. */
export function checkWindMethodRange({ span, buildingLength, meanRoofHeight }) {
  return checkScopeLimit({
    checkName: 'windMethodRange',
    clause: 'DPT 2.1',
    demand: meanRoofHeight,
    capacity: Math.min(80, 3 * Math.min(span, buildingLength)),
    unit: 'm',
  });
}
