const TIMEOUT_MS = 20000;
const POLL_INTERVAL_MS = 25;

/** Polls `getValue` and returns its first truthy result. */
export async function waitUntil(getValue) {
  const deadline = Date.now() + TIMEOUT_MS;
  while (Date.now() < deadline) {
    const value = await getValue();
    if (value) {
      return value;
    }
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
  }
  throw new Error(`The condition was not met within ${TIMEOUT_MS} ms: ${getValue}`);
}
