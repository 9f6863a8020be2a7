import { getApps } from '@react-native-firebase/app';
import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';

import type { CrashReporter } from '../services/dependencies';

const DISABLED_REPORTER: CrashReporter = { recordError: () => undefined };
const STACK_FRAME = /^\s+at /;

/** Keeps the type and the stack frames of `error`. Its message can quote the shop's data. */
function redactError(error: unknown): Error {
  if (!(error instanceof Error)) return new Error(`Thrown value of type=${typeof error}`);
  const lines = (error.stack ?? '').replace(error.message, '').split('\n');
  const stack = [error.name, ...lines.filter(line => STACK_FRAME.test(line))].join('\n');
  return Object.assign(new Error(error.name), { stack });
}

/** Reports nothing in a debug build, or in a build without Firebase configuration files. */
export function createCrashReporter(): CrashReporter {
  if (getApps().length === 0) return DISABLED_REPORTER;
  const crashlytics = getCrashlytics();
  if (!crashlytics.isCrashlyticsCollectionEnabled) return DISABLED_REPORTER;

  // `getCrashlytics` installs a global handler that would send messages as they are.
  const reportUncaughtError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => reportUncaughtError(redactError(error), isFatal));

  return { recordError: error => recordError(crashlytics, redactError(error)) };
}
