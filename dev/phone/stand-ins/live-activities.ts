/** Stands in for ActivityKit, and for Android's ongoing notifications. */
import type {
  LiveActivities,
  LiveActivityContent,
} from '@call-link/phone/live-activity/live-activities.ts';
import { createPersistentStore } from '../system/persistent-store.ts';
import { switches } from '../system/switches.ts';

interface LiveActivity {
  id: string;
  content: LiveActivityContent;
}

export const activityStore = createPersistentStore<{ activities: LiveActivity[] }>(
  'live-activities',
  { activities: [] },
);

function getActivities(): LiveActivity[] {
  return activityStore.getState().activities;
}

export const liveActivities: LiveActivities = {
  listIds: () => Promise.resolve(getActivities().map(({ id }) => id)),
  start: (content) => {
    const { isAndroid, isLocked, isLiveActivitiesDenied } = switches.getState();
    if (!isAndroid && (isLocked || isLiveActivitiesDenied)) {
      return Promise.reject(new Error('A Live Activity needs the foreground and its permission'));
    }
    const id = crypto.randomUUID();
    activityStore.setState({ activities: [...getActivities(), { id, content }] });
    return Promise.resolve(id);
  },
  update: (id, content) => {
    activityStore.setState({
      activities: getActivities().map((activity) =>
        activity.id === id ? { id, content } : activity,
      ),
    });
    return Promise.resolve();
  },
  end: (id) => {
    activityStore.setState({
      activities: getActivities().filter((activity) => activity.id !== id),
    });
    return Promise.resolve();
  },
};
