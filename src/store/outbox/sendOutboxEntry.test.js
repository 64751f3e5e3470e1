import { sendOutboxEntry } from './sendOutboxEntry';

jest.mock('firebase/firestore', () => ({
  collection: jest.fn(),
  doc: jest.fn(),
  deleteDoc: () => new Promise(jest.fn()),
}));
jest.mock('../documents/documentThunks', () => ({ getWorkspace: () => ({ workspaceId: 'shop' }) }));
jest.useFakeTimers();

// A failed entry would offer Discard, although Firestore still holds the write.
test('an owner write without a response does not fail', async () => {
  const entry = { kind: 'ownerWrite', documentKey: { collectionPath: 'contactNotes', id: 'one' }, fields: null };
  const onFailure = jest.fn();
  sendOutboxEntry(entry)(jest.fn(), jest.fn(), {}).catch(onFailure);

  await jest.advanceTimersByTimeAsync(60 * 60 * 1000);

  expect(onFailure).not.toHaveBeenCalled();
});
