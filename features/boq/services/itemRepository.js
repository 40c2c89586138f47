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
function isRateCustom(values, item, priceList) {
  if (hasSameRates(values, getListedRates(priceList, values.priceId))) return false;
  return !item || Boolean(item.hasCustomRate) || !hasSameRates(values, item);
}

/** Saves the edited `values` over `item`, or as a new item if `item` is undefined. */
export async function saveItem(database, { projectId, item, values, priceList }) {
  const fields = {
    ...itemSchema.parse(values),
    priceId: values.priceId,
    hasCustomRate: Number(isRateCustom(values, item, priceList)),
    needsReview: 0,
  };
  if (item) return database.boqItems.update(item.id, fields);
  const [record] = prepareNewItems(projectId, await listItems(database, projectId), [fields]);
  return database.boqItems.create(record);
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
