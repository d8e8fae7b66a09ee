/** The app's own native module, and expo-widgets: together they hold the Lock Screen's countdowns. */
import { randomUUID } from 'node:crypto';
import type { SystemFeaturesModule } from '@call-link/phone/native/modules/system-features/system-features.ts';
import type * as Widgets from 'expo-widgets';

export function createSystemFeaturesMock() {
  const state = {
    /** `content` is the notification's text on Android, and the activity's props on iOS. */
    countdowns: new Map<string, { content: string; endsAt?: number }>(),
    suspensionDelaysMs: [] as number[],
    isProximitySensorEnabled: false,
    canUseFullScreenIntent: true,
    hasOpenedFullScreenSettings: false,
  };

  const nativeModule: SystemFeaturesModule = {
    getNoBackupDirectory: async () => '/no-backup',
    areLiveActivitiesEnabled: () => true,
    delaySuspension: async (durationMs) => void state.suspensionDelaysMs.push(durationMs),
    canUseFullScreenIntent: () => state.canUseFullScreenIntent,
    openFullScreenIntentSettings: async () => {
      state.hasOpenedFullScreenSettings = true;
    },
    setProximitySensorEnabled: (isEnabled) => {
      state.isProximitySensorEnabled = isEnabled;
    },
    showCountdown: async (tag, title, text, endsAt) => {
      state.countdowns.set(tag, { content: `${title}\n${text}`, endsAt });
    },
    cancelCountdown: async (tag) => void state.countdowns.delete(tag),
    listCountdownTags: async () => [...state.countdowns.keys()],
  };

  function createActivity(id: string) {
    const activity: Partial<Widgets.LiveActivity> = {
      getId: () => id,
      update: async (props, staleDate) => {
        state.countdowns.set(id, { content: JSON.stringify(props), endsAt: staleDate?.getTime() });
      },
      end: async (dismissalPolicy) => {
        // With any other policy, an ended activity stays on the Lock Screen for up to four hours.
        if (dismissalPolicy === 'immediate') state.countdowns.delete(id);
      },
    };
    return activity as Widgets.LiveActivity;
  }

  const factory: Partial<Widgets.LiveActivityFactory> = {
    getInstances: () => [...state.countdowns.keys()].map(createActivity),
    start: (props, _url, staleDate) => {
      const activity = createActivity(randomUUID());
      void activity.update(props, staleDate);
      return activity;
    },
  };
  const widgetsLibrary: Partial<typeof Widgets> = {
    createLiveActivity: () => factory as Widgets.LiveActivityFactory,
  };

  return { state, nativeModule, widgetsLibrary };
}
