// Combines changes that were measured one at a time. The effects of a combination on each ratio are predicted by
// multiplying the single effects, so a prediction only chooses what to calculate next; it never passes a design.

const BEAM_WIDTH = 24;

// A ratio that stays below this in every measured design cannot govern a combination.
const RELEVANT_RATIO = 0.8;

// The fraction of the mass that one unit of predicted excess is worth while combinations are incomplete.
const EXCESS_WEIGHTS = { passing: 0.35, failing: 5 };

/** A design lacks the row of a check that stopped applying; its member's ratio stands in for it. */
function getLogRatio({ ratios }, key) {
  return Math.log(ratios.get(key) ?? ratios.get(key.split('|')[0]) ?? 1);
}

function listRelevantKeys(designs) {
  const keys = new Set();
  for (const { ratios } of designs) {
    for (const [key, ratio] of ratios) if (ratio > RELEVANT_RATIO && key.includes('|')) keys.add(key);
  }
  return [...keys];
}

function extendCombination(combination, move) {
  const logRatios = combination.logRatios.slice();
  let squaredExcess = 0;
  for (let index = 0; index < logRatios.length; index += 1) {
    logRatios[index] += move.effects[index];
    if (logRatios[index] > 0) squaredExcess += logRatios[index] ** 2;
  }
  return {
    candidates: [...combination.candidates, move.candidate],
    massChange: combination.massChange + move.massChange,
    excess: Math.sqrt(squaredExcess),
    logRatios,
  };
}

/**
 * `movesByVariable` lists each variable's `{ candidate, design }`, measured against `base`. Returns lists of
 * candidates, at most one for each variable, best prediction first. Under a passing base they are all lighter.
 */
export function rankCombinations(base, movesByVariable) {
  const keys = listRelevantKeys([base, ...movesByVariable.flat().map((move) => move.design)]);
  const baseLogRatios = keys.map((key) => getLogRatio(base, key));
  const isPassing = base.violation === 0;
  const weight = EXCESS_WEIGHTS[isPassing ? 'passing' : 'failing'];
  const getScore = ({ massChange, excess }) => massChange / base.mass + weight * excess;

  const emptyCombination = { candidates: [], massChange: 0, excess: 0, logRatios: baseLogRatios };
  const combinations = [];
  let beam = [];
  for (const moves of movesByVariable) {
    const extended = moves.flatMap(({ candidate, design }) => {
      const effects = keys.map((key, index) => getLogRatio(design, key) - baseLogRatios[index]);
      const move = { candidate, effects, massChange: design.mass - base.mass };
      return [emptyCombination, ...beam].map((combination) => extendCombination(combination, move));
    });
    combinations.push(...extended);
    beam = [...beam, ...extended].sort((first, second) => getScore(first) - getScore(second)).slice(0, BEAM_WIDTH);
  }
  return combinations
    .filter(({ excess, massChange }) => !isPassing || (excess === 0 && massChange < 0))
    .sort((first, second) => first.excess - second.excess || first.massChange - second.massChange)
    .map((combination) => combination.candidates);
}
