/** Ports for a child process, which must be told its ports before it starts. */
import { randomInt } from 'node:crypto';
import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { createServer } from 'node:net';

// Below the ephemeral range, so that no outgoing connection takes a port while its process is down.
const MIN_PORT = 11_000;
const MAX_PORT = 32_000;

const allocatedPorts = new Set<number>();

async function isPortFree(port: number) {
  const listeners = [
    createServer().listen(port, '127.0.0.1'),
    createSocket('udp4').bind(port, '127.0.0.1'),
  ];
  const results = await Promise.allSettled(
    listeners.map((listener) => once(listener, 'listening')),
  );
  await Promise.all(listeners.map((listener) => once(listener.close(), 'close')));
  return results.every(({ status }) => status === 'fulfilled');
}

/** Returns a loopback port that is free for TCP and UDP, and never the same one twice. */
export async function allocateFreePort(): Promise<number> {
  for (;;) {
    const port = randomInt(MIN_PORT, MAX_PORT);
    if (allocatedPorts.has(port)) continue;
    allocatedPorts.add(port);
    if (await isPortFree(port)) return port;
  }
}
