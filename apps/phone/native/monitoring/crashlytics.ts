/**
 * Crashlytics uploads an error's message, and a message can quote a link's name. So every error is
 * reduced to a fixed code and stack frames first. Offline, reports wait in Crashlytics' own queue.
 */
import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';
import type { CrashReporter } from '../../monitoring/crash-reporter.ts';
import { createErrorReporter, sanitizeError } from '../../monitoring/report-error.ts';

/** React Native declares this global without its members. */
declare const HermesInternal: {
  enablePromiseRejectionTracker(options: {
    allRejections: boolean;
    onUnhandled: (id: number, reason: unknown) => void;
  }): void;
};

export function startCrashlytics(): CrashReporter {
  // This installs Crashlytics' global handler, so it has to precede the handler that wraps it.
  const crashlytics = getCrashlytics();
  const crashReporter: CrashReporter = { recordError: (error) => recordError(crashlytics, error) };
  const reportError = createErrorReporter(crashReporter);

  const reportCrash = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    // Crashlytics' handler ends the process whatever `isFatal` says.
    if (isFatal) reportCrash(sanitizeError('uncaught-error', error), isFatal);
    else reportError('uncaught-error', error);
  });

  // Crashlytics tracks rejections only in a Promise polyfill, which Hermes does not use.
  HermesInternal.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_id, reason) => reportError('unhandled-rejection', reason),
  });

  return crashReporter;
}
