import { HttpsError, onCall } from 'firebase-functions/v2/https';
import { getDeletionMarker } from './documents.js';

/** Creates the error of a refused call. The app chooses its message from `reason`, and `message` is for logs. */
export function createRefusal(code, reason, message, details = {}) {
  return new HttpsError(code, message, { reason, ...details });
}

function parseData(schema, data) {
  const parsed = schema.safeParse(data);
  if (!parsed.success) {
    const fields = parsed.error.issues.map((issue) => issue.path.join('.'));
    throw createRefusal('invalid-argument', 'invalidArgument', `Invalid fields: ${fields.join(', ')}.`, { fields });
  }
  return parsed.data;
}

/** Google's front end appends the client's address to X-Forwarded-For. The client controls every earlier entry. */
function getCallerAddress(rawRequest) {
  return rawRequest.headers['x-forwarded-for']?.split(',').at(-1).trim() ?? 'unknown';
}

const REVOKED_TOKEN_CODES = ['auth/id-token-revoked', 'auth/user-disabled', 'auth/user-not-found'];

/** An ID token outlives its user by up to an hour, and `onCall` checks neither deletion nor revocation. */
async function assertActiveUser({ auth, firestore }, requestAuth) {
  if (!requestAuth) {
    throw createRefusal('unauthenticated', 'signedOut', 'The request has no ID token.');
  }
  if ((await getDeletionMarker(firestore, requestAuth.uid).get()).exists) {
    throw createRefusal('permission-denied', 'accountDeleted', 'The account has a deletion marker.');
  }
  const token = await auth.verifyIdToken(requestAuth.rawToken, true).catch((error) => {
    throw REVOKED_TOKEN_CODES.includes(error.code)
      ? createRefusal('unauthenticated', 'signedOut', `The ID token was rejected with ${error.code}.`)
      : error;
  });
  if (!token.email_verified) {
    throw createRefusal('permission-denied', 'emailUnverified', 'The ID token has no verified e-mail address.');
  }
}

/**
 * Defines a callable that needs no sign-in. `schema` is the zod schema of the request data, `options` are those of
 * `onCall`, and `handler` receives `{ data, callerAddress }`.
 */
export function definePublicCallable({ schema, options = {} }, handler) {
  return onCall(options, async (request) =>
    handler({ data: parseData(schema, request.data), callerAddress: getCallerAddress(request.rawRequest) }),
  );
}

/** Defines a callable for a signed-in, verified user whose account is not deleted. `handler` receives `{ data, uid }`. */
export function defineUserCallable(dependencies, { schema, options = {} }, handler) {
  return onCall(options, async (request) => {
    await assertActiveUser(dependencies, request.auth);
    return handler({ data: parseData(schema, request.data), uid: request.auth.uid });
  });
}
