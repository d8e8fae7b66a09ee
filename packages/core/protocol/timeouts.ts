/** The time limits of a call, which the server and both clients must agree on. */

export const RING_TIMEOUT_MS = 45_000;
/** From Accept until voice can flow. */
export const JOIN_TIMEOUT_MS = 15_000;
/** From the loss of the media path until the call ends. */
export const RECONNECT_TIMEOUT_MS = 20_000;
export const MAX_CALL_DURATION_MS = 4 * 60 * 60_000;
/** A client sends `ping` after this long without a message from the server. */
export const PING_INTERVAL_MS = 1_250;
/**
 * The same while voice arrives, which already shows that the network works. The owner's pings renew
 * the call's 25-second lease, which thus outlasts an outage of 20 seconds.
 */
export const MAX_PING_INTERVAL_MS = 4_000;
