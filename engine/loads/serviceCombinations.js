import { expandCombinations, LIVE_SYMBOLS } from './combinations.js';

/**
 * Returns the combinations behind each roof deflection limit, keyed as in DEFLECTION_LIMITS. The wind combinations
 * scale the strength-level cases of `wind` to serviceability and leave out the regulation's tabulated pressure. A
 * continuous member deflects most with only some spans loaded, so it passes its patterns as `liveCases`.
 */
export function createServiceCombinations(wind, liveCases = ['live']) {
  return {
    live: liveCases.map((loadCase) => ({ id: LIVE_SYMBOLS[loadCase], terms: [{ loadCase, factor: 1 }] })),
    total: expandCombinations([{ D: 1, L: 1 }], [], liveCases),
    wind: wind.cases
      .filter((windCase) => windCase.zone !== 'regulation')
      .map(({ id }) => ({
        id: `${wind.site.serviceFactor.toFixed(2)}${id}`,
        terms: [{ loadCase: id, factor: wind.site.serviceFactor }],
      })),
  };
}
