import { ProviderError, RETRYABLE_FAILURE } from './ProviderError.js';

const TIMEOUT_MS = 60000;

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

/** Returns `{ bytes, size, mime }`; `bytes` is null for a file over `maxBytes`. Every failure is a ProviderError. */
export async function downloadFile({ url, allowedOrigins, headers, maxBytes }) {
  const origin = URL.canParse(url) ? new URL(url).origin : null;
  if (!allowedOrigins.includes(origin)) {
    throw new ProviderError({
      outcome: 'rejected',
      reason: 'media-rejected',
      message: `Origin ${origin} is not in allowedOrigins`,
    });
  }
  try {
    const response = await fetch(url, { headers, redirect: 'error', signal: AbortSignal.timeout(TIMEOUT_MS) });
    return await readLimitedBody(response, maxBytes);
  } catch (error) {
    throw new ProviderError({ ...RETRYABLE_FAILURE, message: `A download from ${origin} failed`, cause: error });
  }
}
