/** All that the screens use. Services hold the state; screens read it and call their methods. */
import type { Connectivity } from './api/connectivity.ts';
import type { ServerClock } from './api/server-clock.ts';
import type { CallService } from './calls/call-service.ts';
import type { DeviceService } from './device/device-service.ts';
import type { HistoryService } from './history/history-service.ts';
import type { LinkService } from './links/link-service.ts';
import type { ReportError } from './monitoring/report-error.ts';
import type { NearbyService } from './nearby/nearby-service.ts';
import type { NoticeService } from './notices/notice-service.ts';
import type { PermissionService } from './onboarding/permission-service.ts';
import type { Platform } from './platform.ts';
import type { ReplyService } from './replies/reply-service.ts';
import type { Outbox } from './sync/outbox.ts';
import type { TestRingService } from './test-ring/test-ring-service.ts';

export interface Services {
  platform: Pick<Platform, 'os' | 'getTimezone' | 'lifecycle' | 'sharing' | 'TimePicker'>;
  clock: ServerClock;
  connectivity: Connectivity;
  device: DeviceService;
  permissions: PermissionService;
  links: LinkService;
  history: HistoryService;
  calls: CallService;
  replies: ReplyService;
  testRing: TestRingService;
  notices: NoticeService;
  nearby: NearbyService;
  outbox: Pick<Outbox, 'store'>;
  /** Fetches missed calls and link changes. It never rejects: a failed sync is retried later. */
  syncNow: () => Promise<void>;
  /** Resolves once the phone is erased and back at the age gate. It works offline. */
  deleteAllData: () => Promise<void>;
  reportError: ReportError;
}
