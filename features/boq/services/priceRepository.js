import { splitRatesSchema } from '@saoek/engine/boq/items.js';
import { createPriceList } from '@saoek/engine/boq/priceList.js';

/** Returns the built-in prices with the user's edits, by id. */
export async function loadPriceList(database) {
  return createPriceList(await database.prices.list());
}

export async function savePrice(database, priceId, rates) {
  const fields = splitRatesSchema.parse(rates);
  const [record] = await database.prices.list({ priceId });
  await (record ? database.prices.update(record.id, fields) : database.prices.create({ priceId, ...fields }));
}

/** Returns a price to its built-in rates. Each of two devices can have made a record for it. */
export async function resetPrice(database, priceId) {
  const records = await database.prices.list({ priceId });
  await database.prices.writeBatch({ removedIds: records.map((record) => record.id) });
}
