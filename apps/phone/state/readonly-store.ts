import type { StoreApi } from 'zustand/vanilla';

/** A zustand store that only its service writes. Screens read it with `useStore(store, selector)`. */
export type ReadonlyStore<State> = Omit<StoreApi<State>, 'setState'>;
