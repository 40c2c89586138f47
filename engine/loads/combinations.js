// Load combinations. W is a wind case at the 50-year level, so the 1.0W of AISC and ACI appears as 1.6W.

export const COMBINATION_SETS = ['envelope', 'aisc'];

// A combination with D below 1 has dead load as a resistance, so it omits the superimposed dead load.
export const AISC_FACTORS = [
  { D: 1.4 },
  { D: 1.2, L: 1.6 },
  { D: 1.2, L: 1.6, W: 0.8 },
  { D: 1.2, L: 1, W: 1.6 },
  { D: 0.9, W: 1.6 },
];

// Clause 7 of the 2566 regulation. Its 0.9D + 1.6W is already in AISC_FACTORS.
export const THAI_FACTORS = [
  { D: 1.4, L: 1.7 },
  { D: 1.05, L: 1.275, W: 1.6 },
];

export const LIVE_SYMBOLS = {
  live: 'L',
  liveLeft: 'L(left)',
  liveRight: 'L(right)',
  liveOdd: 'L(odd)',
  liveEven: 'L(even)',
  liveAtA: 'L(A)',
  liveAtB: 'L(B)',
  liveAtC: 'L(C)',
  liveAtD: 'L(D)',
  liveAtE: 'L(E)',
  liveAtRidge: 'L(ridge)',
};

/** Live load on the whole span and on each half of it. */
export const HALF_SPAN_LIVE_CASES = ['live', 'liveLeft', 'liveRight'];

/** Returns whether `loadCase` is live load on only a part of the structure. */
export function isLivePattern(loadCase) {
  return loadCase !== 'live' && loadCase in LIVE_SYMBOLS;
}

/** Returns the result fields `reactions` and `patternedReactions` from the reactions of every load case. */
export function partitionReactions(allReactions) {
  return {
    reactions: allReactions.filter(({ loadCase }) => !isLivePattern(loadCase)),
    patternedReactions: allReactions.filter(({ loadCase }) => isLivePattern(loadCase)),
  };
}

function formatCombination({ D, L, W }, liveSymbol, windSymbol) {
  const terms = [
    [D, 'D'],
    [L, liveSymbol],
    [W, windSymbol],
  ];
  return terms
    .filter(([factor]) => factor)
    .map(([factor, symbol]) => (factor === 1 ? symbol : `${factor}${symbol}`))
    .join(' + ');
}

function createCombination(factors, liveCase, windCase) {
  const terms = [{ loadCase: 'dead', factor: factors.D }];
  if (factors.D >= 1) terms.push({ loadCase: 'superimposedDead', factor: factors.D });
  if (factors.L) terms.push({ loadCase: liveCase, factor: factors.L });
  if (factors.W) terms.push({ loadCase: windCase, factor: factors.W });
  return { id: formatCombination(factors, LIVE_SYMBOLS[liveCase], windCase), terms };
}

/** Expands rows of `{ D, L, W }` factors over `liveCases` or, in rows with wind, `liveCasesWithWind` and `windCaseIds`. */
export function expandCombinations(factorRows, windCaseIds, liveCases = ['live'], liveCasesWithWind = ['live']) {
  return factorRows.flatMap((factors) => {
    if (!factors.W) return (factors.L ? liveCases : ['live']).map((liveCase) => createCombination(factors, liveCase));
    return (factors.L ? liveCasesWithWind : ['live']).flatMap((liveCase) =>
      windCaseIds.map((windCase) => createCombination(factors, liveCase, windCase)),
    );
  });
}

function getStrengthFactors(combinationSet) {
  return combinationSet === 'aisc' ? AISC_FACTORS : [...AISC_FACTORS, ...THAI_FACTORS];
}

/** Returns the strength combinations as `{ id, terms: [{ loadCase, factor }] }`. An id reads `0.9D + 1.6W3`. */
export function createStrengthCombinations(combinationSet, windCaseIds, liveCases, liveCasesWithWind) {
  return expandCombinations(getStrengthFactors(combinationSet), windCaseIds, liveCases, liveCasesWithWind);
}

/** Returns each strength combination once, with W standing for every wind case, and the clause that requires it. */
export function describeStrengthCombinations(combinationSet) {
  return getStrengthFactors(combinationSet).map((factors) => ({
    formula: formatCombination(factors, 'L', 'W'),
    clause: THAI_FACTORS.includes(factors) ? 'MR 7' : 'AISC B3',
  }));
}
