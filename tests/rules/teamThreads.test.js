import { collection, doc, getDocs, query, setDoc, where } from 'firebase/firestore';

import { setUpRules } from './setUpRules.js';

const { storeDocuments, listAllowedCallers } = setUpRules();

const THREADS_PATH = 'workspaces/shop/teamThreads';
const MESSAGES_PATH = `${THREADS_PATH}/one/messages`;

function storeThread(memberIds) {
  return storeDocuments({ [`${THREADS_PATH}/one`]: { memberIds } });
}

function listMessageReaders() {
  return listAllowedCallers((database) => getDocs(collection(database, MESSAGES_PATH)));
}

beforeEach(() => storeThread(['owner', 'agent']));

test("only a thread's members read its messages", async () => {
  expect(await listMessageReaders()).toEqual(['owner', 'agent']);
});

test('a removed member no longer reads the messages', async () => {
  await storeThread(['owner']);

  expect(await listMessageReaders()).toEqual(['owner']);
});

test('no client writes a message', async () => {
  expect(
    await listAllowedCallers((database) => setDoc(doc(database, MESSAGES_PATH, 'one'), { authorId: 'owner' })),
  ).toEqual([]);
});

test("only that user lists a user's threads", async () => {
  const readers = await listAllowedCallers((database) =>
    getDocs(query(collection(database, THREADS_PATH), where('memberIds', 'array-contains', 'owner'))),
  );

  expect(readers).toEqual(['owner']);
});

test('no client lists every thread', async () => {
  expect(await listAllowedCallers((database) => getDocs(collection(database, THREADS_PATH)))).toEqual([]);
});
