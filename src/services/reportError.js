/** Logs an error that no screen can act on. Never pass message bodies or secrets. */
export function reportError(error) {
  console.error(error);
}

/** For a background request that is repeated anyway, where a network failure is expected. */
export function reportUnlessRetryable(error) {
  if (!error.isRetryable) {
    reportError(error);
  }
}
