import { once } from 'node:events';

import { WebSocketServer } from 'ws';

import { createFakePbx } from '../../fakes/calls/createFakePbx.js';
import { postPbxEvent } from './postPbxEvent.js';

const ANSWER_DELAY_MS = 2000;

/** Serves one workspace's fake PBX to the fake softphones of the dev app. */
export async function startFakePbxServer({ port, host, functionsUrl, workspaceId }) {
  async function postEvent(pbxEvent) {
    const response = await postPbxEvent({ functionsUrl, workspaceId }, pbxEvent);
    if (!response.ok) {
      throw new Error(`receivePbxEvent answered event ${pbxEvent.event} with status ${response.status}`);
    }
  }

  const fakePbx = createFakePbx({ postEvent, answerDelayMs: ANSWER_DELAY_MS });
  const server = new WebSocketServer({ port, host });
  server.on('connection', (socket) => {
    const connection = fakePbx.openConnection({ onMessage: (message) => socket.send(JSON.stringify(message)) });
    socket.on('message', (data) => {
      try {
        connection.sendMessage(JSON.parse(data));
      } catch (error) {
        console.error(`The fake PBX expects JSON messages: ${error.message}`);
      }
    });
    socket.on('error', console.error);
    socket.on('close', connection.closeConnection);
  });
  await once(server, 'listening');

  function stopServer() {
    fakePbx.stopTimers();
    server.clients.forEach((socket) => socket.terminate());
    server.close();
  }

  return { fakePbx, stopServer };
}
