import * as Sentry from '@sentry/react-native';

import { createNativeCrashReporter } from '../nativeCrashReporter';

jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn() }));

const DSN = 'https://key@sentry.invalid/1';
const RELEASE_BUILD = { isDev: false, nodeEnv: 'production', dsn: DSN };

function createReporter({ isDev, nodeEnv, dsn }) {
  jest.replaceProperty(globalThis, '__DEV__', isDev);
  Object.assign(process.env, { NODE_ENV: nodeEnv, EXPO_PUBLIC_SENTRY_DSN: dsn });
  return createNativeCrashReporter();
}

function getSentEvent(event) {
  createReporter(RELEASE_BUILD);
  return Sentry.init.mock.lastCall[0].beforeSend(event);
}

afterEach(() => {
  Object.assign(process.env, { NODE_ENV: 'test', EXPO_PUBLIC_SENTRY_DSN: '' });
  jest.restoreAllMocks();
  jest.clearAllMocks();
});

test('a release build with a DSN reports errors to Sentry', () => {
  const error = new Error('Disk failure');

  createReporter(RELEASE_BUILD).reportError(error);

  expect(Sentry.init).toHaveBeenCalledWith(expect.objectContaining({ dsn: DSN }));
  expect(Sentry.captureException).toHaveBeenCalledWith(error);
});

test.each([
  ['in development', { isDev: true }],
  ['in tests', { nodeEnv: 'test' }],
  ['without a DSN', { dsn: '' }],
])('errors go to the console and Sentry stays off %s', (_, overrides) => {
  const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const error = new Error('Disk failure');

  createReporter({ ...RELEASE_BUILD, ...overrides }).reportError(error);

  expect(Sentry.init).not.toHaveBeenCalled();
  expect(Sentry.captureException).not.toHaveBeenCalled();
  expect(logError).toHaveBeenCalledWith(error);
});

test('Sentry collects no breadcrumbs and no default personal data', () => {
  createReporter(RELEASE_BUILD);

  expect(Sentry.init.mock.lastCall[0]).toMatchObject({ maxBreadcrumbs: 0, sendDefaultPii: false });
});

test.each([
  ['a token', 'Bad header Bearer eyJhbGci.eyJzdWIi.sig-_x', 'Bad header Bearer [?]'],
  ['an e-mail address', 'No user operator@example.com found', 'No user [?] found'],
  ['a reading', 'Value 11.61 is invalid', 'Value [?].[?] is invalid'],
  ['query parameters', 'Failed query: insert\nparams: secret,\nmore', 'Failed query: insert\n[?]'],
])('%s is removed from an error message', (_, text, expectedText) => {
  const event = getSentEvent({ message: text, exception: { values: [{ value: text }] } });

  expect(event.message).toBe(expectedText);
  expect(event.exception.values[0].value).toBe(expectedText);
});

test('an event keeps its stack trace and loses its user, request and extra data', () => {
  const exception = { values: [{ type: 'TypeError', stacktrace: { frames: [{ lineno: 12 }] } }] };

  const event = getSentEvent({
    exception,
    user: { email: 'operator@example.com' },
    request: { headers: { Authorization: 'Bearer secret' } },
    extra: { __serialized__: { tempC: 4.5 } },
  });

  expect(event).toEqual({ exception });
});
