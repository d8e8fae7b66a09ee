/** The SQL of the `links` table. */
import { formatLinkUrl } from '@call-link/core/links/address.ts';
import type { Preset } from '@call-link/core/links/presets.ts';
import type { QuietHours } from '@call-link/core/links/quiet-hours.ts';
import type { SqlExecutor } from '../storage/database.ts';
import type { Link } from './link.ts';

interface LinkRow {
  id: string;
  slug: string;
  name: string;
  preset: Preset;
  created_at: number;
  expires_at: number;
  paused: number;
  quiet_hours_json: string;
  live_activity: number;
  private_note: string;
}

export async function listRegisteredLinks(
  { execute }: SqlExecutor,
  serverUrl: string,
): Promise<Link[]> {
  const rows = await execute<LinkRow>('SELECT * FROM links WHERE is_registered = 1 ORDER BY rowid');
  return rows.map((row) => ({
    id: row.id,
    slug: row.slug,
    url: formatLinkUrl(serverUrl, row.slug),
    name: row.name,
    preset: row.preset,
    createdAt: row.created_at,
    expiresAt: row.expires_at,
    paused: row.paused === 1,
    quietHours: JSON.parse(row.quiet_hours_json) as QuietHours,
    liveActivity: row.live_activity === 1,
    privateNote: row.private_note,
  }));
}

export async function listUnregisteredLinkIds({ execute }: SqlExecutor): Promise<string[]> {
  const rows = await execute<{ id: string }>('SELECT id FROM links WHERE is_registered = 0');
  return rows.map((row) => row.id);
}

export async function insertUnregisteredLink({ execute }: SqlExecutor, link: Link): Promise<void> {
  await execute(
    `INSERT INTO links (id, slug, name, preset, created_at, expires_at, paused, quiet_hours_json,
       live_activity, private_note, is_registered)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, 0)`,
    [link.id, link.slug, link.name, link.preset, ...listMutableValues(link)],
  );
}

export async function updateRegisteredLink({ execute }: SqlExecutor, link: Link): Promise<void> {
  await execute(
    `UPDATE links SET created_at = ?, expires_at = ?, paused = ?, quiet_hours_json = ?,
       live_activity = ?, private_note = ?, is_registered = 1
     WHERE id = ?`,
    [...listMutableValues(link), link.id],
  );
}

export async function deleteLinkRow({ execute }: SqlExecutor, linkId: string): Promise<void> {
  await execute('DELETE FROM links WHERE id = ?', [linkId]);
}

function listMutableValues(link: Link): (string | number)[] {
  return [
    link.createdAt,
    link.expiresAt,
    Number(link.paused),
    JSON.stringify(link.quietHours),
    Number(link.liveActivity),
    link.privateNote,
  ];
}
