import { CATEGORIES, itemSchema, TEXT_LIMITS } from '@saoek/engine/boq/items.js';
import { roundToHundredths } from '@saoek/engine/boq/money.js';
import { getListedRates } from '@saoek/engine/boq/priceList.js';
import { truncateText } from '../../../utils/truncateText';
import { createProject, MAXIMUM_NAME_LENGTH } from '../../projects/services/projectRepository';
import { matchPrice } from './draftPricing';
import { prepareNewItems } from './itemRepository';
import { loadPriceList } from './priceRepository';
import { parseUnit } from './units';

const KG_PER_TONNE = 1000;

/** Creates an empty BOQ project, shortening `name` if needed. Returns its id. */
export function createEstimate(database, name) {
  return createProject(database, { tool: 'boq', name: truncateText(name, MAXIMUM_NAME_LENGTH) });
}

/** Steel is priced by the kilogram. */
function readMeasure({ quantity, unit: unitText }) {
  const unit = parseUnit(truncateText(unitText, TEXT_LIMITS.unit));
  if (unit === 'tonne') return { unit: 'kg', quantity: roundToHundredths(quantity * KG_PER_TONNE) };
  return { unit, quantity: roundToHundredths(quantity) };
}

function convertDraft(draft, priceList) {
  const fields = { ...readMeasure(draft), description: truncateText(draft.description, TEXT_LIMITS.description) };
  const priceId = matchPrice(priceList, fields);
  const item = itemSchema.parse({
    ...fields,
    ...getListedRates(priceList, priceId),
    category: CATEGORIES.includes(draft.category) ? draft.category : (priceList.get(priceId)?.category ?? 'other'),
    note: truncateText(draft.note ?? '', TEXT_LIMITS.note),
  });
  return { ...item, priceId, source: 'ai', needsReview: 1 };
}

/**
 * Creates a BOQ project from the assistant's `drafts`: `[{ category, description, unit, quantity, note? }]`, where
 * `category` should be one of CATEGORIES. Returns its id. Throws before writing anything if a draft is invalid.
 */
export async function createEstimateFromDrafts(database, { name, drafts }) {
  const priceList = await loadPriceList(database);
  const items = drafts.map((draft) => convertDraft(draft, priceList));
  const projectId = await createEstimate(database, name);
  await database.boqItems.writeBatch({ creations: prepareNewItems(projectId, [], items) });
  return projectId;
}
