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

test.each(['agent', 'supervisor'])('every offline query of the role %s has an index', (role) => {
  expect(listOfflineQueries({ id: 'user', role }).filter((definition) => !hasIndexFor(definition))).toEqual([]);
});
