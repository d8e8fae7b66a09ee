import { createLiveActivity, type LiveActivity } from 'expo-widgets';
import type { LiveActivities, LiveActivityContent } from '../../live-activity/live-activities.ts';
import { DARK_COLORS, LIGHT_COLORS } from '../../ui/theme.ts';
import { renderCountdown, type CountdownProps } from './countdown-layout.tsx';

function createProps(content: LiveActivityContent): CountdownProps {
  return { ...content, accentColors: { light: LIGHT_COLORS.accent, dark: DARK_COLORS.accent } };
}

/** ActivityKit. Each update repeats the stale date, because ActivityKit would otherwise clear it. */
export function createIosLiveActivities(): LiveActivities {
  const factory = createLiveActivity('LinkCountdown', renderCountdown);

  function findActivity(activityId: string): LiveActivity<CountdownProps> | undefined {
    return factory.getInstances().find((activity) => activity.getId() === activityId);
  }

  return {
    listIds: () => Promise.resolve(factory.getInstances().map((activity) => activity.getId())),
    // The executor turns an exception of the synchronous `start` into a rejection.
    start: (content) =>
      new Promise((resolve) => {
        const staleDate = new Date(content.expiresAt);
        resolve(factory.start(createProps(content), undefined, staleDate).getId());
      }),
    update: async (activityId, content) => {
      await findActivity(activityId)?.update(createProps(content), new Date(content.expiresAt));
    },
    end: async (activityId) => {
      await findActivity(activityId)?.end('immediate');
    },
  };
}
