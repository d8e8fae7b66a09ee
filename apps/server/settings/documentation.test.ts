/** Keeps docs/settings.md and .env.example in step with the schemas. */
import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { DEFAULT_LIMITS } from '../config.ts';
import { DEFAULT_RELAY_LIMITS } from '../relay/built-in/limits.ts';
import { readRelayLimits, readServerLimits } from './limit-settings.ts';
import { VARIABLE_SCHEMAS } from './variables.ts';

const readProjectFile = (path) =>
  readFileSync(new URL(`../../../${path}`, import.meta.url), 'utf8');

/** Each table row as [name, default]. */
const rows = [
  ...readProjectFile('docs/settings.md').matchAll(/^\| `([A-Z_]+)` *\| (.*?) *\|/gm),
].map(([, name, defaultCell]) => [name, defaultCell.replaceAll('`', '')]);
const limitRows = rows.filter(([name]) => name.includes('LIMIT_'));
const variableRows = rows.filter(([name]) => !name.includes('LIMIT_'));

test('the page lists every setting once, and no other', () => {
  expect(variableRows.map(([name]) => name).sort()).toEqual(Object.keys(VARIABLE_SCHEMAS).sort());
});

test('the page gives each fixed default', () => {
  const defaults = Object.entries(VARIABLE_SCHEMAS)
    .map(([name, schema]) => [name, schema.describe().flags?.default?.toString()])
    .filter(([, defaultValue]) => defaultValue !== undefined);

  expect(Object.fromEntries(variableRows)).toMatchObject(Object.fromEntries(defaults));
});

test('the page lists every limit with its default', () => {
  const environment = Object.fromEntries(limitRows);
  const limitCount = Object.keys({ ...DEFAULT_LIMITS, ...DEFAULT_RELAY_LIMITS }).length;

  expect(Object.keys(environment)).toHaveLength(limitCount);
  expect(readServerLimits(environment)).toEqual(DEFAULT_LIMITS);
  expect(readRelayLimits(environment)).toEqual(DEFAULT_RELAY_LIMITS);
});

test('.env.example names only settings that exist', () => {
  const names = readProjectFile('.env.example').match(/(?<=^#?)[A-Z_]+(?==)/gm);

  expect(Object.keys(VARIABLE_SCHEMAS)).toEqual(expect.arrayContaining(names));
});
