/** Reads a number as people type it on the decimal keypad of any locale. */

export type ParsedDecimal =
  | { result: 'number'; value: number }
  | { result: 'empty' | 'invalid' }
  /** "1,500" is one and a half in Berlin, and fifteen hundred in Boston. */
  | { result: 'ambiguous'; asDecimal: number; asGrouped: number };

const DECIMAL_DIGIT = /\p{Nd}/u;
const DECIMAL = /^(\d+[.,\u066B]?\d*|[.,\u066B]\d+)$/;
/** Captures the integer part, its thousands separator, the decimal separator and the fraction. */
const GROUPED = /^([1-9]\d{0,2}([., '’\u066C])\d{3}(?:\2\d{3})*)(?:([.,\u066B])(\d*))?$/;

/** Unicode encodes the digits of each script as a run of ten, from 0 to 9. Runs can be adjacent. */
function toAsciiDigit(digit: string): string {
  const codePoint = digit.codePointAt(0) ?? 0;
  let runStart = codePoint;
  while (DECIMAL_DIGIT.test(String.fromCodePoint(runStart - 1))) runStart -= 1;
  return String((codePoint - runStart) % 10);
}

function parseAsDecimal(text: string): number | null {
  return DECIMAL.test(text) ? Number(text.replace(/\D/, '.')) : null;
}

function parseAsGrouped(text: string): number | null {
  const [, integer, groupSeparator, decimalSeparator, fraction = ''] = GROUPED.exec(text) ?? [];
  if (integer === undefined || groupSeparator === decimalSeparator) return null;
  return Number(`${integer.replace(/\D/g, '')}.${fraction}`);
}

export function parseDecimal(input: string): ParsedDecimal {
  const text = input
    .replace(/\p{Cf}/gu, '')
    .replace(/\p{Nd}/gu, toAsciiDigit)
    .replace(/[．。]/g, '.')
    .replace(/[，、،]/g, ',')
    .replace(/\s+/g, ' ')
    .replace(/ ?([.,]) ?/g, '$1')
    .trim();
  if (text === '') return { result: 'empty' };

  const asDecimal = parseAsDecimal(text);
  const asGrouped = parseAsGrouped(text);
  if (asDecimal !== null && asGrouped !== null)
    return { result: 'ambiguous', asDecimal, asGrouped };
  const value = asDecimal ?? asGrouped;
  return value === null ? { result: 'invalid' } : { result: 'number', value };
}
