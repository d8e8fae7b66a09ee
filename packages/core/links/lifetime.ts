/** How long a link may live. The phone sends a duration, and the server sets `expiresAt`. */

export const MINUTE_SEC = 60;
export const HOUR_SEC = 60 * MINUTE_SEC;
export const DAY_SEC = 24 * HOUR_SEC;

export const MIN_LIFETIME_SEC = 15 * MINUTE_SEC;
export const MAX_LIFETIME_SEC = 30 * DAY_SEC;

export const LIFETIME_OPTIONS_SEC: readonly number[] = [
  15 * MINUTE_SEC,
  30 * MINUTE_SEC,
  HOUR_SEC,
  4 * HOUR_SEC,
  24 * HOUR_SEC,
  3 * DAY_SEC,
  7 * DAY_SEC,
  30 * DAY_SEC,
];
