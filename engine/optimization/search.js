// A local search over the variables that a calculator describes (docs/auto-size.md). Every function is a generator
// that yields after each unit of work, and returns a better design or null.
import { findMaximumBy } from '../utils/numbers.js';
import { applyCandidates, findCriticalWindCases, isBetter } from './evaluation.js';
import { rankCombinations } from './moveCombination.js';
import { resizeByEstimates } from './resizing.js';

// Forces shift when a section changes. A candidate whose estimate at the present forces exceeds its limit by more than
// this factor is taken to fail without a new analysis.
const ESTIMATE_MARGIN = 1.25;

// A candidate that deflects this much more than its limit rules out the lighter candidates that are no stiffer.
const DEFLECTION_MARGIN = 1.1;

const HEAVIER_NEIGHBOR_COUNT = 4;
const VERIFIED_COMBINATION_COUNT = 4;

function* findFirstBetter({ evaluate }, incumbent, inputsList, windCaseIds) {
  for (const inputs of inputsList) {
    const mayBeBetter = !windCaseIds || isBetter(evaluate(inputs, windCaseIds), incumbent);
    if (mayBeBetter && isBetter(evaluate(inputs), incumbent)) return evaluate(inputs);
    yield;
  }
  return null;
}

/** `designs` are whole inputs in order of mass. Returns the first that passes, or else the closest. */
export function* searchDesignList({ evaluate, getMass }, incumbent, designs) {
  let best = incumbent;
  for (const inputs of designs) {
    if (best.violation === 0 && getMass(inputs) >= best.mass) break;
    const design = evaluate(inputs);
    if (isBetter(design, best)) best = design;
    yield;
  }
  return best;
}

function isPlausible({ estimateRatio }, candidate, targetRatio) {
  const limit = ESTIMATE_MARGIN * targetRatio;
  return !estimateRatio || estimateRatio(candidate, limit) <= limit;
}

function* measureLighterMoves({ targetRatio, listFitRatios }, { inputs }, variable, measureMove) {
  const doesCandidateFit = (candidate) =>
    Object.values(listFitRatios(applyCandidates(inputs, [candidate]))).every((ratio) => ratio <= 1);
  const moves = [];
  const tooFlexible = [];
  for (const candidate of variable.lighter) {
    yield;
    const isRuledOut = tooFlexible.some((other) =>
      candidate.inertias.every((inertia, axis) => inertia <= other.inertias[axis]),
    );
    if (isRuledOut || !isPlausible(variable, candidate, targetRatio)) continue;
    // Resizing has already weighed the sections that fit only if another group changes too.
    if (variable.estimateRatio && !doesCandidateFit(candidate)) continue;
    const move = measureMove(candidate);
    const deflectsTooMuch = move.design.result.checks.some(
      ({ unit, ratio }) => unit === 'mm' && ratio > DEFLECTION_MARGIN * targetRatio,
    );
    if (candidate.inertias && deflectsTooMuch) tooFlexible.push(candidate);
    moves.push(move);
  }
  return moves;
}

/** Measures the nearest heavier candidates, then the stiffest one in each range of doubling distance. */
function* measureHeavierMoves({ targetRatio }, variable, measureMove) {
  const { heavier } = variable;
  const moves = [];
  for (let start = 0, end = 1; start < heavier.length; start = end) {
    end = moves.length < HEAVIER_NEIGHBOR_COUNT ? start + 1 : 2 * start;
    const candidate = findMaximumBy(heavier.slice(start, end), ({ inertias }) => inertias?.[0] ?? 0);
    if (isPlausible(variable, candidate, targetRatio)) moves.push(measureMove(candidate));
    yield;
  }
  return moves;
}

/** A lighter move that passes in its own group and fails elsewhere may pass if another group becomes heavier. */
function hasTradeOff(variable, moves) {
  return (
    !variable.estimateRatio ||
    moves.some(({ design }) => design.violation > 0 && design.groupRatios.get(variable.groupId) <= 1)
  );
}

/** Measures single changes under the critical wind cases, then tries their best combinations and each on its own. */
function* improveByMoves(problem, incumbent, variables, windCaseIds) {
  const measureMove = (candidate) => ({
    candidate,
    design: problem.evaluate(applyCandidates(incumbent.inputs, [candidate]), windCaseIds),
  });
  const isFailing = incumbent.violation > 0;
  const movesByVariable = [];
  for (const variable of variables) {
    movesByVariable.push(
      isFailing && variable.estimateRatio ? [] : yield* measureLighterMoves(problem, incumbent, variable, measureMove),
    );
  }
  if (isFailing || variables.some((variable, index) => hasTradeOff(variable, movesByVariable[index]))) {
    for (const [index, variable] of variables.entries()) {
      movesByVariable[index].push(...(yield* measureHeavierMoves(problem, variable, measureMove)));
    }
  }
  const combinations = rankCombinations(problem.evaluate(incumbent.inputs, windCaseIds), movesByVariable)
    .slice(0, VERIFIED_COMBINATION_COUNT)
    .map((candidates) => applyCandidates(incumbent.inputs, candidates));
  const singles = movesByVariable
    .flat()
    .map((move) => move.design)
    .sort((first, second) => first.violation - second.violation || first.mass - second.mass);
  return yield* findFirstBetter(
    problem,
    incumbent,
    [...combinations, ...singles.map((design) => design.inputs)],
    windCaseIds,
  );
}

/** Returns a better design near `incumbent`, or null at a local optimum. The outcome depends on `incumbent` alone. */
export function* improveDesign(problem, incumbent) {
  const windCaseIds = findCriticalWindCases(incumbent);
  const variables = problem.listVariables(incumbent.inputs, windCaseIds);
  if (variables.length === 0) return null;
  const resized = yield* resizeByEstimates(problem, incumbent.inputs, variables);
  return (
    (yield* findFirstBetter(problem, incumbent, [resized])) ??
    (yield* improveByMoves(problem, incumbent, variables, windCaseIds))
  );
}
