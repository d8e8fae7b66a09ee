/** Brings a phone up to date: it acknowledges the records it has stored, and gets the next ones. */
import { DAY_SEC } from '@call-link/core/links/lifetime.ts';
import {
  SYNC_PAGE_SIZE,
  type RecordAcknowledgement,
  type SyncResponse,
  type UnansweredCall,
} from '@call-link/core/protocol/api.ts';
import { sql, type NotNull } from 'kysely';
import type { ServerContext } from '../context.ts';
import type { Queries } from '../database/database.ts';
import type { DeviceRow } from '../database/tables.ts';
import { SERVER_LINK_COLUMNS } from '../links/read-links.ts';

/** An acknowledgement of an older revision leaves the record pending: a note has arrived since. */
async function acknowledgeRecords(
  queries: Queries,
  deviceId: string,
  acknowledgements: RecordAcknowledgement[],
): Promise<void> {
  const callIds = acknowledgements.map(({ callId }) => callId);
  const revisions = acknowledgements.map(({ revision }) => revision);
  await queries
    .updateTable('calls')
    .set({ is_record_pending: false })
    .where('device_id', '=', deviceId)
    // Without this, the planner may compare each of the device's records with each acknowledgement.
    .where(sql<boolean>`id = any(${callIds})`)
    .where(
      sql<boolean>`(id, revision) in (select * from unnest(${callIds}::uuid[], ${revisions}::int[]))`,
    )
    .execute();
}

/** The flag is not compared with a parameter, which would rule out the partial index. */
function listPendingRecords(queries: Queries, deviceId: string): Promise<UnansweredCall[]> {
  return queries
    .selectFrom('calls')
    .select([
      'id as callId',
      'revision',
      'link_id as linkId',
      'created_at as startedAt',
      'ended_at as endedAt',
      'outcome',
      'caller_fingerprint as callerFingerprint',
      'note',
    ])
    .where('device_id', '=', deviceId)
    .where(sql<boolean>`is_record_pending`)
    .orderBy('ended_at')
    .limit(SYNC_PAGE_SIZE)
    .$narrowType<{ endedAt: NotNull; outcome: NotNull }>()
    .execute();
}

export async function syncDevice(
  { database, clock }: ServerContext,
  device: DeviceRow,
  acknowledgements: RecordAcknowledgement[],
): Promise<SyncResponse> {
  const nowMs = clock.now();
  if (nowMs - device.last_seen_at > DAY_SEC * 1000) {
    await database
      .updateTable('devices')
      .set({ last_seen_at: nowMs })
      .where('id', '=', device.id)
      .execute();
  }
  if (acknowledgements.length > 0) await acknowledgeRecords(database, device.id, acknowledgements);

  const links = await database
    .selectFrom('links')
    .select(SERVER_LINK_COLUMNS)
    .where('device_id', '=', device.id)
    .where('expires_at', '>', nowMs)
    .execute();
  return {
    isPushStale: device.is_push_token_stale || device.is_voip_token_stale,
    links,
    calls: await listPendingRecords(database, device.id),
  };
}
