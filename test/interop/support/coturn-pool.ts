import { createCoturnRelay } from '@call-link/server/relay/coturn/coturn-relay.ts';
import { pino } from 'pino';
import { startCoturn } from '../../support/coturn.ts';

/** A `Relay` on `hostCount` coturn processes, which it stops on `close`. `ports` are the first's. */
export async function startCoturnPool(secret: string, hostCount: number) {
  const hosts = await Promise.all(Array.from({ length: hostCount }, () => startCoturn({ secret })));
  const relay = await createCoturnRelay({ hosts, logger: pino({ level: 'silent' }) });
  return {
    ...relay,
    hosts,
    ports: hosts[0].ports,
    close: async () => {
      await relay.close();
      await Promise.all(hosts.map((host) => host.stop()));
    },
  };
}
