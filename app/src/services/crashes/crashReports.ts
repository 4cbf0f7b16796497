import { scrubEvent } from "./scrub";

type Sentry = typeof import("@sentry/react-native");

let sentry: Promise<Sentry | undefined> | undefined;

/** The library is large, so it is loaded only when there is somewhere to report to. */
async function loadSentry(dsn: string): Promise<Sentry> {
  const loaded = await import("@sentry/react-native");
  loaded.init({
    dsn,
    sendDefaultPii: false,
    enableAutoSessionTracking: false,
    // They quote labels and searches, and a native crash's never pass through `beforeSend`.
    maxBreadcrumbs: 0,
    beforeSend: scrubEvent,
  });
  return loaded;
}

export function startCrashReports(dsn: string | undefined): void {
  // A browser that can't fetch the library goes on without reports.
  if (dsn) sentry = loadSentry(dsn).catch(() => undefined);
}

/** For an error that React caught. Sentry hears of uncaught ones by itself. */
export async function reportCrash(
  error: unknown,
  componentStack: string | null | undefined,
): Promise<void> {
  (await sentry)?.captureException(error, { contexts: { react: { componentStack } } });
}
