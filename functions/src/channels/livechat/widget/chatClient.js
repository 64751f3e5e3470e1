const BASE_URL = new URL('.', import.meta.url);
const STORAGE_KEY = `dostika:${BASE_URL.pathname}`;
const REQUEST_TIMEOUT_MS = 40000;
const UPLOAD_TIMEOUT_MS = 120000;

// A browser that blocks storage throws on any access. The chat then lasts until the page is left.
function accessStorage(action) {
  try {
    return action(localStorage);
  } catch {
    return null;
  }
}

let token = null;

export function getToken() {
  token ??= accessStorage((storage) => storage.getItem(STORAGE_KEY));
  return token;
}

/** `body` is a JSON value or a File. A refusal throws an error with the HTTP `status`. */
export async function postRequest(path, body = {}) {
  const isFile = body instanceof File;
  const response = await fetch(new URL(path, BASE_URL), {
    method: 'POST',
    headers: {
      'Content-Type': isFile ? 'application/octet-stream' : 'application/json',
      ...(getToken() && { Authorization: `Bearer ${token}` }),
    },
    body: isFile ? body : JSON.stringify(body),
    signal: AbortSignal.timeout(isFile ? UPLOAD_TIMEOUT_MS : REQUEST_TIMEOUT_MS),
  });
  if (response.status === 401) {
    token = null;
    accessStorage((storage) => storage.removeItem(STORAGE_KEY));
  }
  if (!response.ok) {
    throw Object.assign(new Error(`Live chat request returned status ${response.status}`), { status: response.status });
  }
  return response.json();
}

/** Sends `body` or `file`. The first message starts a session with `profile`, which is `{ name, email }`. */
export async function sendEntry({ id: clientId, body, file }, profile) {
  if (!getToken()) {
    ({ token } = await postRequest('sessions', profile));
    accessStorage((storage) => storage.setItem(STORAGE_KEY, token));
  }
  await (file
    ? postRequest(`files?${new URLSearchParams({ clientId, name: file.name, mime: file.type })}`, file)
    : postRequest('messages', { clientId, body }));
}
