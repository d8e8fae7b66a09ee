/**
 * Builds the production server into a directory that needs nothing but Node:
 *
 *   main.mjs           the server
 *   relay-worker.mjs   the built-in relay's thread, which loads none of the server's libraries
 *   reports.mjs        the command that prints the reports
 *   page/              the caller page
 */
import { cp, rm } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';

/** The bundled CommonJS libraries load Node's own modules with `require`. */
const REQUIRE_DEFINITION =
  "import { createRequire as createBundleRequire } from 'node:module';" +
  'const require = createBundleRequire(import.meta.url);';

/** `pageDirectory` holds the caller page's build. Replaces `outputDirectory`. */
export async function buildServer({
  pageDirectory,
  outputDirectory,
}: {
  pageDirectory: string;
  outputDirectory: string;
}): Promise<void> {
  await rm(outputDirectory, { recursive: true, force: true });
  await cp(pageDirectory, path.join(outputDirectory, 'page'), { recursive: true });
  await build({
    absWorkingDir: fileURLToPath(new URL('..', import.meta.url)),
    entryPoints: {
      main: 'main.ts',
      'relay-worker': 'relay/built-in/worker.ts',
      reports: 'print-reports.ts',
    },
    outdir: outputDirectory,
    outExtension: { '.js': '.mjs' },
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20.19',
    banner: { js: REQUIRE_DEFINITION },
    legalComments: 'external',
  });
}
