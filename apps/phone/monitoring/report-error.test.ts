import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { ApiError } from '../api/api-error.ts';
import { createErrorReporter, sanitizeError } from './report-error.ts';

test('a sanitized error has the code as its message, and the frames of the original', () => {
  const frames = [
    '    at save (address at index.android.bundle:1:52410)',
    '    at forEach (native)',
  ];
  const error = Object.assign(new Error('Marker'), {
    stack: ['Error: Marker', ...frames].join('\n'),
  });
  expect(sanitizeError('save-failed', error)).toMatchObject({
    message: 'save-failed',
    stack: ['Error: save-failed', ...frames].join('\n'),
  });
});

test('no line of a message survives, even one that is formatted like a frame', () => {
  const line = fc.oneof(
    fc.constant('    at Marker (file.js:1:2)'),
    fc.string().map((text) => `Marker${text}`),
    fc.constant(''),
  );
  fc.assert(
    fc.property(fc.array(line), (lines) => {
      expect(sanitizeError('code', new Error(lines.join('\n'))).stack).not.toContain('Marker');
    }),
  );
});

test.each([
  ['a string', 'Marker'],
  ['an object', { message: 'Marker', stack: '    at Marker (file.js:1:2)' }],
  [
    'an error with a cause and a name',
    Object.assign(new Error('', { cause: 'Marker' }), { name: 'Marker' }),
  ],
])('nothing of %s is passed on', (_, thrownValue) => {
  const error = sanitizeError('code', thrownValue);
  expect(JSON.stringify(error, ['name', ...Object.getOwnPropertyNames(error)])).not.toContain(
    'Marker',
  );
});

test('a network error is not reported', () => {
  const recordError = vi.fn();
  createErrorReporter({ recordError })('sync-failed', new ApiError('network-error'));
  expect(recordError).not.toHaveBeenCalled();
});
