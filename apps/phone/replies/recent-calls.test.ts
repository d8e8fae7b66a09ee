import { expect, test } from 'vitest';
import { selectRepliableCalls } from './recent-calls.ts';

const olderCall = {
  id: 'older',
  linkId: 'link',
  callerFingerprint: 'a',
  outcome: 'missed',
  endedAt: 1,
};

test.each([
  ['the same caller', {}, ['newer']],
  ['the same caller, answered', { outcome: 'answered' }, []],
  ['another caller', { callerFingerprint: 'b' }, ['newer', 'older']],
  ['another link', { linkId: 'other' }, ['newer', 'older']],
])('a missed call followed by one from %s', (_, differences, expectedIds) => {
  const newerCall = { ...olderCall, id: 'newer', endedAt: 2, ...differences };
  expect(selectRepliableCalls([newerCall, olderCall], 3).map(({ id }) => id)).toEqual(expectedIds);
});
