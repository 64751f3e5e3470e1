import { randomUUID } from 'node:crypto';

import { initializeApp } from 'firebase-admin/app';

import { createServices } from '../../functions/src/createServices.js';
import { getPorts, getUrls, LOOPBACK_HOST, PROJECT_ID } from '../environment.js';
import { createDevConfiguration } from '../functions/createDevConfiguration.js';
import { importAccounts } from './importAccounts.js';

/** Returns the services with which the seed, tests and benchmarks call handlers in process. */
export function createEmulatorServices({ basePort, projectId = PROJECT_ID, urls, logger = console }) {
  const ports = getPorts(basePort);
  process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK_HOST}:${ports.firestore}`;
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `${LOOPBACK_HOST}:${ports.auth}`;
  // Keeps firebase-admin from probing for a cloud metadata server.
  process.env.METADATA_SERVER_DETECTION = 'none';

  const services = createServices({
    firebaseApp: initializeApp({ projectId }, randomUUID()),
    logger,
    ...createDevConfiguration({ ...getUrls(basePort), ...urls }),
  });
  const authProject = { authUrl: getUrls(basePort).authUrl, projectId };
  return { ...services, importAccounts: (accounts) => importAccounts(authProject, accounts) };
}
