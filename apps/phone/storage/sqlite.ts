export type SqlValue = string | number | null;
export type SqlRow = Record<string, SqlValue>;

/** One SQLite connection. Statements run in the order of the calls. */
export interface SqliteConnection {
  /** Runs one statement. Read rows with a plain SELECT, not with PRAGMA, WITH or RETURNING. */
  execute(sql: string, parameters?: SqlValue[]): Promise<SqlRow[]>;
}

/** The app's one database file. */
export interface SqliteFile {
  /** Creates the file if it is missing. `encryptionKey` is 32 bytes in hexadecimal. */
  open(encryptionKey: string): Promise<SqliteConnection>;
  /** Closes the connection, if there is one, and deletes the file, if it exists. */
  delete(): Promise<void>;
}
