import { once } from 'node:events';
import { Socket } from 'node:net';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { parseIp } from '../stun/attributes.ts';
import { createConnectionLimiter } from './connection-limiter.ts';
import { DEFAULT_RELAY_LIMITS } from './limits.ts';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function createLimiter(limits = {}) {
  return createConnectionLimiter({ ...DEFAULT_RELAY_LIMITS, ...limits });
}

function openConnection(limiter, ip = '127.0.0.1') {
  const socket = new Socket();
  return { socket, slot: limiter.admitSocket(socket, parseIp(ip)) };
}

describe('the unauthenticated timeout', () => {
  it('closes a connection after ten seconds', () => {
    const { socket } = openConnection(createLimiter());

    vi.advanceTimersByTime(9_999);
    expect(socket.destroyed).toBe(false);
    vi.advanceTimersByTime(1);
    expect(socket.destroyed).toBe(true);
  });

  it('does not apply to an authenticated connection', () => {
    const { socket, slot } = openConnection(createLimiter());

    slot.markAuthenticated();
    vi.advanceTimersByTime(60_000);

    expect(socket.destroyed).toBe(false);
  });

  it('applies again once the allocation is gone', () => {
    const { socket, slot } = openConnection(createLimiter());
    slot.markAuthenticated();

    slot.markUnauthenticated();
    vi.advanceTimersByTime(10_000);

    expect(socket.destroyed).toBe(true);
  });
});

describe('the cap per address', () => {
  const limits = { maxUnauthenticatedConnectionsPerAddress: 1 };

  it.each([
    ['127.0.0.1', '127.0.0.1', false],
    ['127.0.0.1', '127.0.0.2', true],
    ['::ffff:127.0.0.1', '::ffff:127.0.0.2', true],
    ['2001:db8::1', '2001:db8::2', false],
    ['2001:db8::1', '2001:db8:0:1::1', true],
  ])('after %s, admits %s: %s', (firstIp, secondIp, isAdmitted) => {
    const limiter = createLimiter(limits);
    openConnection(limiter, firstIp);

    expect(openConnection(limiter, secondIp).slot !== null).toBe(isAdmitted);
  });

  it('does not count authenticated connections, since callers can share an address', () => {
    const limiter = createLimiter(limits);
    openConnection(limiter).slot.markAuthenticated();

    expect(openConnection(limiter).slot).not.toBeNull();
  });

  it('does not count closed connections', async () => {
    const limiter = createLimiter(limits);
    await once(openConnection(limiter).socket.destroy(), 'close');

    expect(openConnection(limiter).slot).not.toBeNull();
  });
});

describe('the cap on all connections', () => {
  it('evicts the oldest unauthenticated connection', () => {
    const limiter = createLimiter({ maxConnections: 3 });
    const connections = Array.from({ length: 3 }, () => openConnection(limiter));
    connections[0].slot.markAuthenticated();

    openConnection(limiter);

    expect(connections.map(({ socket }) => socket.destroyed)).toEqual([false, true, false]);
  });

  it('refuses a connection when all the others are authenticated', () => {
    const limiter = createLimiter({ maxConnections: 1 });
    openConnection(limiter).slot.markAuthenticated();

    expect(openConnection(limiter).slot).toBeNull();
  });
});
