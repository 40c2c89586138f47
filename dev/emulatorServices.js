import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore/lite';
import { createFirebaseServices } from '../services/firebaseServices';
import { createBillingStandIn } from './standIns/billingStandIn';

/** Builds the production Firebase services on the emulators. Each `appName` is a separate client, like a phone. */
export function createEmulatorServices({ projectId, authHost, firestoreHost, functionsUrl }, { persistence, appName }) {
  const app = initializeApp({ projectId, apiKey: 'emulator' }, appName);
  const firebaseAuth = initializeAuth(app, { persistence });
  connectAuthEmulator(firebaseAuth, `http://${authHost}`, { disableWarnings: true });
  const firestore = getFirestore(app);
  const [hostname, port] = firestoreHost.split(':');
  connectFirestoreEmulator(firestore, hostname, Number(port));
  const services = createFirebaseServices({ firebaseAuth, firestore, functionsUrl });
  return { ...services, billing: createBillingStandIn(services.functions) };
}
