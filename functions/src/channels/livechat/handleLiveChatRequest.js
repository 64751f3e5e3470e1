import { fileURLToPath } from 'node:url';

import { handleVisitorRequest } from './handleVisitorRequest.js';

const WIDGET_FILE_PATTERN = /^\/[\w-]+\/([a-zA-Z]+\.(?:js|css))$/;
const FILE_OPTIONS = {
  root: fileURLToPath(new URL('widget', import.meta.url)),
  maxAge: '1h',
  // A browser fetches module scripts with CORS.
  headers: { 'Access-Control-Allow-Origin': '*', 'X-Content-Type-Options': 'nosniff' },
};

/** Serves the widget's files, which are the same for every channel, and its API. */
export async function handleLiveChatRequest(services, request, response) {
  const [, fileName] = WIDGET_FILE_PATTERN.exec(request.path) ?? [];
  if (request.method !== 'GET' || !fileName) {
    await handleVisitorRequest(services, request, response);
    return;
  }
  response.sendFile(fileName, FILE_OPTIONS, (error) => {
    if (error && !response.headersSent) {
      response.sendStatus(404);
    }
  });
}
