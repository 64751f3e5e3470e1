import { startHttpServer } from '../../../dev/servers/startHttpServer.js';
import { createGraphApiClient } from './createGraphApiClient.js';

const REQUEST = { method: 'POST', pathSegments: ['123', 'messages'], accessToken: 'token', body: {} };

async function sendRequestTo(requestListener, { timeoutMs, request = REQUEST } = {}) {
  const server = await startHttpServer(requestListener);
  try {
    return await createGraphApiClient({ baseUrl: server.url, timeoutMs }).sendRequest(request);
  } finally {
    await server.stopServer();
  }
}

test.each([
  [130429, 400, 'retryable', 'provider-unavailable'],
  [2, 503, 'retryable', 'provider-unavailable'],
  [190, 400, 'rejected', 'channel-unauthorized'],
  [190, 401, 'rejected', 'channel-unauthorized'],
  [230, 403, 'rejected', 'channel-unauthorized'],
  [131047, 400, 'rejected', 'reply-window-closed'],
  [131042, 400, 'rejected', 'payment-required'],
  [999999, 400, 'rejected', 'provider-rejected'],
])('classifies code %i with status %i as %s: %s', async (code, httpStatus, outcome, reason) => {
  const result = sendRequestTo((request, response) =>
    response.writeHead(httpStatus).end(JSON.stringify({ error: { code } })),
  );

  await expect(result).rejects.toMatchObject({ outcome, reason });
});

test('an unlisted code that Meta marks as transient is retryable', async () => {
  const error = { code: 80002, is_transient: true };
  const result = sendRequestTo((request, response) => response.writeHead(400).end(JSON.stringify({ error })));

  await expect(result).rejects.toMatchObject({ outcome: 'retryable' });
});

test.each(['{}', 'null', ''])('the response "%s" without requiredField has an unknown outcome', async (body) => {
  const result = sendRequestTo((request, response) => response.end(body), {
    request: { ...REQUEST, requiredField: 'id' },
  });

  await expect(result).rejects.toMatchObject({ outcome: 'unknown' });
});

test('a timeout has an unknown outcome', async () => {
  const result = sendRequestTo((request) => request.resume(), { timeoutMs: 50 });

  await expect(result).rejects.toMatchObject({ outcome: 'unknown' });
});

test('a gateway error page has an unknown outcome', async () => {
  const result = sendRequestTo((request, response) => response.writeHead(502).end('<html>Bad gateway</html>'));

  await expect(result).rejects.toMatchObject({ outcome: 'unknown' });
});

test('a refused connection is retryable', async () => {
  const server = await startHttpServer((request, response) => response.end());
  await server.stopServer();

  const result = createGraphApiClient({ baseUrl: server.url }).sendRequest(REQUEST);

  await expect(result).rejects.toMatchObject({ outcome: 'retryable' });
});

test('an id cannot add path segments or a query', async () => {
  const result = await sendRequestTo((request, response) => response.end(JSON.stringify({ url: request.url })), {
    request: { ...REQUEST, pathSegments: ['a/b?c', 'messages'] },
  });

  expect(result.url).toBe('/a%2Fb%3Fc/messages');
});
