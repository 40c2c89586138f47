export const consoleCrashReports = { reportError: (error) => console.error(error) };
