import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { createFakeSockets } from '../../../../test/support/fake-webrtc.ts';
import { openRoomSocket } from './room-socket.ts';

function openConnectedSocket() {
  const { sockets, openSocket } = createFakeSockets();
  const handlers = { onOpen: vi.fn(), onMessage: vi.fn(), onConnectionLost: vi.fn() };
  const roomSocket = openRoomSocket({
    url: 'ws://call.example',
    openSocket,
    parseMessage: JSON.parse,
    ...handlers,
  });
  sockets[0].onOpen();
  sockets[0].receive({ type: 'pong' });
  return { roomSocket, sockets, ...handlers };
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

describe('the room socket', () => {
  it('pings after 1.25 seconds without a message', () => {
    const { sockets } = openConnectedSocket();
    vi.advanceTimersByTime(1_250);
    expect(sockets[0].sentMessages).toEqual([{ type: 'ping' }]);
  });

  it('does not let postponePing extend the wait for a pong', () => {
    const { roomSocket, onConnectionLost } = openConnectedSocket();
    vi.advanceTimersByTime(1_250);
    roomSocket.postponePing(750);
    vi.advanceTimersByTime(3_000);
    expect(onConnectionLost).toHaveBeenCalledOnce();
  });

  it('replaces a connection that does not answer a ping', () => {
    const { sockets, onConnectionLost } = openConnectedSocket();
    vi.advanceTimersByTime(5_100);
    expect(onConnectionLost).toHaveBeenCalledOnce();
    expect(sockets[0].close).toHaveBeenCalledOnce();
    expect(sockets).toHaveLength(2);
  });

  it('switches to a standby connection that opens while a pong is overdue', () => {
    const { roomSocket, sockets, onOpen } = openConnectedSocket();
    vi.advanceTimersByTime(1_750);
    sockets[1].onOpen();
    roomSocket.send({ type: 'accept' });
    expect(sockets[0].close).toHaveBeenCalledOnce();
    expect(onOpen).toHaveBeenCalledTimes(2);
    expect(sockets[1].sentMessages).toEqual([{ type: 'accept' }]);
  });

  it.each([50, 800])('opens the standby 200 ms after a last round trip of %i ms', (roundTripMs) => {
    const { sockets } = openConnectedSocket();
    vi.advanceTimersByTime(1_250 + roundTripMs);
    sockets[0].receive({ type: 'pong' });
    const socketCount = sockets.length;

    vi.advanceTimersByTime(1_250 + roundTripMs + 199);
    expect(sockets).toHaveLength(socketCount);
    vi.advanceTimersByTime(1);
    expect(sockets).toHaveLength(socketCount + 1);
  });

  it('keeps a slow connection whose pong arrives before the standby opens', () => {
    const { sockets, onConnectionLost } = openConnectedSocket();
    vi.advanceTimersByTime(4_000);
    sockets[0].receive({ type: 'pong' });
    expect(sockets[1].close).toHaveBeenCalledOnce();
    expect(onConnectionLost).not.toHaveBeenCalled();
  });

  it('replaces an attempt that does not open within 4 seconds', () => {
    const { sockets } = openConnectedSocket();
    sockets[0].onClose();
    vi.advanceTimersByTime(4_200);
    expect(sockets[1].close).toHaveBeenCalledOnce();
    expect(sockets).toHaveLength(3);
  });

  it('opens one new connection when an error and a close both arrive', () => {
    const { sockets } = openConnectedSocket();
    sockets[0].onClose();
    sockets[0].onClose();
    vi.advanceTimersByTime(100);
    expect(sockets).toHaveLength(2);
  });

  it('ignores messages of a replaced connection', () => {
    const { roomSocket, sockets, onMessage } = openConnectedSocket();
    roomSocket.reconnect();
    sockets[0].receive({ type: 'resend' });
    expect(onMessage).not.toHaveBeenCalledWith({ type: 'resend' });
  });

  it('sends nothing on a connection that is still opening', () => {
    const { roomSocket, sockets } = openConnectedSocket();
    roomSocket.reconnect();
    vi.advanceTimersByTime(100);
    roomSocket.send({ type: 'accept' });
    expect(sockets[1].sentMessages).toEqual([]);
  });

  it('leaves no timer after close, even if asked to reconnect', () => {
    const { roomSocket } = openConnectedSocket();
    roomSocket.close();
    roomSocket.reconnect();
    expect(vi.getTimerCount()).toBe(0);
  });
});
