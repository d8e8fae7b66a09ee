/** The age gate, the onboarding progress and the nickname. None of them needs the server. */
import type { ServerClock } from '../api/server-clock.ts';
import type { ReadonlyStore } from '../state/readonly-store.ts';
import type { OnboardingStep } from './device-repository.ts';
import type { DeviceState, DeviceStore } from './device-store.ts';

export interface DeviceService {
  store: ReadonlyStore<DeviceState>;
  /** Passes the age gate, or unlocks link creation later. */
  confirmAge: () => Promise<void>;
  declineAge: () => Promise<void>;
  completeOnboarding: () => Promise<void>;
  /** `nickname` is the output of `validateNickname`. */
  setNickname: (nickname: string) => Promise<void>;
}

interface DeviceServiceParts {
  deviceStore: DeviceStore;
  clock: ServerClock;
}

export function createDeviceService({ deviceStore, clock }: DeviceServiceParts): DeviceService {
  const { store, updateDevice } = deviceStore;

  function getStepAfterAgeGate(): OnboardingStep {
    return store.getState().onboardingStep === 'done' ? 'done' : 'permissions';
  }

  return {
    store,
    confirmAge: () =>
      updateDevice({
        ageConfirmedAt: clock.getServerTime(),
        onboardingStep: getStepAfterAgeGate(),
      }),
    declineAge: () => updateDevice({ onboardingStep: getStepAfterAgeGate() }),
    completeOnboarding: () => updateDevice({ onboardingStep: 'done' }),
    setNickname: (nickname) => updateDevice({ nickname }),
  };
}
