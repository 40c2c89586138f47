import { createHmac, randomBytes, randomInt, timingSafeEqual } from 'node:crypto';
import { CODE_LENGTH, CODE_LIFETIME_MINUTES, codeSchema, emailSchema, LANGUAGES } from '@saoek/engine/account.js';
import * as logger from 'firebase-functions/logger';
import { z } from 'zod';
import { createRefusal, definePublicCallable } from '../common/callable.js';
import { getDeletionMarker } from '../common/documents.js';
import { enforceRateLimit } from '../common/rateLimit.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../common/time.js';
import { composeCodeMail } from './codeMail.js';

const MAXIMUM_FAILURE_COUNT = 5;
const EMAIL_LIMITS = [
  { maxCount: 5, windowMs: HOUR_MS },
  { maxCount: 15, windowMs: DAY_MS },
];
// Mobile networks put many phones behind one IP address.
const CALLER_LIMITS = [{ maxCount: 60, windowMs: HOUR_MS }];

const requestCodeSchema = z.object({ email: emailSchema, language: z.enum(LANGUAGES).default('th') });
const verifyCodeSchema = z.object({ email: emailSchema, code: codeSchema });

export function createSignInFunctions(dependencies) {
  const { auth, firestore, mailer, getCodeSecret, getTime } = dependencies;

  /** The key keeps a copy of the database from revealing codes and addresses, which are too few to hash without one. */
  function computeHash(...parts) {
    return createHmac('sha256', getCodeSecret()).update(JSON.stringify(parts)).digest('hex');
  }

  function getCodeDocument(email) {
    return firestore.collection('signInCodes').doc(computeHash('email', email));
  }

  /** Reads no account, so neither its result nor its duration depends on whether one exists. */
  async function requestCode({ data: { email, language }, callerAddress }) {
    await enforceRateLimit(dependencies, computeHash('caller', callerAddress), CALLER_LIMITS);
    await enforceRateLimit(dependencies, computeHash('email', email), EMAIL_LIMITS);

    const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
    await getCodeDocument(email).set({
      codeHash: computeHash('code', email, code),
      failureCount: 0,
      expiresAt: new Date(getTime() + CODE_LIFETIME_MINUTES * MINUTE_MS),
    });
    const mail = composeCodeMail({ code, language, lifetimeMinutes: CODE_LIFETIME_MINUTES });
    await mailer.sendMail({ to: email, ...mail }).catch((error) => {
      logger.error('sendMail failed.', { code: error.code, responseCode: error.responseCode });
      throw createRefusal('unavailable', 'mailFailed', 'The SMTP server did not accept the message.');
    });
    return {};
  }

  /** Consumes the code and returns null, or returns the refusal. Throwing would roll back the failure count. */
  function consumeCode(email, code) {
    const reference = getCodeDocument(email);
    return firestore.runTransaction(async (transaction) => {
      const stored = (await transaction.get(reference)).data();
      if (!stored || stored.expiresAt.toMillis() <= getTime()) {
        return createRefusal('failed-precondition', 'codeExpired', 'The e-mail address has no current code.');
      }
      if (stored.failureCount >= MAXIMUM_FAILURE_COUNT) {
        return createRefusal(
          'failed-precondition',
          'codeVoided',
          `The code has failed ${MAXIMUM_FAILURE_COUNT} times.`,
        );
      }
      if (timingSafeEqual(Buffer.from(stored.codeHash), Buffer.from(computeHash('code', email, code)))) {
        transaction.delete(reference);
        return null;
      }
      const failureCount = stored.failureCount + 1;
      transaction.update(reference, { failureCount });
      return createRefusal('invalid-argument', 'codeWrong', 'The code does not match.', {
        remainingAttemptCount: MAXIMUM_FAILURE_COUNT - failureCount,
      });
    });
  }

  function findUser(email) {
    return auth.getUserByEmail(email).catch((error) => {
      if (error.code === 'auth/user-not-found') return null;
      throw error;
    });
  }

  /** Anyone can register another person's address with a password. That access ends before the address is verified. */
  async function reclaimUnverifiedUser(uid) {
    await auth.updateUser(uid, { password: randomBytes(32).toString('base64url') });
    await auth.revokeRefreshTokens(uid);
    await auth.updateUser(uid, { emailVerified: true });
  }

  async function verifyCode({ data: { email, code } }) {
    const refusal = await consumeCode(email, code);
    if (refusal) throw refusal;

    const existingUser = await findUser(email);
    const user = existingUser ?? (await auth.createUser({ email, emailVerified: true }));
    if ((await getDeletionMarker(firestore, user.uid).get()).exists) {
      throw createRefusal('failed-precondition', 'deletionPending', 'The deletion of the account is not finished.');
    }
    if (!user.emailVerified) await reclaimUnverifiedUser(user.uid);
    return { customToken: await auth.createCustomToken(user.uid), isNewAccount: !existingUser?.emailVerified };
  }

  return {
    requestCode: definePublicCallable({ schema: requestCodeSchema }, requestCode),
    verifyCode: definePublicCallable({ schema: verifyCodeSchema }, verifyCode),
  };
}
