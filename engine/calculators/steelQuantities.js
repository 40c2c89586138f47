import { getSection } from '../sections/library.js';
import { MM_PER_M, sumBy } from '../utils/numbers.js';

/**
 * Returns the net steel and paint quantities of `groups`: `[{ groupId, sectionId, length }]`, with `length` in m for
 * the whole building.
 */
export function listSteelQuantities(groups) {
  const steel = groups.map(({ groupId, sectionId, length }) => ({
    id: `steel-${groupId}`,
    kind: 'steel',
    groupId,
    sectionId,
    length,
    quantity: length * getSection(sectionId).mass,
    unit: 'kg',
  }));
  const paintArea = sumBy(groups, ({ sectionId, length }) => (length * getSection(sectionId).perimeter) / MM_PER_M);
  return [...steel, { id: 'paint', kind: 'paint', quantity: paintArea, unit: 'm²' }];
}
