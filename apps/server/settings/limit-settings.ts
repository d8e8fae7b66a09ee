/** One setting for each limit: `maxBodyBytes` is LIMIT_MAX_BODY_BYTES. */
import Joi from 'joi';
import { DEFAULT_LIMITS, type Limits, type Rate } from '../config.ts';
import { DEFAULT_RELAY_LIMITS, type RelayLimits } from '../relay/built-in/limits.ts';
import { parseVariable, type Environment } from './environment.ts';
import { SettingError } from './setting-error.ts';

/** The largest delay of `setTimeout`, and the largest PostgreSQL integer. */
const MAX_INT32 = 2 ** 31 - 1;

const countSchema = Joi.number().integer().min(1).max(MAX_INT32);
const rateSchema = Joi.string().custom(parseRate);

/** The limits whose range the protocol narrows. */
const NARROWED_SCHEMAS: Record<string, Joi.Schema> = {
  maxSignalBytes: countSchema.max(DEFAULT_LIMITS.maxSignalBytes),
  maxCallDurationMs: countSchema.max(DEFAULT_LIMITS.maxCallDurationMs),
  maxAllocationsPerSide: countSchema.min(2),
} satisfies Partial<Record<keyof Limits | keyof RelayLimits, Joi.Schema>>;

function parseRate(text: string): Rate {
  const [, count, windowSec] = /^([1-9]\d{0,8})\s*\/\s*([1-9]\d{0,5})\s*s?$/.exec(text) ?? [];
  if (!count) throw new Error('must be a count and a window in seconds, such as 600/60');
  return { count: Number(count), windowSec: Number(windowSec) };
}

function getSettingName(prefix: string, limitName: string): string {
  return prefix + limitName.replace(/[A-Z]/g, '_$&').toUpperCase();
}

function readLimitGroup<Group extends object>(
  environment: Environment,
  prefix: string,
  defaults: Group,
): Group {
  const settingNames = Object.keys(defaults).map((limitName) => getSettingName(prefix, limitName));
  // A misspelled limit would otherwise leave the default in force without any sign.
  const unknownName = Object.keys(environment).find(
    (name) => name.startsWith(prefix) && !settingNames.includes(name),
  );
  if (unknownName) throw new SettingError(unknownName, 'is not a setting: see docs/settings.md');

  const entries = Object.entries(defaults).map(([limitName, defaultValue]) => {
    const typeSchema = typeof defaultValue === 'number' ? countSchema : rateSchema;
    const schema = (NARROWED_SCHEMAS[limitName] ?? typeSchema).default(
      defaultValue as number | Rate,
    );
    return [
      limitName,
      parseVariable<unknown>(environment, getSettingName(prefix, limitName), schema),
    ];
  });
  return Object.fromEntries(entries) as Group;
}

export function readServerLimits(environment: Environment): Limits {
  return readLimitGroup(environment, 'LIMIT_', DEFAULT_LIMITS);
}

export function readRelayLimits(environment: Environment): RelayLimits {
  return readLimitGroup(environment, 'RELAY_LIMIT_', DEFAULT_RELAY_LIMITS);
}
