const DEFAULT_TIMEOUT_MS = 10000;
// Other errors, such as BadDeviceToken, also come from a misconfigured relay.
const UNREGISTERED_PATTERN = /unregistered|not.?registered|requested entity was not found/i;

/** A client of the business's own Gorush-compatible relay. */
export function createPushRelayClient({ url, secret, timeoutMs = DEFAULT_TIMEOUT_MS }) {
  return {
    /** Posts one entry, for one token. Returns `{ isTokenUnregistered }`, and throws on any other failure. */
    async postNotification(entry) {
      const response = await fetch(`${url.replace(/\/$/, '')}/api/push`, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json', ...(secret && { Authorization: `Bearer ${secret}` }) },
        body: JSON.stringify({ notifications: [entry] }),
        redirect: 'error',
        signal: AbortSignal.timeout(timeoutMs),
      });
      if (!response.ok) {
        throw new Error(`The push relay returned status ${response.status}`);
      }
      // The relay masks tokens in its logs by default, which is why a request holds only one.
      const failure = (await response.json()).logs?.find(({ type }) => type === 'failed-push');
      if (failure && !UNREGISTERED_PATTERN.test(failure.error)) {
        throw new Error(`The push relay reported: ${failure.error}`);
      }
      return { isTokenUnregistered: Boolean(failure) };
    },
  };
}
