import { createSyncedDocument, setUpRules, testAccess } from '../../support/rules';

const rules = setUpRules();

describe.each([
  ['chatThreads', 'read', createSyncedDocument('current', { title: 'Wind' })],
  ['chatMessages', 'read', createSyncedDocument('current', { role: 'assistant', text: 'It is safe.' })],
  ['entitlements', 'none', { usedUnitsByCycle: {} }],
  ['purchases', 'none', { tier: 'engineer' }],
  ['storedReplies', 'none', { reply: '{}' }],
  ['replyReports', 'none', { reason: 'other' }],
])('%s', (name, ownerAccess, data) => {
  testAccess(rules, { getPath: (uid) => `users/${uid}/${name}/current`, data, ownerAccess });
});
