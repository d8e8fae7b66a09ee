/** The typed query layer over PostgreSQL, which holds all of the server's durable state. */
import { Kysely, PostgresDialect } from 'kysely';
import { createPool, type PoolOptions } from './pool.ts';
import type { Tables } from './tables.ts';

/** The database, or one transaction in it. */
export type Queries = Kysely<Tables>;

/** Whoever creates it calls `destroy()`, after closing the server. */
export type Database = Queries & { readonly url: string };

/** Connects on first use. */
export function createDatabase(url: string, options: PoolOptions = {}): Database {
  const dialect = new PostgresDialect({ pool: createPool(url, options) });
  return Object.assign(new Kysely<Tables>({ dialect }), { url });
}
