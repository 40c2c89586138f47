import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { createSyncedDocument, setUpRules, testAccess } from '../../support/rules';

const rules = setUpRules();

describe.each(['media/file', 'media/file/chunks/0', 'incompleteMedia/file', 'pendingDrawings/file'])('%s', (path) => {
  testAccess(rules, { getPath: (uid) => `users/${uid}/${path}`, data: { size: 1 }, ownerAccess: 'none' });
});

describe('a report record', () => {
  const getPath = (uid) => `users/${uid}/reports/r1`;
  const report = createSyncedDocument('r1', {
    projectId: 'p1',
    fileId: 'f1',
    fileUrl: 'media://f1',
    fileName: 'Warehouse.pdf',
    language: 'th',
    detail: 'full',
    size: 1000,
    createdAt: 1000,
  });

  testAccess(rules, { getPath, data: report, ownerAccess: 'write' });

  test.each([
    ['a record whose file is not uploaded yet', { ...report, fileUrl: null }],
    ['a tombstone', createSyncedDocument('r1', { deleted: true })],
  ])('accepts %s', async (_name, data) => {
    await assertSucceeds(rules.writeAsOwner(getPath(rules.uid), data));
  });

  test.each([
    ['the URL of another file', { fileUrl: 'media://f2' }],
    ['an unknown detail', { detail: 'brief' }],
    ['an unknown field', { isSigned: true }],
  ])('refuses %s', async (_name, fields) => {
    await assertFails(rules.writeAsOwner(getPath(rules.uid), { ...report, ...fields }));
  });
});
