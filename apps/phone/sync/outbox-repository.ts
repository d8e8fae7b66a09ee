/** The SQL of the `outbox` table. */
import type { KeyPair } from '@call-link/core/crypto/link-identity.ts';
import type { DeleteLinkRequest, EmptyBody } from '@call-link/core/protocol/api.ts';
import { base64 } from '@scure/base';
import type { SqlExecutor } from '../storage/database.ts';

/** The owner asked for a `link-deletion`. A `link-cleanup` is for a link that the owner never saw. */
export type LinkDeletionKind = 'link-deletion' | 'link-cleanup';

type Deletion =
  | { kind: LinkDeletionKind; request: DeleteLinkRequest }
  | { kind: 'device-deletion'; request: EmptyBody };

/** An entry holds its own signing key, because "Delete all data" replaces the device's. */
export type OutboxEntry = Deletion & { signingKeyPair: KeyPair };

interface OutboxRow {
  id: number;
  kind: Deletion['kind'];
  request_json: string;
  signing_secret_key: string;
  signing_public_key: string;
}

/** Ignores `entry` if the deletion of the same link or device is queued already. */
export async function insertOutboxEntry(
  { execute }: SqlExecutor,
  entry: OutboxEntry,
): Promise<void> {
  const publicKey = base64.encode(entry.signingKeyPair.publicKey);
  await execute(
    `INSERT INTO outbox (kind, target_id, request_json, signing_secret_key, signing_public_key)
     VALUES (?, ?, ?, ?, ?)
     ON CONFLICT (target_id) DO NOTHING`,
    [
      entry.kind,
      entry.kind === 'device-deletion' ? publicKey : entry.request.linkId,
      JSON.stringify(entry.request),
      base64.encode(entry.signingKeyPair.secretKey),
      publicKey,
    ],
  );
}

export async function readOldestOutboxEntry({
  execute,
}: SqlExecutor): Promise<(OutboxEntry & { id: number }) | null> {
  const [row] = await execute<OutboxRow>('SELECT * FROM outbox ORDER BY id LIMIT 1');
  if (!row) return null;
  const request: unknown = JSON.parse(row.request_json);
  return {
    ...({ kind: row.kind, request } as Deletion),
    id: row.id,
    signingKeyPair: {
      secretKey: base64.decode(row.signing_secret_key),
      publicKey: base64.decode(row.signing_public_key),
    },
  };
}

export async function deleteOutboxEntry({ execute }: SqlExecutor, id: number): Promise<void> {
  await execute('DELETE FROM outbox WHERE id = ?', [id]);
}

export async function hasOwnerDeletions({ execute }: SqlExecutor): Promise<boolean> {
  const rows = await execute("SELECT id FROM outbox WHERE kind <> 'link-cleanup' LIMIT 1");
  return rows.length > 0;
}
