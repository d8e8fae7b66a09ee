import { Migrator, type Migration } from 'kysely';
import { createDatabase, type Database } from './database.ts';
import * as createTables from './migrations/0001-create-tables.ts';

/** Applied in the order of their names. A released migration never changes. */
const MIGRATIONS: Record<string, Migration> = { '0001-create-tables': createTables };

/** Safe to run from several processes at once: Kysely holds an advisory lock while it migrates. */
export async function migrateToLatest(database: Database): Promise<void> {
  // A migration, or the wait for another process's, may exceed the timeout of a request's query.
  const migrationDatabase = createDatabase(database.url, { maxConnections: 1, queryTimeoutMs: 0 });
  const migrator = new Migrator({
    db: migrationDatabase,
    provider: { getMigrations: () => Promise.resolve(MIGRATIONS) },
  });
  const { error } = await migrator.migrateToLatest();
  await migrationDatabase.destroy();
  if (error) throw error as Error;
}
