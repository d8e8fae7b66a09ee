/** The production server's settings: the rules and defaults that span several variables. */
import { createHmac } from 'node:crypto';
import { networkInterfaces } from 'node:os';
import type { ServerConfig } from '../config.ts';
import type { PushSettings } from '../push/platform-push-sender.ts';
import type { BuiltInRelayOptions } from '../relay/built-in/start-relay.ts';
import type { CoturnHost } from '../relay/coturn/coturn-relay.ts';
import { getUrlHost, isLoopbackHost, type HostAndPort } from './addresses.ts';
import type { CertificateFiles } from './certificate-files.ts';
import type { Environment } from './environment.ts';
import { readRelayLimits, readServerLimits } from './limit-settings.ts';
import { SettingError } from './setting-error.ts';
import { parseVariables, TURN_PORT, TURN_TLS_PORT, type Variables } from './variables.ts';

const LOOPBACK_ADDRESS = '127.0.0.1';
const PROXIED_PORT = 8080;

export interface ListenAddress {
  host: string;
  port: number;
}

export type RelaySettings =
  | ({ type: 'built-in'; certificateFiles: CertificateFiles | null } & Pick<
      BuiltInRelayOptions,
      'listen' | 'advertise' | 'limits'
    >)
  | { type: 'coturn'; hosts: CoturnHost[] };

export interface Settings {
  config: Omit<ServerConfig, 'pageDirectory' | 'certificate'>;
  database: { url: string; maxConnections: number };
  http: ListenAddress & { certificateFiles: CertificateFiles | null };
  push: PushSettings;
  relay: RelaySettings;
  metrics: ListenAddress | null;
  logLevel: string;
}

/** Returns null if none of `names` is set, and throws if only some are. */
function getGroup<Name extends keyof Variables>(
  variables: Variables,
  names: Name[],
): Pick<Required<Variables>, Name> | null {
  const presentName = names.find((name) => variables[name] !== undefined);
  if (!presentName) return null;
  const missingName = names.find((name) => variables[name] === undefined);
  if (missingName) throw new SettingError(missingName, `is required when ${presentName} is set`);
  return variables as Required<Variables>;
}

function getCertificateFiles(
  variables: Variables,
  settingPrefix: CertificateFiles['settingPrefix'],
): CertificateFiles | null {
  const certificateName = `${settingPrefix}_CERTIFICATE_FILE` as const;
  const keyName = `${settingPrefix}_KEY_FILE` as const;
  const paths = getGroup(variables, [certificateName, keyName]);
  return (
    paths && { settingPrefix, certificatePath: paths[certificateName], keyPath: paths[keyName] }
  );
}

/** Returns the address on which to listen so that clients of `publicHost` arrive. */
function getDefaultListenHost(publicHost: string): string {
  if (isLoopbackHost(publicHost)) return publicHost === 'localhost' ? LOOPBACK_ADDRESS : publicHost;
  const hasIpv6 = Object.values(networkInterfaces())
    .flat()
    .some((address) => address?.family === 'IPv6');
  return hasIpv6 ? '::' : '0.0.0.0';
}

function getHttpSettings(variables: Variables): Settings['http'] {
  const { HOST, PORT } = variables;
  const publicUrl = new URL(variables.PUBLIC_URL);
  const isHttps = publicUrl.protocol === 'https:';
  const certificateFiles = getCertificateFiles(variables, 'TLS');
  if (certificateFiles && !isHttps) {
    throw new SettingError('PUBLIC_URL', 'must use https when TLS_CERTIFICATE_FILE is set');
  }

  const isBehindProxy = isHttps && !certificateFiles;
  if (!isBehindProxy) {
    return {
      host: HOST ?? getDefaultListenHost(getUrlHost(publicUrl)),
      port: PORT ?? Number(publicUrl.port || (isHttps ? 443 : 80)),
      certificateFiles,
    };
  }
  // Every caller would otherwise have the proxy's address, and all would share one rate limit.
  if (!variables.TRUSTED_PROXIES) {
    throw new SettingError(
      'TRUSTED_PROXIES',
      'must list the proxy that terminates TLS, unless TLS_CERTIFICATE_FILE is set',
    );
  }
  return { host: HOST ?? LOOPBACK_ADDRESS, port: PORT ?? PROXIED_PORT, certificateFiles };
}

