// Keeps the items that came from a calculator in step with its take-off. Such an item holds its `sourceLine` as JSON.
import { getListedRates } from './priceList.js';

/**
 * Compares the `items` of one source with its current `lines`. `knownKeys` are the keys of the lines that were brought
 * in before, so a known line without an item was deleted by the user and is not added again.
 */
export function compareWithSource(items, lines, knownKeys) {
  const unmatchedLines = new Map(lines.map((line) => [line.key, line]));
  const changed = [];
  const removed = [];
  for (const item of items) {
    const previousLine = JSON.parse(item.sourceLine);
    const line = unmatchedLines.get(previousLine.key);
    // A second item of one line, such as two devices can add, finds no match and is removed.
    unmatchedLines.delete(previousLine.key);
    if (!line) removed.push(item);
    else if (JSON.stringify(line) !== item.sourceLine) changed.push({ item, previousLine, line });
  }
  const added = [...unmatchedLines.values()].filter((line) => !knownKeys.includes(line.key));
  return { added, changed, removed };
}

function getLineFields(line) {
  return { quantity: line.quantity, priceId: line.priceId, sourceLine: JSON.stringify(line) };
}

function createItem(line, removedItems, { priceList, describeLine }) {
  // A line that replaces another at the same listed price, such as DB16 for DB12, takes over the user's rates.
  const predecessor = removedItems.find((item) => item.hasCustomRate && line.priceId && item.priceId === line.priceId);
  const { rate, materialRate, labourRate } = predecessor ?? getListedRates(priceList, line.priceId);
  return {
    ...getLineFields(line),
    category: line.category,
    description: describeLine(line),
    unit: line.unit,
    rate,
    materialRate,
    labourRate,
    hasCustomRate: predecessor ? 1 : 0,
  };
}

function getItemChanges({ item, previousLine, line }, { priceList, describeLine }) {
  const isRenamed = JSON.stringify(line.name) !== JSON.stringify(previousLine.name);
  const isRepriced = line.priceId !== previousLine.priceId && !item.hasCustomRate;
  return {
    ...getLineFields(line),
    ...(isRenamed && { description: describeLine(line) }),
    ...(isRepriced && getListedRates(priceList, line.priceId)),
  };
}

/** Turns the outcome of `compareWithSource` into writes. `context` is `{ priceList, describeLine(line) }`. */
export function planRefresh({ added, changed, removed }, context) {
  return {
    creations: added.map((line) => createItem(line, removed, context)),
    updates: changed.map((change) => ({ id: change.item.id, changes: getItemChanges(change, context) })),
    removedIds: removed.map((item) => item.id),
  };
}

/** Lists the updates that bring `items` to the rates of `priceList`. Rates that the user typed stay. */
export function planRepricing(items, priceList) {
  return items
    .filter((item) => priceList.has(item.priceId) && !item.hasCustomRate && !item.conflictOf)
    .map((item) => ({ item, rates: getListedRates(priceList, item.priceId) }))
    .filter(({ item, rates }) => Object.keys(rates).some((name) => item[name] !== rates[name]))
    .map(({ item, rates }) => ({ id: item.id, changes: rates }));
}
