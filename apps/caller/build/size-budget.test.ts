import { expect, it } from 'vitest';
import { assertWithinBudget } from './size-budget.ts';

const SIZE_AT_BUDGET = { language: 'hi', firstResponseBytes: 6_000, wholeCallBytes: 40_000 };

it('accepts a page exactly at both budgets', () => {
  expect(() => assertWithinBudget(SIZE_AT_BUDGET)).not.toThrow();
});

it.each(['firstResponseBytes', 'wholeCallBytes'])('refuses one byte more in %s', (field) => {
  const size = { ...SIZE_AT_BUDGET, [field]: SIZE_AT_BUDGET[field] + 1 };
  expect(() => assertWithinBudget(size)).toThrow(`${field} is ${size[field]} for "hi"`);
});
