/** A keychain and a database file in memory. The app's real SQL runs in sql.js. */
import type { SqlValue } from '@call-link/phone/storage/sqlite.ts';
import initSqlJs from 'sql.js';
import type { AppProcess } from './app-process.ts';

const sqlJs = await initSqlJs();

export function createPhoneStorage() {
  const secrets = new Map<string, string>();
  let database = new sqlJs.Database();
  // sql.js has no SQLCipher, so the key is only compared.
  let encryptionKey: string | null = null;

  function runSql(sql: string, parameters: SqlValue[] = []) {
    const statement = database.prepare(sql, parameters);
    try {
      const rows = [];
      while (statement.step()) rows.push(statement.getAsObject());
      return rows;
    } finally {
      statement.free();
    }
  }

  function deleteFile() {
    database.close();
    database = new sqlJs.Database();
    encryptionKey = null;
  }

  /** A new connection has the default pragmas, and not the transaction of a killed process. */
  function resetConnection() {
    // The savepoint starts a transaction if none is open, so that ROLLBACK always succeeds.
    database.exec(
      'SAVEPOINT reset; ROLLBACK; PRAGMA foreign_keys = OFF; PRAGMA secure_delete = OFF',
    );
  }

  function openFile(appProcess: AppProcess, key: string) {
    encryptionKey ??= key;
    if (key !== encryptionKey) throw new Error('file is not a database');
    resetConnection();
    return appProcess.wrapMethods('sqlite', { execute: runSql });
  }

  return {
    secrets,
    runSql,
    deleteFile,
    runScript: (script: string) => void database.exec(script),
    /** Returns the file, including its free pages. */
    readFileBytes: () => Buffer.from(database.export()),
    createPlatformParts: (appProcess: AppProcess) => ({
      sqliteFile: appProcess.wrapMethods('sqliteFile', {
        open: (key: string) => openFile(appProcess, key),
        delete: deleteFile,
      }),
      secrets: appProcess.wrapMethods('secrets', {
        read: (name: string) => secrets.get(name) ?? null,
        write: (name: string, value: string) => void secrets.set(name, value),
      }),
    }),
  };
}
