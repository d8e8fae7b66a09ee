import { fileURLToPath } from 'node:url';
import { context } from 'esbuild';

const FRAME_WORKER_URL = new URL('../../../apps/caller/media/frame-worker.ts', import.meta.url);

/** Bundles `entryUrl` and serves it as /harness.js, beside the caller page's /frame-worker.js. */
export async function startHarnessHost(entryUrl: URL) {
  const bundler = await context({
    entryPoints: {
      harness: fileURLToPath(entryUrl),
      'frame-worker': fileURLToPath(FRAME_WORKER_URL),
    },
    bundle: true,
    outdir: 'dist',
    write: false,
  });
  const { port } = await bundler.serve({ host: '127.0.0.1', port: 0 });
  return { url: `http://127.0.0.1:${port}/`, close: () => bundler.dispose() };
}
