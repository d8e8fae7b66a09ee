/** The rows of each table, as the migrations define them. Times are epoch milliseconds. */
import type { Preset } from '@call-link/core/links/presets.ts';
import type { QuietHours } from '@call-link/core/links/quiet-hours.ts';
import type {
  ApnsEnvironment,
  DevicePlatform,
  ReportReason,
  TestRingStatus,
  UnansweredOutcome,
} from '@call-link/core/protocol/api.ts';
import type { Note, Reply } from '@call-link/core/protocol/follow-up.ts';
import type { RoomEndReason, RoomStatus } from '@call-link/core/protocol/signalling.ts';
import type { Generated, Selectable } from 'kysely';
import type { RelayEndpoint } from '../relay/relay.ts';

interface DevicesTable {
  id: string;
  identity_public_key: string;
  platform: DevicePlatform;
  apns_environment: ApnsEnvironment | null;
  push_token: string | null;
  voip_token: string | null;
  is_push_token_stale: boolean;
  is_voip_token_stale: boolean;
  age_confirmed_at: number | null;
  created_at: number;
  /** The latest registration. */
  registered_at: number;
  /** Accurate to one day. */
  last_seen_at: number;
}

interface LinksTable {
  id: string;
  device_id: string;
  slug_hash: string;
  name: string;
  preset: Preset;
  created_at: number;
  expires_at: number;
  paused: boolean;
  quiet_hours: QuietHours;
  /** Incremented by each change that the owner makes. */
  version: Generated<number>;
  /** When the next expiry notice is to be sent. */
  notice_due_at: number | null;
}

/**
 * One call attempt: the CallSession while it is live, then its record and follow-up. `id` is also
 * the room's id. A rejected session is `ended` with the `end_reason` 'declined', and one that timed
 * out has 'no-answer' or 'not-reachable'.
 */
interface CallsTable {
  id: string;
  link_id: string;
  device_id: string;
  caller_fingerprint: string;
  created_at: number;

  state: RoomStatus['state'];
  /** Incremented by each change of `state` or `relay`. */
  version: Generated<number>;
  /** The caller's ephemeral public key. Null once the call has ended. */
  caller_key: string | null;
  /** Null once the call has ended. */
  relay: RelayEndpoint | null;
  has_owner_joined: Generated<boolean>;
  /** The ring timeout while ringing, and the maximum duration once connected. */
  deadline: number;
  lease_expires_at: number;
  ended_at: number | null;
  end_reason: RoomEndReason | null;

  /** Null for a live call and for an answered one. */
  outcome: UnansweredOutcome | null;
  revision: Generated<number>;
  /** The phone has not yet acknowledged this `revision` of the record. */
  is_record_pending: Generated<boolean>;
  /** When the missed-call notice is to be sent. */
  notice_due_at: number | null;

  note: Note | null;
  reply: Reply | null;
  page_polled_at: number | null;
}

interface BlocksTable {
  link_id: string;
  reason: ReportReason;
  caller_fingerprint: string | null;
  created_at: number;
}

interface TestRingsTable {
  id: string;
  device_id: string;
  due_at: number;
  is_claimed: Generated<boolean>;
  status: TestRingStatus;
}

interface RelaysTable {
  id: string;
  urls: string[];
  is_gated: boolean;
  has_capacity: boolean;
  advertised_at: number;
}

interface RateLimitsTable {
  key: string;
  /** The times of the admitted events, newest first. */
  event_times: number[];
  expires_at: number;
}

export interface Tables {
  devices: DevicesTable;
  links: LinksTable;
  /** Every slug hash that was ever registered or deleted. None can be registered again. */
  used_slug_hashes: { slug_hash: string };
  calls: CallsTable;
  blocks: BlocksTable;
  test_rings: TestRingsTable;
  relays: RelaysTable;
  rate_limits: RateLimitsTable;
  /** Names no device, so it can outlive one and still refuse a replay of its requests. */
  request_nonces: { nonce: string; expires_at: number };
}

export type DeviceRow = Selectable<DevicesTable>;
export type LinkRow = Selectable<LinksTable>;
export type CallRow = Selectable<CallsTable>;
export type RelayRow = Selectable<RelaysTable>;
