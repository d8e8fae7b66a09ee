import { resolve } from 'node:path';

/** Returns where the global setup has put the build of the caller page, the dev phone or the server. */
export function getBuildDirectory(name: 'caller' | 'phone' | 'server') {
  const parentDirectory = process.env.BROWSER_BUILD_DIRECTORY;
  if (!parentDirectory) throw new Error('BROWSER_BUILD_DIRECTORY is unset: run the global setup');
  return resolve(parentDirectory, name);
}
