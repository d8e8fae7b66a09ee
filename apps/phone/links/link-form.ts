/** Validates the create and edit forms with the joi schemas that the server applies too. */
import { DAY_SEC, HOUR_SEC, MINUTE_SEC } from '@call-link/core/links/lifetime.ts';
import type { QuietHours } from '@call-link/core/links/quiet-hours.ts';
import {
  lifetimeSchema,
  linkNameSchema,
  quietHoursSchema,
} from '@call-link/core/protocol/field-schemas.ts';
import { validateField, type FieldResult } from '../state/validation.ts';
import { parseDecimal } from './decimal-input.ts';
import type { NewLink } from './link.ts';
import { findTimezones } from './timezone-search.ts';

export const LIFETIME_UNITS = ['minutes', 'hours', 'days'] as const;
export type LifetimeUnit = (typeof LIFETIME_UNITS)[number];

const SECONDS_PER_UNIT: Record<LifetimeUnit, number> = {
  minutes: MINUTE_SEC,
  hours: HOUR_SEC,
  days: DAY_SEC,
};

/** One of core's `LIFETIME_OPTIONS_SEC`, or an amount as the owner typed it. */
export type LifetimeInput =
  | { kind: 'option'; lifetimeSec: number }
  | { kind: 'custom'; amountText: string; unit: LifetimeUnit };

export interface LinkFormValues extends Omit<NewLink, 'lifetimeSec'> {
  lifetime: LifetimeInput;
}

export type LinkFormErrors = Partial<Record<'name' | 'lifetime' | 'quietHours', string>>;

export type LinkFormResult =
  { isValid: true; value: NewLink } | { isValid: false; errors: LinkFormErrors };

/** Returns the lifetime in seconds. */
export function validateLifetime(input: LifetimeInput): FieldResult<number> {
  if (input.kind === 'option') return validateField(lifetimeSchema, input.lifetimeSec);

  const amount = parseDecimal(input.amountText);
  switch (amount.result) {
    case 'empty':
      return { isValid: false, error: `Enter how many ${input.unit} the link should last.` };
    case 'invalid':
      return { isValid: false, error: 'Enter just a number, such as 2 or 1.5.' };
    case 'ambiguous':
      return {
        isValid: false,
        error: `That could mean ${amount.asDecimal} or ${amount.asGrouped}. Leave out the separator, or use at most two decimals.`,
      };
    case 'number': {
      const lifetimeSec = Math.round(amount.value * SECONDS_PER_UNIT[input.unit]);
      // joi rejects an unsafe integer with its own wording, before it applies `max`.
      return validateField(lifetimeSchema, Math.min(lifetimeSec, Number.MAX_SAFE_INTEGER));
    }
  }
}

export function validateQuietHours(quietHours: QuietHours): FieldResult<QuietHours> {
  const [timezone, ...otherTimezones] = findTimezones(quietHours.timezone);
  if (timezone === undefined) {
    return { isValid: false, error: 'Enter a large city in the time zone, such as Berlin.' };
  }
  if (otherTimezones.length > 0) {
    return { isValid: false, error: 'That name fits several time zones. Choose or enter a city.' };
  }
  return validateField(quietHoursSchema, {
    ...quietHours,
    days: [...quietHours.days].sort((first, second) => first - second),
    timezone,
  });
}

export function validateLinkForm({ lifetime, ...values }: LinkFormValues): LinkFormResult {
  const name = validateField(linkNameSchema, values.name);
  const lifetimeSec = validateLifetime(lifetime);
  const quietHours = validateQuietHours(values.quietHours);

  if (name.isValid && lifetimeSec.isValid && quietHours.isValid) {
    return {
      isValid: true,
      value: {
        ...values,
        name: name.value,
        lifetimeSec: lifetimeSec.value,
        quietHours: quietHours.value,
      },
    };
  }

  const errors: LinkFormErrors = {};
  if (!name.isValid) errors.name = name.error;
  if (!lifetimeSec.isValid) errors.lifetime = lifetimeSec.error;
  if (!quietHours.isValid) errors.quietHours = quietHours.error;
  return { isValid: false, errors };
}
