import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { keyExchanges, startCallHarness } from '../../../test/support/call-harness.ts';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

describe('admission', () => {
  it('joins the room with the admitted token', async () => {
    const { transport } = startCallHarness('caller');
    await vi.advanceTimersByTimeAsync(0);
    expect(transport.join).toHaveBeenCalledExactlyOnceWith('room-id', 'token');
  });

  it('ends with the reason of a refusal', async () => {
    const { call } = startCallHarness('caller', {
      requestAdmission: async () => ({ result: 'refused', reason: 'busy' }),
    });
    await vi.advanceTimersByTimeAsync(0);
    expect(call.getState().endReason).toBe('busy');
  });

  it('fails when the server is unreachable', async () => {
    const { call } = startCallHarness('caller', {
      requestAdmission: () => Promise.reject(new Error('offline')),
    });
    await vi.advanceTimersByTimeAsync(0);
    expect(call.getState().endReason).toBe('failed');
  });

  it('still joins after an early cancel, so that the room learns of it', async () => {
    const { call, transport } = startCallHarness('caller');
    call.hangUp();
    await vi.advanceTimersByTimeAsync(0);
    expect(transport.leave).toHaveBeenCalledBefore(transport.join);
  });

  it('fails when the join takes 15 seconds', () => {
    const { call } = startCallHarness('caller');
    vi.advanceTimersByTime(14_999);
    expect(call.getState().status).toBe('calling');
    vi.advanceTimersByTime(1);
    expect(call.getState().endReason).toBe('failed');
  });
});

describe('ringing', () => {
  it('shows the caller "ringing" only once the keys of the owner have arrived', () => {
    const { call, transport, receiveKeys } = startCallHarness('caller');
    transport.emit({ type: 'joined' });
    expect(call.getState().status).toBe('calling');
    receiveKeys();
    expect(call.getState().status).toBe('ringing');
  });

  it('reveals the keys of the caller only after those of the owner', () => {
    const { transport, receiveKeys } = startCallHarness('caller');
    expect(transport.sendKeys).not.toHaveBeenCalled();
    receiveKeys();
    expect(transport.sendKeys).toHaveBeenCalledExactlyOnceWith(keyExchanges.caller.publicKeys);
  });

  it.each([
    ['caller', 'cancelled'],
    ['owner', 'declined'],
  ] as const)('ends a hang-up by the %s as %s', (role, expectedReason) => {
    const { call, transport } = startCallHarness(role);
    call.hangUp();
    expect(call.getState().endReason).toBe(expectedReason);
    expect(transport.leave).toHaveBeenCalledWith('hang-up');
  });

  it('tells the room once when the owner accepts twice', () => {
    const { call, transport } = startCallHarness('owner');
    call.accept();
    call.accept();
    expect(transport.accept).toHaveBeenCalledOnce();
  });

  it('ignores an accept on the side of the caller', () => {
    const { call, transport } = startCallHarness('caller');
    call.accept();
    expect(transport.accept).not.toHaveBeenCalled();
  });

  it('times out as not reachable when the phone never sent its keys', () => {
    const { call, transport } = startCallHarness('caller');
    transport.emit({ type: 'joined' });
    vi.advanceTimersByTime(48_000);
    expect(call.getState().endReason).toBe('not-reachable');
  });
});

describe('connecting', () => {
  it('counts the 15-second limit from Accept', () => {
    const { call, transport } = startCallHarness('owner');
    transport.emit({ type: 'joined' });
    vi.advanceTimersByTime(40_000);
    call.accept();

    vi.advanceTimersByTime(14_999);
    expect(call.getState().status).toBe('connecting');
    vi.advanceTimersByTime(1);
    expect(transport.leave).toHaveBeenCalledWith('failed');
  });

  it.each(['microphone-failed', 'decryption-failed'] as const)(
    'does not count %s as answered',
    (reason) => {
      const { call, transport, connectCall } = startCallHarness('owner');
      connectCall();
      transport.emit({ type: 'disconnected', reason });
      expect(call.getState().hasTalked).toBe(false);
      expect(transport.leave).toHaveBeenCalledWith('failed');
    },
  );
});

describe('a connected call', () => {
  function startConnectedCall() {
    const harness = startCallHarness('owner');
    harness.connectCall();
    return harness;
  }

  it('resumes unchanged when the media path returns within 20 seconds', () => {
    const { call, transport } = startConnectedCall();
    call.setMuted(true);
    const stateBeforeLoss = call.getState();

    transport.emit({ type: 'stream-removed' });
    vi.advanceTimersByTime(19_999);
    expect(call.getState().status).toBe('reconnecting');
    transport.emit({ type: 'stream-added' });
    expect(call.getState()).toEqual(stateBeforeLoss);
  });

  it('ends as an answered call after 20 seconds without the media path', () => {
    const { call, transport } = startConnectedCall();
    transport.emit({ type: 'stream-removed' });
    vi.advanceTimersByTime(20_000);
    expect(call.getState()).toMatchObject({ endReason: 'connection-lost', hasTalked: true });
  });

  it('survives a lost socket while voice flows', () => {
    const { call, transport } = startConnectedCall();
    transport.emit({ type: 'interrupted' });
    vi.advanceTimersByTime(600_000);
    expect(call.getState().status).toBe('reconnecting');
    transport.emit({ type: 'joined' });
    expect(call.getState().status).toBe('connected');
  });

  it('ends after 4 hours', () => {
    const { call } = startConnectedCall();
    vi.advanceTimersByTime(4 * 3_600_000);
    expect(call.getState().endReason).toBe('time-limit');
  });

  it('notifies a listener of the end', () => {
    const { call } = startConnectedCall();
    const listener = vi.fn();
    call.addListener(listener);
    call.hangUp();
    expect(listener).toHaveBeenCalledExactlyOnceWith(expect.objectContaining({ status: 'ended' }));
  });
});
