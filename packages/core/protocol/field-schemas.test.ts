import type Joi from 'joi';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { LIFETIME_OPTIONS_SEC } from '../links/lifetime.ts';
import { getDefaultQuietHours } from '../links/presets.ts';
import {
  lifetimeSchema,
  linkNameSchema,
  quietHoursSchema,
  STRICT_VALIDATION,
} from './field-schemas.ts';

const getError = (schema: Joi.Schema, value: unknown) =>
  schema.validate(value, STRICT_VALIDATION).error?.message;

describe('linkNameSchema', () => {
  it('counts code points, so 40 emoji fit', () => {
    expect(getError(linkNameSchema, '🚚'.repeat(40))).toBeUndefined();
  });

  it('returns the trimmed name, and counts it after trimming', () => {
    const name = 'a'.repeat(40);
    expect(linkNameSchema.validate(` ${name}\n`, STRICT_VALIDATION)).toEqual({ value: name });
  });

  it('refuses 41 characters', () => {
    expect(getError(linkNameSchema, 'a'.repeat(41))).toBe('Use a name of 40 characters or fewer.');
  });

  it('refuses a very long name without normalizing it', () => {
    const normalize = vi.spyOn(String.prototype, 'normalize');
    onTestFinished(() => normalize.mockRestore());
    expect(getError(linkNameSchema, `a${'\u0301\u0316'.repeat(8_000)}`)).toContain('40 characters');
    expect(normalize).not.toHaveBeenCalled();
  });

  it.each(['', '   '])('refuses the empty name %j', (name) => {
    expect(getError(linkNameSchema, name)).toBe('Enter a name.');
  });
});

describe('lifetimeSchema', () => {
  it.each(LIFETIME_OPTIONS_SEC)('accepts the option of %i seconds', (lifetimeSec) => {
    expect(getError(lifetimeSchema, lifetimeSec)).toBeUndefined();
  });

  it('refuses one second under 15 minutes', () => {
    expect(getError(lifetimeSchema, 899)).toBe('A link must last at least 15 minutes.');
  });

  it('refuses one second over 30 days', () => {
    expect(getError(lifetimeSchema, 2_592_001)).toBe('A link can last at most 30 days.');
  });
});

describe('quietHoursSchema', () => {
  const quietHours = getDefaultQuietHours('qrSign', 'Europe/Kyiv');

  it('accepts the defaults', () => {
    expect(getError(quietHoursSchema, quietHours)).toBeUndefined();
  });

  it.each([
    [{ end: '22:00' }, 'Choose different start and end times.'],
    [{ days: [] }, 'Choose at least one day.'],
    [{ days: [7] }, 'less than or equal to 6'],
    [{ days: [0, 1, 2, 3, 4, 5, 6, 0, 'never checked'] }, 'at most 7 items'],
    [{ start: '24:00' }, 'HH:mm'],
    [{ timezone: 'Mars/Olympus' }, 'Choose a known time zone'],
  ])('refuses %j', (change, expectedMessage) => {
    expect(getError(quietHoursSchema, { ...quietHours, ...change })).toContain(expectedMessage);
  });
});
