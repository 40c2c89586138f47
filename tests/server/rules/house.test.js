import { createSyncedDocument, setUpRules, testAccess } from '../../support/rules';

testAccess(setUpRules(), {
  getPath: (uid) => `users/${uid}/renderings/r1`,
  data: createSyncedDocument('r1', {
    projectId: 'p1',
    params: '{}',
    imageUrl: 'media://r1',
    savedAt: null,
    createdAt: 1,
  }),
  ownerAccess: 'read',
});
