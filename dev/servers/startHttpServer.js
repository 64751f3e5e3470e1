import { once } from 'node:events';
import { createServer } from 'node:http';

import { LOOPBACK_HOST } from '../environment.js';

/** Without a `port`, the operating system chooses one. */
export async function startHttpServer(requestListener, { port = 0, host = LOOPBACK_HOST } = {}) {
  const server = createServer(requestListener).listen(port, host);
  await once(server, 'listening');
  return {
    url: `http://${LOOPBACK_HOST}:${server.address().port}`,
    async stopServer() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
