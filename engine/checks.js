/** The ratio of a check that has no finite ratio. Results are JSON, which cannot hold Infinity. */
export const UNBOUNDED_RATIO = 999;

const WARNING_RATIO = 0.9;

function findCause(demand, capacity) {
  if (!Number.isFinite(demand) || !Number.isFinite(capacity) || demand < 0) return 'notComputable';
  return capacity > 0 ? null : 'noCapacity';
}

/**
 * Builds a check row. `demand` is a magnitude in the same `unit` as `capacity`. The check fails with a `cause` key when
 * the caller passes one, when a value is not finite, when `demand` is negative or when `capacity` is not positive.
 */
export function createCheck({ memberId, groupId, checkName, clause, demand, capacity, unit, combination, cause }) {
  const failureCause = cause ?? findCause(demand, capacity);
  const ratio = failureCause ? UNBOUNDED_RATIO : demand / capacity;
  const check = {
    memberId,
    groupId,
    checkName,
    clause,
    demand: Number.isFinite(demand) ? demand : UNBOUNDED_RATIO,
    capacity: Number.isFinite(capacity) ? capacity : 0,
    ratio,
    pass: ratio <= 1,
    unit,
    combination: combination ?? null,
  };
  if (failureCause) check.cause = failureCause;
  return check;
}

/** Checks a limit of the model or method on the whole structure. Returns the row if it fails, else an empty list. */
export function checkScopeLimit({ checkName, clause, demand, capacity, unit }) {
  const check = createCheck({ memberId: 'structure', groupId: 'scope', checkName, clause, demand, capacity, unit });
  return check.pass ? [] : [check];
}

/** Returns `pass`, `warning` (above 0.90) or `fail` for an unrounded ratio. */
export function getRatioStatus(ratio) {
  if (ratio <= WARNING_RATIO) return 'pass';
  return ratio <= 1 ? 'warning' : 'fail';
}

/** Maps each value of the check property `key` to the check with the largest ratio, in order of first appearance. */
export function findGoverningChecks(checks, key) {
  const governingChecks = new Map();
  for (const check of checks) {
    const current = governingChecks.get(check[key]);
    if (!current || check.ratio > current.ratio) governingChecks.set(check[key], check);
  }
  return governingChecks;
}
