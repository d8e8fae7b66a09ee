/** The production bundle as a child process. test-deployment.ts gives it a database and mocks. */
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { buildCallerPage } from '@call-link/caller/build/build-page.ts';
import { buildServer } from '@call-link/server/build/build-server.ts';
import type { Environment } from '@call-link/server/settings/environment.ts';

export interface ServerBuild {
  /** Holds what `npm run build` writes. */
  directory: string;
  remove(): Promise<void>;
}

export interface ExitStatus {
  code: number | null;
  signal: NodeJS.Signals | null;
}

export interface BundleProcess {
  pid: number;
  /** The lines of standard output and standard error so far. */
  logLines: string[];
  exited: Promise<ExitStatus>;
  /** Resolves once any line holds `text`. Rejects with the output if the process exits first. */
  waitForLog(text: string): Promise<void>;
  /** Sends SIGTERM, and waits for the exit. */
  stop(): Promise<ExitStatus>;
  /** Sends SIGKILL, and waits for the exit. */
  kill(): Promise<ExitStatus>;
}

/** Builds into a private directory. It takes seconds, so share one build among a file's tests. */
export async function createServerBuild(): Promise<ServerBuild> {
  const parentDirectory = await mkdtemp(join(tmpdir(), 'call-link-server-'));
  const pageDirectory = join(parentDirectory, 'page');
  const directory = join(parentDirectory, 'dist');
  await buildCallerPage(pageDirectory);
  await buildServer({ pageDirectory, outputDirectory: directory });
  return { directory, remove: () => rm(parentDirectory, { recursive: true, force: true }) };
}

/** The process inherits no setting: only the variables that pg reads to complete a URL. */
export function spawnBundle(options: {
  entryPath: string;
  workingDirectory: string;
  environment: Environment;
  nodeArguments?: string[];
}): BundleProcess {
  const { entryPath, workingDirectory, environment, nodeArguments = [] } = options;
  const postgresVariables = Object.entries(process.env).filter(([name]) =>
    /^(PG|USER$)/.test(name),
  );
  const child = spawn(process.execPath, [...nodeArguments, entryPath], {
    cwd: workingDirectory,
    env: { ...Object.fromEntries(postgresVariables), ...environment },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const logLines: string[] = [];
  const changes = new EventTarget();
  let hasExited = false;

  for (const input of [child.stdout, child.stderr]) {
    createInterface({ input }).on('line', (line) => {
      logLines.push(line);
      changes.dispatchEvent(new Event('change'));
    });
  }
  const exited = once(child, 'close').then(([code, signal]) => {
    hasExited = true;
    changes.dispatchEvent(new Event('change'));
    return { code, signal };
  });

  async function waitForLog(text: string) {
    while (!logLines.some((line) => line.includes(text))) {
      if (hasExited)
        throw new Error(`The process exited before "${text}":\n${logLines.join('\n')}`);
      await once(changes, 'change');
    }
  }

  function terminateProcess(signal: NodeJS.Signals) {
    child.kill(signal);
    return exited;
  }

  return {
    pid: child.pid!,
    logLines,
    exited,
    waitForLog,
    stop: () => terminateProcess('SIGTERM'),
    kill: () => terminateProcess('SIGKILL'),
  };
}
