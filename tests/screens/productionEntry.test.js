import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { createTestServices } from '../support/renderApp';

// Only native modules are replaced. Nobody is signed in, so Firebase sends no request.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));
jest.mock('@sentry/react-native', () => ({ init() {} }));
jest.mock('expo-constants', () => ({ expoConfig: { version: '1.0.0' } }));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync() {}, deleteDatabaseAsync() {} }));
jest.mock('expo-sqlite/kv-store', () => ({
  AsyncStorage: { getItem: async () => null, setItem: async () => {}, removeItem: async () => {} },
}));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

let Root;

beforeAll(() => {
  Object.assign(process.env, {
    EXPO_PUBLIC_FIREBASE_API_KEY: 'test',
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'demo-saoek',
    EXPO_PUBLIC_FIREBASE_APP_ID: 'test',
    EXPO_PUBLIC_FUNCTIONS_URL: 'http://127.0.0.1',
    EXPO_PUBLIC_SENTRY_DSN: 'test',
  });
  require('../../index');
  [[Root]] = registerRootComponent.mock.calls;
});

test('the production entry starts at the disclaimer', async () => {
  render(<Root />);
  expect(await screen.findByText('I understand and accept')).toBeOnTheScreen();
});

test('the production entry supplies every service that the screen tests replace', () => {
  const { connection: _connection, ...testServices } = createTestServices();
  expect(Object.keys(Root().props.services)).toEqual(expect.arrayContaining(Object.keys(testServices)));
});
