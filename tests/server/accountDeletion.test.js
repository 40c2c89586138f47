import { connectFunctions, createAccount, listServerDocuments } from '../support/emulators';
import { createTestServer, expectRefusal } from '../support/testServer';

jest.mock('firebase-functions/logger');

const CONFIRMED = { confirmation: 'DELETE' };

let server;
let account;

beforeEach(async () => {
  server = createTestServer();
  account = await createAccount();
  await server.firestore.doc(`users/${account.uid}/projects/p1`).set({ name: 'Warehouse' });
});

afterEach(() => jest.restoreAllMocks());

const listProjects = () => listServerDocuments(`users/${account.uid}/projects`);
const readMarker = async () => (await server.firestore.doc(`deletions/${account.uid}`).get()).data();

/** Runs the scheduled function on this test's marker only, because other test files share the emulator. */
async function runFinishDeletions() {
  const marker = await server.firestore.doc(`deletions/${account.uid}`).get();
  const markers = server.firestore.collection('deletions').where('__name__', '==', marker.ref);
  const firestore = Object.create(server.firestore);
  firestore.collection = (name) => (name === 'deletions' ? markers : server.firestore.collection(name));
  await createTestServer({ firestore, getTime: server.getTime }).functions.finishDeletions.run({});
}

describe('deleteAccount', () => {
  test('removes the documents and the auth record, through the Functions emulator', async () => {
    await connectFunctions(account).call('deleteAccount', CONFIRMED, { timeout: 50000 });
    expect(await listProjects()).toEqual([]);
    await expect(server.auth.getUser(account.uid)).rejects.toMatchObject({ code: 'auth/user-not-found' });
  });

  test('leaves other accounts alone', async () => {
    await server.call('deleteAccount', CONFIRMED, await createAccount());
    expect(await listProjects()).toHaveLength(1);
  });

  test('refuses a request without the confirmation', async () => {
    await expectRefusal(server.call('deleteAccount', { confirmation: 'yes' }, account), 'invalidArgument');
    expect(await readMarker()).toBeUndefined();
  });
});

describe('finishDeletions', () => {
  test('finishes an interrupted deletion', async () => {
    jest.spyOn(server.firestore, 'recursiveDelete').mockRejectedValueOnce(new Error('Deadline exceeded.'));
    await server.call('deleteAccount', CONFIRMED, account);
    expect(await listProjects()).toHaveLength(1);

    await runFinishDeletions();
    expect(await listProjects()).toEqual([]);
    await expect(server.auth.getUser(account.uid)).rejects.toMatchObject({ code: 'auth/user-not-found' });
  });

  test('removes a document that a running call wrote after the deletion', async () => {
    await server.call('deleteAccount', CONFIRMED, account);
    await server.firestore.doc(`users/${account.uid}/projects/late`).set({ name: 'Late' });
    await runFinishDeletions();
    expect(await listProjects()).toEqual([]);
  });

  test.each([
    [59, false],
    [60, true],
  ])('after %i minutes leaves the marker with finished = %s', async (minutes, finished) => {
    await server.call('deleteAccount', CONFIRMED, account);
    server.advanceTime(minutes * 60000);
    await runFinishDeletions();
    expect(await readMarker()).toMatchObject({ finished });
  });
});

describe('a user callable', () => {
  test('refuses a signed-out caller', async () => {
    await expectRefusal(server.call('deleteAccount', CONFIRMED), 'signedOut');
  });

  test('refuses an unverified caller', async () => {
    const unverified = await createAccount({ emailVerified: false });
    await expectRefusal(server.call('deleteAccount', CONFIRMED, unverified), 'emailUnverified');
  });

  test('refuses a disabled caller', async () => {
    await server.auth.updateUser(account.uid, { disabled: true });
    await expectRefusal(server.call('deleteAccount', CONFIRMED, account), 'signedOut');
  });

  test('refuses the token of a deleted account', async () => {
    await server.call('deleteAccount', CONFIRMED, account);
    await expectRefusal(server.call('deleteAccount', CONFIRMED, account), 'accountDeleted');
  });

  // The Auth emulator checks revocation whatever the argument is, so only the argument shows it.
  test('asks for the revocation check', async () => {
    const verifyIdToken = jest.spyOn(server.auth, 'verifyIdToken');
    await server.call('deleteAccount', CONFIRMED, account);
    expect(verifyIdToken).toHaveBeenCalledWith(account.idToken, true);
  });
});
