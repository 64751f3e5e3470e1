import { createEmulatorServices } from '../../../dev/backend/createEmulatorServices';
import { getBasePort } from '../../../dev/environment';
import { createFakeDatabase } from '../../../dev/fakes/createFakeDatabase';
import { createTestWorkspace } from '../../../tests/support/createTestWorkspace';
import { signInClient } from '../../../tests/support/signInClient';
import * as firestoreReads from '../../services/firebase/firestoreReads';
import { createAppStore } from '../createAppStore';
import { sessionStarted } from '../session/sessionSlice';
import { ALL_USERS_QUERY } from '../workspace/workspaceQueries';
import { selectUsersById } from '../workspace/workspaceSelectors';
import { prefetchQuery } from './prefetchThunks';

const basePort = getBasePort();
const services = createEmulatorServices({ basePort });
const readSpy = jest.spyOn(firestoreReads, 'readQueryFromServer');
let firebaseClient;

afterEach(() => firebaseClient.closeClient());
afterAll(() => services.firestore.terminate());

async function createStoreWithUsers() {
  const workspace = await createTestWorkspace(services);
  const { id: userId, workspaceId, role } = workspace.agent;
  firebaseClient = await signInClient({ services, basePort }, workspace.agent);
  const store = createAppStore({ firebaseClient, database: createFakeDatabase() });
  store.dispatch(sessionStarted({ userId, workspaceId, role }));

  /** Returns the documents that were read. */
  async function prefetchUsers() {
    await store.dispatch(prefetchQuery(ALL_USERS_QUERY));
    return (await readSpy.mock.results.at(-1).value).documents;
  }
  await prefetchUsers();
  return { ...workspace, store, prefetchUsers };
}

test('the third prefetch of an unchanged collection reads no document', async () => {
  const { prefetchUsers } = await createStoreWithUsers();
  await prefetchUsers();

  expect(await prefetchUsers()).toEqual([]);
});

test.each([
  ['updateUser', { name: 'Bora Kaya', extension: '' }, { name: 'Bora Kaya' }],
  ['changeUserRole', { role: 'admin' }, { role: 'admin' }],
  ['deactivateUser', {}, { status: 'deactivated' }],
  ['resetUserMfa', {}, { mfaEnrolled: false }],
])('the next prefetch reports the effect of %s', async (operationName, input, expectedFields) => {
  const { admin, otherAgent, runOperationAs, store, prefetchUsers } = await createStoreWithUsers();
  await prefetchUsers();

  await runOperationAs(admin, operationName, { userId: otherAgent.id, ...input });
  await prefetchUsers();

  expect(selectUsersById(store.getState())[otherAgent.id]).toMatchObject(expectedFields);
});
