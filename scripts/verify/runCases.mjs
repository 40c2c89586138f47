import { CHECKS } from './checks/index.mjs';

function compareValues(name, actual, expected, tolerance) {
  if (Array.isArray(expected)) {
    return expected.flatMap((item, index) => compareValues(`${name}[${index}]`, actual?.[index], item, tolerance));
  }
  if (typeof expected !== 'number') return [{ name, actual, expected, deviation: null, pass: actual === expected }];
  const deviation = expected === 0 ? actual : (actual - expected) / Math.abs(expected);
  return [{ name, actual, expected, deviation, pass: Math.abs(deviation) <= tolerance }];
}

/**
 * Runs one verification case through the engine. Returns `{ status, reason, comparisons }`, where `status` is passed,
 * failed or skipped. A check returns the actual values by name, or `{ skipReason }` for what the app does not offer.
 */
export function runCase(verificationCase) {
  const { check, inputs, expected, relativeTolerance } = verificationCase;
  if (!Object.hasOwn(CHECKS, check)) return { status: 'failed', reason: `unknown check ${check}`, comparisons: [] };
  let actual;
  try {
    actual = CHECKS[check](inputs, verificationCase);
  } catch (error) {
    return { status: 'failed', reason: error.message, comparisons: [] };
  }
  if (actual.skipReason) return { status: 'skipped', reason: actual.skipReason, comparisons: [] };
  const comparisons = Object.entries(expected).flatMap(([name, value]) =>
    compareValues(name, actual[name], value, relativeTolerance),
  );
  const hasPassed = comparisons.length > 0 && comparisons.every((comparison) => comparison.pass);
  return { status: hasPassed ? 'passed' : 'failed', comparisons };
}
