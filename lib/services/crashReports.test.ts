import * as Sentry from '@sentry/react-native';

import { startCrashReporting } from './crashReports';

const mockSendEnvelope = jest.fn(async () => ({}));

// The real SDK, with a transport that records envelopes instead of sending them.
jest.mock('@sentry/react-native', () => {
  const sdk = jest.requireActual<typeof Sentry>('@sentry/react-native');
  const transport = () => ({ send: mockSendEnvelope, flush: async () => true });
  return {
    ...sdk,
    init: (options: Sentry.ReactNativeOptions) =>
      sdk.init({ ...options, enableNative: false, transport }),
  };
});

const DSN = 'https://key@sentry.invalid/1';
const PRIVATE_VALUES = [
  '271x+828=1370',
  'My essay draft',
  'Why subtract five',
  'mia@example.com',
] as const;
const [QUESTION, DRAFT, MESSAGE, EMAIL] = PRIVATE_VALUES;

afterEach(async () => {
  await Sentry.close();
  Sentry.getCurrentScope().setClient(undefined);
});

test('Sentry stays off without a DSN', () => {
  startCrashReporting(undefined);

  expect(Sentry.getClient()).toBeUndefined();
});

test('an event has the error type and stack, and no question, draft, message or e-mail', async () => {
  const reportError = startCrashReporting(DSN);
  Sentry.setUser({ email: EMAIL });
  Sentry.setExtra('draft', DRAFT);
  Sentry.addBreadcrumb({ message: MESSAGE });

  reportError(new RangeError(QUESTION, { cause: new Error(MESSAGE) }));
  await Sentry.flush();

  const envelopes = JSON.stringify(mockSendEnvelope.mock.calls);
  expect(envelopes).toMatch(/"type":"RangeError","stacktrace"/);
  expect(PRIVATE_VALUES.filter((value) => envelopes.includes(value))).toEqual([]);
});

test('no breadcrumb is kept for native crash reports', () => {
  startCrashReporting(DSN);

  Sentry.addBreadcrumb({ message: MESSAGE });

  expect(Sentry.getIsolationScope().getLastBreadcrumb()).toBeUndefined();
});
