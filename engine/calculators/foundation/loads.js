// Load cases and combinations of one footing, in kN and m.
import {
  createStrengthCombinations,
  expandCombinations,
  isLivePattern,
  LIVE_SYMBOLS,
} from '../../loads/combinations.js';
import { MM_PER_M } from '../../utils/numbers.js';
import { LOAD_COMPONENTS } from './inputs.js';
import { CONCRETE_UNIT_WEIGHT } from './materials.js';

export const GRAVITY_SYMBOLS = { dead: 'D', superimposedDead: 'SDL', ...LIVE_SYMBOLS };

// Clause 6 of the 2566 regulation, and dead load alone, since live load steadies a footing.
export const SERVICE_FACTORS = [{ D: 1 }, { D: 1, L: 1 }, { D: 1, L: 0.75, W: 0.75 }, { D: 0.6, W: 1 }];

// A typed wind load acts in both senses. Each row is a case id, the sign of the axial load and that of the rest.
const WIND_SENSES = [
  ['Wa', 1, 1],
  ['Wb', 1, -1],
  ['Wc', -1, 1],
  ['Wd', -1, -1],
];

function listLiveCases(cases) {
  return ['live', ...[...cases.keys()].filter(isLivePattern)];
}

function listTypedWindCases([axial, ...lateral]) {
  const hasLateral = lateral.some((value) => value !== 0);
  if (axial === 0 && !hasLateral) return [];
  return WIND_SENSES.filter(([, axialSign, sign]) => (axial !== 0 || axialSign > 0) && (hasLateral || sign > 0)).map(
    ([id, axialSign, sign]) => [id, [axialSign * axial, ...lateral.map((value) => sign * value)]],
  );
}

/**
 * Maps each load case id to its unfactored LOAD_COMPONENTS: the imported loads plus the typed ones. The typed live load
 * acts in full with every imported pattern.
 */
export function getLoadCases({ loads, loadSetIndex }, link) {
  const toComponents = (load) => LOAD_COMPONENTS.map((name) => load[name] ?? 0);
  const cases = new Map(link?.loadSets[loadSetIndex]?.map((values, index) => [link.loadCases[index], values]));
  for (const id of ['dead', ...listLiveCases(cases)]) {
    const imported = cases.get(id);
    cases.set(
      id,
      toComponents(id === 'dead' ? loads.dead : loads.live).map((value, index) => value + (imported?.[index] ?? 0)),
    );
  }
  for (const [id, values] of listTypedWindCases(toComponents(loads.wind))) cases.set(id, values);
  return cases;
}

function combineCases({ id, terms }, cases) {
  const load = { id, deadFactor: terms[0].factor, axial: 0, uplift: 0, shearX: 0, shearY: 0, momentX: 0, momentY: 0 };
  for (const { loadCase, factor } of terms) {
    const values = cases.get(loadCase);
    if (!values) continue;
    load.axial += factor * values[0];
    if (values[0] < 0) load.uplift -= factor * values[0];
    load.shearX += factor * values[1];
    load.shearY += factor * values[2];
    load.momentX += factor * values[3];
    load.momentY += factor * values[4];
  }
  return load;
}

/** Returns a function from a footing to its `{ service, strength }` loads at ground level. */
export function createLoadCombiner({ link, combinationSet }) {
  const combinationsByCases = new Map();
  return (footing) => {
    const cases = getLoadCases(footing, link);
    const key = [...cases.keys()].join();
    if (!combinationsByCases.has(key)) {
      const windCaseIds = [...cases.keys()].filter((id) => !(id in GRAVITY_SYMBOLS));
      const liveCases = listLiveCases(cases);
      combinationsByCases.set(key, {
        service: expandCombinations(SERVICE_FACTORS, windCaseIds, liveCases, liveCases),
        strength: createStrengthCombinations(combinationSet, windCaseIds, liveCases, liveCases),
      });
    }
    const { service, strength } = combinationsByCases.get(key);
    return {
      service: service.map((combination) => combineCases(combination, cases)),
      strength: strength.map((combination) => combineCases(combination, cases)),
    };
  };
}

/** Returns the weight of a footing and the fill above it, in kPa. */
export function getOverburden({ thickness, baseDepth, soilUnitWeight, concreteUnitWeight = CONCRETE_UNIT_WEIGHT }) {
  return concreteUnitWeight * thickness + soilUnitWeight * (baseDepth - thickness);
}

/** Returns the vertical profile in m, kN and kPa. A footing thicker than `depth` has its top at ground level. */
export function getProfile({ depth, soilUnitWeight }, column, thicknessInMm) {
  const thickness = thicknessInMm / MM_PER_M;
  const baseDepth = Math.max(depth, thickness);
  const pedestalVolume = (column.x * column.y * (baseDepth - thickness)) / MM_PER_M ** 2;
  return {
    thickness,
    baseDepth,
    overburden: getOverburden({ thickness, baseDepth, soilUnitWeight }),
    // The overburden counts the pedestal as fill, so this is the remainder of its weight.
    pedestalWeight: (CONCRETE_UNIT_WEIGHT - soilUnitWeight) * pedestalVolume,
  };
}

/** Transfers a ground-level load to the top of the footing (`columnMoment`) and to its underside (`moment`). */
export function transferLoad(load, { thickness, baseDepth, overburden, pedestalWeight }) {
  const { deadFactor, shearX, shearY, momentX, momentY } = load;
  const pedestalHeight = baseDepth - thickness;
  return {
    id: load.id,
    deadFactor,
    columnLoad: load.axial + deadFactor * pedestalWeight,
    uplift: load.uplift,
    overburden: deadFactor * overburden,
    shear: Math.sqrt(shearX * shearX + shearY * shearY),
    columnMomentX: momentX + shearX * pedestalHeight,
    columnMomentY: momentY + shearY * pedestalHeight,
    momentX: momentX + shearX * baseDepth,
    momentY: momentY + shearY * baseDepth,
  };
}

/** Returns the vertical force under a footing of plan `size` in m, with the footing and fill included. */
export function getBaseForce(load, size, steps) {
  const force = load.columnLoad + load.overburden * size.x * size.y;
  if (steps) {
    const values = { P: load.columnLoad, w: load.overburden, L_x: size.x, L_y: size.y };
    steps.add('columnLoad', 'P', {}, load.columnLoad, 'kN', 'MR 6');
    steps.add('overburden', 'w', {}, load.overburden, 'kPa', 'MR 6');
    steps.add('baseForce', 'N = P + w * L_x * L_y', values, force, 'kN', 'MR 6');
  }
  return force;
}
