/** The test server with the real relay, the caller page, and the dev phone's two services. */
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { allowDevPhoneOrigin } from '@call-link/dev/server/dev-phone-cors.ts';
import { startNearbyHub } from '@call-link/dev/server/nearby-hub.ts';
import { startPushService } from '@call-link/dev/server/push-service.ts';
import { startBuiltInRelay } from '@call-link/server/relay/built-in/start-relay.ts';
import type { Relay } from '@call-link/server/relay/relay.ts';
import { createRecordingPushSender } from '../../support/recording-push-sender.ts';
import { createTestClock } from '../../support/test-clock.ts';
import {
  startTestServer,
  TEST_RELAY_SECRET,
  type TestServerOptions,
} from '../../support/test-server.ts';
import { getBuildDirectory } from './build-directories.ts';

const HOST = '127.0.0.1';

export interface BrowserServerOptions extends Pick<
  TestServerOptions,
  'limits' | 'config' | 'databaseUrl' | 'port'
> {
  /** Receives the built-in relay's options. Replace it to put a proxy in front, or to use coturn. */
  startRelay?: (options: Parameters<typeof startBuiltInRelay>[0]) => Promise<Relay>;
}

export type BrowserServer = Awaited<ReturnType<typeof startBrowserServer>>;

export async function startBrowserServer({
  startRelay = startBuiltInRelay,
  ...serverOptions
}: BrowserServerOptions = {}) {
  const clock = createTestClock();
  const [pushService, nearbyHub, relay] = await Promise.all([
    startPushService({ port: 0, clock }),
    startNearbyHub({ host: HOST, port: 0 }),
    startRelay({
      secret: TEST_RELAY_SECRET,
      clock,
      logger: console,
      // The bundled worker starts several times faster than its TypeScript source.
      workerUrl: pathToFileURL(join(getBuildDirectory('server'), 'relay-worker.mjs')),
      listen: { hosts: [HOST], ports: { udp: 0, tcp: 0 } },
      advertise: { host: HOST },
    }),
  ]);

  // A push is recorded, and then goes to the push service unless a responder has refused it.
  const recorder = createRecordingPushSender();
  const push = {
    ...recorder,
    sendRing: async (target, ring) => {
      const result = await recorder.sendRing(target, ring);
      return result.status === 'sent' ? pushService.sender.sendRing(target, ring) : result;
    },
    sendNotice: async (target, notice) => {
      const result = await recorder.sendNotice(target, notice);
      return result.status === 'sent' ? pushService.sender.sendNotice(target, notice) : result;
    },
  };

  const server = await startTestServer({
    ...serverOptions,
    clock,
    push,
    relay,
    config: { pageDirectory: getBuildDirectory('caller'), ...serverOptions.config },
    beforeListen: allowDevPhoneOrigin,
  });

  return {
    ...server,
    relay,
    pushServiceUrl: pushService.url,
    nearbyHubUrl: nearbyHub.url,
    listRings: () => push.pushes.flatMap((entry) => (entry.kind === 'ring' ? [entry.ring] : [])),
    /** Moves the server's clock, and runs the timeouts and notices that have become due. */
    advanceClock: async (durationMs: number) => {
      clock.advance(durationMs);
      await server.runJobs();
    },
    close: async () => {
      await server.close();
      await Promise.all([relay.close(), pushService.close(), nearbyHub.close()]);
    },
  };
}
