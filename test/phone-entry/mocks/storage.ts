/** The keychain, and op-sqlite on an in-memory SQLite that outlives the app's process. */
import type * as OpSqlite from '@op-engineering/op-sqlite';
import type * as SecureStore from 'expo-secure-store';
import initSqlJs, { type BindParams } from 'sql.js';
import type { AppProcess } from './app-process.ts';

const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;

export function createKeychainMock() {
  const items = new Map<string, { value: string; accessibility?: number }>();
  const state = { isLocked: false };

  const library: Partial<typeof SecureStore> = {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    setItemAsync: async (key, value, options) => {
      items.set(key, { value, accessibility: options?.keychainAccessible });
    },
    getItemAsync: async (key) => {
      const item = items.get(key);
      if (item && state.isLocked && item.accessibility !== AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY) {
        throw new Error('User interaction is not allowed.');
      }
      return item?.value ?? null;
    },
  };
  return { state, library };
}

export async function createSqliteMock() {
  const { Database } = await initSqlJs();
  let database = new Database();
  const state = { openOptions: null as Parameters<typeof OpSqlite.open>[0] | null };

  function selectRows(sql: string, parameters?: BindParams) {
    const rows: OpSqlite.QueryResult['rows'] = [];
    const statement = database.prepare(sql, parameters);
    while (statement.step()) rows.push(statement.getAsObject());
    statement.free();
    return rows;
  }

  function createLibrary({ signal }: AppProcess): Partial<typeof OpSqlite> {
    const handle: Partial<OpSqlite.DB> = {
      execute: async (sql, parameters) => {
        if (signal.aborted) return new Promise(() => {});
        return {
          rows: selectRows(sql, parameters as BindParams),
          rowsAffected: database.getRowsModified(),
        };
      },
      close: () => {},
      delete: () => {
        database = new Database();
      },
    };
    // `export` reopens the database, which rolls back a transaction that the kill interrupted.
    signal.addEventListener('abort', () => database.export());
    return {
      isSQLCipher: () => true,
      open: (options) => {
        state.openOptions = options;
        return handle as OpSqlite.DB;
      },
    };
  }

  return { state, selectRows, createLibrary };
}
