import { setLogLevel } from 'firebase/firestore';

import { createEmulatorServices } from '../../dev/backend/createEmulatorServices.js';
import { getBasePort } from '../../dev/environment.js';
import { callOperation } from '../../src/services/firebase/callOperation.js';
import { readQueryFromServer } from '../../src/services/firebase/firestoreReads.js';
import { ALL_USERS_QUERY } from '../../src/store/workspace/workspaceQueries.js';
import { createTestWorkspace } from '../support/createTestWorkspace.js';
import { signInClient } from '../support/signInClient.js';

const basePort = getBasePort();
const services = createEmulatorServices({ basePort });
setLogLevel('silent');

let client;
afterEach(() => client.closeClient());
afterAll(() => services.firestore.terminate());

test.each([
  ['changeUserRole', { role: 'agent' }],
  ['deactivateUser', {}],
  ['signOutUser', {}],
])('after %s, the rules and operations refuse the existing token at once', async (operationName, fields) => {
  const { admin, supervisor, runOperationAs } = await createTestWorkspace(services);
  client = await signInClient({ services, basePort }, supervisor);
  await readQueryFromServer(client, ALL_USERS_QUERY);

  await runOperationAs(admin, operationName, { userId: supervisor.id, ...fields });

  await expect(readQueryFromServer(client, ALL_USERS_QUERY)).rejects.toMatchObject({ reason: 'permission-denied' });
  await expect(callOperation(client, 'getDeploymentCapabilities')).rejects.toMatchObject({ reason: 'session-revoked' });
});
