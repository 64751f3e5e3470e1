import { WriteBatch } from 'firebase-admin/firestore';

import { setUpBackend } from '../../../tests/support/setUpBackend.js';

const backend = setUpBackend();

test('an inbound message in an assigned conversation costs at most 10 writes with its jobs', async () => {
  const { agent, createConversation, receiveMessage, runPendingJobs } = await backend.createWorkspace();
  const { customer } = await createConversation({ assignee: agent });
  await runPendingJobs();
  // Every Admin SDK write, also in a transaction, goes through a WriteBatch.
  const writeSpies = ['create', 'set', 'update', 'delete'].map((method) => jest.spyOn(WriteBatch.prototype, method));

  await receiveMessage({ ...customer, body: 'Any news?' });
  await runPendingJobs();

  const collectionIds = writeSpies.flatMap((spy) => spy.mock.calls).map(([documentRef]) => documentRef.parent.id);
  expect(collectionIds).toContain('statistics');
  expect(collectionIds.length).toBeLessThanOrEqual(10);
});

test('concurrent messages spread over several counter documents', async () => {
  const { createConversation, listDocuments } = await backend.createWorkspace();

  await Promise.all(Array.from({ length: 10 }, () => createConversation()));

  expect((await listDocuments('statistics')).length).toBeGreaterThan(1);
});
