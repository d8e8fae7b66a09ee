/** `npm run dev` as a child process. */
import { spawn } from 'node:child_process';
import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { getDevPorts, type DevPorts } from '@call-link/dev/ports.ts';
import { assertPortsAvailable } from '@call-link/dev/server/port-check.ts';

export function arePortsAvailable(ports: DevPorts) {
  return assertPortsAvailable(ports).then(
    () => true,
    () => false,
  );
}

export async function findAvailablePorts() {
  for (;;) {
    // Below the ephemeral range, from which other tests get their ports.
    const ports = getDevPorts(randomInt(20_000, 30_000));
    if (await arePortsAvailable(ports)) return ports;
  }
}

export function spawnDevCommand(settings: Record<string, string>) {
  const npm = spawn('npm', ['run', '--silent', 'dev'], {
    cwd: new URL('../..', import.meta.url),
    env: { ...process.env, ...settings },
    // Its own process group, as a terminal gives it.
    detached: true,
  });
  const errorOutput = text(npm.stderr);
  const exited = once(npm, 'exit');

  return {
    readPhoneUrl: async () => {
      for await (const line of createInterface(npm.stdout)) {
        if (line.startsWith('Phone: ')) return line.slice('Phone: '.length);
      }
      throw new Error(`npm run dev printed no "Phone:" line: ${await errorOutput}`);
    },
    sendSigintToGroup: () => process.kill(-npm.pid, 'SIGINT'),
    sendSigterm: () => npm.kill('SIGTERM'),
    /** The error output ends only when every process that inherited it has exited. */
    waitForExit: async () => {
      const [exitCode] = await exited;
      return { exitCode, errorOutput: await errorOutput };
    },
  };
}
