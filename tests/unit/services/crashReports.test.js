import * as Sentry from '@sentry/react-native';
import { startCrashReports } from '../../../services/crashReports';

jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn() }));

afterEach(() => {
  jest.clearAllMocks();
  jest.restoreAllMocks();
});

test('starts Sentry with no personal data and no breadcrumbs', () => {
  startCrashReports('dsn');
  expect(Sentry.init).toHaveBeenCalledWith({ dsn: 'dsn', sendDefaultPii: false, maxBreadcrumbs: 0 });
});

test('names the missing setting and does not start Sentry', () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  startCrashReports(undefined);
  expect(warn).toHaveBeenCalledWith(expect.stringContaining('EXPO_PUBLIC_SENTRY_DSN'));
  expect(Sentry.init).not.toHaveBeenCalled();
});
