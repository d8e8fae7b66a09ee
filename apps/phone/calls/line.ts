/** The phone's one line, shared by link calls, test rings and Nearby Talk. */
export interface Line {
  /** Returns the function that releases the line, or null while it is busy. Release is idempotent. */
  tryAcquire: () => (() => void) | null;
}

export function createLine(): Line {
  let currentLease: symbol | null = null;
  return {
    tryAcquire: () => {
      if (currentLease) return null;
      const lease = Symbol('line lease');
      currentLease = lease;
      return () => {
        if (currentLease === lease) currentLease = null;
      };
    },
  };
}
