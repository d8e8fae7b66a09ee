/** The settings of a phone build, read from the environment. docs/phone-builds.md describes each. */
import { parseProjectEnv } from '@expo/env';
import Joi from 'joi';

/** The part of the settings that the app reads at run time. */
export interface LinkServerSettings {
  /** An origin, without a trailing slash. */
  url: string;
  /** Base64 SHA-256 hashes of the public keys that the server's certificate chain may hold. */
  pins: string[];
}

export interface BuildSettings {
  linkServer: LinkServerSettings;
  /** The iOS bundle identifier and the Android package name. */
  appId: string;
  appleTeamId: string | undefined;
  buildNumber: number;
  googleServicesPlist: string;
  googleServicesJson: string;
  easProjectId: string | undefined;
}

type Variables = Record<string, string | undefined>;

interface Environment {
  LINK_SERVER_URL: string;
  LINK_SERVER_PINS: string;
  APP_ID: string;
  APPLE_TEAM_ID?: string;
  BUILD_NUMBER: number;
  GOOGLE_SERVICES_PLIST: string;
  GOOGLE_SERVICES_JSON: string;
  EAS_PROJECT_ID?: string;
}

/** One pin for the key in use and one for a backup key. The iOS pinning library requires both. */
const MIN_PIN_COUNT = 2;
const PIN_PATTERN = /^[A-Za-z0-9+/]{43}=$/;

const textSchema = Joi.string().trim().empty('');
const environmentSchema = Joi.object<Environment>({
  LINK_SERVER_URL: textSchema
    .pattern(/^https?:\/\/[^/?#@\s]+\/?$/i, 'an origin, such as https://call.example.com')
    .uri()
    .required(),
  LINK_SERVER_PINS: textSchema.default(''),
  APP_ID: textSchema
    .pattern(/^[a-z][a-z\d]*(\.[a-z][a-z\d]*)+$/i, 'an identifier, such as com.example.calllink')
    .required(),
  APPLE_TEAM_ID: textSchema.uppercase().pattern(/^[A-Z\d]{10}$/, '10 letters and digits'),
  BUILD_NUMBER: Joi.number().integer().min(1).empty('').default(1),
  GOOGLE_SERVICES_PLIST: textSchema.default('./GoogleService-Info.plist'),
  GOOGLE_SERVICES_JSON: textSchema.default('./google-services.json'),
  EAS_PROJECT_ID: textSchema.uuid(),
}).prefs({
  abortEarly: false,
  stripUnknown: true,
  errors: { wrap: { label: false } },
  messages: { 'string.pattern.name': '{#label} must be {#name}' },
});

/** Accepts commas or white space between pins, and the `sha256/` prefix that other tools print. */
function parsePins(text: string): string[] {
  const pins = text
    .split(/[\s,]+/)
    .filter(Boolean)
    .map((pin) => pin.replace(/^sha256\/{1,2}(?=.{44}$)/, ''));
  const invalidPin = pins.find((pin) => !PIN_PATTERN.test(pin));
  if (invalidPin) {
    throw new Error(`LINK_SERVER_PINS holds ${invalidPin}, which is not a base64 SHA-256 hash`);
  }
  return [...new Set(pins)];
}

function assertPinned({ url, pins }: LinkServerSettings): void {
  if (!url.startsWith('https://')) {
    throw new Error(`LINK_SERVER_URL must start with https:// in a pinned build, but is ${url}`);
  }
  if (pins.length < MIN_PIN_COUNT) {
    throw new Error(
      `LINK_SERVER_PINS must hold at least ${MIN_PIN_COUNT} different pins, but holds ${pins.length}`,
    );
  }
}

/** Reads `.env` too, because `expo export` evaluates the configuration before it loads that file. */
export function loadVariables(projectDirectory: string): Variables {
  return { ...parseProjectEnv(projectDirectory, { silent: true }).env, ...process.env };
}

/** Throws an error that names each setting that is missing or malformed. */
export function readBuildSettings(
  variables: Variables,
  { isPinningRequired }: { isPinningRequired: boolean },
): BuildSettings {
  const result = environmentSchema.validate(variables);
  // A joi error also holds the whole environment, which must stay out of build logs.
  if (result.error) throw new Error(result.error.message);
  const environment = result.value;

  const linkServer = {
    url: new URL(environment.LINK_SERVER_URL).origin,
    pins: parsePins(environment.LINK_SERVER_PINS),
  };
  if (isPinningRequired || linkServer.pins.length > 0) assertPinned(linkServer);

  return {
    linkServer,
    appId: environment.APP_ID,
    appleTeamId: environment.APPLE_TEAM_ID,
    buildNumber: environment.BUILD_NUMBER,
    googleServicesPlist: environment.GOOGLE_SERVICES_PLIST,
    googleServicesJson: environment.GOOGLE_SERVICES_JSON,
    easProjectId: environment.EAS_PROJECT_ID,
  };
}
