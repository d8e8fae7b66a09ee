import { resolve } from 'node:path';

/** Returns where the global setup has put the caller page's build or the dev phone's export. */
export function getBuildDirectory(name: 'caller' | 'phone') {
  const parentDirectory = process.env.BROWSER_BUILD_DIRECTORY;
  if (!parentDirectory) throw new Error('BROWSER_BUILD_DIRECTORY is unset: run the global setup');
  return resolve(parentDirectory, name);
}
