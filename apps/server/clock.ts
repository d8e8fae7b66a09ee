/** The server's only source of time. SQL statements take it as a parameter and never call `now()`. */
export interface Clock {
  /** Milliseconds since the Unix epoch. */
  now(): number;
}
