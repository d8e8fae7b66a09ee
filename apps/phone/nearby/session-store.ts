/** The record of each Nearby talk. It never leaves the phone. */
import type { SqlExecutor } from '../storage/database.ts';

export const MAX_STORED_SESSIONS = 100;

export interface NearbySession {
  peerId: string;
  peerNickname: string;
  startedAt: number;
  safetyCode: string;
}

/** Stores `session`, and deletes all but the newest `MAX_STORED_SESSIONS`. */
export async function saveNearbySession(
  database: SqlExecutor,
  { peerId, peerNickname, startedAt, safetyCode }: NearbySession,
): Promise<void> {
  await database.execute(
    'INSERT INTO nearby_sessions (peer_id, peer_nickname, started_at, safety_code) VALUES (?, ?, ?, ?)',
    [peerId, peerNickname, startedAt, safetyCode],
  );
  await database.execute(
    `DELETE FROM nearby_sessions
     WHERE rowid NOT IN (SELECT rowid FROM nearby_sessions ORDER BY rowid DESC LIMIT ?)`,
    [MAX_STORED_SESSIONS],
  );
}
