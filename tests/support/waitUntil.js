// Only a failing test waits this long. On a busy machine the Functions emulator needs tens of seconds to start a process.
export const WAIT_TIMEOUT_MS = 60000;
const POLL_INTERVAL_MS = 100;

/** Polls `getValue` and returns its first truthy result. */
export async function waitUntil(getValue) {
  const deadline = Date.now() + WAIT_TIMEOUT_MS;
  while (Date.now() < deadline) {
    const value = await getValue();
    if (value) {
      return value;
    }
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
  }
  throw new Error(`The condition was not met within ${WAIT_TIMEOUT_MS} ms: ${getValue}`);
}
