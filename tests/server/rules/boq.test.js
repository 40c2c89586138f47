import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { createStoredItem } from '../../support/boqItems';
import { createSyncedDocument, setUpRules, testAccess } from '../../support/rules';

const rules = setUpRules();

describe('BOQ items', () => {
  const getPath = (uid) => `users/${uid}/boqItems/i1`;
  const writeItem = (data) => rules.writeAsOwner(getPath(rules.uid), data);
  const item = createSyncedDocument('i1', createStoredItem({ quantity: 10.5, rate: 250 }));

  testAccess(rules, { getPath, data: item, ownerAccess: 'write' });

  test.each([
    ['a description of 200 Thai characters', { description: 'ก'.repeat(200) }],
    ['split rates', { rate: null, materialRate: 24.4, labourRate: 0 }],
    ['a source', { source: 'calc', sourceProjectId: 'p2', sourceLine: '{}', priceId: 'sand' }],
    ['a conflict mark', { conflictOf: 'i0' }],
  ])('accepts %s', async (_name, fields) => {
    await assertSucceeds(writeItem({ ...item, ...fields }));
  });

  test.each([
    ['a negative quantity', { quantity: -1 }],
    ['a quantity that is text', { quantity: '10' }],
    ['a negative rate', { rate: -1 }],
    ['a labour rate that is not a number', { labourRate: NaN }],
    ['a description of 201 characters', { description: 'x'.repeat(201) }],
    ['an unknown source', { source: 'import' }],
    ['an unknown field', { tier: 'engineer' }],
  ])('refuses %s', async (_name, fields) => {
    await assertFails(writeItem({ ...item, ...fields }));
  });

  test('accepts a tombstone over an older item', async () => {
    await writeItem(item);
    await assertSucceeds(writeItem(createSyncedDocument('i1', { deleted: true, updatedAt: 2000 })));
  });
});

describe('prices', () => {
  const getPath = (uid) => `users/${uid}/prices/r1`;
  const price = createSyncedDocument('r1', { priceId: 'paint', materialRate: 45.5, labourRate: null });

  testAccess(rules, { getPath, data: price, ownerAccess: 'write' });

  test('refuses a negative rate', async () => {
    await assertFails(rules.writeAsOwner(getPath(rules.uid), { ...price, materialRate: -1 }));
  });
});
