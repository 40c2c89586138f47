// The check rows of single actions, for every steel standard. `actions` maps a check name to `{ getStrength, symbol,
// capacitySymbol, unit, demandKey? }`, where `getStrength(member, steps)` returns `{ designStrength, clause, cause? }`.
import { createCheck } from '../checks.js';
import { N_PER_KN, NMM_PER_KNM } from '../utils/numbers.js';

/** Round-off leaves forces of this size, in N or N·mm, in members that carry none. */
export const NEGLIGIBLE_DEMAND = 1e-3;

/** Returns the demand with the largest `action`. A NaN demand is returned as the largest. */
export function findGoverningDemand(demands, action) {
  let governing = demands[0];
  let largest = governing[action];
  for (let index = 1, count = demands.length; index < count; index += 1) {
    const value = demands[index][action];
    if (value > largest || value !== value) {
      governing = demands[index];
      largest = value;
    }
  }
  return governing;
}

/** Returns the governing row of each action that the member carries and that has an entry in `capacities`. */
export function checkActions(actions, member, capacities, demands) {
  const checks = [];
  for (const checkName in actions) {
    const { unit, demandKey = checkName } = actions[checkName];
    if (!capacities[checkName] || !(demandKey in demands[0])) continue;
    const demand = findGoverningDemand(demands, demandKey);
    if (demand[demandKey] <= NEGLIGIBLE_DEMAND) continue;
    const { designStrength, clause, cause } = capacities[checkName];
    const divisor = unit === 'N·mm' ? NMM_PER_KNM : N_PER_KN;
    checks.push(
      createCheck({
        memberId: member.id,
        groupId: member.groupId,
        checkName,
        clause,
        demand: demand[demandKey] / divisor,
        capacity: designStrength / divisor,
        unit: unit === 'N·mm' ? 'kN·m' : 'kN',
        combination: demand.combination,
        cause,
      }),
    );
  }
  return checks;
}

export function recordActionSteps(actions, checkName, member, demand, steps) {
  const { getStrength, symbol, capacitySymbol, unit, demandKey = checkName } = actions[checkName];
  const { designStrength, clause } = getStrength(member, steps);
  const values = { [symbol]: demand[demandKey], [capacitySymbol]: designStrength };
  steps.add('requiredStrength', symbol, {}, demand[demandKey], unit, 'AISC B3');
  steps.add('ratio', `u = ${symbol} / ${capacitySymbol}`, values, demand[demandKey] / designStrength, '', clause);
}
