/** Every setting except the limits, each validated by itself. docs/settings.md explains them. */
import Joi from 'joi';
import type { ServiceAccount } from '../push/fcm-access-token.ts';
import type { RelayPorts } from '../relay/urls.ts';
import {
  parseEndpointUrl,
  parseHost,
  parseHostList,
  parseHttpsOrigin,
  parseListenAddress,
  parseListenAddresses,
  parseOrigin,
  parseRelayPorts,
  parseTrustedProxies,
  portSchema,
  type HostAndPort,
} from './addresses.ts';
import { parseVariable, type Environment } from './environment.ts';
import { readApnsKey, readServiceAccount } from './keys.ts';

export const TURN_PORT = 3478;
export const TURN_TLS_PORT = 5349;
const MIN_SECRET_LENGTH = 32;

/** An optional field has no default, or one that depends on another setting. */
export interface Variables {
  PUBLIC_URL: string;
  DATABASE_URL: string;
  DATABASE_POOL_SIZE: number;
  SERVER_SECRET: string;

  HOST?: string;
  PORT?: number;
  TRUSTED_PROXIES?: string[];
  TLS_CERTIFICATE_FILE?: string;
  TLS_KEY_FILE?: string;

  APNS_KEY?: string;
  APNS_KEY_ID?: string;
  APNS_TEAM_ID?: string;
  APNS_BUNDLE_ID?: string;
  APNS_SANDBOX_KEY?: string;
  APNS_SANDBOX_KEY_ID?: string;
  APNS_URL: string;
  APNS_SANDBOX_URL: string;
  FCM_SERVICE_ACCOUNT?: ServiceAccount;
  FCM_URL: string;
  FCM_TOKEN_URL: string;
  PUSH_TIMEOUT_MS: number;

  RELAY_SECRET?: string;
  RELAY_PUBLIC_HOST?: string;
  RELAY_PUBLIC_PORTS?: RelayPorts;
  RELAY_LISTEN_HOSTS?: string[];
  RELAY_PORT: number;
  RELAY_TLS_PORT?: number | 'off';
  RELAY_TLS_CERTIFICATE_FILE?: string;
  RELAY_TLS_KEY_FILE?: string;
  COTURN_HOSTS?: HostAndPort[];
  COTURN_TLS_PORT: number | 'off';

  METRICS_HOST: string;
  METRICS_PORT: number | 'off';
  LOG_LEVEL: string;
}

/** joi's own message for a pattern quotes the value. */
function createPatternSchema(pattern: RegExp, problem: string): Joi.StringSchema {
  return Joi.string().pattern(pattern).message(problem);
}

const secretSchema = Joi.string()
  .min(MIN_SECRET_LENGTH)
  .message('must have {#limit} or more random characters: use `openssl rand -hex 32`');
const appleIdSchema = createPatternSchema(
  /^[A-Z0-9]{10}$/,
  'must be the 10 letters and digits that Apple shows',
).uppercase();
const optionalPortSchema = Joi.alternatives(
  portSchema,
  Joi.string().valid('off').insensitive(),
).error(new Error('must be a port number or "off"'));

export const VARIABLE_SCHEMAS: Record<keyof Variables, Joi.Schema> = {
  PUBLIC_URL: Joi.string().custom(parseOrigin).required(),
  DATABASE_URL: createPatternSchema(
    /^postgres(ql)?:\/\//,
    'must start with postgres:// or postgresql://',
  ).required(),
  DATABASE_POOL_SIZE: Joi.number().integer().min(2).max(1_000).default(10),
  SERVER_SECRET: secretSchema.required(),

  HOST: Joi.string().custom(parseListenAddress),
  PORT: portSchema,
  TRUSTED_PROXIES: Joi.string().custom(parseTrustedProxies),
  TLS_CERTIFICATE_FILE: Joi.string(),
  TLS_KEY_FILE: Joi.string(),

  APNS_KEY: Joi.string().custom(readApnsKey),
  APNS_KEY_ID: appleIdSchema,
  APNS_TEAM_ID: appleIdSchema,
  APNS_BUNDLE_ID: createPatternSchema(
    /^[A-Za-z0-9-]+(\.[A-Za-z0-9-]+)+(?<!\.voip)$/,
    "must be the app's bundle identifier, such as com.example.calllink, without .voip",
  ),
  APNS_SANDBOX_KEY: Joi.string().custom(readApnsKey),
  APNS_SANDBOX_KEY_ID: appleIdSchema,
  APNS_URL: Joi.string().custom(parseHttpsOrigin).default('https://api.push.apple.com'),
  APNS_SANDBOX_URL: Joi.string()
    .custom(parseHttpsOrigin)
    .default('https://api.sandbox.push.apple.com'),
  FCM_SERVICE_ACCOUNT: Joi.string().custom(readServiceAccount),
  FCM_URL: Joi.string().custom(parseOrigin).default('https://fcm.googleapis.com'),
  FCM_TOKEN_URL: Joi.string()
    .custom(parseEndpointUrl)
    .default('https://oauth2.googleapis.com/token'),
  PUSH_TIMEOUT_MS: Joi.number().integer().min(500).max(10_000).default(5_000),

  RELAY_SECRET: secretSchema,
  RELAY_PUBLIC_HOST: Joi.string().custom(parseHost),
  RELAY_PUBLIC_PORTS: Joi.string().custom(parseRelayPorts),
  RELAY_LISTEN_HOSTS: Joi.string().custom(parseListenAddresses),
  RELAY_PORT: portSchema.default(TURN_PORT),
  RELAY_TLS_PORT: optionalPortSchema,
  RELAY_TLS_CERTIFICATE_FILE: Joi.string(),
  RELAY_TLS_KEY_FILE: Joi.string(),
  COTURN_HOSTS: Joi.string().custom(parseHostList),
  COTURN_TLS_PORT: optionalPortSchema.default(TURN_TLS_PORT),

  METRICS_HOST: Joi.string().custom(parseListenAddress).default('127.0.0.1'),
  METRICS_PORT: optionalPortSchema.default(9464),
  LOG_LEVEL: Joi.string().valid('error', 'warn', 'info', 'debug').insensitive().default('info'),
};

export function parseVariables(environment: Environment): Variables {
  const entries = Object.entries(VARIABLE_SCHEMAS).map(([name, schema]) => [
    name,
    parseVariable<unknown>(environment, name, schema),
  ]);
  return Object.fromEntries(entries) as Variables;
}
