/**
 * Runs the app's SQL in sql.js, which holds the database in memory. Exporting the whole file after
 * each write would take time proportional to its size, so a write is appended to a journal instead.
 * `open` replays the journal over the last snapshot, and stores the result as the next snapshot.
 */
import type {
  SqliteConnection,
  SqliteFile,
  SqlRow,
  SqlValue,
} from '@call-link/phone/storage/sqlite.ts';
import type { Database } from 'sql.js';
import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

export interface Statement {
  sql: string;
  parameters: SqlValue[];
}

/** Durable storage for one database. Each method is atomic, and they run in the order of the calls. */
export interface JournalStorage {
  read(): Promise<{ snapshot: Uint8Array | null; journal: Statement[] }>;
  append(statements: Statement[]): Promise<void>;
  /** Replaces the snapshot and empties the journal. */
  reset(snapshot: Uint8Array | null): Promise<void>;
}

const READ_STATEMENT = /^\s*SELECT\b/i;
const TRANSACTION_START = /^\s*BEGIN\b/i;
const TRANSACTION_END = /^\s*(COMMIT|END|ROLLBACK)\b/i;

function runStatement(database: Database, { sql, parameters }: Statement): SqlRow[] {
  const statement = database.prepare(sql, parameters);
  try {
    const rows: SqlRow[] = [];
    while (statement.step()) rows.push(statement.getAsObject() as SqlRow);
    return rows;
  } finally {
    statement.free();
  }
}

function createConnection(database: Database, storage: JournalStorage): SqliteConnection {
  const unsavedStatements: Statement[] = [];
  let isInTransaction = false;

  return {
    execute: async (sql, parameters = []) => {
      const rows = runStatement(database, { sql, parameters });
      if (READ_STATEMENT.test(sql)) return rows;

      unsavedStatements.push({ sql, parameters });
      if (TRANSACTION_START.test(sql)) isInTransaction = true;
      if (TRANSACTION_END.test(sql)) isInTransaction = false;
      if (!isInTransaction) await storage.append(unsavedStatements.splice(0));
      return rows;
    },
  };
}

/** The file is not encrypted: sql.js has no SQLCipher. */
export function createSqliteFile(storage: JournalStorage): SqliteFile {
  let database: Database | null = null;

  return {
    open: async () => {
      const [sqlJs, { snapshot, journal }] = await Promise.all([initSqlJs(), storage.read()]);
      database = new sqlJs.Database(snapshot);
      for (const statement of journal) runStatement(database, statement);
      await storage.reset(database.export());
      return createConnection(database, storage);
    },
    delete: async () => {
      database?.close();
      database = null;
      await storage.reset(null);
    },
  };
}
