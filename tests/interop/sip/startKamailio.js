import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { connect } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { LOOPBACK_HOST } from '../../../dev/environment.js';
import { findProgram } from '../../../dev/scripts/commands.js';
import { waitUntil } from '../../support/waitUntil.js';

// The tests have a network namespace of their own, in which every port is free.
const PORT = 5080;
const SIP_PASSWORD = 'interop-password';
const CONFIG_PATH = fileURLToPath(new URL('kamailio.cfg', import.meta.url));

function isListening() {
  return new Promise((resolve) => {
    const socket = connect(PORT, LOOPBACK_HOST, () => socket.end(() => resolve(true)));
    socket.on('error', () => resolve(false));
  });
}

/** Returns the `credentials` that every extension from 1000 to 1999 shares, and `stopServer`. */
export async function startKamailio({ eventUrl, eventSecret }) {
  const programPath = findProgram('Kamailio', ['kamailio', '/usr/sbin/kamailio']);
  const runtimeDirectory = await mkdtemp(path.join(tmpdir(), 'dostika-kamailio-'));
  const definitions = [
    `LISTEN_ADDRESS=tcp:${LOOPBACK_HOST}:${PORT}`,
    `SIP_PASSWORD="${SIP_PASSWORD}"`,
    `EVENT_URL="${eventUrl}"`,
    `EVENT_SECRET="${eventSecret}"`,
  ].flatMap((definition) => ['-A', definition]);
  const child = spawn(programPath, ['-DD', '-f', CONFIG_PATH, '-Y', runtimeDirectory, ...definitions], {
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const exit = once(child, 'exit');

  await waitUntil(() => {
    if (child.exitCode !== null) {
      throw new Error(`Kamailio exited with code ${child.exitCode}`);
    }
    return isListening();
  });

  return {
    credentials: {
      webSocketUrl: `ws://${LOOPBACK_HOST}:${PORT}`,
      domain: 'pbx.test',
      password: SIP_PASSWORD,
      iceServers: [],
    },
    async stopServer() {
      child.kill();
      await exit;
      await rm(runtimeDirectory, { recursive: true });
    },
  };
}
