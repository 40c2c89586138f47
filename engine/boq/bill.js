import { z } from 'zod';
import { ADVANCE_PERCENTS, getFactorF, RETENTION_PERCENTS } from './factorF.js';
import { calculateAmounts, CATEGORIES, defineDecimal, findMissingRate } from './items.js';
import { getPercentage, multiplyAmount, sumAmounts } from './money.js';

export const MARKUP_METHODS = ['overhead', 'factorF'];

export const DEFAULT_MARKUP = {
  method: 'overhead',
  overheadPercent: 10,
  vatPercent: 7,
  advancePercent: 0,
  retentionPercent: 0,
};

export const markupSchema = z.object({
  method: z.enum(MARKUP_METHODS),
  overheadPercent: defineDecimal(100),
  vatPercent: defineDecimal(100),
  advancePercent: z.literal(ADVANCE_PERCENTS),
  retentionPercent: z.literal(RETENTION_PERCENTS),
});

// An item is never mutated, so after an edit only the replaced item is multiplied again.
const lineCache = new WeakMap();

function getLine(item) {
  if (!lineCache.has(item))
    lineCache.set(item, { item, missingRate: findMissingRate(item), ...calculateAmounts(item) });
  return lineCache.get(item);
}

function sumColumns(rows) {
  const sumColumn = (name) => sumAmounts(rows.map((row) => row[name]));
  return { material: sumColumn('material'), labour: sumColumn('labour'), amount: sumColumn('amount') };
}

/** Factor F includes overhead and VAT, so it replaces both. */
function applyMarkup(subtotal, markup) {
  if (markup.method === 'factorF') {
    const factorF = getFactorF(subtotal, markup);
    return { factorF, total: multiplyAmount(subtotal, factorF) };
  }
  const overhead = getPercentage(subtotal, markup.overheadPercent);
  const vat = getPercentage(sumAmounts([subtotal, overhead]), markup.vatPercent);
  return { overhead, vat, total: sumAmounts([subtotal, overhead, vat]) };
}

/**
 * Groups `items` by category, keeping their order, and totals them. A sync-conflict duplicate is listed in `conflicts`
 * and counted nowhere else. `combined` is the part of `subtotal` from items that have a single rate.
 */
export function calculateBill(items, markup) {
  const allLines = items.map(getLine);
  const lines = allLines.filter((line) => !line.item.conflictOf);
  const groups = CATEGORIES.map((category) => ({
    category,
    lines: lines.filter((line) => line.item.category === category),
  }))
    .filter((group) => group.lines.length > 0)
    .map((group) => ({ ...group, ...sumColumns(group.lines) }));
  const { material, labour, amount: subtotal } = sumColumns(groups);
  return {
    markup,
    groups,
    conflicts: allLines.filter((line) => line.item.conflictOf),
    itemCount: lines.length,
    unpricedCount: lines.filter((line) => line.missingRate).length,
    reviewCount: lines.filter((line) => line.item.needsReview).length,
    material,
    labour,
    combined: sumAmounts([subtotal, -material, -labour]),
    subtotal,
    ...applyMarkup(subtotal, markup),
  };
}
