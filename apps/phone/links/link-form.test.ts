import { getDefaultQuietHours } from '@call-link/core/links/presets.ts';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { parseDecimal } from './decimal-input.ts';
import {
  LIFETIME_UNITS,
  validateLifetime,
  validateLinkForm,
  validateQuietHours,
} from './link-form.ts';

const quietHours = getDefaultQuietHours('qrSign', 'Europe/Berlin');

function validateCustom(amountText, unit) {
  return validateLifetime({ kind: 'custom', amountText, unit });
}

describe('a custom lifetime', () => {
  test.each([
    '1.5',
    '1,5',
    ' 1.5 ',
    '1, 5',
    '01.50',
    '١٫٥',
    '۱٫۵',
    '१.५',
    '１．５',
    '\u200E1.5\u00A0',
  ])('of %j hours is 90 minutes', (amountText) => {
    expect(validateCustom(amountText, 'hours')).toEqual({ isValid: true, value: 5400 });
  });

  test.each([
    ['15', 'minutes', 900],
    ['.25', 'hours', 900],
    ['2.', 'hours', 7200],
    ['1 440', 'minutes', 86_400],
    ['0,125', 'days', 10_800],
    ['30', 'days', 2_592_000],
  ])('of %j %s is %i seconds', (amountText, unit, expectedSec) => {
    expect(validateCustom(amountText, unit).value).toBe(expectedSec);
  });

  test.each([
    ['10', 'minutes', 'at least 15 minutes'],
    ['0', 'days', 'at least 15 minutes'],
    ['30.01', 'days', 'at most 30 days'],
    ['9'.repeat(400), 'days', 'at most 30 days'],
    [' ', 'hours', 'how many hours'],
    ['-1', 'hours', 'just a number'],
    ['1e2', 'hours', 'just a number'],
    ['1 5', 'hours', 'just a number'],
    ['1:30', 'hours', 'just a number'],
    ['2²', 'hours', 'just a number'],
    ['1.000.5', 'minutes', 'just a number'],
    ['1,440', 'minutes', 'could mean 1.44 or 1440'],
  ])('case %#: it is refused with its cause', (amountText, unit, expectedText) => {
    expect(validateCustom(amountText, unit).error).toContain(expectedText);
  });

  test('of any text is within the limits, or has a message that is not joi’s own', () => {
    const digitText = fc.string({ unit: fc.constantFrom(...'0123456789., ٣') });
    const anyText = fc.oneof(digitText, fc.string({ unit: 'binary' }));
    fc.assert(
      fc.property(anyText, fc.constantFrom(...LIFETIME_UNITS), (amountText, unit) => {
        const { isValid, value, error } = validateCustom(amountText, unit);
        return isValid ? value >= 900 && value <= 2_592_000 : !error.includes('"value"');
      }),
      { numRuns: 1000 },
    );
  });

  test('is read back from the number format of any locale', () => {
    const locales = [
      'en',
      'de',
      'fr',
      'de-CH',
      'ru',
      'ar-EG',
      'fa',
      'bn',
      'mr',
      'my',
      'th-u-nu-thai',
      'ja-u-nu-fullwide',
    ];
    const formatters = locales.map(
      (locale) => new Intl.NumberFormat(locale, { minimumFractionDigits: 1 }),
    );
    fc.assert(
      fc.property(fc.constantFrom(...formatters), fc.nat(4_320_000), (formatter, hundredths) => {
        const value = hundredths / 100;
        expect(parseDecimal(formatter.format(value))).toEqual({ result: 'number', value });
      }),
      { numRuns: 1000 },
    );
  });
});

describe('quiet hours', () => {
  test.each([
    [{ end: '22:00' }, 'different start and end'],
    [{ days: [] }, 'at least one day'],
    [{ timezone: 'Mars/Olympus' }, 'large city'],
    [{ timezone: ' ' }, 'large city'],
    [{ timezone: 'BST' }, 'large city'],
    [{ timezone: 'est' }, 'large city'],
    [{ timezone: 'USA' }, 'several time zones'],
    [{ timezone: 'Australia' }, 'several time zones'],
  ])('with %j are refused', (changes, expectedText) => {
    expect(validateQuietHours({ ...quietHours, ...changes }).error).toContain(expectedText);
  });

  test.each([
    [' America/New York ', 'America/New_York'],
    ['europe/berlin', 'Europe/Berlin'],
    ['berlin', 'Europe/Berlin'],
    ['New York', 'America/New_York'],
    ['SAO PAULO', 'America/Sao_Paulo'],
    ['Mumbai', 'Asia/Kolkata'],
    ['Japan', 'Asia/Tokyo'],
    ['Paris, France', 'Europe/Paris'],
    ['Europe/Kiev', 'Europe/Kiev'],
    ['U.K.', 'Europe/London'],
    ['UTC', 'UTC'],
  ])('read the time zone %j as %s', (timezone, expected) => {
    expect(validateQuietHours({ ...quietHours, timezone }).value?.timezone).toBe(expected);
  });
});

describe('the create form', () => {
  test('returns the normalized values', () => {
    const lifetime = { kind: 'option', lifetimeSec: 900 };
    expect(
      validateLinkForm({ preset: 'custom', name: ' Front\n door ', lifetime, quietHours }),
    ).toEqual({
      isValid: true,
      value: { preset: 'custom', name: 'Front door', lifetimeSec: 900, quietHours },
    });
  });

  test('returns an error for each invalid field', () => {
    const lifetime = { kind: 'custom', amountText: '10', unit: 'minutes' };
    expect(validateLinkForm({ preset: 'custom', name: ' ', lifetime, quietHours }).errors).toEqual({
      name: 'Enter a name.',
      lifetime: 'A link must last at least 15 minutes.',
    });
  });
});
