// Metro bundles a worker only from a relative path.
import '@call-link/caller/media/frame-worker.ts';
