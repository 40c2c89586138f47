import { createAccount, createEmail, fetchIdToken, readMails } from '../support/emulators';
import { createTestServer, expectRefusal } from '../support/testServer';

jest.mock('firebase-functions/logger');

const MINUTE_MS = 60000;

let server;
let email;

beforeEach(() => {
  server = createTestServer();
  email = createEmail();
});

afterEach(() => jest.restoreAllMocks());

async function requestCode(address = email) {
  await server.call('requestCode', { email: address, language: 'en' });
  return readMails(address).at(-1).code;
}

function verifyCode(code, address = email) {
  return server.call('verifyCode', { email: address, code });
}

function createWrongCode(code) {
  return code === '000000' ? '000001' : '000000';
}

describe('requestCode', () => {
  test.each([
    ['th', 'รหัสเข้าสู่ระบบเสาเอกของคุณ'],
    ['en', 'Your SaoEk sign-in code'],
  ])('mails six digits in the language %s', async (language, subject) => {
    await server.call('requestCode', { email, language });
    expect(readMails(email)).toMatchObject([{ subject, code: expect.stringMatching(/^\d{6}$/) }]);
  });

  test('stores neither the code nor the address', async () => {
    const code = await requestCode();
    const { docs } = await server.firestore.collection('signInCodes').get();
    const storedValues = docs.flatMap((document) => [document.id, ...Object.values(document.data()).map(String)]);
    expect(storedValues).not.toContain(code);
    expect(storedValues.join()).not.toContain(email);
  });

  test('answers the same whether or not the account exists', async () => {
    const account = await createAccount();
    expect(await server.call('requestCode', { email: account.email })).toEqual(
      await server.call('requestCode', { email }),
    );
  });

  test.each(['owner', 'a@saoek.test,b@saoek.test', 42])('refuses the address %p', async (address) => {
    await expectRefusal(server.call('requestCode', { email: address }), 'invalidArgument');
  });

  test('refuses the sixth request for an address in an hour, from any caller', async () => {
    for (let count = 0; count < 5; count += 1) await requestCode();
    await expectRefusal(createTestServer().call('requestCode', { email }), 'rateLimited');
  });

  test('accepts the address again after the hour', async () => {
    for (let count = 0; count < 5; count += 1) await requestCode();
    server.advanceTime(60 * MINUTE_MS);
    await requestCode();
    expect(readMails(email)).toHaveLength(6);
  });

  test('refuses the 61st request of a caller in an hour', async () => {
    server = createTestServer({ mailer: { sendMail: async () => {} } });
    for (let count = 0; count < 60; count += 1) await server.call('requestCode', { email: createEmail() });
    await expect(server.call('requestCode', { email })).rejects.toMatchObject({
      details: { reason: 'rateLimited', retryAfterSeconds: 3600 },
    });
  });

  test('reports a mail that was not sent', async () => {
    server = createTestServer({ mailer: { sendMail: () => Promise.reject(new Error('ECONNREFUSED')) } });
    await expectRefusal(server.call('requestCode', { email }), 'mailFailed');
  });
});

describe('verifyCode', () => {
  test('creates a verified account for a new address', async () => {
    const result = await verifyCode(await requestCode());
    expect(result).toEqual({ customToken: expect.any(String), isNewAccount: true });
    expect(await server.auth.getUserByEmail(email)).toMatchObject({ emailVerified: true });
  });

  test('keeps the password of a verified account', async () => {
    const account = await createAccount();
    await verifyCode(await requestCode(account.email), account.email);
    await expect(fetchIdToken(account)).resolves.toEqual(expect.any(String));
  });

  test('ignores letter case and spaces in the address', async () => {
    const code = await requestCode();
    await expect(verifyCode(code, ` ${email.toUpperCase().replace('@', ' @')} `)).resolves.toBeDefined();
  });

  test('refuses a wrong code and counts the attempts that remain', async () => {
    await expect(verifyCode(createWrongCode(await requestCode()))).rejects.toMatchObject({
      details: { reason: 'codeWrong', remainingAttemptCount: 4 },
    });
  });

  test('refuses a code after ten minutes', async () => {
    const code = await requestCode();
    server.advanceTime(10 * MINUTE_MS);
    await expectRefusal(verifyCode(code), 'codeExpired');
  });

  test('accepts a code once', async () => {
    const code = await requestCode();
    await verifyCode(code);
    await expectRefusal(verifyCode(code), 'codeExpired');
  });

  test('voids the code after five failures', async () => {
    const code = await requestCode();
    for (let count = 0; count < 5; count += 1) await expectRefusal(verifyCode(createWrongCode(code)), 'codeWrong');
    await expectRefusal(verifyCode(code), 'codeVoided');
  });

  test('compares only five of eight parallel guesses', async () => {
    const wrongCode = createWrongCode(await requestCode());
    const errors = await Promise.all(Array.from({ length: 8 }, () => verifyCode(wrongCode).catch((error) => error)));
    expect(errors.filter((error) => error.details?.reason === 'codeWrong')).toHaveLength(5);
  });

  test('ends the password of an unverified account', async () => {
    const account = await createAccount({ emailVerified: false });
    await verifyCode(await requestCode(account.email), account.email);
    await expect(fetchIdToken(account)).rejects.toMatchObject({ status: 400 });
  });

  test('revokes the tokens of an unverified account before it verifies the address', async () => {
    const account = await createAccount({ emailVerified: false });
    const code = await requestCode(account.email);
    jest.spyOn(server.auth, 'revokeRefreshTokens').mockRejectedValue(new Error('Revocation failed.'));
    await expect(verifyCode(code, account.email)).rejects.toThrow('Revocation failed.');
    expect(await server.auth.getUser(account.uid)).toMatchObject({ emailVerified: false });
  });

  test('refuses an account whose deletion is not finished', async () => {
    const account = await createAccount();
    await server.firestore.doc(`deletions/${account.uid}`).set({ finished: true });
    await expectRefusal(verifyCode(await requestCode(account.email), account.email), 'deletionPending');
  });
});
