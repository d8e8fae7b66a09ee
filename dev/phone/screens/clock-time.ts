/** Formats a clock as a status bar does: in the locale's hour cycle, without AM or PM. */
export function formatClockTime(time: number): string {
  return new Intl.DateTimeFormat(undefined, { timeStyle: 'short' })
    .formatToParts(time)
    .filter(({ type }) => type === 'hour' || type === 'minute')
    .map(({ value }) => value)
    .join(':');
}
