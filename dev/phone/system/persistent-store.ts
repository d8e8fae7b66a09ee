import { persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { getStorageKey } from '../config.ts';

/** Creates a store of operating system state that survives a reload, in `localStorage`. */
export function createPersistentStore<State>(name: string, initialState: State): StoreApi<State> {
  return createStore<State>()(persist(() => initialState, { name: getStorageKey(name) }));
}
