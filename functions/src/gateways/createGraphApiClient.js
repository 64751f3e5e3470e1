import { classifyGraphError } from './classifyGraphError.js';
import { downloadFile } from './downloadFile.js';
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

/**
 * `baseUrl` includes the API version. A token goes only to its origin and to `mediaOrigins`.
 * Public media also comes from the subdomains of `cdnDomains`. Every failure is a ProviderError.
 */
export function createGraphApiClient({ baseUrl, mediaOrigins = [], cdnDomains = [], timeoutMs = DEFAULT_TIMEOUT_MS }) {
  const baseOrigin = new URL(baseUrl).origin;

  async function requestJson(pathAndQuery, { requiredField, ...requestOptions }) {
    // A query can hold a secret, so errors name only the path.
    const description = `Graph API ${requestOptions.method} /${pathAndQuery.split('?')[0]}`;
    const options = {
      ...requestOptions,
      redirect: 'error',
      signal: requestOptions.signal ?? AbortSignal.timeout(timeoutMs),
    };

    const { response, responseBody } = await fetchJson(`${baseUrl}/${pathAndQuery}`, options, description);
    const graphError = responseBody?.error;
    if (graphError || !response.ok) {
      throw new ProviderError({
        ...(graphError ? classifyGraphError(graphError) : UNKNOWN_OUTCOME),
        message: `${description} returned status ${response.status} with error code ${graphError?.code}`,
        explanation: graphError?.error_user_msg ?? graphError?.error_data?.details ?? graphError?.message,
      });
    }
    if (requiredField && !responseBody?.[requiredField]) {
      throw new ProviderError({ ...UNKNOWN_OUTCOME, message: `${description} returned no ${requiredField}` });
    }
    return responseBody;
  }

  return {
    downloadMedia({ url, accessToken, maxBytes }) {
      const isAllowedOrigin = (origin) => origin === baseOrigin || mediaOrigins.includes(origin);
      return downloadFile({ url, isAllowedOrigin, headers: { Authorization: `Bearer ${accessToken}` }, maxBytes });
    },

    /** Messenger and Instagram link to signed URLs, which need no token. */
    downloadPublicMedia({ url, maxBytes }) {
      const isAllowedOrigin = (origin) =>
        origin === baseOrigin ||
        (origin.startsWith('https://') && cdnDomains.some((domain) => origin.endsWith(`.${domain}`)));
      return downloadFile({ url, isAllowedOrigin, maxBytes });
    },

    /**
     * `query` holds the URL's parameters. `body` is a JSON value or a FormData. `signal` replaces the timeout.
     * A response without `requiredField` has an unknown outcome.
     */
    sendRequest({ method, pathSegments, query, accessToken, body, signal, requiredField }) {
      const path = pathSegments.map(encodeURIComponent).join('/');
      const isForm = body instanceof FormData;
      return requestJson(query ? `${path}?${new URLSearchParams(query)}` : path, {
        method,
        headers: {
          ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
          ...(!isForm && { 'Content-Type': 'application/json' }),
        },
        body: isForm ? body : JSON.stringify(body),
        signal,
        requiredField,
      });
    },

    /** Sends a whole file to a Resumable Upload session. `sessionId` ends in a signed query, so it is not encoded. */
    uploadBytes({ sessionId, accessToken, bytes }) {
      const headers = { Authorization: `OAuth ${accessToken}`, file_offset: '0' };
      return requestJson(sessionId, { method: 'POST', headers, body: bytes, requiredField: 'h' });
    },
  };
}
