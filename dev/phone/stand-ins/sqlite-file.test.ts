import { beforeEach, expect, test } from 'vitest';
import { createSqliteFile } from './sqlite-file.ts';

function createMemoryStorage() {
  let contents = { snapshot: null, journal: [] };
  return {
    read: async () => structuredClone(contents),
    append: async (statements) => {
      contents.journal.push(...statements);
    },
    reset: async (snapshot) => {
      contents = { snapshot, journal: [] };
    },
  };
}

let storage;
let file;
let connection;

beforeEach(async () => {
  storage = createMemoryStorage();
  file = createSqliteFile(storage);
  connection = await file.open('');
  await connection.execute('CREATE TABLE links (name TEXT PRIMARY KEY)');
});

function insertLink(name) {
  return connection.execute('INSERT INTO links VALUES (?)', [name]);
}

async function reopenAndListLinks() {
  const reopenedConnection = await createSqliteFile(storage).open('');
  return reopenedConnection.execute('SELECT name FROM links');
}

test('a write survives the replay of the journal, and then the snapshot', async () => {
  await insertLink('Delivery');
  expect(await reopenAndListLinks()).toEqual([{ name: 'Delivery' }]);
  expect(await reopenAndListLinks()).toEqual([{ name: 'Delivery' }]);
});

test('a committed transaction is durable', async () => {
  await connection.execute('BEGIN');
  await insertLink('Delivery');
  await connection.execute('COMMIT');
  expect(await reopenAndListLinks()).toEqual([{ name: 'Delivery' }]);
});

test('an unfinished transaction leaves nothing', async () => {
  await connection.execute('BEGIN');
  await insertLink('Delivery');
  expect(await reopenAndListLinks()).toEqual([]);
});

test('a write after a rollback is durable', async () => {
  await connection.execute('BEGIN');
  await insertLink('Delivery');
  await connection.execute('ROLLBACK');
  await insertLink('Business');
  expect(await reopenAndListLinks()).toEqual([{ name: 'Business' }]);
});

test('a failed statement is not replayed', async () => {
  await insertLink('Delivery');
  await expect(insertLink('Delivery')).rejects.toThrow('UNIQUE');
  expect(await reopenAndListLinks()).toEqual([{ name: 'Delivery' }]);
});

test('delete removes the schema with the data', async () => {
  await file.delete();
  await expect(reopenAndListLinks()).rejects.toThrow('no such table');
});
