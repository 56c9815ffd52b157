import * as Sentry from '@sentry/react-native';

export interface CrashReporter {
  reportError(error: unknown): void;
}

/**
 * Keeps the error types, stack traces, release and device model, and drops everything else.
 * Messages are dropped too, because they can quote a record or a URL.
 */
export function scrubEvent(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  const { event_id, timestamp, platform, level, release, dist, environment, sdk, debug_meta } =
    event;
  const exceptions = event.exception?.values?.map(({ type, stacktrace, mechanism }) => ({
    type,
    stacktrace,
    mechanism,
  }));
  return {
    type: undefined,
    ...{ event_id, timestamp, platform, level, release, dist, environment, sdk, debug_meta },
    exception: { values: exceptions },
    contexts: { os: event.contexts?.os, device: { model: event.contexts?.device?.model } },
  };
}

/** Without a `dsn` Sentry is not started, and errors go only to the console. */
export function createCrashReporter(dsn: string | undefined): CrashReporter {
  if (!dsn) {
    return { reportError: error => console.error(error) };
  }
  Sentry.init({
    dsn,
    sendDefaultPii: false,
    // Native crashes bypass beforeSend, so breadcrumbs, which hold URLs, are never collected.
    maxBreadcrumbs: 0,
    beforeSend: scrubEvent,
  });
  return { reportError: error => Sentry.captureException(error) };
}
