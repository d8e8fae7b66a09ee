/** The joi rules for single fields. The phone's forms and the server's routes share them. */
import Joi from 'joi';
import { MAX_LIFETIME_SEC, MIN_LIFETIME_SEC } from '../links/lifetime.ts';
import { countCodePoints, MAX_NAME_LENGTH, normalizeName } from '../links/name.ts';
import { isValidTimezone, type QuietHours } from '../links/quiet-hours.ts';

/** Lower case with hyphens only: ids are compared as strings, and link keys are derived from them. */
export const uuidSchema = Joi.string().pattern(
  /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/,
  'UUID',
);

/** Canonical base64 of 32 bytes: a public key, a SHA-256 hash or an HMAC. */
export const bytes32Schema = Joi.string().pattern(
  /^[A-Za-z0-9+/]{42}[AEIMQUYcgkosw048]=$/,
  '32-byte base64',
);

/** An opaque ASCII value that the server has issued, such as a token or a fingerprint. */
export const tokenSchema = Joi.string()
  .max(256)
  .pattern(/^[\x21-\x7e]+$/, 'ASCII token');

export const timestampSchema = Joi.number().integer().min(0);
export const counterSchema = Joi.number().integer().min(0).max(1_000_000);

/** Unicode normalization takes quadratic time on combining marks, so longer text is not tried. */
const MAX_RAW_NAME_LENGTH = 10 * MAX_NAME_LENGTH;

/** Its output is the normalized name. joi's own `max` counts UTF-16 units, not code points. */
export const linkNameSchema = Joi.string()
  .max(MAX_RAW_NAME_LENGTH)
  .custom((text: string, helpers) => {
    const name = normalizeName(text);
    if (name === '') return helpers.error('string.empty');
    return countCodePoints(name) > MAX_NAME_LENGTH ? helpers.error('string.max') : name;
  })
  .messages({
    'string.empty': 'Enter a name.',
    'string.max': `Use a name of ${MAX_NAME_LENGTH} characters or fewer.`,
  });

export const lifetimeSchema = Joi.number()
  .min(MIN_LIFETIME_SEC)
  .max(MAX_LIFETIME_SEC)
  .integer()
  .messages({
    'number.min': 'A link must last at least 15 minutes.',
    'number.max': 'A link can last at most 30 days.',
  });

const timeOfDaySchema = Joi.string().pattern(/^([01]\d|2[0-3]):[0-5]\d$/, 'HH:mm');

const timezoneSchema = Joi.string()
  .max(64)
  .custom((timezone: string, helpers) =>
    isValidTimezone(timezone) ? timezone : helpers.error('any.invalid'),
  )
  .messages({ '*': 'Choose a known time zone, such as Europe/Berlin.' });

const weekdaySchema = Joi.number().integer().min(0).max(6).optional();

export const quietHoursSchema = Joi.object<QuietHours, true>({
  enabled: Joi.boolean(),
  start: timeOfDaySchema,
  end: timeOfDaySchema
    .invalid(Joi.ref('start'))
    .messages({ 'any.invalid': 'Choose different start and end times.' }),
  // `ordered` stops at the eighth item. `items` would check all of a long list before its length.
  days: Joi.array()
    .ordered(...Array.from({ length: 7 }, () => weekdaySchema))
    .min(1)
    .unique()
    .messages({ 'array.min': 'Choose at least one day.' }),
  timezone: timezoneSchema,
});

/** For input to the server: every key is required unless marked optional, and none may be added. */
export const STRICT_VALIDATION: Joi.ValidationOptions = { presence: 'required', convert: false };

/** For input to the phone: a newer server may add keys that an installed app does not know. */
export const TOLERANT_VALIDATION: Joi.ValidationOptions = {
  ...STRICT_VALIDATION,
  stripUnknown: true,
};
