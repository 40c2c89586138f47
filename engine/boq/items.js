import { z } from 'zod';
import { addIssue, defineNumber } from '../validation.js';
import { multiplyAmount, roundToHundredths, sumAmounts } from './money.js';

/** In the order of a Thai bill. */
export const CATEGORIES = [
  'preparation',
  'earthwork',
  'foundation',
  'concrete',
  'steel',
  'roofing',
  'walls',
  'openings',
  'finishes',
  'paint',
  'plumbing',
  'electrical',
  'airConditioning',
  'external',
  'other',
];

export const TEXT_LIMITS = { description: 200, unit: 20, note: 500 };

const MAXIMUM_QUANTITY = 1e7;
const MAXIMUM_RATE = 1e8;

// Keeps the total of a long bill within the 15 digits that a number and a spreadsheet cell hold exactly.
const MAXIMUM_AMOUNT = 1e9;

/** Returns the schema of a number from 0 to `maximum` with at most two decimals. */
export function defineDecimal(maximum) {
  return defineNumber(0, maximum).refine((value) => roundToHundredths(value) === value, 'tooManyDecimals');
}

function defineText(name) {
  const maximum = TEXT_LIMITS[name];
  return z
    .string()
    .trim()
    .refine((text) => text.length <= maximum, { message: 'textTooLong', params: { maximum } });
}

/** A null rate is unknown. A zero rate is a price. */
const rateSchema = defineDecimal(MAXIMUM_RATE).nullable();

export const splitRatesSchema = z.object({ materialRate: rateSchema, labourRate: rateSchema });

/** The fields that a user edits. An item has either one `rate`, or a `materialRate` and a `labourRate`. */
export const itemSchema = splitRatesSchema
  .extend({
    category: z.enum(CATEGORIES),
    description: defineText('description').refine((text) => text !== '', 'descriptionRequired'),
    unit: defineText('unit'),
    note: defineText('note'),
    quantity: defineDecimal(MAXIMUM_QUANTITY),
    rate: rateSchema,
  })
  .superRefine((item, context) => {
    if (item.rate !== null && hasSplitRate(item)) addIssue(context, 'rate', 'invalidValue');
    if (calculateAmounts(item).amount > MAXIMUM_AMOUNT) {
      addIssue(context, 'quantity', 'amountTooLarge', { maximum: MAXIMUM_AMOUNT });
    }
  });

export function hasSplitRate({ materialRate, labourRate }) {
  return materialRate !== null || labourRate !== null;
}

/** Returns the name of the rate that `item` lacks (`rate`, `materialRate` or `labourRate`), or null if it is priced. */
export function findMissingRate(item) {
  if (!hasSplitRate(item)) return item.rate === null ? 'rate' : null;
  return ['materialRate', 'labourRate'].find((name) => item[name] === null) ?? null;
}

/** Material and labour are each rounded to the satang before they are added, as on the government form. */
export function calculateAmounts({ quantity, rate, materialRate, labourRate }) {
  if (rate !== null) return { material: 0, labour: 0, amount: multiplyAmount(quantity, rate) };
  const material = multiplyAmount(quantity, materialRate ?? 0);
  const labour = multiplyAmount(quantity, labourRate ?? 0);
  return { material, labour, amount: sumAmounts([material, labour]) };
}
