import { calculateAmounts } from '@saoek/engine/boq/items.js';
import { getListedRates } from '@saoek/engine/boq/priceList.js';
import { listTakeOffLines } from '@saoek/engine/boq/takeOff.js';
import { findGoverningChecks } from '@saoek/engine/checks.js';
import { findMaximumBy, sumBy } from '@saoek/engine/utils/numbers.js';
import { formatGroupSection } from '../../calculation/services/resultText';

/** Returns the material and labour cost in baht of the lines that the price list covers. */
export function getDirectCost(tool, result, priceList) {
  return sumBy(
    listTakeOffLines(tool, result.quantities),
    (line) => calculateAmounts({ quantity: line.quantity, ...getListedRates(priceList, line.priceId) }).amount,
  );
}

/** Returns the governing check of `groupId`, or of the whole `result` if that group has no checks. */
function findGroupCheck(result, groupId) {
  return (
    findGoverningChecks(result.checks, 'groupId').get(groupId) ?? findMaximumBy(result.checks, (check) => check.ratio)
  );
}

/** Pairs the groups of two results as `{ groupId, before, after, isChanged }`; each side is `{ section, check }`. */
export function compareGroups(beforeResult, afterResult) {
  return afterResult.groups.map(({ groupId }) => {
    const [before, after] = [beforeResult, afterResult].map((result) => ({
      section: formatGroupSection(result.groups.find((group) => group.groupId === groupId)),
      check: findGroupCheck(result, groupId),
    }));
    return { groupId, before, after, isChanged: before.section !== after.section };
  });
}

export function hasChanges(beforeResult, afterResult) {
  return JSON.stringify(beforeResult.inputs) !== JSON.stringify(afterResult.inputs);
}
