import Constants from 'expo-constants';
import * as firebaseAuth from 'firebase/auth';
import { Platform } from 'react-native';
import firebaseConfiguration from '../firebase.dev.json';
import { createEmulatorServices } from './emulatorServices';

const PROJECT_ID = 'demo-saoek';

/** Connects to the emulators of `npm run dev`, which run on the computer that serves the bundle. */
export function connectToDevServer({ keyValueStorage }) {
  const host = Constants.expoConfig.hostUri?.split(':')[0] ?? '127.0.0.1';
  const { auth, firestore, functions } = firebaseConfiguration.emulators;
  const settings = {
    projectId: PROJECT_ID,
    authHost: `${host}:${auth.port}`,
    firestoreHost: `${host}:${firestore.port}`,
    functionsUrl: `http://${host}:${functions.port}/${PROJECT_ID}/us-central1`,
  };
  const persistence =
    Platform.OS === 'web'
      ? firebaseAuth.browserLocalPersistence
      : firebaseAuth.getReactNativePersistence(keyValueStorage);
  return createEmulatorServices(settings, { persistence });
}
