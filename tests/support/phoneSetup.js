import { notifyManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';
import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...require('@gorhom/bottom-sheet/mock') }));

for (const [name, value] of Object.entries(globalThis.nodeFetchGlobals)) {
  Object.defineProperty(globalThis, name, { value, writable: true, configurable: true });
}

configure({ asyncUtilTimeout: 20000 });

// react-query notifies its observers from a timer, outside the act scope of the event that caused the change.
notifyManager.setNotifyFunction((notify) => act(notify));
