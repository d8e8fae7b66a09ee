/** Turns a failure at start into the line that names the setting to change. */
import { DatabaseUnavailableError } from '../database/pool.ts';
import { SettingError } from '../settings/setting-error.ts';

/** By system error code or SQLSTATE. pg's own messages quote parts of the URL. */
const DATABASE_PROBLEMS: Record<string, string> = {
  ERR_INVALID_URL: 'is not a valid URL: percent-encode any # / ? or % in the password',
  ECONNREFUSED: 'names a host and port where PostgreSQL is not listening',
  ENOTFOUND: 'names a host that does not resolve',
  EAI_AGAIN: 'names a host that does not resolve',
  ENOENT: 'names a socket or a certificate file that does not exist',
  '28000': 'names a user that does not exist or may not connect',
  '28P01': 'has a wrong user name or password',
  '3D000': 'names a database that does not exist',
  '42501': 'names a user that lacks a privilege: make it the owner of the database',
  '42P01': 'names a database on which the server has never started',
  '42P07': "names a database that holds another program's tables",
};

export function createDatabaseError(error: unknown): SettingError {
  const cause = error instanceof DatabaseUnavailableError ? error.cause : error;
  const { code, message } = cause as NodeJS.ErrnoException;
  // An error without a code, such as a timeout or an unknown migration, quotes no part of the URL.
  const problem = DATABASE_PROBLEMS[code ?? ''] ?? 'names a database that cannot be used';
  return new SettingError('DATABASE_URL', `${problem} (${code ?? message})`);
}

/** Returns `error` itself unless it comes from binding a socket. */
export function createListenError(
  error: unknown,
  settingNames: { host: string; port: string },
): unknown {
  const { code, address, port } = error as { code?: string; address?: string; port?: number };
  switch (code) {
    case 'EADDRINUSE':
      return new SettingError(settingNames.port, `${port} is already in use on ${address}`);
    case 'EACCES':
      return new SettingError(
        settingNames.port,
        `${port} needs the CAP_NET_BIND_SERVICE capability`,
      );
    case 'EADDRNOTAVAIL':
    case 'EAFNOSUPPORT':
      return new SettingError(settingNames.host, `${address} is not an address of this machine`);
    default:
      return error;
  }
}
