import { createServerClock, type AdjustableServerClock } from '../api/server-clock.ts';
import { loadDeviceStore, type DeviceStore } from '../device/device-store.ts';
import { loadRecordStore, type RecordStore } from '../history/record-store.ts';
import { listUnregisteredLinkIds } from '../links/link-repository.ts';
import { loadLinkStore, type LinkStore } from '../links/link-store.ts';
import type { Platform } from '../platform.ts';
import type { Database } from './database.ts';
import { openDatabase } from './open-database.ts';

/** All that the app reads from the phone before it shows a screen or handles a ring. */
export interface StoredState {
  database: Database;
  clock: AdjustableServerClock;
  deviceStore: DeviceStore;
  linkStore: LinkStore;
  recordStore: RecordStore;
  /** The links whose registration was in flight when the app last stopped. */
  unregisteredLinkIds: string[];
}

export async function loadStoredState(platform: Platform): Promise<StoredState> {
  const { sqliteFile, secrets, serverUrl, lifecycle } = platform;
  const database = await openDatabase(sqliteFile, secrets);
  const deviceStore = await loadDeviceStore(database, secrets);
  const unregisteredLinkIds = await listUnregisteredLinkIds(database);
  const clock = createServerClock(deviceStore.store.getState().clockOffsetMs);
  const linkStore = await loadLinkStore({ database, serverUrl, clock, lifecycle });
  const recordStore = await loadRecordStore(database, linkStore);
  return { database, clock, deviceStore, linkStore, recordStore, unregisteredLinkIds };
}
