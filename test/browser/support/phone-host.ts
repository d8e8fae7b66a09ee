import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import sirv from 'sirv';
import { getBuildDirectory } from './build-directories.ts';

/** Serves the dev phone's web export on a free port. */
export async function startPhoneHost() {
  const server = createServer(sirv(getBuildDirectory('phone'), { etag: true }));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: async () => {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
