import { createAuth, fetchIdToken } from './auth';
import { createFunctionsClient } from './functions';
import { connectFirestoreCloud } from './sync/firestoreCloud';

/** Builds the services that talk to Firebase, from its initialised Auth and Firestore Lite instances. */
export function createFirebaseServices({ firebaseAuth, firestore, functionsUrl }) {
  const functions = createFunctionsClient({ baseUrl: functionsUrl, getIdToken: () => fetchIdToken(firebaseAuth) });
  return {
    auth: createAuth({ firebaseAuth, functions }),
    functions,
    connectCloud: (uid) => connectFirestoreCloud(firestore, uid),
  };
}
