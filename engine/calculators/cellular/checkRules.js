// A rule is one check that parts of the beam share, so its capacity is computed once. `getDemand(actions, steps)` gives
// the demand under one combination's actions. A part is `{ id, groupId, rules, actions }`, in N and mm.
import { createCheck } from '../../checks.js';
import { exceedsLargest, N_PER_KN, NMM_PER_KNM } from '../../utils/numbers.js';
import { getHorizontalShear } from './analysis.js';

const RESULT_UNITS = {
  N: { unit: 'kN', divisor: N_PER_KN },
  'N·mm': { unit: 'kN·m', divisor: NMM_PER_KNM },
  mm: { unit: 'mm', divisor: 1 },
  '': { unit: '', divisor: 1 },
};
const ACTION_UNITS = { shear: 'N', force: 'N', moment: 'N·mm' };

/** Defines a demand over a capacity. `ratio` is the printed quotient of their symbols, such as `V_r / φV_n`. */
export function defineRule({ checkName, clause, unit, ratio, getDemand, getCapacity }) {
  const capacity = getCapacity();
  function recordSteps(actions, steps) {
    const [demandSymbol, capacitySymbol] = ratio.split(' / ');
    const demand = getDemand(actions, steps);
    getCapacity(steps);
    const values = { [demandSymbol]: demand, [capacitySymbol]: capacity };
    if (capacity > 0) steps.add('ratio', `u = ${ratio}`, values, demand / capacity, '', clause);
  }
  return { checkName, clause, unit, capacity, getDemand, recordSteps };
}

/** Defines a rule whose demand is one `action` of the analysis: `shear`, `moment` or `force`. */
export function defineActionRule({ action, ...rule }) {
  const unit = ACTION_UNITS[action];
  const [symbol] = rule.ratio.split(' / ');
  function getDemand(actions, steps) {
    steps?.add('requiredStrength', symbol, {}, actions[action], unit, rule.clause);
    return actions[action];
  }
  return defineRule({ ...rule, unit, getDemand });
}

/** Defines a rule for the horizontal shear that a post carries: the change of the tee force over `length`. */
export function defineHorizontalShearRule({ length, effectiveDepth, ...rule }) {
  const getDemand = (actions, steps) => getHorizontalShear(actions, length, effectiveDepth, rule.clause, steps);
  return defineRule({ ...rule, unit: 'N', getDemand });
}

/** Defines an interaction with a limit of 1. `getRatio(strength, actions, steps)` takes the value of `getStrength`. */
export function defineInteractionRule({ checkName, clause, getStrength, getRatio }) {
  const strength = getStrength();
  return {
    checkName,
    clause,
    unit: '',
    capacity: 1,
    getDemand: (actions) => getRatio(strength, actions),
    recordSteps: (actions, steps) => getRatio(getStrength(steps), actions, steps),
  };
}

/** Returns the governing check row of each rule of `part`. A NaN demand governs. */
export function checkPart({ id, groupId, rules, actions }) {
  return rules.map(({ checkName, clause, unit, capacity, getDemand }) => {
    let demand = -Infinity;
    let combination;
    for (let index = 0; index < actions.length; index += 1) {
      const candidate = getDemand(actions[index]);
      if (exceedsLargest(candidate, demand)) {
        demand = candidate;
        combination = actions[index].combination;
      }
    }
    const { unit: resultUnit, divisor } = RESULT_UNITS[unit];
    return createCheck({
      memberId: id,
      groupId,
      checkName,
      clause,
      demand: demand / divisor,
      capacity: capacity / divisor,
      unit: resultUnit,
      combination,
    });
  });
}

/** Records the steps of a row that `checkPart` returned for one of `parts`. */
export function recordCheckSteps(parts, { memberId, checkName, combination }, steps) {
  const hasName = (rule) => rule.checkName === checkName;
  const { rules, actions } = parts.find((part) => part.id === memberId && part.rules.some(hasName));
  rules.find(hasName).recordSteps(
    actions.find((candidate) => candidate.combination === combination),
    steps,
  );
}
