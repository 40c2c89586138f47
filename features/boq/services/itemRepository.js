import { itemSchema } from '@saoek/engine/boq/items.js';
import { getListedRates } from '@saoek/engine/boq/priceList.js';

const MANUAL_SOURCE = { source: 'manual', sourceProjectId: null, sourceLine: null };
const ITEM_DEFAULTS = { ...MANUAL_SOURCE, note: '', hasCustomRate: 0, needsReview: 0 };

/** Returns the items of a project in the user's order. */
export async function listItems(database, projectId) {
  const items = await database.boqItems.list({ projectId });
  return items.sort((first, second) => first.position - second.position || (first.id < second.id ? -1 : 1));
}

/** Completes `newItems` as records of the project `projectId` that follow its sorted `items`. */
export function prepareNewItems(projectId, items, newItems) {
  const firstPosition = (items.at(-1)?.position ?? 0) + 1;
  return newItems.map((item, index) => ({ ...ITEM_DEFAULTS, ...item, projectId, position: firstPosition + index }));
}

function hasSameRates(first, second) {
  return ['rate', 'materialRate', 'labourRate'].every((name) => first[name] === second[name]);
}

/** A custom rate is one that the user typed. Neither a refresh nor the price list replaces it. */
function selectRateFields({ rate, materialRate, labourRate, priceId }, priceList) {
  const rates = { rate, materialRate, labourRate };
  return { ...rates, priceId, hasCustomRate: Number(!hasSameRates(rates, getListedRates(priceList, priceId))) };
}

/**
 * Saves `values` as a new item if `item` is undefined. Otherwise writes only what differs from `item`, the version that
 * the form opened, so that a change which a sync brought in the meantime survives.
 */
export async function saveItem(database, { projectId, item, values, priceList }) {
  const fields = itemSchema.parse(values);
  const rateFields = selectRateFields(values, priceList);
  if (!item) {
    const [record] = prepareNewItems(projectId, await listItems(database, projectId), [{ ...fields, ...rateFields }]);
    return database.boqItems.create(record);
  }
  const changes = Object.fromEntries(Object.entries(fields).filter(([name, value]) => value !== item[name]));
  const isRepriced = !hasSameRates(fields, item) || values.priceId !== item.priceId;
  return database.boqItems.update(item.id, { ...changes, ...(isRepriced && rateFields), needsReview: 0 });
}

/** The copy of a calculated item is manual, so that a refresh of the source leaves it alone. */
function getCopySource(item) {
  return item.source === 'calc' ? MANUAL_SOURCE : {};
}

/** `nextItem` follows `item` in its category, and is undefined at the end. */
export function duplicateItem(database, item, nextItem) {
  const position = nextItem ? (item.position + nextItem.position) / 2 : item.position + 0.5;
  return database.boqItems.create({ ...item, ...getCopySource(item), position });
}

/** Swaps two neighbouring items. Two devices can give items the same position, which a plain swap would not change. */
export function swapItems(database, earlierItem, laterItem) {
  const tieOffset = earlierItem.position === laterItem.position ? 0.25 : 0;
  return database.boqItems.writeBatch({
    updates: [
      { id: earlierItem.id, changes: { position: laterItem.position + tieOffset } },
      { id: laterItem.id, changes: { position: earlierItem.position } },
    ],
  });
}

export function markItemsReviewed(database, items) {
  return database.boqItems.writeBatch({ updates: items.map(({ id }) => ({ id, changes: { needsReview: 0 } })) });
}

/** Makes a sync-conflict `duplicate` count in place of `original`, which is undefined if it was deleted. */
export function replaceWithDuplicate(database, original, duplicate) {
  return database.boqItems.writeBatch({
    updates: [{ id: duplicate.id, changes: { conflictOf: null } }],
    removedIds: original ? [original.id] : [],
  });
}

/** Makes a sync-conflict `duplicate` count as an item of its own. */
export function keepDuplicate(database, duplicate) {
  return database.boqItems.update(duplicate.id, { ...getCopySource(duplicate), conflictOf: null });
}
