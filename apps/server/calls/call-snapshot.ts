import type { RoomStatus } from '@call-link/core/protocol/signalling.ts';
import { sql } from 'kysely';
import type { Queries } from '../database/database.ts';
import { compileStatement, type GetPlaceholder } from '../database/statement.ts';
import type { CallRow } from '../database/tables.ts';
import type { RelayEndpoint } from '../relay/relay.ts';

/** What the sockets and the relay's gate need of a call's row. The higher `version` is the newer. */
export interface CallSnapshot {
  id: string;
  version: number;
  status: RoomStatus;
  relay: RelayEndpoint | null;
}

export const SNAPSHOT_COLUMNS = ['id', 'version', 'state', 'end_reason', 'relay'] as const;

export type SnapshotRow = Pick<CallRow, (typeof SNAPSHOT_COLUMNS)[number]>;

export function toSnapshot(row: SnapshotRow): CallSnapshot {
  const { id, version, state, relay } = row;
  const status = state === 'ended' ? { state, reason: row.end_reason ?? 'failed' } : { state };
  return { id, version, status, relay };
}

/** Stands for a call whose row is gone, which happens to a live call only with its link. */
export function createDeletedSnapshot(id: string): CallSnapshot {
  return {
    id,
    version: Number.MAX_SAFE_INTEGER,
    status: { state: 'ended', reason: 'inactive' },
    relay: null,
  };
}

const selectSnapshotRow = compileStatement((builder, param: GetPlaceholder<{ callId: string }>) =>
  builder.selectFrom('calls').select(SNAPSHOT_COLUMNS).where('id', '=', param('callId')),
);

export async function readSnapshot(queries: Queries, callId: string): Promise<CallSnapshot> {
  const [row] = await selectSnapshotRow(queries, { callId });
  return row ? toSnapshot(row) : createDeletedSnapshot(callId);
}

export async function readSnapshots(queries: Queries, callIds: string[]): Promise<CallSnapshot[]> {
  if (callIds.length === 0) return [];
  const rows = await queries
    .selectFrom('calls')
    .select(SNAPSHOT_COLUMNS)
    .where(sql<boolean>`id = any(${callIds})`)
    .execute();
  const snapshotsById = new Map(rows.map((row) => [row.id, toSnapshot(row)]));
  return callIds.map((callId) => snapshotsById.get(callId) ?? createDeletedSnapshot(callId));
}
