// A design is `{ inputs, mass, result, ratios, groupRatios, violation }`. Its ratios are divided by their limits, so a
// design meets every limit when `violation` is 0.
import { findGoverningChecks } from '../checks.js';
import { ROUND_OFF_TOLERANCE, sumBy } from '../utils/numbers.js';

// A check below this fraction of its group's ratio is unlikely to govern after one change.
const CRITICAL_FRACTION = 0.7;

/** The fit ratio of a limit that does not apply. Ratios are compared by their logarithms, so it cannot be 0. */
export const SLACK_RATIO = 0.5;

function setPath(node, [key, ...rest], value) {
  const copy = Array.isArray(node) ? [...node] : { ...node };
  copy[key] = rest.length > 0 ? setPath(node[key], rest, value) : value;
  return copy;
}

/** Returns `inputs` with each candidate's `changes`, which map dotted paths to values. */
export function applyCandidates(inputs, candidates) {
  return candidates
    .flatMap((candidate) => Object.entries(candidate.changes))
    .reduce((changed, [path, value]) => setPath(changed, path.split('.'), value), inputs);
}

function raiseEntry(map, key, value) {
  if (!(map.get(key) >= value)) map.set(key, value);
}

/**
 * Returns `evaluate(inputs, windCaseIds?)`, which caches its designs. With `windCaseIds` only those wind cases are
 * checked: a design that fails them fails in full, and one that passes still needs a full evaluation.
 */
export function createEvaluator(calculator, { getMass, listFitRatios }, targetRatio) {
  const cache = new Map();
  function evaluateUncached(inputs, windCaseIds) {
    const result = calculator.calculate(inputs, windCaseIds);
    const ratios = new Map();
    const groupRatios = new Map();
    for (const { memberId, groupId, checkName, ratio } of result.checks) {
      raiseEntry(ratios, `${memberId}|${checkName}`, ratio / targetRatio);
      raiseEntry(ratios, memberId, ratio / targetRatio);
      raiseEntry(groupRatios, groupId, ratio / targetRatio);
    }
    for (const [name, ratio] of Object.entries(listFitRatios(inputs))) {
      ratios.set(`fit|${name}`, ratio);
      groupRatios.set(`fit|${name}`, ratio);
    }
    const violation = sumBy([...groupRatios.values()], (ratio) => Math.max(0, Math.log(ratio)));
    return { inputs, mass: getMass(inputs), result, ratios, groupRatios, violation };
  }
  return function evaluate(inputs, windCaseIds) {
    const key = JSON.stringify([inputs, windCaseIds]);
    if (!cache.has(key)) cache.set(key, evaluateUncached(inputs, windCaseIds));
    return cache.get(key);
  };
}

/** Prefers the smaller violation, and then the smaller mass. */
export function isBetter(design, incumbent) {
  if (design.violation > incumbent.violation) return false;
  const isCloser = design.violation === 0 ? incumbent.violation > 0 : design.violation < incumbent.violation - 1e-3;
  return isCloser || design.mass < incumbent.mass - ROUND_OFF_TOLERANCE;
}

function getWindCaseId({ combination }) {
  return combination?.match(/W\d+/)?.[0];
}

/** Returns the wind cases that govern the critical checks of each group. */
export function findCriticalWindCases({ result: { checks } }) {
  const critical = [...findGoverningChecks(checks, 'groupId').values()].flatMap(({ groupId, ratio }) => {
    const groupChecks = checks.filter((check) => check.groupId === groupId && check.ratio >= CRITICAL_FRACTION * ratio);
    return [...findGoverningChecks(groupChecks, 'checkName').values()];
  });
  // The deflection and drift checks need a wind case too, however small their ratios are.
  const serviceCheck = checks.find((check) => check.unit === 'mm' && getWindCaseId(check));
  const windCaseIds = [...critical.map(getWindCaseId), serviceCheck ? getWindCaseId(serviceCheck) : 'W1'];
  return [...new Set(windCaseIds.filter(Boolean))].sort();
}
