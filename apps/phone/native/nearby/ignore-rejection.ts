/**
 * For native calls that reject in normal use, such as a send to a phone that has just left the
 * range, or stopping a radio that was switched off. The transport's timeouts handle the effects.
 */
export function ignoreRejection(promise: Promise<unknown>): void {
  promise.catch(() => {});
}
