import * as Sentry from '@sentry/react-native';

/** Starts Sentry if `dsn` is set, and returns `{ reportError }`. */
export function startCrashReports(dsn) {
  if (!dsn) {
    console.warn('EXPO_PUBLIC_SENTRY_DSN is not set, so no crash report is sent.');
    return { reportError: (error) => console.error(error) };
  }
  // Breadcrumbs record console output, touched labels and request URLs, which can hold addresses and project content.
  Sentry.init({ dsn, sendDefaultPii: false, maxBreadcrumbs: 0 });
  return {
    reportError(error) {
      Sentry.captureException(error);
    },
  };
}
