// Converts between an item and the values of its form, which hold draft numbers and the unit as text.
import { hasSplitRate } from '@saoek/engine/boq/items.js';
import { isEmptyDraft, toDraftNumber } from '../../../utils/parseNumber';
import { formatUnit, parseUnit } from './units';

const EMPTY_ITEM = {
  description: '',
  unit: '',
  note: '',
  quantity: toDraftNumber(''),
  rate: null,
  materialRate: null,
  labourRate: null,
  priceId: null,
};

/** An empty rate field is an unknown rate, not zero. */
export function readRate(draft) {
  return isEmptyDraft(draft) ? null : draft;
}

export function createFormValues(t, item, defaultCategory) {
  const values = item ?? { ...EMPTY_ITEM, category: defaultCategory };
  return { ...values, unit: formatUnit(t, values.unit), isSplit: hasSplitRate(values), shouldSavePrice: false };
}

/** The rate fields that the form hides do not count. */
export function readFormValues({ isSplit, unit, rate, materialRate, labourRate, ...values }) {
  return {
    ...values,
    unit: parseUnit(unit),
    rate: isSplit ? null : readRate(rate),
    materialRate: isSplit ? readRate(materialRate) : null,
    labourRate: isSplit ? readRate(labourRate) : null,
  };
}
