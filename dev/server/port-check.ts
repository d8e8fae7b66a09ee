import { once } from 'node:events';
import { createServer } from 'node:net';
import { getDevPorts, LOOPBACK_HOST, PORT_OFFSETS, type DevPorts } from '../ports.ts';
import { SetupError } from '../setup-error.ts';

const DEFAULT_PORT = 4000;
const MAX_PORT_OFFSET = Math.max(...Object.values(PORT_OFFSETS));
const MAX_PORT = 65_535 - MAX_PORT_OFFSET;

/** Returns the ports that follow from the `PORT` setting. */
export function parsePorts(setting: string | undefined): DevPorts {
  const port = setting ? Number(setting) : DEFAULT_PORT;
  if (!Number.isInteger(port) || port < 1 || port > MAX_PORT) {
    throw new SetupError(`PORT must be an integer from 1 to ${MAX_PORT}, but is "${setting}".`);
  }
  return getDevPorts(port);
}

export async function assertPortsAvailable(ports: DevPorts): Promise<void> {
  for (const port of Object.values(ports)) {
    const probe = createServer().listen(port, LOOPBACK_HOST);
    await once(probe, 'listening').catch(({ code }: NodeJS.ErrnoException) => {
      const cause = code === 'EADDRINUSE' ? 'is in use' : `cannot be opened (${code})`;
      throw new SetupError(
        `Port ${port} ${cause}. Set PORT to the first of ${MAX_PORT_OFFSET + 1} consecutive free ports.`,
      );
    });
    await once(probe.close(), 'close');
  }
}
