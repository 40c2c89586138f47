import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { App } from '../App';
import { createDeviceServices } from '../services/deviceServices';
import { connectToDevServer } from './connectToDevServer';
import { prepareBrowser } from './preview/prepareBrowser';
import { createSceneServices } from './preview/sceneServices';
import { consoleCrashReports } from './standIns/consoleCrashReports';

if (Platform.OS === 'web') prepareBrowser();

// `npm run screenshots` sets this global before the page loads.
const { screenshotScene } = globalThis;
const deviceServices = { ...createDeviceServices(), crashReports: consoleCrashReports };
const services = screenshotScene
  ? createSceneServices(deviceServices, screenshotScene)
  : { ...deviceServices, ...connectToDevServer(deviceServices) };

registerRootComponent(() => <App services={services} />);
