import { expect, test } from 'vitest';
import { createLine } from './line.ts';

test('a repeated release does not free the line of the next holder', () => {
  const line = createLine();
  const releaseFirst = line.tryAcquire();
  releaseFirst();
  expect(line.tryAcquire()).not.toBeNull();
  releaseFirst();
  expect(line.tryAcquire()).toBeNull();
});
