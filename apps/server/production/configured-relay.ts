import type { Logger } from 'pino';
import type { Clock } from '../clock.ts';
import { startBuiltInRelay } from '../relay/built-in/start-relay.ts';
import { createCoturnRelay } from '../relay/coturn/coturn-relay.ts';
import type { Relay } from '../relay/relay.ts';
import { readCertificate } from '../settings/certificate-files.ts';
import type { RelaySettings } from '../settings/settings.ts';
import { startCertificateReloader } from './certificate-reloader.ts';
import { createListenError } from './startup-errors.ts';

/** Starts the built-in relay, or the health checks of the coturn hosts. */
export async function startConfiguredRelay({
  settings,
  ...parts
}: {
  settings: RelaySettings;
  secret: string;
  workerUrl: URL;
  clock: Clock;
  logger: Logger;
}): Promise<Relay> {
  const { logger } = parts;
  if (settings.type === 'coturn') return createCoturnRelay({ hosts: settings.hosts, logger });

  const { listen, advertise, limits, certificateFiles } = settings;
  const tls = certificateFiles ? readCertificate(certificateFiles) : undefined;
  const relay = await startBuiltInRelay({ ...parts, listen, advertise, limits, tls }).catch(
    (error: { port?: number }) => {
      const port = error.port === listen.ports.tls ? 'RELAY_TLS_PORT' : 'RELAY_PORT';
      throw createListenError(error, { host: 'RELAY_LISTEN_HOSTS', port });
    },
  );
  if (certificateFiles && tls) {
    startCertificateReloader({
      files: certificateFiles,
      certificate: tls,
      applyCertificate: (certificate) => relay.replaceCertificate(certificate),
      logger: logger.child({ listener: 'relay' }),
    });
  }
  return relay;
}
