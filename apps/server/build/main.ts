/** `npm run build`, after the caller page's build: writes the production server to dist/. */
import { fileURLToPath } from 'node:url';
import { buildServer } from './build-server.ts';

const outputDirectory = fileURLToPath(new URL('../dist', import.meta.url));
await buildServer({
  pageDirectory: fileURLToPath(new URL('../../caller/dist', import.meta.url)),
  outputDirectory,
});
console.log(`Built the server in ${outputDirectory}`);
