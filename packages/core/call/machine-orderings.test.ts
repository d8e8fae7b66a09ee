import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { getPeerKeys, keyExchanges, startCallHarness } from '../../../test/support/call-harness.ts';
import type { Role } from '../protocol/signalling.ts';

type Harness = ReturnType<typeof startCallHarness>;

// `localHangUp` is the owner's decline and the caller's cancel; `remoteHangUp` is the reverse.
const STEPS = {
  localAccept: ({ call }: Harness) => call.accept(),
  roomAccept: ({ transport }: Harness) => transport.emit({ type: 'accepted' }),
  keys: ({ receiveKeys }: Harness) => receiveKeys(),
  connection: ({ transport }: Harness) => transport.emit({ type: 'stream-added' }),
  localHangUp: ({ call }: Harness) => call.hangUp(),
  remoteHangUp: ({ transport }: Harness) =>
    transport.emit({ type: 'disconnected', reason: 'cancelled' }),
  timeout: () => vi.advanceTimersByTime(48_000),
};
type StepName = keyof typeof STEPS;

const REQUIRED_STEPS: Record<Role, StepName[]> = {
  owner: ['localAccept', 'keys', 'connection'],
  caller: ['roomAccept', 'keys', 'connection'],
};

function listPermutations(names: StepName[]): StepName[][] {
  if (names.length === 0) return [[]];
  return names.flatMap((first) =>
    listPermutations(names.filter((name) => name !== first)).map((rest) => [first, ...rest]),
  );
}

const ORDERINGS = listPermutations(Object.keys(STEPS) as StepName[]);

/** Returns the sequences of steps after which `isValid` was false, over all 5,040 orderings. */
function findViolations(role: Role, isValid: (harness: Harness, steps: StepName[]) => boolean) {
  // X25519 is derived once, since it would otherwise dominate the run time.
  const sessionKeys = keyExchanges[role].deriveSessionKeys(getPeerKeys(role));
  const keyExchange = { ...keyExchanges[role], deriveSessionKeys: () => sessionKeys };

  const violations = new Set<string>();
  for (const ordering of ORDERINGS) {
    const harness = startCallHarness(role, { keyExchange });
    harness.transport.emit({ type: 'joined' });
    ordering.forEach((name, index) => {
      STEPS[name](harness);
      const steps = ordering.slice(0, index + 1);
      if (!isValid(harness, steps)) violations.add(steps.join(', '));
    });
  }
  return [...violations].slice(0, 5);
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

describe.each(['owner', 'caller'] as const)('under every ordering, the %s', (role) => {
  const hasRequiredSteps = (steps: StepName[]) =>
    REQUIRED_STEPS[role].every((name) => steps.includes(name));

  it('is connected exactly when accepted, confirmed, keyed and not ended', () => {
    const violations = findViolations(role, ({ call }, steps) => {
      const { status } = call.getState();
      const isReady = hasRequiredSteps(steps) && steps.includes('roomAccept');
      return status === 'ended' || (status === 'connected') === isReady;
    });
    expect(violations).toEqual([]);
  });

  it('starts audio at most once, and never before accept, keys and connection', () => {
    const violations = findViolations(role, ({ transport }, steps) => {
      const allowedCount = hasRequiredSteps(steps) ? 1 : 0;
      return [transport.publish, transport.subscribe].every(
        (command) => command.mock.calls.length <= allowedCount,
      );
    });
    expect(violations).toEqual([]);
  });

  it('ends on any hang-up, and every ending releases the transport, listener and timers', () => {
    const violations = findViolations(role, ({ call, transport }, steps) => {
      if (call.getState().status !== 'ended') {
        return !steps.includes('localHangUp') && !steps.includes('remoteHangUp');
      }
      return (
        transport.leave.mock.calls.length === 1 &&
        transport.countListeners() === 0 &&
        vi.getTimerCount() === 0
      );
    });
    expect(violations).toEqual([]);
  });
});
