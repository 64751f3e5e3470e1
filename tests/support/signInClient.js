import { randomUUID } from 'node:crypto';

import { deleteApp } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';

import { connectToEmulators, DEV_FIREBASE_SETTINGS } from '../../dev/app/connectToEmulators.js';
import { createFirebaseClient } from '../../src/adapters/createFirebaseClient.js';
import { authenticateWithToken } from '../../src/services/firebase/authentication.js';

/** Returns the app's Firebase client, without the app, in a session of `member`. Call `closeClient` afterwards. */
export async function signInClient({ services, basePort }, { id, workspaceId, role, sessionVersion }) {
  const client = createFirebaseClient(DEV_FIREBASE_SETTINGS, {
    appName: randomUUID(),
    persistence: inMemoryPersistence,
  });
  connectToEmulators(client, { basePort });
  await authenticateWithToken(client, await services.auth.createCustomToken(id, { workspaceId, role, sessionVersion }));
  return { ...client, workspaceId, closeClient: () => deleteApp(client.app) };
}
