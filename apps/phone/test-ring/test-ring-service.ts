import type { ReadonlyStore } from '../state/readonly-store.ts';
import type { TestRingState } from './test-ring-state.ts';

export interface TestRingService {
  store: ReadonlyStore<TestRingState>;
  scheduleRing: () => Promise<void>;
}
