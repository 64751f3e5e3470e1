import { ProviderError, RETRYABLE_FAILURE } from './ProviderError.js';

const TIMEOUT_MS = 60000;
const MAX_REDIRECT_COUNT = 3;

async function readLimitedBody(response, maxBytes) {
  if (!response.ok) {
    throw new Error(`The response has status ${response.status}`);
  }
  const chunks = [];
  let size = 0;
  for await (const chunk of response.body) {
    size += chunk.length;
    if (size > maxBytes) {
      return { bytes: null, size: Number(response.headers.get('Content-Length')) || null };
    }
    chunks.push(chunk);
  }
  return { bytes: Buffer.concat(chunks), size, mime: response.headers.get('Content-Type') };
}

// Automatic redirects could lead to any host.
async function fetchFromAllowedOrigin(url, options, redirectCount = 0) {
  const { isAllowedOrigin, headers, signal } = options;
  const origin = URL.canParse(url) ? new URL(url).origin : null;
  if (!origin || !isAllowedOrigin(origin)) {
    throw new ProviderError({
      outcome: 'rejected',
      reason: 'media-rejected',
      message: `Origin ${origin} is not allowed`,
    });
  }
  const response = await fetch(url, { headers, signal, redirect: 'manual' });
  const location = response.headers.get('Location');
  if (response.ok || !location || redirectCount === MAX_REDIRECT_COUNT) {
    return response;
  }
  await response.body?.cancel();
  return fetchFromAllowedOrigin(new URL(location, url).href, options, redirectCount + 1);
}

/** Returns `{ bytes, size, mime }`; `bytes` is null for a file over `maxBytes`. Every failure is a ProviderError. */
export async function downloadFile({ url, isAllowedOrigin, headers, maxBytes }) {
  try {
    const signal = AbortSignal.timeout(TIMEOUT_MS);
    return await readLimitedBody(await fetchFromAllowedOrigin(url, { isAllowedOrigin, headers, signal }), maxBytes);
  } catch (error) {
    throw error instanceof ProviderError
      ? error
      : new ProviderError({
          ...RETRYABLE_FAILURE,
          message: `A download from ${new URL(url).origin} failed`,
          cause: error,
        });
  }
}
