// Runs the relay's worker from its TypeScript source. A worker thread does not inherit tsx's loader.
import { register } from 'tsx/esm/api';

register();
await import('@call-link/server/relay/built-in/worker.ts');
