/** Serializes all access to the one SQLite connection, so that no statement joins another's transaction. */
import { createSerialQueue } from '../state/serial-queue.ts';
import type { SqliteConnection, SqlValue } from './sqlite.ts';

export interface SqlExecutor {
  /** Runs one statement. `Row` names the columns that a SELECT returns. */
  execute: <Row = never>(sql: string, parameters?: SqlValue[]) => Promise<Row[]>;
}

export interface Database extends SqlExecutor {
  /** Commits if `task` resolves and rolls back otherwise. `task` must use only `transaction`. */
  runTransaction: <Result>(task: (transaction: SqlExecutor) => Promise<Result>) => Promise<Result>;
}

export function createDatabase(connection: SqliteConnection): Database {
  const queue = createSerialQueue();

  function execute<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]> {
    return connection.execute(sql, parameters) as Promise<Row[]>;
  }

  return {
    execute: (sql, parameters) => queue.run(() => execute(sql, parameters)),
    runTransaction: (task) =>
      queue.run(async () => {
        await execute('BEGIN IMMEDIATE');
        try {
          const result = await task({ execute });
          await execute('COMMIT');
          return result;
        } catch (error) {
          // ROLLBACK fails if SQLite has already rolled back, as it does on a full disk.
          await execute('ROLLBACK').catch(() => undefined);
          throw error;
        }
      }),
  };
}
