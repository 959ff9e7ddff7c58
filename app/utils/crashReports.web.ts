// Bugsnag's Expo client cannot load in a browser, so the web build reports nothing.
export function startCrashReports(): void {}
export function setReportedMember(): void {}
export function reportError(): void {}
export function reportFailedCall(): void {}
