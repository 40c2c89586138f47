import { randomUUID } from 'node:crypto';
import { assertFails, assertSucceeds, initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { deleteDoc, doc, getDoc, serverTimestamp, setDoc, setLogLevel } from 'firebase/firestore';

setLogLevel('silent');

/** Returns a synced record as the sync job writes it. */
export function createSyncedDocument(id, columns) {
  return { id, updatedAt: 1000, deleted: false, writerId: 'phone', serverUpdatedAt: serverTimestamp(), ...columns };
}

/** Connects a test file to firestore.rules. `rules.uid` is a new owner in each test. */
export function setUpRules() {
  let environment;

  function connectAs(uid, claims) {
    return environment.authenticatedContext(uid, { email: 'owner@saoek.test', ...claims }).firestore();
  }

  const rules = {
    connectOwner: () => connectAs(rules.uid, { email_verified: true }),
    writeAsOwner: (path, data) => setDoc(doc(rules.connectOwner(), path), data),
    writeAsServer: (path, data) =>
      environment.withSecurityRulesDisabled((context) => setDoc(doc(context.firestore(), path), data)),
    outsiders: {
      'another user': () => connectAs(randomUUID(), { email_verified: true }),
      'a signed-out client': () => environment.unauthenticatedContext().firestore(),
      'an unverified owner': () => connectAs(rules.uid, { email_verified: false }),
      'a deleted owner': async () => {
        await rules.writeAsServer(`deletions/${rules.uid}`, { finished: true });
        return rules.connectOwner();
      },
    },
  };

  beforeAll(async () => {
    environment = await initializeTestEnvironment({ projectId: process.env.GCLOUD_PROJECT });
  });
  beforeEach(() => {
    rules.uid = randomUUID();
  });
  afterAll(() => environment.cleanup());
  return rules;
}

/**
 * Declares the access tests of one collection. `getPath(uid)` names a document, `data` is valid for it, and
 * `ownerAccess` is `none`, `read` or `write`. No client may remove a document.
 */
export function testAccess(rules, { getPath, data, ownerAccess }) {
  const canRead = ownerAccess !== 'none';
  const canWrite = ownerAccess === 'write';

  test(`the owner ${canRead ? 'can' : 'cannot'} read`, async () => {
    await rules.writeAsServer(getPath(rules.uid), data);
    await (canRead ? assertSucceeds : assertFails)(getDoc(doc(rules.connectOwner(), getPath(rules.uid))));
  });

  test(`the owner ${canWrite ? 'can' : 'cannot'} write`, async () => {
    await (canWrite ? assertSucceeds : assertFails)(rules.writeAsOwner(getPath(rules.uid), data));
  });

  test('the owner cannot remove the document', async () => {
    await rules.writeAsServer(getPath(rules.uid), data);
    await assertFails(deleteDoc(doc(rules.connectOwner(), getPath(rules.uid))));
  });

  describe.each(Object.entries(rules.outsiders))('%s', (_name, connect) => {
    test('cannot read', async () => {
      await rules.writeAsServer(getPath(rules.uid), data);
      await assertFails(getDoc(doc(await connect(), getPath(rules.uid))));
    });

    test('cannot write', async () => {
      await assertFails(setDoc(doc(await connect(), getPath(rules.uid)), data));
    });
  });
}
