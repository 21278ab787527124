/** Logs a failure of background work that is retried later and has no screen to report to. */
export function logError(error) {
  console.warn(error);
}
