/** Reads environment variables as people type and paste them. */
import { existsSync } from 'node:fs';
import type Joi from 'joi';
import { describeError } from '../monitoring/describe-error.ts';
import { SettingError } from './setting-error.ts';

const ENVIRONMENT_FILE = '.env';
/** Docker's `--env-file` and most hosting dashboards keep quotes as part of the value. */
const QUOTED_VALUE = /^(?:"(.*)"|'(.*)'|“(.*)”|‘(.*)’)$/s;

export type Environment = Record<string, string | undefined>;

/** Returns the process's variables, over those of `.env` in the working directory. */
export function loadEnvironment(): Environment {
  try {
    if (existsSync(ENVIRONMENT_FILE)) process.loadEnvFile(ENVIRONMENT_FILE);
  } catch (error) {
    throw new SettingError(ENVIRONMENT_FILE, `cannot be read (${describeError(error).code})`);
  }
  return process.env;
}

/** An empty value counts as unset. */
function normalizeValue(value: string | undefined): string | undefined {
  return value?.trim().replace(QUOTED_VALUE, '$1$2$3$4').trim() || undefined;
}

/** Throws a `SettingError` if `schema` refuses the variable. */
export function parseVariable<Value>(
  environment: Environment,
  name: string,
  schema: Joi.Schema<Value>,
): Value {
  const result = schema.validate(normalizeValue(environment[name]), {
    errors: { label: false },
    messages: { 'any.custom': '{#error.message}' },
  });
  if (result.error) throw new SettingError(name, result.error.message);
  return result.value;
}
