import { classifyGraphError } from './classifyGraphError.js';
import { ProviderError, RETRYABLE_FAILURE, UNKNOWN_OUTCOME } from './ProviderError.js';

const DEFAULT_TIMEOUT_MS = 20000;
// These occur before any byte of the request is sent.
const CONNECT_ERROR_CODES = ['ECONNREFUSED', 'ENOTFOUND', 'EAI_AGAIN', 'UND_ERR_CONNECT_TIMEOUT'];

async function fetchJson(url, options, description) {
  try {
    const response = await fetch(url, options);
    return { response, responseBody: await response.json() };
  } catch (error) {
    const failure = CONNECT_ERROR_CODES.includes(error.cause?.code) ? RETRYABLE_FAILURE : UNKNOWN_OUTCOME;
    throw new ProviderError({ ...failure, message: `${description} returned no JSON: ${error.name}`, cause: error });
  }
}

/** `baseUrl` includes the API version. Every failure is a ProviderError. */
export function createGraphApiClient({ baseUrl, timeoutMs = DEFAULT_TIMEOUT_MS }) {
  return {
    async sendRequest({ method, pathSegments, accessToken, body }) {
      const path = pathSegments.map(encodeURIComponent).join('/');
      const description = `Graph API ${method} /${path}`;
      const options = {
        method,
        headers: { Authorization: `Bearer ${accessToken}`, 'Content-Type': 'application/json' },
        body: JSON.stringify(body),
        redirect: 'error',
        signal: AbortSignal.timeout(timeoutMs),
      };

      const { response, responseBody } = await fetchJson(`${baseUrl}/${path}`, options, description);
      const graphError = responseBody?.error;
      if (graphError || !response.ok) {
        throw new ProviderError({
          ...(graphError ? classifyGraphError(graphError) : UNKNOWN_OUTCOME),
          message: `${description} returned status ${response.status} with error code ${graphError?.code}`,
        });
      }
      return responseBody;
    },
  };
}
