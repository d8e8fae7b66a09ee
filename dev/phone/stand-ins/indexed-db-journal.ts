import { openDB, type DBSchema } from 'idb';
import type { JournalStorage, Statement } from './sqlite-file.ts';

const SNAPSHOT_KEY = 'latest';

interface JournalSchema extends DBSchema {
  snapshots: { key: typeof SNAPSHOT_KEY; value: Uint8Array | null };
  journal: { key: number; value: Statement[] };
}

/** Keeps the SQLite snapshot and journal in the IndexedDB database `name`. */
export function createIndexedDbJournal(name: string): JournalStorage {
  const connection = openDB<JournalSchema>(name, 1, {
    upgrade: (database) => {
      database.createObjectStore('snapshots');
      database.createObjectStore('journal', { autoIncrement: true });
    },
  });

  return {
    read: async () => {
      const transaction = (await connection).transaction(['snapshots', 'journal']);
      const [snapshot = null, batches] = await Promise.all([
        transaction.objectStore('snapshots').get(SNAPSHOT_KEY),
        transaction.objectStore('journal').getAll(),
      ]);
      return { snapshot, journal: batches.flat() };
    },
    append: async (statements) => {
      await (await connection).add('journal', statements);
    },
    reset: async (snapshot) => {
      const transaction = (await connection).transaction(['snapshots', 'journal'], 'readwrite');
      await Promise.all([
        transaction.objectStore('snapshots').put(snapshot, SNAPSHOT_KEY),
        transaction.objectStore('journal').clear(),
        transaction.done,
      ]);
    },
  };
}
