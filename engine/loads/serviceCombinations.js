import { expandCombinations } from './combinations.js';

/**
 * Returns the combinations behind each roof deflection limit, keyed as in DEFLECTION_LIMITS. The wind combinations
 * scale the strength-level cases of `wind` to serviceability and leave out the regulation's tabulated pressure.
 */
export function createServiceCombinations(wind) {
  return {
    live: [{ id: 'L', terms: [{ loadCase: 'live', factor: 1 }] }],
    total: expandCombinations([{ D: 1, L: 1 }], []),
    wind: wind.cases
      .filter((windCase) => windCase.zone !== 'regulation')
      .map(({ id }) => ({
        id: `${wind.site.serviceFactor.toFixed(2)}${id}`,
        terms: [{ loadCase: id, factor: wind.site.serviceFactor }],
      })),
  };
}
