import { setUpRules, testAccess } from '../../support/rules';

const rules = setUpRules();

describe.each(['media/file', 'media/file/chunks/0', 'incompleteMedia/file'])('%s', (path) => {
  testAccess(rules, { getPath: (uid) => `users/${uid}/${path}`, data: { size: 1 }, ownerAccess: 'none' });
});
