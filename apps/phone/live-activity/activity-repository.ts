/** The SQL of the `live_activities` table. An activity outlives the app's process, so its id is stored. */
import type { SqlExecutor } from '../storage/database.ts';

export interface StoredActivity {
  linkId: string;
  activityId: string;
  startedAt: number;
}

export function listStoredActivities({ execute }: SqlExecutor): Promise<StoredActivity[]> {
  return execute<StoredActivity>(
    `SELECT link_id AS linkId, activity_id AS activityId, started_at AS startedAt
     FROM live_activities`,
  );
}

/** Does nothing if the link has been deleted. */
export async function saveActivity(
  { execute }: SqlExecutor,
  activity: StoredActivity,
): Promise<void> {
  await execute(
    `INSERT OR REPLACE INTO live_activities (link_id, activity_id, started_at)
     SELECT id, ?, ? FROM links WHERE id = ?`,
    [activity.activityId, activity.startedAt, activity.linkId],
  );
}
