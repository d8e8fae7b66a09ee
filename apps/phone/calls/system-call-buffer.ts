/** Holds the system's call events from the start of JavaScript until the services can handle them. */
import type { ReportError } from '../monitoring/report-error.ts';
import type { SystemCallEvent, SystemCalls } from './system-calls.ts';

export interface SystemCallBuffer {
  /** Resolves once the buffer holds the call, if any, that rang before JavaScript started. */
  waitForActiveCall: () => Promise<void>;
  /** Replays the buffered events to `listener`, which then receives all later ones. */
  setListener: (listener: (event: SystemCallEvent) => void) => void;
  /** Ends the buffered calls. The server keeps a missed record for each. */
  failBufferedCalls: () => Promise<void>;
}

export function createSystemCallBuffer(
  systemCalls: SystemCalls,
  reportError: ReportError,
): SystemCallBuffer {
  const bufferedEvents: SystemCallEvent[] = [];
  let listener: ((event: SystemCallEvent) => void) | null = null;

  systemCalls.addListener((event) => {
    if (listener) listener(event);
    else bufferedEvents.push(event);
  });
  const activeCallRead = systemCalls.getActiveCall().then(
    (call) => {
      // It goes first, because the events that arrived during the read may refer to it.
      if (call) bufferedEvents.unshift({ type: 'incoming', call });
    },
    (error) => reportError('active-call-read-failed', error),
  );

  return {
    waitForActiveCall: () => activeCallRead,
    setListener: (newListener) => {
      listener = newListener;
      for (const event of bufferedEvents.splice(0)) newListener(event);
    },
    failBufferedCalls: async () => {
      await activeCallRead;
      for (const event of bufferedEvents.splice(0)) {
        if (event.type !== 'incoming') continue;
        systemCalls
          .endCall(event.call.id, 'failed')
          .catch((error) => reportError('system-call-end-failed', error));
      }
    },
  };
}
