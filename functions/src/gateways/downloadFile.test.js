import express from 'express';

import { startHttpServer } from '../../../dev/servers/startHttpServer.js';
import { downloadFile } from './downloadFile.js';

const app = express()
  .get('/file', (request, response) => response.send('photo'))
  .get('/redirect', (request, response) => response.redirect(request.query.target))
  .get('/loop', (request, response) => response.redirect('/loop'));
let allowedServer;
let otherServer;

beforeAll(async () => {
  [allowedServer, otherServer] = await Promise.all([startHttpServer(app), startHttpServer(app)]);
});

afterAll(() => Promise.all([allowedServer.stopServer(), otherServer.stopServer()]));

function downloadPath(path) {
  const isAllowedOrigin = (origin) => origin === allowedServer.url;
  return downloadFile({ url: `${allowedServer.url}${path}`, isAllowedOrigin, maxBytes: 100 });
}

test('follows a redirect to an allowed origin', async () => {
  expect(String((await downloadPath('/redirect?target=/file')).bytes)).toBe('photo');
});

test('refuses a redirect to another origin', async () => {
  await expect(downloadPath(`/redirect?target=${otherServer.url}/file`)).rejects.toMatchObject({ outcome: 'rejected' });
});

test('stops a redirect loop', async () => {
  await expect(downloadPath('/loop')).rejects.toMatchObject({ outcome: 'retryable' });
});
