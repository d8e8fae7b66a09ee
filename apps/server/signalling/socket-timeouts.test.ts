import { EventEmitter } from 'node:events';
import { PassThrough } from 'node:stream';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { WebSocket } from 'ws';
import { createConnection } from './connection.ts';
import { createRooms } from './rooms.ts';
import { startSession } from './session.ts';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function openConnection() {
  const socket = Object.assign(new EventEmitter(), {
    readyState: WebSocket.OPEN,
    bufferedAmount: 0,
    send: vi.fn(),
    ping: vi.fn(),
    close: vi.fn(),
    terminate: vi.fn(),
  });
  return {
    socket,
    connection: createConnection({ socket, stream: new PassThrough(), clock: Date }),
  };
}

test('a client that answers nothing for 20 seconds is disconnected', () => {
  const { socket } = openConnection();
  vi.advanceTimersByTime(19_999);
  expect(socket.terminate).not.toHaveBeenCalled();
  vi.advanceTimersByTime(1);
  expect(socket.terminate).toHaveBeenCalled();
});

test('an idle client is pinged every 5 seconds, which keeps a proxy from closing its socket', () => {
  const { socket } = openConnection();
  socket.ping.mockImplementation(() => socket.emit('pong'));
  vi.advanceTimersByTime(120_000);
  expect(socket.ping).toHaveBeenCalledTimes(24);
  expect(socket.terminate).not.toHaveBeenCalled();
});

test('an open socket counts as active only up to its latest message', () => {
  const { socket, connection } = openConnection();
  vi.advanceTimersByTime(3_000);
  socket.emit('message');
  vi.advanceTimersByTime(9_000);
  expect(connection.getLastActiveAt()).toBe(Date.now() - 9_000);
});

test('a client that has stopped reading is disconnected', () => {
  const { socket, connection } = openConnection();
  socket.bufferedAmount = 256 * 1024 + 1;
  connection.send({ type: 'pong' });
  expect(socket.terminate).toHaveBeenCalled();
});

test('a socket that joins no room within 10 seconds is closed', () => {
  const { socket, connection } = openConnection();
  startSession({}, createRooms(), connection).receive({ type: 'ping' });
  vi.advanceTimersByTime(10_000);
  expect(socket.close).toHaveBeenCalledWith(1008, 'join-timeout');
});
