import Bugsnag from '@bugsnag/expo';
import type { Failure } from './failure';
import { BUGSNAG_API_KEY } from './settings';

export function startCrashReports(): void {
  if (!BUGSNAG_API_KEY) return;
  Bugsnag.start({ apiKey: BUGSNAG_API_KEY, autoTrackSessions: false, enabledBreadcrumbTypes: [] });
}

export function setReportedMember(profileId: string | undefined): void {
  if (Bugsnag.isStarted()) Bugsnag.setUser(profileId);
}

export function reportFailedCall(method: string, path: string, failure: Failure): void {
  if (Bugsnag.isStarted()) Bugsnag.notify(new Error(`${method} ${path}: ${failure.code}`));
}
