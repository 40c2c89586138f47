import { registerRootComponent } from 'expo';
import { initializeApp } from 'firebase/app';
import { getReactNativePersistence, initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore/lite';
import { App } from './App';
import { readConfiguration } from './services/configuration';
import { startCrashReports } from './services/crashReports';
import { createDeviceServices } from './services/deviceServices';
import { createDocumentServices } from './services/documentServices';
import { createFirebaseServices } from './services/firebaseServices';

const configuration = readConfiguration();
const crashReports = startCrashReports(configuration.sentryDsn);
const deviceServices = createDeviceServices();
const firebaseApp = initializeApp(configuration.firebase);

const services = {
  ...deviceServices,
  ...createDocumentServices(),
  ...createFirebaseServices({
    firebaseAuth: initializeAuth(firebaseApp, {
      persistence: getReactNativePersistence(deviceServices.keyValueStorage),
    }),
    firestore: getFirestore(firebaseApp),
    functionsUrl: configuration.functionsUrl,
  }),
  crashReports,
};

registerRootComponent(() => <App services={services} />);
