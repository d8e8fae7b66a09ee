/** Crashlytics. It uploads an error's message, so it is only handed errors with fixed messages. */
export interface CrashReporter {
  recordError(error: Error): void;
}
