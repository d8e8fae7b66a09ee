// The relay's real worker, which throws when a message is broadcast on `crash-relay-worker`.
import { BroadcastChannel } from 'node:worker_threads';

new BroadcastChannel('crash-relay-worker').onmessage = () => {
  throw new Error('Injected crash');
};
await import('../../dev/server/relay-worker.js');
