import { randomInt } from 'node:crypto';
import { createServer } from 'node:net';

import { getPorts, LOOPBACK_HOST } from '../environment.js';

const PORT_BLOCK_SIZE = 50;
// Below the operating systems' ephemeral port ranges.
const FIRST_BLOCK_INDEX = 20000 / PORT_BLOCK_SIZE;
const LAST_BLOCK_INDEX = 32000 / PORT_BLOCK_SIZE;

function isPortFree(port) {
  return new Promise((resolve) => {
    const server = createServer();
    server.once('error', () => resolve(false));
    server.listen(port, LOOPBACK_HOST, () => server.close(() => resolve(true)));
  });
}

export async function findBusyPort(basePort) {
  const ports = Object.values(getPorts(basePort));
  const results = await Promise.all(ports.map(isPortFree));
  return ports.find((port, index) => !results[index]);
}

export async function findFreeBasePort() {
  for (;;) {
    const basePort = randomInt(FIRST_BLOCK_INDEX, LAST_BLOCK_INDEX) * PORT_BLOCK_SIZE;
    if (!(await findBusyPort(basePort))) {
      return basePort;
    }
  }
}
