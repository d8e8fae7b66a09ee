export interface LiveActivityContent {
  linkId: string;
  linkName: string;
  /** On the phone's clock, because the system draws the countdown and then "Expired". */
  expiresAt: number;
  /** Set during a call on this link. */
  safetyCode: string | null;
}

/** The Lock Screen countdown: a Live Activity on iOS, an ongoing notification on Android. */
export interface LiveActivities {
  /**
   * Returns the ids of the activities on screen. That includes one that iOS has ended after 8 hours,
   * and omits an Android countdown between its expiry and its "Expired".
   */
  listIds(): Promise<string[]>;
  /** Returns the new activity's id. Rejects on iOS unless the app is in the foreground. */
  start(content: LiveActivityContent): Promise<string>;
  update(activityId: string, content: LiveActivityContent): Promise<void>;
  /** Removes the activity from the Lock Screen at once. Ignores an unknown id. */
  end(activityId: string): Promise<void>;
}
