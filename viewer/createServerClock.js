/** Returns a function that gives the server's current time, starting from `serverTime`. */
export function createServerClock(serverTime) {
  const wallStartMs = Date.now();
  const monotonicStartMs = performance.now();

  // The wall clock can be set back, and the monotonic clock stops while the phone sleeps.
  return function getNow() {
    const elapsedMs = Math.max(Date.now() - wallStartMs, performance.now() - monotonicStartMs);
    return new Date(serverTime.getTime() + elapsedMs);
  };
}
