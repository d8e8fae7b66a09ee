import type { ServerClock } from '../api/server-clock.ts';
import type { LinkStore } from '../links/link-store.ts';
import type { ReportError } from '../monitoring/report-error.ts';

export interface LocalNoticeParts {
  clock: ServerClock;
  linkStore: Pick<LinkStore, 'store'>;
  reportError: ReportError;
}

/** Schedules expiry notices on the phone itself, for a build whose server sends no notices. */
export interface LocalNotices {
  startScheduling(parts: LocalNoticeParts): void;
}
