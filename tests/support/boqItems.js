/** Returns a valid unpriced manual item with `fields` applied. */
export function createItem(fields = {}) {
  return {
    category: 'other',
    description: 'Item',
    unit: 'm',
    note: '',
    quantity: 1,
    rate: null,
    materialRate: null,
    labourRate: null,
    ...fields,
  };
}

/** Returns every column of a stored manual item, with `fields` applied. */
export function createStoredItem(fields = {}) {
  return createItem({
    projectId: 'p1',
    position: 0,
    priceId: null,
    hasCustomRate: 0,
    source: 'manual',
    sourceProjectId: null,
    sourceLine: null,
    needsReview: 0,
    conflictOf: null,
    ...fields,
  });
}
