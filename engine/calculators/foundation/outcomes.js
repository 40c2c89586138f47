// An outcome is `{ demand, capacity, combination?, cause? }`: the result of one check on one footing.
import { UNBOUNDED_RATIO } from '../../checks.js';

function getOutcomeRatio({ demand, capacity, cause }) {
  return cause || !(capacity > 0) ? UNBOUNDED_RATIO : demand / capacity;
}

/**
 * Returns the outcome of `evaluate(item, subject)` with the largest ratio, and records its steps. `evaluate` returns
 * null for an item that the check does not apply to; so does this function when it applies to none.
 */
export function findGoverningOutcome(items, evaluate, subject, steps) {
  let governingItem;
  let governingOutcome = null;
  let largestRatio = -Infinity;
  for (let index = 0; index < items.length; index += 1) {
    const outcome = evaluate(items[index], subject);
    if (!outcome) continue;
    const ratio = getOutcomeRatio(outcome);
    if (ratio <= largestRatio) continue;
    governingItem = items[index];
    governingOutcome = outcome;
    largestRatio = ratio;
  }
  if (steps && governingOutcome) evaluate(governingItem, subject, steps);
  return governingOutcome;
}

/** Returns the outcome of a detailing limit when it is exceeded, else null: a limit that is met uses no strength. */
export function checkLimit(demand, capacity) {
  return demand > capacity ? { demand, capacity } : null;
}

/** Evaluates `definitions`, each `{ checkName, clause, unit, evaluate(subject, steps) }`, and lists those that apply. */
export function evaluateChecks(definitions, subject) {
  const evaluations = [];
  for (const definition of definitions) {
    const outcome = definition.evaluate(subject);
    if (outcome) evaluations.push({ definition, subject, outcome, ratio: getOutcomeRatio(outcome) });
  }
  return evaluations;
}

export function getLargestRatio(evaluations) {
  return evaluations.reduce((largest, { ratio }) => Math.max(largest, ratio), 0);
}

export function doChecksPass(definitions, subject) {
  return definitions.every((definition) => {
    const outcome = definition.evaluate(subject);
    return !outcome || getOutcomeRatio(outcome) <= 1;
  });
}

/** Returns the envelope of an internal force: the largest value that puts the `bottom` or the `top` in tension. */
export function createEnvelope() {
  return { bottom: { value: 0, combination: null }, top: { value: 0, combination: null } };
}

/** Adds `value`, which is positive with the bottom in tension, to `envelope`. */
export function extendEnvelope(envelope, value, combination) {
  if (value > envelope.bottom.value) envelope.bottom = { value, combination };
  else if (-value > envelope.top.value) envelope.top = { value: -value, combination };
}
