/** Finds the developer's PostgreSQL server, and creates the development database on it. */
import { userInfo } from 'node:os';
import pg from 'pg';
import { SetupError } from '../setup-error.ts';

const DEV_DATABASE_NAME = 'call_link_dev';
/** Every PostgreSQL server has this database. */
const MAINTENANCE_DATABASE_NAME = 'postgres';
const CONNECT_TIMEOUT_MS = 5_000;
const INVALID_CATALOG_NAME = '3D000';

function getDefaultUser(): string {
  return process.env.PGUSER ?? userInfo().username;
}

/** Homebrew, Postgres.app, Linux packages and containers each admit a different login by default. */
function listLocalUrls(): string[] {
  const user = encodeURIComponent(getDefaultUser());
  return [
    `postgres://${user}@127.0.0.1/${MAINTENANCE_DATABASE_NAME}`,
    `postgres://${user}@localhost/${MAINTENANCE_DATABASE_NAME}?host=/var/run/postgresql`,
    `postgres://postgres@127.0.0.1/${MAINTENANCE_DATABASE_NAME}`,
  ];
}

export function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${name}`;
  return url.href;
}

/** Runs `statement` on a connection of its own. */
export async function runStatement(databaseUrl: string, statement: string): Promise<void> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  try {
    await client.connect();
    await client.query(statement);
  } finally {
    await client.end();
  }
}

function createConnectionError(cause: unknown): SetupError {
  // A connection that fails on several addresses is an AggregateError with an empty message.
  const { message, code } = cause as NodeJS.ErrnoException;
  return new SetupError(
    `Cannot use PostgreSQL (${message || code}). Start it, or set DATABASE_URL to postgres://USER:PASSWORD@HOST:PORT/${DEV_DATABASE_NAME} for a user that may create databases.`,
  );
}

/** Returns the URL of the local server's maintenance database, with the first login that works. */
async function findLocalPostgresUrl(): Promise<string> {
  const errors: unknown[] = [];
  for (const url of listLocalUrls()) {
    try {
      await runStatement(url, 'SELECT 1');
      return url;
    } catch (error) {
      errors.push(error);
    }
  }
  throw createConnectionError(errors[0]);
}

function parseDatabaseUrl(setting: string): string {
  if (!/^postgres(ql)?:\/\//.test(setting.trim()) || !URL.canParse(setting)) {
    throw new SetupError(
      'DATABASE_URL must have the form postgres://USER:PASSWORD@HOST:PORT/NAME.',
    );
  }
  const url = new URL(setting);
  if (url.pathname.length <= 1) url.pathname = `/${DEV_DATABASE_NAME}`;
  // pg falls back to the USER variable, which containers often leave unset.
  if (!url.username && !url.searchParams.has('user'))
    url.searchParams.set('user', getDefaultUser());
  return url.href;
}

async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await runStatement(databaseUrl, 'SELECT 1');
  } catch (error) {
    if (!(error instanceof pg.DatabaseError) || error.code !== INVALID_CATALOG_NAME) throw error;
    const name = decodeURI(new URL(databaseUrl).pathname.slice(1));
    await runStatement(
      replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE_NAME),
      `CREATE DATABASE ${pg.escapeIdentifier(name)}`,
    );
  }
}

/** Returns the URL in `setting` with its defaults filled in, or else the URL of a local default. */
export async function resolveDatabaseUrl(setting: string | undefined): Promise<string> {
  return setting
    ? parseDatabaseUrl(setting)
    : replaceDatabaseName(await findLocalPostgresUrl(), DEV_DATABASE_NAME);
}

/** Like `resolveDatabaseUrl`, and creates that database if it is missing. */
export async function prepareDevDatabase(setting: string | undefined): Promise<string> {
  const databaseUrl = await resolveDatabaseUrl(setting);
  await createDatabaseIfMissing(databaseUrl).catch((error: unknown) => {
    throw createConnectionError(error);
  });
  return databaseUrl;
}
