import { registerRootComponent } from 'expo';
import { initializeApp } from 'firebase/app';
import { getReactNativePersistence, initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore/lite';
import { Linking } from 'react-native';
import { App } from './App';
import { createBilling } from './services/billing';
import { readConfiguration } from './services/configuration';
import { startCrashReports } from './services/crashReports';
import { createDeviceServices } from './services/deviceServices';
import { createDocumentServices } from './services/documentServices';
import { createFirebaseServices } from './services/firebaseServices';

const configuration = readConfiguration();
const crashReports = startCrashReports(configuration.sentryDsn);
const deviceServices = createDeviceServices();
const firebaseApp = initializeApp(configuration.firebase);
const firebaseServices = createFirebaseServices({
  firebaseAuth: initializeAuth(firebaseApp, {
    persistence: getReactNativePersistence(deviceServices.keyValueStorage),
  }),
  firestore: getFirestore(firebaseApp),
  functionsUrl: configuration.functionsUrl,
});

const services = {
  ...deviceServices,
  ...createDocumentServices(),
  ...firebaseServices,
  billing: createBilling({
    functions: firebaseServices.functions,
    checkoutUrl: configuration.checkoutUrl,
    openUrl: (url) => Linking.openURL(url),
  }),
  crashReports,
};

registerRootComponent(() => <App services={services} />);
