import * as Sentry from '@sentry/react-native';

import type { CrashReporter } from './crashReporter';

/** What an error message may carry, in the order in which it is removed. */
const SENSITIVE_PATTERNS = [
  // The values that Drizzle appends to a failed query.
  /params:.*/gs,
  // A JWT.
  /eyJ[\w.-]+/g,
  // An e-mail address.
  /\S+@\S+/g,
  // Any word with a digit, which covers readings, raw records and shipment IDs.
  /\w*\d\w*/g,
];

function redactText(text: string | undefined): string | undefined {
  return SENSITIVE_PATTERNS.reduce((result, pattern) => result?.replace(pattern, '[?]'), text);
}

function redactEvent(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  const values = event.exception?.values?.map((exception) => ({
    ...exception,
    value: redactText(exception.value),
  }));
  return {
    ...event,
    message: redactText(event.message),
    exception: values && { values },
    extra: undefined,
    request: undefined,
    user: undefined,
  };
}

/** Starts Sentry in a release build that has a DSN. Otherwise errors go to the console only. */
export function createNativeCrashReporter(): CrashReporter {
  const dsn = process.env.EXPO_PUBLIC_SENTRY_DSN;
  if (__DEV__ || process.env.NODE_ENV === 'test' || !dsn) {
    // eslint-disable-next-line no-console -- The device log is the only destination without Sentry.
    return { reportError: (error) => console.error(error) };
  }

  Sentry.init({
    dsn,
    sendDefaultPii: false,
    // Breadcrumbs hold console output and URLs, whose search terms can be e-mail addresses.
    maxBreadcrumbs: 0,
    enableMemoryIntrospection: false,
    beforeSend: redactEvent,
  });
  return { reportError: (error) => Sentry.captureException(error) };
}
