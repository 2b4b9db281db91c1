// Crashlytics has no web version. The browser's console already shows failed requests.
export function startCrashReports() {}

export const reportError = (error: unknown) => console.error(error);

export function reportNetworkFailure(_request: string, _cause: string) {}
