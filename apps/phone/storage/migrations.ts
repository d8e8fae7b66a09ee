/** The database schema. A released migration never changes: append a new one. */
import type { Database } from './database.ts';

/** Version N is the result of the first N entries. Times are epoch milliseconds. */
const MIGRATIONS: readonly (readonly string[])[] = [
  [
    `CREATE TABLE device (
      singleton INTEGER PRIMARY KEY CHECK (singleton = 1),
      id TEXT,
      identity_public_key TEXT NOT NULL,
      nickname TEXT NOT NULL,
      onboarding_step TEXT NOT NULL,
      age_confirmed_at INTEGER,
      registration_json TEXT NOT NULL,
      clock_offset_ms INTEGER NOT NULL,
      created_at INTEGER NOT NULL
    )`,
    `CREATE TABLE links (
      id TEXT PRIMARY KEY NOT NULL,
      slug TEXT NOT NULL,
      name TEXT NOT NULL,
      preset TEXT NOT NULL,
      created_at INTEGER NOT NULL,
      expires_at INTEGER NOT NULL,
      paused INTEGER NOT NULL,
      quiet_hours_json TEXT NOT NULL,
      live_activity INTEGER NOT NULL,
      private_note TEXT NOT NULL,
      is_registered INTEGER NOT NULL
    )`,
    `CREATE TABLE call_records (
      id TEXT PRIMARY KEY NOT NULL,
      link_id TEXT NOT NULL REFERENCES links (id) ON DELETE CASCADE,
      started_at INTEGER NOT NULL,
      ended_at INTEGER,
      outcome TEXT NOT NULL,
      duration_sec INTEGER NOT NULL DEFAULT 0,
      safety_code TEXT,
      caller_fingerprint TEXT,
      note TEXT,
      missed_cause TEXT,
      is_seen INTEGER NOT NULL DEFAULT 0
    )`,
    'CREATE INDEX call_records_by_link ON call_records (link_id, started_at, id)',
    'CREATE INDEX call_records_by_end ON call_records (ended_at)',
    `CREATE INDEX missed_call_records ON call_records (link_id, outcome, ended_at, is_seen)
      WHERE outcome IN ('missed', 'blockedDuringQuiet') AND ended_at IS NOT NULL`,
    `CREATE TABLE nearby_sessions (
      peer_id TEXT NOT NULL,
      peer_nickname TEXT NOT NULL,
      started_at INTEGER NOT NULL,
      safety_code TEXT NOT NULL
    )`,
    `CREATE TABLE live_activities (
      link_id TEXT PRIMARY KEY NOT NULL REFERENCES links (id) ON DELETE CASCADE,
      activity_id TEXT NOT NULL,
      started_at INTEGER NOT NULL
    )`,
    `CREATE TABLE outbox (
      id INTEGER PRIMARY KEY,
      kind TEXT NOT NULL,
      target_id TEXT NOT NULL UNIQUE,
      request_json TEXT NOT NULL,
      signing_secret_key TEXT NOT NULL,
      signing_public_key TEXT NOT NULL
    )`,
  ],
];

/** Applies the missing migrations in one transaction, so that a crash leaves the old version intact. */
export async function migrateDatabase(database: Database): Promise<void> {
  await database.runTransaction(async ({ execute }) => {
    // A table and not `PRAGMA user_version`: not every SQLite binding returns the rows of a PRAGMA.
    await execute('CREATE TABLE IF NOT EXISTS migrations (version INTEGER PRIMARY KEY)');
    const storedVersion = (await execute('SELECT version FROM migrations')).length;
    if (storedVersion > MIGRATIONS.length) {
      throw new Error(
        `Database version ${storedVersion} is newer than the supported version ${MIGRATIONS.length}`,
      );
    }

    for (const [index, statements] of MIGRATIONS.entries()) {
      if (index < storedVersion) continue;
      for (const statement of statements) await execute(statement);
      await execute('INSERT INTO migrations (version) VALUES (?)', [index + 1]);
    }
  });
}
