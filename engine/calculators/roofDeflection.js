import { combineDisplacement } from '../analysis/superposition.js';
import { createCheck } from '../checks.js';
import { DEFLECTION_LIMITS } from '../loads/roofing.js';
import { exceedsLargest, MM_PER_M } from '../utils/numbers.js';

export const DEFLECTION_CHECK_NAMES = { live: 'liveDeflection', total: 'totalDeflection', wind: 'windDeflection' };

/** Returns the largest vertical displacement in mm over `points` (`{ memberIndex, fraction }`) and `combinations`. */
function findLargestDeflection(frame, combinations, points) {
  let largest = { deflection: -1 };
  for (const combination of combinations) {
    for (const { memberIndex, fraction } of points) {
      const deflection = Math.abs(combineDisplacement(frame, combination, memberIndex, fraction).y) * MM_PER_M;
      if (exceedsLargest(deflection, largest.deflection)) largest = { deflection, combination: combination.id };
    }
  }
  return largest;
}

/** Checks the deflection of each of `parts`: `{ memberId, length, points }`, with the reference `length` in m. */
export function checkRoofDeflection(inputs, parts, { frame, serviceCombinations }) {
  return parts.flatMap(({ memberId, length, points }) =>
    Object.entries(DEFLECTION_CHECK_NAMES).map(([load, checkName]) => {
      const { deflection, combination } = findLargestDeflection(frame, serviceCombinations[load], points);
      const capacity = (length * MM_PER_M) / DEFLECTION_LIMITS[inputs.ceiling][load];
      return createCheck({
        memberId,
        groupId: 'deflection',
        checkName,
        clause: 'MN 8',
        demand: deflection,
        capacity,
        unit: 'mm',
        combination,
      });
    }),
  );
}

/** Records the limit `length / divisor` of a deflection, and its ratio. */
export function recordDeflectionRatio({ demand, capacity, length, divisor, clause }, steps) {
  steps.add('deflectionLimit', 'δ_max = L / n', { L: length, n: divisor }, capacity, 'mm', clause);
  steps.add('ratio', 'u = δ / δ_max', { δ: demand, δ_max: capacity }, demand / capacity, '', clause);
}

export function recordDeflectionSteps(inputs, { checkName, demand, capacity }, steps) {
  const load = Object.keys(DEFLECTION_CHECK_NAMES).find((key) => DEFLECTION_CHECK_NAMES[key] === checkName);
  const n = DEFLECTION_LIMITS[inputs.ceiling][load];
  steps.add('deflection', 'δ', {}, demand, 'mm', 'MN 8');
  recordDeflectionRatio({ demand, capacity, length: capacity * n, divisor: n, clause: 'MN 8' }, steps);
}
