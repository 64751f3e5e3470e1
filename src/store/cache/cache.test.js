import { getMessagesPath } from '@dostika/domain/messages';

import { createFakeDatabase } from '../../../dev/fakes/createFakeDatabase';
import { hasIndexFor } from '../../../tests/support/hasIndexFor';
import { createAppStore } from '../createAppStore';
import { documentListenerAdded, documentsReceived } from '../documents/documentsSlice';
import { sessionStarted } from '../session/sessionSlice';
import { evictDocuments } from './evictDocuments';
import { listOfflineQueries } from './offlineQueries';
import { recordThreadOpened } from './offlineThreads';

function createSignedInStore() {
  const store = createAppStore({ database: createFakeDatabase() });
  store.dispatch(sessionStarted({ userId: 'agent', workspaceId: 'shop', role: 'agent' }));
  const cache = store.dispatch((dispatch, getState, { documentCache }) => documentCache);

  function receiveDocuments(collectionPath, count) {
    const documents = Array.from({ length: count }, (_, index) => ({ id: `d${index}`, at: index, updatedAt: index }));
    store.dispatch(documentsReceived({ collectionPath, documents }));
  }
  return { store, cache, receiveDocuments };
}

function countByCollectionName(collections) {
  const countsByName = {};
  for (const [collectionPath, documentsById] of Object.entries(collections)) {
    const name = collectionPath.split('/').at(-1);
    countsByName[name] = (countsByName[name] ?? 0) + Object.keys(documentsById).length;
  }
  return countsByName;
}

test('writes only the rows that changed', () => {
  const { cache, receiveDocuments } = createSignedInStore();
  receiveDocuments('contacts', 2);
  const writeSpy = jest.spyOn(cache, 'writeDocuments');

  receiveDocuments('contacts', 3);

  expect(writeSpy.mock.calls).toMatchObject([['contacts', [{ id: 'd2' }]]]);
});

test('eviction keeps the 200 newest documents and one that has a listener', async () => {
  const { store, cache, receiveDocuments } = createSignedInStore();
  receiveDocuments('contacts', 450);
  store.dispatch(documentListenerAdded('contacts/d0'));

  store.dispatch(evictDocuments());

  const { contacts } = await cache.readTopLevelCollections();
  expect(Object.keys(contacts)).toHaveLength(201);
  expect(Object.keys(contacts)).toEqual(expect.arrayContaining(['d0', 'd250', 'd449']));
});

test('eviction keeps 50 messages of a recently opened thread and none of another', async () => {
  const { store, cache, receiveDocuments } = createSignedInStore();
  receiveDocuments('conversations/opened/messages', 80);
  receiveDocuments('conversations/other/messages', 80);
  store.dispatch(recordThreadOpened('conversations/opened/messages'));

  store.dispatch(evictDocuments());

  const threadSizes = Object.entries(await cache.readSubcollections()).map(([path, messages]) => [
    path,
    Object.keys(messages).length,
  ]);
  expect(threadSizes).toEqual([['conversations/opened/messages', 50]]);
});

test('after 500 opened conversations with 5,000 messages, eviction keeps 200 with their messages', async () => {
  const { store, cache, receiveDocuments } = createSignedInStore();
  for (let index = 0; index < 500; index += 1) {
    const id = String(1000 + index);
    const conversation = { id, status: 'assigned', assigneeId: 'agent', lastMessageAt: index, updatedAt: index };
    store.dispatch(documentsReceived({ collectionPath: 'conversations', documents: [conversation] }));
    store.dispatch(recordThreadOpened(getMessagesPath(id)));
    receiveDocuments(getMessagesPath(id), 10);
  }

  store.dispatch(evictDocuments());

  const expectedCounts = { conversations: 200, messages: 2000, recentThreads: 30 };
  const cachedCollections = { ...(await cache.readTopLevelCollections()), ...(await cache.readSubcollections()) };
  expect(countByCollectionName(store.getState().documents.collections)).toEqual(expectedCounts);
  expect(countByCollectionName(cachedCollections)).toEqual(expectedCounts);
});

test('eviction keeps every user', () => {
  const { store, receiveDocuments } = createSignedInStore();
  receiveDocuments('users', 250);

  store.dispatch(evictDocuments());

  expect(countByCollectionName(store.getState().documents.collections)).toEqual({ users: 250 });
});

test.each(['agent', 'supervisor'])('every offline query of the role %s has an index', (role) => {
  expect(listOfflineQueries({ id: 'user', role }).filter((definition) => !hasIndexFor(definition))).toEqual([]);
});
