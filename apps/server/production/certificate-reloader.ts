/** Applies renewed certificates without a restart: once a minute, and on SIGHUP. */
import { isDeepStrictEqual } from 'node:util';
import type { Logger } from 'pino';
import {
  readCertificate,
  type Certificate,
  type CertificateFiles,
} from '../settings/certificate-files.ts';
import { SettingError } from '../settings/setting-error.ts';

// Polled, because a file watcher misses the symbolic link swaps of certbot and Kubernetes.
const RELOAD_INTERVAL_MS = 60_000;

export interface CertificateReloadOptions {
  files: CertificateFiles;
  /** The certificate in use. */
  certificate: Certificate;
  applyCertificate: (certificate: Certificate) => void;
  logger: Logger;
}

/** Runs for the life of the process, and does not keep it alive. */
export function startCertificateReloader(options: CertificateReloadOptions): void {
  const { files, applyCertificate, logger } = options;
  let currentCertificate = options.certificate;

  function reloadCertificate(): void {
    try {
      const certificate = readCertificate(files);
      if (isDeepStrictEqual(certificate, currentCertificate)) return;
      applyCertificate(certificate);
      currentCertificate = certificate;
      logger.info('certificate replaced');
    } catch (error) {
      if (!(error instanceof SettingError)) throw error;
      logger.error({ problem: error.message }, 'certificate not replaced');
    }
  }

  setInterval(reloadCertificate, RELOAD_INTERVAL_MS).unref();
  process.on('SIGHUP', reloadCertificate);
}
