import {
  onAuthStateChanged,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  signOut,
  updatePassword,
} from 'firebase/auth';
import { DELETION_CONFIRMATION } from '@saoek/engine/account.js';
import { rejectOnTimeout, ServiceError } from './serviceError';

const TIMEOUT_MS = 20000;
const DELETION_TIMEOUT_MS = 60000;

const REASONS_BY_CODE = {
  'auth/invalid-credential': 'passwordWrong',
  'auth/wrong-password': 'passwordWrong',
  'auth/user-not-found': 'passwordWrong',
  'auth/user-disabled': 'accountDisabled',
  'auth/too-many-requests': 'tooManyAttempts',
  'auth/weak-password': 'passwordWeak',
  'auth/password-does-not-meet-requirements': 'passwordWeak',
  'auth/requires-recent-login': 'signedOut',
  'auth/user-token-expired': 'signedOut',
  'auth/network-request-failed': 'unreachable',
};

function sendRequest(request) {
  const converted = request.catch((error) => {
    throw new ServiceError(REASONS_BY_CODE[error.code] ?? 'unknown', { cause: error });
  });
  return rejectOnTimeout(converted, TIMEOUT_MS);
}

/** Returns the ID token of the signed-in user, which Firebase refreshes when it has expired. */
export async function fetchIdToken(firebaseAuth) {
  await firebaseAuth.authStateReady();
  if (!firebaseAuth.currentUser) throw new ServiceError('signedOut');
  return sendRequest(firebaseAuth.currentUser.getIdToken());
}

/** Creates the account service on Firebase Authentication. Its methods reject with a `ServiceError`. */
export function createAuth({ firebaseAuth, functions }) {
  return {
    /** Calls `listener` with `{ uid, email }` or null, and returns the function that unsubscribes. */
    subscribe(listener) {
      return onAuthStateChanged(firebaseAuth, (user) =>
        listener(user?.emailVerified ? { uid: user.uid, email: user.email } : null),
      );
    },

    requestCode: ({ email, language }) => functions.callPublic('requestCode', { email, language }),

    /** Consumes the code and returns `{ customToken, isNewAccount }`. */
    verifyCode: ({ email, code }) => functions.callPublic('verifyCode', { email, code }),

    async signInWithToken(customToken) {
      await sendRequest(signInWithCustomToken(firebaseAuth, customToken));
    },

    async signInWithPassword({ email, password }) {
      const { user } = await sendRequest(signInWithEmailAndPassword(firebaseAuth, email, password));
      if (!user.emailVerified) {
        await signOut(firebaseAuth);
        throw new ServiceError('emailUnverified');
      }
    },

    setPassword: (password) => sendRequest(updatePassword(firebaseAuth.currentUser, password)),

    signOut: () => signOut(firebaseAuth),

    async deleteAccount() {
      try {
        await functions.call(
          'deleteAccount',
          { confirmation: DELETION_CONFIRMATION },
          { timeout: DELETION_TIMEOUT_MS },
        );
      } catch (error) {
        // An earlier attempt succeeded, and its response was lost.
        if (error.reason !== 'accountDeleted') throw error;
      }
    },
  };
}
