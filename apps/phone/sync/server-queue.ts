import { hasErrorId } from '../api/api-error.ts';
import type { DeviceApi } from '../api/device-api.ts';
import type { DeviceStore } from '../device/device-store.ts';
import { createSerialQueue, type SerialQueue } from '../state/serial-queue.ts';
import type { Outbox } from './outbox.ts';

interface ServerQueueParts {
  api: DeviceApi;
  deviceStore: DeviceStore;
  outbox: Outbox;
}

/**
 * Returns the queue of the tasks that change or compare the server's links. One runs at a time, so a
 * sync never sees half of a create or an edit. Queued deletions and the registration precede each.
 */
export function createServerQueue({ api, deviceStore, outbox }: ServerQueueParts): SerialQueue {
  const queue = createSerialQueue();
  return {
    run: (task) =>
      queue.run(async () => {
        await outbox.flushEntries().catch((error: unknown) => {
          // An entry that the server refuses must not block every other request.
          if (hasErrorId(error, 'network-error')) throw error;
        });
        // The server learns nothing about a phone that cannot have links.
        if (deviceStore.store.getState().isAgeConfirmed) await api.updateRegistration();
        return task();
      }),
  };
}
