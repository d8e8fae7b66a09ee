import { expect, test } from 'vitest';
import { parsePorts } from './port-check.ts';

test('the other ports follow PORT', () => {
  expect(Object.values(parsePorts(' 5000 '))).toEqual([5000, 5001, 5002, 5003, 5004]);
});

test.each(['http', '0', '80.5', '65532'])('refuses PORT=%s', (setting) => {
  expect(() => parsePorts(setting)).toThrow(`PORT must be an integer from 1 to 65531`);
});
