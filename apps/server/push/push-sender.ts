import type { ApnsEnvironment } from '@call-link/core/protocol/api.ts';
import type { Notice, RingPush } from '@call-link/core/protocol/push.ts';

/** For a ring on iOS `token` is the device's `voipToken`; otherwise it is its `pushToken`. */
export type PushTarget =
  | { platform: 'ios'; token: string; environment: ApnsEnvironment }
  | { platform: 'android'; token: string };

export type PushResult =
  | { status: 'sent' }
  /** The token is dead, unless it was registered again after `invalidatedAt`. */
  | { status: 'token-dead'; detail: string; invalidatedAt: number | null }
  /** The service refused the server's credentials or request. The token stays valid. */
  | { status: 'misconfigured'; detail: string }
  /** The service is overloaded, down or too slow. */
  | { status: 'unavailable'; detail: string; retryAfterMs: number | null };

/**
 * Delivers pushes. Both methods settle within a few seconds and never reject. `detail` is the
 * service's error code, and is safe to log.
 */
export interface PushSender {
  sendRing(target: PushTarget, ring: RingPush): Promise<PushResult>;
  sendNotice(target: PushTarget, notice: Notice): Promise<PushResult>;
}
