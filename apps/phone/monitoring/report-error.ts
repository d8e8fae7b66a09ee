/** The only path to the crash reporter. It passes on a fixed code and stack frames, never a message. */
import { hasErrorId } from '../api/api-error.ts';
import type { CrashReporter } from './crash-reporter.ts';

/** `code` must be a string literal, such as `sync-failed`. */
export type ReportError = (code: string, error: unknown) => void;

/** A frame of Hermes or V8: "at name (file:line:column)", "at file:line:column" or "at name (native)". */
const STACK_FRAME = /^ {4}at .+(:\d+:\d+\)?|\(native\))$/;

function listStackFrames({ stack = '', message }: Error): string[] {
  // A stack starts with the message, whose own lines could be formatted like frames.
  const messageLineCount = message.split('\n').length;
  return stack
    .split('\n')
    .slice(messageLineCount)
    .filter((line) => STACK_FRAME.test(line));
}

/** Returns an error whose message is `code` and whose stack holds only the frames of `error`. */
export function sanitizeError(code: string, error: unknown): Error {
  const sanitizedError = new Error(code);
  if (error instanceof Error) {
    sanitizedError.stack = [`Error: ${code}`, ...listStackFrames(error)].join('\n');
  }
  return sanitizedError;
}

export function createErrorReporter(crashReporter: CrashReporter): ReportError {
  return (code, error) => {
    // These are conditions of normal use, not defects of the app.
    if (hasErrorId(error, 'network-error', 'service-unavailable', 'device-replaced')) return;
    crashReporter.recordError(sanitizeError(code, error));
  };
}
