import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { App } from '../App';
import { createDeviceServices } from '../services/deviceServices';
import { createDocumentServices } from '../services/documentServices';
import { connectToDevServer } from './connectToDevServer';
import { DeveloperPanel } from './panel/DeveloperPanel';
import { createBrowserDocumentServices } from './preview/browserDocumentServices';
import { prepareBrowser } from './preview/prepareBrowser';
import { createSceneServices } from './preview/sceneServices';
import { consoleCrashReports } from './standIns/consoleCrashReports';

const isBrowser = Platform.OS === 'web';
if (isBrowser) prepareBrowser();

// `npm run screenshots` sets this global before the page loads.
const { screenshotScene } = globalThis;
const deviceServices = {
  ...createDeviceServices(),
  ...(isBrowser ? createBrowserDocumentServices() : createDocumentServices()),
  crashReports: consoleCrashReports,
};
const services = screenshotScene
  ? createSceneServices(deviceServices, screenshotScene)
  : { ...deviceServices, ...connectToDevServer(deviceServices), PlanAccessory: DeveloperPanel };

registerRootComponent(() => <App services={services} />);
