import { readConfiguration } from '../../../services/configuration';

test('names each missing setting of the app', () => {
  jest.replaceProperty(process, 'env', { EXPO_PUBLIC_FIREBASE_API_KEY: 'key', EXPO_PUBLIC_FIREBASE_APP_ID: ' ' });
  expect(readConfiguration).toThrow(
    'EXPO_PUBLIC_FIREBASE_PROJECT_ID, EXPO_PUBLIC_FIREBASE_APP_ID, EXPO_PUBLIC_FUNCTIONS_URL',
  );
});

afterEach(() => jest.restoreAllMocks());
