import { expect, test } from 'vitest';
import { suggestCities } from './timezone-search.ts';

test('the start of a city suggests it, once', () => {
  expect(suggestCities('berl')).toMatchObject([
    { label: 'Berlin, Germany', timezone: 'Europe/Berlin' },
  ]);
});

test('a country suggests cities in different time zones', () => {
  const timezones = suggestCities('australia').map(({ timezone }) => timezone);
  expect(new Set(timezones).size).toBe(3);
});

test.each(['', ' ', 'Europe/Berlin'])('%j suggests nothing', (text) => {
  expect(suggestCities(text)).toEqual([]);
});
