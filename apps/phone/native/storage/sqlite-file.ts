/** The database file: encrypted by SQLCipher, in a directory that backups leave out. */
import { isSQLCipher, open, type DB } from '@op-engineering/op-sqlite';
import type { SqliteFile, SqlRow } from '../../storage/sqlite.ts';
import { SystemFeatures } from '../modules/system-features/system-features.ts';

const FILE_NAME = 'call-link.sqlite';

export function createSqliteFile(): SqliteFile {
  let openDatabase: DB | null = null;

  function closeDatabase(): void {
    openDatabase?.close();
    openDatabase = null;
  }

  return {
    open: async (encryptionKey) => {
      // Without SQLCipher, op-sqlite ignores the key and writes plain text.
      if (!isSQLCipher()) throw new Error('op-sqlite was built without its sqlcipher option');
      const location = await SystemFeatures.getNoBackupDirectory();
      closeDatabase();
      // The raw key syntax skips 256,000 rounds of PBKDF2, which would delay a ring on a cold start.
      const database = open({ name: FILE_NAME, location, encryptionKey: `x'${encryptionKey}'` });
      openDatabase = database;
      return {
        execute: async (sql, parameters) =>
          (await database.execute(sql, parameters)).rows as SqlRow[],
      };
    },

    delete: async () => {
      const location = await SystemFeatures.getNoBackupDirectory();
      closeDatabase();
      // op-sqlite deletes only through a handle. Opening reads no page, so it needs no key.
      open({ name: FILE_NAME, location }).delete();
    },
  };
}
