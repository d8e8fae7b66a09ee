/** Android's counterpart of a Live Activity: an ongoing notification that counts down to the expiry. */
import type { LiveActivities, LiveActivityContent } from '../../live-activity/live-activities.ts';
import { SystemFeatures } from '../modules/system-features/system-features.ts';

/** The link's id serves as the activity's id. */
async function showCountdown(content: LiveActivityContent): Promise<string> {
  const text = content.safetyCode ? `Safety code ${content.safetyCode}` : 'Time left on this link';
  await SystemFeatures.showCountdown(content.linkId, content.linkName, text, content.expiresAt);
  return content.linkId;
}

export const countdownNotifications: LiveActivities = {
  listIds: () => SystemFeatures.listCountdownTags(),
  start: showCountdown,
  update: async (_activityId, content) => {
    await showCountdown(content);
  },
  end: (activityId) => SystemFeatures.cancelCountdown(activityId),
};
