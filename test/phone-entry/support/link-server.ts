/** Controls server-process.ts. The server cannot load under Jest's React Native module resolution. */
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import type { ServerCommands } from './server-process.ts';

/** The address that the app is built with. The network mock routes it to loopback. */
export const PUBLIC_URL = 'https://link-server.test';

export type LinkServer = { url: string; close(): Promise<unknown> } & {
  [Name in keyof ServerCommands]: (
    ...args: Parameters<ServerCommands[Name]>
  ) => Promise<ReturnType<ServerCommands[Name]>>;
};

/** Await each command before sending the next one. */
export async function startLinkServer(): Promise<LinkServer> {
  const child = fork(join(__dirname, 'server-process.ts'), [PUBLIC_URL], {
    execArgv: ['--import', 'tsx'],
  });
  const exit = once(child, 'exit');

  async function receiveMessage() {
    const [message] = await Promise.race([once(child, 'message'), exit]);
    if (child.exitCode !== null) throw new Error(`The server exited with code ${child.exitCode}`);
    return message;
  }

  function createCommand(name: string) {
    return async (...args: unknown[]) => {
      child.send({ name, args });
      return (await receiveMessage()).result;
    };
  }

  const { url, commandNames } = await receiveMessage();
  return {
    ...Object.fromEntries(commandNames.map((name) => [name, createCommand(name)])),
    url,
    close: () => {
      child.disconnect();
      return exit;
    },
  };
}
