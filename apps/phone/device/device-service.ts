import type { ReadonlyStore } from '../state/readonly-store.ts';

export type OnboardingStep = 'age-gate' | 'permissions' | 'done';

export interface DeviceState {
  onboardingStep: OnboardingStep;
  /** False locks link creation. */
  isAgeConfirmed: boolean;
  nickname: string;
}

export interface DeviceService {
  store: ReadonlyStore<DeviceState>;
  /** Passes the age gate, or unlocks link creation later. */
  confirmAge: () => Promise<void>;
  declineAge: () => Promise<void>;
  completeOnboarding: () => Promise<void>;
  /** `nickname` is the output of `validateNickname`. */
  setNickname: (nickname: string) => Promise<void>;
}
