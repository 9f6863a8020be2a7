import { getApps } from '@react-native-firebase/app';
import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';

import { createCrashReporter } from './crashReporter';

jest.mock('@react-native-firebase/app', () => ({ getApps: jest.fn(() => [{}]) }));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(() => ({ isCrashlyticsCollectionEnabled: true })),
  recordError: jest.fn(),
}));

const buildCustomerError = () => new TypeError('Ayesha owes 9000\n  at Ayesha Boutique');

function expectRedacted(error) {
  expect(error.message).toBe('TypeError');
  expect(error.stack).toContain('at buildCustomerError');
  expect(error.stack).not.toContain('Ayesha');
}

beforeEach(() => jest.clearAllMocks());

test('Crashlytics is not started without Firebase files', () => {
  getApps.mockReturnValueOnce([]);

  createCrashReporter().recordError(buildCustomerError());

  expect(getCrashlytics).not.toHaveBeenCalled();
  expect(recordError).not.toHaveBeenCalled();
});

test('a recorded error keeps its stack frames and loses its message', () => {
  createCrashReporter().recordError(buildCustomerError());

  expectRedacted(recordError.mock.lastCall[1]);
});

test('an uncaught error is redacted before the Crashlytics handler receives it', () => {
  const crashlyticsHandler = jest.fn();
  ErrorUtils.setGlobalHandler(crashlyticsHandler);
  createCrashReporter();

  ErrorUtils.getGlobalHandler()(buildCustomerError(), true);

  expectRedacted(crashlyticsHandler.mock.lastCall[0]);
});
