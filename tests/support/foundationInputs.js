import { calculateProject, getDefaultInputs } from '@saoek/engine';
import { createFooting } from '@saoek/engine/calculators/foundation/inputs.js';

/** Returns inputs with one footing on 150 kPa net soil. `footing` and `overrides` replace the defaults. */
export function createSingleFootingInputs({ loads, ...footing } = {}, overrides = {}) {
  const base = createFooting({ xIndex: 0, yIndex: 0 });
  return {
    ...getDefaultInputs('foundation'),
    hasSoilReport: true,
    soilCapacity: 150,
    footings: [{ ...base, ...footing, loads: loads ? { dead: {}, live: {}, wind: {}, ...loads } : base.loads }],
    ...overrides,
  };
}

export function calculateSingleFooting(footing, overrides) {
  return calculateProject('foundation', createSingleFootingInputs(footing, overrides));
}

export function findCheck(result, checkName) {
  return result.checks.find((check) => check.checkName === checkName);
}
