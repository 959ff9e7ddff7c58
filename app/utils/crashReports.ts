import Bugsnag, { type Event } from '@bugsnag/expo';
import { hasNetwork } from './network';
import type { Failure } from './failure';
import { BUGSNAG_API_KEY } from './settings';

/** Only for a Bugsnag that is not the vendor's own. */
const BUGSNAG_URL: string | undefined = process.env.EXPO_PUBLIC_BUGSNAG_URL;

/** Where Bugsnag copies a thrown value that is not an Error, which could be anything. */
const THROWN_VALUES = ['ErrorUtils globalHandler', 'promise rejection tracking', 'error cause'];

function keepOnlyProfileId(event: Event): void {
  // Bugsnag puts in its own id for the device, and uses it as the user's when signed out.
  delete event.device.id;
  event.setUser(Bugsnag.getUser().id);
  for (const section of THROWN_VALUES) event.clearMetadata(section);
}

export function startCrashReports(): void {
  if (!BUGSNAG_API_KEY) return;
  try {
    Bugsnag.start({
      apiKey: BUGSNAG_API_KEY,
      ...(BUGSNAG_URL && { endpoints: { notify: BUGSNAG_URL, sessions: BUGSNAG_URL } }),
      autoTrackSessions: false,
      // Breadcrumbs would carry full addresses and console text.
      enabledBreadcrumbTypes: [],
      maxBreadcrumbs: 0,
      logger: null,
      onError: keepOnlyProfileId,
    });
  } catch {
    // It reads the keychain on starting. The app runs just as well without it.
  }
}

export function setReportedMember(profileId: string | undefined): void {
  if (Bugsnag.isStarted()) Bugsnag.setUser(profileId);
}

export function reportError(error: Error): void {
  if (Bugsnag.isStarted()) Bugsnag.notify(error, (event) => void (event.severity = 'error'));
}

/** Sends the route and the failure's code: no ids, query, body or message. */
export function reportFailedCall(method: string, path: string, { code, status }: Failure): void {
  if (!Bugsnag.isStarted()) return;
  const route = `${method} ${path.replace(/[\da-f-]{36}/gi, ':id')}`;
  const error = new Error(`${route}: ${code}`);
  error.name = 'FailedCall';
  void hasNetwork().then((connected) => {
    // Offline, every call fails and Bugsnag is out of reach too.
    if (!connected) return;
    Bugsnag.notify(error, (event) => {
      event.context = route;
      event.groupingHash = error.message;
      event.severity = status && status < 500 ? 'info' : 'warning';
    });
  });
}
