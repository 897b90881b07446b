/** For `.catch` where a failure changes nothing. Say why at the call. */
export function ignore(): void {}

/** Resolves true if `promise` resolves in time, and false if it is late. */
export function resolvesWithin(
  promise: Promise<unknown>,
  limitMs: number,
): Promise<boolean> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve(false), limitMs);
    promise
      .then(() => resolve(true), reject)
      .finally(() => clearTimeout(timer));
  });
}

/** Returns a function that runs its tasks one after another. */
export function createQueue() {
  let last: Promise<unknown> = Promise.resolve();
  return <T>(task: () => Promise<T>): Promise<T> => {
    const result = last.then(task);
    // The task's own caller gets the failure; the queue goes on.
    last = result.catch(ignore);
    return result;
  };
}

const SCREEN_UPDATE_INTERVAL_MS = 100;

/** Returns a check that passes at most ten times a second. */
export function createUpdateGate(): () => boolean {
  let lastPassedAt = -Infinity;
  return () => {
    // The distance is absolute because the user may set the clock back.
    if (Math.abs(Date.now() - lastPassedAt) < SCREEN_UPDATE_INTERVAL_MS) {
      return false;
    }
    lastPassedAt = Date.now();
    return true;
  };
}
