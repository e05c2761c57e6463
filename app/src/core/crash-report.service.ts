import { SENTRY_DSN } from '../config/environment';
import { anonymousEvent } from './crash-report.util';

async function loadSentry() {
  const { init, setUser, captureException } =
    await import('@sentry/react-native');
  init({
    dsn: SENTRY_DSN,
    // The native layer caches events on disk and never passes them to beforeSend.
    enableNative: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    maxBreadcrumbs: 0,
    beforeSend: anonymousEvent,
  });
  return { setUser, captureException };
}

let sentry: Promise<Awaited<ReturnType<typeof loadSentry>> | null> | undefined;

/** Without a DSN, Sentry is never loaded and the calls below do nothing. */
export function startCrashReports() {
  if (SENTRY_DSN) {
    // A reporter that cannot load must not become a crash of its own.
    sentry ??= loadSentry().catch(() => null);
  }
}

export function setCrashReportUser(id: string | null) {
  sentry?.then(loaded => loaded?.setUser(id === null ? null : { id }));
}

export function reportCrash(error: unknown) {
  sentry?.then(loaded => loaded?.captureException(error));
}
