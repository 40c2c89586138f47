import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { collection, deleteDoc, doc, getDoc, getDocs } from 'firebase/firestore';
import { setUpRules, testAccess } from '../../support/rules';

const rules = setUpRules();

describe('the user document', () => {
  const getPath = (uid) => `users/${uid}`;
  const writeProfile = (data) => rules.writeAsOwner(getPath(rules.uid), data);
  const profile = {
    email: 'owner@saoek.test',
    displayName: '',
    language: 'th',
    disclaimerAcceptedAt: 1000,
    createdAt: 1000,
  };

  testAccess(rules, { getPath, data: profile, ownerAccess: 'write' });

  test('no client can list users', async () => {
    await assertFails(getDocs(collection(rules.connectOwner(), 'users')));
  });

  test('the owner can change the display name and language', async () => {
    await writeProfile(profile);
    await assertSucceeds(writeProfile({ ...profile, displayName: 'สำนักงานสนาม', language: 'en' }));
  });

  test('the owner cannot change when the disclaimer was accepted', async () => {
    await writeProfile(profile);
    await assertFails(writeProfile({ ...profile, disclaimerAcceptedAt: 2000 }));
  });

  test.each([
    ['a role', { role: 'admin' }],
    ['a tier', { tier: 'engineer' }],
    ['usage', { usedUnits: 0 }],
    ["another person's address", { email: 'other@saoek.test' }],
    ['an unknown language', { language: 'sv' }],
    ['a display name of 81 characters', { displayName: 'x'.repeat(81) }],
    ['a disclaimer that was not accepted', { disclaimerAcceptedAt: null }],
  ])('refuses %s', async (_name, fields) => {
    await assertFails(writeProfile({ ...profile, ...fields }));
  });
});

describe('the deletion marker', () => {
  const getPath = () => `deletions/${rules.uid}`;

  test('can be read by its user', async () => {
    await assertSucceeds(getDoc(doc(await rules.outsiders['a deleted owner'](), getPath())));
  });

  test.each(['another user', 'a signed-out client'])('cannot be read by %s', async (name) => {
    await assertFails(getDoc(doc(rules.outsiders[name](), getPath())));
  });

  test('cannot be written by its user', async () => {
    await assertFails(rules.writeAsOwner(getPath(), { finished: false }));
  });

  test('cannot be removed by its user', async () => {
    await assertFails(deleteDoc(doc(await rules.outsiders['a deleted owner'](), getPath())));
  });
});

describe.each(['signInCodes', 'rateLimits'])('%s', (name) => {
  testAccess(rules, { getPath: (uid) => `${name}/${uid}`, data: { failureCount: 0 }, ownerAccess: 'none' });
});

describe.each(['entitlements', 'usage', 'roles'])('no client can write %s', (name) => {
  test('under their user', async () => {
    await assertFails(rules.writeAsOwner(`users/${rules.uid}/${name}/current`, { tier: 'engineer' }));
  });

  test('at the top level', async () => {
    await assertFails(rules.writeAsOwner(`${name}/${rules.uid}`, { tier: 'engineer' }));
  });
});