function getApnsSettings(variables: Variables): PushSettings['apns'] {
  const main = getGroup(variables, ['APNS_KEY', 'APNS_KEY_ID', 'APNS_TEAM_ID', 'APNS_BUNDLE_ID']);
  const sandbox = getGroup(variables, ['APNS_SANDBOX_KEY', 'APNS_SANDBOX_KEY_ID']);
  if (!main) {
    if (sandbox) throw new SettingError('APNS_KEY', 'is required when APNS_SANDBOX_KEY is set');
    return null;
  }
  const app = { teamId: main.APNS_TEAM_ID, bundleId: main.APNS_BUNDLE_ID };
  return {
    production: { ...app, url: variables.APNS_URL, key: main.APNS_KEY, keyId: main.APNS_KEY_ID },
    sandbox: {
      ...app,
      url: variables.APNS_SANDBOX_URL,
      key: sandbox?.APNS_SANDBOX_KEY ?? main.APNS_KEY,
      keyId: sandbox?.APNS_SANDBOX_KEY_ID ?? main.APNS_KEY_ID,
    },
  };
}

function getPushSettings(variables: Variables): PushSettings {
  const { FCM_SERVICE_ACCOUNT: serviceAccount, FCM_URL: url, FCM_TOKEN_URL: tokenUrl } = variables;
  const apns = getApnsSettings(variables);
  const fcm = serviceAccount ? { url, tokenUrl, serviceAccount } : null;
  if (!apns && !fcm) {
    throw new SettingError('APNS_KEY or FCM_SERVICE_ACCOUNT', 'is required, or no phone can ring');
  }
  return { apns, fcm, timeoutMs: variables.PUSH_TIMEOUT_MS };
}

function getCoturnSettings(addresses: HostAndPort[], tlsPort: number | 'off'): RelaySettings {
  const hosts = addresses.map(({ host, port = TURN_PORT }) => ({
    host,
    ports: { udp: port, tcp: port, tls: tlsPort === 'off' ? undefined : tlsPort },
  }));
  if (new Set(hosts.map(({ host, ports }) => `${host}:${ports.udp}`)).size < hosts.length) {
    throw new SettingError('COTURN_HOSTS', 'lists a host twice');
  }
  return { type: 'coturn', hosts };
}

function getBuiltInRelaySettings(variables: Variables, environment: Environment): RelaySettings {
  const { RELAY_PORT, RELAY_TLS_PORT } = variables;
  const publicHost = variables.RELAY_PUBLIC_HOST ?? getUrlHost(new URL(variables.PUBLIC_URL));
  const certificateFiles =
    getCertificateFiles(variables, 'RELAY_TLS') ?? getCertificateFiles(variables, 'TLS');
  if (typeof RELAY_TLS_PORT === 'number' && !certificateFiles) {
    throw new SettingError('RELAY_TLS_CERTIFICATE_FILE', 'is required when RELAY_TLS_PORT is set');
  }
  const hasTls = certificateFiles !== null && RELAY_TLS_PORT !== 'off';
  const tlsPort = hasTls ? (RELAY_TLS_PORT ?? TURN_TLS_PORT) : undefined;
  return {
    type: 'built-in',
    listen: {
      hosts: variables.RELAY_LISTEN_HOSTS ?? [getDefaultListenHost(publicHost)],
      ports: { udp: RELAY_PORT, tcp: RELAY_PORT, tls: tlsPort },
    },
    advertise: { host: publicHost, ports: variables.RELAY_PUBLIC_PORTS },
    certificateFiles: hasTls ? certificateFiles : null,
    limits: readRelayLimits(environment),
  };
}

function getRelaySecret({ SERVER_SECRET, RELAY_SECRET, COTURN_HOSTS }: Variables): string {
  if (COTURN_HOSTS && !RELAY_SECRET) {
    throw new SettingError('RELAY_SECRET', 'is required when COTURN_HOSTS is set');
  }
  // A coturn host holds the relay secret, and must not be able to forge call tokens.
  if (RELAY_SECRET === SERVER_SECRET) {
    throw new SettingError('RELAY_SECRET', 'must differ from SERVER_SECRET');
  }
  return RELAY_SECRET ?? createHmac('sha256', SERVER_SECRET).update('relay-secret').digest('hex');
}

/** Throws a `SettingError` for the first missing or wrong setting. */
export function readSettings(environment: Environment): Settings {
  const variables = parseVariables(environment);
  const { COTURN_HOSTS, METRICS_HOST, METRICS_PORT } = variables;
  return {
    config: {
      publicUrl: variables.PUBLIC_URL,
      secret: variables.SERVER_SECRET,
      relaySecret: getRelaySecret(variables),
      trustedProxies: variables.TRUSTED_PROXIES ?? [],
      limits: readServerLimits(environment),
    },
    database: { url: variables.DATABASE_URL, maxConnections: variables.DATABASE_POOL_SIZE },
    http: getHttpSettings(variables),
    push: getPushSettings(variables),
    relay: COTURN_HOSTS
      ? getCoturnSettings(COTURN_HOSTS, variables.COTURN_TLS_PORT)
      : getBuiltInRelaySettings(variables, environment),
    metrics: METRICS_PORT === 'off' ? null : { host: METRICS_HOST, port: METRICS_PORT },
    logLevel: variables.LOG_LEVEL,
  };
}
