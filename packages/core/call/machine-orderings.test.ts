import { beforeAll, describe, expect, it, vi } from 'vitest';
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

/** Returns the state after each step of each of the 5,040 orderings. */
function observeOrderings(role: Role) {
  // X25519 is derived once, since it would otherwise dominate the run time.
  const sessionKeys = keyExchanges[role].deriveSessionKeys(getPeerKeys(role));
  const keyExchange = { ...keyExchanges[role], deriveSessionKeys: () => sessionKeys };

  return ORDERINGS.flatMap((ordering) => {
    const harness = startCallHarness(role, { keyExchange });
    const { call, transport } = harness;
    transport.emit({ type: 'joined' });

    return ordering.map((name, index) => {
      STEPS[name](harness);
      const steps = ordering.slice(0, index + 1);
      return {
        steps,
        hasRequiredSteps: REQUIRED_STEPS[role].every((required) => steps.includes(required)),
        status: call.getState().status,
        publishCount: transport.publish.mock.calls.length,
        subscribeCount: transport.subscribe.mock.calls.length,
        leaveCount: transport.leave.mock.calls.length,
        listenerCount: transport.countListeners(),
        timerCount: vi.getTimerCount(),
      };
    });
  });
}

describe.each(['owner', 'caller'] as const)('under every ordering, the %s', (role) => {
  let observations: ReturnType<typeof observeOrderings>;

  beforeAll(() => {
    vi.useFakeTimers();
    observations = observeOrderings(role);
    vi.useRealTimers();
  });

  it('is connected exactly when accepted, confirmed, keyed and not ended', () => {
    const violation = observations.find(({ status, steps, hasRequiredSteps }) => {
      const isReady = hasRequiredSteps && steps.includes('roomAccept');
      return status !== 'ended' && (status === 'connected') !== isReady;
    });
    expect(violation).toBeUndefined();
  });

  it('starts audio at most once, and never before accept, keys and connection', () => {
    const violation = observations.find(
      ({ publishCount, subscribeCount, hasRequiredSteps }) =>
        Math.max(publishCount, subscribeCount) > (hasRequiredSteps ? 1 : 0),
    );
    expect(violation).toBeUndefined();
  });

  it('ends on a hang-up by either side', () => {
    const violation = observations.find(
      ({ status, steps }) =>
        status !== 'ended' && (steps.includes('localHangUp') || steps.includes('remoteHangUp')),
    );
    expect(violation).toBeUndefined();
  });

  it('releases the transport, its listener and all timers at every ending', () => {
    const violation = observations.find(
      ({ status, leaveCount, listenerCount, timerCount }) =>
        status === 'ended' && (leaveCount !== 1 || listenerCount > 0 || timerCount > 0),
    );
    expect(violation).toBeUndefined();
  });
});
