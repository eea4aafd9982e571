import * as Sentry from '@sentry/react-native';

export type ReportError = (error: Error) => void;

/** Keeps an allowlist of fields: an error's message, for one, can quote what the student wrote. */
function scrubEvent(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  const { event_id, timestamp, level, platform, release, dist, environment, sdk, debug_meta } =
    event;
  const { device, os } = event.contexts ?? {};
  const exceptions = event.exception?.values?.map(({ type, stacktrace, mechanism }) => ({
    type,
    stacktrace,
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
  }));
  return {
    type: undefined,
    event_id,
    timestamp,
    level,
    platform,
    release,
    dist,
    environment,
    sdk,
    debug_meta,
    contexts: { device: { model: device?.model }, os: { name: os?.name, version: os?.version } },
    exception: { values: exceptions },
  };
}

/** Starts Sentry if `dsn` is set. Without it, the returned function sends nothing. */
export function startCrashReporting(dsn: string | undefined): ReportError {
  if (dsn) {
    Sentry.init({
      dsn,
      beforeSend: scrubEvent,
      // Native crashes bypass beforeSend, so breadcrumbs, which hold URLs and logs, are not kept.
      maxBreadcrumbs: 0,
      enableAutoSessionTracking: false,
    });
  }
  return (error) => void Sentry.captureException(error);
}
