import { bytesToHex, randomBytes } from '@noble/hashes/utils.js';
import { createDatabase, type Database } from './database.ts';
import { migrateDatabase } from './migrations.ts';
import type { SecretStore } from './secret-store.ts';
import type { SqliteFile } from './sqlite.ts';

const DATABASE_KEY_BYTES = 32;

/** Opens the encrypted database at its latest version. A read error rejects and deletes nothing. */
export async function openDatabase(
  sqliteFile: SqliteFile,
  secrets: SecretStore,
): Promise<Database> {
  let encryptionKey = await secrets.read('database-key');
  if (encryptionKey === null) {
    // A file without its key came from another phone's backup. It is deleted before the new key is
    // stored, so that a crash in between cannot pair the two.
    await sqliteFile.delete();
    encryptionKey = bytesToHex(randomBytes(DATABASE_KEY_BYTES));
    await secrets.write('database-key', encryptionKey);
  }

  const database = createDatabase(await sqliteFile.open(encryptionKey));
  await database.execute('PRAGMA foreign_keys = ON');
  await database.execute('PRAGMA secure_delete = ON');
  await migrateDatabase(database);
  return database;
}
