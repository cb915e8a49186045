import * as Sentry from '@sentry/react-native';

const SECRETS = /[^\s@]+@[^\s@]+|[\w-]{32,}/g;

/** Keeps the error, its stack and the device's model. Addresses and tokens in its text are masked. */
export function withoutPersonalData(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  const { user, request, breadcrumbs, extra, server_name, message, ...kept } = event;
  const values = event.exception?.values?.map((exception) => ({
    ...exception,
    value: exception.value?.replace(SECRETS, '[hidden]'),
  }));
  return { ...kept, exception: { values } };
}

/** Does nothing in a build that was given no DSN. */
export function startCrashReports(dsn: string | undefined): void {
  if (!dsn) return;
  Sentry.init({
    dsn,
    sendDefaultPii: false,
    // Breadcrumbs would hold request addresses and whatever was logged, in native reports too.
    maxBreadcrumbs: 0,
    enableAutoSessionTracking: false,
    beforeSend: withoutPersonalData,
  });
}

export function reportCrash(error: unknown): void {
  Sentry.captureException(error);
}
