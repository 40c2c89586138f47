import { getCalculator } from './calculators/registry.js';
import { InvalidInputsError, parseInputs } from './validation.js';

/** Increment this when a change alters any result. A stored result with another version opens as stale. */
export const ENGINE_VERSION = 1;

export function getDefaultInputs(tool) {
  return JSON.parse(JSON.stringify(getCalculator(tool).defaultInputs));
}

/** Returns `{ inputs, issues }`. Each issue is `{ path, key, values }`, and `inputs` is null if there are any. */
export function validateInputs(tool, candidate) {
  return parseInputs(getCalculator(tool).schema, candidate);
}

/** Validates `candidate` and returns the result as plain JSON. Throws InvalidInputsError for invalid inputs. */
export function calculateProject(tool, candidate) {
  const { inputs, issues } = validateInputs(tool, candidate);
  if (!inputs) throw new InvalidInputsError(issues);
  const outcome = getCalculator(tool).calculate(inputs);
  const { checks } = outcome;
  return {
    engineVersion: ENGINE_VERSION,
    inputs,
    pass: checks.length > 0 && checks.every((check) => check.pass),
    maxRatio: checks.reduce((maximum, check) => Math.max(maximum, check.ratio), 0),
    ...outcome,
  };
}

/** Derives the steps, derivations and diagrams of a result from `result.inputs`. */
export function explainResult(tool, result) {
  return getCalculator(tool).explain(result);
}
