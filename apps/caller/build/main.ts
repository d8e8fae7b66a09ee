/** `npm run build`: builds the caller page into dist/ and prints its sizes. */
import { fileURLToPath } from 'node:url';
import { buildCallerPage } from './build-page.ts';

console.table(await buildCallerPage(fileURLToPath(new URL('../dist', import.meta.url))));
