import { expect, test } from 'vitest';
import { createDatabase } from './database.ts';

function createRecordingDatabase() {
  const statements = [];
  const database = createDatabase({ execute: async (sql) => statements.push(sql) });
  return { statements, database };
}

test('a statement waits for the transaction in progress', async () => {
  const { statements, database } = createRecordingDatabase();
  await Promise.all([
    database.runTransaction(({ execute }) => execute('inside')),
    database.execute('outside'),
  ]);
  expect(statements).toEqual(['BEGIN IMMEDIATE', 'inside', 'COMMIT', 'outside']);
});

test('a failed transaction rolls back, and the next statement still runs', async () => {
  const { statements, database } = createRecordingDatabase();
  const transaction = database.runTransaction(() => Promise.reject(new Error('Task failed')));
  await expect(transaction).rejects.toThrow('Task failed');
  await database.execute('next');
  expect(statements).toEqual(['BEGIN IMMEDIATE', 'ROLLBACK', 'next']);
});
