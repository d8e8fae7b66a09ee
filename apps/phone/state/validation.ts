/** The two ways in which the app applies a joi schema: to the owner's input and to the server's. */
import { STRICT_VALIDATION, TOLERANT_VALIDATION } from '@call-link/core/protocol/field-schemas.ts';
import type Joi from 'joi';

/** The normalized value of one form field, or the text to show beside that field. */
export type FieldResult<Value> =
  { isValid: true; value: Value } | { isValid: false; error: string };

export function validateField<Value>(
  schema: Joi.Schema<Value>,
  input: unknown,
): FieldResult<Value> {
  const result: Joi.ValidationResult<Value> = schema.validate(input, STRICT_VALIDATION);
  return result.error
    ? { isValid: false, error: result.error.message }
    : { isValid: true, value: result.value };
}

/** Returns null if `data`, a response body or a push payload, does not match `schema`. */
export function parseServerData<Value>(schema: Joi.Schema<Value>, data: unknown): Value | null {
  const result: Joi.ValidationResult<Value> = schema.validate(data, TOLERANT_VALIDATION);
  return result.error ? null : result.value;
}
