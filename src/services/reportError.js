/** Logs an error that no screen can act on. Never pass message bodies or secrets. */
export function reportError(error) {
  console.error(error);
}

/** For a background request that is repeated anyway. A network failure or an ended session is expected there. */
export function reportUnlessRetryable(error) {
  if (!error.isRetryable && error.reason !== 'permission-denied') {
    reportError(error);
  }
}
