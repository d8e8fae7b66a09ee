/** Any number of production server processes on one database, with mocks for the push services. */
import { randomBytes } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Environment } from '@call-link/server/settings/environment.ts';
import { createTestDatabase } from './database.ts';
import { allocateFreePort } from './free-port.ts';
import { startPushMocks } from './push-mocks/push-mocks.ts';
import type { RecordedPush } from './recording-push-sender.ts';
import { spawnBundle, type BundleProcess, type ServerBuild } from './server-process.ts';

export interface ServerPorts {
  http: number;
  /** UDP and TCP. */
  relay: number;
  metrics: number;
}

export interface ServerProcessOptions {
  /** By default free ones. Pass those of a stopped process to restart it. */
  ports?: ServerPorts;
  /** Overrides the deployment's settings. Undefined removes one. */
  environment?: Environment;
  nodeArguments?: string[];
}

/** Fits `registerTestDevice` and `createTestCaller`. */
export interface ServerProcess extends BundleProcess {
  url: string;
  metricsUrl: string;
  ports: ServerPorts;
  config: { publicUrl: string };
  push: { pushes: RecordedPush[] };
}

export interface TestDeploymentOptions {
  build: Pick<ServerBuild, 'directory'>;
  /** By default the deployment gets a database of its own, which `close` drops. */
  databaseUrl?: string;
  /** For every process. PUBLIC_URL defaults to the address of the first one. */
  environment?: Environment;
  /** False keeps `push.pushes` empty, for long runs. */
  shouldRecordPushes?: boolean;
}

export type TestDeployment = Awaited<ReturnType<typeof createTestDeployment>>;

export async function allocateServerPorts(): Promise<ServerPorts> {
  return {
    http: await allocateFreePort(),
    relay: await allocateFreePort(),
    metrics: await allocateFreePort(),
  };
}

export async function createTestDeployment(options: TestDeploymentOptions) {
  const { build, shouldRecordPushes = true } = options;
  const ownDatabase = options.databaseUrl ? null : await createTestDatabase();
  const databaseUrl = options.databaseUrl ?? ownDatabase!.url;
  const directory = await mkdtemp(join(tmpdir(), 'call-link-deployment-'));
  const pushMocks = await startPushMocks();
  const pushes: RecordedPush[] = [];
  if (shouldRecordPushes) pushMocks.addListener((push) => pushes.push(push));

  const caPath = join(directory, 'push-mocks.pem');
  await writeFile(caPath, pushMocks.caCertificate);
  const sharedEnvironment: Environment = {
    ...pushMocks.environment,
    NODE_EXTRA_CA_CERTS: caPath,
    DATABASE_URL: databaseUrl,
    DATABASE_POOL_SIZE: '4',
    SERVER_SECRET: randomBytes(32).toString('hex'),
    HOST: '127.0.0.1',
    RELAY_LISTEN_HOSTS: '127.0.0.1',
    RELAY_PUBLIC_HOST: '127.0.0.1',
    // Lets a test caller choose its address with X-Forwarded-For.
    TRUSTED_PROXIES: '127.0.0.1',
    ...options.environment,
  };
  const runningProcesses = new Set<BundleProcess>();

  /** Runs one of the build's files, such as `reports.mjs`, with exactly `environment`. */
  function spawnEntry(fileName: string, environment: Environment, nodeArguments?: string[]) {
    const entryPath = join(build.directory, fileName);
    const child = spawnBundle({
      entryPath,
      workingDirectory: directory,
      environment,
      nodeArguments,
    });
    runningProcesses.add(child);
    void child.exited.then(() => runningProcesses.delete(child));
    return child;
  }

  /** Does not wait for the server to listen. */
  async function spawnServer(processOptions: ServerProcessOptions = {}): Promise<ServerProcess> {
    const ports = processOptions.ports ?? (await allocateServerPorts());
    const url = `http://127.0.0.1:${ports.http}`;
    sharedEnvironment.PUBLIC_URL ??= url;
    const environment: Environment = {
      ...sharedEnvironment,
      PORT: String(ports.http),
      RELAY_PORT: String(ports.relay),
      METRICS_PORT: String(ports.metrics),
      ...processOptions.environment,
    };
    return {
      ...spawnEntry('main.mjs', environment, processOptions.nodeArguments),
      url,
      metricsUrl: `http://127.0.0.1:${ports.metrics}/metrics`,
      ports,
      config: { publicUrl: environment.PUBLIC_URL ?? url },
      push: { pushes },
    };
  }

  return {
    databaseUrl,
    /** The working directory of every process. `close` removes it. */
    directory,
    pushMocks,
    spawnEntry,
    spawnServer,
    /** Resolves once the server can admit a call. It needs LOG_LEVEL at `info` or `debug`. */
    startServer: async (processOptions?: ServerProcessOptions) => {
      const server = await spawnServer(processOptions);
      await server.waitForLog('server started');
      return server;
    },
    /** Kills every process that still runs. */
    close: async () => {
      await Promise.all([...runningProcesses].map((child) => child.kill()));
      await Promise.all([
        pushMocks.close(),
        ownDatabase?.drop(),
        rm(directory, { recursive: true }),
      ]);
    },
  };
}
