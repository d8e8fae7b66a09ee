/** Throwaway databases on the PostgreSQL server at `DATABASE_URL`, or on the local one. */
import { randomBytes } from 'node:crypto';
import {
  replaceDatabaseName,
  resolveDatabaseUrl,
  runStatement,
} from '@call-link/dev/server/local-postgres.ts';

export interface TestDatabase {
  url: string;
  drop(): Promise<void>;
}

/** Creates an empty database with no migration applied. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const serverUrl = await resolveDatabaseUrl(process.env.DATABASE_URL);
  const adminUrl = replaceDatabaseName(serverUrl, 'postgres');
  const name = `call_link_test_${randomBytes(8).toString('hex')}`;
  await runStatement(adminUrl, `create database ${name} template template0 encoding 'UTF8'`);
  return {
    url: replaceDatabaseName(serverUrl, name),
    drop: async () => {
      await runStatement(adminUrl, `drop database if exists ${name} with (force)`);
    },
  };
}
