import { createDatabase } from '@call-link/server/database/database.ts';
import { compileStatement } from '@call-link/server/database/statement.ts';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { setUpConnectedCall, startFileServer } from './scenarios.ts';

const server = await startFileServer();

function openConnection() {
  const connection = createDatabase(server.database.url, { maxConnections: 1 });
  onTestFinished(() => connection.destroy());
  return connection;
}

test('a connection prepares a repeated statement once', async () => {
  const connection = openConnection();
  for (const value of [1, 2, 3]) await sql`select ${value}::int`.execute(connection);
  const { rows } = await sql`select statement from pg_prepared_statements`.execute(connection);
  expect(rows).toEqual([{ statement: 'select $1::int' }]);
});

test('a compiled statement binds the parameters of each execution as values', async () => {
  const selectText = compileStatement((builder, param) =>
    builder.selectNoFrom(sql`${param('first')}::text || ${' '} || ${param('second')}`.as('text')),
  );
  const results = await Promise.all([
    selectText(server.database, { first: 'a', second: 'b' }),
    selectText(server.database, { first: "'; --", second: '$1' }),
  ]);
  expect(results).toEqual([[{ text: 'a b' }], [{ text: "'; -- $1" }]]);
});

test('a connection holds a bounded number of prepared statements', async () => {
  const connection = openConnection();
  for (let index = 0; index < 300; index += 1) {
    await sql`select ${index}::int + ${sql.lit(index)}`.execute(connection);
  }
  const { rows } = await sql`select name from pg_prepared_statements`.execute(connection);
  expect(rows).toHaveLength(200);
});

test('a plan that is made for an empty table still uses its index', async () => {
  const connection = openConnection();
  await sql`vacuum analyze blocks`.execute(connection);
  const { rows } = await sql`explain select from blocks where created_at = 1`.execute(connection);
  expect(JSON.stringify(rows)).toContain('blocks_by_creation');
});

test("a statement fails once and then recovers when a migration changes a column's type", async () => {
  const connection = openConnection();
  const selectRows = () => sql`select value from samples where value > ${0}`.execute(connection);
  await sql`create table samples as select 1 as value`.execute(connection);
  await selectRows();
  await sql`alter table samples alter value type bigint`.execute(connection);
  await expect(selectRows()).rejects.toThrow('PostgreSQL is unavailable');
  expect((await selectRows()).rows).toEqual([{ value: 1 }]);
});

test("a running process is unaffected when another process's migration adds columns", async () => {
  await setUpConnectedCall(server);
  for (const { name } of await server.database.introspection.getTables()) {
    await server.database.schema.alterTable(name).addColumn('added', 'text').execute();
  }
  await expect(setUpConnectedCall(server)).resolves.toHaveProperty('callId');
});
